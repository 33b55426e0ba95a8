import type { ImportKind } from '@autoinvest/contract/import-kinds'
import type { FiledPayment, PaymentFormat } from '@autoinvest/contract/payouts'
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
  /** Each line that a statement has shown, once. */
  transfers: {
    id: string
    account: string
    kind: QueuedTransfer['kind'] | 'debit'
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
    /** For a payout that came back: the withdrawal that it still has to pay. */
    withdrawalId: string | null
    /** For a payment that came back: the account that it must not go to again. */
    bouncedIban: string | null
    /** For a return that came back: the account that staff gave instead. */
    returnIban: string | null
    /** For a booked reversal: its sales are not over, so its debt is not known. */
    recovering: boolean
    /** What a settled line paid: a filed payment or its file, a withdrawal, or an expected movement. */
    settles: string | null
  }
  paymentFiles: {
    id: string
    number: number
    format: PaymentFormat
    content: string
    createdAt: Date
    downloadedAt: Date | null
    /** How many payments were open when two people agreed to its next download. */
    agreedOpen: number | null
  }
  /** Shares its id with the withdrawal or the transfer that it pays. */
  filedPayments: {
    id: string
    /** Null if a restore lost its file. */
    fileId: string | null
    /** It takes fees to the dealer's own account. */
    sweep: boolean
    /** A statement has shown it leave. */
    debited: boolean
    /** What the bank is asked to send. */
    amount: Money
    currency: string
    status: FiledPayment['status']
    /** Both null for a return or a sweep. */
    withdrawalId: string | null
    userId: string | null
    /** The part of the withdrawal that repays its client's debt instead. */
    withheld: Money
    name: string
    iban: string
    variableSymbol: string | null
  }
}
