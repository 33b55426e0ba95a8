import type { ReactElement } from 'react'

import { ResetRequest } from '@/components/account/reset-request'
import type { ScreenProps } from '@/types/routes'

export default function ForgotPassword({
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  return <ResetRequest email={route.params?.email} />
}
