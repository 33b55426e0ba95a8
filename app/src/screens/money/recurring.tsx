import type { ReactElement } from 'react'

import { RecurringBody } from '@/components/money/recurring-body'
import type { ScreenProps } from '@/types/routes'

export default function Recurring({
  route,
  navigation,
}: ScreenProps<'Recurring'>): ReactElement {
  const forgetAmount = (): void => navigation.setParams({ amount: undefined })
  return <RecurringBody {...route.params} onSaved={forgetAmount} />
}
