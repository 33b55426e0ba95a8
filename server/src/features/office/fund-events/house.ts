import type { Day } from '@autoinvest/core/calendar/days'
import { settlementDay } from '@autoinvest/core/calendar/working-days'
import type { EntryDraft } from '@autoinvest/core/ledger/entry'
import type { Money, Units } from '@autoinvest/core/money/amounts'
import { abs } from '@autoinvest/core/money/decimal'
import { type FundEvent, paidFor } from '@autoinvest/core/portfolio/fund-events'
import { unitsAfter } from '@autoinvest/core/portfolio/splits'
import type { Quotes } from '@autoinvest/core/portfolio/valuation'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import { type Context, forget, inTransaction } from '../../../context.ts'
import { postEntries } from '../../books/ledger.ts'
import { lockRuns, thawQuotes } from '../../market/run-market.ts'
import { expectMovements } from '../reconciliation/expected.ts'
import { between } from '../reconciliation/house.ts'
import { lockTransfers } from '../transfers/receive.ts'

/** The house may be short of units, and then gives what savers get. */
function entriesFor(
  event: FundEvent,
  held: Units,
  quotes: Quotes
): EntryDraft[] {
  const { isin, into } = event
  const units = abs(held)
  const gives = { ...between('issuer', 'house', held), amount: 0n }
  const gets = { ...between('house', 'issuer', held), amount: 0n }
  return event.kind === 'closure'
    ? [
        {
          kind: 'redemption',
          ...gives,
          amount: paidFor(units, event, quotes),
          isin,
          units,
        },
      ]
    : [
        { kind: 'merged_out', ...gives, isin, units },
        {
          kind: 'merged_in',
          ...gets,
          isin: into,
          units: unitsAfter(units, event),
        },
      ]
}

/** Tells the reconciliation what a closed fund's manager has yet to be expected to pay. */
async function expectPayment(
  ctx: Context,
  isin: string,
  date: Day
): Promise<void> {
  const { rows } = await sql<{ amount: Money }>`
    select (select coalesce(-sum(crowns), 0) from day_postings
        where account = 'issuer' and kind = 'redemption' and isin = ${isin})
      - (select coalesce(sum(amount), 0) from expected_movements
        where account = 'issuer' and subject = ${isin}) as amount`.execute(
    ctx.db
  )
  const { amount } = rows[0]!
  if (amount === 0n) return
  await expectMovements(ctx, [
    {
      id: uuid(),
      account: 'issuer',
      amount,
      aroseOn: date,
      dueOn: settlementDay(date),
      subject: isin,
    },
  ])
}

/**
 * Takes each ended fund's approval away, and does to the house's units what the run
 * did to savers'. A late fill of the old fund is dealt with on the next call; otherwise repeating adds nothing.
 */
export async function followFundEvents(outer: Context): Promise<void> {
  const events = await outer.db
    .selectFrom('fundEvents')
    .innerJoin('runDays', 'runDays.date', 'fundEvents.date')
    .select(['id', 'isin', 'event', 'fundEvents.date', 'market'])
    .where('finishedAt', 'is not', null)
    .orderBy('fundEvents.date')
    .orderBy('id')
    .execute()
  for (const { id, isin, event, date, market } of events) {
    const { numUpdatedRows } = await outer.db
      .updateTable('funds')
      .set({ approved: false })
      .where('isin', '=', isin)
      .where('approved', '=', true)
      .executeTakeFirst()
    if (numUpdatedRows > 0n) forget(outer)
    await inTransaction(outer, async ctx => {
      await lockTransfers(ctx)
      await lockRuns(ctx.db)
      const { rows } = await sql<{ held: Units }>`
        select coalesce(sum(units), 0) as held from day_postings
        where account = 'house' and isin = ${isin}`.execute(ctx.db)
      const { held } = rows[0]!
      const drafts =
        held === 0n ? [] : entriesFor(event, held, thawQuotes(market))
      await postEntries(
        ctx,
        drafts.map(draft => ({ ...draft, movementId: id, date }))
      )
      if (event.kind === 'closure') await expectPayment(ctx, isin, date)
    })
  }
}
