// The columns that change what a line means: its direction, and whether it is booked.
import { isDate } from '../../dates.ts'
import { FileError, shown } from '../../file-error.ts'
import { folded } from '../../table.ts'
import {
  type BankRow,
  type BankTable,
  BOOKED,
  type Column,
  DESCRIPTIVE,
  DIRECTION,
  HEADINGS,
  NOT_BOOKED,
  OTHER_PARTY,
  REVERSED,
} from './headings.ts'
import {
  type Direction,
  directionOf,
  isBookedState,
  saysUndoing,
  yesOrNo,
} from './words.ts'

/** A column of codes has few values. More than this is free text. */
const MOST_CODES = 8

export interface OtherColumn {
  heading: string
  /** The heading without case, accents or punctuation. */
  name: string
  cellOf: (row: BankRow) => string
  /** Its different values, but for the empty one. */
  values: string[]
}

function columnAt(table: BankTable, at: number): OtherColumn {
  const heading = table.headings[at] ?? ''
  const cellOf = (row: BankRow): string => row.record[at]?.trim() ?? ''
  const values = [...new Set(table.rows.map(cellOf))].filter(Boolean)
  return { heading, name: folded(heading), cellOf, values }
}

/** The columns that are read by none of the known headings. */
export function otherColumns(table: BankTable): OtherColumn[] {
  const known = (Object.keys(HEADINGS) as Column[]).map(table.position)
  return table.headings.flatMap((_, at) =>
    known.includes(at) ? [] : columnAt(table, at)
  )
}

function notUnderstood(
  heading: string,
  value: string,
  line: number
): FileError {
  return new FileError(
    {
      cs: `Hodnotě „${shown(value)}“ ve sloupci „${shown(heading)}“ nerozumíme, a přitom může určovat směr, stav nebo měnu platby. Stáhněte výpis jako GPC nebo camt.053, nebo sloupec smažte, pokud na něm nezáleží.`,
      en: `"${shown(value)}" in the column "${shown(heading)}" is not understood, and may give a payment's direction, state or currency. Download the statement as GPC or camt.053, or delete the column if it does not matter.`,
    },
    line
  )
}

/** Reads a column's cells by `meaningOf`, and refuses one that has no meaning. */
function reader<T>(
  { heading, cellOf }: OtherColumn,
  meaningOf: (cell: string) => T | null
): (row: BankRow) => T {
  const known = new Map<string, T | null>()
  return row => {
    const cell = cellOf(row)
    if (!known.has(cell)) known.set(cell, meaningOf(cell))
    const meaning = known.get(cell)!
    if (meaning === null) throw notUnderstood(heading, cell, row.line)
    return meaning
  }
}

const isFreeText = ({ name, values }: OtherColumn): boolean =>
  DESCRIPTIVE.test(name) || OTHER_PARTY.test(name) || values.length > MOST_CODES

/** Known by its heading, or else by holding such words under any heading. */
const holds = (
  column: OtherColumn,
  meaningOf: (cell: string) => unknown
): boolean =>
  !isFreeText(column) && column.values.some(value => meaningOf(value) !== null)

function bookedReader(column: OtherColumn): ((row: BankRow) => boolean) | null {
  const { name, values } = column
  if (values.length === 0) return null
  if (NOT_BOOKED.test(name))
    return reader(column, cell => {
      const pending = cell === '' ? false : yesOrNo(cell)
      return pending === null ? isBookedState(cell) : !pending
    })
  if (BOOKED.test(name) && values.every(isDate))
    return row => column.cellOf(row) !== ''
  // "Stav: 1" could mean anything; "Zaúčtováno: 1" cannot.
  const isQuestion = BOOKED.test(name) && !/^stav|status|state|sts/.test(name)
  if (isQuestion)
    return reader(column, cell => yesOrNo(cell) ?? isBookedState(cell))
  return BOOKED.test(name) || holds(column, isBookedState)
    ? reader(column, isBookedState)
    : null
}

export interface Meaning {
  isBooked: (row: BankRow) => boolean
  isReversal: (row: BankRow) => boolean
  /** Null where no column gives it. */
  directionOf: ((row: BankRow) => Direction) | null
  /** The columns that are left, which nothing explains. */
  unexplained: OtherColumn[]
}

export function readMeaning(columns: OtherColumn[]): Meaning {
  const booked: Meaning['isBooked'][] = []
  const reversed: Meaning['isReversal'][] = []
  const named = columns.find(column => DIRECTION.test(column.name))
  const unexplained = columns.filter(column => {
    if (column === named) return false
    const isBooked = bookedReader(column)
    if (isBooked) booked.push(isBooked)
    else if (REVERSED.test(column.name))
      reversed.push(reader(column, cell => cell !== '' && yesOrNo(cell)))
    else return true
    return false
  })
  // In "MD/D" a D is a credit, and books and banks see the two sides opposite ways.
  const meaningOf = named?.name.startsWith('md') ? () => null : directionOf
  return {
    isBooked: row =>
      booked.every(isBooked => isBooked(row)) &&
      isBookedState(row.cells.type) !== false,
    isReversal: row => reversed.some(isReversal => isReversal(row)),
    directionOf: named ? reader(named, meaningOf) : null,
    unexplained,
  }
}

/**
 * For amounts with no sign: a column under any heading whose words name money
 * going out. Every line must then have such a word, one way or the other.
 */
export function impliedDirection(
  table: BankTable,
  { unexplained }: Meaning
): Meaning['directionOf'] {
  const ofWords = (cell: string): Direction | null =>
    saysUndoing(cell) ? null : directionOf(cell)
  const column = [
    ...unexplained.filter(other => !isFreeText(other)),
    columnAt(table, table.position('type')),
  ].find(({ values }) => values.some(value => ofWords(value) === 'out'))
  return column ? reader(column, ofWords) : null
}

/**
 * With no balances to prove the reading, refuses a column that looks like a
 * flag or a currency or, where nothing else gives the direction, like a code.
 */
export function refuseUnexplained(
  table: BankTable,
  { unexplained }: Meaning,
  hasDirection: boolean
): void {
  const mayBeDirection = (value: string, { values }: OtherColumn): boolean =>
    !hasDirection &&
    directionOf(value) === null &&
    (value.length <= 2 || (values.length > 1 && !/\d/.test(value)))
  const mayMatter = (value: string, column: OtherColumn): boolean =>
    (/\D/.test(value) && yesOrNo(value) !== null) ||
    (table.position('currency') < 0 && /^(?!CZK|OUT)[A-Z]{3}$/.test(value)) ||
    mayBeDirection(value, column)
  const refuse = (column: OtherColumn, value: string | undefined): void => {
    if (value === undefined) return
    const { line } = table.rows.find(row => column.cellOf(row) === value)!
    throw notUnderstood(column.heading, value, line)
  }
  for (const column of unexplained.filter(other => !isFreeText(other)))
    refuse(
      column,
      column.values.find(value => mayMatter(value, column))
    )
  // A type describes the payment, unless it is a code or stands beside a bare "Kredit".
  const type = columnAt(table, table.position('type'))
  const isCoded = type.values.some(
    value => !value.includes(' ') && directionOf(value) === 'in'
  )
  refuse(
    type,
    type.values.find(
      value =>
        (isCoded || value.length <= 2) &&
        !saysUndoing(value) &&
        mayBeDirection(value, type)
    )
  )
}
