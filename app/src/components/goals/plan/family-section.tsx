import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ChoiceRows } from '@/components/common/choices'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useAdvice } from '@/hooks/data/use-advice'
import { useFormat } from '@/hooks/use-format'

import type { PlanProps } from './props'

export function FamilySection({ proposal, onChange }: PlanProps): ReactElement {
  const { t } = useTranslation('goals')
  const format = useFormat()
  const { funds } = useAdvice()
  const { choice, plan, families, recommendation, planIf } = proposal
  const isSameRisk =
    families.length > 1 &&
    families.every(
      family => planIf({ family }).course.shares === plan.course.shares
    )
  const hasOrdinaryFund =
    choice.family === 'sustainable' &&
    plan.target.funds.some(({ isin }) => !funds.get(isin)?.sustainable)

  return (
    <Section
      title={t('family.title')}
      hint={t(`family.reason.${recommendation.familyReason}`)}
    >
      <ChoiceRows
        label={t('family.title')}
        options={families.map(family => ({
          value: family,
          icon: family === 'classic' ? 'globe' : 'leaf',
          label: t(`family.${family}.name`),
          hint: t(`family.${family}.hint`, {
            rate: format.percent(planIf({ family }).fundsRate),
          }),
        }))}
        value={choice.family}
        onChange={family => onChange({ family })}
      />
      {isSameRisk && (
        <Text variant="small" color="secondary">
          {t('family.sameRisk')}
        </Text>
      )}
      {hasOrdinaryFund && (
        <Text variant="small" color="secondary">
          {t('family.ordinaryCash')}
        </Text>
      )}
    </Section>
  )
}
