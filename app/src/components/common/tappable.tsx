import type { ReactElement, ReactNode } from 'react'
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { useTheme } from 'styled-components/native'

import { haptics } from '@/lib/device/haptics'

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress?: () => void
  /** Rows and choices get Paper's ripple; everything else fades. */
  feedback?: 'fade' | 'highlight'
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** Makes a `Tappable` one answer of a radio group. */
export const radioProps = <Value,>(
  option: { value: Value; disabled?: boolean },
  {
    value,
    onChange,
  }: { value?: Value | null; onChange: (value: Value) => void }
): TappableProps => ({
  role: 'radio',
  'aria-checked': option.value === value,
  disabled: option.disabled,
  onPress: () => {
    haptics.tick()
    onChange(option.value)
  },
})

const TICKED_BY_SPACE = ['radio', 'checkbox', 'switch', 'tab']

/** Anything that can be pressed, with a look for pressed and hovered. */
export function Tappable({
  feedback = 'fade',
  role = 'button',
  onPress,
  style,
  children,
  ...rest
}: TappableProps): ReactElement {
  const { colors } = useTheme()

  // react-native-web answers the space bar only for buttons.
  const keys: object | false = Platform.OS === 'web' &&
    TICKED_BY_SPACE.includes(role) && {
      onKeyDown: (event: KeyboardEvent) => {
        if (event.key !== ' ' || rest.disabled) return
        event.preventDefault()
        onPress?.()
      },
    }
  const props = { role, onPress: () => onPress?.(), ...keys, ...rest }
  const look = [style, rest.disabled && states.disabled]

  return feedback === 'highlight' ? (
    <TouchableRipple
      borderless
      rippleColor={`${colors.text}14`}
      {...(props as object)}
      style={look}
    >
      <>{children}</>
    </TouchableRipple>
  ) : (
    <Pressable
      {...props}
      style={({ pressed }) => [look, pressed && states.pressed]}
    >
      {children}
    </Pressable>
  )
}

const states = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
})
