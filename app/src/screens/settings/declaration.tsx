import type { ReactElement } from 'react'

import { DeclarationBody } from '@/components/details/declaration-body'

export default function Declaration(): ReactElement {
  return <DeclarationBody />
}
