import { CamelCasePlugin, type Dialect, Kysely, type UnknownRow } from 'kysely'
import type { ConstructorOptions } from 'pg-boss'

import type { Db, Tables } from './tables.ts'

/** An open database, embedded or PostgreSQL. */
export interface Connection {
  db: Db
  /** How pg-boss reaches the same database. */
  bossOptions: ConstructorOptions
  close: () => Promise<void>
}

const [INT8, DATE, NUMERIC] = [20, 1082, 1700]

/** Every `bigint` and `numeric` is a scaled integer, and a date has no time zone. */
export const PARSERS: Record<number, (text: string) => bigint | string> = {
  [INT8]: BigInt,
  [NUMERIC]: BigInt,
  [DATE]: text => text,
}

/** Renames a row's columns only. The library also walks through every value. */
class CamelCaseColumns extends CamelCasePlugin {
  protected override mapRow(row: UnknownRow): UnknownRow {
    const renamed: UnknownRow = {}
    for (const name in row) renamed[this.camelCase(name)] = row[name]
    return renamed
  }
}

export function queryBuilder(dialect: Dialect): Db {
  return new Kysely<Tables>({
    dialect,
    plugins: [new CamelCaseColumns()],
  })
}
