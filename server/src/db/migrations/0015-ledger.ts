// A generated column or a change of type rewrites a table once and leaves no
// dead rows, unlike an update.

const twoAccounts = [
  `drop index ledger_debts`,
  `alter table ledger
     alter user_id drop not null,
     alter goal_id drop not null,
     add payer text not null generated always as (case kind
       when 'deposit' then 'bank' when 'repayment' then 'bank'
       when 'sell' then 'house' when 'shortfall' then 'owed' else 'goal' end) stored,
     add payee text not null generated always as (case kind
       when 'deposit' then 'goal' when 'sell' then 'goal' when 'fee' then 'fees' when 'buy' then 'house'
       when 'split' then 'issuer' when 'repayment' then 'owed' else 'bank' end) stored,
     add constraint two_accounts check (payer <> payee and (goal_id is not null or 'goal' not in (payer, payee)))`,
  `alter table ledger alter payer drop expression, alter payee drop expression,
     disable trigger ledger_never_changes`,
  `update ledger set payer = 'acquirer' from payments
   where ledger.kind = 'deposit' and payments.id = movement_id and method in ('card', 'pay_later')`,
  `alter table ledger enable trigger ledger_never_changes`,
  `insert into ledger (movement_id, date, kind, payer, payee, amount, units)
   select id, date, 'unmatched', 'bank', 'unmatched', amount, 0 from transfers
   where currency = 'CZK' and reason is distinct from 'possible_duplicate'
     and (kind, status) in (('credit', 'queued'), ('credit', 'returned'), ('debit_reversal', 'queued'), ('debit_reversal', 'booked'))
     and not exists (select from filed_payments where id = transfers.id)
   order by id`,
  `create index ledger_debts on ledger (user_id) where 'owed' in (payer, payee)`,
  `create index ledger_of_dealer on ledger (movement_id) where goal_id is null`,
  `create view postings as
     select id as entry_id, date, kind, payer as account, user_id, goal_id, movement_id, -amount as crowns, isin, units from ledger
     union all
     select id, date, kind, payee, user_id, goal_id, movement_id, amount, isin, -units from ledger`,
]

/** Holdings were JSON rows of ISIN, units and cost; flows, of a day and its three terms. */
const intoArrays = (table: string): string[] => [
  `alter table ${table}
     add units numeric[], add costs bigint[], add flow_terms text[], add flow_amounts bigint[]`,
  `alter table ${table}
     alter units type numeric[] using old_cells(holdings, 1)::numeric[], alter units set not null,
     alter costs type bigint[] using old_cells(holdings, 2)::bigint[], alter costs set not null,
     alter holdings type text[] using old_cells(holdings, 0),
     alter flow_terms type text[] using old_flows(flows, 2), alter flow_terms set not null,
     alter flow_amounts type bigint[] using old_flows(flows, 3)::bigint[], alter flow_amounts set not null,
     alter flows type date[] using old_flows(flows, 1)::date[],
     alter gains type bigint[] using string_to_array(gains, ',')::bigint[]`,
  `alter table ${table} rename holdings to isins`,
  `alter table ${table} rename flows to flow_dates`,
]

const typedBooks = [
  `create function old_cells(rows json, place int) returns text[] language sql immutable as $$
     select array(select cells->>place from json_array_elements(rows) cells) $$`,
  // A day whose deposit was reversed at once keeps a flow of nothing, as it does today.
  `create function old_flows(rows json, place int) returns text[] language sql immutable as $$
     select array(
       select (array[cells->>0, term, cells->>at])[place]
       from json_array_elements(rows) with ordinality as days(cells, day),
         (values ('paidIn', 1), ('takenOut', 2), ('fee', 3)) terms(term, at)
       where cells->>at <> '0' or at = 1 and cells->>2 = '0' and cells->>3 = '0'
       order by day, at) $$`,
  `create function old_marks(trail text, place int) returns text[] language sql immutable as $$
     select array(
       select cell from unnest(string_to_array(rtrim(trail, ','), ',')) with ordinality as cells(cell, at)
       where (at - 1) % 3 = place) $$`,
  `drop view holdings`,
  ...intoArrays('books'),
  ...intoArrays('goal_months'),
  `create view holdings as
     select goal_id, user_id, fund.* from books, unnest(isins, units, costs) as fund(isin, units, cost)`,
  `create table goal_month_ends (
     goal_id uuid primary key,
     dates date[] not null,
     worths bigint[] not null,
     added bigint[] not null
   ) with (fillfactor = 70)`,
  `insert into goal_month_ends
   select goal_id, old_marks(trail, 0)::date[], old_marks(trail, 1)::bigint[], old_marks(trail, 2)::bigint[] from goal_trails`,
  `drop table goal_trails`,
  `drop function old_cells, old_flows, old_marks`,
]

const runQuotes = `create view run_quotes as
  select date, quote->>0 as isin, (quote->>1)::date as close_date, (quote->>2)::bigint as close,
    (quote->>3)::date as rate_date, (quote->>4)::bigint as rate
  from run_days, json_array_elements(market->'quotes') quote`

const failedSince = [
  `alter table run_failures add since date`,
  `update run_failures set since = coalesce((select valued_on + 1 from books where goal_id = run_failures.goal_id), date)`,
  `alter table run_failures alter since set not null`,
]

export const ledger: string[] = [
  ...twoAccounts,
  ...typedBooks,
  runQuotes,
  ...failedSince,
]
