import { useCallback } from 'react'

import type { NoticeLink } from '@autoinvest/contract/notices'

import { useGo } from './use-go'

const SCREENS = {
  home: 'Home',
  fees: 'Fees',
  split: 'Split',
  identity: 'Identity',
  bank_account: 'BankAccount',
} as const

/** Opens the thing that a notice names. */
export function useOpenLink(): (link: NoticeLink) => void {
  const go = useGo()
  return useCallback(
    link => {
      if (link.to === 'transaction') go.to('Transaction', { id: link.id })
      else if (link.to === 'goal') go.to('GoalDetail', { goalId: link.id })
      else if (link.to === 'statement')
        go.to('Statement', { month: link.month })
      else go.to(SCREENS[link.to])
    },
    [go]
  )
}
