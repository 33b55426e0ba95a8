const ledgerTotals = [
  `create table ledger_totals (
     account text not null,
     date date not null,
     kind text not null,
     isin text,
     crowns numeric not null,
     units numeric not null,
     unique nulls not distinct (account, date, kind, isin)
   )`,
  `create table totalled (entry_id bigint not null)`,
  `insert into totalled values (0)`,
  // With an upper bound too, the planner expects few entries and uses the key.
  `create view day_postings as
     select account, date, kind, isin, crowns, units from ledger_totals
     union all
     select account, date, kind, isin, crowns, units from postings
     where entry_id > (select entry_id from totalled) and entry_id <= (select max(id) from ledger)`,
]

const bankLines = [
  `alter table transfers add settles uuid`,
  `alter table filed_payments
     alter file_id drop not null,
     add sweep boolean not null default false,
     add debited boolean not null default false`,
  `create index sweeps_filed on filed_payments (id) where sweep and status = 'filed'`,
  `create table bank_days (date date primary key, moved numeric not null)`,
  `create table bank_statements (
     id bigint generated always as identity primary key,
     first_day date not null,
     last_day date not null,
     opening numeric not null,
     closing numeric not null,
     unique (last_day, first_day, opening, closing)
   )`,
  `create table expected_movements (
     id uuid primary key,
     account text not null,
     amount bigint not null check (amount <> 0),
     arose_on date not null,
     due_on date not null,
     subject text not null,
     line_id uuid,
     open boolean not null default true
   )`,
  `create index movements_awaited on expected_movements (due_on) where open`,
  `create table prepayments (
     line_id uuid not null references transfers,
     withdrawal_id uuid not null references withdrawals,
     amount bigint not null check (amount > 0),
     primary key (withdrawal_id, line_id)
   )`,
  `create index prepayments_of_line on prepayments (line_id)`,
  `create table sign_offs (
     id uuid primary key,
     date date not null,
     staff_id uuid not null,
     at timestamptz not null,
     note text not null,
     report json not null
   )`,
  `create trigger sign_offs_never_change before update or delete or truncate on sign_offs
     for each statement execute function refuse_change()`,
]

// Until now no debit was stored, and fees and card money were settled outside the books.
const startingPoint = [
  `update filed_payments set debited = true where status in ('paid', 'bounced')`,
  `create index filed_undebited on filed_payments (id) where not debited and status <> 'refused'`,
  `insert into settings
   select 'bankStart', json_build_object('pending', true, 'day',
     greatest(max(date), (select max(date) from transfers), (select max(date) from run_days)))
   from ledger having count(*) > 0`,
  `insert into ledger (movement_id, date, kind, payer, payee, amount, units)
   select gen_random_uuid(), (select (value->>'day')::date from settings where key = 'bankStart'), 'opening',
     case account when 'fees' then account else 'house' end,
     case account when 'fees' then 'house' else account end, abs(sum(crowns)), 0
   from postings where account in ('fees', 'acquirer')
   group by account having sum(crowns) <> 0 order by account`,
]

export const reconciliation: string[] = [
  ...ledgerTotals,
  ...bankLines,
  ...startingPoint,
]
