import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { earnConfirmation } from '@/lib/api/auth'
import { asApiError } from '@/lib/api/errors'
import { askForPassword } from '@/lib/password-prompt'
import {
  disableBiometrics,
  releaseDeviceToken,
  revokeLapsedBiometrics,
} from '@/store/biometrics'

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
 * confirmation for one request, or null if the client backs out.
 */
export function useConfirmation(): (
  purpose?: string
) => Promise<string | null> {
  const { t } = useTranslation('auth')
  return useCallback(
    async purpose => {
      const confirmation =
        (await byBiometrics(purpose ?? t('confirm.title'))) ??
        (await askForPassword(purpose))
      if (confirmation) await revokeLapsedBiometrics()
      return confirmation
    },
    [t]
  )
}
