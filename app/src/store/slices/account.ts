import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { signedOut } from './session'

export interface StartedRegistration {
  email: string
  attemptId: string
  /** When its last code was sent, in the device's milliseconds. */
  sentAt: number
}

export interface Account {
  /** Stored, as a phone may close the app while its owner reads the mail. */
  registration: StartedRegistration | null
  /** The server's id for this phone's device token, while biometrics are on. */
  deviceId: string | null
  /** A device whose token the phone has destroyed, still to be revoked. */
  lapsedDeviceId: string | null
  /** The server's id for this browser's passkey, while the switch is on. */
  passkeyId?: string
  /** The newest notice that this device has seen; empty if there was none. */
  lastNoticeId: string | null
}

const initialState: Account = {
  registration: null,
  deviceId: null,
  lapsedDeviceId: null,
  lastNoticeId: null,
}

export const account = createSlice({
  name: 'account',
  initialState,
  reducers: {
    codeAwaited(state, { payload }: PayloadAction<Account['registration']>) {
      state.registration = payload
    },
    biometricsSwitched(state, { payload }: PayloadAction<string | null>) {
      state.deviceId = payload
      state.lapsedDeviceId = null
    },
    passkeySwitched(state, { payload }: PayloadAction<string | undefined>) {
      state.passkeyId = payload
    },
    enrolmentChanged(state) {
      state.lapsedDeviceId = state.deviceId
      state.deviceId = null
    },
    noticesSeen(state, { payload }: PayloadAction<string>) {
      state.lastNoticeId = payload
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
})

export const {
  codeAwaited,
  biometricsSwitched,
  enrolmentChanged,
  passkeySwitched,
  noticesSeen,
} = account.actions
