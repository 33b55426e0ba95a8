import { type Compilable, type CompiledQuery } from 'kysely'

import type { Db } from './tables.ts'

const names = new Map<string, string>()

/** The name under which PostgreSQL keeps this statement's plan, if it does. */
export const statementName = (text: string): string | undefined =>
  names.get(text)

/**
 * A query of the busiest requests, built once in a process and planned once on
 * a connection. `build` writes the values that each call brings as `$1`, `$2`…
 */
export function prepared<Row>(
  name: string,
  build: (db: Db) => Compilable<Row>
): (db: Db, ...parameters: unknown[]) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined
  return async (db, ...parameters) => {
    if (!query) {
      query = build(db).compile()
      names.set(query.sql, name)
    }
    return (await db.executeQuery<Row>({ ...query, parameters })).rows
  }
}
