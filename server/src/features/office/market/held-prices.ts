import type { HeldPrice, priceVerdict } from '@autoinvest/contract/staff-market'
import type { Day } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import { type Price, priceText } from '@autoinvest/core/money/amounts'
import type { Split } from '@autoinvest/core/portfolio/splits'
import type { Currency } from '@autoinvest/core/portfolio/fund'
import { fitsSplit } from '@autoinvest/core/portfolio/ticks'
import { sql } from 'kysely'
import type * as z from 'zod'

import { type Context, inTransaction } from '../../../context.ts'
import type { Db } from '../../../db/tables.ts'
import { alreadyDecided, notFound, Problem } from '../../../problem.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import type { QueueSize } from '../queue-size.ts'
import { reviseClose, screenAgain } from '../../market/accept-prices.ts'
import { lockRunDays } from '../../market/run-market.ts'
import { lockFunds } from '../../market/store.ts'

const XETRA_CLOSES = '17:30'

interface Suspect {
  isin: string
  name: string
  currency: Currency
  date: Day
  close: Price
  correctedFrom: Price | null
  previousDate: Day
  previousClose: Price
  following: number
  nextClose: Price | null
  /** A later close is in use, so this one only fills a gap in the past. */
  overtaken: boolean
}

/** Each fund's oldest quarantined close, which is the one to decide on. Oldest first. */
async function findSuspects(db: Db): Promise<Suspect[]> {
  const { rows } = await sql<Suspect>`
    select suspect.*, funds.name, previous.date as previous_date, previous.close as previous_close,
      (select close from prices where isin = suspect.isin and date > suspect.date order by date limit 1) as next_close,
      exists (select from prices where isin = suspect.isin and date > suspect.date and not quarantined) as overtaken
    from (
      select distinct on (isin) *, (count(*) over (partition by isin))::int - 1 as following
      from prices where quarantined order by isin, date
    ) suspect
    join funds using (isin)
    cross join lateral (
      select date, close from prices where isin = suspect.isin and date < suspect.date order by date desc limit 1
    ) previous
    order by suspect.date, suspect.isin`.execute(db)
  return rows
}

export async function listHeldPrices({ db }: Context): Promise<HeldPrice[]> {
  return (await findSuspects(db)).map(suspect => ({
    ...suspect,
    close: priceText(suspect.close),
    previousClose: priceText(suspect.previousClose),
    nextClose: suspect.nextClose === null ? null : priceText(suspect.nextClose),
  }))
}

export async function heldPricesWaiting({ db }: Context): Promise<QueueSize> {
  const suspects = await findSuspects(db)
  return {
    count: suspects.length,
    oldest: suspects[0] ? pragueInstant(suspects[0].date, XETRA_CLOSES) : null,
  }
}

/** Has a fund's close quarantined on the day of a split that 25 % would not catch. */
export function expectSplit(
  outer: Context,
  staffId: string,
  split: { isin: string; date: Day }
): Promise<void> {
  return inTransaction(outer, async ctx => {
    const funds = await lockFunds(ctx.db)
    if (!funds.some(fund => fund.isin === split.isin)) throw notFound()
    const wasRun = await lockRunDays(ctx.db)
    if (wasRun(split.date)) {
      const text = {
        cs: 'Tento den je už uzavřen. Štěpení je nutné ohlásit před jeho denním během.',
        en: "That day has been run. A split must be announced before its day's run.",
      }
      throw new Problem(409, 'split_too_late', text, { field: 'date' })
    }
    const added = await ctx.db
      .insertInto('expectedSplits')
      .values(split)
      .onConflict(same => same.doNothing())
      .returning('date')
      .executeTakeFirst()
    if (!added) return
    await screenAgain(ctx, split)
    await audit(ctx, staffId, 'price.expect_split', split.isin, NO_CLIENT, {
      date: split.date,
    })
  })
}

/** The daily run multiplies the units, on the first day that it uses this close. */
async function recordSplit(
  db: Db,
  { isin, date, close, previousClose, overtaken }: Suspect,
  { newUnits, oldUnits }: Omit<Split, 'isin'>
): Promise<void> {
  if (overtaken) {
    throw new Problem(409, 'split_too_late', {
      cs: 'Pozdější cena tohoto fondu se už používá, takže k tomuto dni štěpení zapsat nelze.',
      en: 'A later close of this fund is already in use, so a split cannot be recorded for this day.',
    })
  }
  const expected = (previousClose * BigInt(oldUnits)) / BigInt(newUnits)
  if (!fitsSplit(previousClose, expected, close)) {
    const text = {
      cs: `Po takovém štěpení by cena byla kolem ${priceText(expected)}, ne ${priceText(close)}.`,
      en: `After such a split the close would be about ${priceText(expected)}, not ${priceText(close)}.`,
    }
    throw new Problem(422, 'split_mismatch', text, { field: 'newUnits' })
  }
  await db
    .insertInto('splits')
    .values({ isin, date, newUnits, oldUnits })
    .execute()
}

/** A corrected close is screened like a new one, so a slip of the finger stays quarantined. */
export function decideOnPrice(
  outer: Context,
  staffId: string,
  { isin, date }: { isin: string; date: Day },
  verdict: z.output<typeof priceVerdict>
): Promise<void> {
  return inTransaction(outer, async ctx => {
    await lockFunds(ctx.db)
    const suspect = (await findSuspects(ctx.db)).find(
      quarantined => quarantined.isin === isin && quarantined.date === date
    )
    if (!suspect || suspect.close !== (verdict.seen ?? suspect.close)) {
      throw alreadyDecided({
        cs: 'Tato cena není na řadě. Možná ji už vyřídil někdo jiný.',
        en: 'This close is not the one that waits. Someone else may have dealt with it.',
      })
    }
    const detail: Record<string, unknown> = {
      date,
      close: priceText(suspect.close),
    }
    if (verdict.action === 'correct') {
      const correctedFrom = suspect.correctedFrom ?? suspect.close
      await reviseClose(ctx, {
        ...suspect,
        close: verdict.close,
        correctedFrom,
        quarantined: true,
      })
      detail.correctedTo = priceText(verdict.close)
    } else {
      if (verdict.action === 'split') {
        await recordSplit(ctx.db, suspect, verdict)
        detail.ratio = `${verdict.newUnits}:${verdict.oldUnits}`
      }
      await reviseClose(ctx, { ...suspect, quarantined: false })
    }
    await audit(
      ctx,
      staffId,
      `price.${verdict.action}`,
      isin,
      NO_CLIENT,
      detail
    )
  })
}
