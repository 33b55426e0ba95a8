import { sql } from 'kysely'

import type { Db } from '../../../db/tables.ts'
import { unbookedTransfers } from '../unmatched.ts'

/** What is wrong with a record, and the query that finds the ids of such records. */
const CHECKS = {
  'Movement %: its entries differ from its amount or its orders': sql`
    select id from (
      select movement_id as id, kind, isin, date, amount, units from ledger
      where kind in ('deposit', 'payout', 'fee', 'interest', 'reversal', 'buy', 'sell')
      union all
      select movement_id, side, isin, filled_on, -amount, -units from orders where status = 'filled'
      union all
      select id, replace(type, 'withdrawal', 'payout'), null, posted_on, -amount, 0 from movements
      where type in ('withdrawal', 'fee', 'interest', 'reversal') and status = 'done' or type = 'deposit' and status in ('trading', 'done') and goal_id <> user_id
    ) sides group by id, kind, isin, date having sum(amount) <> 0 or sum(units) <> 0`,
  'Goal %: its corrections differ from their entries': sql`
    select id from (
      select goal_id as id, change from corrected_goals
      union all
      select goal_id, -crowns from postings where kind = 'correction' and account = 'goal'
    ) sides group by id having sum(change) <> 0`,
  'Payment %: its parts do not add up to it': sql`
    select id from (
      select id, amount from movements where goal_id = user_id and status = 'done'
      union all
      select (reason->>'partOf')::uuid, -amount from movements where type = 'deposit' and reason->>'partOf' is not null
    ) sides group by id having sum(amount) <> 0`,
  'Client %: the two sides of her moves differ': sql`
    select user_id as id from postings where account = 'transit'
    group by user_id, date, isin having sum(crowns) <> 0 or sum(units) <> 0
    union all
    select user_id from movements where type = 'move' group by user_id, posted_on
    having sum((reason->>'fee')::numeric) <> 0 or sum((reason->>'interest')::numeric) <> 0`,
  'Move %: its entries differ from its amount': sql`
    select id from (
      select movement_id as id, amount from ledger where kind in ('move_in', 'move_out')
      union all select id, -amount from movements where type = 'move'
    ) sides group by id having sum(amount) <> 0`,
  "Order %: its price is not its day's close and rate": sql`
    with quote as materialized (select * from run_quotes)
    select id from orders left join quote on quote.date = filled_on and quote.isin = orders.isin
    where status = 'filled' and (orders.close, orders.rate, orders.rate_date)
      is distinct from (quote.close, quote.rate, quote.rate_date)`,
  'Order %: it is open, but its movement is not': sql`
    select id from orders where status = 'open' and not exists (
      select from movements where id = movement_id and goal_id = orders.goal_id and status = 'trading')`,
  'Movement %: its open purchases differ from the cash reserved for them': sql`
    select id from movements left join (
      select movement_id as id, sum(amount) as buying from orders where status = 'open' group by movement_id
    ) open using (id)
    where type = 'deposit' and status = 'trading' and reserved is distinct from buying`,
  'Goal %: more cash is reserved than it has': sql`
    select goal_id as id from movements left join books using (goal_id)
    where status in ('trading', 'ready') group by goal_id, cash having sum(reserved) > coalesce(cash, -1)`,
  'Transfer %: the account of unmatched money differs from it':
    unbookedTransfers(),
}

/** Checks movements, orders and transfers inside the database, however many they are. */
export async function wrongRecords(db: Db, limit: number): Promise<string[]> {
  const found: string[] = []
  for (const [fault, query] of Object.entries(CHECKS)) {
    const { rows } = await sql<{ id: string }>`
      select distinct id from (${query}) wrong limit ${limit}`.execute(db)
    found.push(...rows.map(({ id }) => fault.replace('%', id)))
  }
  return found
}
