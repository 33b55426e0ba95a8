import type { Tokens } from '@autoinvest/contract/auth'
import AsyncStorage from '@react-native-async-storage/async-storage'

import { onRecovery } from '@/lib/queries/client'

import { createApi } from './create-api'
import { tokenVault } from './token-vault'

interface SignIn extends Partial<Tokens> {
  /** Whether the refresh token is stored for the next launch. */
  remember: boolean
  renewal?: Promise<string | null>
}

/** Only the server can end the web's cookie, so an offline sign-out is noted. */
const SIGN_OUT_OWED = 'sign-out-owed'

const open = createApi()
let current: SignIn | null = null

/** With biometrics on, their token is the only one stored, so pass false. */
export async function rememberSignIn(remember: boolean): Promise<void> {
  if (current) current.remember = remember
  await tokenVault.write((remember && current?.refreshToken) || null)
}

export async function keepTokens(
  { accessToken, refreshToken }: Partial<Tokens>,
  remember = current?.remember ?? true
): Promise<void> {
  current = { accessToken, refreshToken, remember }
  await rememberSignIn(remember)
}

/** Picks up the last launch's sign-in, without asking the server. */
export async function restoreTokens(): Promise<boolean> {
  const refreshToken = (await tokenVault.read()) ?? undefined
  current =
    refreshToken || tokenVault.usesCookie
      ? { refreshToken, remember: true }
      : null
  return current !== null
}

async function reportSignOut(refreshToken?: string): Promise<void> {
  try {
    await open.post('/auth/logout', { refreshToken }, { silent: true })
    await AsyncStorage.removeItem(SIGN_OUT_OWED)
  } catch {
    const stop = onRecovery(() => {
      stop()
      if (!current) void reportSignOut(refreshToken)
    })
  }
}

/** For a launch with nobody signed in. */
export async function reportOwedSignOut(): Promise<void> {
  if (await AsyncStorage.getItem(SIGN_OUT_OWED)) await reportSignOut()
}

/** Forgets the tokens at once, and tells the server as soon as it can be reached. */
export async function dropTokens(): Promise<void> {
  const refreshToken = current?.refreshToken
  current = null
  await tokenVault.write(null)
  if (tokenVault.usesCookie) await AsyncStorage.setItem(SIGN_OUT_OWED, 'yes')
  void reportSignOut(refreshToken)
}

async function renew(signIn: SignIn): Promise<string | null> {
  const tokens = await open.post(
    '/auth/refresh',
    { refreshToken: signIn.refreshToken },
    { silent: true }
  )
  // A sign-out in the meantime wins.
  if (current !== signIn) return null
  signIn.accessToken = tokens.accessToken
  signIn.refreshToken = tokens.refreshToken ?? signIn.refreshToken
  await rememberSignIn(signIn.remember)
  return tokens.accessToken
}

/** A token other than `refused`. Parallel callers share one refresh. */
export async function accessToken(refused?: string): Promise<string | null> {
  const signIn = current
  if (!signIn) return null
  if (signIn.accessToken && signIn.accessToken !== refused) {
    return signIn.accessToken
  }
  signIn.renewal ??= renew(signIn).finally(() => delete signIn.renewal)
  return signIn.renewal
}
