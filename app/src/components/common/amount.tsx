import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTheme } from 'styled-components/native'

import type { Money } from '@autoinvest/core/money/amounts'
import type { MoneyStyle } from '@autoinvest/core/money/display'

import { useFormat } from '@/hooks/use-format'
import { type Tone, TONES } from '@/lib/theme'

import { Text, type TextProps } from './text'

function toneOfChange(change: number): Tone {
  if (change === 0) return 'neutral'
  return change > 0 ? 'success' : 'danger'
}

interface AmountProps extends MoneyStyle, Omit<TextProps, 'children'> {
  /** The API's decimal string, or haléře. */
  value: string | Money
  /** Signs the amount and colours it as a gain or a loss. */
  change?: boolean
}

/** Crowns in tabular figures, never abbreviated. */
export function Amount({
  value,
  places,
  change,
  signed = change,
  style,
  ...text
}: AmountProps): ReactElement {
  const format = useFormat()
  return (
    <Text
      variant="strong"
      color={change ? TONES[toneOfChange(Number(value))].ink : 'text'}
      {...text}
      style={[
        { fontVariant: ['tabular-nums'], flexShrink: 0, maxWidth: '100%' },
        style,
      ]}
    >
      {format.money(value, { places, signed })}
    </Text>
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
  const { colors, radius, space } = useTheme()
  return (
    <View
      style={{
        paddingHorizontal: space.sm,
        paddingVertical: large ? space.xs : 2,
        borderRadius: radius.control,
        backgroundColor: colors[TONES[tone].ground],
      }}
    >
      <Text variant={large ? 'strong' : 'label'} color={TONES[tone].ink}>
        {label}
      </Text>
    </View>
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
