import type { ReactElement } from 'react'

import { WithdrawBody } from '@/components/money/withdraw-body'
import type { ScreenProps } from '@/types/routes'

export default function Withdraw({
  route,
}: ScreenProps<'Withdraw'>): ReactElement {
  return (
    <WithdrawBody
      goalId={route.params.goalId}
      suggested={route.params.amount}
    />
  )
}
