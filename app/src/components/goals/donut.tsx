import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { PieChart } from 'react-native-gifted-charts/dist/PieChart'
import styled, { useTheme } from 'styled-components/native'

import { Text } from '@/components/common/text'

export interface Slice {
  key: string
  label: string
  hint?: string
  color: string
  /** From 0 to 1. */
  share: number
  /** The share as a whole number. Those of one donut total 100. */
  percent: number
  /** The amount, as it is shown. */
  figure: string
  /** What the figure is part of. */
  caption: string
  /** The share that the slice should have, where that may differ. */
  planned?: number
}

interface Props {
  slices: Slice[]
  chosen: Slice
  onChoose: (slice: Slice) => void
}

const RADIUS = 110
const LIFT = 6
const HOLE = 84
const INSET = RADIUS + LIFT - HOLE + 12
/** How far inside the ring a thumb still counts. */
const REACH = 20

/** The slice under a point of the donut's square. Slices run clockwise from the top. */
function sliceAt(slices: Slice[], x: number, y: number): Slice | undefined {
  const [right, up] = [x - RADIUS - LIFT, RADIUS + LIFT - y]
  if (Math.hypot(right, up) < HOLE - REACH) return undefined
  let turn = (Math.atan2(right, up) / (2 * Math.PI) + 1) % 1
  return slices.find(slice => (turn -= slice.share) < 0)
}

/** The chart has a focusable part that a keyboard cannot use. */
const UNFOCUSABLE: object = Platform.OS === 'web' ? { inert: true } : {}

/**
 * Its rows say the same in text, so screen readers skip it. It finds the touched
 * slice itself, because the library's own search misses once a web page has scrolled.
 */
export function Donut({ slices, chosen, onChoose }: Props): ReactElement {
  const { colors } = useTheme()
  const drawn = slices.filter(slice => slice.share > 0)
  return (
    <Frame
      aria-hidden
      testID="donut"
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
        onChoose(sliceAt(drawn, locationX, locationY) ?? chosen)
      }
    >
      <Ring {...UNFOCUSABLE}>
        <PieChart
          donut
          data={drawn.map(({ share, color }) => ({ value: share, color }))}
          radius={RADIUS}
          innerRadius={HOLE}
          extraRadius={LIFT}
          innerCircleColor={colors.section}
          strokeColor={colors.section}
          strokeWidth={3}
          sectionAutoFocus
          focusedPieIndex={drawn.indexOf(chosen)}
        />
      </Ring>
      <Hole>
        <Text variant="label" align="center" maxFontSizeMultiplier={1.2}>
          {chosen.label}
        </Text>
        <Text
          variant={chosen.figure.length > 8 ? 'heading' : 'balance'}
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {chosen.figure}
        </Text>
        <Text
          variant="small"
          color="secondary"
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {chosen.caption}
        </Text>
      </Hole>
    </Frame>
  )
}

const Frame = styled.View`
  align-self: center;
  user-select: none;
`

const Ring = styled.View`
  pointer-events: none;
`

const Hole = styled.View`
  position: absolute;
  top: ${INSET}px;
  right: ${INSET}px;
  bottom: ${INSET}px;
  left: ${INSET}px;
  justify-content: center;
  pointer-events: none;
`
