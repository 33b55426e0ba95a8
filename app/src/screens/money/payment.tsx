import type { ReactElement } from 'react'

import { PaymentBody } from '@/components/money/payment-body'
import type { ScreenProps } from '@/types/routes'

export default function Payment({
  route,
}: ScreenProps<'Payment'>): ReactElement {
  return <PaymentBody paymentId={route.params.paymentId} />
}
