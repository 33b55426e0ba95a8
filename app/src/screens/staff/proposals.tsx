import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { ProposalLists } from '@/components/staff/proposals/proposal-lists'

export default function Proposals(): ReactElement {
  const { t } = useTranslation('staffProposals')
  return (
    <Page title={t('title')} full refreshable>
      <ProposalLists />
    </Page>
  )
}
