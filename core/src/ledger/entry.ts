import type { Day } from '../calendar/days.ts'
import type { Money, Units } from '../money/amounts.ts'

/** `goal` is the entry's own goal. `owed` is what its client owes the dealer. */
export type Account = 'goal' | 'bank' | 'market' | 'fees' | 'owed' | 'issuer'

/** Crowns go from the first account to the second, and units the other way. */
const ROUTES = {
  deposit: ['bank', 'goal'],
  payout: ['goal', 'bank'],
  reversal: ['goal', 'bank'],
  shortfall: ['owed', 'bank'],
  repayment: ['bank', 'owed'],
  fee: ['goal', 'fees'],
  buy: ['goal', 'market'],
  sell: ['market', 'goal'],
  split: ['goal', 'issuer'],
} as const satisfies Record<string, readonly [Account, Account]>

export type EntryKind = keyof typeof ROUTES

/** One movement of crowns, units or both. It never changes once written. */
export interface Entry {
  kind: EntryKind
  date: Day
  movementId: string
  amount: Money
  isin: string | null
  /** Negative only for a reverse split. */
  units: Units
}

export interface Posting {
  account: Account
  crowns: Money
  units: Units
}

/** Both sides of an entry. They sum to nothing, in crowns and in units. */
export function postingsOf({ kind, amount, units }: Entry): [Posting, Posting] {
  const [payer, payee] = ROUTES[kind]
  return [
    { account: payer, crowns: -amount, units },
    { account: payee, crowns: amount, units: -units },
  ]
}
