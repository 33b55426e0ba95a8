import type { ReactElement } from 'react'

import { CodeStep } from '@/components/account/code-step'
import { RegistrationStep } from '@/components/account/registration-step'
import { useAppSelector } from '@/hooks/use-store'

/** The server keeps an unfinished registration for a day. */
const KEPT_MS = 24 * 3_600_000

export default function Register(): ReactElement {
  const started = useAppSelector(state => state.account.registration)
  const awaited = started && Date.now() - started.sentAt < KEPT_MS
  return (
    <>
      <RegistrationStep hidden={!!awaited} />
      {awaited && <CodeStep {...started} />}
    </>
  )
}
