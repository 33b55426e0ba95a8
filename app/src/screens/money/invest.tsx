import type { ReactElement } from 'react'

import { GoalChoice } from '@/components/money/goal-choice'
import { InvestForm } from '@/components/money/invest-form'
import type { ScreenProps } from '@/types/routes'

export default function Invest({ route }: ScreenProps<'Invest'>): ReactElement {
  const { goalId, amount } = route.params ?? {}
  return goalId ? (
    <InvestForm key={goalId} goalId={goalId} amount={amount} />
  ) : (
    <GoalChoice />
  )
}
