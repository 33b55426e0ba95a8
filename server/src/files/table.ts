import { plain } from '@autoinvest/core/text/plain'
import { CsvError, parse } from 'csv-parse/sync'
import { FileError, shown } from './file-error.ts'
import { splitLines } from './lines.ts'

const DELIMITERS = [';', ',', '\t', '|']
const HEADER_WITHIN_LINES = 60

/** The headings that each column may go by, the preferred one first. */
export type Headings<Column extends string> = Record<Column, readonly string[]>

export interface Row<Column extends string> {
  line: number
  /** Trimmed; empty where the file lacks the column. */
  cells: Record<Column, string>
  /** Every cell of the line, in the file's order and untrimmed. */
  record: string[]
}

export interface Table<Column extends string> {
  delimiter: string
  /** The header's cells as written. */
  headings: string[]
  /** Where a column is among the headings, or -1. */
  position: (column: Column) => number
  /** The lines above the header, and those that `isNote` picked under it. */
  notes: Pick<Row<Column>, 'line' | 'record'>[]
  rows: Row<Column>[]
}

/** Drops case, accents and punctuation: `Asset class` is `assetclass`. */
export function folded(text: string): string {
  return plain(text).replace(/[^a-z0-9]/g, '')
}

function cellsOf(line: string, delimiter: string): string[] {
  try {
    const [cells = []] = parse(line, { delimiter, relax_quotes: true })
    return cells.map(cell => cell.trim())
  } catch {
    // A title with an odd quote is simply not the header.
    return []
  }
}

interface Header<Column extends string> {
  index: number
  delimiter: string
  names: string[]
  positions: [Column, number][]
}

function findHeader<Column extends string>(
  lines: string[],
  headings: Headings<Column>,
  required: readonly Column[]
): Header<Column> {
  const columns = Object.keys(headings) as Column[]
  let nearest = { line: 0, missing: required }
  for (const [index, line] of lines.slice(0, HEADER_WITHIN_LINES).entries()) {
    for (const delimiter of DELIMITERS.filter(mark => line.includes(mark))) {
      const names = cellsOf(line, delimiter).map(folded)
      const position = (column: Column): number =>
        headings[column]
          .map(name => names.indexOf(folded(name)))
          .find(found => found >= 0) ?? -1
      const missing = required.filter(column => position(column) < 0)
      if (missing.length === 0) {
        const positions = columns.map((c): [Column, number] => [c, position(c)])
        return { index, delimiter, names, positions }
      }
      if (missing.length < nearest.missing.length) {
        nearest = { line: index + 1, missing }
      }
    }
  }
  const names = nearest.missing.map(column => headings[column][0]).join(', ')
  throw new FileError(
    {
      cs: `Chybí záhlaví se sloupci: ${names}. Zkontrolujte druh souboru a uložte ho jako CSV UTF-8.`,
      en: `No header names these columns: ${names}. Check the kind of file, and save it as CSV UTF-8.`,
    },
    nearest.line || null
  )
}

function refuseRepeatedColumn(
  { index, names, positions }: Header<string>,
  required: readonly string[]
): void {
  for (const [column, at] of positions) {
    const name = names[at] ?? ''
    if (required.includes(column) && names.lastIndexOf(name) !== at) {
      throw new FileError(
        {
          cs: `Sloupec „${name}“ je v záhlaví dvakrát. Ponechte jen jeden.`,
          en: `The column "${name}" is in the header twice. Keep only one.`,
        },
        index + 1
      )
    }
  }
}

/**
 * Reads CSV by its column names, under any title rows and with any common
 * delimiter. Empty rows and repeats of the header are passed over.
 */
export function readTable<Column extends string>(
  text: string,
  headings: Headings<Column>,
  required: readonly NoInfer<Column>[] = Object.keys(headings) as Column[],
  isNote: (row: Row<Column>) => boolean = () => false
): Table<Column> {
  if (text.trim() === '') {
    throw new FileError({ cs: 'Soubor je prázdný.', en: 'The file is empty.' })
  }
  const lines = splitLines(text)
  const header = findHeader(lines, headings, required)
  refuseRepeatedColumn(header, required)
  const { index, delimiter, names, positions } = header
  const width = names.findLastIndex(name => name !== '') + 1
  const headerText = lines[index]!
  const notes = lines
    .slice(0, index)
    .map((title, at) => ({ line: at + 1, record: cellsOf(title, delimiter) }))
  const rows: Row<Column>[] = []

  let nextLine = index + 2
  const take = (record: string[], end: number): null => {
    const line = nextLine
    nextLine = index + end + 2
    if (record.every(cell => cell.trim() === '')) return null
    if (lines[line - 1] === headerText) return null
    const cells = {} as Record<Column, string>
    for (const [column, at] of positions) {
      cells[column] = at < 0 ? '' : (record[at]?.trim() ?? '')
    }
    const row = { line, cells, record }
    if (isNote(row)) {
      notes.push(row)
      return null
    }
    const surplus = record.slice(width).find(cell => cell.trim() !== '')
    if (surplus !== undefined) {
      throw new FileError(
        {
          cs: `Hodnota „${shown(surplus)}“ nemá sloupec. Hodnotu, která obsahuje „${delimiter}“, dejte do uvozovek.`,
          en: `The value "${shown(surplus)}" has no column. Put quotes around a value that contains "${delimiter}".`,
        },
        line
      )
    }
    rows.push(row)
    return null
  }

  const body = lines.slice(index + 1).join('\n')
  try {
    parse(body, {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      // Only quoted cells need the parser's help with the spaces around them.
      trim: body.includes('"'),
      on_record: (record, context) => take(record, context.lines),
    })
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    throw new FileError(
      {
        cs: 'Uvozovky nejsou uzavřené nebo stojí uprostřed hodnoty.',
        en: 'A quote is not closed, or stands in the middle of a value.',
      },
      nextLine
    )
  }
  return {
    delimiter,
    headings: cellsOf(headerText, delimiter),
    position: column => positions.find(([name]) => name === column)![1],
    notes,
    rows,
  }
}
