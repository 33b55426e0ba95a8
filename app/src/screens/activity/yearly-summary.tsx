import type { ReactElement } from 'react'

import { YearlySummaryBody } from '@/components/activity/yearly-summary-body'
import type { ScreenProps } from '@/types/routes'

export default function YearlySummary({
  route,
}: ScreenProps<'YearlySummary'>): ReactElement {
  return <YearlySummaryBody year={route.params.year} />
}
