import { useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { newFundEvent } from '@autoinvest/contract/corrections'

import { Pill } from '@/components/common/amount'
import { Button } from '@/components/common/button'
import { Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { Lines } from '@/components/staff/bank/cells'
import { May } from '@/components/staff/may'
import { Table } from '@/components/staff/table'
import { useFormat } from '@/hooks/use-format'
import { recordFundEvent } from '@/lib/api/staff-corrections'
import { fundEventsQuery } from '@/lib/queries/staff-corrections'

import { FiguresDialog } from './figures-dialog'

const KINDS = ['merger', 'closure'] as const

export function FundEvents(): ReactElement {
  const { t } = useTranslation('staffCorrections')
  const format = useFormat()
  const { data } = useSuspenseQuery(fundEventsQuery)
  const [open, setOpen] = useState<(typeof KINDS)[number]>()
  return (
    <Section title={t('events.title')} hint={t('events.hint')}>
      <May does="fund.merger">
        <Row gap="sm" wrap>
          {KINDS.map(kind => (
            <Button
              key={kind}
              compact
              variant="quiet"
              label={t(`kinds.${kind}.title`)}
              onPress={() => setOpen(kind)}
            />
          ))}
        </Row>
      </May>
      <Table
        label={t('events.title')}
        items={data.items}
        keyOf={event => event.id}
        empty={t('events.empty')}
        columns={[
          {
            title: t('fields.isin'),
            flex: 2,
            cell: ({ kind, name, ratio, close, reason }) => {
              const figure = format.decimal(ratio ?? close!)
              return (
                <Lines
                  first
                  main={name}
                  notes={[t(`kinds.${kind}.summary`, { figure }), reason]}
                />
              )
            },
          },
          { title: t('fields.into'), flex: 2, cell: event => event.intoName },
          { title: t('fields.date'), cell: event => format.day(event.date) },
          {
            title: t('state'),
            right: true,
            cell: ({ applied }) => (
              <Pill
                tone={applied ? 'success' : 'info'}
                label={t(applied ? 'done' : 'events.coming')}
              />
            ),
          },
        ]}
      />
      {open && (
        <FiguresDialog
          kind={open}
          schema={newFundEvent}
          confirmLabel={t('events.record')}
          done={t('events.recorded')}
          action={recordFundEvent}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Section>
  )
}
