import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { FailedMailList } from '@/components/staff/failed-mail-list'

export default function FailedMail(): ReactElement {
  const { t } = useTranslation('staffClients')
  return (
    <Page title={t('mail.title')} full refreshable>
      <FailedMailList />
    </Page>
  )
}
