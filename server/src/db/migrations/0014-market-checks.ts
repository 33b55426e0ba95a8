export const auditLinks = [
  `create table audit_links (
     entry_id bigint not null,
     user_id uuid not null,
     goal_id uuid
   )`,
  // Earlier entries name only a subject. An import is recorded just after its transfers.
  `with paid_for (id, goal_id) as (
     select id, goal_id from withdrawals
     union all select id, goal_id from payments
     union all select t.id, coalesce(t.goal_id, g.id)
       from transfers t left join goals g using (variable_symbol)
   ), imports as (
     select imported_at, (
       select min(id) from audit_trail
       where action = 'import.applied' and subject = 'bank'
         and at between imported_at and imported_at + interval '10 minutes'
     ) as entry_id
     from transfers group by imported_at
   ), named (entry_id, id) as (
     select a.id, p.id from audit_trail a join paid_for p on p.id::text = a.subject
     union select a.id, f.id from audit_trail a join filed_payments f on f.file_id::text = a.subject
     union select entry_id, id from imports join transfers using (imported_at)
       where entry_id is not null
   )
   insert into audit_links
   select entry_id, g.user_id, g.id from named join paid_for using (id) join goals g on g.id = goal_id
   union select a.id, u.id, null from audit_trail a join users u on u.id::text = a.subject`,
  `create index audit_links_of_entry on audit_links (entry_id, user_id)`,
  `create index audit_links_of_client on audit_links (user_id, entry_id)`,
  `create trigger audit_links_never_change before update or delete or truncate on audit_links
     for each statement execute function refuse_change()`,
]

export const formerCosts = [
  `create table former_costs (
     isin text not null references funds,
     ended_on date not null,
     ter bigint not null,
     primary key (isin, ended_on)
   )`,
  // The audit trail remembers what edits in the console have overwritten.
  `insert into former_costs
   select distinct on (1, 2) subject, (at at time zone 'Europe/Prague')::date,
     (detail->'before'->>'ter')::numeric * 1000000
   from audit_trail
   where action = 'fund.edit' and detail->'before'->>'ter' <> detail->'after'->>'ter'
   order by 1, 2, id`,
]

export const marketChecks: string[] = [
  ...auditLinks,
  ...formerCosts,
  `alter table fx_rates
     add quarantined boolean not null default false,
     add corrected_from bigint`,
  `create index rates_quarantined on fx_rates (date) where quarantined`,
  `create table model_drafts (
     family text not null,
     risk_level int not null,
     weights json not null,
     imported_at timestamptz not null,
     primary key (family, risk_level)
   )`,
]
