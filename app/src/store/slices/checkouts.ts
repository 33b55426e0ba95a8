import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { signedOut } from './session'

export interface Checkouts {
  /** Payments whose result the saver has not been told yet. */
  open: string[]
}

const initialState: Checkouts = { open: [] }

export const checkouts = createSlice({
  name: 'checkouts',
  initialState,
  reducers: {
    checkoutOpened(state, { payload }: PayloadAction<string>) {
      if (!state.open.includes(payload)) state.open.push(payload)
    },
    checkoutEnded(state, { payload }: PayloadAction<string>) {
      state.open = state.open.filter(id => id !== payload)
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
})

export const { checkoutOpened, checkoutEnded } = checkouts.actions
