import type { ReactElement } from 'react'

import { NoticesBody } from '@/components/notices/notices-body'

export default function Notices(): ReactElement {
  return <NoticesBody />
}
