import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { RootedBanner } from '@/components/account/banners'
import { Banner } from '@/components/common/banner'
import { LoadFailure } from '@/components/common/boundary'
import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Page } from '@/components/common/page'
import { FoldedBalance, PerformanceView } from '@/components/common/performance'
import { Section } from '@/components/common/section'
import { BalanceSkeleton } from '@/components/common/skeleton'
import { GoalList } from '@/components/home/goal-list'
import { UnderWay } from '@/components/money/under-way'
import { NoticesButton } from '@/components/notices/notices-button'
import { useDashboard } from '@/hooks/data/use-dashboard'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'

export default function Dashboard(): ReactElement {
  const { t } = useTranslation(['home', 'common'])
  const format = useFormat()
  const go = useGo()
  const { dashboard, offline, error, retry, range, setRange } = useDashboard()
  const page = {
    title: t('common:tabs.Home'),
    refreshable: true,
    actions: <NoticesButton />,
  }

  if (!dashboard) {
    return (
      <Page {...page} plain>
        <Section>
          {error ? (
            <LoadFailure error={error} onRetry={retry} />
          ) : (
            <BalanceSkeleton />
          )}
        </Section>
      </Page>
    )
  }

  const banners = (
    <>
      {offline && (
        <Banner
          tone="neutral"
          icon="offline"
          title={t('offline', { time: format.dateTime(dashboard.refreshedAt) })}
          message={t('offlineHint')}
        />
      )}
      <RootedBanner />
    </>
  )

  if (dashboard.goals.length === 0 && dashboard.series.length === 0) {
    return (
      <Page {...page} plain>
        <UnderWay />
        <Section>
          {banners}
          <EmptyState
            icon="sprout"
            title={t('empty.title')}
            hint={t('empty.hint')}
          >
            <Button
              label={t('empty.action')}
              disabled={offline}
              onPress={() => go.to('GoalFlow')}
            />
          </EmptyState>
        </Section>
      </Page>
    )
  }

  const [open, ...moreOpen] = dashboard.goals.filter(
    goal => goal.status === 'active'
  )
  return (
    <Page
      {...page}
      folded={<FoldedBalance balance={dashboard} />}
      aside={<GoalList goals={dashboard.goals} offline={offline} />}
    >
      <Section>
        {banners}
        <PerformanceView
          data={dashboard}
          label={t('total')}
          range={range}
          onRange={setRange}
        />
        {open && (
          <Button
            label={t('invest')}
            icon="plus"
            disabled={offline}
            onPress={() =>
              go.to(
                'Invest',
                moreOpen.length === 0 ? { goalId: open.id } : undefined
              )
            }
          />
        )}
      </Section>
      <UnderWay />
    </Page>
  )
}
