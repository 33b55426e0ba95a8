export const corrections: string[] = [
  `alter table books add corrections bigint not null default 0`,
  `alter table goal_months add corrected bigint not null default 0`,
  `create table corrections (
     id uuid primary key,
     mend json not null,
     first_day date,
     reason text not null,
     created_at timestamptz not null
   )`,
  `create table corrections_due (
     correction_id uuid not null,
     user_id uuid not null,
     primary key (user_id, correction_id)
   )`,
  `create index clients_due on corrections_due (correction_id, user_id)`,
  `create table corrected_goals (
     correction_id uuid not null,
     user_id uuid not null,
     goal_id uuid not null,
     change bigint not null,
     accrued bigint not null,
     waived bigint not null,
     primary key (goal_id, correction_id)
   )`,
  `create index goals_of_correction on corrected_goals (correction_id)`,
  `create table restatements (
     correction_id uuid not null,
     user_id uuid not null,
     goal_id uuid not null,
     entry_id bigint,
     date date not null,
     isin text not null,
     units numeric not null,
     amount bigint not null
   )`,
  `create index restatements_of_client on restatements (user_id)`,
  ...['corrections', 'corrected_goals', 'restatements'].map(
    table => `create trigger ${table}_never_change before update or delete or truncate on ${table}
       for each statement execute function refuse_change()`
  ),
  `create table fund_events (
     id uuid primary key,
     isin text not null unique references funds,
     date date not null,
     event json not null,
     reason text not null
   )`,
]
