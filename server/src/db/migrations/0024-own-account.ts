const documents = [
  `create table documents (
     id uuid primary key,
     kind text not null,
     isin text references funds,
     version int not null,
     valid_from date not null,
     file bytea,
     unique nulls not distinct (kind, isin, version)
   )`,
  `create table acceptances (
     user_id uuid not null references users,
     document_id uuid not null references documents on delete cascade,
     accepted_at timestamptz not null,
     primary key (user_id, document_id)
   )`,
  `alter table registrations add document_ids uuid[] not null default '{}'`,
]

const details = [
  `alter table kyc_profiles add expires_on date, add expiry_told boolean not null default false`,
  `create index documents_expiring on kyc_profiles (expires_on) where expires_on is not null and not expiry_told`,
  `create table detail_changes (
     id uuid primary key,
     user_id uuid not null references users,
     full_name text not null,
     id_doc_number text not null,
     expires_on date,
     status text not null,
     requested_at timestamptz not null,
     reviewed_by uuid,
     reviewed_at timestamptz,
     rejection text
   )`,
  `create index detail_changes_of_client on detail_changes (user_id, id)`,
  `create unique index detail_changes_waiting on detail_changes (user_id) where status = 'pending_review'`,
  `create table email_changes (
     user_id uuid primary key references users,
     email text not null,
     code_signature text,
     tries int not null,
     expires_at timestamptz,
     effective_at timestamptz,
     check ((expires_at is null) <> (effective_at is null))
   )`,
]

const passkeys = [
  `alter table sign_ins add label text, alter user_id drop not null`,
  `create table passkeys (
     id uuid primary key,
     user_id uuid not null references users,
     credential_id text not null unique,
     public_key bytea not null,
     counter bigint not null,
     label text,
     created_at timestamptz not null
   )`,
  `create index passkeys_of_client on passkeys (user_id)`,
  `create table passkey_challenges (
     challenge text primary key,
     user_id uuid references users,
     expires_at timestamptz not null
   )`,
]

const help = [
  `create sequence complaint_numbers as int`,
  `create table messages (
     id uuid primary key,
     user_id uuid not null references users,
     staff_id uuid references staff,
     text text not null,
     complaint_number text unique,
     due_on date,
     created_at timestamptz not null,
     done_at timestamptz
   )`,
  `create index messages_of_client on messages (user_id, id)`,
  `create index messages_open on messages (user_id) where done_at is null`,
]

const closing = [
  `alter table users add closed_at timestamptz`,
  `create table closures (
     user_id uuid primary key references users,
     requested_at timestamptz not null,
     status text not null,
     email text,
     keep_until date
   )`,
  `create index closures_by_status on closures (status, keep_until)`,
  `alter table outbox add attachment_name text, add attachment text`,
  `create function refuse_unless_expired() returns trigger language plpgsql as $$
   begin
     if current_setting('records.expired', true) = 'yes' then return null; end if;
     raise exception '% is append-only', tg_table_name;
   end $$`,
  `create or replace trigger statements_never_change before update or delete or truncate on statements
     for each statement execute function refuse_unless_expired()`,
  `create or replace trigger dip_documents_never_change before update or delete or truncate on dip_documents
     for each statement execute function refuse_unless_expired()`,
  `create or replace trigger audit_never_changes before update or delete or truncate on audit_trail
     for each statement execute function refuse_unless_expired()`,
]

export const ownAccount: string[] = [
  ...documents,
  ...details,
  ...passkeys,
  ...help,
  ...closing,
]
