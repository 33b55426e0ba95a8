import { type ReactElement, type ReactNode, useState } from 'react'
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useTheme } from 'styled-components/native'

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress?: () => void
  /** Rows highlight their ground; everything else fades. */
  feedback?: 'fade' | 'highlight'
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

const TICKED_BY_SPACE = ['radio', 'checkbox', 'switch', 'tab']

/** Anything that can be pressed, with a look for pressed and hovered. */
export function Tappable({
  feedback = 'fade',
  role = 'button',
  onPress,
  style,
  ...rest
}: TappableProps): ReactElement {
  const { colors } = useTheme()
  const [hovered, setHovered] = useState(false)

  // react-native-web answers the space bar only for buttons.
  const keys: object | false = Platform.OS === 'web' &&
    TICKED_BY_SPACE.includes(role) && {
      onKeyDown: (event: KeyboardEvent) => {
        if (event.key !== ' ' || rest.disabled) return
        event.preventDefault()
        onPress?.()
      },
    }

  const lookOf = (pressed: boolean): ViewStyle | false => {
    if (rest.disabled) return { opacity: 0.45 }
    if (feedback === 'fade') return pressed && { opacity: 0.6 }
    return (pressed || hovered) && { backgroundColor: colors.pressed }
  }

  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...keys}
      {...rest}
      style={({ pressed }) => [style, lookOf(pressed)]}
    />
  )
}
