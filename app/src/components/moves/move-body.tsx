import { useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { IconBadge } from '@/components/common/icon'
import { Page } from '@/components/common/page'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { GOAL_ICONS } from '@/components/goals/goal-icons'
import { ClosedGoal } from '@/components/money/closed-goal'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { goalsQuery } from '@/lib/queries/goals'
import { staysOpen } from '@/lib/utils/goal-state'

import { MoveForm } from './move-form'

interface Props {
  goalId: string
  to?: string
  amount?: string
}

/** Asks where the money goes, unless that is known or there is only one choice. */
export function MoveBody({ goalId, amount, ...asked }: Props): ReactElement {
  const { t } = useTranslation(['split', 'money', 'dip'])
  const format = useFormat()
  const go = useGo()
  const goals = useSuspenseQuery(goalsQuery).data.items.filter(staysOpen)
  const [chosen, setChosen] = useState<string>()
  const from = goals.find(goal => goal.id === goalId)
  const others = goals.filter(
    goal => goal !== from && goal.dipId === from?.dipId
  )
  const isFenced = goals.some(goal => goal.dipId !== from?.dipId)
  const to =
    others.length === 1
      ? others[0]
      : others.find(goal => goal.id === (chosen ?? asked.to))

  if (!from) return <ClosedGoal title={t('move.title')} />
  if (to) {
    const onBack = chosen ? () => setChosen(undefined) : undefined
    return <MoveForm from={from} to={to} amount={amount} onBack={onBack} />
  }
  return (
    <Page title={t('move.title')} plain>
      {others.length > 0 ? (
        <Section title={t('move.whereTo')} hint={t('move.free')} gap="none">
          {others.map(goal => (
            <ListRow
              key={goal.id}
              leading={<IconBadge name={GOAL_ICONS[goal.type]} />}
              label={goal.name}
              value={format.money(goal.valueCzk)}
              onPress={() => setChosen(goal.id)}
            />
          ))}
        </Section>
      ) : (
        <Section>
          <EmptyState
            icon="swap"
            title={t(isFenced ? 'dip:noMovesTitle' : 'move.alone')}
            hint={t(isFenced ? 'dip:noMoves' : 'move.aloneHint')}
          >
            <Button
              label={t('money:invest.createGoal')}
              needsNetwork
              onPress={() => go.replace('GoalFlow')}
            />
          </EmptyState>
        </Section>
      )}
    </Page>
  )
}
