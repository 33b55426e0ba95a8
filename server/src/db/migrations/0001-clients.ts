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
     locale text not null default 'cs',
     notice_preferences json not null default '{}',
     last_read_notice uuid,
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
     reviewed_at timestamptz,
     rejection text
   )`,
  `create function plain_name(name text) returns text language sql immutable
     return lower(translate(regexp_replace(normalize(name, nfd), '[\\u0300-\\u036f]', '', 'g'), '-''’.đĐłŁ', '    ddll'))`,
  `create index clients_by_name on kyc_profiles using gin (to_tsvector('simple', plain_name(full_name)))`,
  `create index clients_by_email on users (email text_pattern_ops)`,
  `create index identities_waiting on kyc_profiles (submitted_at, user_id) where reviewed_at is null`,
  `create table iban_changes (
     id uuid primary key,
     user_id uuid not null references users,
     iban text not null,
     status text not null default 'pending_review',
     requested_at timestamptz not null,
     reviewed_by uuid,
     reviewed_at timestamptz,
     rejection text
   )`,
  `create index iban_changes_of_client on iban_changes (user_id, id)`,
  `create unique index iban_changes_waiting on iban_changes (user_id) where status = 'pending_review'`,
  `create table registrations (
     id uuid primary key,
     email text not null,
     attempt_id uuid,
     phone text not null,
     password_hash text not null,
     locale text not null,
     code_signature text not null,
     tries int not null,
     expires_at timestamptz not null
   )`,
  `create index registrations_of_address on registrations (email)`,
  `create table devices (
     id uuid primary key,
     user_id uuid not null references users,
     token_hash text not null unique,
     created_at timestamptz not null
   )`,
  `create index devices_of_client on devices (user_id)`,
  `create table sign_ins (
     id uuid primary key,
     user_id uuid not null references users,
     device_id uuid,
     generation int not null default 0,
     expires_at timestamptz not null,
     ended_at timestamptz
   )`,
  `create index sign_ins_of_client on sign_ins (user_id)`,
  `create index sign_ins_ended on sign_ins (ended_at) where ended_at is not null`,
  `create table tallies (
     key text primary key,
     count int not null,
     expires_at timestamptz not null
   )`,
  `create table password_resets (
     token_hash text primary key,
     user_id uuid not null references users,
     expires_at timestamptz not null
   )`,
  `create table outbox (
     id bigint generated always as identity primary key,
     recipient text not null,
     subject text not null,
     body text not null,
     tries int not null default 0,
     created_at timestamptz not null,
     due_at timestamptz not null
   )`,
  `create index outbox_due on outbox (due_at)`,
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
  `create index idempotency_keys_by_age on idempotency_keys (created_at)`,
  `create table notices (
     id uuid primary key,
     user_id uuid not null,
     key text not null,
     kind text not null,
     facts json not null,
     created_at timestamptz not null,
     mailed boolean not null default false,
     unique (user_id, key)
   )`,
  `create index notices_of_client on notices (user_id, id)`,
  `create index notices_to_mail on notices (id) where not mailed`,
]
