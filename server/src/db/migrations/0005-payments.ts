export const payments: string[] = [
  `create table payments (
     id uuid primary key,
     user_id uuid not null references users,
     goal_id uuid not null references goals,
     method text not null,
     amount bigint not null check (amount > 0),
     status text not null,
     provider_ref text,
     created_at timestamptz not null
   )`,
  `create index payments_of_goal on payments (goal_id)`,
  `create table recurring_plans (
     id uuid primary key,
     user_id uuid not null references users,
     goal_id uuid not null references goals,
     amount bigint not null check (amount > 0),
     frequency text not null,
     day_of_period int not null,
     method text not null,
     status text not null,
     next_run_at date not null,
     created_at timestamptz not null
   )`,
  `create index plans_of_goal on recurring_plans (goal_id)`,
]
