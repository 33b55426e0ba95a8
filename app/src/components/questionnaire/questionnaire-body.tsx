import { useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'

import {
  type Answers,
  contradictionsIn,
  nameAnswers,
  type Question,
  QUESTIONS,
} from '@autoinvest/core/advice/questionnaire'

import { LeaveGuard } from '@/components/common/confirm-dialog'
import { useDraft } from '@/hooks/use-draft'
import { type VisitedSteps, useVisitedSteps } from '@/hooks/use-visited-steps'
import { questionnaireQuery } from '@/lib/queries/goals'

import { QuestionStep } from './question-step'
import { ResultStep } from './result-step'
import { SecondLookStep } from './second-look-step'

const DRAFT = 'questionnaire'

type Step = Question | `again:${Question}` | 'secondLook' | 'result'

export function QuestionnaireBody(): ReactElement {
  const { data: saved } = useSuspenseQuery(questionnaireQuery)
  const [isRetake] = useState(saved.riskScore !== null)
  const [firstGiven] = useState<Partial<Answers>>(
    nameAnswers(saved.answers) ?? {}
  )
  const [given, setGiven] = useDraft(DRAFT, firstGiven)
  const { stepBack, ...visited } = useVisitedSteps<Step>(QUESTIONS[0]!, DRAFT)
  return (
    <>
      <CurrentStep {...visited} {...{ given, setGiven, isRetake }} />
      <LeaveGuard
        unsaved={QUESTIONS.some(name => given[name] !== firstGiven[name])}
        stepBack={stepBack}
      />
    </>
  )
}

interface StepProps extends VisitedSteps<Step> {
  given: Partial<Answers>
  setGiven: (answers: Partial<Answers>) => void
  isRetake: boolean
}

function CurrentStep({
  step,
  visit,
  given,
  setGiven,
  isRetake,
}: StepProps): ReactElement {
  // Both are reached only once every question has an answer.
  if (step === 'result')
    return <ResultStep answers={given as Answers} isRetake={isRetake} />
  if (step === 'secondLook') {
    return (
      <SecondLookStep
        answers={given as Answers}
        onChange={question => visit(`again:${question}`)}
        onKeep={() => visit('result')}
      />
    )
  }

  const question = step.replace('again:', '') as Question
  function answer(value: number): void {
    const answers = { ...given, [question]: value }
    setGiven(answers)
    const next =
      step === question ? QUESTIONS[QUESTIONS.indexOf(question) + 1] : undefined
    visit(
      next ??
        (contradictionsIn(answers as Answers).length > 0
          ? 'secondLook'
          : 'result')
    )
  }
  return (
    <QuestionStep
      key={step}
      question={question}
      value={given[question]}
      onAnswer={answer}
    />
  )
}
