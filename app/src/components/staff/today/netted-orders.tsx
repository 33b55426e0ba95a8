import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { Pill } from '@/components/common/amount'
import { Column, Row } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { DownloadButton } from '@/components/staff/download-button'
import { Table } from '@/components/staff/table'
import { useFormat } from '@/hooks/use-format'
import { nettedOrdersQuery } from '@/lib/queries/operations'

export function NettedOrders(): ReactElement {
  const { t } = useTranslation('staff')
  const format = useFormat()
  const { items } = useSuspenseQuery(nettedOrdersQuery).data
  const days = new Map(items.map(({ tradeOn, status }) => [tradeOn, status]))
  const exact = (amount: string, signed = false): string =>
    format.money(amount, { places: 'exact', signed })

  if (days.size === 0) return <Text color="secondary">{t('orders.none')}</Text>
  return (
    <Column gap="xl">
      {[...days].map(([tradeOn, status]) => {
        const title = t('orders.day', { day: format.day(tradeOn) })
        return (
          <Column key={tradeOn}>
            <Row wrap justify="space-between">
              <Heading wrap gap="sm">
                <Text variant="strong" level={3}>
                  {title}
                </Text>
                <Pill
                  label={t(`orders.${status}`)}
                  tone={status === 'sent' ? 'info' : 'neutral'}
                />
              </Heading>
              <DownloadButton
                label={t('orders.download')}
                path="/staff/orders.csv"
                params={{ tradeOn }}
                fileName={`orders-${tradeOn}.csv`}
              />
            </Row>
            <Table
              label={title}
              items={items.filter(order => order.tradeOn === tradeOn)}
              keyOf={order => order.isin}
              empty={null}
              columns={[
                {
                  title: t('fund'),
                  flex: 1.5,
                  cell: ({ ticker, isin }) => `${ticker} · ${isin}`,
                },
                {
                  title: t('orders.buys'),
                  right: true,
                  cell: order => exact(order.buyCzk),
                },
                {
                  title: t('orders.sales'),
                  right: true,
                  cell: order => exact(order.sellCzk),
                },
                {
                  title: t('orders.net'),
                  right: true,
                  cell: order => exact(order.netCzk, true),
                },
              ]}
            />
          </Column>
        )
      })}
    </Column>
  )
}

const Heading = styled(Row)`
  flex-shrink: 1;
`
