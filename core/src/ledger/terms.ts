import type { Money } from '../money/amounts.ts'

/**
 * The terms of a month's sum, which lead from its opening value to its closing
 * one. What they leave unexplained is the market's doing.
 *
 * `sign` is what the term does to a goal's value, and `total` names its running
 * total in a book. The saver's own money (`isOwn`) is never gain or loss.
 */
export const TERMS = {
  paidIn: { sign: 1n, total: 'deposited', isOwn: true },
  takenOut: { sign: -1n, total: 'withdrawn', isOwn: true },
  /** In less out, so it adds up to nothing over a client's goals. */
  moved: { sign: 1n, total: 'moved', isOwn: true },
  fee: { sign: -1n, total: 'fees', isOwn: false },
  interest: { sign: 1n, total: 'interest', isOwn: false },
  corrected: { sign: 1n, total: 'corrections', isOwn: false },
} as const

export type Term = keyof typeof TERMS
/** Each term over some time, such as a month. */
export type TermSums = Record<Term, Money>
/** Each term since the goal began. */
export type Totals = Record<(typeof TERMS)[Term]['total'], Money>

export const TERM_NAMES = Object.keys(TERMS) as Term[]
export const TOTAL_NAMES: (keyof Totals)[] = TERM_NAMES.map(
  term => TERMS[term].total
)

export function termSums(amountOf: (term: Term) => Money): TermSums {
  const sums = {} as TermSums
  for (const term of TERM_NAMES) sums[term] = amountOf(term)
  return sums
}

export function totals(amountOf: (total: keyof Totals) => Money): Totals {
  const all = {} as Totals
  for (const total of TOTAL_NAMES) all[total] = amountOf(total)
  return all
}

/** What so much of a term adds to net deposits. */
export const ownMoney = (term: Term, amount: Money): Money =>
  TERMS[term].isOwn ? TERMS[term].sign * amount : 0n
