import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { DuePayments } from '@/components/staff/bank/due-payments'
import { PaymentFileList } from '@/components/staff/bank/payment-file-list'

export default function PaymentFiles(): ReactElement {
  const { t } = useTranslation('staffBank')
  return (
    <Page title={t('files.title')} full refreshable>
      <DuePayments />
      <PaymentFileList />
    </Page>
  )
}
