import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { ReconciliationBody } from '@/components/staff/reconciliation/reconciliation-body'

export default function Reconciliation(): ReactElement {
  const { t } = useTranslation('staffReconciliation')
  return (
    <Page title={t('title')} full refreshable>
      <ReconciliationBody />
    </Page>
  )
}
