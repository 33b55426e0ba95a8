export const bankFiles: string[] = [
  `create table imported_files (
     sha256 text not null,
     kind text not null,
     content bytea not null,
     imported_at timestamptz not null,
     primary key (sha256, kind)
   )`,
  `alter table transfers
     add withdrawal_id uuid,
     add bounced_iban text,
     add return_iban text,
     add recovering boolean not null default false`,
  `create index transfers_recovering on transfers (id) where recovering`,
  `alter table payment_files add downloaded_at timestamptz`,
  `update payment_files f set downloaded_at = (
     select min(at) from audit_trail where action = 'payment_file.downloaded' and subject = f.id::text)`,
  `alter table filed_payments
     add status text not null default 'filed',
     add withdrawal_id uuid,
     add user_id uuid,
     add withheld bigint not null default 0,
     add name text,
     add iban text,
     add variable_symbol text`,
  `create index filed_unpaid on filed_payments (user_id) where status = 'filed'`,
  `create index filed_by_amount on filed_payments (amount)`,

  // What follows fills the new columns in for payments made before they existed.
  `with recursive bounces as (
     select t.id, w.id as withdrawal_id, w.iban from transfers t join withdrawals w on w.id = t.original_id
     union all
     select t.id, b.withdrawal_id, b.iban from transfers t join bounces b on b.id = t.original_id)
   update transfers set withdrawal_id = b.withdrawal_id, bounced_iban = b.iban
   from bounces b where b.id = transfers.id`,
  `update withdrawals set status = 'returned' where id in (
     select withdrawal_id from transfers t where not exists (select from filed_payments where id = t.id))`,
  `update filed_payments f set withdrawal_id = w.id, user_id = w.user_id, name = k.full_name,
     iban = w.iban, variable_symbol = g.variable_symbol,
     status = case w.status when 'approved' then 'filed' when 'rejected' then 'refused' else 'paid' end
   from withdrawals w join goals g on g.id = w.goal_id join kyc_profiles k on k.user_id = w.user_id
   where w.id = f.id`,
  // Nothing recorded that these were paid, so a downloaded file with nothing else open counts as paid.
  `update filed_payments f set withdrawal_id = t.withdrawal_id, user_id = g.user_id,
     name = coalesce(k.full_name, t.other_name), iban = coalesce(k.iban, t.other_iban),
     variable_symbol = coalesce(g.variable_symbol, t.variable_symbol),
     status = case when (select downloaded_at from payment_files where id = f.file_id) is null
       or exists (select from filed_payments o join withdrawals w using (id)
         where o.file_id = f.file_id and w.status = 'approved') then 'filed' else 'paid' end
   from transfers t left join goals g on g.id = t.goal_id left join kyc_profiles k on k.user_id = g.user_id
   where t.id = f.id`,
  `update filed_payments set status = 'bounced' where id in (select original_id from transfers)`,
  `alter table filed_payments alter name set not null, alter iban set not null`,
]
