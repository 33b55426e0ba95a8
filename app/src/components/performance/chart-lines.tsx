import type { ReactElement } from 'react'
import { LineChart } from 'react-native-gifted-charts/dist/LineChart'
import { useTheme } from 'styled-components/native'

interface Props {
  /** Heights above the bottom edge, in pixels. */
  value: number[]
  paidIn: number[]
  width: number
  height: number
}

/** The library leaves this much room above its plot. */
const HEADROOM = 10

/** The two lines alone. The chart library is large, so this file loads lazily. */
export default function ChartLines({
  value,
  paidIn,
  width,
  height,
}: Props): ReactElement {
  const { colors } = useTheme()
  const points = (heights: number[]): { value: number }[] =>
    heights.map(each => ({ value: each }))
  return (
    <LineChart
      data={points(value)}
      data2={points(paidIn)}
      width={width}
      height={height - HEADROOM}
      maxValue={height - HEADROOM}
      spacing={width / (value.length - 1)}
      initialSpacing={0}
      endSpacing={0}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
      xAxisLabelsHeight={0}
      hideAxesAndRules
      hideDataPoints
      disableScroll
      areaChart1
      color1={colors.accent}
      thickness1={2}
      startFillColor1={colors.accent}
      endFillColor1={colors.accent}
      startOpacity1={0.16}
      endOpacity1={0}
      color2={colors.outline}
      thickness2={1.5}
      strokeDashArray2={[4, 4]}
    />
  )
}
