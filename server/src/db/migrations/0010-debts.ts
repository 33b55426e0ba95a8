export const debts: string[] = [
  `drop index ledger_shortfalls`,
  `create index ledger_debts on ledger (user_id) where kind in ('shortfall', 'repayment')`,
]
