import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled, { useTheme } from 'styled-components/native'

import type { SaleOutcome, YearlySummary } from '@autoinvest/contract/tax'
import {
  costBasis,
  hasToDeclare,
  returnFigures,
  TAX_WORDS,
  taxAnswer,
  whyUntaxed,
} from '@autoinvest/contract/tax-words'

import { SalesElsewhere } from '@/components/algorithm/sales-elsewhere'
import { Amount } from '@/components/common/amount'
import { Banner } from '@/components/common/banner'
import { Column, Row } from '@/components/common/layout'
import { DetailRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { ShareBar } from '@/components/common/share-bar'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'

import { RowsCard, SumLine } from './working'

interface Props {
  summary: YearlySummary
}

export function useTaxWords(): (word: keyof typeof TAX_WORDS) => string {
  const { language } = useFormat()
  return word => TAX_WORDS[word][language]
}

function Outcome({
  title,
  outcome,
}: {
  title: string
  outcome: SaleOutcome
}): ReactElement {
  const say = useTaxWords()
  return (
    <RowsCard>
      <OutcomeTitle variant="strong" level={3}>
        {title}
      </OutcomeTitle>
      <DetailRow
        label={say('proceeds')}
        value={<Amount value={outcome.proceedsCzk} places="exact" />}
      />
      <DetailRow
        label={say('cost')}
        value={<Amount value={outcome.costCzk} places="exact" />}
      />
      <DetailRow
        label={say('gain')}
        value={<Amount value={outcome.gainCzk} places="exact" change />}
      />
    </RowsCard>
  )
}

export function YearSales({ summary }: Props): ReactElement {
  const { t } = useTranslation(['activity', 'alerts'])
  const format = useFormat()
  const { colors } = useTheme()
  const say = useTaxWords()
  const { all, elsewhereCzk, limitCzk, withinLimit } = summary
  return (
    <Section>
      <Banner
        tone={hasToDeclare(summary) ? 'info' : 'success'}
        title={t(summary.running ? 'alerts:tax.soFar' : 'alerts:tax.answer')}
        message={taxAnswer(returnFigures(summary), format.language)}
      />
      <Column gap="sm">
        <Column gap="none">
          <Text color="secondary">{say('proceeds')}</Text>
          <Amount
            value={all.proceedsCzk}
            variant="balance"
            places="exact"
            testID="proceeds"
          />
        </Column>
        <ShareBar
          share={
            (Number(all.proceedsCzk) + Number(elsewhereCzk)) / Number(limitCzk)
          }
          color={withinLimit ? undefined : colors.warning}
        />
        <Text variant="small" color="secondary">
          {t('summary.limit', { limit: format.money(limitCzk) })}
        </Text>
      </Column>
      <Text color="secondary">
        {[whyUntaxed(summary, format.language), say('elsewhere')]
          .filter(Boolean)
          .join(' ')}
      </Text>
      <SalesElsewhere year={summary.year} amountCzk={elsewhereCzk} />
      {(['recent', 'exempt'] as const).map(
        part =>
          Number(summary[part].proceedsCzk) > 0 && (
            <Outcome key={part} title={say(part)} outcome={summary[part]} />
          )
      )}
      <DetailRow
        strong
        label={say('taxable')}
        value={<Amount value={summary.taxableGainCzk} places="exact" />}
      />
      <Text variant="small" color="secondary">
        {[summary.running && say('running'), say('notAdvice')]
          .filter(Boolean)
          .join(' ')}
      </Text>
    </Section>
  )
}

export function YearInterest({ summary }: Props): ReactElement | null {
  const say = useTaxWords()
  if (Number(summary.interestCzk) === 0) return null
  return (
    <Section title={say('interest')} gap="sm">
      <DetailRow
        strong
        label={say('interestPaid')}
        value={<Amount value={summary.interestCzk} places="exact" />}
      />
      <Text variant="small" color="secondary">
        {say('interestGross')}
      </Text>
    </Section>
  )
}

export function YearCosts({ summary: { costs } }: Props): ReactElement {
  const format = useFormat()
  const say = useTaxWords()
  const line = (part: 'fee' | 'funds' | 'total'): ReactElement => (
    <DetailRow
      label={say(part)}
      strong={part === 'total'}
      value={
        <Cost gap="sm" justify="flex-end" wrap>
          <Amount value={costs[part].amountCzk} places="exact" />
          <CostShare variant="small" color="secondary" align="right">
            {format.percent(costs[part].share)}
          </CostShare>
        </Cost>
      }
    />
  )
  return (
    <Section title={say('costs')}>
      <Column gap="none">
        {line('fee')}
        {line('funds')}
        <SumLine />
        {line('total')}
      </Column>
      <Text variant="small" color="secondary">
        {`${say('fundsInside')} ${costBasis(format.money(costs.averageValueCzk, { places: 'rounded' }), format.language)}`}
      </Text>
    </Section>
  )
}

const OutcomeTitle = styled(Text)`
  margin-bottom: ${({ theme }) => theme.space.xs}px;
`

const Cost = styled(Row)`
  flex-shrink: 1;
`

const CostShare = styled(Text)`
  min-width: 48px;
`
