import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Transaction } from '@autoinvest/contract/activity'
import { STATUS_NAMES, TYPE_NAMES } from '@autoinvest/contract/activity-words'
import type { Message } from '@autoinvest/contract/help'
import type { ClientNotice } from '@autoinvest/contract/staff-clients'

import { ChoiceChips } from '@/components/common/chips'
import { Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { AuditTable } from '@/components/staff/audit/audit-table'
import { Lines } from '@/components/staff/bank/cells'
import { DownloadButton } from '@/components/staff/download-button'
import { PagedTable } from '@/components/staff/paged-table'
import { useFormat } from '@/hooks/use-format'

interface Props {
  clientId: string
}

function Movements({ clientId }: Props): ReactElement {
  const { t } = useTranslation('staffCompliance')
  const format = useFormat()
  return (
    <PagedTable<Transaction>
      path={`/staff/clients/${clientId}/transactions`}
      label={t('history.movements')}
      keyOf={row => row.id}
      empty={t('history.empty')}
      columns={[
        {
          title: t('history.what'),
          flex: 2,
          cell: ({ type, goalName }) => (
            <Lines
              first
              main={TYPE_NAMES[type][format.language]}
              notes={[goalName]}
            />
          ),
        },
        { title: t('history.when'), cell: row => format.day(row.date) },
        {
          title: t('history.state'),
          cell: row => STATUS_NAMES[row.status][format.language],
        },
        {
          title: t('history.amount'),
          right: true,
          cell: row => format.money(row.amountCzk, { places: 'exact' }),
        },
      ]}
    />
  )
}

function Texts<Item extends ClientNotice | Message>(
  props: Pick<Parameters<typeof PagedTable<Item>>[0], 'path' | 'label'> & {
    titleOf: (item: Item) => string
  }
): ReactElement {
  const { t } = useTranslation('staffCompliance')
  const format = useFormat()
  const { titleOf, ...list } = props
  return (
    <PagedTable<Item>
      {...list}
      keyOf={item => item.id}
      empty={t('history.empty')}
      columns={[
        {
          title: t('history.what'),
          flex: 3,
          cell: item => (
            <Lines first main={titleOf(item)} notes={[item.text]} />
          ),
        },
        {
          title: t('history.when'),
          cell: item => format.dateTime(item.createdAt),
        },
      ]}
    />
  )
}

const LISTS = ['movements', 'notices', 'messages', 'trail'] as const

/** Each list is an entry in the audit trail, so none is read until it is asked for. */
export function HistorySection({ clientId }: Props): ReactElement {
  const { t } = useTranslation('staffCompliance')
  const [shown, setShown] = useState<(typeof LISTS)[number]>()
  return (
    <Section title={t('history.title')} hint={t('history.hint')}>
      <ChoiceChips
        label={t('history.title')}
        value={shown}
        options={LISTS.map(value => ({ value, label: t(`history.${value}`) }))}
        onChange={setShown}
      />
      {shown === 'movements' && <Movements clientId={clientId} />}
      {shown === 'notices' && (
        <Texts<ClientNotice>
          path={`/staff/clients/${clientId}/notices`}
          label={t('history.notices')}
          titleOf={notice => notice.title}
        />
      )}
      {shown === 'messages' && (
        <Texts<Message>
          path={`/staff/clients/${clientId}/messages`}
          label={t('history.messages')}
          titleOf={message => t(`history.from.${message.from}`)}
        />
      )}
      {shown === 'trail' && <AuditTable clientId={clientId} />}
      <Row>
        <DownloadButton
          label={t('history.export')}
          path={`/staff/clients/${clientId}/export`}
          fileName={`staff-only-${clientId}.zip`}
        />
      </Row>
    </Section>
  )
}
