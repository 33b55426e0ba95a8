import { fixesOf } from './fixes.ts'
import { dateHasCome } from './goal.ts'
import { courseOf, type Terms } from './plan.ts'
import { chanceOf } from './projection.ts'
import type { Prospect } from './suggested-shares.ts'

/** A little above the chance at which fixes stop, so that a wobble does not undo the move. */
const AIM = 0.77
/** Less than this many crowns to spare is not worth an offer. */
const LEAST_SPARE = 100
const STEP = 100

/** What a goal holds beyond its target. One with no target needs all that it has. */
const spareOf = ({ wish: { initial, targetAmount } }: Prospect): number =>
  targetAmount === null ? 0 : Math.floor(initial - targetAmount)

/** The crowns that would put a goal right today; 0 if it is not short. */
function shortfallOf({ wish, model }: Prospect, terms: Terms): number {
  const { targetAmount: target, initial } = wish
  if (target === null || initial >= target) return 0
  const lacks = Math.ceil(target - initial)
  if (dateHasCome(wish, terms.today)) return lacks
  if (!fixesOf(wish, model, terms)) return 0
  let [low, high] = [1, Math.ceil(lacks / STEP)]
  while (low < high) {
    const steps = Math.floor((low + high) / 2)
    const richer = { ...wish, initial: initial + steps * STEP }
    if (chanceOf(courseOf(richer, model, terms), target) >= AIM) high = steps
    else low = steps + 1
  }
  return Math.min(lacks, high * STEP)
}

/** A move to a goal that is short, from the one of the others with most to spare. */
export function moveToOffer<Goal extends Prospect>(
  short: Goal,
  others: readonly Goal[],
  terms: Terms
): { from: Goal; amount: number; isEnough: boolean } | null {
  const [from] = others.toSorted((a, b) => spareOf(b) - spareOf(a))
  if (!from || spareOf(from) < LEAST_SPARE) return null
  const needed = shortfallOf(short, terms)
  if (needed === 0) return null
  const amount = Math.min(needed, spareOf(from))
  return { from, amount, isEnough: amount === needed }
}
