import { useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { QuarantinedPrice } from '@autoinvest/contract/staff-market'
import { nextWorkingDay } from '@autoinvest/core/calendar/working-days'

import { Pill } from '@/components/common/amount'
import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Column } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { ActionButton } from '@/components/staff/action-button'
import { FundName } from '@/components/staff/funds/fund-name'
import {
  CorrectionDialog,
  SplitDialog,
} from '@/components/staff/quarantine/price-dialogs'
import { Overdue } from '@/components/staff/overdue'
import { Table } from '@/components/staff/table'
import { May } from '@/components/staff/may'
import { useFormat } from '@/hooks/use-format'
import { decideOnPrice } from '@/lib/api/staff-market'
import { quarantineQuery } from '@/lib/queries/staff-market'

export function QuarantineList(): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  const format = useFormat()
  const { data: prices } = useSuspenseQuery(quarantineQuery)
  const [open, setOpen] = useState<{
    price: QuarantinedPrice
    Form: typeof SplitDialog
  }>()
  const priced = (close: string, { currency }: QuarantinedPrice): string =>
    `${format.decimal(close)}\u00a0${currency}`

  return (
    <>
      <Section>
        {prices.length > 0 && (
          <Banner tone="warning" message={t('prices.hint')} />
        )}
        <Table
          label={t('prices.title')}
          items={prices}
          keyOf={({ code, date, close }) => `${code} ${date} ${close}`}
          empty={
            <EmptyState
              icon="check-circle"
              tone="success"
              title={t('prices.empty')}
              hint={t('prices.emptyHint')}
            />
          }
          columns={[
            {
              title: t('prices.of'),
              flex: 2,
              cell: price => (
                <Column gap="xs" align="flex-start">
                  <FundName {...price} />
                  <Overdue dueOn={nextWorkingDay(price.date)} />
                </Column>
              ),
            },
            {
              title: t('prices.before'),
              flex: 1.2,
              cell: price =>
                `${priced(price.previousClose, price)}\n${format.day(price.previousDate)}`,
            },
            {
              title: t('prices.quarantined'),
              flex: 1.2,
              cell: price =>
                `${priced(price.close, price)}\n${format.day(price.date)}`,
            },
            {
              title: t('prices.move'),
              flex: 0.9,
              cell: ({ close, previousClose }) => (
                <Pill
                  tone="warning"
                  label={format.percent(
                    Number(close) / Number(previousClose) - 1,
                    { places: 1, signed: true }
                  )}
                />
              ),
            },
            {
              title: t('prices.next'),
              cell: price =>
                price.nextClose
                  ? `${priced(price.nextClose, price)}\n${t('prices.following', price)}`
                  : '–',
            },
          ]}
          actionsFlex={3.3}
          actions={price => (
            <>
              <ActionButton
                does="price.confirm"
                label={t('prices.confirm')}
                title={t('prices.confirmTitle')}
                message={t('prices.confirmMessage', {
                  name: price.name,
                  close: priced(price.close, price),
                  day: format.day(price.date),
                })}
                done={t('prices.confirmed')}
                action={() => decideOnPrice(price, { action: 'confirm' })}
              />
              <May does="price.correct">
                <Button
                  label={t('prices.correct')}
                  variant="quiet"
                  compact
                  needsNetwork
                  onPress={() => setOpen({ price, Form: CorrectionDialog })}
                />
              </May>
              {price.isin && (
                <May does="price.split">
                  <Button
                    label={t('prices.split')}
                    variant="quiet"
                    compact
                    needsNetwork
                    onPress={() => setOpen({ price, Form: SplitDialog })}
                  />
                </May>
              )}
            </>
          )}
        />
      </Section>
      {open && (
        <open.Form price={open.price} onClose={() => setOpen(undefined)} />
      )}
    </>
  )
}
