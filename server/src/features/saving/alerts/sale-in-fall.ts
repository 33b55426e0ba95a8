import type { SaleInFall } from '@autoinvest/contract/algorithm'
import { madeFinal } from '@autoinvest/core/alerts/market-fall'
import {
  type Money,
  moneyText,
  parseShare,
} from '@autoinvest/core/money/amounts'
import { available, freeCash, freeLines } from '@autoinvest/core/portfolio/book'
import { hasDrifted } from '@autoinvest/core/portfolio/planner'
import { rehearseWithdrawal } from '@autoinvest/core/portfolio/rehearsal'
import { soldBy, type TaxPosition } from '@autoinvest/core/tax/position'
import { isLocked } from '@autoinvest/core/dip/lock'

import type { Context } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import { staysOpen } from '../../books/load.ts'
import type { OpenGoal } from '../../books/operate.ts'
import { DRIFT_THRESHOLD } from '../../market/trading.ts'
import { findGoal } from '../goals/store.ts'
import { currentFall } from './market.ts'

/** A sale that makes less than a fiftieth of itself final is not worth a word. */
const WORTH_SAYING = 50n
/** Another goal is offered if it makes at most a third as much final. */
const MUCH_LESS = 3n

/** What a withdrawal in a fall makes final, and the gentler ways to the same amount. */
export async function saleInFall(
  ctx: Context,
  {
    goal,
    others,
    position,
  }: { goal: OpenGoal; others: OpenGoal[]; position: TaxPosition },
  amount: Money
): Promise<SaleInFall | null> {
  const fall = await currentFall(ctx)
  if (!fall) return null
  const finalOf = (from: OpenGoal, taken: Money): Money =>
    madeFinal(
      soldBy(position, rehearseWithdrawal(from, taken).desk.changes.entries),
      fall
    )
  // Sales that are already under way are not this withdrawal's doing.
  const final = finalOf(goal, amount) - finalOf(goal, 0n)
  if (final <= 0n || final * WORTH_SAYING < amount) return null

  // Taking crowns helps only if the next run would not sell funds to refill them.
  const threshold = parseShare(await readSetting(ctx.db, DRIFT_THRESHOLD))
  const hasCrowns = ({ book, desk }: OpenGoal): boolean =>
    freeCash(book) >= amount &&
    !hasDrifted(
      freeLines(book, desk).map(line =>
        line.isin === null ? { ...line, value: line.value - amount } : line
      ),
      threshold
    )
  const [gentlest] = others
    .filter(
      other =>
        staysOpen(other) &&
        !isLocked(other, other.desk.day) &&
        available(other.book, other.desk.quotes) >= amount
    )
    .map(other => ({
      other,
      final: hasCrowns(other) ? 0n : finalOf(other, amount),
    }))
    .filter(offer => offer.final * MUCH_LESS <= final)
    .sort((a, b) => Number(a.final - b.final))
  const offered =
    gentlest && (await findGoal(ctx.db, goal.userId, gentlest.other.goalId))
  return {
    percent: fall.percent,
    finalCzk: moneyText(final),
    fromCrowns: hasCrowns(goal),
    otherGoal: offered ? { id: offered.id, name: offered.name } : null,
  }
}
