import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { Dashboard } from '@autoinvest/contract/dashboard'

import { signedOut } from './session'

export interface DashboardCache {
  /** The last good reply, shown at launch and while offline. */
  last: Dashboard | null
}

const initialState: DashboardCache = { last: null }

export const dashboard = createSlice({
  name: 'dashboard',
  initialState,
  reducers: {
    dashboardReceived: (_state, { payload }: PayloadAction<Dashboard>) => ({
      last: payload,
    }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
})

export const { dashboardReceived } = dashboard.actions
