import type { Day } from '@autoinvest/core/calendar/days'
import { inPrague } from '@autoinvest/core/calendar/prague'
import {
  CLOSES_KNOWN,
  cutOffOn,
  isTradingDay,
} from '@autoinvest/core/calendar/working-days'
import { sizeTicket } from '@autoinvest/core/dealing/ticket'
import { abs } from '@autoinvest/core/money/decimal'

import { type Context, inTransaction } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import type { StoredTicket } from '../../../db/tables/broker.ts'
import { lockRuns } from '../../market/run-market.ts'
import { HALTED } from '../../market/trading.ts'
import { ticketsLostSince } from './lost-tickets.ts'
import { bookQuotes, readPositions } from './positions.ts'

async function storeTickets(ctx: Context, tradeOn: Day): Promise<void> {
  const { db } = ctx
  await lockRuns(db)
  if (await ticketsLostSince(db)) return
  const first = await db
    .insertInto('cutOffs')
    .values({ date: tradeOn })
    .onConflict(conflict => conflict.doNothing())
    .returning('date')
    .executeTakeFirst()
  if (!first) return
  const positions = await readPositions(db, tradeOn)
  const quotes = await bookQuotes(ctx)
  const halted = await readSetting(db, HALTED)
  const tickets = positions.flatMap((position): StoredTicket[] => {
    const { isin } = position
    const quote = quotes.get(isin)
    const units = quote ? sizeTicket(position, quote.price, halted) : 0n
    if (!quote || units === 0n) return []
    const { rate, price } = quote
    const side = units > 0n ? 'buy' : 'sell'
    return [
      { tradeOn, isin, side, units: abs(units), close: price / rate, rate },
    ]
  })
  if (tickets.length > 0)
    await db.insertInto('tickets').values(tickets).execute()
}

/**
 * Makes today's tickets, once, between the cut-off and the close. Nobody could
 * place later ones, so a day that was missed is made up by the next day's.
 */
export async function makeTickets(outer: Context): Promise<void> {
  const { day, time } = inPrague(outer.clock.now())
  if (isTradingDay(day) && time >= cutOffOn(day) && time < CLOSES_KNOWN)
    await inTransaction(outer, ctx => storeTickets(ctx, day))
}
