import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Proposal } from '@autoinvest/contract/proposals'

import { Pill } from '@/components/common/amount'

const TONES = {
  waiting: 'info',
  approved: 'success',
  declined: 'danger',
  withdrawn: undefined,
  outdated: 'warning',
} as const

export function ProposalStatus({
  status,
}: Pick<Proposal, 'status'>): ReactElement {
  const { t } = useTranslation('staffProposals')
  return <Pill label={t(`states.${status}`)} tone={TONES[status]} />
}
