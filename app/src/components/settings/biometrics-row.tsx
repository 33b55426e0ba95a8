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

export function BiometricsRow(): ReactElement {
  const { t } = useTranslation('settings')
  const confirm = useConfirmation()
  const online = useOnline()
  const enabled = useAppSelector(state => state.account.deviceId !== null)
  const available = useBiometricsAvailable()
  const { mutate, isPending } = useMutation({
    async mutationFn(on: boolean) {
      if (!on) return disableBiometrics()
      const confirmation = await confirm(t('biometrics.purpose'))
      if (confirmation && (await enableBiometrics(confirmation)))
        toast.success(t('biometrics.done'))
    },
  })
  const missing = biometrics.supported ? 'notEnrolled' : 'phoneOnly'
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
