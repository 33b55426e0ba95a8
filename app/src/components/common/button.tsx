import type { ReactElement } from 'react'
import type { GestureResponderEvent, StyleProp, ViewStyle } from 'react-native'
import {
  ActivityIndicator,
  IconButton as PaperIconButton,
  TouchableRipple,
} from 'react-native-paper'
import styled, { useTheme } from 'styled-components/native'

import { radius, size, space } from '@autoinvest/contract/tokens'

import { useOneAtATime } from '@/hooks/use-one-at-a-time'
import { useOnline } from '@/hooks/use-online'
import type { ColorName } from '@/lib/theme'

import { Icon, type IconName } from './icon'
import { Row } from './layout'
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

/** Paper's ripple and spinner. Its own button would cut a long or enlarged label short. */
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
  const { colors } = useTheme()
  const online = useOnline()
  const press = useOneAtATime(onPress)
  const sends = busy !== undefined || needsNetwork
  const off = disabled || (needsNetwork && !online)
  const look: { ink: ColorName; ground?: ColorName } = LOOKS[variant]
  const ink = off ? 'hint' : look.ink
  const ground = look.ground && colors[off ? 'chip' : look.ground]

  return (
    <Face
      role="button"
      aria-busy={!!busy}
      borderless
      disabled={off || busy}
      onPress={event => {
        if (!sends || !isRepeatClick(event)) void press()
      }}
      rippleColor={`${colors[ink]}26`}
      {...rest}
      $filled={!!ground}
      $compact={compact}
      style={[{ backgroundColor: ground }, grow && { flex: 1 }, style]}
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
    </Face>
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
  onPress,
  ...rest
}: IconButtonProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Round
      aria-label={label}
      icon={() => <Icon name={icon} color={color} />}
      rippleColor={`${colors.text}14`}
      hitSlop={0}
      {...rest}
      onPress={() => onPress()}
    />
  )
}

/** A compact link's words line up with the text around it. */
const Face = styled(TouchableRipple)<{ $filled: boolean; $compact?: boolean }>`
  justify-content: center;
  max-width: 100%;
  min-height: ${({ $filled, $compact }) =>
    $filled && !$compact ? size.button : size.touch}px;
  padding-vertical: ${space.sm}px;
  padding-horizontal: ${({ $filled }) => ($filled ? space.lg : space.sm)}px;
  border-radius: ${radius.button}px;
  ${({ $compact }) => $compact && 'align-self: flex-start;'}
  ${({ $filled, $compact }) =>
    $compact && !$filled && `margin-horizontal: ${-space.sm}px;`}
`

const Round = styled(PaperIconButton)`
  width: ${size.touch}px;
  height: ${size.touch}px;
  margin: 0;
  border-radius: ${size.touch / 2}px;
  opacity: ${({ disabled }) => (disabled ? 0.45 : 1)};
`
