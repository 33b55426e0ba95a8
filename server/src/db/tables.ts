import type { Kysely } from 'kysely'

import type { AlertTables } from './tables/alerts.ts'
import type { BankTables } from './tables/bank.ts'
import type { BookTables } from './tables/books.ts'
import type { BrokerTables } from './tables/broker.ts'
import type { ClientTables } from './tables/clients.ts'
import type { ComplianceTables } from './tables/compliance.ts'
import type { CorrectionTables } from './tables/corrections.ts'
import type { DipTables } from './tables/dip.ts'
import type { GoalTables } from './tables/goals.ts'
import type { MarketTables } from './tables/market.ts'
import type { OwnAccountTables } from './tables/own-account.ts'
import type { PaymentTables } from './tables/payments.ts'
import type { ReconciliationTables } from './tables/reconciliation.ts'
import type { SplitTables } from './tables/split.ts'
import type { StaffTables } from './tables/staff.ts'
import type { StatementTables } from './tables/statements.ts'

export type Tables = BookTables &
  AlertTables &
  BankTables &
  BrokerTables &
  ClientTables &
  ComplianceTables &
  CorrectionTables &
  DipTables &
  GoalTables &
  MarketTables &
  OwnAccountTables &
  PaymentTables &
  ReconciliationTables &
  SplitTables &
  StaffTables &
  StatementTables

export type Db = Kysely<Tables>
