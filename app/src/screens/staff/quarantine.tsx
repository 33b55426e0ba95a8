import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { QuarantineList } from '@/components/staff/quarantine/quarantine-list'

export default function Quarantine(): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  return (
    <Page title={t('prices.title')} full refreshable>
      <QuarantineList />
    </Page>
  )
}
