import NativeSlider from '@react-native-community/slider'
import type { ReactElement } from 'react'
import styled, { useTheme } from 'styled-components/native'

import { size } from '@autoinvest/contract/tokens'

export interface SliderProps {
  /** Names the slider for screen readers. */
  label: string
  /** The value in words, for screen readers. */
  valueText: string
  value: number
  min: number
  max: number
  step?: number
  onChange: (value: number) => void
}

export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step = 1,
  onChange,
}: SliderProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Track
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      minimumTrackTintColor={colors.button}
      maximumTrackTintColor={colors.selected}
      thumbTintColor={colors.button}
    />
  )
}

const Track = styled(NativeSlider)`
  height: ${size.touch}px;
`
