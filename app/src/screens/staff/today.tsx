import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { WorkingDay } from '@/components/staff/today/working-day'

export default function Today(): ReactElement {
  const { t } = useTranslation('staff')
  return (
    <Page title={t('today.title')} full refreshable>
      <WorkingDay />
    </Page>
  )
}
