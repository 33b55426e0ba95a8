import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { DashboardGoal } from '@autoinvest/contract/dashboard'

import { Amount } from '@/components/common/amount'
import { IconBadge } from '@/components/common/icon'
import { Card, Column, Row } from '@/components/common/layout'
import { Tappable } from '@/components/common/tappable'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { goalsQuery } from '@/lib/queries/goals'

import { GOAL_ICONS } from './goal-icons'
import { GoalProgress } from './goal-progress'
import { TrackPill } from './track-pill'

/** Draws from the dashboard's data, so it works offline; "on track" follows. */
export function GoalCard({ goal }: { goal: DashboardGoal }): ReactElement {
  const { t } = useTranslation('home')
  const format = useFormat()
  const go = useGo()
  const { data: goals } = useQuery(goalsQuery)
  const isActive = goal.status === 'active'
  const known = goals?.items.find(({ id }) => id === goal.id) ?? goal

  return (
    <Tappable
      testID="goal-card"
      onPress={() => go.to('GoalDetail', { goalId: goal.id })}
    >
      <Card>
        <Row>
          <IconBadge
            name={GOAL_ICONS[goal.type]}
            tone={isActive ? 'info' : 'neutral'}
          />
          <Column gap="none" grow>
            <Text variant="strong">{goal.name}</Text>
            <Text variant="small" color="secondary">
              {goal.targetDate
                ? t('card.until', { date: format.day(goal.targetDate) })
                : t('card.noDate')}
            </Text>
          </Column>
          <Column gap="none" align="flex-end">
            <Amount value={goal.valueCzk} />
            {Number(goal.gainCzk) !== 0 && (
              <Amount value={goal.gainCzk} variant="small" change />
            )}
          </Column>
        </Row>
        {isActive && goal.targetAmount ? (
          <GoalProgress
            valueCzk={goal.valueCzk}
            targetAmount={goal.targetAmount}
          >
            <TrackPill goal={known} />
          </GoalProgress>
        ) : (
          <TrackPill goal={known} />
        )}
      </Card>
    </Tappable>
  )
}
