import type { ReactElement } from 'react'

import { WelcomeBody } from '@/components/home/welcome-body'

export default function Welcome(): ReactElement {
  return <WelcomeBody />
}
