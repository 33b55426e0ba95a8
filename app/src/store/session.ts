import type { Tokens } from '@autoinvest/contract/auth'
import { whenSignInEnds } from '@/lib/api/client'
import {
  dropTokens,
  keepTokens,
  reportOwedSignOut,
  restoreTokens,
} from '@/lib/api/tokens'
import { biometrics } from '@/lib/device/biometrics'
import { removeFiles } from '@/lib/device/files'
import { forgetHistory } from '@/lib/device/history'
import { notifications } from '@/lib/device/notifications'
import { tellOtherTabs } from '@/lib/device/other-tabs'
import { i18n } from '@/lib/lang'
import { openPasswordPrompt } from '@/lib/password-prompt'
import { forgetReplies } from '@/lib/queries/client'
import { toast } from '@/lib/toast'

import { persistor, restored, store } from './index'
import { locked, signedIn, signedOut } from './slices/session'

/** What else sign-out removes from the device, such as downloaded files. */
const CLEAN_UPS: (() => Promise<void> | void)[] = [
  removeFiles,
  biometrics.remove,
  notifications.clear,
  () => openPasswordPrompt()?.answer(null),
]

export interface NewSession {
  email: string
  tokens: Partial<Tokens>
  /** False keeps the refresh token in memory only, as biometrics need. */
  remember?: boolean
}

async function forgetClient(): Promise<void> {
  forgetHistory()
  store.dispatch(signedOut())
  forgetReplies()
  await Promise.allSettled([
    persistor.flush(),
    ...CLEAN_UPS.map(async cleanUp => cleanUp()),
  ])
}

/** Swaps the guest screens for the client's. */
export async function startSession({
  email,
  tokens,
  remember = true,
}: NewSession): Promise<void> {
  const owner = email.trim().toLowerCase()
  const previous = store.getState().session.email
  if (previous && previous !== owner) await forgetClient()
  await keepTokens(tokens, remember)
  store.dispatch(signedIn(owner))
  await persistor.flush()
  tellOtherTabs()
}

/** Signs out and removes the client's data from the device, also offline. */
export async function endSession(): Promise<void> {
  await Promise.all([dropTokens(), forgetClient()])
  tellOtherTabs()
}

/** Runs at launch, and needs no network. Gives whether a client is signed in. */
export async function resumeSession(): Promise<boolean> {
  await restored
  if (!store.getState().session.signedIn) {
    void reportOwedSignOut()
    return false
  }
  // A keychain that cannot be read costs only a sign-in.
  const resumed = await restoreTokens().catch(() => false)
  if (!resumed) store.dispatch(locked())
  return resumed
}

whenSignInEnds(() => {
  if (!store.getState().session.signedIn) return
  void endSession()
  toast.error(i18n.t('trouble.signedOut'))
})
