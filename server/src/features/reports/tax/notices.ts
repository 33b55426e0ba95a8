import { returnFigures } from '@autoinvest/contract/tax-words'
import { type Day, yearOf } from '@autoinvest/core/calendar/days'
import { moneyText } from '@autoinvest/core/money/amounts'
import { lotsFrom } from '@autoinvest/core/tax/lots'
import { PROCEEDS_LIMIT, soldIn, taxYear } from '@autoinvest/core/tax/year'
import { sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import { loadTaxEntries } from '../../books/lots.ts'
import { type Notice, notify } from '../../messages/notices/notify.ts'
import { untold } from '../../messages/notices/untold.ts'
import { summariesOf } from './summary.ts'

/** Tells those whom our sales have taken over this year's limit. Only their lots are read. */
export async function tellOfLimit(
  ctx: Context,
  userIds: string[]
): Promise<void> {
  const { db } = ctx
  const year = yearOf(today(ctx))
  const newYear: Day = `${year}-01-01`
  const { rows } = await sql<{ userId: string; elsewhere: bigint }>`
    select user_id, coalesce(sold_elsewhere, 0) as elsewhere from (
      select user_id, ${year}::int as year, sum(amount) as sold from ledger
      where ${isAnyOf('userId', userIds)} and date >= ${newYear} and kind in ('sell', 'redemption')
      group by user_id
    ) ours left join tax_years using (year, user_id)
    where ${PROCEEDS_LIMIT}::bigint - coalesce(sold_elsewhere, 0) between 0 and sold - 1`.execute(
    db
  )
  const occasion = { kind: 'sales_over_limit', key: String(year) } as const
  const notices: Notice[] = []
  for (const { userId, elsewhere } of await untold(
    db,
    rows.map(row => ({ ...row, ...occasion }))
  )) {
    const { sold } = lotsFrom(await loadTaxEntries(db, userId, year))
    const { withinLimit, taxableGain } = taxYear(soldIn(sold, year), elsewhere)
    if (withinLimit) continue
    const taxableGainCzk = moneyText(taxableGain)
    notices.push({ ...occasion, userId, year: String(year), taxableGainCzk })
  }
  await notify(ctx, notices)
}

/** Sends last year's figures to those who had money with us in it. */
export async function tellOfYear(
  ctx: Context,
  userIds: string[]
): Promise<void> {
  const year = String(yearOf(today(ctx)) - 1)
  const summaryOf = await summariesOf(ctx, Number(year))
  const notices: Notice[] = []
  for (const userId of userIds) {
    const summary = await summaryOf(userId)
    const { costs, lots, interestCzk } = summary
    if (costs.days + lots.length + Number(interestCzk) === 0) continue
    const figures = {
      ...returnFigures(summary),
      costsCzk: costs.total.amountCzk,
    }
    notices.push({ kind: 'tax_year', userId, key: year, year, ...figures })
  }
  await notify(ctx, notices)
}
