import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { SwitchRow } from '@/components/common/switch-row'
import { useBiometricsAvailable } from '@/hooks/use-biometrics-available'
import { useConfirmation } from '@/hooks/use-confirmation'
import { useOnline } from '@/hooks/use-online'
import { useAppSelector } from '@/hooks/use-store'
import { biometrics } from '@/lib/device/biometrics'
import { toast } from '@/lib/toast'
import { disableBiometrics, enableBiometrics } from '@/store/biometrics'
import { disablePasskey, enablePasskey } from '@/store/passkeys'

const [enable, disable] = biometrics.supported
  ? [enableBiometrics, disableBiometrics]
  : [enablePasskey, disablePasskey]

export function BiometricsRow(): ReactElement {
  const { t } = useTranslation('settings')
  const confirm = useConfirmation()
  const online = useOnline()
  const enabled = useAppSelector(
    ({ account }) => !!(account.deviceId ?? account.passkeyId)
  )
  const available = useBiometricsAvailable()
  const { mutate, isPending } = useMutation({
    async mutationFn(on: boolean) {
      if (!on) return disable()
      const confirmation = await confirm(t('biometrics.purpose'))
      if (confirmation && (await enable(confirmation)))
        toast.success(t('biometrics.done'))
    },
  })
  const missing = biometrics.supported ? 'notEnrolled' : 'noPasskeys'
  return (
    <SwitchRow
      icon="fingerprint"
      label={t('biometrics.label')}
      hint={t(`biometrics.${available === false ? missing : 'hint'}`)}
      value={enabled}
      disabled={!online || isPending || !(enabled || available)}
      onChange={mutate}
    />
  )
}
