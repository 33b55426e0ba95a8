import type { Credentials } from '@autoinvest/contract/auth'

import { enrolDevice, logIn, revokeDevice } from '@/lib/api/auth'
import { rememberSignIn } from '@/lib/api/tokens'
import { biometrics } from '@/lib/device/biometrics'
import { i18n } from '@/lib/lang'

import { persistor, store } from './index'
import { startSession } from './session'
import { biometricsSwitched, enrolmentChanged } from './slices/account'

/** False if the phone's own prompt was cancelled. */
export async function enableBiometrics(confirmation: string): Promise<boolean> {
  const { id, deviceToken } = await enrolDevice(confirmation)
  try {
    await biometrics.store(deviceToken, i18n.t('auth:biometrics.enable'))
  } catch {
    await revokeDevice(id)
    return false
  }
  store.dispatch(biometricsSwitched(id))
  await persistor.flush()
  await rememberSignIn(false)
  return true
}

/** From now on, the ordinary refresh token is the one that is stored. */
export async function disableBiometrics(): Promise<void> {
  const { deviceId, lapsedDeviceId } = store.getState().account
  const id = deviceId ?? lapsedDeviceId
  if (!id) return
  store.dispatch(biometricsSwitched(null))
  await biometrics.remove()
  // The phone held the only copy, so a call that fails leaves nothing usable.
  await revokeDevice(id).catch(() => {})
  await rememberSignIn(true)
}

/** Null if biometrics are off, unavailable or cancelled, or have just lapsed. */
export async function releaseDeviceToken(
  prompt: string
): Promise<string | null> {
  if (!store.getState().account.deviceId) return null
  const token = await biometrics.release(prompt).catch(() => undefined)
  if (token === null) store.dispatch(enrolmentChanged())
  return token ?? null
}

/** Needs no network: the first call to the server exchanges the token. */
export async function signInWithBiometrics(): Promise<void> {
  const { email } = store.getState().session
  const refreshToken = await releaseDeviceToken(i18n.t('auth:signIn.title'))
  if (!email || !refreshToken) return
  await startSession({ email, tokens: { refreshToken }, remember: false })
}

/** The password also settles biometrics that have lapsed. */
export async function revokeLapsedBiometrics(): Promise<void> {
  if (store.getState().account.lapsedDeviceId) await disableBiometrics()
}

export async function signInWithPassword({
  email,
  password,
}: Credentials): Promise<void> {
  const { account, session } = store.getState()
  const deviceId = (session.email === email && account.deviceId) || undefined
  const tokens = await logIn({ email, password, deviceId })
  await startSession({ email, tokens, remember: !deviceId })
  await revokeLapsedBiometrics()
}
