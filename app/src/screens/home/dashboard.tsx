import type { ReactElement } from 'react'

import { HomeBody } from '@/components/home/home-body'

export default function Dashboard(): ReactElement {
  return <HomeBody />
}
