import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Goal } from '@autoinvest/contract/goals'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { useGo } from '@/hooks/use-go'
import { useGoalWords } from '@/hooks/use-goal-words'
import { typed } from '@/lib/utils/goal-draft'

import { GOAL_ICONS } from '../goal-icons'

/** The amounts that she tried when she made the goal, or 0. */
export interface Planned {
  initial: number
  monthly: number
}

interface Props {
  goal: Goal
  planned: Planned
}

const paramsFor = (
  goal: Goal,
  amount: number
): { goalId: string; amount?: string } => ({
  goalId: goal.id,
  ...(amount > 0 && { amount: typed(amount) }),
})

/** Leads an empty goal to its first money. */
export function Start({
  goal,
  planned: { initial, monthly },
}: Props): ReactElement {
  const { t } = useTranslation('goals')
  const go = useGo()
  const words = useGoalWords()
  const hasPlan = Number(goal.monthlyCzk) > 0
  const isMonthlyFirst = !hasPlan && initial === 0 && monthly > 0
  const buttons = [
    <Button
      key="deposit"
      label={
        initial
          ? t('start.deposit', { amount: words.crowns(initial) })
          : t('start.anyDeposit')
      }
      variant={isMonthlyFirst ? 'quiet' : 'primary'}
      needsNetwork
      onPress={() => go.to('Invest', paramsFor(goal, initial))}
    />,
    !hasPlan && (
      <Button
        key="monthly"
        label={
          monthly
            ? t('start.monthly', { amount: words.crowns(monthly) })
            : t('start.anyMonthly')
        }
        variant={isMonthlyFirst ? 'primary' : 'quiet'}
        needsNetwork
        onPress={() => go.to('Recurring', paramsFor(goal, monthly))}
      />
    ),
  ]
  return (
    <EmptyState
      icon={GOAL_ICONS[goal.type]}
      title={t('start.title')}
      hint={t(hasPlan ? 'start.leadWithPlan' : 'start.lead')}
    >
      {isMonthlyFirst ? buttons.reverse() : buttons}
    </EmptyState>
  )
}

/** After the first deposit, the half of her plan that is still to set up. */
export function PlannedMonthly({
  goal,
  planned: { monthly },
}: Props): ReactElement | null {
  const { t } = useTranslation('goals')
  const go = useGo()
  const words = useGoalWords()
  if (monthly === 0 || Number(goal.monthlyCzk) > 0) return null
  return (
    <Banner icon="repeat" message={t('start.monthlyLeft')}>
      <Button
        label={t('start.monthly', { amount: words.crowns(monthly) })}
        compact
        needsNetwork
        onPress={() => go.to('Recurring', paramsFor(goal, monthly))}
      />
    </Banner>
  )
}
