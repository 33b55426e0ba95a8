import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { ReviewQueues } from '@/components/staff/clients/review-queues'

export default function Verification(): ReactElement {
  const { t } = useTranslation('staffClients')
  return (
    <Page title={t('verification')} full refreshable>
      <ReviewQueues />
    </Page>
  )
}
