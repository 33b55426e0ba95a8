import type { Day } from '@autoinvest/core/calendar/days'
import { tradingDayBefore } from '@autoinvest/core/calendar/working-days'
import { isCrumb } from '@autoinvest/core/dealing/custody'
import { SHORTAGE_DAYS, shortSince } from '@autoinvest/core/dealing/house'
import { unitsComing } from '@autoinvest/core/dealing/ticket'
import { type Units, worth } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import { today } from '../../../context.ts'
import type { Db } from '../../../db/tables.ts'
import { cs, en, type Finding, type Source } from '../reconciliation/finding.ts'
import { bookFills, lockHouse } from './fills.ts'
import { bookQuotes, readPositions } from './positions.ts'

/** Tickets of earlier days that the broker has not reported on. */
export const missingFills: Source = async ctx => {
  const tickets = await ctx.db
    .selectFrom('awaitedTickets')
    .selectAll()
    .where('tradeOn', '<', today(ctx))
    .execute()
  return tickets.map(({ tradeOn, isin, side, units, close, rate }) => ({
    kind: 'missing_fill',
    key: `${tradeOn}/${isin}`,
    since: tradeOn,
    amount: worth(units, close * rate),
    isin,
    units,
    title: { cs: 'Pokyn bez obchodu', en: 'Ticket with no fill' },
    cause: {
      cs: `K pokynu z ${cs.day(tradeOn)} broker nic nehlásil. Naimportujte jeho obchody. Pokud ho neprovedl, zapište to a kusy přejdou do dalšího pokynu.`,
      en: `The broker has reported nothing on the ticket of ${en.day(tradeOn)}. Import its fills. If it was not traded, book that, and the next ticket takes its units.`,
    },
    ways: [
      {
        id: 'unfilled',
        label: { cs: 'Broker ho neprovedl', en: 'It was not traded' },
        async book(inner) {
          await lockHouse(inner)
          const nothing = { units: 0n, price: 0n, commission: 0n }
          await bookFills(inner, [
            {
              ...nothing,
              id: uuid(),
              date: tradeOn,
              isin,
              side,
              rate,
              brokerId: null,
              ticketOn: tradeOn,
            },
          ])
        },
      },
    ],
  }))
}

/** The funds whose shortage is more than all that has left the house since a day. */
async function shortBefore(db: Db, day: Day): Promise<Map<string, Units>> {
  const { rows } = await sql<{ isin: string; short: Units }>`
    select isin, -sum(units) as short from day_postings
    where account = 'house' and isin is not null group by isin
    having sum(units) filter (where date < ${day} or units > 0) < 0`.execute(db)
  return new Map(rows.map(({ isin, short }) => [isin, short]))
}

async function readUnitsOut(
  db: Db,
  isin: string
): Promise<{ date: Day; unitsOut: Units }[]> {
  const { rows } = await sql<{ date: Day; unitsOut: Units }>`
    select date, -sum(units) as units_out from day_postings
    where account = 'house' and isin = ${isin} and units < 0
    group by date order by date desc`.execute(db)
  return rows
}

/** Units that savers own and that the dealer has been too long in buying. */
export const oldShortages: Source = async ctx => {
  const { db } = ctx
  const allowedFrom = tradingDayBefore(today(ctx), SHORTAGE_DAYS)
  const shortages = await shortBefore(db, allowedFrom)
  if (shortages.size === 0) return []
  const quotes = await bookQuotes(ctx)
  const findings: Finding[] = []
  for (const position of await readPositions(db, today(ctx))) {
    const { isin } = position
    const price = quotes.get(isin)?.price
    // Units sold ahead for savers' sales that have rolled are still theirs to give.
    const coming = price ? unitsComing(position, price) : 0n
    const units = (shortages.get(isin) ?? 0n) - coming
    if (units <= 0n || isCrumb(units)) continue
    const since = shortSince(units, await readUnitsOut(db, isin))
    if (!since || since >= allowedFrom) continue
    findings.push({
      kind: 'shortage',
      key: isin,
      since,
      amount: price && worth(units, price),
      isin,
      units,
      title: { cs: 'Nenakoupené kusy', en: 'Units not yet bought' },
      cause: {
        cs: `Od ${cs.day(since)} mají klienti víc kusů, než obchodník nakoupil. Zadejte brokerovi dnešní pokyn a naimportujte jeho obchody.`,
        en: `Since ${en.day(since)} savers have owned more units than the dealer has bought. Place today's ticket and import its fills.`,
      },
      ways: [],
    })
  }
  return findings
}
