import { addDays, addMonths, type Day, daysBetween } from '../calendar/days.ts'
import { crowns, type Money, type Share } from '../money/amounts.ts'
import { sumBy } from '../money/decimal.ts'
import { available } from '../portfolio/book.ts'
import { type Rehearsed, rehearseWithdrawal } from '../portfolio/rehearsal.ts'
import { holdingValue } from '../portfolio/valuation.ts'
import { feeSales } from './fee-sales.ts'
import type { LotEntry, SoldLot } from './lots.ts'
import { soldBy, type TaxPosition } from './position.ts'
import { soldIn, taxYear } from './year.ts'

export interface TaxQuestion {
  position: TaxPosition
  goal: Rehearsed
  /** Her other goals, whose open orders are in the position already. */
  others: readonly Rehearsed[]
  feeRate: Share
}

export interface TaxFree {
  /** The largest withdrawal that leaves the year's taxable gain at 0. */
  amount: Money
  /** The first day on which all of the goal would be. Null if it is today. */
  allFrom: Day | null
}

/** A loss may follow a gain, so the search starts from the top, in so many steps. */
const STEPS = 12n

/** December's fee is sold in January. */
const lastChargeOf = (year: number): Day => `${year}-11-30`

const exemptFrom = ({ boughtOn }: SoldLot): Day =>
  addDays(addMonths(boughtOn, 36), 1)

function isFree(
  { sold, year, elsewhere }: TaxPosition,
  more: SoldLot[]
): boolean {
  return taxYear([...sold, ...soldIn(more, year)], elsewhere).taxableGain === 0n
}

function largestFree(most: Money, passes: (amount: Money) => boolean): Money {
  if (passes(most)) return most
  const whole = most / crowns(1)
  let high = whole + 1n
  let low = 0n
  for (let step = STEPS - 1n; step > 0n && low === 0n; step--) {
    const tried = (whole * step) / STEPS
    if (tried > 0n && passes(tried * crowns(1))) low = tried
    else if (tried > 0n) high = tried
  }
  while (high - low > 1n) {
    const middle = (low + high) / 2n
    if (passes(middle * crowns(1))) low = middle
    else high = middle
  }
  return low * crowns(1)
}

function freeToday({ position, goal, others, feeRate }: TaxQuestion): Money {
  const until = lastChargeOf(position.year)
  const othersFees = others.flatMap(other => feeSales(other, feeRate, until))
  const { book, desk } = goal
  const daysToSale = Math.max(0, daysBetween(book.valuedOn, desk.tradeOn) - 1)
  return largestFree(available(book, desk.quotes), amount => {
    const after = rehearseWithdrawal(goal, amount)
    after.book.accrual.exact += amount * feeRate * BigInt(daysToSale)
    const sales = [
      ...after.desk.changes.entries,
      ...feeSales(after, feeRate, until),
      ...othersFees,
    ]
    return isFree(position, soldBy(position, sales))
  })
}

/** The lots that fees up to a day would take, and those left for a sale of the whole goal. */
function emptying(
  { position, goal, others, feeRate }: TaxQuestion,
  until: Day
): { fees: SoldLot[]; rest: SoldLot[] } {
  const { book, desk } = goal
  const own = feeSales(goal, feeRate, until)
  const fees = [...own, ...others.flatMap(it => feeSales(it, feeRate, until))]
  const date = `${position.year + 2}-01-01`
  const rest = book.holdings.map(({ isin, units: held }): LotEntry => {
    const units = held - sumBy(own, fee => (fee.isin === isin ? fee.units : 0n))
    const amount = holdingValue({ isin, units }, desk.quotes)
    return { kind: 'sell', isin, dipId: desk.dipId, date, units, amount }
  })
  const sold = soldBy(position, [...desk.changes.entries, ...fees, ...rest])
  return {
    fees: sold.filter(lot => lot.soldOn !== date),
    rest: sold.filter(lot => lot.soldOn === date),
  }
}

/**
 * Only a new year or a lot's third anniversary can change the answer. Fees are
 * sold from January on, so their gain may keep a whole year from being free.
 */
function firstFreeDay(question: TaxQuestion, isTaxed: boolean): Day {
  const { position, goal } = question
  const { tradeOn } = goal.desk
  const now = emptying(question, lastChargeOf(position.year))
  const later = emptying(question, addMonths(goal.book.valuedOn, 12))
  const on = (soldOn: Day, lots: SoldLot[]): SoldLot[] =>
    lots.map(lot => ({ ...lot, soldOn }))
  const newYears = [1, 2, 3, 4, 5].map(
    ahead => `${position.year + ahead}-01-01`
  )
  const days = new Set([...newYears, ...later.rest.map(exemptFrom)])
  // By the last of them every lot is exempt.
  return [...days].sort().find(day => {
    if (day <= tradeOn) return false
    if (day < newYears[0]!)
      return !isTaxed && isFree(position, [...now.fees, ...on(day, now.rest)])
    const fees = on(`${day.slice(0, 4)}-01-01`, later.fees)
    return taxYear([...fees, ...on(day, later.rest)]).taxableGain === 0n
  })!
}

/** At unchanged prices, with no further deposit, and counting the fees still to come. */
export function taxFreeOf(question: TaxQuestion): TaxFree {
  const { position, goal } = question
  const idle = rehearseWithdrawal(goal, 0n)
  const isTaxed = !isFree(position, soldBy(position, idle.desk.changes.entries))
  const amount = isTaxed ? 0n : freeToday(question)
  const isAll = amount === available(goal.book, goal.desk.quotes)
  return {
    amount,
    allFrom: isAll ? null : firstFreeDay({ ...question, goal: idle }, isTaxed),
  }
}
