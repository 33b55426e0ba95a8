import type { ReactElement } from 'react'

import { Brand } from '@/components/common/brand'
import { addStaffTexts } from '@/lib/lang/staff'

addStaffTexts()

export default function StaffConsole(): ReactElement {
  return <Brand />
}
