import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { GoalDetail, NewGoal } from '@autoinvest/contract/goals'
import type { Saver } from '@autoinvest/core/advice/recommendation'

import { LeaveGuard } from '@/components/common/confirm-dialog'
import { StepProgress } from '@/components/common/steps'
import { useAdvice } from '@/hooks/data/use-advice'
import { useProposal } from '@/hooks/data/use-proposal'
import { useGo } from '@/hooks/use-go'
import { useIdempotencyKey } from '@/hooks/use-idempotency-key'
import { useVisitedSteps } from '@/hooks/use-visited-steps'
import { useAppDispatch } from '@/hooks/use-store'
import { useZodForm } from '@/hooks/use-zod-form'
import { createGoal, editGoal } from '@/lib/api/goals'
import { queryClient, refreshAll } from '@/lib/queries/client'
import { goalQuery } from '@/lib/queries/goals'
import { toast } from '@/lib/toast'
import { type Draft, draftSchema } from '@/lib/utils/goal-draft'
import { amountsPlanned } from '@/store/slices/planned'

import { AmountsStep } from './amounts-step'
import { PlanStep } from './plan-step'
import type { Step } from './props'
import { PurposeStep } from './purpose-step'
import { ReviewStep } from './review-step'
import { TargetStep } from './target-step'

/** A new goal's steps in order, each with the fields that must be right to leave it. */
const FIELDS: Record<Exclude<Step, 'review'>, (keyof Draft)[]> = {
  purpose: [],
  target: ['name', 'targetAmount', 'targetDate'],
  amounts: ['monthly', 'initial'],
  plan: [],
}
const STEPS = Object.keys(FIELDS) as (keyof typeof FIELDS)[]

interface Props {
  saver: Saver
  start: Draft
  firstStep: Step
  /** The goal that is being edited. */
  goal?: GoalDetail
}

/** One form behind all the steps, so going back loses nothing. */
export function Flow({ saver, start, firstStep, goal }: Props): ReactElement {
  const { t } = useTranslation('goals')
  const go = useGo()
  const dispatch = useAppDispatch()
  const { keyFor } = useIdempotencyKey()
  const { today } = useAdvice().terms
  const { step, visit, stepBack } = useVisitedSteps(firstStep)
  const form = useZodForm(draftSchema(today, goal?.targetDate), start)
  const draft = useWatch({ control: form.control }) as Draft
  const proposal = useProposal(draft, saver, goal)
  const { initial, monthly, ...choice } = proposal.choice

  const position = STEPS.findIndex(other => other === step)

  const save = useMutation({
    mutationFn: (wanted: NewGoal) =>
      goal ? editGoal(goal.id, wanted) : createGoal(wanted, keyFor(wanted)),
    onSuccess: saved => {
      const goalId = saved.id
      queryClient.setQueryData(goalQuery(goalId).queryKey, saved)
      void refreshAll()
      toast.hide()
      if (!goal) {
        dispatch(amountsPlanned({ goalId, initial, monthly }))
        return go.replace('GoalDetail', { goalId })
      }
      toast.success(t('flow.changesSaved'))
      go.backTo('GoalDetail', { goalId })
    },
  })

  function onChange(changes: Partial<Draft>): void {
    for (const [field, value] of Object.entries(changes) as [
      keyof Draft,
      never,
    ][]) {
      // A half-typed amount is no mistake yet, but a mended one is cleared at once.
      form.setValue(field, value, {
        shouldDirty: true,
        shouldValidate: form.getFieldState(field).invalid,
      })
    }
  }

  async function onNext(): Promise<void> {
    const fields = FIELDS[STEPS[position]!]
    if (
      fields.length > 0 &&
      !(await form.trigger(fields, { shouldFocus: true }))
    )
      return
    const next = STEPS[position + 1]!
    visit(goal && next === 'amounts' ? 'plan' : next)
  }

  const onSave = form.handleSubmit(
    ({ name }) => save.mutate({ ...choice, name }),
    errors =>
      visit(STEPS.find(other => FIELDS[other].some(field => errors[field]))!)
  )

  const title = t(goal ? 'flow.editTitle' : 'flow.newTitle')
  const progress = goal ? null : (
    <StepProgress step={position + 1} count={STEPS.indexOf('plan')} />
  )
  const props = { title, progress, form, draft, onChange, onNext }
  const saving = {
    busy: save.isPending || save.isSuccess,
    error: save.error,
    onSave,
  }
  const worked = { title, proposal, saving, name: draft.name.trim() }

  return (
    <>
      {step === 'purpose' && <PurposeStep {...props} isEdit={!!goal} />}
      {step === 'target' && <TargetStep {...props} />}
      {step === 'amounts' && <AmountsStep {...props} proposal={proposal} />}
      {step === 'plan' && (
        <PlanStep {...worked} goal={goal} onChange={onChange} onVisit={visit} />
      )}
      {step === 'review' && goal && <ReviewStep {...worked} goal={goal} />}
      <LeaveGuard unsaved={form.formState.isDirty} stepBack={stepBack} />
    </>
  )
}
