import { GOAL_TYPES } from '@autoinvest/core/advice/goal'
import { KINDS } from '@autoinvest/core/advice/mix'
import * as z from 'zod'

import { decimal, instant, money, unlessEmpty } from './common.ts'

const chartRange = z.enum(['1M', '6M', '1Y', 'All'])
export type ChartRange = z.infer<typeof chartRange>

export const rangeQuery = z.object({
  range: unlessEmpty(chartRange).optional(),
})

const point = z.object({
  date: z.string(),
  valueCzk: money,
  netDepositsCzk: money,
})
export type SeriesPoint = z.infer<typeof point>

const balance = z.object({
  valueCzk: money,
  depositedCzk: money,
  /** From other goals, less what went to them. It is a part of net deposits. */
  movedCzk: money,
  netDepositsCzk: money,
  /** Since the beginning, whatever the range. */
  gainCzk: money,
  /** Per cent with two places; null unless net deposits are positive. */
  gainPercent: decimal.nullable(),
  /** Money-weighted, as a fraction; null until the first deposit's anniversary. */
  yearlyReturn: decimal.nullable(),
})
export type Balance = z.infer<typeof balance>

/** For all of a client's goals, or for one. */
export const performance = balance.extend({
  range: chartRange,
  /** Over the range; deposits in it are not gain. */
  rangeGainCzk: money,
  /** The oldest close or rate behind the value; null with no funds held. */
  pricesAsOf: z.string().nullable(),
  stale: z.boolean(),
  refreshedAt: instant,
  /** Oldest first, ending today. Empty before the first deposit. */
  series: z.array(point),
})
export type Performance = z.infer<typeof performance>

const dashboardGoal = balance.extend({
  id: z.string(),
  name: z.string(),
  type: z.enum(GOAL_TYPES),
  status: z.enum(['active', 'closed']),
  riskLevel: z.int(),
  targetAmount: money.nullable(),
  targetDate: z.string().nullable(),
})
export type DashboardGoal = z.infer<typeof dashboardGoal>

const mixPart = z.object({
  kind: z.enum(KINDS),
  valueCzk: money,
  /** Whole per cent; the parts total 100. */
  percent: z.int(),
})
export type MixPart = z.infer<typeof mixPart>

export const dashboard = performance.extend({
  /** Closed and deleted goals count in the totals, but deleted ones are not listed. */
  goals: z.array(dashboardGoal),
  /** What all the money is in. The parts add up to `valueCzk`. */
  mix: z.array(mixPart),
})
export type Dashboard = z.infer<typeof dashboard>
