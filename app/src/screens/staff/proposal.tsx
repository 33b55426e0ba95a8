import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { ProposalBody } from '@/components/staff/proposals/proposal-body'
import { useConsole } from '@/hooks/use-console'

export default function Proposal(): ReactElement {
  const { t } = useTranslation('staffProposals')
  const { params, back } = useConsole()
  return (
    <Page title={t('one')} onBack={back} refreshable>
      <ProposalBody id={params.id!} />
    </Page>
  )
}
