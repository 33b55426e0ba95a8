import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { signedOut } from './session'

/** The crowns that a saver tried when she made a goal, or 0. */
export interface Planned {
  initial: number
  monthly: number
}

const initialState: Partial<Record<string, Planned>> = {}

/** By goal. Stored, as the identity check or a checkout comes before she can act on them. */
export const planned = createSlice({
  name: 'planned',
  initialState,
  reducers: {
    amountsPlanned(
      state,
      {
        payload: { goalId, ...amounts },
      }: PayloadAction<Planned & { goalId: string }>
    ) {
      state[goalId] = amounts
    },
    plannedSettled(state, { payload: goalId }: PayloadAction<string>) {
      delete state[goalId]
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
})

export const { amountsPlanned, plannedSettled } = planned.actions
