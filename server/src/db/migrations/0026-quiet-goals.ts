const leeway = [
  `alter table books add leeway float8`,
  `create function end_leeway() returns trigger language plpgsql as $$
     begin update books set leeway = null where goal_id = new.id; return null; end $$`,
  `create trigger new_mix_ends_leeway after update on goals for each row
     when ((old.family, old.risk_level, old.brake, old.landing, old.crown_tenths, old.target_date)
       is distinct from (new.family, new.risk_level, new.brake, new.landing, new.crown_tenths, new.target_date))
     execute function end_leeway()`,
]

const ownFlows = [
  `alter table goal_month_ends
     add own_dates date[] not null default '{}', add own_amounts bigint[] not null default '{}'`,
  `update goal_month_ends set own_dates = own.dates, own_amounts = own.amounts
   from (
     select goal_id, array_agg(date order by month, place) as dates,
       array_agg(case term when 'paidIn' then amount else -amount end order by month, place) as amounts
     from goal_months, unnest(flow_dates, flow_terms, flow_amounts) with ordinality as flow(date, term, amount, place)
     where term in ('paidIn', 'takenOut') and amount <> 0 group by goal_id) own
   where own.goal_id = goal_month_ends.goal_id`,
]

export const quietGoals: string[] = [...leeway, ...ownFlows]
