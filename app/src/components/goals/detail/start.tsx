import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Goal } from '@autoinvest/contract/goals'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Row } from '@/components/common/layout'
import { useGo } from '@/hooks/use-go'
import { useGoalWords } from '@/hooks/use-goal-words'
import { useAppDispatch, useAppSelector } from '@/hooks/use-store'
import { typed } from '@/lib/utils/goal-draft'
import { type Planned, plannedSettled } from '@/store/slices/planned'

import { GOAL_ICONS } from '../goal-icons'

interface Props {
  goal: Goal
}

const NOTHING: Planned = { initial: 0, monthly: 0 }

const usePlanned = (goal: Goal): Planned =>
  useAppSelector(state => state.planned[goal.id] ?? NOTHING)

const paramsFor = (
  goal: Goal,
  amount: number
): { goalId: string; amount?: string } => ({
  goalId: goal.id,
  ...(amount > 0 && { amount: typed(amount) }),
})

/** Leads an empty goal to its first money. */
export function Start({ goal }: Props): ReactElement {
  const { t } = useTranslation('goals')
  const go = useGo()
  const words = useGoalWords()
  const { initial, monthly } = usePlanned(goal)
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
export function PlannedMonthly({ goal }: Props): ReactElement | null {
  const { t } = useTranslation('goals')
  const go = useGo()
  const words = useGoalWords()
  const dispatch = useAppDispatch()
  const { monthly } = usePlanned(goal)
  if (monthly === 0 || Number(goal.monthlyCzk) > 0) return null
  return (
    <Banner icon="repeat" message={t('start.monthlyLeft')}>
      <Row gap="sm" wrap>
        <Button
          label={t('start.monthly', { amount: words.crowns(monthly) })}
          compact
          needsNetwork
          onPress={() => go.to('Recurring', paramsFor(goal, monthly))}
        />
        <Button
          label={t('start.notNow')}
          variant="link"
          compact
          onPress={() => dispatch(plannedSettled(goal.id))}
        />
      </Row>
    </Banner>
  )
}
