import type { ReactElement } from 'react'

import { SignInForm } from '@/components/account/sign-in-form'

export default function SignIn(): ReactElement {
  return <SignInForm />
}
