import type { ReactElement } from 'react'

import { SummaryFileBody } from '@/components/activity/summary-file-body'
import type { ScreenProps } from '@/types/routes'

export default function SummaryFile({
  route,
}: ScreenProps<'SummaryFile'>): ReactElement {
  return <SummaryFileBody year={route.params.year} />
}
