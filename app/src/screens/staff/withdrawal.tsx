import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { WithdrawalItem } from '@/components/staff/bank/withdrawal-queue'
import { useConsole } from '@/hooks/use-console'

export default function Withdrawal(): ReactElement {
  const { t } = useTranslation('staffBank')
  const { params, back } = useConsole()
  return (
    <Page title={t('withdrawals.one')} onBack={back} full refreshable>
      <WithdrawalItem id={params.id!} />
    </Page>
  )
}
