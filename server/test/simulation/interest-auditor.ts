// Shares no sums with the product: it reads rows and does its own.
import { sql } from 'kysely'

// Reservations leave no trace once they end, so the database notes them as each
// day's run finishes. What the run itself began came after that day's interest.
const WITNESS = [
  `create table evenings (date date primary key, open uuid[], last_entry bigint, reserved json)`,
  `create function note_evening() returns trigger language plpgsql as $$ begin
     insert into evenings (date, open) values (new.date,
       array(select id from movements where status in ('trading', 'ready') and created_on <= new.date))
     on conflict do nothing;
     update evenings set
       last_entry = (select coalesce(max(id), 0) from ledger),
       reserved = (select coalesce(json_agg(json_build_array(goal_id, movements.reserved::text)), '[]')
         from movements where id = any(open))
     where date = new.date and last_entry is null and new.finished_at is not null;
     return null;
   end $$`,
  `create trigger note_evening after insert or update on run_days for each row execute function note_evening()`,
]

export async function witnessEvenings(db) {
  for (const statement of WITNESS) await sql.raw(statement).execute(db)
}

/** Gives each goal's interest since it began, in 365,000,000ths of a haléř. */
export function makeInterestAuditor() {
  const earned = new Map<string, bigint>()
  let lastDay = '1900-01-01'
  return async rows => {
    for (const evening of await rows(sql`
      select date, last_entry, reserved,
        coalesce((select rate from interest_rates where date <= evenings.date order by date desc limit 1), 0) as rate
      from evenings where date > ${lastDay} and last_entry is not null order by date`)) {
      const { date, lastEntry, reserved, rate } = evening
      // When a run is late, money that came since earns nothing yet, and money that left since was reserved.
      for (const { goalId, cash } of await rows(sql`
        select goal_id, coalesce(sum(crowns) filter (where crowns < 0 or date < ${date} or date = ${date} and kind <> 'interest'), 0) as cash
        from postings where account = 'goal' and entry_id <= ${lastEntry} group by goal_id`)) {
        const free = reserved.reduce(
          (left, [id, amount]) =>
            id === goalId ? left - BigInt(amount) : left,
          cash
        )
        if (free > 0n)
          earned.set(goalId, (earned.get(goalId) ?? 0n) + free * rate)
      }
      lastDay = date
    }
    return earned
  }
}
