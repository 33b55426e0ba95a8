import { useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { WholeProposal } from '@autoinvest/contract/proposals'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Column, Divider } from '@/components/common/layout'
import { DetailRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { getProposal } from '@/lib/api/proposals'

import { Facts, showFact } from './facts'
import { ProposalActions } from './proposal-actions'
import { ProposalStatus } from './proposal-status'

const ITEMS_AT_ONCE = 50

function Items({
  items,
}: Required<Pick<WholeProposal, 'items'>>): ReactElement {
  const { t } = useTranslation('staffProposals')
  const format = useFormat()
  const [count, setCount] = useState(ITEMS_AT_ONCE)
  return (
    <Section title={t('items')}>
      {items.slice(0, count).map(({ title, facts }, index) => (
        <Column key={index} gap="xs">
          {index > 0 && <Divider />}
          <Text bold selectable>
            {showFact(format, title)}
          </Text>
          <Column gap="none">
            <Facts facts={facts} />
          </Column>
        </Column>
      ))}
      {items.length > count && (
        <Button
          label={t('more', { left: items.length - count })}
          variant="quiet"
          onPress={() => setCount(count + ITEMS_AT_ONCE)}
        />
      )}
    </Section>
  )
}

export function ProposalBody({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('staffProposals')
  const format = useFormat()
  const { data: proposal } = useSuspenseQuery({
    queryKey: ['staff', 'proposal', id],
    queryFn: () => getProposal(id),
    staleTime: 0,
  })
  const {
    title,
    status,
    facts,
    items = [],
    decidedBy,
    decidedAt,
    reason,
  } = proposal
  const signed = (who: string, at: string): string =>
    `${who}, ${format.dateTime(at)}`

  return (
    <>
      <Section
        title={title[format.language]}
        action={<ProposalStatus status={status} />}
        gap="none"
      >
        <Facts facts={facts} />
      </Section>
      {items.length > 0 && <Items items={items} />}
      <Section title={t('decision')}>
        <Column gap="none">
          <DetailRow
            label={t('proposedBy')}
            value={signed(proposal.proposedBy, proposal.proposedAt)}
          />
          {decidedBy && decidedAt && (
            <DetailRow
              label={t('decidedBy')}
              value={signed(decidedBy, decidedAt)}
            />
          )}
          {reason && <DetailRow label={t('reason')} value={reason} />}
        </Column>
        {status === 'outdated' && (
          <Banner tone="warning" message={t('outdated')} />
        )}
        {status === 'waiting' && <ProposalActions {...proposal} />}
      </Section>
    </>
  )
}
