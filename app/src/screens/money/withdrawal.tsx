import type { ReactElement } from 'react'

import { WithdrawalBody } from '@/components/money/withdrawal-body'
import type { ScreenProps } from '@/types/routes'

export default function Withdrawal({
  route,
}: ScreenProps<'Withdrawal'>): ReactElement {
  return <WithdrawalBody withdrawalId={route.params.withdrawalId} />
}
