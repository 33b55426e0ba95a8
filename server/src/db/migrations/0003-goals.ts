export const goals: string[] = [
  `create table questionnaire_answers (
     user_id uuid not null references users,
     question_id int not null,
     answer int not null,
     answered_at timestamptz not null,
     primary key (user_id, answered_at, question_id)
   )`,
  `create table goals (
     id uuid primary key,
     user_id uuid not null references users,
     name text not null,
     type text not null,
     target_amount bigint,
     target_date date,
     family text not null default 'classic',
     risk_level int not null check (risk_level between 1 and 5),
     brake boolean not null default false,
     landing boolean not null default false,
     status text not null default 'active',
     variable_symbol text not null unique,
     created_at timestamptz not null,
     deleted_at timestamptz
   )`,
  `create unique index goals_of_client on goals (user_id, id)`,
]
