import type { ReactElement } from 'react'

import { PhoneChange } from '@/components/details/phone-change'

export default function ChangePhone(): ReactElement {
  return <PhoneChange />
}
