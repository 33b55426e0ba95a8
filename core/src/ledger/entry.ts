import type { Day } from '../calendar/days.ts'
import type { Money, Units } from '../money/amounts.ts'
import type { Term } from './terms.ts'

/**
 * All accounts together hold nothing. Those of the outside world are where
 * money and units come from, so they are negative by what is kept there.
 */
export type Account =
  /** The entry's own goal. */
  | 'goal'
  /** Negative by what the entry's client owes the dealer. */
  | 'owed'
  /** Money that has arrived and belongs to no goal yet. */
  | 'unmatched'
  /** The dealer's own crowns and units. Savers trade with it. */
  | 'house'
  | 'fees'
  /** Between the two entries of a move from one goal to another. */
  | 'transit'
  /** Outside: the clients' money account. */
  | 'bank'
  /** Outside: whoever collects card and pay-later payments. */
  | 'acquirer'
  /** Outside: where the house trades. */
  | 'broker'
  /** Outside: a fund's manager, who makes and cancels units. */
  | 'issuer'

/**
 * A kind that touches a goal must name its term in a month's sum. Only a trade,
 * which swaps crowns and units of equal worth, leaves it to the `market`.
 */
type Kind =
  | { payer: Account; payee: Account; term: Term | 'market' }
  | { payer: Exclude<Account, 'goal'>; payee: Exclude<Account, 'goal'> }

const KINDS = {
  deposit: { payer: 'bank', payee: 'goal', term: 'paidIn' },
  reversal: { payer: 'goal', payee: 'bank', term: 'paidIn' },
  payout: { payer: 'goal', payee: 'bank', term: 'takenOut' },
  fee: { payer: 'goal', payee: 'fees', term: 'fee' },
  interest: { payer: 'house', payee: 'goal', term: 'interest' },
  buy: { payer: 'goal', payee: 'house', term: 'market' },
  sell: { payer: 'house', payee: 'goal', term: 'market' },
  split: { payer: 'goal', payee: 'issuer', term: 'market' },
  merged_out: { payer: 'issuer', payee: 'goal', term: 'market' },
  merged_in: { payer: 'goal', payee: 'issuer', term: 'market' },
  redemption: { payer: 'issuer', payee: 'goal', term: 'market' },
  /** What a wrong figure cost a goal or, the other way round, gave it. */
  correction: { payer: 'house', payee: 'goal', term: 'corrected' },
  /** The units that put a purchase or a split right, either way. Their cost stays. */
  restatement: { payer: 'goal', payee: 'house', term: 'market' },
  /** The units that put a sale right, either way. */
  retrade: { payer: 'goal', payee: 'house', term: 'market' },
  // A move swaps funds for crowns with `transit`, which hands both on to the other goal.
  units_out: { payer: 'transit', payee: 'goal', term: 'market' },
  move_out: { payer: 'goal', payee: 'transit', term: 'moved' },
  move_in: { payer: 'transit', payee: 'goal', term: 'moved' },
  units_in: { payer: 'goal', payee: 'transit', term: 'market' },
  shortfall: { payer: 'owed', payee: 'bank' },
  repayment: { payer: 'bank', payee: 'owed' },
  unmatched: { payer: 'bank', payee: 'unmatched' },
  resolved: { payer: 'unmatched', payee: 'bank' },
  /** The house buys from the broker. A sale names them the other way round. */
  fill: { payer: 'house', payee: 'broker' },
  commission: { payer: 'house', payee: 'broker' },
  sweep: { payer: 'fees', payee: 'bank' },
  // These go either way, so each entry names its accounts.
  settlement: { payer: 'broker', payee: 'bank' },
  charge: { payer: 'house', payee: 'acquirer' },
  adjustment: { payer: 'house', payee: 'bank' },
  opening: { payer: 'house', payee: 'bank' },
} as const satisfies Record<string, Kind>

export type EntryKind = keyof typeof KINDS

/** Crowns go from the payer to the payee, and units the other way. It never changes. */
export interface Entry {
  kind: EntryKind
  date: Day
  /** Its movement or, with no goal, another record that caused it, such as a transfer. */
  movementId: string
  payer: Account
  payee: Account
  amount: Money
  isin: string | null
  /** Negative only for a reverse split. */
  units: Units
  /** The DIP contract whose lots it touches. Not stored: its goal tells. */
  dipId?: string
}

/** An entry has its kind's accounts unless it names others. */
export type EntryDraft = Pick<Entry, 'kind' | 'amount'> &
  Partial<Pick<Entry, 'payer' | 'payee' | 'isin' | 'units'>>

export function makeEntry(
  { kind, amount, payer, payee, isin = null, units = 0n }: EntryDraft,
  date: Day,
  movementId: string
): Entry {
  payer ??= KINDS[kind].payer
  payee ??= KINDS[kind].payee
  return { kind, date, movementId, payer, payee, amount, isin, units }
}

/** What an entry adds to one account. */
export function postingTo(
  account: Account,
  { payer, payee, amount, units }: Entry
): { crowns: Money; units: Units } | null {
  if (account === payer) return { crowns: -amount, units }
  return account === payee ? { crowns: amount, units: -units } : null
}

/** How an entry of a goal counts in a month's sum. An unknown kind is an error. */
export function termOf({ kind }: Entry): Term | 'market' {
  const known: Kind | undefined = KINDS[kind]
  if (known && 'term' in known) return known.term
  throw new RangeError(`An entry of kind ${kind} has no term in a month's sum`)
}
