import { type Compilable, type Expression, sql } from 'kysely'

import type { Db } from './tables.ts'

const ROWS_AT_ONCE = 2000

/** Reads a query of any size a page at a time. It needs a transaction. */
export async function openCursor<Row>(
  db: Db,
  name: string,
  query: Compilable<Row> & Expression<unknown>
): Promise<(isWanted: (row: Row) => boolean) => AsyncGenerator<Row>> {
  await sql`declare ${sql.id(name)} no scroll cursor for ${query}`.execute(db)
  const fetch = sql<Row>`fetch ${sql.lit(ROWS_AT_ONCE)} from ${sql.id(name)}`
  let page = (await fetch.execute(db)).rows
  let at = 0
  // Each call goes on from where the last one stopped.
  return async function* takeWhile(isWanted) {
    while (at < page.length && isWanted(page[at]!)) {
      yield page[at++]!
      if (at === ROWS_AT_ONCE) [page, at] = [(await fetch.execute(db)).rows, 0]
    }
  }
}
