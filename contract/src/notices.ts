import * as z from 'zod'

import { ACCOUNT_NOTICES, ACCOUNT_NOTICE_KINDS } from './account-notices.ts'
import { ALERT_KINDS } from './alerts.ts'
import { id, instant, money, page } from './common.ts'

/** What a client can switch off. The law requires the notice of a 10 % fall. */
export const NOTICE_TOPICS = [
  'deposits',
  'failedPayments',
  'withdrawals',
  'goals',
  'statements',
  'identity',
] as const
export type NoticeTopic = (typeof NOTICE_TOPICS)[number]

export const NOTICE_CHANNELS = ['email', 'phone'] as const

/** They govern e-mail and phone notifications; the list in the app keeps all. */
export const noticePreferences = z.record(
  z.enum([...NOTICE_CHANNELS, ...NOTICE_TOPICS]),
  z.boolean()
)
export type NoticePreferences = z.infer<typeof noticePreferences>

export const noticePreferencesChange = z.partialRecord(
  noticePreferences.keyType,
  z.boolean()
)

/** The thing that a notice names, which opens when she taps it. */
const noticeLink = z.discriminatedUnion('to', [
  z.object({ to: z.literal('transaction'), id: z.string() }),
  z.object({ to: z.enum(['goal', 'withdraw']), id: z.string() }),
  z.object({
    to: z.literal('move'),
    id: z.string(),
    toGoalId: z.string(),
    amountCzk: money,
  }),
  /** With no goal, the plan of her one payment for all goals. */
  z.object({
    to: z.literal('plan'),
    goalId: z.string().nullable(),
    amountCzk: money.optional(),
  }),
  z.object({ to: z.literal('summary'), year: z.string() }),
  z.object({ to: z.literal('statement'), month: z.string() }),
  z.object({ to: z.enum([...new Set(Object.values(ACCOUNT_NOTICES))]) }),
  z.object({
    to: z.enum(['home', 'fees', 'identity', 'bank_account', 'split', 'dip']),
  }),
])
export type NoticeLink = z.infer<typeof noticeLink>

export const notice = z.object({
  id: z.string(),
  kind: z.enum([
    ...ALERT_KINDS,
    'deposit_received',
    'payment_failed',
    'plan_paused',
    'standing_order_missed',
    'share_passed_on',
    'split_ended',
    'withdrawal_requested',
    'withdrawal_paid',
    'withdrawal_rejected',
    'deposit_reversed',
    'reversal_shared',
    'withdrawal_called_off',
    'debt_owed',
    'debt_repaid',
    'payout_bounced',
    'payout_forced',
    'correction_up',
    'correction_down',
    'dip_room',
    'dip_certificate',
    'dip_correction',
    'dip_ended',
    'statement_ready',
    'fall',
    'fee_change',
    'fee_change_off',
    'identity_approved',
    'identity_rejected',
    'iban_requested',
    'iban_approved',
    'iban_rejected',
    ...ACCOUNT_NOTICE_KINDS,
  ]),
  title: z.string(),
  text: z.string(),
  goalId: z.string().nullable(),
  link: noticeLink,
  createdAt: instant,
  read: z.boolean(),
  /** The client wants it as a notification on the phone. */
  announce: z.boolean(),
})
export type ClientNotice = z.infer<typeof notice>
export type NoticeKind = ClientNotice['kind']

export const noticePage = page(notice)

export const noticesRead = z.object({ throughId: id })
