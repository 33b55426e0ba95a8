import { Fragment, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Trade } from '@autoinvest/contract/activity'
import { STATUS_NAMES } from '@autoinvest/contract/activity-words'
import { exposureName } from '@autoinvest/contract/fund-words'
import { parseMoney } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'

import { Amount } from '@/components/common/amount'
import { Card, Column, Divider, Row } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'

function TradeLine({ trade }: { trade: Trade }): ReactElement {
  const { t } = useTranslation('activity')
  const format = useFormat()
  const { units, price, rate, currency, fundName, exposure } = trade
  const name = exposureName(exposure, format.language) ?? fundName
  const terms =
    units && price && rate
      ? t(currency === 'CZK' ? 'trade.inCrowns' : 'trade.abroad', {
          units: format.units(units),
          price: format.decimal(price),
          rate: format.decimal(rate),
          currency,
        })
      : STATUS_NAMES[trade.status][format.language]
  return (
    <Column gap="xs" testID="trade">
      <Row align="flex-start" justify="space-between" gap="xs" wrap>
        <Text variant="label">{name}</Text>
        <Amount variant="label" places="exact" value={trade.amountCzk} />
      </Row>
      <Text variant="caption" color="secondary" selectable>
        {name === fundName ? trade.isin : `${fundName} · ${trade.isin}`}
      </Text>
      <Text variant="small" color="secondary" selectable>
        {`${format.day(trade.date)} · ${terms}`}
      </Text>
    </Column>
  )
}

/** The sales and then the buys, each under its sum. */
export function TradeGroups({ trades }: { trades: Trade[] }): ReactElement[] {
  const { t } = useTranslation('activity')
  return (['sell', 'buy'] as const).flatMap(side => {
    const own = trades.filter(trade => trade.side === side)
    if (own.length === 0) return []
    const tense = own.every(trade => trade.units) ? 'done' : 'open'
    return (
      <Column key={side}>
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="strong" level={3}>
            {t(`trade.${side}.${tense}`)}
          </Text>
          {own.length > 1 && (
            <Amount
              places="exact"
              value={sumBy(own, trade => parseMoney(trade.amountCzk))}
            />
          )}
        </Row>
        <Card>
          {own.map((trade, index) => (
            <Fragment key={trade.id}>
              {index > 0 && <Divider />}
              <TradeLine trade={trade} />
            </Fragment>
          ))}
        </Card>
      </Column>
    )
  })
}
