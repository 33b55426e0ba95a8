import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/button'
import { Page } from '@/components/common/page'
import { useGo } from '@/hooks/use-go'
import { yearlySummaryQuery } from '@/lib/queries/activity'

import { YearLots } from './year-lots'
import { YearCosts, YearInterest, YearSales } from './year-sections'

export function YearlySummaryBody({ year }: { year: string }): ReactElement {
  const { t } = useTranslation('activity')
  const go = useGo()
  const { data: summary } = useSuspenseQuery(yearlySummaryQuery(year))
  return (
    <Page
      title={t('summary.title', { year })}
      refreshable
      aside={<YearCosts summary={summary} />}
      footer={
        <Button
          icon="document"
          label={t('summary.open')}
          needsNetwork
          onPress={() => go.to('SummaryFile', { year })}
        />
      }
    >
      <YearSales summary={summary} />
      <YearInterest summary={summary} />
      <YearLots lots={summary.lots} />
    </Page>
  )
}
