import {
  ACCOUNT_NOTICES,
  forAccountNotices,
} from '@autoinvest/contract/account-notices'
import type { NoticeKind, NoticeLink } from '@autoinvest/contract/notices'

import { ALERT_LINKS } from './alert-facts.ts'
import type { StoredNotice } from './wording.ts'

type Linker = (notice: StoredNotice) => NoticeLink

/** For a kind whose occasion starts with the id of a payment or a withdrawal. */
const itsTransaction: Linker = ({ occasion }) => ({
  to: 'transaction',
  id: occasion.split('/')[0]!,
})
const itsGoal: Linker = ({ facts }) =>
  facts.goalId ? { to: 'goal', id: facts.goalId } : { to: 'split' }

const LINKS: Record<NoticeKind, Linker> = {
  ...forAccountNotices(kind => () => ({ to: ACCOUNT_NOTICES[kind] })),
  ...ALERT_LINKS,
  deposit_received: itsTransaction,
  payment_failed: itsTransaction,
  plan_paused: itsGoal,
  standing_order_missed: ({ facts }) => ({
    to: 'plan',
    goalId: facts.goalId ?? null,
  }),
  share_passed_on: () => ({ to: 'split' }),
  split_ended: () => ({ to: 'split' }),
  withdrawal_requested: itsTransaction,
  withdrawal_paid: itsTransaction,
  withdrawal_rejected: itsTransaction,
  deposit_reversed: itsGoal,
  reversal_shared: itsGoal,
  withdrawal_called_off: itsTransaction,
  debt_owed: itsGoal,
  debt_repaid: itsTransaction,
  correction_up: itsTransaction,
  correction_down: itsTransaction,
  payout_forced: itsTransaction,
  payout_bounced: () => ({ to: 'bank_account' }),
  dip_room: itsGoal,
  dip_certificate: () => ({ to: 'dip' }),
  dip_correction: () => ({ to: 'dip' }),
  dip_ended: () => ({ to: 'dip' }),
  statement_ready: ({ facts }) => ({ to: 'statement', month: facts.month! }),
  fall: () => ({ to: 'home' }),
  fee_change: () => ({ to: 'fees' }),
  fee_change_off: () => ({ to: 'fees' }),
  identity_approved: () => ({ to: 'home' }),
  identity_rejected: () => ({ to: 'identity' }),
  iban_requested: () => ({ to: 'bank_account' }),
  iban_approved: () => ({ to: 'bank_account' }),
  iban_rejected: () => ({ to: 'bank_account' }),
}

export const linkOf: Linker = notice => LINKS[notice.kind](notice)

/** Where the web app shows it, for a link in a mail. */
export function pathOf(link: NoticeLink): string {
  switch (link.to) {
    case 'transaction':
      return `/activity/${link.id}`
    case 'goal':
      return `/goals/${link.id}`
    case 'withdraw':
      return `/goals/${link.id}/withdraw`
    case 'move':
      return `/goals/${link.id}/move?to=${link.toGoalId}&amount=${Number(link.amountCzk)}`
    case 'plan':
      return `/goals/${link.goalId ?? 'all'}/recurring${link.amountCzk ? `?amount=${Number(link.amountCzk)}` : ''}`
    case 'summary':
      return `/summaries/${link.year}`
    case 'statement':
      return `/statements/${link.month}`
    case 'home':
      return '/'
    case 'split':
      return '/split'
    case 'documents':
    case 'details':
    case 'closure':
      return `/settings/${link.to}`
    case 'messages':
      return '/messages'
    case 'dip':
      return '/dip'
    case 'fees':
      return '/fees'
    case 'identity':
      return '/identity'
    case 'bank_account':
      return '/settings/bank-account'
  }
}
