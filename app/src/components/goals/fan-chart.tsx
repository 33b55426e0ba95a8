import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type ViewStyle } from 'react-native'
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg'
import styled, { useTheme } from 'styled-components/native'

import type { Outlook } from '@autoinvest/core/advice/projection'
import { addMonths, type Day } from '@autoinvest/core/calendar/days'

import { Row } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useGoalWords } from '@/hooks/use-goal-words'
import { useWide } from '@/hooks/use-wide'
import type { ColorName } from '@/lib/theme'

interface Props {
  fan: Outlook[]
  target: number | null
  endsOn: Day
}

type Curve = Exclude<keyof Outlook, 'month'>

/** Room for the end dots, and for a label above the top line. */
const EDGE = 6
const HEADROOM = 20
const LOWEST_TOP = 100
/** A target further above the fan than this would flatten it, and is left off the scale. */
const FURTHEST_TARGET = 2.5

/** One, two or five times a power of ten, for two to four grid lines. */
function gridStep(top: number): number {
  const power = 10 ** Math.floor(Math.log10(top / 2))
  return [5, 2, 1].map(factor => factor * power).find(step => step <= top / 2)!
}

export function FanChart({ fan, target, endsOn }: Props): ReactElement {
  const { t } = useTranslation('goals')
  const { colors } = useTheme()
  const format = useFormat()
  const words = useGoalWords()
  const [width, setWidth] = useState(0)
  const height = useWide() ? 240 : 170

  const end = fan.at(-1)!
  const highest = Math.max(
    LOWEST_TOP,
    ...fan.map(point => Math.max(point.high, point.paidIn))
  )
  const isOffScale = (target ?? 0) > highest * FURTHEST_TARGET
  const top = isOffScale ? highest * 1.2 : Math.max(highest, target ?? 0)
  const x = (month: number): number => ((width - EDGE) * month) / end.month
  const y = (value: number): number =>
    height - 1 - ((height - HEADROOM) * Math.min(value, top)) / top
  const points = (curve: Curve): string[] =>
    fan.map(point => `${x(point.month)},${y(point[curve])}`)
  const stroke = (
    curve: Curve,
    color: ColorName,
    style: object
  ): ReactElement => (
    <Polyline
      points={points(curve).join(' ')}
      fill="none"
      stroke={colors[color]}
      strokeLinejoin="round"
      {...style}
    />
  )
  const level = (value: number): object => ({
    x1: 0,
    x2: width,
    y1: y(value),
    y2: y(value),
  })
  const above = (value: number): ViewStyle => ({
    position: 'absolute',
    bottom: height - y(value) + 2,
  })

  const step = gridStep(top)
  const grid = Array.from(
    { length: Math.floor(top / step) },
    (_, index) => (index + 1) * step
  ).filter(
    // A label must not stand on the target's, or where the lines begin.
    value =>
      end.paidIn > 0 &&
      [target, fan[0]!.middle].every(
        taken => !taken || Math.abs(y(value) - y(taken)) > HEADROOM
      )
  )
  const dateAt = (months: number): string => {
    const day = addMonths(endsOn, Math.round(months - end.month))
    return end.month < 48
      ? `${Number(day.slice(5, 7))}/${day.slice(0, 4)}`
      : day.slice(0, 4)
  }

  return (
    <Chart
      role="img"
      aria-label={t('outlook.chart', {
        time: words.duration(end.month),
        paidIn: words.crowns(end.paidIn),
        low: words.about(end.low),
        middle: words.about(end.middle),
        high: words.about(end.high),
      })}
    >
      <View
        style={{ height }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            {[0, ...grid].map(value => (
              <Line key={value} {...level(value)} stroke={colors.divider} />
            ))}
            <Polygon
              points={[...points('high'), ...points('low').reverse()].join(' ')}
              fill={colors.accent}
              fillOpacity={0.16}
            />
            {stroke('high', 'accent', { strokeOpacity: 0.45 })}
            {stroke('low', 'accent', { strokeOpacity: 0.45 })}
            {stroke('paidIn', 'secondary', {
              strokeWidth: 1.5,
              strokeDasharray: '4 4',
            })}
            {target && (
              <Line
                {...level(target)}
                stroke={colors.gain}
                strokeWidth={1.5}
                strokeDasharray="2 4"
              />
            )}
            {stroke('middle', 'accent', { strokeWidth: 2.5 })}
            <Circle
              cx={x(end.month)}
              cy={y(end.middle)}
              r={5}
              fill={colors.accent}
              stroke={colors.section}
              strokeWidth={2}
            />
          </Svg>
        )}
        {end.paidIn === 0 && (
          <Empty color="secondary" align="center">
            {t('outlook.empty')}
          </Empty>
        )}
        {grid.map(value => (
          <Text key={value} variant="caption" color="hint" style={above(value)}>
            {format.decimal(String(value))}
          </Text>
        ))}
        {target && (
          <Text variant="label" color="gain" style={above(target)}>
            {t(isOffScale ? 'outlook.targetAbove' : 'outlook.target', {
              amount: words.crowns(target),
            })}
          </Text>
        )}
      </View>
      <Row justify="space-between">
        {[t('outlook.today'), dateAt(end.month / 2), dateAt(end.month)].map(
          (label, index) => (
            <Text key={index} variant="caption" color="hint">
              {label}
            </Text>
          )
        )}
      </Row>
    </Chart>
  )
}

const Chart = styled.View`
  gap: 6px;
`

const Empty = styled(Text)`
  position: absolute;
  top: 40%;
  width: 100%;
`
