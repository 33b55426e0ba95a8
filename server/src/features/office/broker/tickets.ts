import type { Ticket, ticketQuery } from '@autoinvest/contract/broker'
import { day, type Page } from '@autoinvest/contract/common'
import type { Day } from '@autoinvest/core/calendar/days'
import { ONE_UNIT } from '@autoinvest/core/dealing/ticket'
import {
  moneyText,
  PRICE_ONE,
  priceText,
  type Units,
  worth,
} from '@autoinvest/core/money/amounts'
import { formatScaled } from '@autoinvest/core/money/decimal'
import { stringify } from 'csv-stringify/sync'
import { sql } from 'kysely'
import * as z from 'zod'

import type { Db } from '../../../db/tables.ts'
import { readCursor, toPage } from '../../../http/paging.ts'

const CURSOR = z.tuple([day, z.string().regex(/^[A-Z0-9]{12}$/)])

/** More than there are funds. */
const WHOLE_DAY = 10_000

/** Newest first. One day's tickets always come as one page. */
export async function listTickets(
  db: Db,
  { tradeOn, cursor, ...query }: z.output<typeof ticketQuery>
): Promise<Page<Ticket>> {
  const after = readCursor(cursor, CURSOR)
  const limit = tradeOn ? WHOLE_DAY : query.limit
  const rows = await db
    .selectFrom('tickets')
    .innerJoin('funds', 'funds.isin', 'tickets.isin')
    .selectAll('tickets')
    .select(['ticker', 'currency'])
    .select(
      sql<Units | null>`(select sum(units) from fills
        where ticket_on = trade_on and isin = tickets.isin)`.as('filled')
    )
    .$if(tradeOn !== undefined, all => all.where('tradeOn', '=', tradeOn!))
    .$if(after !== null, all =>
      all.where(
        sql<boolean>`(trade_on, tickets.isin) < (${after![0]}, ${after![1]})`
      )
    )
    .orderBy('tradeOn', 'desc')
    .orderBy('tickets.isin', 'desc')
    .limit(limit + 1)
    .execute()
  return toPage(
    rows,
    limit,
    row => [row.tradeOn, row.isin],
    ({ units, close, rate, filled, ...row }) => ({
      ...row,
      units: String(units / ONE_UNIT),
      close: priceText(close),
      amount: moneyText(worth(units, close * PRICE_ONE)),
      amountCzk: moneyText(worth(units, close * rate)),
      filledUnits: filled === null ? null : formatScaled(filled, 12, 0),
    })
  )
}

/** Without the fills, so that the file is the same whenever it is downloaded. */
const COLUMNS: (keyof Ticket)[] = [
  'tradeOn',
  'isin',
  'ticker',
  'side',
  'units',
  'close',
  'amount',
  'currency',
  'amountCzk',
]

export async function ticketFile(db: Db, tradeOn: Day): Promise<string> {
  const { items } = await listTickets(db, { tradeOn, limit: WHOLE_DAY })
  // A ticker is imported text, which a spreadsheet must not run.
  return stringify(items, {
    header: true,
    columns: COLUMNS,
    escape_formulas: true,
  })
}
