const neverChanges = (table: string): string =>
  `create trigger ${table}_never_change before update or delete or truncate on ${table}
     for each statement execute function refuse_change()`

const tables = [
  `create table cut_offs (date date primary key)`,
  `create table tickets (
     trade_on date not null references cut_offs,
     isin text not null references funds,
     side text not null,
     units numeric not null check (units > 0),
     close bigint not null,
     rate bigint not null,
     primary key (trade_on, isin)
   )`,
  neverChanges('tickets'),
  `create table fills (
     id uuid primary key,
     date date not null,
     isin text not null references funds,
     side text not null,
     units numeric not null check (units >= 0),
     price bigint not null,
     commission bigint not null,
     rate bigint not null,
     broker_id text,
     ticket_on date,
     unique (date, broker_id),
     foreign key (ticket_on, isin) references tickets
   )`,
  `create index fills_of_ticket on fills (ticket_on, isin)`,
  neverChanges('fills'),
  `create view awaited_tickets as
     select * from tickets
     where not exists (select from fills where ticket_on = trade_on and fills.isin = tickets.isin)`,
  `create table custody_positions (
     date date not null,
     isin text not null references funds,
     units numeric not null check (units >= 0),
     primary key (date, isin)
   )`,
]

// Until now the dealer traded outside the books. Each day's trades count as
// made and paid at the savers' price, which leaves the house with nothing.
const startingPoint = [
  `insert into settings
   select 'tradedUntil', to_json(max(date)) from ledger where kind in ('buy', 'sell') having count(*) > 0`,
  `with trades as materialized (
     select gen_random_uuid() as id, date, kind, isin, sum(amount) as amount, sum(units) as units
     from ledger where kind in ('buy', 'sell') group by date, kind, isin
   )
   insert into ledger (movement_id, date, kind, payer, payee, amount, isin, units)
   select id, date, leg.kind, payer, payee, amount, leg.isin, leg.units
   from trades, lateral (values
     ('buy', 'fill', 'house', 'broker', isin, units), ('buy', 'settlement', 'broker', 'bank', null, 0),
     ('sell', 'fill', 'broker', 'house', isin, units), ('sell', 'settlement', 'bank', 'broker', null, 0)
   ) leg(side, kind, payer, payee, isin, units)
   where side = trades.kind order by date, id`,
]

export const broker: string[] = [...tables, ...startingPoint]
