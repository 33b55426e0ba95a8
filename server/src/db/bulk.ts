import { type RawBuilder, sql } from 'kysely'

import type { Db } from './tables.ts'

type SqlType =
  | 'uuid'
  | 'text'
  | 'int'
  | 'bigint'
  | 'numeric'
  | 'date'
  | 'boolean'
  | 'timestamptz'
  | 'json'
type Cell = string | number | bigint | boolean | null

/** For each column, by its SQL name: its type and how a row gives its value. */
export type Columns<Row> = Record<
  string,
  readonly [SqlType, (row: Row) => Cell]
>

const FREE_TEXT: ReadonlySet<SqlType> = new Set(['text', 'json', 'timestamptz'])

const quoted = (text: string): string =>
  text.includes('"') || text.includes('\\')
    ? `"${text.replace(/["\\]/g, '\\$&')}"`
    : `"${text}"`

/** Written here because the drivers quote and escape every number too. */
function arrayLiteral(type: SqlType, cells: Cell[]): string {
  const texts = FREE_TEXT.has(type)
    ? cells.map(cell => (cell === null ? null : quoted(String(cell))))
    : cells
  return `{${(texts.includes(null) ? texts.map(text => text ?? 'NULL') : texts).join()}}`
}

const names = (columns: object): RawBuilder<unknown> =>
  sql.join(Object.keys(columns).map(name => sql.id(name)))

/**
 * Any number of rows as a table named `given`, at one parameter a column. A
 * value that all rows share is sent once, but the first column sets their number.
 */
export function given<Row>(
  columns: Columns<Row>,
  rows: readonly Row[]
): RawBuilder<unknown> {
  const values = Object.values(columns).map(([type, pick], index) => {
    const cells = rows.map(pick)
    const [first = null] = cells
    return index > 0 && cells.every(cell => cell === first)
      ? sql`${first === null ? null : String(first)}::text::${sql.raw(type)}`
      : sql`unnest(${arrayLiteral(type, cells)}::text::${sql.raw(type)}[])`
  })
  return sql`(select ${sql.join(values)}) as given(${names(columns)})`
}

const assignments = (columns: string[], source: string): RawBuilder<unknown> =>
  sql.join(columns.map(name => sql`${sql.id(name)} = ${sql.id(source, name)}`))

/** One statement for all rows. `onConflict` is the SQL that follows them. */
export async function insertMany<Row>(
  db: Db,
  table: string,
  columns: Columns<Row>,
  rows: readonly Row[],
  onConflict: RawBuilder<unknown> = sql``
): Promise<number> {
  if (rows.length === 0) return 0
  const { numAffectedRows } =
    await sql`insert into ${sql.table(table)} (${names(columns)}) select * from ${given(columns, rows)} ${onConflict}`.execute(
      db
    )
  return Number(numAffectedRows)
}

/** One statement for all rows, matched on the first column. */
export async function updateMany<Row>(
  db: Db,
  table: string,
  columns: Columns<Row>,
  rows: readonly Row[]
): Promise<void> {
  if (rows.length === 0) return
  const [key = '', ...changed] = Object.keys(columns)
  await sql`update ${sql.table(table)} set ${assignments(changed, 'given')}
    from ${given(columns, rows)} where ${sql.id(table, key)} = ${sql.id('given', key)}`.execute(
    db
  )
}

/** `column = any(…)`, for any number of ids. */
export function isAnyOf(
  column: string,
  ids: readonly string[]
): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${arrayLiteral('uuid', [...ids])}::text::uuid[])`
}
