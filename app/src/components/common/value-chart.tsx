import {
  lazy,
  memo,
  type ReactElement,
  Suspense,
  useMemo,
  useState,
} from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { type GestureResponderEvent, StyleSheet, View } from 'react-native'
import Svg, { Circle, Line } from 'react-native-svg'
import { useTheme } from 'styled-components/native'

import type { SeriesPoint } from '@autoinvest/contract/dashboard'

import { useFormat } from '@/hooks/use-format'
import { useWide } from '@/hooks/use-wide'
import { haptics } from '@/lib/device/haptics'
import { extremesOf, plot } from '@/lib/utils/plot'

import { Column, Row } from './layout'
import { Text } from './text'

const ChartLines = memo(lazy(() => import('./chart-lines')))

function Caption({ children }: { children: string }): ReactElement {
  return (
    <Text
      variant="caption"
      color="secondary"
      selectable={false}
      maxFontSizeMultiplier={1.3}
    >
      {children}
    </Text>
  )
}

function Key({
  label,
  dashed,
}: {
  label: string
  dashed?: boolean
}): ReactElement {
  const { colors } = useTheme()
  return (
    <Row gap="xs">
      <Svg width={16} height={4}>
        <Line
          x2={16}
          y1={2}
          y2={2}
          strokeWidth={2}
          stroke={dashed ? colors.outline : colors.accent}
          strokeDasharray={dashed ? '4 2' : undefined}
        />
      </Svg>
      <Caption>{label}</Caption>
    </Row>
  )
}

interface Props {
  /** At least two points, oldest first. */
  series: SeriesPoint[]
  /** The point under the finger or the mouse. */
  reading: number | null
  onRead: (index: number | null) => void
}

/** The value as a thin line over the dashed line of what was paid in. */
export function ValueChart({
  series,
  reading,
  onRead,
}: Props): ReactElement | null {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const format = useFormat()
  const height = useWide() ? 240 : 170
  const [width, setWidth] = useState(0)
  const lines = useMemo(() => plot(series, height), [series, height])
  const first = series[0]
  const last = series.at(-1)
  if (!first || !last) return null

  const extremes = extremesOf(lines.value)
  const step = width / (series.length - 1)
  const readAt = (x: number): void =>
    onRead(Math.min(Math.max(Math.round(x / step), 0), series.length - 1))
  const touch = (event: GestureResponderEvent): void =>
    readAt(event.nativeEvent.locationX)
  const release = (): void => onRead(null)

  return (
    <Column
      gap="sm"
      accessible
      role="img"
      aria-label={t('chart.summary', {
        from: format.day(first.date),
        first: format.money(first.valueCzk),
        to: format.day(last.date),
        last: format.money(last.valueCzk),
        paidIn: format.money(last.netDepositsCzk),
      })}
    >
      <View
        testID="value-chart"
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setWidth(layout.width)
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={event => {
          haptics.tick()
          touch(event)
        }}
        onResponderMove={touch}
        onResponderRelease={release}
        onResponderTerminate={release}
        onPointerMove={event => readAt(event.nativeEvent.offsetX)}
        onPointerLeave={release}
        style={{ height, borderBottomWidth: 1, borderColor: colors.divider }}
      >
        <View
          style={[
            StyleSheet.absoluteFill,
            { pointerEvents: 'none', overflow: 'hidden' },
          ]}
        >
          <ErrorBoundary fallback={null} resetKeys={[series]}>
            <Suspense>
              {width > 0 && (
                <ChartLines {...lines} width={width} height={height} />
              )}
            </Suspense>
          </ErrorBoundary>
          {extremes.map(({ index, above }) => (
            <View
              key={index}
              style={[
                {
                  position: 'absolute',
                  bottom: (lines.value[index] ?? 0) + (above ? 2 : -19),
                  // After a fall, the dashed line runs behind the top figure.
                  backgroundColor: above ? colors.section : undefined,
                },
                index * step > width / 2
                  ? { right: width - index * step }
                  : { left: index * step },
              ]}
            >
              <Caption>
                {format.money(series[index]?.valueCzk ?? 0n, {
                  places: 'rounded',
                })}
              </Caption>
            </View>
          ))}
        </View>
        {reading !== null && (
          <View
            style={{
              position: 'absolute',
              left: reading * step - 7,
              pointerEvents: 'none',
            }}
          >
            <Svg width={14} height={height}>
              <Line x1={7} x2={7} y2={height} stroke={colors.outline} />
              <Circle
                cx={7}
                cy={height - (lines.value[reading] ?? 0)}
                r={5}
                fill={colors.accent}
                stroke={colors.section}
                strokeWidth={2}
              />
            </Svg>
          </View>
        )}
      </View>
      <Row justify="space-between" gap="xs" wrap>
        <Caption>{format.day(first.date)}</Caption>
        <Row>
          <Key label={t('chart.value')} />
          <Key label={t('chart.paidIn')} dashed />
        </Row>
        <Caption>{format.day(last.date)}</Caption>
      </Row>
    </Column>
  )
}
