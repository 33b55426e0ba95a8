import { type Day, yearOf } from '../calendar/days.ts'
import { CROWN, type Money, type Share, WHOLE } from '../money/amounts.ts'
import { max, min, sumBy } from '../money/decimal.ts'

const CLAWBACK_YEARS = 10

/** What the law allows a year, from `year` until a later entry. */
export interface DipLimits {
  year: number
  own: Money
  employer: Money
  taxRate: Share
}

/** What was credited in a year and not taken back. */
export interface Contributions {
  own: Money
  employer: Money
}

export interface DipYear extends Contributions {
  year: number
  limits: DipLimits
  /** What she deducts for other retirement products, which share the limit. */
  elsewhere: Money
  /** The most that she can deduct here. */
  allowance: Money
  deductible: Money
  room: Money
  /** The tax that the deduction saves. */
  worth: Money
}

/** All that decides a contract's figures. Dated lists are oldest first. */
export interface DipHistory {
  endedOn: Day | null
  limits: readonly DipLimits[]
  /** Each holds until she enters another. */
  elsewhere: readonly { year: number; amount: Money }[]
  paid: ReadonlyMap<number, Contributions>
}

export const NOTHING_PAID: Contributions = { own: 0n, employer: 0n }

export const limitsIn = (all: readonly DipLimits[], year: number): DipLimits =>
  all.findLast(limits => limits.year <= year) ?? all[0]!

/** In whole crowns, rounded down. */
export const taxOn = (amount: Money, rate: Share): Money =>
  ((amount * rate) / WHOLE / CROWN) * CROWN

/** Nothing can be deducted for the year in which a contract is ended early. */
export function dipYear(history: DipHistory, year: number): DipYear {
  const { endedOn } = history
  const limits = limitsIn(history.limits, year)
  const paid = history.paid.get(year) ?? NOTHING_PAID
  const elsewhere =
    history.elsewhere.findLast(entry => entry.year <= year)?.amount ?? 0n
  const isForfeit = endedOn !== null && year >= yearOf(endedOn)
  const allowance = isForfeit ? 0n : max(0n, limits.own - elsewhere)
  const deductible = min(paid.own, allowance)
  return {
    ...paid,
    year,
    limits,
    elsewhere,
    allowance,
    deductible,
    room: allowance - deductible,
    worth: taxOn(deductible, limits.taxRate),
  }
}

/** The tax that a full year of one more monthly payment saves, beside what she pays already. */
export function yearlyRelief(
  monthly: Money,
  paidAlready: Money,
  { allowance, taxRate }: { allowance: Money; taxRate: Share }
): Money {
  const room = max(0n, allowance - 12n * paidAlready)
  return taxOn(min(12n * monthly, room), taxRate)
}

/** The crowns a month that, beside her own plans, use a year's allowance up. */
export const monthlyToFill = (allowance: Money, planned: number): number =>
  Math.max(0, Math.ceil(Number(allowance / CROWN) / 12 - planned))

export interface Clawback {
  /** Only the years that have something. */
  years: { year: number; deducted: Money; employer: Money }[]
  deducted: Money
  employer: Money
  tax: Money
}

/**
 * What becomes taxable by ending a contract early on this day: the deductions of
 * the ten years before, and the employer's tax-free money of those and this one.
 */
export function clawbackOn(history: DipHistory, day: Day): Clawback {
  const last = yearOf(day)
  const years = Array.from({ length: CLAWBACK_YEARS + 1 }, (_, at) =>
    dipYear({ ...history, endedOn: day }, last - CLAWBACK_YEARS + at)
  )
    .map(({ year, deductible, employer, limits }) => ({
      year,
      deducted: deductible,
      employer: min(employer, limits.employer),
    }))
    .filter(({ deducted, employer }) => deducted + employer > 0n)
  const deducted = sumBy(years, each => each.deducted)
  const employer = sumBy(years, each => each.employer)
  const { taxRate } = limitsIn(history.limits, last)
  return { years, deducted, employer, tax: taxOn(deducted + employer, taxRate) }
}
