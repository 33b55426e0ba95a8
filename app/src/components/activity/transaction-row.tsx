import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type {
  Progress,
  Transaction,
  TransactionType,
} from '@autoinvest/contract/activity'
import {
  ALL_GOALS,
  nameOfRow,
  STATUS_NAMES,
  TYPE_NAMES,
} from '@autoinvest/contract/activity-words'
import { parseMoney } from '@autoinvest/core/money/amounts'

import { Amount } from '@/components/common/amount'
import { IconBadge, type IconName } from '@/components/common/icon'
import { Column, Row } from '@/components/common/layout'
import { Tappable } from '@/components/common/tappable'
import { Text, type TextVariant } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import type { Tone } from '@/lib/theme'

import { StepBar } from './step-bar'

const LOOKS: Record<
  TransactionType,
  { icon: IconName; tone: Tone; sign: bigint }
> = {
  deposit: { icon: 'deposit', tone: 'success', sign: 1n },
  withdrawal: { icon: 'withdrawal', tone: 'info', sign: -1n },
  move: { icon: 'swap', tone: 'info', sign: 1n },
  fee: { icon: 'percent', tone: 'neutral', sign: -1n },
  interest: { icon: 'piggy-bank', tone: 'success', sign: 1n },
  rebalance: { icon: 'scale', tone: 'neutral', sign: 0n },
  buy: { icon: 'plus', tone: 'info', sign: 0n },
  sell: { icon: 'minus', tone: 'info', sign: 0n },
  reversal: { icon: 'history', tone: 'warning', sign: -1n },
  split: { icon: 'layers', tone: 'neutral', sign: 0n },
  merger: { icon: 'swap', tone: 'neutral', sign: 0n },
  closure: { icon: 'layers', tone: 'neutral', sign: 0n },
  correction: { icon: 'edit', tone: 'neutral', sign: 1n },
}

/** It came to nothing, and counts nowhere. */
export const isVoid = ({ status }: Transaction): boolean =>
  ['failed', 'refunded', 'rejected', 'cancelled'].includes(status)

/** A checkout that nobody has paid yet. */
export const isUnpaid = ({ type, status }: Transaction): boolean =>
  type === 'deposit' && status === 'pending'

export function TransactionBadge({
  row,
  size,
}: {
  row: Transaction
  size?: number
}): ReactElement {
  const { icon, tone } = LOOKS[row.type]
  if (isUnpaid(row))
    return <IconBadge name="clock" tone="neutral" size={size} />
  return isVoid(row) ? (
    <IconBadge name="close" tone="danger" size={size} />
  ) : (
    <IconBadge name={icon} tone={tone} size={size} />
  )
}

/** Signed where money comes or goes, grey where it only moves inside the goal. */
export function TransactionAmount({
  row,
  variant = 'strong',
}: {
  row: Transaction
  variant?: TextVariant
}): ReactElement | null {
  if (row.type === 'split' || row.type === 'merger') return null
  const sign = isVoid(row) || isUnpaid(row) ? 0n : LOOKS[row.type].sign
  const goesEitherWay = row.type === 'correction' || row.type === 'move'
  const Figure = isVoid(row) ? VoidAmount : Amount
  return (
    <Figure
      variant={variant}
      value={
        parseMoney(goesEitherWay ? row.signedCzk : row.amountCzk) * (sign || 1n)
      }
      signed={sign !== 0n}
      color={sign === 0n ? 'secondary' : 'text'}
    />
  )
}

interface Props {
  row: Transaction
  today?: string
  selected: boolean
  gutter: number
  onOpen: (id: string) => void
}

const BADGE = 40

function Line({ row, today, selected, gutter, onOpen }: Props): ReactElement {
  const { t } = useTranslation('activity')
  const format = useFormat()
  const { language } = format

  function outlook({ expectedOn }: Progress): string {
    if (isUnpaid(row)) return t('unpaid')
    return expectedOn === today
      ? t('expectedToday')
      : t('expected', { day: format.day(expectedOn) })
  }

  return (
    <Touch
      testID="transaction"
      feedback="highlight"
      onPress={() => onOpen(row.id)}
      $gutter={gutter}
      $selected={selected}
    >
      <Row>
        <TransactionBadge row={row} size={BADGE} />
        <Column gap="none" grow>
          <Text variant="strong">
            {row.trade?.fundName ?? nameOfRow(row)[language]}
          </Text>
          <Text variant="small" color="secondary">
            {[
              row.trade && TYPE_NAMES[row.type][language],
              format.shortDay(row.date),
              row.goalName || ALL_GOALS[language],
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
        <Trailing>
          <TransactionAmount row={row} />
          {isVoid(row) && (
            <Text variant="small" color="loss">
              {STATUS_NAMES[row.status][language]}
            </Text>
          )}
          {(row.type === 'rebalance' || row.type === 'closure') && (
            <Text variant="small" color="secondary">
              {t('withinGoal')}
            </Text>
          )}
        </Trailing>
      </Row>
      {row.progress && (
        <Indent>
          <StepBar steps={row.progress.steps} note={outlook(row.progress)} />
        </Indent>
      )}
    </Touch>
  )
}

export const TransactionRow = memo(Line)

const VoidAmount = styled(Amount)`
  text-decoration-line: line-through;
`

const Touch = styled(Tappable)<{ $gutter: number; $selected: boolean }>`
  gap: ${({ theme }) => theme.space.sm}px;
  padding: 10px ${({ $gutter }) => $gutter}px;
  ${({ theme, $selected }) => $selected && `background-color: ${theme.colors.accentTint}`};
`

const Trailing = styled.View`
  align-items: flex-end;
  max-width: 45%;
`

const Indent = styled.View`
  padding-left: ${({ theme }) => BADGE + theme.space.md}px;
`
