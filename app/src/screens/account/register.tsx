import type { ReactElement } from 'react'

import { Registration } from '@/components/account/registration'

export default function Register(): ReactElement {
  return <Registration />
}
