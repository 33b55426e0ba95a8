import { useQuery, useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { IconBadge } from '@/components/common/icon'
import { Page } from '@/components/common/page'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { GOAL_ICONS } from '@/components/goals/goal-icons'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { goalsQuery } from '@/lib/queries/goals'
import { splitQuery } from '@/lib/queries/split'
import { staysOpen } from '@/lib/utils/goal-state'
import { ALL } from '@/types/routes'

/** The first step of investing, when no goal was given. */
export function GoalChoice(): ReactElement {
  const { t } = useTranslation(['money', 'split'])
  const format = useFormat()
  const go = useGo()
  const goals = useSuspenseQuery(goalsQuery).data.items.filter(staysOpen)
  const hasShares = !!useQuery(splitQuery).data?.parts.length
  return (
    <Page title={t('invest.title')} plain>
      {goals.length > 0 ? (
        <Section title={t('invest.whichGoal')} gap="none">
          {goals.length > 1 && (
            <ListRow
              leading={<IconBadge name="pie-chart" />}
              label={t('split:allGoals')}
              hint={t('split:allGoalsHint')}
              onPress={() =>
                hasShares
                  ? go.replace('Invest', { goalId: ALL })
                  : go.replace('Split')
              }
            />
          )}
          {goals.map(goal => (
            <ListRow
              key={goal.id}
              leading={<IconBadge name={GOAL_ICONS[goal.type]} />}
              label={goal.name}
              value={format.money(goal.valueCzk)}
              onPress={() => go.replace('Invest', { goalId: goal.id })}
            />
          ))}
        </Section>
      ) : (
        <Section>
          <EmptyState
            icon="sprout"
            title={t('invest.noGoal')}
            hint={t('invest.noGoalHint')}
          >
            <Button
              label={t('invest.createGoal')}
              needsNetwork
              onPress={() => go.replace('GoalFlow')}
            />
          </EmptyState>
        </Section>
      )}
    </Page>
  )
}
