import type { Account } from '@autoinvest/core/ledger/entry'
import {
  type Money,
  moneyText,
  parseMoney,
  shareText,
} from '@autoinvest/core/money/amounts'
import { deposit } from '@autoinvest/core/portfolio/investing'
import type { PaidPart } from '@autoinvest/core/portfolio/movement'
import { sharePayment } from '@autoinvest/core/portfolio/sharing'

import type { Db } from '../../../db/tables.ts'
import type { OpenGoal } from '../../books/operate.ts'
import type { BareDeposit } from '../../books/save.ts'
import { type Sharing, takerOf } from './shares.ts'

/** The one row that stands for a payment for all goals. Its parts move the money. */
export type SharedDeposit = BareDeposit & { parts: PaidPart[] }

/** Deposits each goal's part. Store what it gives with `recordBareDeposits`. */
export function depositInParts(
  sharing: Sharing<OpenGoal>[],
  { id, userId, amount }: Pick<BareDeposit, 'id' | 'userId' | 'amount'>,
  payer?: Account
): SharedDeposit {
  const portions = sharePayment(
    amount,
    sharing.map(each => takerOf(each, each.goal.desk.quotes))
  )
  const parts = sharing.map(({ goal: { book, desk }, goalId, share }, at) => {
    const { amount: part, why } = portions[at]!
    const made = part > 0n ? deposit(book, desk, part, undefined, payer) : null
    if (made)
      made.reason = { type: 'deposit', partOf: id, whole: moneyText(amount) }
    return {
      id: made?.id ?? null,
      goalId,
      amount: moneyText(part),
      share: shareText(share),
      why,
    }
  })
  return { id, userId, goalId: null, amount, parts }
}

/** What each goal got of a payment for all goals. Nothing for any other payment. */
export async function partsOfPayment(
  db: Db,
  paymentId: string | null
): Promise<Map<string, Money> | undefined> {
  const row = await db
    .selectFrom('movements')
    .select('reason')
    .where('id', '=', paymentId)
    .executeTakeFirst()
  const parts = row?.reason.type === 'deposit' ? row.reason.parts : undefined
  return (
    parts && new Map(parts.map(part => [part.goalId, parseMoney(part.amount)]))
  )
}
