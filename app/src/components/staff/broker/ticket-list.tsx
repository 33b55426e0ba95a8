import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { Ticket } from '@autoinvest/contract/broker'

import { Pill } from '@/components/common/amount'
import { Column, Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { DownloadButton } from '@/components/staff/download-button'
import { usePages } from '@/components/staff/paged-table'
import { Table } from '@/components/staff/table'
import { useFormat } from '@/hooks/use-format'

function Filled({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('staffBroker')
  const format = useFormat()
  const { units, filledUnits } = ticket
  if (filledUnits === null)
    return <Pill label={t('tickets.awaited')} tone="neutral" />
  if (filledUnits === units) return <Text>{t('tickets.whole')}</Text>
  const label = t('tickets.part', {
    filled: format.decimal(filledUnits),
    units: format.decimal(units),
  })
  return <Pill label={label} tone="info" />
}

function TicketDay({
  tradeOn,
  tickets,
}: {
  tradeOn: string
  tickets: Ticket[]
}): ReactElement {
  const { t } = useTranslation('staffBroker')
  const format = useFormat()
  const title = t('tickets.day', { day: format.day(tradeOn) })
  return (
    <Column>
      <Row wrap justify="space-between">
        <Title variant="strong" level={3}>
          {title}
        </Title>
        <DownloadButton
          label={t('tickets.download')}
          path="/staff/tickets.csv"
          params={{ tradeOn }}
          fileName={`tickets-${tradeOn}.csv`}
        />
      </Row>
      <Table
        label={title}
        items={tickets}
        keyOf={ticket => ticket.isin}
        empty={null}
        columns={[
          {
            title: t('fund'),
            flex: 1.8,
            cell: ({ ticker, isin }) => `${ticker} · ${isin}`,
          },
          {
            title: t('tickets.side'),
            cell: ({ side }) => t(`tickets.${side}`),
          },
          {
            title: t('units'),
            right: true,
            cell: ({ units }) => format.decimal(units),
          },
          {
            title: t('tickets.amount'),
            right: true,
            flex: 1.4,
            cell: ({ amount, currency }) =>
              `${format.decimal(amount)}\u00a0${currency}`,
          },
          {
            title: t('tickets.filled'),
            right: true,
            flex: 1.4,
            cell: ticket => <Filled ticket={ticket} />,
          },
        ]}
      />
    </Column>
  )
}

export function TicketList(): ReactElement {
  const { t } = useTranslation('staffBroker')
  const { items, more } = usePages<Ticket>('/staff/tickets')
  const days = [...new Set(items.map(ticket => ticket.tradeOn))]
  return (
    <Section title={t('tickets.byDay')} hint={t('tickets.hint')}>
      <Column gap="xl">
        {days.length === 0 && (
          <Text color="secondary">{t('tickets.none')}</Text>
        )}
        {days.map(tradeOn => (
          <TicketDay
            key={tradeOn}
            tradeOn={tradeOn}
            tickets={items.filter(ticket => ticket.tradeOn === tradeOn)}
          />
        ))}
        {more}
      </Column>
    </Section>
  )
}

const Title = styled(Text)`
  flex-shrink: 1;
`
