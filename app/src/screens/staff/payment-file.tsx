import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { PaymentFileItem } from '@/components/staff/bank/payment-file-list'
import { useConsole } from '@/hooks/use-console'

export default function PaymentFile(): ReactElement {
  const { t } = useTranslation('staffBank')
  const { params, back } = useConsole()
  return (
    <Page title={t('files.one')} onBack={back} full refreshable>
      <PaymentFileItem id={params.id!} />
    </Page>
  )
}
