import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { Locale } from '@autoinvest/contract/text'
import type { Scheme } from '@autoinvest/contract/tokens'

export type ThemeChoice = Scheme | 'device'

export interface Preferences {
  theme: ThemeChoice
  /** Null follows the device. */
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
  },
})

export const { themeChosen, languageChosen } = preferences.actions
