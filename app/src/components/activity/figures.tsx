import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type {
  ActivityFilter,
  MonthHeading,
} from '@autoinvest/contract/activity'
import { SUM_NAMES } from '@autoinvest/contract/activity-words'
import { parseMoney } from '@autoinvest/core/money/amounts'

import { Amount } from '@/components/common/amount'
import { Card, Row } from '@/components/common/layout'
import { DetailRow } from '@/components/common/rows'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { totalsQuery } from '@/lib/queries/activity'

interface FigureProps {
  label: string
  value: string | bigint
  signed?: boolean
  change?: boolean
  /** The result of the others. */
  total?: boolean
}

/** Three to a line, and fewer when the amounts or the text are large. */
function Figure({ label, total, ...amount }: FigureProps): ReactElement {
  const quiet = Number(amount.value) === 0 && !total
  return (
    <Cell>
      <Text variant="caption" color={total ? 'text' : 'secondary'} bold={total}>
        {label}
      </Text>
      <Amount
        variant={total ? 'label' : 'small'}
        places="exact"
        {...amount}
        {...(quiet && { color: 'secondary' })}
      />
    </Cell>
  )
}

/** Start + paid in − taken out ± moves − fee + interest ± corrections ± market = end. */
export function MonthSum({ heading }: { heading: MonthHeading }): ReactElement {
  const { t } = useTranslation('activity')
  const { language } = useFormat()
  const name = (part: keyof typeof SUM_NAMES): string =>
    SUM_NAMES[part][language]
  return (
    <SumCard testID={`sum-${heading.month}`}>
      <Row gap="sm" wrap>
        <Figure label={name('opening')} value={heading.openingCzk} />
        <Figure label={name('paidIn')} value={heading.paidInCzk} signed />
        <Figure
          label={name('takenOut')}
          value={-parseMoney(heading.takenOutCzk)}
        />
        {Number(heading.movedCzk) !== 0 && (
          <Figure label={name('moved')} value={heading.movedCzk} signed />
        )}
        <Figure label={name('fee')} value={-parseMoney(heading.feeCzk)} />
        {Number(heading.interestCzk) > 0 && (
          <Figure label={name('interest')} value={heading.interestCzk} signed />
        )}
        {Number(heading.correctedCzk) !== 0 && (
          <Figure
            label={name('corrected')}
            value={heading.correctedCzk}
            signed
          />
        )}
        <Figure label={name('market')} value={heading.marketCzk} change />
        <Figure
          label={heading.running ? t('now') : name('closing')}
          value={heading.closingCzk}
          total
        />
      </Row>
    </SumCard>
  )
}

const FLOWS = ['paidInCzk', 'takenOutCzk', 'feeCzk'] as const
const SHOWN_IF_ANY = [
  'movedCzk',
  'interestCzk',
  'correctedCzk',
  'rebalancedCzk',
  'boughtCzk',
  'soldCzk',
] as const
const TOTALS = {
  deposit: 'paidInCzk',
  withdrawal: 'takenOutCzk',
  move: 'movedCzk',
  fee: 'feeCzk',
  interest: 'interestCzk',
  rebalance: 'rebalancedCzk',
  buy: 'boughtCzk',
  sell: 'soldCzk',
  correction: 'correctedCzk',
} as const

export function FilterTotals({
  filter,
}: {
  filter: ActivityFilter
}): ReactElement | null {
  const { t } = useTranslation('activity')
  const { data } = useQuery(totalsQuery(filter))
  if (!data?.count) return null
  const isPartial = data.count < data.listed
  return (
    <TotalsCard testID="totals" role="status">
      <Text variant="label" color="secondary">
        {isPartial
          ? t('totals.some', { counted: data.count, count: data.listed })
          : t('totals.count', { count: data.count })}
      </Text>
      {filter.type ? (
        <DetailRow
          strong
          label={t(`totals.${TOTALS[filter.type]}`)}
          value={<Amount value={data[TOTALS[filter.type]]} places="exact" />}
        />
      ) : (
        <Row gap="sm" wrap>
          {[
            ...FLOWS,
            ...SHOWN_IF_ANY.filter(part => Number(data[part]) !== 0),
          ].map(part => (
            <Figure key={part} label={t(`totals.${part}`)} value={data[part]} />
          ))}
        </Row>
      )}
      {isPartial && (
        <Text variant="small" color="secondary">
          {t('totals.leftOut')}
        </Text>
      )}
    </TotalsCard>
  )
}

const Cell = styled.View`
  min-width: 31.5%;
`

const SumCard = styled(Card)`
  padding: ${({ theme }) => theme.space.md}px;
`

const TotalsCard = styled(SumCard)`
  gap: ${({ theme }) => theme.space.xs}px;
  margin-bottom: ${({ theme }) => theme.space.sm}px;
  background-color: ${({ theme }) => theme.colors.accentTint};
`
