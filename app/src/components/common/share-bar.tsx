import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTheme } from 'styled-components/native'

interface Props {
  /** From 0 to 1. */
  share: number
  /** Names the bar for screen readers. Leave it out if text says the same. */
  label?: string
  /** A colour of the theme, such as a slice's. */
  color?: string
}

/** Progress towards a target, a fund's weight, or the way through a flow. */
export function ShareBar({ share, label, color }: Props): ReactElement {
  const { colors, radius } = useTheme()
  const percent = Math.min(Math.max(share, 0), 1) * 100
  return (
    <View
      {...(label
        ? {
            role: 'progressbar',
            'aria-label': label,
            'aria-valuenow': Math.round(percent),
          }
        : { 'aria-hidden': true })}
      style={{
        height: 6,
        overflow: 'hidden',
        borderRadius: radius.bar,
        backgroundColor: colors.divider,
      }}
    >
      <View
        style={{
          flex: 1,
          width: `${percent}%`,
          minWidth: percent > 0 ? 6 : 0,
          borderRadius: radius.bar,
          backgroundColor: color ?? colors.button,
        }}
      />
    </View>
  )
}
