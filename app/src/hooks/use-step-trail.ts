import { useState } from 'react'

export interface StepTrail<Step> {
  step: Step
  /** Goes on to a step, or back to it if it is on the way here. */
  visit: (step: Step) => void
  /** For a `LeaveGuard`. The first step has none. */
  stepBack?: () => void
}

/** The steps of one screen, in the order in which they were visited. */
export function useStepTrail<Step>(first: Step): StepTrail<Step> {
  const [trail, setTrail] = useState([first])
  return {
    step: trail.at(-1)!,
    stepBack: trail.length > 1 ? () => setTrail(trail.slice(0, -1)) : undefined,
    visit: step =>
      setTrail(steps =>
        steps.includes(step)
          ? steps.slice(0, steps.indexOf(step) + 1)
          : [...steps, step]
      ),
  }
}
