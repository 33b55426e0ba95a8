export const clients: string[] = [
  `create function refuse_change() returns trigger language plpgsql as $$
   begin raise exception '% is append-only', tg_table_name; end $$`,
  `create table settings (key text primary key, value json not null)`,
  `create table users (
     id uuid primary key,
     email text not null unique check (email = lower(email)),
     phone text not null,
     password_hash text not null,
     kyc_status text not null default 'none',
     risk_score int check (risk_score between 1 and 5),
     biometrics_enabled boolean not null default false,
     locale text not null default 'cs',
     created_at timestamptz not null
   )`,
  `create table kyc_profiles (
     user_id uuid primary key references users,
     full_name text not null,
     birth_number text not null,
     address text not null,
     id_doc_number text not null,
     iban text not null,
     submitted_at timestamptz not null,
     reviewed_by uuid,
     reviewed_at timestamptz
   )`,
  `create table confirmations (
     token_hash text primary key,
     user_id uuid not null references users,
     expires_at timestamptz not null
   )`,
  `create table idempotency_keys (
     user_id uuid not null,
     key text not null,
     fingerprint text not null,
     reply json,
     created_at timestamptz not null,
     primary key (user_id, key)
   )`,
  `create table notices (
     id uuid primary key,
     user_id uuid not null,
     key text not null,
     kind text not null,
     facts json not null,
     created_at timestamptz not null,
     unique (user_id, key)
   )`,
]
