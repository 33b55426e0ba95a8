import type { ReactElement } from 'react'

import { useAppSelector } from '@/hooks/use-store'

import { CodeStep } from './code-step'
import { RegistrationStep } from './registration-step'

/** The server keeps an unfinished registration for a day. */
const KEPT_MS = 24 * 3_600_000

export function Registration(): ReactElement {
  const started = useAppSelector(state => state.account.registration)
  const awaited = started && Date.now() - started.sentAt < KEPT_MS
  return (
    <>
      <RegistrationStep hidden={!!awaited} />
      {awaited && <CodeStep {...started} />}
    </>
  )
}
