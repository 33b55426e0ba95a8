import type { Day } from '@autoinvest/core/calendar/days'
import type { Units } from '@autoinvest/core/money/amounts'

import { columnOf, distinct, isinOf, type Lined, utf8 } from '../cells.ts'
import { dayReader } from '../dates.ts'
import { readTable } from '../table.ts'
import { quantityReader, refuseDoubtfulUnits } from './quantity.ts'

/** What the custodian held of a fund at the end of a day. */
export interface PositionRow {
  date: Day
  isin: string
  units: Units
}

const HEADINGS = {
  date: ['date', 'datum'],
  isin: ['isin'],
  units: ['units', 'quantity', 'kusy', 'počet kusů', 'množství'],
}

export function readPositions(bytes: Uint8Array): Lined<PositionRow>[] {
  const table = readTable(utf8(bytes), HEADINGS)
  const day = dayReader(columnOf(table, 'date'))
  const quantity = quantityReader(table, ['units'])
  const rows = table.rows.map(({ line, cells }) => {
    refuseDoubtfulUnits(cells.units, line)
    return {
      line,
      date: day(cells.date, line),
      isin: isinOf(cells.isin, line),
      units: quantity(cells.units, line, 12),
    }
  })
  return distinct(rows, row => `${row.isin} ${row.date}`)
}
