export const deposits: string[] = [
  `alter table recurring_plans add last_run_on date, add status_before_end text`,
  `update recurring_plans plans set last_run_on = charged.day
     from (select plan_id, (max(created_at) at time zone 'Europe/Prague')::date as day
           from payments where plan_id is not null and status not in ('failed', 'refunded')
           group by plan_id) charged
     where charged.plan_id = plans.id`,
  `create index payments_unfinished on payments (user_id)
     where status in ('created', 'pending') or (status = 'failed' and paid_late_at is not null)`,
  `create index transfers_waiting_by_symbol on transfers (variable_symbol) where status in ('queued', 'returned')`,
  `create index transfers_waiting_by_sender on transfers (other_iban) where status in ('queued', 'returned')`,
]
