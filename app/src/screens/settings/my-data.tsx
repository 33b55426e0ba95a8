import type { ReactElement } from 'react'

import { MyDataBody } from '@/components/settings/my-data-body'

export default function MyData(): ReactElement {
  return <MyDataBody />
}
