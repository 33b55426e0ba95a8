import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { yearlySummaryQuery } from '@/lib/queries/activity'

import { DocumentPage } from './document-page'

export function SummaryFileBody({ year }: { year: string }): ReactElement {
  const { t } = useTranslation('activity')
  const { data } = useSuspenseQuery(yearlySummaryQuery(year))
  return (
    <DocumentPage
      title={t('summary.title', { year })}
      fileUrl={data.fileUrl}
      fileName={t('summary.fileName', { year })}
    />
  )
}
