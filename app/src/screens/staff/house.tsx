import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { HouseBooks } from '@/components/staff/broker/house-books'

export default function House(): ReactElement {
  const { t } = useTranslation('staffBroker')
  return (
    <Page title={t('house.title')} full refreshable>
      <HouseBooks />
    </Page>
  )
}
