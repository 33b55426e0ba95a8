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
import { QuestionStep } from '@/components/questionnaire/question-step'
import { ResultStep } from '@/components/questionnaire/result-step'
import { SecondLookStep } from '@/components/questionnaire/second-look-step'
import { type VisitedSteps, useVisitedSteps } from '@/hooks/use-visited-steps'
import { questionnaireQuery } from '@/lib/queries/goals'

type Step = Question | `again:${Question}` | 'secondLook' | 'result'

export default function Questionnaire(): ReactElement {
  const { data: saved } = useSuspenseQuery(questionnaireQuery)
  const [isRetake] = useState(saved.riskScore !== null)
  const [given, setGiven] = useState<Partial<Answers>>(
    nameAnswers(saved.answers) ?? {}
  )
  const [firstGiven] = useState(given)
  const { stepBack, ...visited } = useVisitedSteps<Step>(QUESTIONS[0]!)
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
