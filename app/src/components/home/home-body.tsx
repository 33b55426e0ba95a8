import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { LoadFailure } from '@/components/common/boundary'
import { Narrower, Row, Wider } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { BalanceSkeleton, RowsSkeleton } from '@/components/common/skeleton'
import { UnderWay } from '@/components/money/under-way'
import { NoticesButton } from '@/components/notices/notices-button'
import { FoldedBalance } from '@/components/performance/balance'
import { useDashboard } from '@/hooks/data/use-dashboard'
import { useTwoColumns } from '@/hooks/use-wide'

import { FirstGoal } from './first-goal'
import { GoalList } from './goal-list'
import { MixSection } from './mix-section'
import { TotalSection } from './total-section'

/** The total and how it is doing, what is under way, the goals, and what the money is in. */
export function HomeBody(): ReactElement {
  const { t } = useTranslation()
  const twoColumns = useTwoColumns()
  const { data: dashboard, offline, error, retry, ...ranges } = useDashboard()
  const page = {
    title: t('tabs.Home'),
    refreshable: true,
    actions: <NoticesButton />,
  }

  if (!dashboard) {
    return (
      <Page {...page} full={twoColumns} plain={!!error}>
        <Section>
          {error ? (
            <LoadFailure error={error} onRetry={retry} />
          ) : (
            <BalanceSkeleton />
          )}
        </Section>
        {!error && (
          <Section>
            <RowsSkeleton rows={2} />
          </Section>
        )}
      </Page>
    )
  }

  if (dashboard.goals.length === 0 && dashboard.series.length === 0) {
    return (
      <Page {...page} plain>
        <UnderWay />
        <FirstGoal dashboard={dashboard} offline={offline} />
      </Page>
    )
  }

  const goals = (
    <>
      <UnderWay />
      <GoalList goals={dashboard.goals} offline={offline} />
    </>
  )
  const mix = dashboard.mix.length > 0 && <MixSection mix={dashboard.mix} />
  return (
    <Page
      {...page}
      full={twoColumns}
      folded={<FoldedBalance balance={dashboard} />}
    >
      <TotalSection dashboard={dashboard} offline={offline} {...ranges} />
      {twoColumns && mix ? (
        <Row align="flex-start">
          <Wider>{goals}</Wider>
          <Narrower>{mix}</Narrower>
        </Row>
      ) : (
        <>
          {goals}
          {mix}
        </>
      )}
    </Page>
  )
}
