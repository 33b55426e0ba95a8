import { type ReactElement, useState } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { fixesOf } from '@autoinvest/core/advice/fixes'

import { AmountEntry } from '@/components/common/amount-entry'
import { Button } from '@/components/common/button'
import { ChoiceChips, Toggle } from '@/components/common/chips'
import { Row } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { useAdvice } from '@/hooks/data/use-advice'
import type { Proposal } from '@/hooks/data/use-proposal'
import { useGoalWords } from '@/hooks/use-goal-words'
import { typed } from '@/lib/utils/goal-draft'

import { StepHeading } from '../step-heading'
import type { StepProps } from './props'

const USUAL = {
  monthly: [0, 500, 2000, 5000],
  initial: [0, 1000, 10_000, 50_000],
}
const FIELDS = ['monthly', 'initial'] as const

export function AmountsStep({
  title,
  progress,
  form,
  draft,
  onChange,
  onNext,
  proposal: { plan, choice },
}: StepProps & { proposal: Proposal }): ReactElement {
  const { t } = useTranslation('goals')
  const words = useGoalWords()
  const { errors } = useFormState({ control: form.control })
  const [field, setField] = useState<(typeof FIELDS)[number]>('monthly')
  const { outlook } = plan
  const { terms, modelFor } = useAdvice()
  // Worked out from nothing, so that it stays on offer whatever she types.
  const needed =
    field === 'monthly' &&
    fixesOf({ ...choice, monthly: 0 }, modelFor(choice), terms)?.monthly
  const usual = USUAL[field].map(amount => ({
    value: typed(amount),
    label: amount ? words.crowns(amount) : t('amounts.nothing'),
  }))
  const options = needed
    ? [
        ...usual.filter(({ value }) => value !== typed(needed)).slice(0, 2),
        {
          value: typed(needed),
          label: t('amounts.needed', { amount: words.crowns(needed) }),
        },
      ]
    : usual
  const setAmount = (text: string): void => onChange({ [field]: text })

  async function next(): Promise<void> {
    await onNext()
    setField(FIELDS.find(name => form.getFieldState(name).invalid) ?? field)
  }

  return (
    <Page
      title={title}
      plain
      footer={<Button label={t('flow.showPlan')} onPress={next} />}
    >
      <Section>
        {progress}
        <StepHeading title={t('amounts.title')} lead={t('amounts.lead')} />
        <Toggle
          label={t('amounts.title')}
          options={FIELDS.map(name => ({
            value: name,
            label: t(`amounts.${name}.tab`),
            icon: name === 'monthly' ? 'repeat' : 'wallet',
          }))}
          value={field}
          onChange={setField}
        />
        <AmountEntry
          key={field}
          label={t(`amounts.${field}.label`)}
          hint={
            outlook.paidIn > 0 && outlook.month > 0
              ? t('amounts.glimpse', {
                  time: words.duration(outlook.month),
                  amount: words.about(outlook.middle),
                })
              : t('amounts.from')
          }
          error={errors[field]?.message}
          value={draft[field]}
          onChange={setAmount}
          onSubmit={next}
        >
          <Row justify="center">
            <ChoiceChips
              label={t('amounts.usual')}
              options={options}
              value={draft[field]}
              onChange={setAmount}
            />
          </Row>
        </AmountEntry>
      </Section>
    </Page>
  )
}
