import type { AuditEntry } from '@autoinvest/contract/staff'
import { type RawBuilder, sql } from 'kysely'

import type { Db } from '../../../db/tables.ts'

type TouchedClients = Pick<AuditEntry, 'clients' | 'clientCount'>
type Row = AuditEntry['clients'][number] & { entryId: bigint; total: number }

/** One statement can touch many thousands. */
const MOST_NAMED = 5

/** Whom each of these entries touched, the `sought` clients first. */
export async function readTouched(
  db: Db,
  entryIds: bigint[],
  sought: RawBuilder<unknown> | null
): Promise<(entryId: bigint) => TouchedClients> {
  const soughtFirst = sought ? sql`user_id not in ${sought},` : sql``
  const { rows } = await sql<Row>`
    select e.entry_id, u.id, concat_ws(', ', k.full_name, u.email) as name, total,
      (select coalesce(json_agg(json_build_object('id', id, 'name', name) order by id), '[]')
        from goals where id = any(goal_ids)) as goals
    from unnest(${entryIds.map(String)}::bigint[]) e (entry_id)
    cross join lateral (
      select user_id, array_agg(goal_id) as goal_ids, (count(*) over ())::int as total
      from audit_links where entry_id = e.entry_id
      group by user_id order by ${soughtFirst} user_id limit ${MOST_NAMED}) named
    join users u on u.id = named.user_id
    left join kyc_profiles k on k.user_id = u.id
    order by ${sought ? sql`u.id not in ${sought},` : sql``} u.id`.execute(db)
  const byEntry = Map.groupBy(rows, row => row.entryId)
  return entryId => {
    const own = byEntry.get(entryId) ?? []
    return {
      clients: own.map(({ id, name, goals }) => ({ id, name, goals })),
      clientCount: own[0]?.total ?? 0,
    }
  }
}
