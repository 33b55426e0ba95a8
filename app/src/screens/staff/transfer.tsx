import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { TransferItem } from '@/components/staff/bank/transfer-queue'
import { useConsole } from '@/hooks/use-console'

export default function Transfer(): ReactElement {
  const { t } = useTranslation('staffBank')
  const { params, back } = useConsole()
  return (
    <Page title={t('transfers.one')} onBack={back} full refreshable>
      <TransferItem id={params.id!} />
    </Page>
  )
}
