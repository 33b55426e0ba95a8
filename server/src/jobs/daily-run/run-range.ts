import { type Day, monthOf } from '@autoinvest/core/calendar/days'
import { netDeposits } from '@autoinvest/core/ledger/balances'
import type { Money } from '@autoinvest/core/money/amounts'
import { fallSteps, type MonthSoFar } from '@autoinvest/core/portfolio/fall'
import { concernsAll, valueIfQuiet } from '@autoinvest/core/portfolio/quiet'

import type { Context } from '../../context.ts'
import {
  countDue,
  glanceAt,
  type GoalGlance,
  type Spread,
} from '../../features/books/glance.ts'
import type { ClientRange } from '../../features/books/load.ts'
import { type RunMarket, thawMarket } from '../../features/market/run-market.ts'
import { type Notice, notify } from '../../features/messages/notices/notify.ts'
import type { Run } from './open-day.ts'
import { type Done, runBooks } from './run-books.ts'

export interface Tally {
  goals: number
  fills: number
  orders: number
}

/** A goal at the end of the day, whether it was quiet or not. */
interface Valued extends MonthSoFar {
  userId: string
}

export function fallNotices(goals: Valued[], day: Day): Notice[] {
  const month = monthOf(day)
  const notices: Notice[] = []
  for (const [userId, own] of Map.groupBy(goals, goal => goal.userId)) {
    const steps = fallSteps(own)
    if (steps > 0)
      notices.push({
        kind: 'fall',
        userId,
        key: `${month}/${steps}`,
        month,
        percent: String(steps * 10),
      })
  }
  return notices
}

function quietValue(
  goal: GoalGlance,
  day: Day,
  { quotes, rules, targetFor }: RunMarket
): Money | null {
  try {
    return valueIfQuiet(goal, { day, quotes, target: targetFor(goal) }, rules)
  } catch {
    // The full run meets the same error, and records it as this goal's failure.
    return null
  }
}

/** Tells the goals that a day leaves alone from those that it has work for. */
export function sortOut(
  goals: GoalGlance[],
  { day, market, catalogue }: Run
): { quiet: Valued[]; busyIds: string[] } {
  const thawed = thawMarket(day, market, catalogue)
  const [quiet, busyIds]: [Valued[], string[]] = [[], []]
  for (const goal of goals) {
    if (goal.valuedOn >= day) continue
    const value = quietValue(goal, day, thawed)
    if (value === null) busyIds.push(goal.goalId)
    else quiet.push({ userId: goal.userId, month: goal, value })
  }
  return { quiet, busyIds }
}

/** Takes one range of clients through a day. Only the goals that have work are locked and written. */
export async function runRange(
  ctx: Context,
  run: Run & { spreads: Spread[] },
  range: ClientRange
): Promise<Tally> {
  const { day } = run
  let valued: Valued[] = []
  let done: Done[] = []
  let unread = 0
  if (concernsAll(day, thawMarket(day, run.market, run.catalogue).rules)) {
    done = await runBooks(ctx, run, range)
  } else {
    const due = await countDue(ctx.db, range, day)
    const glances = await glanceAt(ctx.db, range, run.spreads)
    const { quiet, busyIds } = sortOut(glances, run)
    valued = quiet
    unread = due - quiet.length - busyIds.length
    if (busyIds.length > 0)
      done = await runBooks(ctx, run, { goalIds: busyIds })
  }
  for (const {
    goal: { userId, book },
  } of done)
    valued.push({ userId, month: book, value: book.gain + netDeposits(book) })
  await notify(ctx, fallNotices(valued, day))

  const orders = done.flatMap(({ changes }) => [...changes.orders])
  const count = (status: string): number =>
    orders.filter(order => order.status === status).length
  return {
    goals: valued.length + unread,
    fills: count('filled'),
    orders: count('open'),
  }
}
