import type { Text } from '@autoinvest/contract/text'
import type { Day } from '@autoinvest/core/calendar/days'
import {
  latestWorkingDay,
  tradingDayBefore,
} from '@autoinvest/core/calendar/working-days'
import {
  type Price,
  PRICE_ONE,
  priceText,
  type Units,
} from '@autoinvest/core/money/amounts'
import { abs } from '@autoinvest/core/money/decimal'
import { v7 as uuid } from 'uuid'

import type { Context } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import type { Db } from '../../../db/tables.ts'
import type { StoredFill } from '../../../db/tables/broker.ts'
import type { FillRow } from '../../../files/broker/fills.ts'
import type { Lined } from '../../../files/cells.ts'
import { FileError } from '../../../files/file-error.ts'
import { checkAgainstFunds } from '../../../files/market-folder.ts'
import { refuseFutureRows } from '../../market/future-rows.ts'
import { readFunds } from '../../market/store.ts'
import { bookFills, lockHouse } from '../broker/fills.ts'
import { TRADED_UNTIL } from '../broker/traded-until.ts'
import { recogniseFills, refuseLookalikes } from './known-fills.ts'
import type { Outcome } from './outcome.ts'

type Row = Lined<FillRow>

const LINES_NAMED = 10

/** Gives a line's own rate or, with none, the national bank's of its day. */
async function rateReader(db: Db, since: Day): Promise<(row: Row) => Price> {
  const stored = await db
    .selectFrom('fxRates')
    .select(['base', 'date', 'rate'])
    .where('quote', '=', 'CZK')
    .where('date', '>=', latestWorkingDay(since))
    .where('quarantined', '=', false)
    .execute()
  const rates = new Map(stored.map(row => [row.base + row.date, row.rate]))
  return ({ currency, date, rate, line }) => {
    const official =
      currency === 'CZK'
        ? PRICE_ONE
        : rates.get(currency + latestWorkingDay(date))
    if (rate && official && abs(rate - official) * 10n > official)
      throw new FileError(
        {
          cs: `Kurz ${priceText(rate)} se o víc než 10 % liší od kurzu ČNB ${priceText(official)}. Uveďte koruny za 1 ${currency}.`,
          en: `The rate ${priceText(rate)} is more than 10 % from the national bank's ${priceText(official)}. Give the crowns for 1 ${currency}.`,
        },
        line
      )
    const used = rate ?? official
    if (used) return used
    throw new FileError(
      {
        cs: `Pro ${date} nemáme kurz ${currency}. Nejdřív naimportujte kurzy, nebo doplňte sloupec rate.`,
        en: `There is no ${currency} rate for ${date}. Import the rates first, or add a rate column.`,
      },
      line
    )
  }
}

interface Room {
  tradeOn: Day
  /** The units that the ticket still lacks. */
  left: Units
  /** It has a fill with no id that this file does not repeat. */
  hasStranger: boolean
  /** A stored fill of 0 units says that the rest was not traded. */
  ended: boolean
}

/** Gives the ticket that a line answers: that of its day, or an unfinished one of the day before. */
async function ticketFinder(
  db: Db,
  since: Day,
  stored: readonly StoredFill[],
  repeated: ReadonlySet<StoredFill>
): Promise<(row: Row) => Room | undefined> {
  const tickets = await db
    .selectFrom('tickets')
    .selectAll()
    .where('tradeOn', '>=', since)
    .execute()
  const rooms = new Map<string, Room>(
    tickets.map(({ tradeOn, isin, side, units }) => [
      tradeOn + isin + side,
      { tradeOn, left: units, hasStranger: false, ended: false },
    ])
  )
  for (const fill of stored) {
    const room = rooms.get(fill.ticketOn + fill.isin + fill.side)
    if (!room) continue
    room.left -= fill.units
    room.ended ||= fill.units === 0n
    room.hasStranger ||= fill.brokerId === null && !repeated.has(fill)
  }
  return ({ date, isin, side }) => {
    const before = rooms.get(tradingDayBefore(date) + isin + side)
    return (
      rooms.get(date + isin + side) ??
      (before && before.left > 0n ? before : undefined)
    )
  }
}

function refuseDouble({ line }: Row): never {
  throw new FileError(
    {
      cs: 'S dříve uloženými obchody je to víc kusů, než bylo v pokynu, takže jde nejspíš o pozměněný starší řádek. Pokud je to další obchod, dejte mu id.',
      en: "With the fills stored before, this is more than the ticket's units, so it is probably an earlier line with other figures. If it is another trade, give it an id.",
    },
    line
  )
}

function aboutLines(rows: readonly Row[], { cs, en }: Text): Text[] {
  if (rows.length === 0) return []
  const named = rows.slice(0, LINES_NAMED).map(row => row.line)
  const lines = named.join(', ') + (rows.length > LINES_NAMED ? '…' : '')
  return [{ cs: `${cs} Řádky: ${lines}`, en: `${en} Lines: ${lines}` }]
}

const UNTICKETED: Text = {
  cs: 'Na tyto kusy nebyl pokyn. Převezme je obchodník a další pokyn je vyrovná.',
  en: 'No ticket asked for these units. The house takes them, and the next ticket evens them out.',
}
const TOO_EARLY: Text = {
  cs: 'Obchody z doby před zavedením pokynů už v knihách jsou, a proto je přeskakujeme.',
  en: 'Trades from before there were tickets are in the books already, so they are passed over.',
}

/** Call it in a transaction, unless it is a `preview`, which locks and stores nothing. */
export async function importFills(
  ctx: Context,
  all: readonly Row[],
  { preview = false, repeated = false } = {}
): Promise<Outcome> {
  const { db } = ctx
  checkAgainstFunds(all, await readFunds(db))
  refuseFutureRows(ctx, all)
  if (!preview) await lockHouse(ctx)
  const booked = (await readSetting(db, TRADED_UNTIL)) ?? ''
  const early = all.filter(row => row.date <= booked)
  const rows = all.filter(row => row.date > booked)
  const since = tradingDayBefore(all.map(row => row.date).sort()[0]!)
  const stored = await db
    .selectFrom('fills')
    .selectAll()
    .where('date', '>=', since)
    .execute()
  const known = recogniseFills(rows, stored)
  const rateOf = await rateReader(db, since)
  const roomFor = await ticketFinder(db, since, stored, new Set(known.values()))

  const unticketed: Row[] = []
  const fills = rows
    .filter(row => !known.has(row))
    .map((row): StoredFill => {
      const rate = rateOf(row)
      const room = roomFor(row)
      if (row.units > (room?.left ?? 0n)) {
        if (room?.hasStranger && row.id === null) refuseDouble(row)
        unticketed.push(row)
      }
      if (room) room.left -= row.units
      return {
        ...row,
        id: uuid(),
        rate,
        brokerId: row.id,
        ticketOn: room?.tradeOn ?? null,
      }
    })
  if (!repeated)
    refuseLookalikes(rows, known, row => {
      const room = roomFor(row)
      return !!room && !room.ended && row.units <= room.left
    })
  if (!preview) await bookFills(ctx, fills)
  return {
    added: fills.length,
    known: known.size,
    ignored: early.length,
    warnings: [
      ...aboutLines(unticketed, UNTICKETED),
      ...aboutLines(early, TOO_EARLY),
    ],
  }
}
