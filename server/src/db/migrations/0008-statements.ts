export const statements: string[] = [
  `create table statements (
     id uuid primary key,
     user_id uuid not null references users,
     month text collate "C" not null,
     created_at timestamptz not null,
     file bytea not null,
     unique (user_id, month)
   )`,
  // A PDF is compressed already.
  `alter table statements alter column file set storage external`,
  `create trigger statements_never_change before update or delete or truncate on statements
     for each statement execute function refuse_change()`,
  `create table statement_months (month text collate "C" primary key)`,
  `create table statement_batches (
     id bigint generated always as identity primary key,
     month text not null,
     user_ids uuid[] not null,
     not_before timestamptz not null
   )`,
  `create index payments_under_way on payments (goal_id)
     where status in ('created', 'pending') and method in ('card', 'pay_later')`,
]
