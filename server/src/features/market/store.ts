import type { Day } from '@autoinvest/core/calendar/days'
import { shareText } from '@autoinvest/core/money/amounts'
import type { Fund } from '@autoinvest/core/portfolio/fund'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import { type Context, forget, today } from '../../context.ts'
import type { Db } from '../../db/tables.ts'
import type { MarketData } from '../../files/market-folder.ts'

export const readFunds = (db: Db): Promise<Fund[]> =>
  db.selectFrom('funds').selectAll().orderBy('isin').execute()

/** Makes changes to funds, models and prices take turns. Gives every fund. */
export function lockFunds(db: Db): Promise<Fund[]> {
  return db
    .selectFrom('funds')
    .selectAll()
    .orderBy('isin')
    .forUpdate()
    .execute()
}

/** A changed cost holds from today. Earlier days keep theirs. */
export async function storeFunds(ctx: Context, funds: Fund[]): Promise<void> {
  for (const fund of funds) {
    await sql`insert into former_costs
      select isin, ${today(ctx)}, ter from funds where isin = ${fund.isin} and ter <> ${fund.ter}
      on conflict do nothing`.execute(ctx.db)
    await ctx.db
      .insertInto('funds')
      .values(fund)
      .onConflict(conflict => conflict.column('isin').doUpdateSet(fund))
      .execute()
  }
  forget(ctx)
}

/** Adds the next version of a family and risk level, and gives its id. */
export async function storeModel(
  ctx: Context,
  { family, riskLevel, weights }: MarketData['models'][number],
  validFrom: Day
): Promise<string> {
  const id = uuid()
  await ctx.db
    .insertInto('models')
    .values({
      id,
      family,
      riskLevel,
      validFrom,
      version: sql`(select coalesce(max(version), 0) + 1 from models where family = ${family} and risk_level = ${riskLevel})`,
      weights: JSON.stringify(
        weights.map(({ isin, weight }) => ({ isin, weight: shareText(weight) }))
      ),
    })
    .execute()
  forget(ctx)
  return id
}
