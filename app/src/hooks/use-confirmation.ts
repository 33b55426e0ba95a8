import { useCallback, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { useInFront } from '@/hooks/use-in-front'
import { earnConfirmation } from '@/lib/api/auth'
import { asApiError } from '@/lib/api/errors'
import { askForPassword } from '@/lib/password-prompt'
import {
  disableBiometrics,
  releaseDeviceToken,
  revokeLapsedBiometrics,
} from '@/store/biometrics'
import { confirmWithPasskey } from '@/store/passkeys'

async function byBiometrics(prompt: string): Promise<string | null> {
  const deviceToken = await releaseDeviceToken(prompt)
  if (!deviceToken) return null
  return earnConfirmation({ deviceToken }).catch(async error => {
    if (asApiError(error).code === 'device_revoked') await disableBiometrics()
    return null
  })
}

/**
 * Asks for biometrics, or else the password. It gives the single-use
 * confirmation for one request, or null if the client backs out or leaves the screen.
 */
export function useConfirmation(): (
  purpose?: string
) => Promise<string | null> {
  const { t } = useTranslation('auth')
  const inFront = useInFront()
  const asking = useRef<AbortController>(null)
  useEffect(() => () => asking.current?.abort(), [inFront])
  return useCallback(
    async purpose => {
      asking.current = new AbortController()
      const { signal } = asking.current
      const confirmation =
        (await byBiometrics(purpose ?? t('confirm.title'))) ??
        (await confirmWithPasskey()) ??
        (await askForPassword(purpose, signal))
      if (confirmation) await revokeLapsedBiometrics()
      return signal.aborted ? null : confirmation
    },
    [t]
  )
}
