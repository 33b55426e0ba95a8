import type { ReactElement } from 'react'

import { EmailChange } from '@/components/details/email-change'

export default function ChangeEmail(): ReactElement {
  return <EmailChange />
}
