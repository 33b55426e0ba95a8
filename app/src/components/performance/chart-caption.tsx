import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Svg, { Line } from 'react-native-svg'
import styled, { useTheme } from 'styled-components/native'

import { Row } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'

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

/** The chart's first and last day, and what its two lines mean. */
export function Legend({
  from,
  to,
}: {
  from: string
  to: string
}): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <Row justify="space-between" gap="xs" wrap>
      <Caption>{format.day(from)}</Caption>
      <Row>
        <Key label={t('chart.value')} />
        <Key label={t('chart.paidIn')} dashed />
      </Row>
      <Caption>{format.day(to)}</Caption>
    </Row>
  )
}

export const Caption = styled(Text).attrs({
  variant: 'caption',
  color: 'secondary',
  selectable: false,
  maxFontSizeMultiplier: 1.3,
})``
