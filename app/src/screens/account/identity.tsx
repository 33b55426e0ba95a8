import type { ReactElement } from 'react'

import { IdentityCheck } from '@/components/account/identity-check'

export default function Identity(): ReactElement {
  return <IdentityCheck />
}
