import type { NewCorrection } from '@autoinvest/contract/corrections'
import type { Day } from '@autoinvest/core/calendar/days'
import type { Mend } from '@autoinvest/core/correcting/mend'
import { type Price, priceText } from '@autoinvest/core/money/amounts'
import { priceAfter } from '@autoinvest/core/portfolio/splits'
import { fitsSplit, isSuspect } from '@autoinvest/core/portfolio/ticks'
import { sql } from 'kysely'

import type { Db } from '../../../db/tables.ts'
import { invalidField, Problem } from '../../../problem.ts'
import { readFunds } from '../../market/store.ts'
import { ALL_TICKS, type Tick } from '../../market/ticks.ts'

/** A correction that has been checked, and not yet stored. */
export interface Prepared {
  mend: Mend
  tick: Tick
  /** The first day that was run with the wrong figure, if any was. */
  firstDay: Day | null
}

/** A right figure that lies further than this from both of its neighbours is a slip of the finger. */
const BEYOND_BELIEF = 500_000n

async function readTick(db: Db, code: string, date: Day): Promise<Tick> {
  const { rows } = await sql<Tick>`
    select * from ${ALL_TICKS} ticks where code = ${code} and date = ${date}`.execute(
    db
  )
  if (!rows[0])
    throw invalidField('date', {
      cs: `Pro ${code} nemáme z tohoto dne žádnou cenu ani kurz.`,
      en: `${code} has no close or rate on that day.`,
    })
  if (rows[0].quarantined)
    throw new Problem(409, 'quarantined', {
      cs: 'Tento údaj se zatím nepoužil, protože čeká v karanténě. Vyřiďte ho tam.',
      en: 'This figure has not been used, as it is in quarantine. Decide on it there.',
    })
  return rows[0]
}

async function neighbour(
  db: Db,
  { code, date }: Tick,
  side: '<' | '>'
): Promise<Price | undefined> {
  const { rows } = await sql<Pick<Tick, 'close'>>`
    select close from ${ALL_TICKS} ticks
    where code = ${code} and not quarantined and date ${sql.raw(side)} ${date}
    order by date ${sql.raw(side === '<' ? 'desc' : 'asc')} limit 1`.execute(db)
  return rows[0]?.close
}

async function firstRunWith(
  db: Db,
  isins: string[],
  from: Day,
  test: ReturnType<typeof sql>
): Promise<Day | null> {
  const { rows } = await sql<{ day: Day | null }>`
    select min(date) as day from run_quotes
    where date >= ${from} and isin = any(${isins}::text[]) and ${test}`.execute(
    db
  )
  return rows[0]!.day
}

async function prepareFigure(
  db: Db,
  tick: Tick,
  kind: 'close' | 'rate',
  right: Price
): Promise<Prepared> {
  const { code, date, close } = tick
  if (right === close)
    throw new Problem(
      409,
      'nothing_to_correct',
      { cs: 'Tato hodnota už platí.', en: 'That is the figure already.' },
      { field: kind }
    )
  const near = [
    await neighbour(db, tick, '<'),
    await neighbour(db, tick, '>'),
  ].filter(other => other !== undefined)
  const nearest = near[0] ?? close
  if ([nearest, ...near].every(other => isSuspect(other, right, BEYOND_BELIEF)))
    throw invalidField(kind, {
      cs: `Okolní dny mají hodnotu kolem ${priceText(nearest)}. Zkontrolujte, jestli nejde o překlep.`,
      en: `The days around it have about ${priceText(nearest)}. Check for a slip of the finger.`,
    })
  const isins = (await readFunds(db))
    .filter(fund => fund.isin === code || fund.currency === code)
    .map(fund => fund.isin)
  const [was, is] = [priceText(close), priceText(right)]
  const used = sql`${sql.id(`${kind}_date`)} = ${date}`
  return {
    mend: { kind, code, date, isins, was, is },
    tick,
    firstDay: await firstRunWith(db, isins, date, used),
  }
}

async function prepareSplit(
  db: Db,
  tick: Tick,
  ratio: { newUnits: number; oldUnits: number }
): Promise<Prepared> {
  const { code, date, close } = tick
  const splits = await db
    .selectFrom('splits')
    .selectAll()
    .where('isin', '=', code)
    .where('date', '>=', date)
    .execute()
  const ended = await db
    .selectFrom('fundEvents')
    .select('id')
    .where('isin', '=', code)
    .executeTakeFirst()
  if (ended || splits.some(split => split.date > date))
    throw new Problem(409, 'split_overtaken', {
      cs: 'Fond se od té doby znovu štěpil, sloučil nebo skončil, takže toto štěpení už opravit nelze.',
      en: 'The fund has since split again, merged or closed, so this split can no longer be corrected.',
    })
  const known = splits[0] ?? { newUnits: 1, oldUnits: 1 }
  if (known.newUnits * ratio.oldUnits === known.oldUnits * ratio.newUnits)
    throw new Problem(409, 'nothing_to_correct', {
      cs: 'Tento poměr už platí.',
      en: 'That is the ratio already.',
    })
  const before = (await neighbour(db, tick, '<')) ?? close
  const expected = priceAfter(before, ratio)
  if (!fitsSplit(before, expected, close))
    throw invalidField('newUnits', {
      cs: `Po takovém štěpení by cena byla kolem ${priceText(expected)}, ne ${priceText(close)}.`,
      en: `After such a split the close would be about ${priceText(expected)}, not ${priceText(close)}.`,
    })
  const isins = [code]
  const day = await firstRunWith(db, isins, date, sql`close_date >= ${date}`)
  return {
    mend: {
      kind: 'split',
      code,
      date,
      isins,
      ...ratio,
      appliedOn: day ?? date,
    },
    tick,
    firstDay: day,
  }
}

/** Checks what staff ask for against the stored figures, and finds where it first mattered. */
export async function prepare(db: Db, asked: NewCorrection): Promise<Prepared> {
  const { date, isin, currency, close, rate, newUnits, oldUnits } = asked
  const tick = await readTick(db, isin ?? currency!, date)
  if (close !== undefined) return prepareFigure(db, tick, 'close', close)
  if (rate !== undefined) return prepareFigure(db, tick, 'rate', rate)
  return prepareSplit(db, tick, { newUnits: newUnits!, oldUnits: oldUnits! })
}

/** Everyone who has held one of its funds since the first wrong day. */
export const clientsConcerned = (
  { isins }: Mend,
  firstDay: Day
): ReturnType<typeof sql<{ userId: string }>> => sql`
  select user_id from books where isins && ${isins}::text[]
  union select user_id from ledger
  where date >= ${firstDay} and isin = any(${isins}::text[]) and user_id is not null`
