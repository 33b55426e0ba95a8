import type { ReactElement } from 'react'

import { PayoutAccount } from '@/components/settings/payout-account'

export default function BankAccount(): ReactElement {
  return <PayoutAccount />
}
