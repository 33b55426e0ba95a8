export const speed: string[] = [
  ...['books', 'goal_months'].map(
    table =>
      `alter table ${table} alter gains type text using translate(gains::text, '[] ', '')`
  ),
  `create table goal_trails (
     goal_id uuid primary key,
     trail text not null
   ) with (fillfactor = 70)`,
  `insert into goal_trails
   select goal_id, string_agg(concat(
     case when starts then concat_ws(',', first_day, first_paid, first_paid, '') end,
     concat_ws(',', last_day, closing, paid_in - taken_out - case when starts then first_paid else 0 end, '')
   ), '' order by month)
   from goal_months,
     lateral (select flows->0->>0, (flows->0->>1)::bigint,
       ((month || '-01')::date + interval '1 month - 1 day')::date::text) f(first_day, first_paid, last_day),
     lateral (select opening = 0 and first_day < last_day) s(starts)
   group by goal_id`,
  // One check in place of two, which also says that the goal is this client's.
  `drop index goals_of_client`,
  `create unique index goals_of_client on goals (user_id, id)`,
  `alter table payments
     drop constraint payments_user_id_fkey,
     drop constraint payments_goal_id_fkey,
     add foreign key (user_id, goal_id) references goals (user_id, id)`,
]
