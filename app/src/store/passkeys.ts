import { api } from '@/lib/api/client'
import { asApiError } from '@/lib/api/errors'
import { passkeys } from '@/lib/device/passkeys'

import { store } from './index'
import { startSession } from './session'
import { passkeySwitched } from './slices/account'

const QUIETLY = { silent: true }

const isGone = (error: unknown): boolean =>
  ['not_found', 'passkey_refused'].includes(asApiError(error).code ?? '')

async function askForProof(
  passkeyId?: string
): ReturnType<typeof passkeys.prove> {
  const how = { anonymous: true, silent: !!passkeyId }
  return passkeys.prove(
    await api.post('/auth/passkeys/challenge', { passkeyId }, how)
  )
}

/** False if the browser's own prompt was cancelled. */
export async function enablePasskey(confirmation: string): Promise<boolean> {
  const made = await passkeys.create(
    await api.post('/auth/passkeys/options', {}, { confirmation })
  )
  if (!made) return false
  // Signing out forgets which passkey is this browser's; using it once tells again.
  const proof = made === 'known' && (await askForProof())
  const kept =
    made === 'known'
      ? proof && (await api.post('/auth/passkeys/confirm', proof))
      : await api.post('/auth/passkeys', made)
  if (kept) store.dispatch(passkeySwitched(kept.passkeyId))
  return !!kept
}

/** The switch stays on unless the server no longer takes the passkey. */
export async function disablePasskey(): Promise<void> {
  const { passkeyId } = store.getState().account
  if (!passkeyId) return
  await api
    .delete(`/auth/passkeys/${passkeyId}`, undefined, { inline: true })
    .catch((error: unknown) => {
      if (!isGone(error)) throw error
    })
  store.dispatch(passkeySwitched(undefined))
}

/** Null if it is off or cancelled, or has been removed, which turns the switch off. */
export async function confirmWithPasskey(): Promise<string | null> {
  const { passkeyId } = store.getState().account
  if (!passkeyId) return null
  try {
    const proof = await askForProof(passkeyId)
    if (!proof) return null
    return (await api.post('/auth/passkeys/confirm', proof, QUIETLY))
      .confirmation
  } catch (error) {
    if (isGone(error)) store.dispatch(passkeySwitched(undefined))
    return null
  }
}

export async function signInWithPasskey(): Promise<void> {
  const proof = await askForProof()
  if (!proof) return
  const { email, passkeyId, ...tokens } = await api.post(
    '/auth/passkeys/login',
    proof,
    { anonymous: true }
  )
  await startSession({ email, tokens })
  store.dispatch(passkeySwitched(passkeyId))
}
