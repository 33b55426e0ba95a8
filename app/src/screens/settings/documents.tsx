import type { ReactElement } from 'react'

import { DocumentsBody } from '@/components/documents/documents-body'

export default function Documents(): ReactElement {
  return <DocumentsBody />
}
