import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'styled-components/native'

import type {
  Progress,
  Transaction,
  TransactionType,
} from '@autoinvest/contract/activity'
import { STATUS_NAMES, TYPE_NAMES } from '@autoinvest/contract/activity-words'
import { parseMoney } from '@autoinvest/core/money/amounts'

import { Amount } from '@/components/common/amount'
import { IconBadge, type IconName } from '@/components/common/icon'
import { Column, Row } from '@/components/common/layout'
import { Tappable } from '@/components/common/tappable'
import { Text, type TextVariant } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import type { Tone } from '@/lib/theme'

const LOOKS: Record<
  TransactionType,
  { icon: IconName; tone: Tone; sign: bigint }
> = {
  deposit: { icon: 'deposit', tone: 'success', sign: 1n },
  withdrawal: { icon: 'withdrawal', tone: 'info', sign: -1n },
  fee: { icon: 'percent', tone: 'neutral', sign: -1n },
  rebalance: { icon: 'scale', tone: 'neutral', sign: 0n },
  buy: { icon: 'plus', tone: 'info', sign: 0n },
  sell: { icon: 'minus', tone: 'info', sign: 0n },
  reversal: { icon: 'history', tone: 'warning', sign: -1n },
  split: { icon: 'layers', tone: 'neutral', sign: 0n },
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
  if (row.type === 'split') return null
  const sign = isVoid(row) || isUnpaid(row) ? 0n : LOOKS[row.type].sign
  return (
    <Amount
      variant={variant}
      value={parseMoney(row.amountCzk) * (sign || 1n)}
      signed={sign !== 0n}
      color={sign === 0n ? 'secondary' : 'text'}
      style={isVoid(row) && { textDecorationLine: 'line-through' }}
    />
  )
}

function StepBar({
  steps,
  note,
}: Pick<Progress, 'steps'> & { note: string }): ReactElement {
  const { t } = useTranslation('activity')
  const { colors, radius } = useTheme()
  const current = steps.findIndex(step => !step.done)
  return (
    <Column gap="sm">
      <Row gap="xs" align="flex-start">
        {steps.map(({ name, done }, index) => (
          <Column key={name} gap="xs" grow>
            <View
              style={{
                height: 4,
                borderRadius: radius.bar,
                opacity: index === current ? 0.35 : 1,
                backgroundColor:
                  done || index === current ? colors.button : colors.divider,
              }}
            />
            <Text
              variant="caption"
              color={index === current ? 'text' : 'secondary'}
              bold={index === current}
            >
              {t(`steps.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="small" color="accent">
        {note}
      </Text>
    </Column>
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
  const { colors, space } = useTheme()
  const { language } = format

  function outlook({ expectedOn }: Progress): string {
    if (isUnpaid(row)) return t('unpaid')
    return expectedOn === today
      ? t('expectedToday')
      : t('expected', { day: format.day(expectedOn) })
  }

  return (
    <Tappable
      testID="transaction"
      feedback="highlight"
      onPress={() => onOpen(row.id)}
      style={{
        gap: space.sm,
        paddingHorizontal: gutter,
        paddingVertical: 10,
        backgroundColor: selected ? colors.accentTint : undefined,
      }}
    >
      <Row>
        <TransactionBadge row={row} size={BADGE} />
        <Column gap="none" grow>
          <Text variant="strong">
            {row.trade?.fundName ?? TYPE_NAMES[row.type][language]}
          </Text>
          <Text variant="small" color="secondary">
            {[
              row.trade && TYPE_NAMES[row.type][language],
              format.shortDay(row.date),
              row.goalName,
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
        <Column gap="none" align="flex-end" style={{ maxWidth: '45%' }}>
          <TransactionAmount row={row} />
          {isVoid(row) && (
            <Text variant="small" color="loss">
              {STATUS_NAMES[row.status][language]}
            </Text>
          )}
          {row.type === 'rebalance' && (
            <Text variant="small" color="secondary">
              {t('withinGoal')}
            </Text>
          )}
        </Column>
      </Row>
      {row.progress && (
        <View style={{ paddingLeft: BADGE + space.md }}>
          <StepBar steps={row.progress.steps} note={outlook(row.progress)} />
        </View>
      )}
    </Tappable>
  )
}

export const TransactionRow = memo(Line)
