import type { Text } from '@autoinvest/contract/text'
import type { Account, EntryDraft } from '@autoinvest/core/ledger/entry'
import type { Money } from '@autoinvest/core/money/amounts'
import { abs } from '@autoinvest/core/money/decimal'

import type { Context } from '../../../context.ts'
import { postEntries } from '../../books/ledger.ts'

export const TO_THE_HOUSE: Text = {
  cs: 'Zaúčtovat obchodníkovi',
  en: 'Book to the house',
}

/** The accounts of an entry that moves a signed amount from one to the other. */
export const between = (
  from: Account,
  to: Account,
  amount: Money
): Pick<EntryDraft, 'payer' | 'payee' | 'amount'> => ({
  payer: amount < 0n ? to : from,
  payee: amount < 0n ? from : to,
  amount: abs(amount),
})

/** The house gains this much from an account, or bears it if it is negative. */
export function bookToHouse(
  ctx: Context,
  movementId: string,
  amount: Money,
  from: Account = 'bank'
): Promise<void> {
  return postEntries(ctx, [
    { kind: 'adjustment', movementId, ...between(from, 'house', amount) },
  ])
}
