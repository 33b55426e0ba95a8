import {
  addDays,
  type Day,
  dayInMonth,
  monthOf,
  shiftMonth,
} from '../calendar/days.ts'
import { type Money } from '../money/amounts.ts'
import { max, min } from '../money/decimal.ts'
import { sharePayment, type Taker } from '../portfolio/sharing.ts'
import { estimated, inCrowns, MAX_MONTHS } from './goal.ts'
import {
  type ExpectedPayments,
  monthlyTotal,
  type RegularPayment,
  TIMES_A_YEAR,
} from './payments.ts'

/** A goal with a share, and what its own plans will bring it. */
export interface Sharer extends Taker {
  own: ExpectedPayments
}

const dueAfter = (plan: RegularPayment, count: number): Day =>
  plan.frequency === 'weekly'
    ? addDays(plan.nextOn, 7 * count)
    : dayInMonth(shiftMonth(monthOf(plan.nextOn), count), plan.dayOfPeriod)

/** Adds instalments to a goal's, as a longer run of the last ones if they are alike. */
function extend(
  runs: RegularPayment[],
  run: RegularPayment,
  previousOn: Day
): void {
  if (run.amount <= 0) return
  const before = runs.find(
    ({ amount, lastOn, when }) =>
      lastOn === previousOn &&
      amount === run.amount &&
      (when === 'ifShort') === (run.when === 'ifShort')
  )
  if (before) before.lastOn = run.lastOn
  else runs.push(run)
}

/** Plays a plan's instalments at today's values. Those that are alike go in one step. */
function runsOf(
  plan: RegularPayment,
  goals: (Taker & { ownEach: Money })[]
): RegularPayment[][] {
  const amount = estimated(plan.amount)
  const horizon = Math.ceil((MAX_MONTHS / 12) * TIMES_A_YEAR[plan.frequency])
  const runs = goals.map((): RegularPayment[] => [])
  for (let done = 0; done < horizon;) {
    const parts = sharePayment(amount, goals).map(part => part.amount)
    const alike = goals.reduce(
      (least, { lacks, ownEach }, at) => {
        const each = parts[at]! + ownEach
        const isFilling = lacks !== null && lacks >= 100n && each > 0n
        return isFilling ? min(least, max(1n, lacks / each)) : least
      },
      BigInt(horizon - done)
    )
    const end = done + Number(alike)
    const run = {
      ...plan,
      nextOn: dueAfter(plan, done),
      lastOn: end < horizon ? dueAfter(plan, end - 1) : undefined,
    }
    const previousOn = dueAfter(plan, done - 1)
    goals.forEach((goal, at) => {
      const got = inCrowns(parts[at]!)
      const when = done > 0 ? 'later' : undefined
      extend(runs[at]!, { ...run, amount: got, when }, previousOn)
      if (goal.lacks === null || goal.lacks > parts[at]! + 100n) return
      const ifShort = sharePayment(
        amount,
        goals.with(at, { ...goal, lacks: null })
      )
      const more = inCrowns(ifShort[at]!.amount) - got
      extend(runs[at]!, { ...run, amount: more, when: 'ifShort' }, previousOn)
    })
    goals.forEach((goal, at) => {
      if (goal.lacks !== null) goal.lacks -= alike * (parts[at]! + goal.ownEach)
    })
    done = end
  }
  return runs
}

/**
 * What each goal can expect of the plans for all goals: its share until it is
 * full, and the overflow of those that fill before it. Growth is left out, so
 * overflow is never promised too early.
 */
export function sharedExpectations(
  { regular, onTheWay }: ExpectedPayments,
  goals: readonly Sharer[]
): ExpectedPayments[] {
  const coming = sharePayment(estimated(onTheWay), goals)
  const yearly = (plan: RegularPayment): number =>
    plan.amount * TIMES_A_YEAR[plan.frequency]
  const total = regular.reduce((sum, plan) => sum + yearly(plan), 0)
  // Several plans fill the goals side by side, each its own part of them.
  const byPlan = regular.map(plan => {
    const part = yearly(plan) / total
    const months = 12 / TIMES_A_YEAR[plan.frequency]
    return runsOf(
      plan,
      goals.map(({ lacks, own, ...goal }, at) => ({
        ...goal,
        lacks:
          lacks === null
            ? null
            : estimated(
                Math.floor(
                  (inCrowns(lacks - coming[at]!.amount) - own.onTheWay) * part
                )
              ),
        ownEach: estimated(monthlyTotal(own.regular) * months * part),
      }))
    )
  })
  return goals.map((_, at) => ({
    regular: byPlan.flatMap(runs => runs[at]!),
    onTheWay: inCrowns(coming[at]!.amount),
  }))
}
