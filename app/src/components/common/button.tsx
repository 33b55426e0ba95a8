import type { ReactElement } from 'react'
import type { GestureResponderEvent, StyleProp, ViewStyle } from 'react-native'
import { ActivityIndicator, TouchableRipple } from 'react-native-paper'
import { useTheme } from 'styled-components/native'

import { useOneAtATime } from '@/hooks/use-one-at-a-time'
import { useOnline } from '@/hooks/use-online'
import type { ColorName } from '@/lib/theme'

import { Icon, type IconName } from './icon'
import { Row } from './layout'
import { Tappable } from './tappable'
import { Text } from './text'

const LOOKS = {
  primary: { ink: 'onButton', ground: 'button' },
  quiet: { ink: 'text', ground: 'chip' },
  danger: { ink: 'onButton', ground: 'dangerButton' },
  link: { ink: 'accent' },
  dangerLink: { ink: 'loss' },
} satisfies Record<string, { ink: ColorName; ground?: ColorName }>

export interface ButtonProps {
  label: string
  onPress: () => unknown
  variant?: keyof typeof LOOKS
  icon?: IconName
  /** Shows a spinner and ignores presses. Give it to every button that sends something. */
  busy?: boolean
  disabled?: boolean
  /** Disables the button while offline: for payments, withdrawals and edits. */
  needsNetwork?: boolean
  /** Lower, and only as wide as its label. */
  compact?: boolean
  /** Shares the width of a row. */
  grow?: boolean
  'aria-label'?: string
  testID?: string
  style?: StyleProp<ViewStyle>
}

/** A browser counts the clicks of a double click, whose first may be answered already. */
const isRepeatClick = (event?: GestureResponderEvent): boolean =>
  ((event?.nativeEvent as { detail?: number } | undefined)?.detail ?? 0) > 1

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled = false,
  needsNetwork = false,
  compact,
  grow,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { colors, radius, size, space } = useTheme()
  const online = useOnline()
  const press = useOneAtATime(onPress)
  const sends = busy !== undefined || needsNetwork
  const off = disabled || (needsNetwork && !online)
  const look: { ink: ColorName; ground?: ColorName } = LOOKS[variant]
  const ink = off ? 'hint' : look.ink
  const ground = look.ground && colors[off ? 'chip' : look.ground]

  return (
    <TouchableRipple
      role="button"
      aria-busy={!!busy}
      borderless
      disabled={off || busy}
      onPress={event => {
        if (!sends || !isRepeatClick(event)) void press()
      }}
      rippleColor={`${colors[ink]}26`}
      {...rest}
      style={[
        {
          justifyContent: 'center',
          maxWidth: '100%',
          minHeight: compact || !ground ? size.touch : size.button,
          paddingHorizontal: ground ? space.lg : space.sm,
          paddingVertical: space.sm,
          borderRadius: radius.button,
          backgroundColor: ground,
        },
        compact && { alignSelf: 'flex-start' },
        // A link's words line up with the text around it.
        compact && !ground && { marginHorizontal: -space.sm },
        grow && { flex: 1 },
        style,
      ]}
    >
      <Row gap="sm" justify="center">
        {busy && (
          <ActivityIndicator aria-hidden size={16} color={colors[ink]} />
        )}
        {icon && !busy && <Icon name={icon} size={18} color={ink} bold />}
        <Text variant="strong" color={ink} align="center">
          {label}
        </Text>
      </Row>
    </TouchableRipple>
  )
}

interface IconButtonProps {
  icon: IconName
  /** What screen readers say. */
  label: string
  onPress: () => void
  color?: ColorName
  disabled?: boolean
}

export function IconButton({
  icon,
  label,
  color,
  ...rest
}: IconButtonProps): ReactElement {
  const { size } = useTheme()
  return (
    <Tappable
      aria-label={label}
      feedback="highlight"
      {...rest}
      style={{
        width: size.touch,
        height: size.touch,
        borderRadius: size.touch / 2,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} color={color} />
    </Tappable>
  )
}
