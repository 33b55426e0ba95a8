import { useDraft } from './use-draft'

export interface VisitedSteps<Step> {
  step: Step
  /** Goes on to a step, or back to it if it is on the way here. */
  visit: (step: Step) => void
  /** For a `LeaveGuard`. The first step has none. */
  stepBack?: () => void
}

/** The steps of one screen, in the order in which they were visited. */
export function useVisitedSteps<Step>(
  first: Step,
  draftName: string
): VisitedSteps<Step> {
  const [visited, setVisited] = useDraft(`${draftName}:steps`, [first])
  return {
    step: visited.at(-1)!,
    stepBack:
      visited.length > 1 ? () => setVisited(visited.slice(0, -1)) : undefined,
    visit: step =>
      setVisited(steps =>
        steps.includes(step)
          ? steps.slice(0, steps.indexOf(step) + 1)
          : [...steps, step]
      ),
  }
}
