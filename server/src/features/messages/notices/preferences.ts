import { forAccountNotices } from '@autoinvest/contract/account-notices'
import {
  NOTICE_CHANNELS,
  NOTICE_TOPICS,
  type NoticeKind,
  type NoticePreferences,
  type NoticeTopic,
} from '@autoinvest/contract/notices'

/** Null is always mailed: the law demands it, or the client's safety does. */
const TOPIC_OF: Record<NoticeKind, NoticeTopic | null> = {
  ...forAccountNotices(() => null),
  deposit_received: 'deposits',
  payment_failed: 'failedPayments',
  plan_paused: 'failedPayments',
  standing_order_missed: 'failedPayments',
  share_passed_on: 'deposits',
  split_ended: 'failedPayments',
  withdrawal_requested: null,
  withdrawal_paid: null,
  withdrawal_rejected: 'withdrawals',
  goal_reached: 'goals',
  goal_behind: 'goals',
  goal_date: 'goals',
  unplanned_money: 'goals',
  market_fall: 'goals',
  sales_over_limit: 'statements',
  tax_year: 'statements',
  dip_room: 'goals',
  dip_certificate: 'statements',
  dip_correction: null,
  dip_ended: null,
  statement_ready: 'statements',
  identity_approved: 'identity',
  identity_rejected: 'identity',
  deposit_reversed: null,
  reversal_shared: null,
  withdrawal_called_off: null,
  debt_owed: null,
  debt_repaid: null,
  payout_forced: null,
  payout_bounced: null,
  correction_up: null,
  correction_down: null,
  iban_requested: null,
  iban_approved: null,
  iban_rejected: null,
  fall: null,
  fee_change: null,
  fee_change_off: null,
}

const ALL_ON = Object.fromEntries(
  [...NOTICE_CHANNELS, ...NOTICE_TOPICS].map(name => [name, true])
) as NoticePreferences

export const withDefaults = (
  chosen: Partial<NoticePreferences>
): NoticePreferences => ({ ...ALL_ON, ...chosen })

export function wants(
  chosen: Partial<NoticePreferences>,
  kind: NoticeKind,
  channel: (typeof NOTICE_CHANNELS)[number]
): boolean {
  const preferences = withDefaults(chosen)
  const topic = TOPIC_OF[kind]
  if (topic === null) return channel === 'email' || preferences.phone
  return preferences[topic] && preferences[channel]
}
