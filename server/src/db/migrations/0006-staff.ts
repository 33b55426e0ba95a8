export const staff: string[] = [
  `create table staff (
     id uuid primary key,
     email text not null unique check (email = lower(email)),
     password_hash text not null,
     totp_secret text not null,
     totp_step int not null default 0,
     created_at timestamptz not null,
     removed_at timestamptz
   )`,
  `create table staff_sessions (
     id uuid primary key,
     staff_id uuid not null references staff,
     token_hash text not null unique,
     expires_at timestamptz not null
   )`,
  `create unlogged table request_counts (
     minute int not null,
     key text not null,
     hits int not null,
     primary key (minute, key)
   )`,
  `create table audit_trail (
     id bigint generated always as identity primary key,
     staff_id uuid,
     action text not null,
     subject text not null,
     detail json not null,
     at timestamptz not null
   )`,
  `create trigger audit_never_changes before update or delete or truncate on audit_trail
     for each statement execute function refuse_change()`,
]
