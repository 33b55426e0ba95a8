import type { ReactElement } from 'react'

import { DocumentChange } from '@/components/details/document-change'

export default function ChangeDocument(): ReactElement {
  return <DocumentChange />
}
