import { moneyText } from '@autoinvest/core/money/amounts'
import { reverseDeposit } from '@autoinvest/core/portfolio/withdrawing'

import { type Context, inTransaction } from '../../../context.ts'
import { plainSymbol } from '../../../files/bank/symbol.ts'
import { alreadyDecided, Problem } from '../../../problem.ts'
import { changeGoals } from '../../books/operate.ts'
import { owedBy, postDebt } from '../../books/shortfalls.ts'
import { audit } from '../../people/staff/audit.ts'
import { touching } from '../../people/staff/touched.ts'
import { type Credit, creditBySymbol } from './credit.ts'
import {
  canAssign,
  canReturn,
  findOriginals,
  mayRepay,
  readTransfer,
  type Transfer,
  unknownSymbol,
} from './queue.ts'
import { lockTransfers } from './receive.ts'

/** Who decides, and on which transfer or client. */
export interface Decision {
  staffId: string
  id: string
}

type Outcome = {
  status: 'credited' | 'returned' | 'dismissed' | 'booked' | 'repaid'
} & Partial<Pick<Transfer, 'goalId' | 'paymentId' | 'originalId' | 'note'>>

function decide(
  outer: Context,
  { staffId, id }: Decision,
  work: (transfer: Transfer, ctx: Context) => Outcome | Promise<Outcome>
): Promise<void> {
  return inTransaction(outer, async ctx => {
    await lockTransfers(ctx)
    const transfer = await readTransfer(ctx, id)
    if (transfer.status !== 'queued') {
      throw alreadyDecided({
        cs: 'Tuto platbu už někdo vyřídil.',
        en: 'Someone has already dealt with this transfer.',
      })
    }
    const outcome = await work(transfer, ctx)
    await ctx.db
      .updateTable('transfers')
      .set(outcome)
      .where('id', '=', id)
      .execute()
    const { status, ...detail } = outcome
    await audit(
      ctx,
      staffId,
      `transfer.${status}`,
      id,
      touching.payments([id]),
      detail
    )
  })
}

export function assignTransfer(
  outer: Context,
  decision: Decision,
  symbol: string
): Promise<void> {
  return decide(outer, decision, async (transfer, ctx) => {
    if (!canAssign(transfer)) {
      throw new Problem(409, 'not_assignable', {
        cs: 'K cíli lze přiřadit jen příchozí platbu v celých korunách od 100 do 1 000 000 Kč.',
        en: 'Only a credit in whole crowns from 100 to 1,000,000 Kč can be assigned to a goal.',
      })
    }
    const credit: Credit = { ...transfer, variableSymbol: plainSymbol(symbol) }
    await creditBySymbol(ctx, [credit])
    const { reason, goalId, paymentId } = credit
    if (reason === 'unknown_symbol') throw unknownSymbol()
    if (reason === 'kyc_not_approved') {
      throw new Problem(409, reason, {
        cs: 'Totožnost tohoto klienta ještě není schválená.',
        en: "This client's identity has not been approved.",
      })
    }
    if (reason) {
      throw new Problem(409, reason, {
        cs: 'Tento cíl se uzavírá, je uzavřený nebo smazaný.',
        en: 'This goal is closing, closed or deleted.',
      })
    }
    return { status: 'credited', goalId, paymentId }
  })
}

/** It leaves, whole, in the next payment file. */
export function returnTransfer(
  ctx: Context,
  decision: Decision
): Promise<void> {
  return decide(ctx, decision, transfer => {
    if (canReturn(transfer)) return { status: 'returned' }
    throw new Problem(409, 'not_returnable', {
      cs: 'Vrátit lze jen příchozí platbu, u které výpis uvádí platný účet odesílatele.',
      en: "Only a credit whose statement gives the sender's valid account can be returned.",
    })
  })
}

/** For what is no client's money: a duplicate, interest, the dealer's own transfer. */
export function dismissTransfer(
  ctx: Context,
  decision: Decision,
  note: string
): Promise<void> {
  return decide(ctx, decision, () => ({ status: 'dismissed', note }))
}

/** The transfer pays off what a client owes after a reversal, or a part of it. */
export function repayDebt(
  outer: Context,
  decision: Decision,
  clientId: string
): Promise<void> {
  return decide(outer, decision, async (transfer, ctx) => {
    const { amount } = transfer
    if (!mayRepay(transfer) || amount > (await owedBy(ctx.db, clientId))) {
      throw new Problem(409, 'not_a_repayment', {
        cs: 'Dluh může splatit jen příchozí platba v korunách, která není vyšší než to, co klient dluží.',
        en: 'Only a credit in crowns, of no more than the client owes, can repay a debt.',
      })
    }
    const goalId = await postDebt(ctx, clientId, 'repayment', amount)
    return { status: 'repaid', goalId }
  })
}

/** The dealer has made the rest good, so the bank holds all that it should again. */
export function closeDebt(
  outer: Context,
  { staffId, id }: Decision,
  reason: string
): Promise<void> {
  return inTransaction(outer, async ctx => {
    await lockTransfers(ctx)
    const owed = await owedBy(ctx.db, id)
    if (owed === 0n)
      throw alreadyDecided({
        cs: 'Tento klient už nic nedluží.',
        en: 'This client no longer owes anything.',
      })
    await postDebt(ctx, id, 'repayment', owed)
    await audit(ctx, staffId, 'debt.closed', id, touching.clients([id]), {
      reason,
      owedCzk: moneyText(owed),
    })
  })
}

async function takeBack(
  outer: Context,
  goalId: string,
  reversal: Transfer
): Promise<void> {
  await changeGoals(outer, [goalId], async (goals, ctx) => {
    const { book, desk } = goals.get(goalId)!
    reverseDeposit(book, desk, reversal.amount, reversal.id)
    // The daily run settles it, so it must see even a long-closed goal again.
    await ctx.db
      .updateTable('books')
      .set({ retired: false })
      .where('goalId', '=', goalId)
      .execute()
  })
}

/**
 * A reversed credit comes out of the goal that got it, or cancels a credit that
 * no goal got, or revives the debt that it repaid. A reversed payout is owed
 * again, and goes into the next file.
 */
export function bookReversal(
  outer: Context,
  decision: Decision,
  originalId: string
): Promise<void> {
  return decide(outer, decision, async (reversal, ctx) => {
    const [original] =
      reversal.kind === 'credit'
        ? []
        : await findOriginals(ctx, reversal, originalId)
    if (!original) {
      throw new Problem(409, 'not_its_original', {
        cs: 'Storno lze zaúčtovat jen proti dřívější platbě o stejné částce, která ještě nebyla stornována ani vrácena.',
        en: 'A reversal can be booked only against an earlier payment of its amount that has been neither reversed nor returned.',
      })
    }
    const { goalId, userId } = original
    if (reversal.kind === 'credit_reversal') {
      const { status } = await readTransfer(ctx, originalId)
      await ctx.db
        .updateTable('transfers')
        .set({ status: 'reversed' })
        .where('id', '=', originalId)
        .execute()
      if (status === 'repaid')
        await postDebt(ctx, userId!, 'shortfall', reversal.amount)
      else if (goalId) await takeBack(ctx, goalId, reversal)
    }
    return { status: 'booked', originalId, goalId }
  })
}
