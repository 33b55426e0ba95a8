import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Proposal } from '@autoinvest/contract/proposals'

import { EmptyState } from '@/components/common/empty-state'
import { Section } from '@/components/common/section'
import { Lines } from '@/components/staff/bank/cells'
import { Waiting } from '@/components/staff/overdue'
import { PagedTable } from '@/components/staff/paged-table'
import type { TableColumn } from '@/components/staff/table'
import { useConsole } from '@/hooks/use-console'
import { useFormat } from '@/hooks/use-format'

import { ProposalStatus } from './proposal-status'

export function ProposalLists(): ReactElement {
  const { t } = useTranslation('staffProposals')
  const format = useFormat()
  const { openItem } = useConsole()
  const list = {
    path: '/staff/proposals',
    keyOf: ({ id }: Proposal) => id,
  } as const
  const columns: TableColumn<Proposal>[] = [
    {
      title: t('one'),
      flex: 2,
      cell: ({ id, title, proposedAt }) => (
        <Lines
          first
          main={title[format.language]}
          notes={[format.dateTime(proposedAt)]}
          onOpen={() => openItem(id)}
        />
      ),
    },
    { title: t('proposedBy'), flex: 1.4, cell: ({ proposedBy }) => proposedBy },
  ]

  return (
    <>
      <Section title={t('waiting')} hint={t('hint')}>
        <PagedTable<Proposal>
          {...list}
          label={t('waiting')}
          columns={[
            ...columns,
            {
              title: t('waited'),
              cell: ({ proposedAt }) => (
                <Waiting queue="proposals" since={proposedAt} />
              ),
            },
          ]}
          empty={
            <EmptyState
              icon="check-circle"
              tone="success"
              title={t('empty')}
              hint={t('emptyHint')}
            />
          }
        />
      </Section>
      <Section title={t('decided')}>
        <PagedTable<Proposal>
          {...list}
          label={t('decided')}
          params={{ status: 'decided' }}
          columns={[
            ...columns,
            {
              title: t('state'),
              cell: ({ status }) => <ProposalStatus status={status} />,
            },
          ]}
          empty={t('noneDecided')}
        />
      </Section>
    </>
  )
}
