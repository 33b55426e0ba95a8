import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { DipOffer } from '@autoinvest/contract/dip'
import type { GoalDetail } from '@autoinvest/contract/goals'
import type { Saver } from '@autoinvest/core/advice/recommendation'

import { LeaveGuard } from '@/components/common/confirm-dialog'
import { StepProgress } from '@/components/common/steps'
import { PlanDipSection } from '@/components/dip/plan-dip-section'
import { useAdvice } from '@/hooks/data/use-advice'
import { useProposal } from '@/hooks/data/use-proposal'
import { useSaveGoal } from '@/hooks/data/use-save-goal'
import { useDraft } from '@/hooks/use-draft'
import { useVisitedSteps } from '@/hooks/use-visited-steps'
import { useZodForm } from '@/hooks/use-zod-form'
import { type Draft, draftSchema } from '@/lib/utils/goal-draft'

import { AmountsStep } from './amounts-step'
import { CrownsStep } from './crowns-step'
import { DipStep } from './dip-step'
import { PlanStep } from './plan-step'
import type { Step } from './props'
import { PurposeStep } from './purpose-step'
import { ReviewStep } from './review-step'
import { TargetStep } from './target-step'

/** A new goal's steps in order, each with the fields that must be right to leave it. */
const FIELDS: Record<
  Exclude<Step, 'dip' | 'crowns' | 'review'>,
  (keyof Draft)[]
> = {
  purpose: [],
  target: ['name', 'targetAmount', 'targetDate'],
  amounts: ['monthly', 'initial'],
  plan: [],
}
const STEPS = Object.keys(FIELDS) as (keyof typeof FIELDS)[]

interface Props {
  saver: Saver
  /** A new goal's defaults, or the goal as it is saved now. */
  start: Draft
  /** A fix to review at once. */
  suggested?: Partial<Draft>
  /** The goal that is being edited. */
  goal?: GoalDetail
  /** For a new goal. */
  dipOffer?: DipOffer
}

/**
 * Only what she has changed is kept. It outlasts going back and a reload, and
 * the rest follows the saved goal, also when that is changed elsewhere.
 */
export function Flow({
  saver,
  start,
  suggested,
  goal,
  dipOffer,
}: Props): ReactElement {
  const { t } = useTranslation('goals')
  const { today } = useAdvice().terms
  const draftName = ['goal', goal?.id, ...Object.values(suggested ?? {})].join(
    ':'
  )
  const editStep = suggested ? 'review' : 'plan'
  const { step, visit, stepBack } = useVisitedSteps<Step>(
    goal ? editStep : 'purpose',
    draftName
  )
  const [changes, setChanges] = useDraft<Partial<Draft>>(
    draftName,
    suggested ?? {}
  )
  const draft = { ...start, ...changes }
  const form = useZodForm(draftSchema(today, goal?.targetDate), draft)
  const proposal = useProposal(draft, saver, goal)
  const offer = draft.type === 'retirement' ? dipOffer : undefined
  // A yes stands even if the offer is withdrawn meanwhile: the server then says so.
  const dip = !!offer && draft.dip
  const save = useSaveGoal(draftName, { ...draft, dip }, proposal.choice, goal)
  const position = STEPS.findIndex(other => other === step)

  const isFresh = !goal || draft.replaces
  const { offered } = proposal
  const afterAsking =
    isFresh && offered.advised > offered.least ? 'crowns' : 'plan'

  function onChange(asked: Partial<Draft>): void {
    // Her part in crowns was chosen for a purpose and a date, so going back to change either asks again.
    const asksAgain =
      isFresh && step !== 'plan' && ('type' in asked || 'targetDate' in asked)
    const changed = asksAgain ? { ...asked, crownTenths: null } : asked
    const entries = (part: Partial<Draft>): [keyof Draft, never][] =>
      Object.entries(part) as [keyof Draft, never][]
    setChanges(earlier =>
      Object.fromEntries(
        entries({ ...earlier, ...changed }).filter(
          ([field, value]) => value !== start[field]
        )
      )
    )
    // A half-typed amount is no mistake yet, but a mended one is cleared at once.
    for (const [field, value] of entries(changed)) {
      form.setValue(field, value, {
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
    if (next !== 'plan' && !(goal && next === 'amounts')) return visit(next)
    visit(offer?.offered || dip ? 'dip' : afterAsking)
  }

  const onSave = form.handleSubmit(
    () => save.send(),
    errors =>
      visit(STEPS.find(other => FIELDS[other].some(field => errors[field]))!)
  )

  const title = t(goal ? 'flow.editTitle' : 'flow.newTitle')
  const progress = goal ? null : (
    <StepProgress step={position + 1} count={STEPS.indexOf('plan')} />
  )
  const props = { title, progress, form, draft, onChange, onNext }
  const saving = { busy: save.busy, error: save.error, onSave }
  const worked = { title, proposal, saving, name: draft.name.trim() }

  return (
    <>
      {step === 'purpose' && <PurposeStep {...props} goal={goal} />}
      {step === 'target' && <TargetStep {...props} />}
      {step === 'amounts' && <AmountsStep {...props} proposal={proposal} />}
      {step === 'dip' && offer && (
        <DipStep
          title={title}
          offer={offer}
          wish={proposal.choice}
          chosen={draft.dip}
          onChoose={chosen => {
            setChanges(earlier => ({ ...earlier, dip: chosen }))
            visit(afterAsking)
          }}
        />
      )}
      {step === 'crowns' && (
        <CrownsStep
          title={title}
          proposal={proposal}
          chosen={draft.crownTenths}
          onChoose={crownTenths => {
            setChanges(earlier => ({ ...earlier, crownTenths }))
            visit('plan')
          }}
        />
      )}
      {step === 'plan' && (
        <PlanStep
          {...worked}
          goal={goal}
          onChange={onChange}
          onVisit={visit}
          dipTerms={
            dip && (
              <PlanDipSection
                offer={offer}
                wish={proposal.choice}
                onChange={() => visit('dip')}
              />
            )
          }
        />
      )}
      {step === 'review' && goal && <ReviewStep {...worked} goal={goal} />}
      <LeaveGuard
        unsaved={Object.keys(changes).length > 0}
        stepBack={stepBack}
      />
    </>
  )
}
