import type { ReactElement } from 'react'

import { TransactionBody } from '@/components/activity/transaction-body'
import type { ScreenProps } from '@/types/routes'

export default function Transaction({
  route,
}: ScreenProps<'Transaction'>): ReactElement {
  return <TransactionBody id={route.params.id} />
}
