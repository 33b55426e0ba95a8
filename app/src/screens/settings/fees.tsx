import type { ReactElement } from 'react'

import { FeesBody } from '@/components/money/fees-body'

export default function Fees(): ReactElement {
  return <FeesBody />
}
