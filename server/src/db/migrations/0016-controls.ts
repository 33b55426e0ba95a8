export const controls: string[] = [
  `alter table staff add role text not null default 'admin'
     check (role in ('operator', 'compliance', 'auditor', 'admin'))`,
  `alter table staff alter role drop default`,
  `create table proposals (
     id uuid primary key,
     action text not null,
     input json not null,
     title json not null,
     shown json not null,
     digest text not null,
     status text not null
       check (status in ('waiting', 'approved', 'declined', 'withdrawn', 'outdated')),
     proposed_by uuid not null references staff,
     proposed_at timestamptz not null,
     decided_by uuid references staff,
     decided_at timestamptz,
     reason text,
     check (status <> 'approved' or decided_by <> proposed_by)
   )`,
  `alter table payment_files add agreed_open int`,
  `create table uploaded_transfers (
     transfer_id uuid primary key,
     staff_id uuid not null references staff
   )`,
  `create unique index proposals_waiting on proposals (digest) where status = 'waiting'`,
]
