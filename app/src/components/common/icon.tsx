import type { ReactElement } from 'react'
import { View } from 'react-native'
import styled, { useTheme } from 'styled-components/native'

import { type ColorName, paint, type Tone, TONES } from '@/lib/theme'

import { ICONS } from './icons'

export type IconName = keyof typeof ICONS

export const isIconName = (name: string): name is IconName => name in ICONS

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
  bold?: boolean
}

/** Icons are decoration: the control around one carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'text',
  bold,
}: IconProps): ReactElement {
  const { colors } = useTheme()
  const Shape = ICONS[name]
  return (
    <View aria-hidden>
      <Shape size={size} color={colors[color]} strokeWidth={bold ? 2.3 : 1.8} />
    </View>
  )
}

interface BadgeProps {
  name: IconName
  tone?: Tone
  size?: number
}

/** An icon on a tinted disc, for rows and empty states. */
export function IconBadge({
  name,
  tone = 'info',
  size = 40,
}: BadgeProps): ReactElement {
  return (
    <Disc $size={size} $tone={tone}>
      <Icon name={name} size={size / 2} color={TONES[tone].ink} />
    </Disc>
  )
}

const Disc = styled.View<{ $size: number; $tone: Tone }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ $tone }) => paint(TONES[$tone].ground)};
`
