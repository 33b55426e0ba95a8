import type { Reconciliation } from '@autoinvest/contract/reconciliation'
import type { Day } from '@autoinvest/core/calendar/days'
import type { Account, EntryKind } from '@autoinvest/core/ledger/entry'
import type { Money, Units } from '@autoinvest/core/money/amounts'
import type { Generated } from 'kysely'

import type { Json } from './columns.ts'

export interface ReconciliationTables {
  /** A view: `postings` for sums by day, which it gives quickly however long the ledger is. */
  dayPostings: {
    account: Account
    date: Day
    kind: EntryKind
    isin: string | null
    crowns: Money
    units: Units
  }
  /** What the stored lines of a day, and the gaps booked to it, add to the bank's balance. */
  bankDays: { date: Day; moved: Money }
  /** The balances of each statement that has them. */
  bankStatements: {
    id: Generated<bigint>
    firstDay: Day
    lastDay: Day
    opening: Money
    closing: Money
  }
  /** Money that is to pass between the bank and another account of the ledger. */
  expectedMovements: {
    id: string
    account: Exclude<Account, 'goal' | 'bank'>
    /** Negative if it leaves the bank. */
    amount: Money
    /** No line before this day can be it. */
    aroseOn: Day
    dueOn: Day
    /** What staff know it by, in any language, such as `VWCE 72`. */
    subject: string
    lineId: Generated<string | null>
    open: Generated<boolean>
  }
  /** What the bank paid on a withdrawal through a file that a restore lost. */
  prepayments: { lineId: string; withdrawalId: string; amount: Money }
  signOffs: {
    id: string
    date: Day
    staffId: string
    at: Date
    note: string
    report: Json<Reconciliation>
  }
}
