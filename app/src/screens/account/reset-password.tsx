import type { ReactElement } from 'react'

import { ResetForm } from '@/components/account/reset-form'
import { useLinkToken } from '@/hooks/use-link-token'

export default function ResetPassword(): ReactElement {
  const token = useLinkToken()
  return <ResetForm key={token} token={token} />
}
