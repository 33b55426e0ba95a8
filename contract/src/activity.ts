import * as z from 'zod'

import { FILTER_TYPES, MAX_SEARCH_LENGTH } from './activity-filters.ts'
import { day, decimal, id, money, pageQuery, unlessEmpty } from './common.ts'
import { LOCALES, says, type Text } from './text.ts'

/** A filter comes from an address and not a form, so its refusal names the field. */
const named = (
  field: string,
  schema: z.ZodType,
  wanted: Text
): z.ZodType<string | undefined> =>
  unlessEmpty(
    z.string().refine(
      text => schema.safeParse(text).success,
      says({
        cs: `${field}: zadejte ${wanted.cs}.`,
        en: `${field}: give ${wanted.en}.`,
      })
    )
  )

const A_DAY = {
  cs: 'platné datum, například 2027-01-31',
  en: 'a valid date, such as 2027-01-31',
}

const filterFields = {
  type: unlessEmpty(z.enum(FILTER_TYPES)).optional(),
  goalId: named('goalId', id, { cs: 'ID cíle', en: "a goal's id" }).optional(),
  from: named('from', day, A_DAY).optional(),
  to: named('to', day, A_DAY).optional(),
  /** Words from a row: its goal, type, status, date, amount, symbol or funds. */
  q: z.string().max(MAX_SEARCH_LENGTH).optional(),
}

export const activityFilter = z
  .object(filterFields)
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: says({
      cs: 'to: konec období nesmí být před jeho začátkem.',
      en: 'to: the period cannot end before it starts.',
    }),
  })
export type ActivityFilter = z.infer<typeof activityFilter>

export const MAX_CURSOR_LENGTH = 4000

export const transactionsQuery = activityFilter.safeExtend({
  limit: pageQuery.shape.limit,
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
})

export const exportQuery = activityFilter.safeExtend({
  /** Which Excel it is for; by default the caller's language. */
  language: z.enum(LOCALES).optional(),
})

const transactionType = z.enum([
  ...FILTER_TYPES,
  'reversal',
  'split',
  'merger',
  'closure',
])
export type TransactionType = z.infer<typeof transactionType>

const status = z.enum([
  'pending',
  'paid',
  'failed',
  'refunded',
  'requested',
  'selling',
  'approved',
  'returned',
  'rejected',
  'cancelled',
  'done',
  'queued',
  'sent',
  'filled',
])
export type TransactionStatus = z.infer<typeof status>

const stepName = z.enum([
  'payment',
  'request',
  'order',
  'sale',
  'purchase',
  'charge',
  'payout',
])
export type StepName = z.infer<typeof stepName>

const progress = z.object({
  steps: z.array(z.object({ name: stepName, done: z.boolean() })),
  expectedOn: z.string(),
})
export type Progress = z.infer<typeof progress>

const trade = z.object({
  id: z.string(),
  side: z.enum(['buy', 'sell']),
  status,
  /** The day it filled, or is due to. */
  date: z.string(),
  isin: z.string(),
  fundName: z.string(),
  /** What the fund holds, such as `us`. */
  exposure: z.string(),
  amountCzk: money,
  /** Null, like the price and the rate, until it has filled. */
  units: decimal.nullable(),
  price: decimal.nullable(),
  currency: z.string(),
  rate: decimal.nullable(),
})
export type Trade = z.infer<typeof trade>

export const transaction = z.object({
  id: z.string(),
  type: transactionType,
  date: z.string(),
  /** Never negative. */
  amountCzk: money,
  /** What it did to the goal's money. Zero while under way, when failed, and for a rebalance. */
  signedCzk: money,
  status,
  /** Null on a payment for all goals, whose `goalName` lists those that got a part. */
  goalId: z.string().nullable(),
  goalName: z.string(),
  /** Set on a deposit that her employer paid into her DIP. */
  byEmployer: z.literal(true).optional(),
  /** Set while it is under way. */
  progress: progress.nullable(),
  /** Set for a buy or a sell. */
  trade: trade.nullable(),
})
export type Transaction = z.infer<typeof transaction>

const feeWorking = z.object({
  month: z.string(),
  averageValueCzk: money,
  /** Yearly, as a fraction; the days' average if it changed. */
  rate: decimal,
  days: z.int(),
  /** What a move between goals added to the result, or took from it. */
  carriedCzk: money.nullable(),
})
export type FeeWorking = z.infer<typeof feeWorking>

export const transactionDetail = transaction.extend({
  /** Why it happened, in the caller's language. */
  explanation: z.string(),
  variableSymbol: z.string(),
  fee: feeWorking.nullable(),
  /** Worked out as the fee is, on the goal's crowns. */
  interest: feeWorking.nullable(),
  /** Where a payment for all goals went, and why. */
  parts: z.array(
    z.object({
      goalId: z.string(),
      goalName: z.string(),
      share: decimal,
      amountCzk: money,
      why: z.string(),
    })
  ),
  trades: z.array(trade),
})
export type TransactionDetail = z.infer<typeof transactionDetail>

/** Of the rows that count: neither failed nor waiting to be booked. */
export const activityTotals = z.object({
  /** All the rows of the filter, also those that do not count. */
  listed: z.int(),
  count: z.int(),
  paidInCzk: money,
  takenOutCzk: money,
  /** In less out, so nothing for both sides of a move. */
  movedCzk: money,
  feeCzk: money,
  interestCzk: money,
  /** May be negative. */
  correctedCzk: money,
  rebalancedCzk: money,
  boughtCzk: money,
  soldCzk: money,
})
export type ActivityTotals = z.infer<typeof activityTotals>

export const statement = z.object({
  id: z.string(),
  userId: z.string(),
  month: z.string(),
  fileUrl: z.string(),
  createdAt: z.string(),
})
export type Statement = z.infer<typeof statement>

/** opening + paid in − taken out + moves − fee + interest + corrected + market = closing. */
const monthHeading = z.object({
  month: z.string(),
  openingCzk: money,
  paidInCzk: money,
  takenOutCzk: money,
  movedCzk: money,
  feeCzk: money,
  interestCzk: money,
  correctedCzk: money,
  marketCzk: money,
  /** For the running month, the value now. */
  closingCzk: money,
  running: z.boolean(),
  statement: statement.nullable(),
  /** When its statement will come, if one is still to. */
  statementOn: z.string().nullable(),
})
export type MonthHeading = z.infer<typeof monthHeading>

export const monthsQuery = pageQuery.extend({
  goalId: filterFields.goalId,
  /** Starts with the month of this day. */
  to: filterFields.to,
})
export type MonthsQuery = z.output<typeof monthsQuery>

export const activityOverview = z.object({
  /** Newest first. */
  months: z.array(monthHeading),
  nextCursor: z.string().nullable(),
  /** Every goal that can be filtered by, closed and deleted ones too. */
  goals: z.array(
    z.object({ id: z.string(), name: z.string(), ended: z.boolean() })
  ),
  /** The years of these months, each of which has a summary. */
  years: z.array(z.int()),
  today: z.string(),
})
export type ActivityOverview = z.infer<typeof activityOverview>
