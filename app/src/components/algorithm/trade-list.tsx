import type { ReactElement } from 'react'

import type { Trade } from '@autoinvest/contract/algorithm'

import { Amount } from '@/components/common/amount'
import { Column, Row } from '@/components/common/layout'
import { Text } from '@/components/common/text'

import { useHoldingName } from '@/hooks/use-holding-name'

interface Props {
  trades: Trade[]
  /** The heading over each side that has trades. */
  titles: Record<Trade['side'], string>
  /** Whole crowns, for sums that are only estimates. */
  rounded?: boolean
}

export function TradeList({ trades, titles, rounded }: Props): ReactElement {
  const nameOf = useHoldingName()
  return (
    <Column gap="lg">
      {(['sell', 'buy'] as const).map(side => {
        const own = trades.filter(trade => trade.side === side)
        if (own.length === 0) return null
        return (
          <Column key={side} gap="sm">
            <Text variant="label" color="secondary" level={3}>
              {titles[side]}
            </Text>
            {own.map((trade, index) => (
              <Row key={index} align="flex-start">
                <Column gap="none" grow>
                  <Text>{nameOf(trade)}</Text>
                  {nameOf(trade) !== trade.name && (
                    <Text variant="caption" color="secondary">
                      {trade.name}
                    </Text>
                  )}
                </Column>
                <Amount
                  value={trade.amountCzk}
                  places={
                    rounded && Number(trade.amountCzk) >= 1
                      ? 'rounded'
                      : 'exact'
                  }
                />
              </Row>
            ))}
          </Column>
        )
      })}
    </Column>
  )
}
