import { FileError, shown } from '../file-error.ts'
import { decimalReader, scaled } from '../numbers.ts'
import type { Table } from '../table.ts'

const LIMIT = 10n ** 9n

/**
 * A reader for numbers from 0 up, as whole numbers of 10^-places. All of
 * `columns` tell the decimal mark, as a column of whole numbers cannot.
 */
export function quantityReader<Column extends string>(
  table: Table<Column>,
  columns: readonly Column[]
): (cell: string, line: number, places: number) => bigint {
  const decimal = decimalReader(
    columns.flatMap(column => table.rows.map(row => row.cells[column])),
    table.delimiter
  )
  return (cell, line, places) => {
    const value = scaled(decimal(cell, line), places)
    const limit = LIMIT * 10n ** BigInt(places)
    if (value >= 0n && value < limit && !cell.endsWith('%')) return value
    throw new FileError(
      {
        cs: `Hodnota „${shown(cell)}“ musí být číslo od nuly do miliardy, bez znaménka minus.`,
        en: `"${shown(cell)}" must be a number from 0 to a billion, with no minus sign.`,
      },
      line
    )
  }
}

/** `1,500` units are as likely fifteen hundred as one and a half. */
export function refuseDoubtfulUnits(cell: string, line: number): void {
  if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(cell)) return
  throw new FileError(
    {
      cs: `U počtu kusů „${cell}“ není jasné, zda znak odděluje tisíce, nebo desetinná místa. Zapište ho bez oddělovače tisíců, nebo se čtyřmi desetinnými místy.`,
      en: `The units "${cell}" are ambiguous: the mark may part thousands or decimals. Write them with no thousands separator, or with four decimal places.`,
    },
    line
  )
}
