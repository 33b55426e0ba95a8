import { type RawBuilder, sql } from 'kysely'

import type { Db } from './tables.ts'

type PlainType =
  | 'uuid'
  | 'text'
  | 'int'
  | 'bigint'
  | 'numeric'
  | 'float8'
  | 'date'
  | 'boolean'
  | 'timestamptz'
  | 'json'
type SqlType = PlainType | `${PlainType}[]`
type Cell = string | number | bigint | boolean | null | readonly Cell[]

/** For each column, by its SQL name: its type and how a row gives its value. */
export type Columns<Row> = Record<
  string,
  readonly [SqlType, (row: Row) => Cell]
>

/** The same columns, for rows that hold their value in a part. */
export function columnsOf<Row, Part>(
  columns: Columns<Part>,
  partOf: (row: Row) => Part
): Columns<Row> {
  return Object.fromEntries(
    Object.entries(columns).map(([name, [type, pick]]) => [
      name,
      [type, (row: Row) => pick(partOf(row))],
    ])
  )
}

const FREE_TEXT: ReadonlySet<SqlType> = new Set(['text', 'json', 'timestamptz'])

const quoted = (text: string): string =>
  text.includes('"') || text.includes('\\')
    ? `"${text.replace(/["\\]/g, '\\$&')}"`
    : `"${text}"`

/** Written here because the drivers quote and escape every number too. */
function arrayLiteral(type: SqlType, cells: readonly Cell[]): string {
  const texts = FREE_TEXT.has(type)
    ? cells.map(cell => (cell === null ? null : quoted(String(cell))))
    : cells
  return `{${(texts.includes(null) ? texts.map(text => text ?? 'NULL') : texts).join()}}`
}

const names = (columns: object): RawBuilder<unknown> =>
  sql.join(Object.keys(columns).map(name => sql.id(name)))

const array = (type: SqlType, cells: Cell[]): RawBuilder<unknown> =>
  sql`${arrayLiteral(type, cells)}::${sql.raw(type)}[]`

const isBareWord = (cell: Cell): boolean =>
  typeof cell === 'string' && /^(?!null$)\w+$/i.test(cell)

/** `unnest` would flatten an array of arrays, so each row's is sent as text. */
function arrayColumn(type: SqlType, cells: Cell[]): RawBuilder<unknown> {
  const inner = type.slice(0, -2) as PlainType
  const isFree = FREE_TEXT.has(inner)
  const texts = (cells as Cell[][]).map(list =>
    // Quoting twice is slow, and numbers and ISINs need none.
    (isFree ? list.every(isBareWord) : !list.includes(null))
      ? `"{${list.join()}}"`
      : quoted(arrayLiteral(inner, list))
  )
  return sql`unnest(${`{${texts.join()}}`}::text[])::${sql.raw(type)}`
}

/** A column with its repeats sent once, since parsing them takes much of a write. */
function shortened(type: SqlType, cells: Cell[]): RawBuilder<unknown> {
  if (type.endsWith('[]')) return arrayColumn(type, cells)
  const runs: Cell[] = []
  const places = cells.map(cell =>
    cell === runs.at(-1) ? runs.length : runs.push(cell)
  )
  if (runs.length === 1) return sql`${runs[0]}::${sql.raw(type)}`
  // PostgreSQL finds an element at once only among those of one size.
  return type === 'uuid' &&
    runs.length * 2 < cells.length &&
    !runs.includes(null)
    ? sql`(${array(type, runs)})[unnest(${array('int', places)})]`
    : sql`unnest(${array(type, cells)})`
}

/** Any number of rows as a table named `given`, at one or two parameters a column. */
export function given<Row>(
  columns: Columns<Row>,
  rows: readonly Row[]
): RawBuilder<unknown> {
  const values = Object.values(columns).map(([type, pick], index) =>
    // The first column sets the number of rows.
    index === 0
      ? sql`unnest(${array(type, rows.map(pick))})`
      : shortened(type, rows.map(pick))
  )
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
  return sql`${sql.ref(column)} = any(${array('uuid', [...ids])})`
}

/**
 * Starts the batches of one transaction in order, two at a time, so that one is
 * worked out while the database stores the other.
 */
export async function twoAtOnce<Batch>(
  batches: readonly Batch[],
  work: (batch: Batch) => Promise<void>
): Promise<void> {
  const waiting = [...batches]
  const errors: unknown[] = []
  // Both must end before an error does, or the other would outlive the transaction.
  const lane = async (): Promise<void> => {
    while (waiting.length > 0 && errors.length === 0)
      await work(waiting.shift()!).catch(error => errors.push(error))
  }
  await Promise.all([lane(), lane()])
  if (errors.length > 0) throw errors[0]
}
