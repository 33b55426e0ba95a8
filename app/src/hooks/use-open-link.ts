import { useCallback } from 'react'

import type { NoticeLink } from '@autoinvest/contract/notices'

import { ALL } from '@/types/routes'

import { useGo } from './use-go'

const SCREENS = {
  home: 'Home',
  fees: 'Fees',
  documents: 'Documents',
  details: 'Details',
  messages: 'Messages',
  closure: 'CloseAccount',
  split: 'Split',
  dip: 'Dip',
  identity: 'Identity',
  bank_account: 'BankAccount',
} as const

/** Opens the thing that a notice names. */
export function useOpenLink(): (link: NoticeLink) => void {
  const go = useGo()
  return useCallback(
    link => {
      const typed = (amount?: string): string | undefined =>
        amount && String(Number(amount))
      switch (link.to) {
        case 'transaction':
          return go.to('Transaction', { id: link.id })
        case 'goal':
          return go.to('GoalDetail', { goalId: link.id })
        case 'withdraw':
          return go.to('Withdraw', { goalId: link.id })
        case 'move':
          return go.to('Move', {
            goalId: link.id,
            to: link.toGoalId,
            amount: typed(link.amountCzk),
          })
        case 'plan':
          return go.to('Recurring', {
            goalId: link.goalId ?? ALL,
            ...(link.amountCzk && { amount: typed(link.amountCzk) }),
          })
        case 'statement':
          return go.to('Statement', { month: link.month })
        case 'summary':
          return go.to('YearlySummary', { year: link.year })
        default:
          return go.to(SCREENS[link.to])
      }
    },
    [go]
  )
}
