import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Proposal } from '@autoinvest/contract/proposals'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Row } from '@/components/common/layout'
import { ActionButton } from '@/components/staff/action-button'
import { useStaffAction } from '@/hooks/use-staff-action'
import {
  approveProposal,
  declineProposal,
  playColleague,
  withdrawProposal,
} from '@/lib/api/proposals'
import { staffEmail } from '@/lib/api/staff'
import { healthQuery } from '@/lib/queries/staff'

function AuthorActions({ id }: Pick<Proposal, 'id'>): ReactElement {
  const { t } = useTranslation('staffProposals')
  const sandbox = useQuery(healthQuery).data?.mode === 'sandbox'
  const play = useStaffAction(
    () => playColleague(id),
    t('approve.done'),
    () => {}
  )
  return (
    <>
      <Banner message={t('own')} />
      <Row gap="sm" wrap>
        {sandbox && (
          <Button
            label={t('play')}
            icon="flask"
            compact
            needsNetwork
            busy={play.busy}
            onPress={play.run}
          />
        )}
        <ActionButton
          label={t('withdraw.label')}
          title={t('withdraw.title')}
          message={t('withdraw.message')}
          done={t('withdraw.done')}
          action={() => withdrawProposal(id)}
        />
      </Row>
    </>
  )
}

export function ProposalActions({ id, proposedBy }: Proposal): ReactElement {
  const { t } = useTranslation('staffProposals')
  if (proposedBy === staffEmail()) return <AuthorActions id={id} />
  return (
    <Row gap="sm" wrap>
      <ActionButton
        label={t('approve.label')}
        variant="primary"
        title={t('approve.title')}
        message={t('approve.message')}
        done={t('approve.done')}
        action={() => approveProposal(id)}
      />
      <ActionButton
        label={t('decline.label')}
        title={t('decline.title')}
        message={t('decline.message')}
        done={t('decline.done')}
        reason
        danger
        action={reason => declineProposal(id, reason)}
      />
    </Row>
  )
}
