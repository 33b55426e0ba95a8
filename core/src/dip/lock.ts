import { addMonths, type Day } from '../calendar/days.ts'

const LEAST_MONTHS = 120
const LEAST_AGE = 60

/** The contract that a goal was made under. The goal stays tied to it for good. */
export interface DipTie {
  id: string
  /** Null until her identity is approved, since it depends on her age. */
  unlocksOn: Day | null
  endedOn: Day | null
}

interface Tied {
  dip: DipTie | null
}

/** Whatever her age, it unlocks no sooner. */
export const earliestUnlock = (openedOn: Day): Day =>
  addMonths(openedOn, LEAST_MONTHS)

export function unlockDay(openedOn: Day, birthYear: number): Day {
  const byAge = `${birthYear + LEAST_AGE}-01-01`
  const byTime = earliestUnlock(openedOn)
  return byAge > byTime ? byAge : byTime
}

/** Its deposits are contributions. */
export const isInDip = ({ dip }: Tied): boolean => !!dip && !dip.endedOn

/** She can take money out of it only by ending the whole contract. */
export function isLocked(goal: Tied, day: Day): boolean {
  if (!isInDip(goal)) return false
  const { unlocksOn } = goal.dip!
  return unlocksOn === null || day < unlocksOn
}

/** A contract's lots stay apart even once it has unlocked or ended, so no units may cross. */
export const onOneSide = (a: Tied, b: Tied): boolean => a.dip?.id === b.dip?.id
