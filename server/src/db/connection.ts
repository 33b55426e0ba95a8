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
const [INT8_ARRAY, DATE_ARRAY, NUMERIC_ARRAY] = [1016, 1182, 1231]

/** For arrays of numbers and dates, which PostgreSQL never quotes. */
export const elements = (text: string): string[] =>
  text === '{}' ? [] : text.slice(1, -1).split(',')

/**
 * Every `bigint` and `numeric` column holds a scaled integer, and a date has no
 * time zone. A fraction, such as an average, stays exact as text.
 */
export const PARSERS: Record<number, (text: string) => unknown> = {
  [INT8]: BigInt,
  [NUMERIC]: text => (text.includes('.') ? text : BigInt(text)),
  [DATE]: text => text,
  [INT8_ARRAY]: text => elements(text).map(BigInt),
  [NUMERIC_ARRAY]: text => elements(text).map(BigInt),
  [DATE_ARRAY]: elements,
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
