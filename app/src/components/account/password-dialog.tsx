import { type ReactElement, useSyncExternalStore } from 'react'
import { ErrorBoundary } from 'react-error-boundary'

import { deferred } from '@/components/common/deferred'
import { messageOf } from '@/lib/api/errors'
import { openPasswordPrompt, watchPasswordPrompt } from '@/lib/password-prompt'
import { toast } from '@/lib/toast'

const PasswordForm = deferred(() => import('./password-form'))

/** Draws what `useConfirmation` asks for. */
export function PasswordDialog(): ReactElement | null {
  const prompt = useSyncExternalStore(watchPasswordPrompt, openPasswordPrompt)
  if (!prompt) return null
  const giveUp = (error: unknown): void => {
    toast.error(messageOf(error))
    prompt.answer(null)
  }
  return (
    <ErrorBoundary fallback={null} onError={giveUp}>
      <PasswordForm {...prompt} />
    </ErrorBoundary>
  )
}
