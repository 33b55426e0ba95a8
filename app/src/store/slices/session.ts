import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export interface Session {
  /** Whose data this device holds. It outlives a launch that ends locked. */
  email: string | null
  signedIn: boolean
}

const initialState: Session = { email: null, signedIn: false }

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<string>) => ({
      email: payload,
      signedIn: true,
    }),
    emailChanged(state, { payload }: PayloadAction<string>) {
      if (state.signedIn) state.email = payload
    },
    /** The launch found no stored token, as when biometrics are on. */
    locked(state) {
      state.signedIn = false
    },
    /** Each slice that holds a client's data empties itself on this. */
    signedOut: () => initialState,
  },
})

export const { signedIn, emailChanged, locked, signedOut } = session.actions
