import { addDays } from '@autoinvest/core/calendar/days'
import { priceText } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import { today } from '../../src/context.ts'
import { liveMarket } from '../../src/features/market/live.ts'
import { quotesOn } from '../../src/features/market/quotes.ts'
import type { World } from './world.ts'

const reason = 'The fund told us.'

/** Picks the fund that is to trade most today, whose close will prove to be wrong. */
async function spoilClose({ box, dice, outside }: World) {
  const date = today(box.ctx)
  const { rows } = await sql<{ isin: string }>`
    select isin from orders where trade_on = ${date} group by isin order by count(*) desc, isin limit 1`.execute(
    box.ctx.db
  )
  if (!rows[0]) return
  outside.wrongClose = {
    ...rows[0],
    date,
    percent: dice.pick([94n, 107n]),
    isCorrected: false,
  }
}

async function correctClose({ box, staff, call, outside }: World) {
  const { isin, date, percent } = outside.wrongClose
  const { rows } = await sql<{ close: bigint }>`
    select close from prices where isin = ${isin} and date = ${date}`.execute(
    box.ctx.db
  )
  if (!rows[0]) return
  const close = priceText((rows[0].close * percent) / 100n)
  const { id, code } = await call('correction', () =>
    staff.post('/staff/corrections', { isin, date, close, reason })
  )
  // A retry finds it made, if only the reply failed.
  outside.wrongClose.isCorrected = !!id || code === 'nothing_to_correct'
}

/** Merges the fund with the wrong close into another that savers hold. */
async function merge({ box, dice, staff, call, outside }: World) {
  const { isin } = outside.wrongClose
  const { models } = await liveMarket(box.ctx)
  const into = dice.pick(
    models
      .flatMap(({ weights }) => weights.map(line => line.isin))
      .filter(other => other !== isin)
  )
  const quotes = await quotesOn(box.ctx.db, today(box.ctx))
  const percent = (quotes.get(isin).price * 100n) / quotes.get(into).price
  const { code } = await call('merger', () =>
    staff.post('/staff/fund-events', {
      ...{ isin, into, reason },
      date: addDays(today(box.ctx), 1),
      ratio: String(Number(percent) / 100),
    })
  )
  if (!code) outside.merger = { isin, into, percent }
}

/** A close is wrong, its fund merges a week later, and only a week after that is it corrected. */
export async function fundMishaps(world: World, daysLived: number) {
  const { wrongClose, merger } = world.outside
  if (!wrongClose) return daysLived >= 50 && spoilClose(world)
  const since = (days: number) =>
    today(world.box.ctx) >= addDays(wrongClose.date, days)
  if (!merger) return since(7) && merge(world)
  if (!wrongClose.isCorrected && since(14)) await correctClose(world)
}
