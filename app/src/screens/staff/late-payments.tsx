import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { LatePaymentQueue } from '@/components/staff/bank/late-payment-queue'

export default function LatePayments(): ReactElement {
  const { t } = useTranslation('staff')
  return (
    <Page title={t('late.title')} full refreshable>
      <LatePaymentQueue />
    </Page>
  )
}
