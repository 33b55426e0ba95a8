import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { TicketList } from '@/components/staff/broker/ticket-list'

export default function Tickets(): ReactElement {
  const { t } = useTranslation('staffBroker')
  return (
    <Page title={t('tickets.title')} full refreshable>
      <TicketList />
    </Page>
  )
}
