import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { AuditTrail } from '@/components/staff/audit/audit-trail'

export default function Audit(): ReactElement {
  const { t } = useTranslation('staff')
  return (
    <Page title={t('audit.title')} full refreshable>
      <AuditTrail />
    </Page>
  )
}
