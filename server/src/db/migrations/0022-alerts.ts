export const alerts: string[] = [
  `create table tax_years (
     year int not null,
     user_id uuid not null references users,
     sold_elsewhere bigint not null default 0 check (sold_elsewhere >= 0),
     primary key (year, user_id)
   )`,
  `create index orders_sold on orders (filled_on)
     where status = 'filled' and side = 'sell' and reason <> 'fee'`,
  `insert into tax_years (year, user_id)
     select distinct extract(year from filled_on), user_id from orders
     where status = 'filled' and side = 'sell' and reason <> 'fee'`,
  `create table goals_behind (
     goal_id uuid primary key references goals,
     since date not null,
     told boolean not null
   )`,
  `create table alert_checks (
     subject text not null,
     user_id uuid not null,
     primary key (subject, user_id)
   )`,
  `create index unplanned_payments on payments (created_at)
     where status = 'paid' and plan_id is null and method <> 'standing_order'`,
  `create index unplanned_payments_of_client on payments (user_id, created_at)
     where status = 'paid' and plan_id is null and method <> 'standing_order'`,
  `alter table notices add on_home boolean not null default false`,
  `create index notices_on_home on notices (user_id) where on_home`,
]
