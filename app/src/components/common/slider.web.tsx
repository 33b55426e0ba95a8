import type { ReactElement } from 'react'
import { useTheme } from 'styled-components/native'

import type { SliderProps } from './slider'

/** The browser's own slider, which the keyboard can move. */
export function Slider({
  label,
  valueText,
  onChange,
  ...range
}: SliderProps): ReactElement {
  const { colors, size } = useTheme()
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      {...range}
      onChange={event => onChange(event.target.valueAsNumber)}
      style={{
        width: '100%',
        height: size.touch,
        margin: 0,
        accentColor: colors.accent,
        cursor: 'pointer',
      }}
    />
  )
}
