import type { ReactElement } from 'react'

import { DocumentBody } from '@/components/documents/document-body'
import type { ScreenProps } from '@/types/routes'

export default function Document({
  route,
}: ScreenProps<'Document'>): ReactElement {
  return <DocumentBody id={route.params.id} />
}
