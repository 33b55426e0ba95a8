import type {
  QuarantinedPrice,
  priceVerdict,
} from '@autoinvest/contract/staff-market'
import type { Day } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import { type Price, priceText } from '@autoinvest/core/money/amounts'
import { priceAfter, type Split } from '@autoinvest/core/portfolio/splits'
import { fitsSplit } from '@autoinvest/core/portfolio/ticks'
import { sql } from 'kysely'
import type * as z from 'zod'

import { type Context, inTransaction } from '../../../context.ts'
import type { Db } from '../../../db/tables.ts'
import { alreadyDecided, notFound, Problem } from '../../../problem.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import type { QueueSize } from '../queue-size.ts'
import {
  ALL_TICKS,
  isRate,
  reviseTick,
  screenAgain,
  type Tick,
} from '../../market/ticks.ts'
import { lockRunDays } from '../../market/run-market.ts'
import { lockFunds } from '../../market/store.ts'

const XETRA_CLOSES = '17:30'

interface Suspect extends Tick {
  isin: string | null
  name: string
  /** The tick that it was measured against: the one before, if there is one. */
  previousDate: Day
  previousClose: Price
  following: number
  nextClose: Price | null
  /** A later close is in use, so this one only fills a gap in the past. */
  overtaken: boolean
}

/** Each series' oldest quarantined tick, which is the one to decide on. Oldest first. */
async function findSuspects(db: Db): Promise<Suspect[]> {
  const { rows } = await sql<Suspect>`
    select suspect.*, funds.isin, coalesce(funds.name, code || '/CZK') as name,
      previous.date as previous_date, previous.close as previous_close,
      (select close from ${ALL_TICKS} later where code = suspect.code and date > suspect.date order by date limit 1) as next_close,
      exists (select from ${ALL_TICKS} later where code = suspect.code and date > suspect.date and not quarantined) as overtaken
    from (
      select distinct on (code) *, (count(*) over (partition by code))::int - 1 as following
      from ${ALL_TICKS} ticks where quarantined order by code, date
    ) suspect
    left join funds on isin = code
    cross join lateral (
      select date, close from ${ALL_TICKS} other where code = suspect.code and date <> suspect.date
      order by date > suspect.date, abs(date - suspect.date) limit 1
    ) previous
    order by suspect.date, code`.execute(db)
  return rows
}

export async function listQuarantined({
  db,
}: Context): Promise<QuarantinedPrice[]> {
  return (await findSuspects(db)).map(suspect => ({
    ...suspect,
    close: priceText(suspect.close),
    previousClose: priceText(suspect.previousClose),
    nextClose: suspect.nextClose === null ? null : priceText(suspect.nextClose),
  }))
}

export async function quarantineSize({ db }: Context): Promise<QueueSize> {
  const suspects = await findSuspects(db)
  return {
    count: suspects.length,
    oldest: suspects[0] ? pragueInstant(suspects[0].date, XETRA_CLOSES) : null,
  }
}

/** Has a fund's close quarantined on the day of a split too small for the limits to catch. */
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
    await screenAgain(ctx, { code: split.isin, date: split.date })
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
  if (isin === null) {
    throw new Problem(422, 'not_a_fund', {
      cs: 'Štěpit lze jen podíly fondu. Kurz potvrďte, nebo opravte.',
      en: "Only a fund's units can split. Confirm the rate, or correct it.",
    })
  }
  if (overtaken) {
    throw new Problem(409, 'split_too_late', {
      cs: 'Pozdější cena tohoto fondu se už používá, takže k tomuto dni štěpení zapsat nelze.',
      en: 'A later close of this fund is already in use, so a split cannot be recorded for this day.',
    })
  }
  const expected = priceAfter(previousClose, { newUnits, oldUnits })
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

/** Refuses unless this tick is the one that waits, at the figure that staff have `seen`. */
export async function lockSuspect(
  ctx: Context,
  { code, date }: Pick<Tick, 'code' | 'date'>,
  seen?: Price
): Promise<Suspect> {
  await lockFunds(ctx.db)
  const suspect = (await findSuspects(ctx.db)).find(
    tick => tick.code === code && tick.date === date
  )
  if (!suspect || suspect.close !== (seen ?? suspect.close)) {
    throw alreadyDecided({
      cs: 'Tato cena není na řadě. Možná ji už vyřídil někdo jiný.',
      en: 'This close is not the one that waits. Someone else may have dealt with it.',
    })
  }
  return suspect
}

/** A corrected close is screened like a new one, so a slip of the finger stays quarantined. */
export function decideOnPrice(
  outer: Context,
  staffId: string,
  { code, date }: Pick<Tick, 'code' | 'date'>,
  verdict: z.output<typeof priceVerdict>
): Promise<void> {
  return inTransaction(outer, async ctx => {
    const suspect = await lockSuspect(ctx, { code, date }, verdict.seen)
    const detail: Record<string, unknown> = {
      date,
      close: priceText(suspect.close),
    }
    if (verdict.action === 'correct') {
      const correctedFrom = suspect.correctedFrom ?? suspect.close
      await reviseTick(ctx, {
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
      await reviseTick(ctx, { ...suspect, quarantined: false })
    }
    await audit(
      ctx,
      staffId,
      `price.${verdict.action}`,
      isRate(code) ? `${code}/CZK` : code,
      NO_CLIENT,
      detail
    )
  })
}
