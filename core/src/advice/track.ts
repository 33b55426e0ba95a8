import type { Model } from '../portfolio/fund.ts'
import { dateHasCome } from './goal.ts'
import { courseOf, type Terms, type Wish } from './plan.ts'
import { chanceOf } from './projection.ts'

export const TRACKS = [
  'notStarted',
  'reached',
  'onTrack',
  'uncertain',
  'offTrack',
  'datePassed',
] as const
export type Track = (typeof TRACKS)[number]

/** Below the fixes' aim, so that an ordinary wobble does not undo a fix. */
export const ON_TRACK = 0.65
const OFF_TRACK = 0.35

/** How a goal stands, from its value and plans. Null with nothing to aim at. */
export function trackOf(wish: Wish, model: Model, terms: Terms): Track | null {
  const { regular, onTheWay } = wish.expected
  if (wish.initial + onTheWay === 0 && regular.length === 0) return 'notStarted'
  if (wish.targetAmount === null) return null
  if (wish.initial >= wish.targetAmount) return 'reached'
  if (dateHasCome(wish, terms.today)) return 'datePassed'
  const chance = chanceOf(courseOf(wish, model, terms), wish.targetAmount)
  if (chance >= ON_TRACK) return 'onTrack'
  return chance >= OFF_TRACK ? 'uncertain' : 'offTrack'
}
