import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { useGo } from '@/hooks/use-go'

import { BiometricsRow } from './biometrics-row'

export function SecuritySection(): ReactElement {
  const { t } = useTranslation(['settings', 'account'])
  const go = useGo()
  return (
    <Section title={t('groups.security')} gap="none">
      <BiometricsRow />
      <ListRow
        icon="key"
        label={t('password.title')}
        onPress={() => go.to('ChangePassword')}
      />
      <ListRow
        icon="lock"
        label={t('account:waysIn.title')}
        onPress={() => go.to('SignIns')}
      />
    </Section>
  )
}
