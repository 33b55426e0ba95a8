import { netDeposits } from '../ledger/balances.ts'
import type { Book } from './book.ts'
import { netFlow, sumFlows } from './history.ts'

/**
 * How many full tenths a client's goals have lost this month, measured from
 * the month's opening value plus deposits. A withdrawal is not a fall.
 */
export function fallSteps(books: readonly Book[]): number {
  let [base, lost] = [0n, 0n]
  for (const book of books) {
    base += book.opening + sumFlows(book.flows).paidIn
    lost += book.opening + netFlow(book.flows) - book.gain - netDeposits(book)
  }
  return base > 0n && lost > 0n ? Number((lost * 10n) / base) : 0
}
