import { type ReactElement, useEffect, useState } from 'react'
import { Animated, Platform, type ViewProps } from 'react-native'

import { useReducedMotion } from '@/hooks/use-reduced-motion'

const FADE_MS = 200

interface Props extends ViewProps {
  /** How far below its place it starts, in points. */
  rise?: number
  /** Appears at once. */
  instant?: boolean
}

/** Fades its children in when it mounts. Give it a new `key` to fade again. */
export function FadeIn({
  rise = 0,
  instant,
  style,
  ...rest
}: Props): ReactElement {
  const still = useReducedMotion() || instant
  const [shown] = useState(() => new Animated.Value(still ? 1 : 0))

  useEffect(() => {
    if (still) return shown.setValue(1)
    const fade = Animated.timing(shown, {
      toValue: 1,
      duration: FADE_MS,
      useNativeDriver: Platform.OS !== 'web',
    })
    fade.start()
    return () => fade.stop()
  }, [shown, still])

  const translateY = shown.interpolate({
    inputRange: [0, 1],
    outputRange: [rise, 0],
  })
  return (
    <Animated.View
      {...rest}
      style={[style, { opacity: shown, transform: [{ translateY }] }]}
    />
  )
}
