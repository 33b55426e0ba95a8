import { usePrefetchQuery, useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { tenthsOf } from '@autoinvest/core/advice/mix'
import { recommend, type Saver } from '@autoinvest/core/advice/recommendation'

import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { useAdvice } from '@/hooks/data/use-advice'
import { useGo } from '@/hooks/use-go'
import { dipOfferQuery } from '@/lib/queries/dip'
import { goalQuery, goalsQuery } from '@/lib/queries/goals'
import { draftOf, typed } from '@/lib/utils/goal-draft'

import { Flow } from './flow'

const USUAL_MONTHLY = 1000

interface Props {
  goalId?: string
  targetDate?: string
  targetAmount?: string
  crownShare?: string
}

export function FlowBody({ goalId, ...suggested }: Props): ReactElement {
  const { saver } = useAdvice()
  if (!saver) return <QuestionnaireFirst />
  if (goalId) return <Edit key={goalId} {...{ goalId, saver, suggested }} />
  return <New saver={saver} />
}

function New({ saver }: { saver: Saver }): ReactElement {
  const { models, terms } = useAdvice()
  // The DIP's step reads her goals.
  usePrefetchQuery(goalsQuery)
  const { data: dipOffer } = useSuspenseQuery(dipOfferQuery)
  const { family } = recommend(
    { type: 'other', targetDate: null },
    saver,
    models,
    terms.today
  )
  return (
    <Flow
      saver={saver}
      dipOffer={dipOffer}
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
        crownTenths: null,
        dip: null,
        replaces: false,
      }}
    />
  )
}

interface EditProps {
  goalId: string
  saver: Saver
  suggested: Omit<Props, 'goalId'>
}

function Edit({ goalId, saver, suggested }: EditProps): ReactElement {
  const { data: goal } = useSuspenseQuery(goalQuery(goalId))
  const { targetDate, targetAmount, crownShare = '' } = suggested
  const crownTenths = tenthsOf(crownShare)
  const fix = {
    ...(targetDate && { targetDate }),
    ...(targetAmount && { targetAmount: typed(targetAmount) }),
    ...(crownTenths !== null && { crownTenths }),
  }
  return (
    <Flow
      {...{ saver, goal }}
      start={draftOf(goal)}
      suggested={Object.keys(fix).length > 0 ? fix : undefined}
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
