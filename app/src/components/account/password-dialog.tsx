import { lazy, type ReactElement, useSyncExternalStore } from 'react'

import { openPasswordPrompt, watchPasswordPrompt } from '@/lib/password-prompt'

const PasswordForm = lazy(() => import('./password-form'))

/** Draws what `useConfirmation` asks for. */
export function PasswordDialog(): ReactElement | null {
  const prompt = useSyncExternalStore(watchPasswordPrompt, openPasswordPrompt)
  return prompt && <PasswordForm {...prompt} />
}
