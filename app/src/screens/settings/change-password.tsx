import type { ReactElement } from 'react'

import { PasswordChange } from '@/components/settings/password-change'

export default function ChangePassword(): ReactElement {
  return <PasswordChange />
}
