import type { ReactElement } from 'react'

import { SplitBody } from '@/components/split/split-body'

export default function Split(): ReactElement {
  return <SplitBody />
}
