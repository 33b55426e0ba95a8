import type { Text } from '@autoinvest/contract/text'
import type { Day } from '@autoinvest/core/calendar/days'
import { nextTradingDay } from '@autoinvest/core/calendar/working-days'
import { custodySurplus, isCrumb } from '@autoinvest/core/dealing/custody'
import { settlesOn } from '@autoinvest/core/dealing/fill'
import { type Units, worth } from '@autoinvest/core/money/amounts'
import { abs } from '@autoinvest/core/money/decimal'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import { today } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import type { Db } from '../../../db/tables.ts'
import { postEntries } from '../../books/ledger.ts'
import { between } from '../reconciliation/house.ts'
import {
  cs,
  en,
  type Finding,
  type Source,
  type Way,
} from '../reconciliation/finding.ts'
import { bookedUnits, statementDays, unsettledOn } from './custody.ts'
import { bookQuotes } from './positions.ts'
import { TRADED_UNTIL } from './traded-until.ts'

/** How many statements back a difference is traced, to tell its age. */
const TRACED_STATEMENTS = 20

async function surplusOn(db: Db, day: Day): Promise<Map<string, Units>> {
  const reported = await db
    .selectFrom('custodyPositions')
    .select(['isin', 'units'])
    .where('date', '=', day)
    .execute()
  return custodySurplus(
    await bookedUnits(db, day),
    await unsettledOn(db, day),
    new Map(reported.map(({ isin, units }) => [isin, units]))
  )
}

/** For each fund, the first of the statements in a row on which it has differed. */
async function differingSince(
  db: Db,
  isins: string[],
  [latest, ...earlier]: Day[]
): Promise<Map<string, Day>> {
  const since = new Map(isins.map(isin => [isin, latest!]))
  let open = isins
  for (const day of earlier) {
    if (open.length === 0) break
    const surplus = await surplusOn(db, day)
    open = open.filter(isin => surplus.has(isin))
    for (const isin of open) since.set(isin, day)
  }
  return since
}

async function likelyCause(db: Db, isin: string, day: Day): Promise<Text> {
  const { rows } = await sql<{ split: boolean; unfilled: boolean }>`
    select
      exists (select from splits where isin = ${isin} and date <= ${day}
        and (applied_on is null or applied_on > ${day})) as split,
      exists (select from tickets where isin = ${isin} and trade_on between ${day}::date - 7 and ${day}
        and units > (select coalesce(sum(units), 0) from fills where ticket_on = trade_on and isin = ${isin})
      ) as unfilled`.execute(db)
  if (rows[0]!.split)
    return {
      cs: 'Štěpení fondu se ten den ještě nepromítlo do knih. Naimportujte novější výpis.',
      en: "The fund's split had not reached the books on that day. Import a later statement.",
    }
  if (rows[0]!.unfilled)
    return {
      cs: 'Nedávný pokyn není provedený celý, takže nejspíš chybí obchod. Vyžádejte si ho od brokera.',
      en: 'A recent ticket is not filled in full, so a fill is probably missing. Ask the broker for it.',
    }
  return {
    cs: 'Obchod se možná vypořádal pozdě nebo je naimportovaný dvakrát. Jinak se zeptejte schovatele.',
    en: 'A trade may have settled late, or be imported twice. Otherwise ask the custodian.',
  }
}

/** Dated the statement's day, so that this statement agrees. The next ticket evens the house out. */
const houseTakes = (isin: string, surplus: Units, date: Day): Way => ({
  id: 'house',
  label: { cs: 'Převezme obchodník', en: 'The house takes it over' },
  book: ctx =>
    postEntries(ctx, [
      {
        kind: 'adjustment',
        ...between('house', 'broker', surplus),
        amount: 0n,
        isin,
        units: abs(surplus),
        movementId: uuid(),
        date,
      },
    ]),
})

/** The custodian's latest statement against savers' and the house's units. */
export const custodyDifferences: Source = async ctx => {
  const { db } = ctx
  const days = await statementDays(db, TRACED_STATEMENTS)
  const [day] = days
  if (!day) return []
  const surplus = await surplusOn(db, day)
  if (surplus.size === 0) return []
  const since = await differingSince(db, [...surplus.keys()], days)
  const quotes = await bookQuotes(ctx)
  const findings: Finding[] = []
  for (const [isin, units] of surplus) {
    const price = quotes.get(isin)?.price
    const cause = await likelyCause(db, isin, day)
    findings.push({
      kind: 'custody',
      // With the figures, so that nobody books others than those that she saw.
      key: `${isin}/${units}`,
      since: since.get(isin)!,
      amount: price && worth(units, price),
      isin,
      units,
      title:
        units < 0n
          ? { cs: 'V úschově chybí kusy', en: 'Units missing in custody' }
          : { cs: 'V úschově přebývají kusy', en: 'Extra units in custody' },
      cause: {
        cs: `Výpis schovatele z ${cs.day(day)} nesouhlasí s knihami. ${cause.cs}`,
        en: `The custodian's statement of ${en.day(day)} differs from the books. ${cause.en}`,
      },
      ways: [houseTakes(isin, units, day)],
    })
  }
  return findings
}

async function firstDayDue(db: Db): Promise<Day | null> {
  const last =
    (await statementDays(db, 1))[0] ?? (await readSetting(db, TRADED_UNTIL))
  if (last) return nextTradingDay(last)
  const { first } = await db
    .selectFrom('fills')
    .select(db.fn.min<Day | null>('date').as('first'))
    .executeTakeFirstOrThrow()
  return first && settlesOn(first)
}

/** While there are units to keep, each trading day's statement is due on the next. */
export const missingCustodyStatement: Source = async ctx => {
  const day = await firstDayDue(ctx.db)
  if (!day || nextTradingDay(day) >= today(ctx)) return []
  const booked = await bookedUnits(ctx.db, today(ctx))
  if ([...booked.values()].every(isCrumb)) return []
  return [
    {
      kind: 'missing_custody',
      key: day,
      since: day,
      title: { cs: 'Chybí výpis schovatele', en: 'No custody statement' },
      cause: {
        cs: `Od ${cs.day(day)} nemáme výpis kusů v úschově. Naimportujte ten nejnovější.`,
        en: `No statement shows the units in custody from ${en.day(day)} on. Import the latest one.`,
      },
      ways: [],
    },
  ]
}
