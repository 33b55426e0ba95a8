import type { ReactElement } from 'react'

import { WaysIn } from '@/components/settings/ways-in'

export default function SignIns(): ReactElement {
  return <WaysIn />
}
