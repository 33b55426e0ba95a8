export const goalPlans: string[] = [
  `alter table goals
     add planned_monthly bigint,
     add planned_initial bigint`,
  `alter table recurring_plans
     add awaited_from date,
     add check_on date not null default '1970-01-01'`,
  `create index standing_orders_to_check on recurring_plans (check_on)
     where status = 'active' and method = 'standing_order'`,
  `create index standing_order_arrivals on payments (goal_id, amount, created_at)
     where method = 'standing_order'`,
]
