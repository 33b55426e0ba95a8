import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'styled-components/native'

import type {
  ChartRange,
  Performance,
  Balance,
} from '@autoinvest/contract/dashboard'
import { parseMoney } from '@autoinvest/core/money/amounts'

import { useFormat } from '@/hooks/use-format'
import { haptics } from '@/lib/device/haptics'

import { Amount, GainPill } from './amount'
import { Banner } from './banner'
import { Column, Divider, Row } from './layout'
import { DetailRow } from './rows'
import { Tappable } from './tappable'
import { Text } from './text'
import { ValueChart } from './value-chart'

const RANGES: ChartRange[] = ['1M', '6M', '1Y', 'All']

/** A loss of this share of all deposits gets a calming word. */
const WORRYING_LOSS = 0.05

/** Once all is withdrawn at a loss, the formula gives -100 %, which would read as ruin. */
const gainOf = ({ gainPercent, valueCzk }: Balance): number | null =>
  gainPercent === null || Number(valueCzk) === 0
    ? null
    : Number(gainPercent) / 100

/** The balance as a page's `folded` header. */
export function FoldedBalance({ balance }: { balance: Balance }): ReactElement {
  return (
    <Row gap="sm" wrap>
      <Amount value={balance.valueCzk} variant="heading" places="exact" />
      <GainPill fraction={gainOf(balance)} />
    </Row>
  )
}

interface RangeProps {
  range: ChartRange
  onRange: (range: ChartRange) => void
}

function Ranges({ range, onRange }: RangeProps): ReactElement {
  const { t } = useTranslation()
  const { colors, radius, size } = useTheme()
  return (
    <Row gap="sm" role="radiogroup" aria-label={t('chart.period')}>
      {RANGES.map(each => (
        <Tappable
          key={each}
          role="radio"
          aria-checked={each === range}
          aria-label={t(`chart.rangeNames.${each}`)}
          onPress={() => {
            haptics.tick()
            onRange(each)
          }}
          style={{ flex: 1, minHeight: size.touch, justifyContent: 'center' }}
        >
          <Row
            justify="center"
            style={[
              { minHeight: size.chip, borderRadius: radius.control },
              each === range && { backgroundColor: colors.chip },
            ]}
          >
            <Text variant="label" color={each === range ? 'text' : 'secondary'}>
              {t(`chart.ranges.${each}`)}
            </Text>
          </Row>
        </Tappable>
      ))}
    </Row>
  )
}

interface Props extends RangeProps {
  data: Performance
  /** The words above the balance. */
  label?: string
}

/** The balance and its gain, the chart, the sums behind it and their date. */
export function PerformanceView({
  data,
  label,
  ...ranges
}: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const [reading, setReading] = useState<number | null>(null)
  const point = reading === null ? undefined : data.series[reading]
  const gain = point
    ? parseMoney(point.valueCzk) - parseMoney(point.netDepositsCzk)
    : data.gainCzk
  const withdrawn =
    parseMoney(data.depositedCzk) - parseMoney(data.netDepositsCzk)
  const isDown =
    Number(data.valueCzk) > 0 &&
    -Number(data.gainCzk) > WORRYING_LOSS * Number(data.depositedCzk)
  const updated = format.dateTime(data.refreshedAt)

  return (
    <Column>
      <Column gap="none">
        <Text variant="label" color="secondary">
          {point ? format.longDay(point.date) : (label ?? t('chart.value'))}
        </Text>
        <Row justify="space-between" gap="xs" wrap>
          <Amount
            testID="balance"
            value={(point ?? data).valueCzk}
            variant="balance"
            places="exact"
          />
          {!point && <GainPill fraction={gainOf(data)} large />}
        </Row>
        {Number(data.depositedCzk) > 0 && (
          <Row gap="sm" wrap style={{ rowGap: 0 }}>
            <Amount value={gain} places="exact" change />
            <Text color="secondary">{t('performance.gain.All')}</Text>
          </Row>
        )}
      </Column>
      {data.stale && data.pricesAsOf && (
        <Banner
          tone="warning"
          icon="clock"
          message={t('performance.stale', { day: format.day(data.pricesAsOf) })}
        />
      )}
      {data.series.length > 1 ? (
        <Column gap="xs">
          <ValueChart
            series={data.series}
            reading={point ? reading : null}
            onRead={setReading}
          />
          <Ranges {...ranges} />
        </Column>
      ) : (
        <Text variant="small" color="secondary">
          {t('chart.tooShort')}
        </Text>
      )}
      {isDown && <Banner tone="neutral" message={t('performance.down')} />}
      <Divider />
      <Column gap="none">
        <DetailRow
          label={t('performance.deposited')}
          value={<Amount value={data.depositedCzk} />}
        />
        {withdrawn > 0n && (
          <DetailRow
            label={t('performance.withdrawn')}
            value={<Amount value={withdrawn} />}
          />
        )}
        {data.range !== 'All' && (
          <DetailRow
            label={t(`performance.gain.${data.range}`)}
            value={<Amount value={data.rangeGainCzk} places="exact" change />}
          />
        )}
      </Column>
      <Text variant="small" color="hint" testID="as-of">
        {data.pricesAsOf
          ? t('performance.pricesAsOf', {
              day: format.day(data.pricesAsOf),
              updated,
            })
          : t('performance.updated', { updated })}
      </Text>
    </Column>
  )
}
