import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { Locale } from '@autoinvest/contract/text'

import { signedOut } from './session'

export interface Language {
  /** The client's choice, until her account has it: she may be offline. */
  unsent: Locale | null
}

const initialState: Language = { unsent: null }

export const language = createSlice({
  name: 'language',
  initialState,
  reducers: {
    accountLanguageChosen(state, { payload }: PayloadAction<Locale>) {
      state.unsent = payload
    },
    accountLanguageSent(state, { payload }: PayloadAction<Locale>) {
      if (state.unsent === payload) state.unsent = null
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
})

export const { accountLanguageChosen, accountLanguageSent } = language.actions
