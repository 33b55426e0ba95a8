const restrictions = [
  `create table restrictions (
     id uuid primary key,
     user_id uuid not null references users,
     blocks text not null,
     cause text not null,
     amount bigint check (amount > 0),
     note text not null,
     created_at timestamptz not null,
     lifted_at timestamptz,
     lift_reason text
   )`,
  `create index restrictions_of_client on restrictions (user_id)`,
  `create table forced_payouts (
     id uuid primary key references withdrawals,
     user_id uuid not null references users,
     restriction_id uuid not null references restrictions,
     name text not null,
     variable_symbol text,
     note text not null
   )`,
  `create index payouts_of_restriction on forced_payouts (restriction_id)`,
]

const declarations = `create table declarations (
  user_id uuid primary key references users,
  citizenship text not null,
  tax_residence text not null,
  public_function boolean not null,
  money_source text not null,
  declared_at timestamptz not null
)`

const alerts = [
  `create table compliance_alerts (
     id uuid primary key,
     user_id uuid not null references users,
     kind text not null,
     mark text not null,
     amount bigint,
     evidence json not null,
     raised_at timestamptz not null,
     closed_at timestamptz,
     close_reason text
   )`,
  `create index compliance_alerts_of_client on compliance_alerts (user_id, kind)`,
  `create unique index compliance_alerts_open on compliance_alerts (user_id, kind) where closed_at is null`,
  `create index transfers_of_payment on transfers (payment_id) where status = 'credited'`,
]

const fingerprints = [
  `alter table kyc_profiles add fingerprints text[]`,
  `create index identities_by_fingerprint on kyc_profiles using gin (fingerprints) with (fastupdate = off)`,
  `create index identities_to_compare on kyc_profiles (user_id)
     where fingerprints is null and reviewed_at is not null and rejection is null`,
  `create function drop_fingerprints() returns trigger language plpgsql as $$
   begin
     new.fingerprints = null;
     return new;
   end $$`,
  `create trigger identity_changed before update of birth_number, id_doc_number, iban on kyc_profiles
     for each row execute function drop_fingerprints()`,
]

export const compliance: string[] = [
  ...restrictions,
  declarations,
  ...alerts,
  ...fingerprints,
]
