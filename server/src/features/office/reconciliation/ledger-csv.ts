import { Readable } from 'node:stream'

import type { Locale } from '@autoinvest/contract/text'
import type { Day } from '@autoinvest/core/calendar/days'
import { moneyText, unitsText } from '@autoinvest/core/money/amounts'
import { stringify } from 'csv-stringify/sync'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { DIALECTS } from '../../../files/dialects.ts'

const HEADINGS = [
  ...['entry', 'date', 'kind', 'payer', 'payee', 'amountCzk'],
  ...['isin', 'units', 'goalId', 'movementId'],
]
const IDS_AT_ONCE = 20_000n

/** No cell is anyone's free text, so none needs guarding against formulas. */
async function* chunks(
  { db }: Context,
  { from, to }: { from: Day; to: Day },
  language: Locale
): AsyncGenerator<string> {
  const { delimiter, point } = DIALECTS[language]
  const options = { delimiter, record_delimiter: 'windows' } as const
  yield stringify([HEADINGS], { ...options, bom: true })
  const { rows } = await sql<{ first: bigint | null; last: bigint }>`
    select min(id) as first, max(id) as last from (
      select id from ledger where date between ${from} and ${to} offset 0) period`.execute(
    db
  )
  const { first, last } = rows[0]!
  for (let at = first; at !== null && at <= last; at += IDS_AT_ONCE) {
    const entries = await db
      .selectFrom('ledger')
      .selectAll()
      .select(sql<string>`id::text`.as('entry'))
      .where(sql<boolean>`id >= ${at} and id < ${at + IDS_AT_ONCE}`)
      .where(sql<boolean>`date between ${from} and ${to}`)
      .orderBy(sql`id`)
      .execute()
    yield stringify(
      entries.map(each => [
        ...[each.entry, each.date, each.kind, each.payer, each.payee],
        moneyText(each.amount).replace('.', point),
        each.isin,
        each.isin && unitsText(each.units).replace('.', point),
        ...[each.goalId, each.movementId],
      ]),
      options
    )
  }
}

/** A period's entries in the order of booking, streamed however many they are. */
export const ledgerCsv = (...wanted: Parameters<typeof chunks>): Readable =>
  Readable.from(chunks(...wanted))
