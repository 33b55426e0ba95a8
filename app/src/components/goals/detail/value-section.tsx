import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ChartRange } from '@autoinvest/contract/dashboard'
import type { GoalDetail } from '@autoinvest/contract/goals'

import { Banner, OfflineBanner } from '@/components/common/banner'
import { LoadFailure } from '@/components/common/boundary'
import { PerformanceView } from '@/components/common/performance'
import { Section } from '@/components/common/section'
import { BalanceSkeleton } from '@/components/common/skeleton'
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
      {isUnfunded ? <Start goal={goal} /> : <Value goalId={goal.id} />}
      {staysOpen(goal) && (!isUnfunded || Number(goal.monthlyCzk) > 0) && (
        <PlannedMonthly goal={goal} />
      )}
      <GoalActions goal={goal} />
    </Section>
  )
}

function Value({ goalId }: { goalId: string }): ReactElement {
  const { t } = useTranslation('goals')
  const [range, setRange] = useState<ChartRange>('All')
  const { data, error, refetch } = useQuery({
    ...goalPerformanceQuery(goalId, range),
    placeholderData: keepPreviousData,
  })
  if (data)
    return (
      <PerformanceView
        data={data}
        label={t('detail.value')}
        range={range}
        onRange={setRange}
      />
    )
  return error ? (
    <LoadFailure error={error} onRetry={refetch} />
  ) : (
    <BalanceSkeleton />
  )
}
