import type {
  Transaction,
  TransactionStatus,
  TransactionType,
} from './activity.ts'
import type { FilterType } from './activity-filters.ts'
import type { Text } from './text.ts'

// The screen, the search, the CSV and the PDFs all name things alike.

export const TYPE_NAMES: Record<TransactionType, Text> = {
  deposit: { cs: 'Vklad', en: 'Deposit' },
  withdrawal: { cs: 'Výběr', en: 'Withdrawal' },
  move: { cs: 'Přesun mezi cíli', en: 'Move between goals' },
  fee: { cs: 'Poplatek', en: 'Fee' },
  interest: { cs: 'Úrok', en: 'Interest' },
  rebalance: { cs: 'Úprava složení', en: 'Mix adjustment' },
  buy: { cs: 'Nákup', en: 'Buy' },
  sell: { cs: 'Prodej', en: 'Sell' },
  reversal: { cs: 'Storno vkladu', en: 'Reversed deposit' },
  split: { cs: 'Štěpení fondu', en: 'Fund split' },
  merger: { cs: 'Výměna fondu', en: 'Fund exchange' },
  closure: { cs: 'Konec fondu', en: 'Fund closure' },
  correction: { cs: 'Oprava', en: 'Correction' },
}

const FROM_EMPLOYER: Text = {
  cs: 'Příspěvek zaměstnavatele',
  en: 'Employer’s contribution',
}

export const nameOfRow = (
  row: Pick<Transaction, 'type' | 'byEmployer'>
): Text => (row.byEmployer ? FROM_EMPLOYER : TYPE_NAMES[row.type])

/** In place of a goal's name, on a payment that its goals share. */
export const ALL_GOALS: Text = { cs: 'Všechny cíle', en: 'All goals' }

export const FILTER_NAMES: Record<FilterType, Text> = {
  deposit: { cs: 'Vklady', en: 'Deposits' },
  withdrawal: { cs: 'Výběry', en: 'Withdrawals' },
  move: { cs: 'Přesuny mezi cíli', en: 'Moves between goals' },
  fee: { cs: 'Poplatky', en: 'Fees' },
  interest: { cs: 'Úroky', en: 'Interest' },
  rebalance: { cs: 'Úpravy složení', en: 'Mix adjustments' },
  buy: { cs: 'Nákupy fondů', en: 'Fund purchases' },
  sell: { cs: 'Prodeje fondů', en: 'Fund sales' },
  correction: { cs: 'Opravy', en: 'Corrections' },
}

export const STATUS_NAMES: Record<TransactionStatus, Text> = {
  pending: { cs: 'Probíhá', en: 'Under way' },
  paid: { cs: 'Zaplaceno', en: 'Paid' },
  failed: { cs: 'Nezdařilo se', en: 'Failed' },
  refunded: { cs: 'Vráceno', en: 'Refunded' },
  requested: { cs: 'Přijato', en: 'Requested' },
  selling: { cs: 'Prodáváme', en: 'Selling' },
  approved: { cs: 'Schváleno', en: 'Approved' },
  cancelled: { cs: 'Zrušeno', en: 'Cancelled' },
  returned: { cs: 'Platba se vrátila', en: 'Payment came back' },
  rejected: { cs: 'Zamítnuto', en: 'Rejected' },
  done: { cs: 'Hotovo', en: 'Done' },
  queued: { cs: 'Čeká na burzu', en: 'Queued' },
  sent: { cs: 'Odesláno na burzu', en: 'Sent to market' },
  filled: { cs: 'Provedeno', en: 'Completed' },
}

export const SUM_NAMES = {
  opening: { cs: 'Na začátku', en: 'At the start' },
  paidIn: { cs: 'Vloženo', en: 'Paid in' },
  takenOut: { cs: 'Vybráno', en: 'Taken out' },
  moved: { cs: 'Přesuny', en: 'Moves' },
  fee: { cs: 'Poplatek', en: 'Fee' },
  interest: { cs: 'Úrok', en: 'Interest' },
  corrected: { cs: 'Opravy', en: 'Corrections' },
  market: { cs: 'Vývoj trhu', en: 'Market change' },
  closing: { cs: 'Na konci', en: 'At the end' },
} satisfies Record<string, Text>
