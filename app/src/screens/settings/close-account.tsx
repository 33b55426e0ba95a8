import type { ReactElement } from 'react'

import { ClosureBody } from '@/components/settings/closure-body'

export default function CloseAccount(): ReactElement {
  return <ClosureBody />
}
