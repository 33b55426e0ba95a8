import type { Outcomes } from '../advice/projection.ts'
import type { Track } from '../advice/track.ts'
import { addMonths, type Day } from '../calendar/days.ts'

/** A spell of being off track. It is `told` once it has lasted a month. */
export interface Behind {
  since: Day
  told: boolean
}

/** Once told, a spell lasts until the goal is back on track, so that a wobble starts no new one. */
export function behindAfter(
  before: Behind | null,
  track: Track | null,
  today: Day
): Behind | null {
  if (track === 'uncertain' && before?.told) return before
  if (track !== 'offTrack') return null
  const since = before?.since ?? today
  return { since, told: addMonths(since, 1) <= today }
}

/** A chance of 35 % lies 0.385 standard deviations above the middle, and 65 % as far below. */
const [NEARLY, FULLY] = [0.3, 0.45]

/** Whether a spell may have begun or ended, by one outcome in place of a whole chance. */
export function mayHaveTurned(
  told: boolean | null,
  outcomes: Outcomes,
  target: number
): boolean {
  if (told === null) return outcomes(NEARLY) < target
  return outcomes(told ? -NEARLY : FULLY) >= target
}
