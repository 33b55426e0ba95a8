import type { ReactElement } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { type GoalType, MAX_MONTHS } from '@autoinvest/core/advice/goal'
import { addDays, addMonths } from '@autoinvest/core/calendar/days'

import { Button } from '@/components/common/button'
import { ChoiceChips } from '@/components/common/chips'
import { DateField } from '@/components/common/date-field'
import { Column } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { TextField } from '@/components/common/text-field'
import { useAdvice } from '@/hooks/data/use-advice'
import { useGoalWords } from '@/hooks/use-goal-words'
import { groupAsTyped } from '@/lib/utils/keypad'

import { StepHeading } from '../step-heading'
import type { StepProps } from './props'
import { TargetHelp } from './target-help'

const USUAL_YEARS: Record<GoalType, number[]> = {
  reserve: [2, 3, 5],
  house: [5, 10, 15],
  retirement: [10, 20, 30],
  other: [3, 5, 10],
}

export function TargetStep({
  title,
  progress,
  form,
  draft,
  onChange,
  onNext,
}: StepProps): ReactElement {
  const { t } = useTranslation(['goals', 'common'])
  const words = useGoalWords()
  const { today } = useAdvice().terms
  const { control } = form
  const { errors } = useFormState({ control })
  const setDate = (targetDate: string): void => onChange({ targetDate })

  return (
    <Page
      title={title}
      plain
      footer={<Button label={t('common:continue')} onPress={onNext} />}
    >
      <Section gap="xl">
        {progress}
        <StepHeading title={t('target.title')} lead={t('target.lead')} />
        <TextField
          control={control}
          name="name"
          label={t('target.name')}
          onChangeText={name => onChange({ name })}
          onSubmit={onNext}
        />
        <Column>
          <TextField
            control={control}
            name="targetAmount"
            label={t('target.amount')}
            kind="number"
            suffix="Kč"
            onChangeText={text =>
              onChange({ targetAmount: groupAsTyped(draft.targetAmount, text) })
            }
            onSubmit={onNext}
          />
          {draft.type !== 'other' && (
            <TargetHelp
              type={draft.type}
              onTarget={targetAmount => onChange({ targetAmount })}
            />
          )}
        </Column>
        <Column gap="xs">
          <DateField
            label={t('target.date')}
            error={errors.targetDate?.message}
            value={draft.targetDate}
            min={addDays(today, 1)}
            max={addMonths(today, MAX_MONTHS)}
            onChange={setDate}
          />
          <ChoiceChips
            label={t('summary.targetDate')}
            options={[
              { value: '', label: t('target.noDate') },
              ...USUAL_YEARS[draft.type].map(years => ({
                value: addMonths(today, years * 12),
                label: t('target.in', { time: words.duration(years * 12) }),
              })),
            ]}
            value={draft.targetDate}
            onChange={setDate}
          />
        </Column>
      </Section>
    </Page>
  )
}
