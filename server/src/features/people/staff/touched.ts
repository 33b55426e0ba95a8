import { type RawBuilder, sql } from 'kysely'

/** The clients and goals that a staff action touched, as a query for them. */
export type Touched = RawBuilder<{ userId: string; goalId: string | null }>

const uuids = (ids: readonly string[]): RawBuilder<unknown> =>
  sql`select unnest(${ids}::uuid[])`

/** A transfer that no goal got still concerns the goal whose symbol it bears. */
const goalsOfPayments = (ids: RawBuilder<unknown>): Touched => sql`
  select user_id, id from goals where id in (
    select goal_id from withdrawals where id in (${ids})
    union select goal_id from payments where id in (${ids})
    union select coalesce(t.goal_id, g.id) from transfers t
      left join goals g using (variable_symbol) where t.id in (${ids}))
  union select user_id, null from payments where goal_id is null and id in (${ids})
  union select s.user_id, null from transfers t join client_symbols s using (variable_symbol) where t.id in (${ids})`

export const touching = {
  clients: (ids: readonly string[]): Touched =>
    sql`select unnest(${ids}::uuid[]), null::uuid`,
  emails: (emails: readonly string[]): Touched =>
    sql`select id, null::uuid from users where email = any(${emails}::text[])`,
  goals: (ids: readonly string[]): Touched =>
    sql`select user_id, id from goals where id in (${uuids(ids)})`,
  /** Withdrawals, transfers and deposits, by their ids. */
  payments: (ids: readonly string[]): Touched => goalsOfPayments(uuids(ids)),
  paymentFile: (id: string): Touched =>
    goalsOfPayments(sql`select id from filed_payments where file_id = ${id}`),
}

/** For what concerns all clients alike, or none: a setting, a price, a sign-in. */
export const NO_CLIENT: Touched = touching.clients([])
