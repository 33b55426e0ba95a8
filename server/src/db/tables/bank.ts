import type { ImportKind } from '@autoinvest/contract/import-kinds'
import type { PaymentFormat } from '@autoinvest/contract/payouts'
import type {
  QueuedTransfer,
  QueueReason,
  TransferStatus,
} from '@autoinvest/contract/transfers'
import type { Day } from '@autoinvest/core/calendar/days'
import type { Money } from '@autoinvest/core/money/amounts'

export interface BankTables {
  /** Each file that was imported, once. Audit entries name it by its hash. */
  importedFiles: {
    sha256: string
    kind: ImportKind
    content: Uint8Array
    importedAt: Date
  }
  /** Each credit and reversal that a statement has shown, once. */
  transfers: {
    id: string
    account: string
    kind: QueuedTransfer['kind']
    date: Day
    amount: Money
    currency: string
    variableSymbol: string | null
    bankId: string
    format: string
    /** The account's balances around that day, as its statement had them. */
    dayOpening: Money | null
    dayClosing: Money | null
    otherIban: string | null
    otherName: string
    message: string
    importedAt: Date
    status: TransferStatus
    reason: QueueReason | null
    goalId: string | null
    paymentId: string | null
    /** What a booked reversal undoes: a transfer, or a filed payment. */
    originalId: string | null
    note: string | null
  }
  paymentFiles: {
    id: string
    number: number
    format: PaymentFormat
    content: string
    createdAt: Date
  }
  /** Shares its id with the withdrawal or the transfer that it pays. */
  filedPayments: { id: string; fileId: string; amount: Money; currency: string }
}
