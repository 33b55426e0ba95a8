import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { readWeights } from '@autoinvest/contract/goal-advice'
import type { GoalDetail } from '@autoinvest/contract/goals'
import { fractionOf, weightOf } from '@autoinvest/core/advice/mix'
import { parseMoney } from '@autoinvest/core/money/amounts'

import { Section } from '@/components/common/section'

import { type MixLine, MixView } from '../mix-view'
import { GoalInterest } from './goal-interest'

/** The real mix against the target. */
export function HeldMixSection({ goal }: { goal: GoalDetail }): ReactElement {
  const { t } = useTranslation('goals')
  const funds = goal.holdings.map((holding): MixLine => ({
    isin: holding.isin,
    kind: holding.assetClass,
    amount: parseMoney(holding.valueCzk),
    planned: Number(holding.targetWeight),
  }))
  const cash: MixLine = {
    isin: null,
    kind: 'cash',
    amount: parseMoney(goal.cashCzk),
    planned: fractionOf(weightOf(readWeights(goal.target), 'cash')),
  }
  return (
    <Section title={t('mix.heldTitle')}>
      <MixView lines={[...funds, cash]} />
      {!!cash.planned && <GoalInterest goal={goal} />}
    </Section>
  )
}
