import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { Performance } from '@autoinvest/contract/dashboard'

import { Banner } from '@/components/common/banner'
import { Icon } from '@/components/common/icon'
import { Card, Column, Narrower, Row, Wider } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useWide } from '@/hooks/use-wide'

import { LargeBalance } from './balance'
import { Figures } from './figures'
import { type RangeProps, Ranges } from './ranges'
import { ValueChart } from './value-chart'

/** A loss of this share of all deposits gets a calming word. */
const WORRYING_LOSS = 0.05
const CHART_HEIGHT = { narrow: 112, wide: 220 }

interface Props extends RangeProps {
  data: Performance
  /** The words above the balance. */
  label: string
  /** Puts the chart beside the figures. */
  spread?: boolean
  /** The page speaks of the fall elsewhere, so it needs no calming word. */
  fallTold?: boolean
  /** The main button. */
  children?: ReactNode
}

/** The balance and its gain, the chart, the sums behind it and their date. */
export function PerformanceView({
  data,
  label,
  spread,
  fallTold,
  children,
  ...ranges
}: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const height = CHART_HEIGHT[useWide() ? 'wide' : 'narrow']
  const [reading, setReading] = useState<number | null>(null)
  const point = reading === null ? undefined : data.series[reading]
  const isDown =
    Number(data.valueCzk) > 0 &&
    -Number(data.gainCzk) >
      WORRYING_LOSS *
        (Number(data.depositedCzk) + Math.max(0, Number(data.movedCzk)))
  const updated = format.dateTime(data.refreshedAt)
  const day = data.pricesAsOf && format.day(data.pricesAsOf)
  const hasChart = data.series.length > 1

  const balance = <LargeBalance label={label} balance={data} point={point} />
  const stale = data.stale && day && (
    <Banner
      tone="warning"
      icon="clock"
      message={t('performance.stale', { day })}
    />
  )
  const chart = hasChart ? (
    <Column gap="none">
      <ValueChart
        series={data.series}
        height={height}
        reading={point ? reading : null}
        onRead={setReading}
      />
      <Ranges {...ranges} />
    </Column>
  ) : (
    <NoChart $tall={spread}>
      <Icon name="line-chart" size={20} color="secondary" />
      <Text variant="small" color="secondary">
        {t('chart.tooShort')}
      </Text>
    </NoChart>
  )
  const calming = isDown && !fallTold && (
    <Banner tone="neutral" message={t('performance.down')} />
  )
  const asOf = (
    <Text variant="caption" color="hint" testID="as-of">
      {day
        ? t('performance.pricesAsOf', { day, updated })
        : t('performance.updated', { updated })}
    </Text>
  )

  return spread ? (
    <Column>
      {stale}
      <Spread align="stretch">
        <Narrower gap="lg" justify="space-between">
          {balance}
          <Figures data={data} />
          <Column gap="sm">
            {children}
            {asOf}
          </Column>
        </Narrower>
        <Wider justify="center">{chart}</Wider>
      </Spread>
      {calming}
    </Column>
  ) : (
    <Column gap="sm">
      {balance}
      {stale}
      {chart}
      {calming}
      <Figures data={data} />
      {children}
      {asOf}
    </Column>
  )
}

const Spread = styled(Row)`
  gap: 48px;
`

const NoChart = styled(Card)<{ $tall?: boolean }>`
  flex-direction: row;
  flex-grow: ${({ $tall }) => ($tall ? 1 : 0)};
  align-items: center;
  justify-content: center;
`
