import type {
  Contributions,
  DipHistory,
  DipLimits,
} from '@autoinvest/core/dip/relief'
import { sql } from 'kysely'

import type { Db } from '../../../db/tables.ts'
import type { Contract } from './contract.ts'

export const readLimits = (db: Db): Promise<DipLimits[]> =>
  db.selectFrom('dipLimits').selectAll().orderBy('year').execute()

/** A deposit that was taken back counts in no year, and nor does a move between her goals. */
async function readContributions(
  db: Db,
  { id, userId, endedOn }: Contract
): Promise<DipHistory['paid']> {
  const { rows } = await sql<Contributions & { year: number }>`
    select extract(year from m.posted_on)::int as year,
      coalesce(sum(m.amount) filter (where p.method is distinct from 'employer'), 0)::bigint as own,
      coalesce(sum(m.amount) filter (where p.method = 'employer'), 0)::bigint as employer
    from goals g
    join movements m on m.user_id = g.user_id and m.goal_id = g.id and m.type = 'deposit'
    left join payments p on p.id = m.id
    where g.dip_id = ${id} and g.user_id = ${userId}
      and m.posted_on <= ${endedOn ?? 'infinity'} and m.status in ('trading', 'done')
      and not exists (
        select from transfers where status in ('reversed', 'booked')
          and payment_id = coalesce((m.reason->>'partOf')::uuid, m.id))
    group by 1`.execute(db)
  return new Map(rows.map(({ year, ...paid }) => [year, paid]))
}

/** With no contract, what one would start from. */
export async function readHistory(
  db: Db,
  userId: string,
  contract?: Contract
): Promise<DipHistory> {
  return {
    endedOn: contract?.endedOn ?? null,
    limits: await readLimits(db),
    elsewhere: await db
      .selectFrom('dipElsewhere')
      .select(['year', 'amount'])
      .where('userId', '=', userId)
      .orderBy('year')
      .execute(),
    paid: contract ? await readContributions(db, contract) : new Map(),
  }
}
