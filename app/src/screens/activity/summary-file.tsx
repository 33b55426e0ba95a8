import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { DocumentPage } from '@/components/activity/document-page'
import { yearlySummaryQuery } from '@/lib/queries/activity'
import type { ScreenProps } from '@/types/routes'

export default function SummaryFile({
  route,
}: ScreenProps<'SummaryFile'>): ReactElement {
  const { t } = useTranslation('activity')
  const { year } = route.params
  const { data } = useSuspenseQuery(yearlySummaryQuery(year))
  return (
    <DocumentPage
      title={t('summary.title', { year })}
      fileUrl={data.fileUrl}
      fileName={t('summary.fileName', { year })}
    />
  )
}
