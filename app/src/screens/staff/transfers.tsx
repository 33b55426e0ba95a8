import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { TransferQueue } from '@/components/staff/bank/transfer-queue'

export default function Transfers(): ReactElement {
  const { t } = useTranslation('staffBank')
  return (
    <Page title={t('transfers.title')} full refreshable>
      <TransferQueue />
    </Page>
  )
}
