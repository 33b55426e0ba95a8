import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { GOAL_TYPES, type GoalType } from '@autoinvest/core/advice/goal'

import { ChoiceTiles } from '@/components/common/choices'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'

import { GOAL_ICONS } from '../goal-icons'
import { StepHeading } from '../step-heading'
import type { StepProps } from './props'

export function PurposeStep({
  title,
  progress,
  draft,
  onChange,
  onNext,
  isEdit,
}: StepProps & { isEdit: boolean }): ReactElement {
  const { t } = useTranslation('goals')
  const chosen = draft.name === '' ? null : draft.type

  function choose(type: GoalType): void {
    const isHerOwn =
      chosen !== null && !isEdit && draft.name !== t(`suggestedName.${chosen}`)
    if (type !== chosen)
      onChange({
        type,
        name: isHerOwn ? draft.name : t(`suggestedName.${type}`),
      })
    // A replacement does not inherit the old goal's aim.
    if (isEdit && type !== chosen)
      onChange({ targetAmount: '', targetDate: '', landing: null })
    onNext()
  }

  return (
    <Page title={title} plain>
      <Section gap="xl">
        {progress}
        <StepHeading
          title={t('purpose.title')}
          lead={t(isEdit ? 'purpose.replaceLead' : 'purpose.lead')}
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
