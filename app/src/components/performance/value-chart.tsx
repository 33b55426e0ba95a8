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
import type { GestureResponderEvent } from 'react-native'
import styled from 'styled-components/native'

import type { SeriesPoint } from '@autoinvest/contract/dashboard'

import { FadeIn } from '@/components/common/fade-in'
import { Column } from '@/components/common/layout'
import { useFormat } from '@/hooks/use-format'
import { haptics } from '@/lib/device/haptics'
import { paint } from '@/lib/theme'
import { extremesOf, plot } from '@/lib/utils/plot'

import { Caption, Legend } from './chart-caption'

const ChartLines = memo(lazy(() => import('./chart-lines')))

const DOT = 12

interface Props {
  /** At least two points, oldest first. */
  series: SeriesPoint[]
  height: number
  /** The point under the finger or the mouse. */
  reading: number | null
  onRead: (index: number | null) => void
}

/** The value as a thin line over the dashed line of what was paid in. */
export function ValueChart({
  series,
  height,
  reading,
  onRead,
}: Props): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const [width, setWidth] = useState(0)
  const lines = useMemo(() => plot(series, height), [series, height])
  const first = series[0]
  const last = series.at(-1)
  if (!first || !last) return null

  const step = width / (series.length - 1)
  const readAt = (x: number): void => {
    const index = Math.min(Math.max(Math.round(x / step), 0), series.length - 1)
    if (index !== reading) haptics.tick()
    onRead(index)
  }
  const touch = (event: GestureResponderEvent): void =>
    readAt(event.nativeEvent.locationX)
  const release = (): void => onRead(null)
  const heightAt = (index: number): number => lines.value[index] ?? 0

  return (
    <Column
      gap="xs"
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
      <Plot
        testID="value-chart"
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setWidth(layout.width)
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
        onResponderRelease={release}
        onResponderTerminate={release}
        onPointerMove={event => readAt(event.nativeEvent.offsetX)}
        onPointerLeave={release}
        style={{ height }}
      >
        <Drawing>
          <ErrorBoundary fallback={null} resetKeys={[series]}>
            <Suspense>
              {width > 0 && (
                <Lines key={first.date}>
                  <ChartLines {...lines} width={width} height={height} />
                </Lines>
              )}
            </Suspense>
          </ErrorBoundary>
          {extremesOf(lines.value).map(({ index, above }) => (
            <Extreme
              key={index}
              $above={above}
              style={[
                { bottom: heightAt(index) + (above ? 2 : -19) },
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
            </Extreme>
          ))}
        </Drawing>
        {reading !== null && (
          <Cursor style={{ left: reading * step }}>
            <Veil />
            <Dot style={{ bottom: heightAt(reading) - DOT / 2 }} />
          </Cursor>
        )}
      </Plot>
      <Legend from={first.date} to={last.date} />
    </Column>
  )
}

const Plot = styled.View`
  border-bottom-width: 1px;
  border-color: ${paint('divider')};
`

const Drawing = styled.View.attrs({ pointerEvents: 'none' })`
  position: absolute;
  inset: 0;
  overflow: hidden;
`

/** The chart library draws its lines this much too high. */
const Lines = styled(FadeIn)`
  margin-top: 4px;
`

/** After a fall, the dashed line runs behind the top figure. */
const Extreme = styled.View<{ $above: boolean }>`
  position: absolute;
  background-color: ${({ $above }) =>
    $above ? paint('section') : 'transparent'};
`

const Cursor = styled(FadeIn).attrs({ pointerEvents: 'none' })`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  border-left-width: 1px;
  border-color: ${paint('outline')};
`

/** Dims the days after the one being read. */
const Veil = styled.View`
  flex: 1;
  opacity: 0.6;
  background-color: ${paint('section')};
`

const Dot = styled.View`
  position: absolute;
  left: ${-DOT / 2}px;
  width: ${DOT}px;
  height: ${DOT}px;
  border-width: 2px;
  border-radius: ${DOT / 2}px;
  border-color: ${paint('section')};
  background-color: ${paint('accent')};
`
