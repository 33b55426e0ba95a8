import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { DashboardGoal } from '@autoinvest/contract/dashboard'

import { Button } from '@/components/common/button'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { GoalCard } from '@/components/goals/goal-card'
import { useGo } from '@/hooks/use-go'

interface Props {
  goals: DashboardGoal[]
  offline: boolean
}

export function GoalList({ goals, offline }: Props): ReactElement {
  const { t } = useTranslation('home')
  const go = useGo()
  const cards = (status: DashboardGoal['status']): ReactElement[] =>
    goals
      .filter(goal => goal.status === status)
      .map(goal => <GoalCard key={goal.id} goal={goal} />)
  const open = cards('active')
  const closed = cards('closed')

  return (
    <>
      <Section
        title={t('goals.title')}
        gap="md"
        action={
          <Button
            label={t('goals.add')}
            icon="plus"
            variant="link"
            disabled={offline}
            onPress={() => go.to('GoalFlow')}
          />
        }
      >
        {open.length > 0 ? (
          open
        ) : (
          <Text color="secondary">{t('goals.allClosed')}</Text>
        )}
        {open.length > 1 && (
          <Button
            label={t('goals.onePayment')}
            icon="pie-chart"
            variant="quiet"
            disabled={offline}
            onPress={() => go.to('Split')}
          />
        )}
      </Section>
      {closed.length > 0 && (
        <Section title={t('goals.closed')} gap="md">
          {closed}
        </Section>
      )}
    </>
  )
}
