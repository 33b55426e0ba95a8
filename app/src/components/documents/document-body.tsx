import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { DocumentPage } from '@/components/activity/document-page'
import { aboutQuery } from '@/lib/queries/own-account'

export function DocumentBody({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('account')
  const { data: about } = useSuspenseQuery(aboutQuery)
  const known = about.documents.find(document => document.id === id)
  return (
    <DocumentPage
      title={t(known ? `documents.kinds.${known.kind}` : 'documents.former')}
      fileUrl={`/api/documents/${encodeURIComponent(id)}/file`}
      fileName={`${known?.isin ?? known?.kind ?? 'document'}.pdf`}
    />
  )
}
