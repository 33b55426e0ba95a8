import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Dashboard } from '@autoinvest/contract/dashboard'

import { RootedBanner } from '@/components/account/banners'
import { Banner } from '@/components/common/banner'
import { useFormat } from '@/hooks/use-format'

export interface HomeProps {
  dashboard: Dashboard
  offline: boolean
}

export function HomeBanners({ dashboard, offline }: HomeProps): ReactElement {
  const { t } = useTranslation('home')
  const format = useFormat()
  return (
    <>
      {offline && (
        <Banner
          tone="neutral"
          icon="offline"
          title={t('offline', { time: format.dateTime(dashboard.refreshedAt) })}
          message={t('offlineHint')}
        />
      )}
      <RootedBanner />
    </>
  )
}
