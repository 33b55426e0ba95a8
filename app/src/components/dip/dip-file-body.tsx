import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { DIP_PAPERS, dipDocumentName } from '@autoinvest/contract/dip-words'

import { DocumentPage } from '@/components/activity/document-page'
import { useFormat } from '@/hooks/use-format'
import { dipDocumentsQuery } from '@/lib/queries/dip'

/** `id` is a stored document's, or names a paper that is made on request. */
export function DipFileBody({ id }: { id: string }): ReactElement {
  const { language } = useFormat()
  const { data: documents } = useSuspenseQuery(dipDocumentsQuery)
  const stored = documents.find(each => each.id === id)
  const paper = id === 'contract' || id === 'employer' ? id : null
  const name = paper ? DIP_PAPERS[paper] : stored && dipDocumentName(stored)
  const title = name?.[language] ?? 'DIP'
  const path = paper ?? `documents/${encodeURIComponent(id)}`
  return (
    <DocumentPage
      title={title}
      fileUrl={`/api/dip/${path}/file`}
      fileName={`${title}.pdf`}
    />
  )
}
