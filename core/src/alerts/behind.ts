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
