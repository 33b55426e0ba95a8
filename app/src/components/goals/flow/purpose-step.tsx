import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Goal } from '@autoinvest/contract/goals'
import { GOAL_TYPES, type GoalType } from '@autoinvest/core/advice/goal'

import { ChoiceTiles } from '@/components/common/choices'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { type Draft, typedMonthly } from '@/lib/utils/goal-draft'

import { GOAL_ICONS } from '../goal-icons'
import { StepHeading } from '../step-heading'
import type { StepProps } from './props'

/** A replacement inherits neither the old goal's aim nor its risk. */
const freshStart = (goal: Goal): Partial<Draft> => ({
  replaces: true,
  targetAmount: '',
  targetDate: '',
  monthly: typedMonthly(goal.monthlyCzk),
  riskLevel: null,
  brake: null,
  landing: null,
  crownTenths: null,
})

export function PurposeStep({
  title,
  progress,
  draft,
  onChange,
  onNext,
  goal,
}: StepProps & { goal?: Goal }): ReactElement {
  const { t } = useTranslation('goals')
  const hasChosen = goal ? draft.replaces : draft.name !== ''
  const chosen = hasChosen ? draft.type : null

  function choose(type: GoalType): void {
    const isHerOwn =
      chosen !== null && !goal && draft.name !== t(`suggestedName.${chosen}`)
    if (type !== chosen)
      onChange({
        type,
        name: isHerOwn ? draft.name : t(`suggestedName.${type}`),
        ...(goal && freshStart(goal)),
      })
    onNext()
  }

  return (
    <Page title={title} plain>
      <Section gap="xl">
        {progress}
        <StepHeading
          title={t('purpose.title')}
          lead={t(goal ? 'purpose.replaceLead' : 'purpose.lead')}
        />
        <ChoiceTiles
          label={t('purpose.title')}
          options={GOAL_TYPES.map(type => ({
            value: type,
            icon: GOAL_ICONS[type],
            label: t(`type.${type}.name`),
            hint: t(`type.${type}.hint`),
          }))}
          value={chosen}
          onChange={choose}
        />
      </Section>
    </Page>
  )
}
