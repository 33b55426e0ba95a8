import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { ClientSearch } from '@/components/staff/clients/client-search'
import { HoldingsExport } from '@/components/staff/clients/holdings-export'

export default function Clients(): ReactElement {
  const { t } = useTranslation('staffClients')
  return (
    <Page title={t('clients')} full>
      <ClientSearch />
      <HoldingsExport />
    </Page>
  )
}
