import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { ChartRange } from '@autoinvest/contract/dashboard'
import { radius, size } from '@autoinvest/contract/tokens'

import { Row } from '@/components/common/layout'
import { radioProps, Tappable } from '@/components/common/tappable'
import { Text } from '@/components/common/text'
import { paint } from '@/lib/theme'

const RANGES: ChartRange[] = ['1M', '6M', '1Y', 'All']

export interface RangeProps {
  range: ChartRange
  onRange: (range: ChartRange) => void
}

export function Ranges({ range, onRange }: RangeProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Row gap="sm" role="radiogroup" aria-label={t('chart.period')}>
      {RANGES.map(value => (
        <TouchTarget
          key={value}
          aria-label={t(`chart.rangeNames.${value}`)}
          {...radioProps({ value }, { value: range, onChange: onRange })}
        >
          <Face $chosen={value === range}>
            <Text
              variant="label"
              color={value === range ? 'text' : 'secondary'}
            >
              {t(`chart.ranges.${value}`)}
            </Text>
          </Face>
        </TouchTarget>
      ))}
    </Row>
  )
}

const TouchTarget = styled(Tappable)`
  flex: 1;
  justify-content: center;
  min-height: ${size.touch}px;
`

const Face = styled.View<{ $chosen: boolean }>`
  align-items: center;
  justify-content: center;
  min-height: ${size.chip}px;
  border-radius: ${radius.control}px;
  background-color: ${({ $chosen }) => paint($chosen ? 'chip' : 'section')};
`
