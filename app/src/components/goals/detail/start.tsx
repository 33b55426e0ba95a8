import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { Goal } from '@autoinvest/contract/goals'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Row } from '@/components/common/layout'
import { useGo } from '@/hooks/use-go'
import { useGoalWords } from '@/hooks/use-goal-words'
import { editGoal } from '@/lib/api/goals'
import { refreshAll } from '@/lib/queries/client'
import { typed } from '@/lib/utils/goal-draft'

import { GOAL_ICONS } from '../goal-icons'

interface Props {
  goal: Goal
}

const SMALLEST_PLAN = 100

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
  const initial = Number(goal.plannedInitialCzk)
  const monthly = Number(goal.plannedMonthlyCzk)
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

/** The part of her planned monthly amount that is still to set up. */
export function PlannedMonthly({ goal }: Props): ReactElement | null {
  const { t } = useTranslation('goals')
  const go = useGo()
  const words = useGoalWords()
  const drop = useMutation({
    mutationFn: () => editGoal(goal.id, { plannedMonthlyCzk: null }),
    onSuccess: refreshAll,
  })
  const planned = Number(goal.plannedMonthlyCzk)
  const lacking = planned - Number(goal.monthlyCzk)
  if (lacking <= 0) return null
  const monthly = Math.max(lacking, SMALLEST_PLAN)
  return (
    <Banner
      icon="repeat"
      message={t('start.monthlyLeft', { amount: words.crowns(planned) })}
    >
      <Buttons gap="sm" wrap>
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
          needsNetwork
          busy={drop.isPending}
          onPress={() => drop.mutate()}
        />
      </Buttons>
    </Banner>
  )
}

const Buttons = styled(Row)`
  margin-top: ${({ theme }) => theme.space.sm}px;
`
