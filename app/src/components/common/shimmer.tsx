import { LinearGradient } from 'expo-linear-gradient'
import { type ReactElement, useEffect, useState } from 'react'
import { Animated, useWindowDimensions } from 'react-native'
import styled, { useTheme } from 'styled-components/native'

import { useReducedMotion } from '@/hooks/use-reduced-motion'

const BAND = 160
const SWEEP_MS = 1400

/** A light band that keeps crossing its parent. */
export function Shimmer(): ReactElement | null {
  const { colors } = useTheme()
  const { width } = useWindowDimensions()
  const still = useReducedMotion()
  const [translateX] = useState(() => new Animated.Value(-BAND))

  useEffect(() => {
    if (still) return
    const sweep = Animated.loop(
      Animated.timing(translateX, {
        toValue: width,
        duration: SWEEP_MS,
        useNativeDriver: true,
        isInteraction: false,
      })
    )
    sweep.start()
    return () => sweep.stop()
  }, [still, translateX, width])

  return still ? null : (
    <Track style={{ transform: [{ translateX }] }}>
      <Band
        colors={[colors.chip, colors.divider, colors.chip]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
      />
    </Track>
  )
}

const Track = styled(Animated.View)`
  width: ${BAND}px;
  height: 100%;
`

const Band = styled(LinearGradient)`
  flex: 1;
`
