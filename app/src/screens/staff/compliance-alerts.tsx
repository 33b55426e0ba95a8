import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { AlertList } from '@/components/staff/compliance/alert-list'

export default function ComplianceAlerts(): ReactElement {
  const { t } = useTranslation('staffCompliance')
  return (
    <Page title={t('alerts.title')} full refreshable>
      <AlertList />
    </Page>
  )
}
