import type {
  Checkup,
  Decision,
  TradePreview,
  WithdrawalPreview,
} from '@autoinvest/contract/algorithm'
import type { Page } from '@autoinvest/contract/common'
import type { GoalEdit } from '@autoinvest/contract/goals'
import type { NewWithdrawal } from '@autoinvest/contract/withdrawals'

import { api } from './client'

/** A preview says in place that it failed, and the form says why it was refused. */
const QUIETLY = { silent: true }

export const previewChange = (
  goalId: string,
  change: GoalEdit
): Promise<TradePreview> =>
  api.post(`/goals/${goalId}/change-preview`, change, QUIETLY)

export const previewWithdrawal = (
  wanted: NewWithdrawal
): Promise<WithdrawalPreview> =>
  api.post('/withdrawals/preview', wanted, QUIETLY)

export const getCheckup = (goalId: string): Promise<Checkup> =>
  api.get(`/goals/${goalId}/checkup`)

export const getDecisions = (
  goalId: string,
  cursor?: string
): Promise<Page<Decision>> =>
  api.get(`/goals/${goalId}/decisions`, { cursor, limit: cursor ? 10 : 3 })
