import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { signedOut } from './session'

/** The crowns that a saver tried when she made a goal, or 0. */
export interface Planned {
  initial: number
  monthly: number
}

const initialState: Record<string, Planned> = {}

/** By goal, as the first release stored them. They stay until the server has them. */
export const planned = createSlice({
  name: 'planned',
  initialState,
  reducers: {
    plannedSettled(state, { payload: goalId }: PayloadAction<string>) {
      delete state[goalId]
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
})

export const { plannedSettled } = planned.actions
