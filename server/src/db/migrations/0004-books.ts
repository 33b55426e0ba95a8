// The tables that the daily run fills in bulk have no foreign keys: checking
// them costs more than the writes, and `verify` checks the same facts.
export const books: string[] = [
  // Half-empty pages let each day's update stay on its page and off the indexes.
  `create table books (
     goal_id uuid primary key references goals,
     user_id uuid not null,
     cash bigint not null check (cash >= 0),
     deposited bigint not null,
     withdrawn bigint not null,
     fees bigint not null,
     opening bigint not null,
     gain bigint not null,
     accrued bigint not null,
     carried bigint not null,
     value_days bigint not null,
     fee_days int not null,
     valued_on date not null,
     retired boolean not null default false,
     aligned_to text not null,
     holdings json not null,
     flows json not null,
     gains text not null
   ) with (fillfactor = 45)`,
  `create index books_of_client on books (user_id)`,
  `create view holdings as
     select goal_id, user_id, h->>0 as isin, (h->>1)::numeric as units, (h->>2)::bigint as cost
     from books, json_array_elements(holdings) h`,
  `create table goal_months (
     user_id uuid not null,
     goal_id uuid not null,
     opening bigint not null,
     paid_in bigint not null,
     taken_out bigint not null,
     fee bigint not null,
     closing bigint not null,
     net_deposits bigint not null,
     month text collate "C" not null,
     holdings json not null,
     flows json not null,
     gains text not null,
     primary key (user_id, month, goal_id)
   )`,
  `create table goal_trails (
     goal_id uuid primary key,
     trail text not null
   ) with (fillfactor = 70)`,
  `create table ledger (
     id bigint generated always as identity primary key,
     user_id uuid not null,
     goal_id uuid not null,
     movement_id uuid not null,
     amount bigint not null check (amount >= 0),
     date date not null,
     kind text not null,
     isin text,
     units numeric not null
   )`,
  `create index ledger_of_client on ledger (user_id, date)`,
  `create index ledger_debts on ledger (user_id) where kind in ('shortfall', 'repayment')`,
  `create trigger ledger_never_changes before update or delete or truncate on ledger
     for each statement execute function refuse_change()`,
  `create table movements (
     id uuid primary key,
     user_id uuid not null,
     goal_id uuid not null,
     amount bigint not null,
     held bigint not null check (held >= 0),
     created_on date not null,
     posted_on date,
     type text not null,
     status text not null,
     reason json not null
   )`,
  `create index movements_open on movements (user_id) where status in ('trading', 'ready')`,
  `create index movements_timeline on movements (user_id, goal_id, type, posted_on, id) where posted_on is not null`,
  `create index movements_by_crowns on movements (goal_id, (amount / 100), type, posted_on, id) where posted_on is not null`,
  `create view fee_charges as
     select id, goal_id, reason->>'month' as month, amount from movements where type = 'fee' and status = 'done'`,
  `create table orders (
     id uuid primary key,
     user_id uuid not null,
     goal_id uuid not null,
     movement_id uuid not null,
     amount bigint not null,
     close bigint,
     rate bigint,
     trade_on date not null,
     filled_on date,
     rate_date date,
     whole boolean not null,
     isin text not null,
     side text not null,
     reason text not null,
     status text not null,
     units numeric
   )`,
  `create index orders_of_movement on orders (movement_id)`,
  `create index orders_open on orders (user_id) where status = 'open'`,
  `create index orders_filled on orders (user_id, goal_id, side, filled_on, id) where status = 'filled'`,
  `create index orders_by_crowns on orders (goal_id, (amount / 100), side, filled_on, id) where status = 'filled'`,
  `create table withdrawals (
     id uuid primary key references movements,
     user_id uuid not null references users,
     goal_id uuid not null references goals,
     status text not null,
     iban text not null,
     requested_at timestamptz not null,
     settles_on date not null,
     decided_at timestamptz,
     rejection text
   )`,
  `create index withdrawals_of_client on withdrawals (user_id, id)`,
  `create index withdrawals_open on withdrawals (id) where status in ('requested', 'approved')`,
  `create table run_days (
     date date primary key,
     market json not null,
     started_at timestamptz not null,
     finished_at timestamptz,
     goals int not null default 0,
     fills int not null default 0,
     orders int not null default 0
   )`,
  `create table run_ranges (
     date date not null,
     first_user uuid not null,
     last_user uuid not null,
     primary key (date, first_user)
   )`,
  `create table run_failures (
     goal_id uuid primary key,
     date date not null,
     message text not null
   )`,
]
