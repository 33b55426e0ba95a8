import { sumBy } from '@autoinvest/core/money/decimal'

import { loadBooks } from '../../src/features/books/load.ts'

/** Every book as a request sees it. Its row lacks the fee of the quiet days since it was written. */
export async function booksAsSeen(db) {
  const ids = await db.selectFrom('books').select('goalId').execute()
  const goals = await loadBooks(
    { db, memory: new Map() },
    { goalIds: ids.map(row => row.goalId) }
  )
  return goals.map(({ goalId, book }) => ({
    goalId,
    cash: book.cash,
    fees: book.fees,
    accrued: book.accrual.exact,
    interest: book.interestAccrual,
    holdings: book.holdings.map(({ isin, units, cost }) => [isin, units, cost]),
    charging: sumBy(book.movements, ({ type, amount }) =>
      type === 'fee' ? amount : 0n
    ),
  }))
}
