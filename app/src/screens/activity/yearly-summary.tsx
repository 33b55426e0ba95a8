import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { YearLots } from '@/components/activity/year-lots'
import { YearCosts, YearSales } from '@/components/activity/year-sections'
import { Button } from '@/components/common/button'
import { Page } from '@/components/common/page'
import { useGo } from '@/hooks/use-go'
import { yearlySummaryQuery } from '@/lib/queries/activity'
import type { ScreenProps } from '@/types/routes'

export default function YearlySummary({
  route,
}: ScreenProps<'YearlySummary'>): ReactElement {
  const { t } = useTranslation('activity')
  const go = useGo()
  const { year } = route.params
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
      <YearLots lots={summary.lots} />
    </Page>
  )
}
