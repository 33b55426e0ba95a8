import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import {
  type Answers,
  contradictionsIn,
  type Question,
  questionsBehind,
} from '@autoinvest/core/advice/questionnaire'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Column } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { StepHeading } from '@/components/goals/step-heading'

import { answerKey } from './question-step'

interface Props {
  answers: Answers
  onChange: (question: Question) => void
  onKeep: () => void
}

export function SecondLookStep({
  answers,
  onChange,
  onKeep,
}: Props): ReactElement {
  const { t } = useTranslation('questionnaire')
  return (
    <Page
      title={t('title')}
      plain
      footer={
        <Button label={t('secondLook.keep')} variant="quiet" onPress={onKeep} />
      }
    >
      <Section gap="xl">
        <StepHeading
          title={t('secondLook.title')}
          lead={t('secondLook.lead')}
        />
        {contradictionsIn(answers).map(contradiction => (
          <Column key={contradiction} gap="xs">
            <Banner tone="warning" message={t(`secondLook.${contradiction}`)} />
            {questionsBehind(contradiction).map(question => (
              <ListRow
                key={question}
                icon="edit"
                label={t(answerKey(question, answers[question]))}
                hint={t(`questions.${question}.text`)}
                onPress={() => onChange(question)}
              />
            ))}
          </Column>
        ))}
      </Section>
    </Page>
  )
}
