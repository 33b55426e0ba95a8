export const dip: string[] = [
  `create table dip_limits (
     year int primary key,
     own bigint not null,
     employer bigint not null,
     tax_rate bigint not null
   )`,
  `insert into dip_limits values (2024, 4800000, 5000000, 150000)`,
  `create table dip_contracts (
     id uuid primary key,
     user_id uuid not null references users,
     accepted_at timestamptz not null,
     opened_on date not null,
     unlocks_on date,
     ended_on date,
     employer_symbol text not null unique,
     employer_goal_id uuid not null,
     certified_for int not null,
     reminded_in int not null default 0
   )`,
  `create index dips_of_client on dip_contracts (user_id)`,
  `create unique index one_dip_each on dip_contracts (user_id) where ended_on is null`,
  `alter table goals add dip_id uuid references dip_contracts`,
  `create index goals_of_dip on goals (dip_id) where dip_id is not null`,
  `create table dip_elsewhere (
     user_id uuid not null references users,
     year int not null,
     amount bigint not null check (amount >= 0),
     primary key (user_id, year)
   )`,
  `create table dip_documents (
     id uuid primary key,
     user_id uuid not null references users,
     dip_id uuid not null references dip_contracts,
     kind text not null,
     year int not null,
     own bigint not null,
     employer bigint not null,
     created_at timestamptz not null,
     file bytea not null
   )`,
  `create index dip_documents_of_client on dip_documents (user_id)`,
  `alter table dip_documents alter column file set storage external`,
  `create trigger dip_documents_never_change before update or delete or truncate on dip_documents
     for each statement execute function refuse_change()`,
  `alter table withdrawals add ends_dip boolean not null default false`,
  `create index payments_taken_back on transfers (payment_id) where status in ('reversed', 'booked')`,
  // If the goal that she picked has ended, the employer pays the contract's oldest open one.
  `create or replace view symbols as
     select variable_symbol, user_id, id as goal_id, false as is_employers from goals
     union all select variable_symbol, user_id, null, false from client_symbols
     union all select employer_symbol, user_id, (
       select id from goals where dip_id = dip_contracts.id
       order by status <> 'active', id <> employer_goal_id, id limit 1), true
     from dip_contracts`,
]
