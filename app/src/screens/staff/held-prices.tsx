import { useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { HeldPrice } from '@autoinvest/contract/staff-market'

import { Pill } from '@/components/common/amount'
import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { ActionButton } from '@/components/staff/action-button'
import { FundName } from '@/components/staff/market/fund-name'
import {
  CorrectionDialog,
  SplitDialog,
} from '@/components/staff/market/price-dialogs'
import { Table } from '@/components/staff/table'
import { useFormat } from '@/hooks/use-format'
import { decideOnPrice } from '@/lib/api/staff-market'
import { heldPricesQuery } from '@/lib/queries/staff-market'

export default function HeldPrices(): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  const format = useFormat()
  const { data: prices } = useSuspenseQuery(heldPricesQuery)
  const [open, setOpen] = useState<{
    price: HeldPrice
    Form: typeof SplitDialog
  }>()
  const priced = (close: string, { currency }: HeldPrice): string =>
    `${format.decimal(close)}\u00a0${currency}`

  return (
    <Page title={t('prices.title')} full refreshable>
      <Section>
        {prices.length > 0 && (
          <Banner tone="warning" message={t('prices.hint')} />
        )}
        <Table
          label={t('prices.title')}
          items={prices}
          keyOf={({ isin, date, close }) => `${isin} ${date} ${close}`}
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
              title: t('funds.fund'),
              flex: 2,
              cell: price => <FundName {...price} />,
            },
            {
              title: t('prices.before'),
              flex: 1.2,
              cell: price =>
                `${priced(price.previousClose, price)}\n${format.day(price.previousDate)}`,
            },
            {
              title: t('prices.held'),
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
              <Button
                label={t('prices.correct')}
                variant="quiet"
                compact
                needsNetwork
                onPress={() => setOpen({ price, Form: CorrectionDialog })}
              />
              <Button
                label={t('prices.split')}
                variant="quiet"
                compact
                needsNetwork
                onPress={() => setOpen({ price, Form: SplitDialog })}
              />
            </>
          )}
        />
      </Section>
      {open && (
        <open.Form price={open.price} onClose={() => setOpen(undefined)} />
      )}
    </Page>
  )
}
