import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/button'
import { passkeys } from '@/lib/device/passkeys'
import { signInWithPasskey } from '@/store/passkeys'

export function PasskeyButton(): ReactNode {
  const { t } = useTranslation('account')
  const { mutate, isPending } = useMutation({ mutationFn: signInWithPasskey })
  if (!passkeys.available()) return null
  return (
    <Button
      label={t('passkeySignIn')}
      icon="fingerprint"
      variant="quiet"
      busy={isPending}
      needsNetwork
      onPress={() => mutate()}
    />
  )
}
