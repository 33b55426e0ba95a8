import type { Day } from '../calendar/days.ts'
import { type Money, moneyText, unitsText } from '../money/amounts.ts'
import { abs, divideUp, max, min, sumBy } from '../money/decimal.ts'
import {
  begin,
  type Book,
  type Desk,
  end,
  freeCash,
  post,
} from '../portfolio/book.ts'
import { ACCRUAL_PER_HALER } from '../portfolio/fee.ts'
import { type Movement, takesAll } from '../portfolio/movement.ts'
import { sweepIntoClosing } from '../portfolio/raising.ts'
import { holdingValue } from '../portfolio/valuation.ts'
import type { Mend } from './mend.ts'
import type { Position, Restatement } from './restate.ts'

/** What a correction did to one goal. */
export interface PutRight {
  /** Null where only the accrued fee changed, which posts nothing. */
  movement: Movement | null
  /** To the goal's value. */
  change: Money
  /** To its accrued fee, on the accrual's scale. */
  accrued: bigint
  /** What it got in excess and no longer has. The house bears it. */
  waived: Money
}

/** Moves the accrued fee. What a later charge cannot settle is given back as crowns. */
function followFee(
  book: Book,
  wanted: bigint
): Pick<PutRight, 'accrued'> & { crowns: Money } {
  if (book.holdings.length === 0) {
    const crowns =
      wanted < 0n
        ? divideUp(-wanted, ACCRUAL_PER_HALER)
        : -wanted / ACCRUAL_PER_HALER
    return { accrued: 0n, crowns }
  }
  const below = max(0n, -(book.accrual.exact + wanted))
  const crowns = divideUp(below, ACCRUAL_PER_HALER)
  const accrued = wanted + crowns * ACCRUAL_PER_HALER
  book.accrual.exact += accrued
  book.accrual.carried += accrued
  return { accrued, crowns }
}

/** Frees up to this much of the goal's crowns, from a closing withdrawal too. */
function freeUp(book: Book, desk: Desk, wanted: Money): Money {
  const closing = book.movements.find(takesAll)
  const lacking = wanted - freeCash(book)
  if (closing && lacking > 0n) {
    closing.reserved -= min(lacking, closing.reserved)
    if (closing.status === 'ready') closing.amount = closing.reserved
    desk.changes.movements.add(closing)
  }
  return min(wanted, freeCash(book))
}

/** A sale's proceeds stay what she really got, for her taxes and for the next correction. */
function waive(restatements: readonly Restatement[], waived: Money): void {
  let left = waived
  for (const restatement of restatements) {
    const part = min(left, max(0n, -restatement.amount))
    restatement.amount += part
    left -= part
  }
}

const HOUSE_PAYS = { payer: 'house', payee: 'goal' } as const
const GOAL_PAYS = { payer: 'goal', payee: 'house' } as const

/**
 * Books one goal's part of a correction against the house. `desk.day` must be
 * the next day to be valued, and `postedOn` is when the saver sees it.
 */
export function putRight(
  book: Book,
  desk: Desk,
  { mend, postedOn }: { mend: Mend; postedOn: Day },
  positions: readonly Position[],
  restatements: readonly Restatement[]
): PutRight {
  const fee = followFee(
    book,
    sumBy(positions, position => position.accrued)
  )
  const due = sumBy(restatements, each => each.amount) + fee.crowns
  const crowns = due < 0n ? -freeUp(book, desk, -due) : due
  const waived = crowns - due
  waive(restatements, waived)
  const funds = positions
    .filter(({ believed, right }) => believed !== right)
    .map(({ isin, believed, right, keepsCost }) => {
      const units = right - believed
      const value = holdingValue({ isin, units }, desk.quotes)
      return { isin, units, value, keepsCost }
    })
  const change = sumBy(funds, fund => fund.value) + crowns
  const { accrued } = fee
  if (funds.length === 0 && crowns === 0n)
    return { movement: null, change, accrued, waived }

  const movement = begin(book, desk, {
    amount: abs(change),
    reason: {
      type: 'correction',
      cause: mend,
      change: moneyText(change),
      units: funds.map(({ isin, units }) => ({
        isin,
        units: unitsText(units),
      })),
      crowns: moneyText(crowns),
    },
  })
  // The house makes up the units' worth and they are traded for it, so a month's sum names it.
  const trade = (fund: (typeof funds)[number]): void =>
    post(book, desk, movement, {
      kind: fund.keepsCost ? 'restatement' : 'retrade',
      ...(fund.units > 0n ? GOAL_PAYS : HOUSE_PAYS),
      amount: abs(fund.value),
      isin: fund.isin,
      units: abs(fund.units),
    })
  funds.filter(fund => fund.units < 0n).forEach(trade)
  if (change !== 0n)
    post(book, desk, movement, {
      kind: 'correction',
      ...(change > 0n ? HOUSE_PAYS : GOAL_PAYS),
      amount: abs(change),
    })
  funds.filter(fund => fund.units > 0n).forEach(trade)
  Object.assign(movement, { createdOn: postedOn, postedOn })
  end(book, desk, movement, 'done')
  sweepIntoClosing(book, desk)
  return { movement, change, accrued, waived }
}
