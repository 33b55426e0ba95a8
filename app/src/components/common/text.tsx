import type { ReactElement } from 'react'
import type { TextProps as NativeTextProps } from 'react-native'
import { Text as NativeText } from 'react-native'
import { useTheme } from 'styled-components/native'

import { typeScale } from '@autoinvest/contract/tokens'

import type { ColorName } from '@/lib/theme'

export type TextVariant = keyof typeof typeScale

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  align?: 'left' | 'center' | 'right'
  bold?: boolean
  /** Takes the free width of a row, and wraps within it. */
  grow?: boolean
  /** Marks a heading of that level for screen readers. */
  level?: 1 | 2 | 3
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  bold,
  grow,
  level,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme()
  const type = typeScale[variant]
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      // Large figures are legible already, and must still fit a small phone.
      maxFontSizeMultiplier={type.fontSize > 24 ? 1.3 : undefined}
      {...rest}
      style={[
        type,
        { color: colors[color], textAlign: align, flexShrink: 1 },
        bold && { fontWeight: '600' },
        grow && { flex: 1 },
        style,
      ]}
    />
  )
}
