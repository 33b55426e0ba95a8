const withCrowns = (key: string): string =>
  `coalesce(nullif(reason::jsonb->'${key}', 'null') || '{"crownTenths": 0}', 'null')`

export const crowns: string[] = [
  `create table interest_rates (
     date date primary key,
     rate bigint not null check (rate >= 0)
   )`,
  `alter table goals add crown_tenths smallint not null default 0 check (crown_tenths between 0 and 10)`,
  `alter table goals add planned_on date`,
  `update goals set planned_on = (created_at at time zone 'Europe/Prague')::date where planned_monthly is not null`,
  `update settings set value = (value::jsonb || '{"crownsReturn": "0.02", "inflation": "0.02"}')::json where key = 'assumptions'`,
  `alter table books
     add aligned_crowns smallint not null default 0,
     add interest bigint not null default 0,
     add interest_accrued bigint not null default 0,
     add interest_carried bigint not null default 0,
     add crown_days bigint not null default 0,
     add interest_days int not null default 0`,
  `alter table goal_months add interest bigint not null default 0`,
  `update movements
   set reason = (reason::jsonb || jsonb_build_object('from', ${withCrowns('from')}, 'to', ${withCrowns('to')}))::json
   where type = 'rebalance'`,
]
