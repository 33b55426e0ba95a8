import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  answersTo,
  type Question,
  QUESTIONS,
} from '@autoinvest/core/advice/questionnaire'

import { Banner } from '@/components/common/banner'
import { ChoiceRows } from '@/components/common/choices'
import { Column } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { ShareBar } from '@/components/common/share-bar'
import { Text } from '@/components/common/text'
import { StepHeading } from '@/components/goals/step-heading'

/** Long enough to see the tick, and for a double tap to land on the same question. */
const PAUSE_MS = 250

/** Every question has a first answer, which stands for the others' type. */
export const answerKey = (
  question: Question,
  answer: number
): `questions.${Question}.1` => `questions.${question}.${answer as 1}`

interface Props {
  question: Question
  value?: number
  onAnswer: (answer: number) => void
}

export function QuestionStep({
  question,
  value,
  onAnswer,
}: Props): ReactElement {
  const { t } = useTranslation('questionnaire')
  const [picked, setPicked] = useState<number>()
  const moveOn = useEffectEvent(onAnswer)
  const number = QUESTIONS.indexOf(question) + 1
  const text = t(`questions.${question}.text`)

  useEffect(() => {
    if (!picked) return
    const timer = setTimeout(() => moveOn(picked), PAUSE_MS)
    return () => clearTimeout(timer)
  }, [picked])

  return (
    <Page title={t('title')} plain>
      <Section gap="xl">
        <Column gap="sm">
          <Text variant="label" color="secondary">
            {t('progress', { number, total: QUESTIONS.length })}
          </Text>
          <ShareBar share={number / QUESTIONS.length} />
        </Column>
        <StepHeading
          title={text}
          lead={number === 1 ? t('intro') : undefined}
        />
        <ChoiceRows
          label={text}
          options={answersTo(question).map(answer => ({
            value: answer,
            label: t(answerKey(question, answer)),
          }))}
          value={picked ?? value}
          onChange={setPicked}
        />
        <Banner
          tone="neutral"
          icon="help"
          title={t('whyWeAsk')}
          message={t(`questions.${question}.why`)}
        />
      </Section>
    </Page>
  )
}
