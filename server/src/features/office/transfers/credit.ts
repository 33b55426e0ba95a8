import { MAX_PAYMENT, MIN_PAYMENT } from '@autoinvest/contract/common'
import type { QueueReason } from '@autoinvest/contract/transfers'
import { CROWN, type Money, moneyText } from '@autoinvest/core/money/amounts'
import { depositAll } from '@autoinvest/core/portfolio/investing'
import { isInDip } from '@autoinvest/core/dip/lock'
import { sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { given, insertMany, twoAtOnce, updateMany } from '../../../db/bulk.ts'
import { bulkId } from '../../../db/ids.ts'
import type { Tables } from '../../../db/tables.ts'
import type { GoalBook } from '../../books/load.ts'
import { recordBareDeposits } from '../../books/save.ts'
import { notify } from '../../messages/notices/notify.ts'
import { stops } from '../../people/restrictions/in-force.ts'
import {
  depositInParts,
  type SharedDeposit,
} from '../../saving/split/pay-in.ts'
import {
  changePayees,
  isForAny,
  keyOf,
  type Payee,
  type Payees,
  readPayees,
} from '../../saving/split/payees.ts'

type Transfer = Tables['transfers']

/** A transfer on its way to a goal. Crediting fills in what became of it. */
export type Credit = Pick<
  Transfer,
  'amount' | 'variableSymbol' | 'status' | 'reason' | 'goalId' | 'paymentId'
>

/** The credits that bear one symbol. */
interface Paying extends Payee {
  credits: Credit[]
  isEmployers: boolean
}

interface Payment extends Payee {
  id: string
  method: Tables['payments']['method']
  amount: Money
  /** It is a bank order that the client announced, and so is stored already. */
  announced: boolean
}

const CREDITS_AT_ONCE = 500

/** What keeps this amount out of any goal, even by staff's hand. */
export function amountFault({
  amount,
  currency,
}: Pick<Transfer, 'amount' | 'currency'>): QueueReason | null {
  if (currency !== 'CZK') return 'foreign_currency'
  if (amount < MIN_PAYMENT) return 'under_minimum'
  if (amount > MAX_PAYMENT) return 'over_maximum'
  return amount % CROWN === 0n ? null : 'not_whole_crowns'
}

/** Bank orders that wait for their money, newest first, and standing orders. */
async function readExpected(ctx: Context, payees: Payee[]) {
  const announced = await ctx.db
    .selectFrom('payments')
    .select(['id', 'userId', 'goalId', 'amount'])
    .where(isForAny(payees))
    .where('method', '=', 'bank_order')
    .where('status', '=', 'pending')
    .orderBy('id', 'desc')
    .forUpdate()
    .execute()
  const plans = await ctx.db
    .selectFrom('recurringPlans')
    .select(['userId', 'goalId', 'amount'])
    .where(isForAny(payees))
    .where('method', '=', 'standing_order')
    .where('status', '<>', 'cancelled')
    .execute()
  return {
    announced: Map.groupBy(announced, keyOf),
    standing: new Set(plans.map(plan => `${keyOf(plan)} ${plan.amount}`)),
  }
}

/**
 * A transfer pays the bank order of its amount; failing that a standing order
 * of its amount; failing that the newest bank order, for what really came.
 */
function paymentsFor(
  { goalId, userId, credits, isEmployers }: Paying,
  expected: Awaited<ReturnType<typeof readExpected>>
): Payment[] {
  // Her employer's money pays no order of hers.
  if (isEmployers)
    return credits.map(({ amount }) => ({
      id: bulkId(),
      userId,
      goalId,
      method: 'employer',
      amount,
      announced: false,
    }))
  const key = keyOf({ userId, goalId })
  const announced = expected.announced.get(key) ?? []
  const exact = credits.map(({ amount }) => {
    const at = announced.findIndex(order => order.amount === amount)
    return at < 0 ? undefined : announced.splice(at, 1)[0]
  })
  return credits.map(({ amount }, index) => {
    const standing = !exact[index] && expected.standing.has(`${key} ${amount}`)
    const order = standing ? undefined : (exact[index] ?? announced.shift())
    const method = standing ? 'standing_order' : 'bank_order'
    return {
      id: order?.id ?? bulkId(),
      userId,
      goalId,
      method,
      amount,
      announced: !!order,
    }
  })
}

async function storePaid(ctx: Context, payments: Payment[]): Promise<void> {
  const now = ctx.clock.now().toISOString()
  await insertMany(
    ctx.db,
    'payments',
    {
      id: ['uuid', payment => payment.id],
      user_id: ['uuid', payment => payment.userId],
      goal_id: ['uuid', payment => payment.goalId],
      method: ['text', payment => payment.method],
      amount: ['bigint', payment => payment.amount],
      status: ['text', () => 'paid'],
      created_at: ['timestamptz', () => now],
    },
    payments.filter(payment => !payment.announced)
  )
  await updateMany(
    ctx.db,
    'payments',
    {
      id: ['uuid', payment => payment.id],
      amount: ['bigint', payment => payment.amount],
      status: ['text', () => 'paid'],
    },
    payments.filter(payment => payment.announced)
  )
  const unexpected = payments.filter(
    ({ method }) => method !== 'standing_order'
  )
  await notify(
    ctx,
    unexpected.map(({ id, userId, goalId, amount }) => ({
      kind: 'deposit_received',
      key: id,
      userId,
      goalId,
      amountCzk: moneyText(amount),
    }))
  )
}

/** An employer's symbol takes money only while its DIP contract runs. */
const accepts = (
  { takesMoney, goals }: Payees<GoalBook>,
  payee: Paying
): boolean =>
  takesMoney(payee) &&
  (!payee.isEmployers || isInDip(goals.get(payee.goalId!)!))

async function creditGoals(outer: Context, batch: Paying[]): Promise<void> {
  await changePayees(outer, batch, async (locked, ctx) => {
    const expected = await readExpected(ctx, batch)
    const shared: SharedDeposit[] = []
    const paid = batch.flatMap(payee => {
      const { userId, goalId, credits } = payee
      if (!accepts(locked, payee)) {
        for (const credit of credits) credit.reason = 'goal_closed'
        return []
      }
      const payments = paymentsFor(payee, expected)
      const goal = goalId ? locked.goals.get(goalId)! : null
      if (goal) depositAll(goal.book, goal.desk, payments)
      const sharing = locked.sharing(userId)
      credits.forEach((credit, index) => {
        const payment = payments[index]!
        if (!goal) shared.push(depositInParts(sharing, payment))
        credit.status = 'credited'
        // A shared payment is filed under the first goal that got a part.
        credit.goalId =
          goalId ?? shared.at(-1)!.parts.find(part => part.id)!.goalId
        credit.paymentId = payment.id
      })
      return payments
    })
    await recordBareDeposits(ctx.db, today(ctx), 'done', shared)
    await storePaid(ctx, paid)
  })
}

/** Groups the credits by symbol, in batches, and notes on the others why they have none. */
async function batchesOf(ctx: Context, credits: Credit[]): Promise<Paying[][]> {
  const bySymbol = Map.groupBy(credits, credit => credit.variableSymbol)
  const symbols = given({ symbol: ['text', symbol => symbol] }, [
    ...bySymbol.keys(),
  ])
  const goals = await ctx.db
    .selectFrom('symbols')
    .innerJoin('users', 'users.id', 'symbols.userId')
    .select(['goalId', 'userId', 'variableSymbol', 'isEmployers', 'kycStatus'])
    .select(stops('deposits', 'symbols.userId').as('stopped'))
    .where('variableSymbol', 'in', sql<string>`(select symbol from ${symbols})`)
    // The order in which books are locked, kept from batch to batch.
    .orderBy('userId')
    .orderBy('goalId')
    .execute()

  for (const credit of credits) credit.reason = 'unknown_symbol'
  const batches: Paying[][] = []
  let room = 0
  let lastClient = ''
  for (const { variableSymbol, kycStatus, stopped, ...payee } of goals) {
    const { userId } = payee
    const own = bySymbol.get(variableSymbol)!
    const unapproved = kycStatus === 'approved' ? null : 'kyc_not_approved'
    const reason = stopped ? 'restricted' : unapproved
    for (const credit of own) credit.reason = reason
    if (reason) continue
    // Each batch reads all of its clients' open orders, so no client is in two.
    if (room <= 0 && userId !== lastClient) {
      batches.push([])
      room = CREDITS_AT_ONCE
    }
    batches.at(-1)!.push({ ...payee, credits: own })
    room -= own.length
    lastClient = userId
  }
  return batches
}

/**
 * Pays each transfer into the goals of its symbol, or notes on it why that
 * cannot be. Call it in a transaction, with amounts that have no fault.
 */
export async function creditBySymbol(
  ctx: Context,
  credits: Credit[]
): Promise<void> {
  await twoAtOnce(await batchesOf(ctx, credits), batch =>
    creditGoals(ctx, batch)
  )
}

/** Notes the same reasons as `creditBySymbol`, but pays nothing and locks nothing. */
export async function foreseeCredits(
  ctx: Context,
  credits: Credit[]
): Promise<void> {
  for (const batch of await batchesOf(ctx, credits)) {
    const payees = await readPayees(ctx, batch)
    for (const payee of batch.filter(each => !accepts(payees, each)))
      for (const credit of payee.credits) credit.reason = 'goal_closed'
  }
}
