export const market: string[] = [
  `create table funds (
     isin text primary key,
     id uuid not null unique default gen_random_uuid(),
     ticker text not null,
     name text not null,
     currency text not null,
     ter bigint not null,
     asset_class text not null,
     exposure text not null,
     sustainable boolean not null,
     approved boolean not null
   )`,
  `create table models (
     id uuid primary key,
     family text not null,
     risk_level int not null check (risk_level between 1 and 5),
     version int not null,
     valid_from date not null,
     weights json not null,
     unique (family, risk_level, version)
   )`,
  `create trigger models_never_change before update or delete on models
     for each statement execute function refuse_change()`,
  `create table prices (
     isin text not null,
     date date not null,
     close bigint not null check (close > 0),
     currency text not null,
     held boolean not null default false,
     corrected_from bigint,
     primary key (isin, date)
   )`,
  `create index prices_held on prices (date) where held`,
  `create table fx_rates (
     base text not null,
     quote text not null,
     date date not null,
     rate bigint not null check (rate > 0),
     primary key (base, quote, date)
   )`,
  `create table splits (
     isin text not null references funds,
     date date not null,
     new_units int not null check (new_units > 0),
     old_units int not null check (old_units > 0),
     applied_on date,
     primary key (isin, date)
   )`,
  `create table expected_splits (
     isin text not null references funds,
     date date not null,
     primary key (isin, date)
   )`,
  `create table fee_rates (valid_from date primary key, rate bigint not null)`,
  `insert into fee_rates values ('1900-01-01', 9900)`,
]
