import type { ReactElement } from 'react'

import { DipBody } from '@/components/dip/dip-body'

export default function Dip(): ReactElement {
  return <DipBody />
}
