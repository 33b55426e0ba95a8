import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Plan } from '@autoinvest/core/advice/plan'

import { Column } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { ComingFee } from '@/components/money/coming-fee'
import { useFormat } from '@/hooks/use-format'
import { useGoalWords } from '@/hooks/use-goal-words'

/** The sum of the two rows as they are shown. */
export const firstYearCost = ({ cost }: Plan): number =>
  Math.round(cost.firstYearFee) + Math.round(cost.firstYearFunds)

export function CostSection({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation('goals')
  const format = useFormat()
  const words = useGoalWords()
  const { cost, course, fundsRate } = plan
  const rows = [
    ['fee', format.rate(course.feeRate), cost.firstYearFee],
    ['funds', format.percent(fundsRate), cost.firstYearFunds],
  ] as const
  return (
    <Section
      title={t('cost.title')}
      hint={t('cost.lead', { amount: words.crowns(firstYearCost(plan)) })}
      gap="sm"
    >
      <Column gap="none">
        {rows.map(([name, rate, amount]) => (
          <ListRow
            key={name}
            label={t(`cost.${name}`)}
            hint={t(`cost.${name}Hint`, { rate })}
            trailing={<Text variant="strong">{words.crowns(amount)}</Text>}
          />
        ))}
      </Column>
      <ComingFee />
      {course.months > 12 && cost.totalFee > 0 && (
        <Text variant="small" color="secondary">
          {t('cost.total', {
            time: words.duration(course.months),
            amount: words.about(cost.totalFee + cost.totalFunds),
            lost: words.about(cost.lostGrowth),
          })}
        </Text>
      )}
    </Section>
  )
}
