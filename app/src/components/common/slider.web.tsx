import type { CSSProperties, ReactElement } from 'react'
import { useTheme } from 'styled-components/native'

import type { SliderProps } from './slider'

/** The browser's own slider, which the keyboard can move. public/index.html draws it. */
export function Slider({
  label,
  valueText,
  onChange,
  ...range
}: SliderProps): ReactElement {
  const { colors, size } = useTheme()
  const filled =
    (100 * (range.value - range.min)) / (range.max - range.min || 1)
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      {...range}
      onChange={event => onChange(event.target.valueAsNumber)}
      style={
        {
          width: '100%',
          height: size.touch,
          margin: 0,
          '--track': `linear-gradient(to right, ${colors.accent} ${filled}%, ${colors.selected} ${filled}%)`,
        } as CSSProperties
      }
    />
  )
}
