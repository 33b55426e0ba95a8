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
  // A correction changes the accrued fee with no entry, and a move needs to know when.
  `create table fee_mends (number bigserial, id bigint, goal_id uuid, amount bigint)`,
  `create function note_mend() returns trigger language plpgsql as $$ begin
     insert into fee_mends (id, goal_id, amount) select max(id), new.goal_id, new.accrued from ledger;
     return null;
   end $$`,
  `create trigger note_mend after insert on corrected_goals for each row execute function note_mend()`,
]

export async function witnessEvenings(db) {
  for (const statement of WITNESS) await sql.raw(statement).execute(db)
}

/** Gives each goal's interest for one day, in 365,000,000ths of a haléř. */
export async function earnedOn(rows, { date, lastEntry, reserved }) {
  const earned = new Map<string, bigint>()
  // When a run is late, money that came since earns nothing yet, and money that left since was reserved.
  for (const { goalId, cash, rate } of await rows(sql`
    select goal_id, coalesce(sum(crowns) filter (where crowns < 0 or date < ${date} or date = ${date} and kind <> 'interest'), 0) as cash,
      coalesce((select rate from interest_rates where date <= ${date} order by date desc limit 1), 0) as rate
    from postings where account = 'goal' and entry_id <= ${lastEntry} group by goal_id`)) {
    const free = reserved.reduce(
      (left, [id, amount]) => (id === goalId ? left - BigInt(amount) : left),
      cash
    )
    if (free > 0n) earned.set(goalId, free * rate)
  }
  return earned
}
