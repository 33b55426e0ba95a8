import type { Day } from '@autoinvest/core/calendar/days'
import type { Share } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import type { Db } from '../../db/tables.ts'

export type FundCosts = (isin: string, day: Day) => Share

/** Gives any fund's own yearly cost as it stood on a day. */
export async function readFundCosts(db: Db): Promise<FundCosts> {
  const { rows } = await sql<{ isin: string; endedOn: Day; ter: Share }>`
    select isin, ended_on, ter from former_costs
    union all select isin, '9999-12-31', ter from funds
    order by ended_on`.execute(db)
  const byFund = Map.groupBy(rows, row => row.isin)
  return (isin, day) => byFund.get(isin)!.find(cost => day < cost.endedOn)!.ter
}
