import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { ThresholdSettings } from '@/components/staff/compliance/threshold-settings'
import { TradingSettings } from '@/components/staff/settings/trading-settings'

export default function Settings(): ReactElement {
  const { t } = useTranslation('staff')
  return (
    <Page title={t('settings.title')}>
      <TradingSettings />
      <ThresholdSettings />
    </Page>
  )
}
