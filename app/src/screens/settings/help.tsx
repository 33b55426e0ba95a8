import type { ReactElement } from 'react'

import { HelpBody } from '@/components/help/help-body'

export default function Help(): ReactElement {
  return <HelpBody />
}
