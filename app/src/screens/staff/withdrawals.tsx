import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { WithdrawalQueue } from '@/components/staff/bank/withdrawal-queue'

export default function Withdrawals(): ReactElement {
  const { t } = useTranslation('staffBank')
  return (
    <Page title={t('withdrawals.title')} full refreshable>
      <WithdrawalQueue />
    </Page>
  )
}
