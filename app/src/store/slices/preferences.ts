import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { Locale } from '@autoinvest/contract/text'
import type { Scheme } from '@autoinvest/contract/tokens'

import { accountLanguageChosen } from './language'

export type ThemeChoice = Scheme | 'device'

export interface Preferences {
  theme: ThemeChoice
  /** The one on screen: a guest's choice, or the last account's. Null follows the device. */
  language: Locale | null
}

const initialState: Preferences = { theme: 'device', language: null }

export const preferences = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChosen(state, { payload }: PayloadAction<ThemeChoice>) {
      state.theme = payload
    },
    languageChosen(state, { payload }: PayloadAction<Locale>) {
      state.language = payload
    },
    /** No choice made here, so other tabs are not told. */
    accountLanguageRead(state, { payload }: PayloadAction<Locale>) {
      state.language = payload
    },
  },
  extraReducers: builder =>
    builder.addCase(accountLanguageChosen, (state, { payload }) => {
      state.language = payload
    }),
})

export const { themeChosen, languageChosen, accountLanguageRead } =
  preferences.actions
