import { CROWN, type Money, type Share, WHOLE } from '../money/amounts.ts'
import { max, sumBy } from '../money/decimal.ts'
import { split } from '../money/split.ts'

/** A goal as a payment for all goals sees it. */
export interface Taker {
  share: Share
  /** What it lacks of its target. Null with no target: it is never full. */
  lacks: Money | null
  /** It takes its own share at most, unless it is the only goal. */
  ownShareOnly?: boolean
}

export const PART_CAUSES = [
  'share',
  /** Its share, and some of what full goals did not take. */
  'overflow',
  /** Only what it still lacked. */
  'filled',
  'full',
  /** Every goal was full, so what remained followed the shares. */
  'all_full',
] as const
export type PartCause = (typeof PART_CAUSES)[number]

export interface Portion {
  amount: Money
  why: PartCause
}

/** In whole crowns. */
interface Cup {
  share: Share
  own: bigint
  room: bigint | null
  got: bigint
  isFull: boolean
  takesRest: boolean
}

const byShares = (total: bigint, cups: { share: Share }[]): bigint[] =>
  split(
    total,
    cups.map(cup => cup.share)
  )

/** Brings shares back to a whole once some goals have left. */
export function sharesTakenOver(
  goals: readonly Omit<Taker, 'lacks'>[]
): Share[] {
  const free = goals.filter(goal => !goal.ownShareOnly)
  const heirs = free.length > 0 ? free : [...goals]
  if (heirs.length === 0) return []
  const kept = sumBy(goals, goal => (heirs.includes(goal) ? 0n : goal.share))
  const scaled = byShares(WHOLE - kept, heirs)
  return goals.map(goal => scaled[heirs.indexOf(goal)] ?? goal.share)
}

/** Fills cups in proportion, the overflow again and again. Gives what none had room for. */
function pour(total: bigint, cups: Cup[]): bigint {
  if (cups.length === 0) return total
  const parts = byShares(total, cups)
  const brimming = cups.filter(
    ({ room }, at) => room !== null && parts[at]! > room
  )
  if (brimming.length === 0) {
    cups.forEach((cup, at) => (cup.got = parts[at]!))
    return 0n
  }
  for (const cup of brimming) cup.got = cup.room!
  return pour(
    total - sumBy(brimming, cup => cup.got),
    cups.filter(cup => !brimming.includes(cup))
  )
}

function causeOf({ own, room, got, isFull }: Cup): PartCause {
  if (room !== null && got > room) return 'all_full'
  if (isFull) return 'full'
  if (got === room && got < own) return 'filled'
  // Rounding alone may add a crown.
  return got > own + 1n ? 'overflow' : 'share'
}

/** Divides a payment of whole crowns among goals, one at least. The parts sum to it exactly. */
export function sharePayment(
  amount: Money,
  goals: readonly Taker[]
): Portion[] {
  const total = amount / CROWN
  const own = byShares(total, [...goals])
  const cups = goals.map(({ share, lacks, ownShareOnly }, at): Cup => {
    const room = lacks === null ? null : max(0n, lacks) / CROWN
    const isHeldToShare = ownShareOnly && (room === null || room > own[at]!)
    return {
      share,
      own: own[at]!,
      room: isHeldToShare ? own[at]! : room,
      got: 0n,
      isFull: room === 0n,
      takesRest: !ownShareOnly,
    }
  })
  const rest = pour(total, cups)
  const free = cups.filter(cup => cup.takesRest)
  const last = free.length > 0 ? free : cups
  byShares(rest, last).forEach((part, at) => (last[at]!.got += part))
  return cups.map(cup => ({ amount: cup.got * CROWN, why: causeOf(cup) }))
}
