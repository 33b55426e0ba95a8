import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { Performance } from '@autoinvest/contract/dashboard'
import { size, space } from '@autoinvest/contract/tokens'
import { parseMoney } from '@autoinvest/core/money/amounts'

import { Amount, toneOfChange } from '@/components/common/amount'
import { Banner } from '@/components/common/banner'
import { Icon } from '@/components/common/icon'
import { Column, Row } from '@/components/common/layout'
import { Tappable } from '@/components/common/tappable'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { TONES } from '@/lib/theme'

function YearlyReturn({ rate }: { rate: string | null }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  if (rate === null)
    return <Text color="secondary">{t('performance.yearlyLater')}</Text>
  const shown = Number((Number(rate) * 100).toFixed(1))
  const percent = format.percent(shown / 100, { signed: true })
  return (
    <Text variant="strong" color={TONES[toneOfChange(shown)].ink}>
      {t('performance.aYear', { percent })}
    </Text>
  )
}

/** What was paid in and taken out, and the return to compare with a savings account. */
export function Figures({ data }: { data: Performance }): ReactElement {
  const { t } = useTranslation()
  const [explained, setExplained] = useState(false)
  const moved = parseMoney(data.movedCzk)
  const withdrawn =
    parseMoney(data.depositedCzk) + moved - parseMoney(data.netDepositsCzk)
  const hasReturn = Number(data.valueCzk) > 0 || data.yearlyReturn !== null
  const name = (label: string): ReactElement => (
    <Text variant="small" color="secondary">
      {label}
    </Text>
  )

  return (
    <Column gap="sm">
      <Grid>
        <Cell>
          {name(t('performance.deposited'))}
          <Amount value={data.depositedCzk} />
        </Cell>
        {hasReturn && (
          <Cell>
            <Opener
              aria-expanded={explained}
              onPress={() => setExplained(!explained)}
            >
              <Row gap="xs">
                {name(t('performance.yearly'))}
                <Icon name="info" size={14} color="secondary" />
              </Row>
              <YearlyReturn rate={data.yearlyReturn} />
            </Opener>
          </Cell>
        )}
        {withdrawn > 0n && (
          <Cell>
            {name(t('performance.withdrawn'))}
            <Amount value={withdrawn} />
          </Cell>
        )}
        {moved !== 0n && (
          <Cell>
            {name(t('performance.moved'))}
            <Amount value={moved} signed />
          </Cell>
        )}
        {data.range !== 'All' && (
          <Cell>
            {name(t(`performance.gain.${data.range}`))}
            <Amount value={data.rangeGainCzk} places="exact" change />
          </Cell>
        )}
      </Grid>
      {hasReturn && explained && (
        <Banner tone="neutral" message={t('performance.yearlyMeans')} />
      )}
    </Column>
  )
}

const Grid = styled.View`
  flex-flow: row wrap;
  column-gap: ${space.lg}px;
  row-gap: ${space.xs}px;
`

/** Two to a row, unless their words need the whole of it. */
const Cell = styled.View`
  flex-grow: 1;
  justify-content: center;
  min-width: 45%;
  max-width: 100%;
  min-height: ${size.touch}px;
`

const Opener = styled(Tappable)`
  justify-content: center;
  min-height: ${size.touch}px;
`
