import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { Balance, SeriesPoint } from '@autoinvest/contract/dashboard'
import { space } from '@autoinvest/contract/tokens'
import { parseMoney } from '@autoinvest/core/money/amounts'

import { Amount, GainPill } from '@/components/common/amount'
import { Column, Row } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'

/** Once all is withdrawn at a loss, the formula gives -100 %, which would read as ruin. */
const gainOf = ({ gainPercent, valueCzk }: Balance): number | null =>
  gainPercent === null || Number(valueCzk) === 0
    ? null
    : Number(gainPercent) / 100

/** The balance as a page's `folded` header. */
export function FoldedBalance({ balance }: { balance: Balance }): ReactElement {
  return (
    <Row gap="sm" wrap>
      <Amount value={balance.valueCzk} variant="heading" places="exact" />
      <GainPill fraction={gainOf(balance)} />
    </Row>
  )
}

interface Props {
  label: string
  balance: Balance
  /** The chart's day under the finger, which is shown in place of today. */
  point?: SeriesPoint
}

/** The large total, its gain, and what the percentage is measured against. */
export function LargeBalance({ label, balance, point }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { valueCzk, netDepositsCzk } = point ?? balance
  const fraction = gainOf(balance)
  const hasWithdrawn = balance.depositedCzk !== balance.netDepositsCzk
  const showsPercent = fraction !== null && !point

  return (
    <Column gap="none">
      <Text variant="label" color="secondary">
        {point ? format.longDay(point.date) : label}
      </Text>
      <Row justify="space-between" gap="xs" wrap>
        <Amount
          testID="balance"
          value={valueCzk}
          variant="balance"
          places="exact"
        />
        {showsPercent && <GainPill fraction={fraction} large />}
      </Row>
      {(Number(balance.depositedCzk) > 0 || hasWithdrawn) && (
        <Words>
          <Amount
            value={parseMoney(valueCzk) - parseMoney(netDepositsCzk)}
            places="exact"
            change
          />
          <Since variant="small" color="secondary">
            {t('performance.gain.All')}
          </Since>
          {showsPercent && !hasWithdrawn && (
            <Text variant="small" color="secondary">
              {t('performance.ofDeposits')}
            </Text>
          )}
        </Words>
      )}
      {fraction !== null && hasWithdrawn && (
        <Text variant="small" color="secondary">
          {t('performance.ofNetDeposits', {
            amount: format.money(balance.netDepositsCzk),
          })}
        </Text>
      )}
    </Column>
  )
}

const Words = styled.View`
  flex-flow: row wrap;
  align-items: baseline;
  column-gap: ${space.sm}px;
`

const Since = styled(Text)`
  flex-grow: 1;
`
