import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTheme } from 'styled-components/native'

import { type ColorName, type Tone, TONES } from '@/lib/theme'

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
  const { colors } = useTheme()
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[TONES[tone].ground],
      }}
    >
      <Icon name={name} size={size / 2} color={TONES[tone].ink} />
    </View>
  )
}
