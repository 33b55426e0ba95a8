export const split: string[] = [
  `create table client_symbols (
     user_id uuid primary key references users,
     variable_symbol text not null unique
   )`,
  `create table split_shares (
     goal_id uuid primary key references goals,
     user_id uuid not null references client_symbols,
     share bigint not null check (share > 0)
   )`,
  `create index shares_of_client on split_shares (user_id)`,
  `create view symbols as
     select variable_symbol, user_id, id as goal_id from goals
     union all select variable_symbol, user_id, null from client_symbols`,
  `alter table books add moved bigint not null default 0, add held_at_end json`,
  `alter table goal_months add moved bigint not null default 0`,
  `alter table payments alter goal_id drop not null`,
  `alter table recurring_plans alter goal_id drop not null`,
  `create index split_order_arrivals on payments (user_id, amount, created_at)
     where method = 'standing_order' and goal_id is null`,
]
