import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { FundList } from '@/components/staff/funds/fund-list'

export default function Funds(): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  return (
    <Page title={t('funds.title')} full refreshable>
      <FundList />
    </Page>
  )
}
