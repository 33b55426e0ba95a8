import type { ReactElement } from 'react'

import { DetailsBody } from '@/components/details/details-body'

export default function Details(): ReactElement {
  return <DetailsBody />
}
