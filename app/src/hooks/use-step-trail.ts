import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'

import { isGoingBack } from './use-go'

export interface StepTrail<Step> {
  step: Step
  isFirst: boolean
  /** Goes on to a step, or back to it if it is on the way here. */
  visit: (step: Step) => void
}

/** The steps of one screen. Every kind of Back retraces them before it leaves. */
export function useStepTrail<Step>(first: Step): StepTrail<Step> {
  const navigation = useNavigation()
  const [trail, setTrail] = useState([first])
  const isFirst = trail.length === 1

  usePreventRemove(!isFirst, ({ data: { action } }) => {
    if (isGoingBack(action)) setTrail(trail.slice(0, -1))
    else navigation.dispatch(action)
  })

  return {
    step: trail.at(-1)!,
    isFirst,
    visit: step =>
      setTrail(steps =>
        steps.includes(step)
          ? steps.slice(0, steps.indexOf(step) + 1)
          : [...steps, step]
      ),
  }
}
