import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { recommend, type Saver } from '@autoinvest/core/advice/recommendation'

import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Flow } from '@/components/goals/flow/flow'
import { useAdvice } from '@/hooks/data/use-advice'
import { useGo } from '@/hooks/use-go'
import { goalQuery } from '@/lib/queries/goals'
import { draftOf, typed } from '@/lib/utils/goal-draft'
import type { ScreenProps } from '@/types/routes'

const USUAL_MONTHLY = 1000

export default function GoalFlow({
  route,
}: ScreenProps<'GoalFlow'>): ReactElement {
  const { saver, models, terms } = useAdvice()
  const { goalId, ...suggested } = route.params ?? {}
  if (!saver) return <QuestionnaireFirst />
  if (goalId) return <Edit key={goalId} {...{ goalId, saver, suggested }} />

  const { family } = recommend(
    { type: 'other', targetDate: null },
    saver,
    models,
    terms.today
  )
  return (
    <Flow
      saver={saver}
      firstStep="purpose"
      start={{
        type: 'other',
        name: '',
        targetAmount: '',
        targetDate: '',
        initial: '',
        monthly: typed(USUAL_MONTHLY),
        riskLevel: saver.riskScore,
        family,
        brake: null,
        landing: null,
      }}
    />
  )
}

interface EditProps {
  goalId: string
  saver: Saver
  suggested: { targetDate?: string; targetAmount?: string }
}

function Edit({ goalId, saver, suggested }: EditProps): ReactElement {
  const { data: goal } = useSuspenseQuery(goalQuery(goalId))
  const { targetDate = goal.targetDate, targetAmount = goal.targetAmount } =
    suggested
  return (
    <Flow
      {...{ saver, goal }}
      firstStep={
        suggested.targetDate || suggested.targetAmount ? 'review' : 'plan'
      }
      start={draftOf({ ...goal, targetDate, targetAmount })}
    />
  )
}

function QuestionnaireFirst(): ReactElement {
  const { t } = useTranslation('goals')
  const go = useGo()
  return (
    <Page title={t('flow.newTitle')} plain>
      <Section>
        <EmptyState
          icon="clipboard"
          title={t('flow.needsQuestionnaire.title')}
          hint={t('flow.needsQuestionnaire.text')}
        >
          <Button
            label={t('flow.needsQuestionnaire.action')}
            onPress={() => go.replace('Questionnaire')}
          />
        </EmptyState>
      </Section>
    </Page>
  )
}
