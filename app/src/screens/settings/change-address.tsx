import type { ReactElement } from 'react'

import { AddressChange } from '@/components/details/address-change'

export default function ChangeAddress(): ReactElement {
  return <AddressChange />
}
