import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { radius, space, typeScale } from '@autoinvest/contract/tokens'
import type { Money } from '@autoinvest/core/money/amounts'
import type { MoneyStyle } from '@autoinvest/core/money/display'

import { useFormat } from '@/hooks/use-format'
import { paint, type Tone, TONES } from '@/lib/theme'

import { Text, type TextProps } from './text'

export function toneOfChange(change: number): Tone {
  if (change === 0) return 'neutral'
  return change > 0 ? 'success' : 'danger'
}

/** Splits `1 240,50 Kč` before its haléře. */
const BEFORE_HALERE = /(?=[.,]\d\d\s)/

interface AmountProps extends MoneyStyle, Omit<TextProps, 'children'> {
  /** The API's decimal string, or haléře. */
  value: string | Money
  /** Signs the amount and colours it as a gain or a loss. */
  change?: boolean
}

/** Crowns in tabular figures, never abbreviated. In a large total, haléře recede. */
export function Amount({
  value,
  places,
  change,
  signed = change,
  variant = 'strong',
  ...text
}: AmountProps): ReactElement {
  const written = useFormat().money(value, { places, signed })
  const isLarge = typeScale[variant].fontSize >= typeScale.balance.fontSize
  const [crowns, halere] = isLarge ? written.split(BEFORE_HALERE) : [written]
  return (
    <Figures
      variant={variant}
      color={change ? TONES[toneOfChange(Number(value))].ink : 'text'}
      {...text}
    >
      {crowns}
      {halere && <Receding>{halere}</Receding>}
    </Figures>
  )
}

interface PillProps {
  label: string
  tone?: Tone
  large?: boolean
}

/** A short status. */
export function Pill({
  label,
  tone = 'neutral',
  large,
}: PillProps): ReactElement {
  return (
    <Lozenge $tone={tone} $large={large}>
      <Text variant={large ? 'strong' : 'label'} color={TONES[tone].ink}>
        {label}
      </Text>
    </Lozenge>
  )
}

interface GainPillProps {
  /** `0.0127` is +1.27 %. Null draws nothing. */
  fraction: string | number | null
  large?: boolean
}

export function GainPill({
  fraction,
  large,
}: GainPillProps): ReactElement | null {
  const format = useFormat()
  if (fraction === null) return null
  const shown = Number(Number(fraction).toFixed(4))
  return (
    <Pill
      label={format.percent(shown, { signed: true })}
      tone={toneOfChange(shown)}
      large={large}
    />
  )
}

const Figures = styled(Text)`
  flex-shrink: 0;
  max-width: 100%;
  font-variant: tabular-nums;
`

const Receding = styled.Text`
  font-size: ${typeScale.subtitle.fontSize}px;
  font-weight: 600;
  color: ${paint('secondary')};
`

const Lozenge = styled.View<{ $tone: Tone; $large?: boolean }>`
  max-width: 100%;
  padding: ${({ $large }) => ($large ? space.xs : 2)}px ${space.sm}px;
  border-radius: ${radius.control}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].ground]};
`
