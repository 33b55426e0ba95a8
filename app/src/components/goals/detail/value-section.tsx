import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { GoalDetail } from '@autoinvest/contract/goals'

import { Banner, OfflineBanner } from '@/components/common/banner'
import { LoadFailure } from '@/components/common/boundary'
import { PerformanceView } from '@/components/performance/performance-view'
import { Section } from '@/components/common/section'
import { BalanceSkeleton } from '@/components/common/skeleton'
import { useRanged } from '@/hooks/data/use-ranged'
import { goalPerformanceQuery } from '@/lib/queries/goals'
import { staysOpen } from '@/lib/utils/goal-state'

import { GoalActions } from './goal-actions'
import { MissedOrders } from './missed-orders'
import { PlannedMonthly, Start } from './start'

export function ValueSection({ goal }: { goal: GoalDetail }): ReactElement {
  const { t } = useTranslation('goals')
  const isClosed = goal.status === 'closed'
  const isUnfunded = !isClosed && !goal.closing && Number(goal.valueCzk) === 0
  return (
    <Section>
      <OfflineBanner />
      {isClosed && <Banner tone="neutral" message={t('detail.closed')} />}
      {goal.closing && <Banner message={t('detail.closing')} />}
      <MissedOrders goal={goal} />
      {isUnfunded ? (
        <Start goal={goal} />
      ) : (
        <Value key={goal.id} goalId={goal.id} />
      )}
      {staysOpen(goal) && (!isUnfunded || Number(goal.monthlyCzk) > 0) && (
        <PlannedMonthly goal={goal} />
      )}
      <GoalActions goal={goal} />
    </Section>
  )
}

function Value({ goalId }: { goalId: string }): ReactElement {
  const { t } = useTranslation('goals')
  const { data, error, retry, ...ranges } = useRanged(range =>
    goalPerformanceQuery(goalId, range)
  )
  if (data)
    return <PerformanceView data={data} label={t('detail.value')} {...ranges} />
  return error ? (
    <LoadFailure error={error} onRetry={retry} />
  ) : (
    <BalanceSkeleton />
  )
}
