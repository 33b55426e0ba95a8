import { ibanOf } from '@autoinvest/contract/account-number'
import type { AuditAction } from '@autoinvest/contract/audit-words'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { showMoney } from '@autoinvest/core/money/display'
import { sql } from 'kysely'

import { type Context, inTransaction } from '../../../context.ts'
import { signedAmount } from '../../../files/bank/statement.ts'
import { plainSymbol } from '../../../files/bank/symbol.ts'
import { alreadyDecided, invalidField, Problem } from '../../../problem.ts'
import { postDebt } from '../../books/shortfalls.ts'
import { bookUnmatched } from '../../books/unmatched.ts'
import { audit } from '../../people/staff/audit.ts'
import { type Touched, touching } from '../../people/staff/touched.ts'
import { settleCovered } from '../payouts/pay.ts'
import {
  cardNote,
  clearCardPayments,
  heldByAcquirer,
  rememberAcquirer,
} from '../reconciliation/acquirer.ts'
import { bookToHouse } from '../reconciliation/house.ts'
import { countLines } from '../reconciliation/lines.ts'
import { bookBounce } from './bounces.ts'
import { openDebtOf } from './debts.ts'
import { findOriginals } from './originals.ts'
import { takeDepositBack } from './reversals.ts'
import { type Credit, creditBySymbol } from './credit.ts'
import {
  canAssign,
  canReturn,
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

const goalsOfReversal = (id: string): Touched => sql`
  select g.user_id, g.id from transfers t join goals g on g.id = t.goal_id where t.id = ${id}
  union select m.user_id, m.goal_id from transfers t join goals g on g.id = t.goal_id
    join movements m on m.user_id = g.user_id and m.type = 'reversal' and m.status = 'trading'
  where t.id = ${id}`

type Outcome = Partial<Transfer> & Pick<Transfer, 'status'>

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
    // Any decision but setting it aside says that it is no duplicate.
    const confirmed =
      transfer.reason === 'possible_duplicate' && outcome.status !== 'dismissed'
    if (confirmed) await countLines(ctx, [transfer])
    await ctx.db
      .updateTable('transfers')
      .set({ ...(confirmed && { reason: null }), ...outcome })
      .where('id', '=', id)
      .execute()
    await bookUnmatched(ctx, [id, outcome.originalId ?? id])
    if (outcome.withdrawalId) await settleCovered(ctx)
    const { status, recovering, bouncedIban, ...detail } = outcome
    await audit(
      ctx,
      staffId,
      bouncedIban ? 'transfer.bounced' : (`transfer.${status}` as AuditAction),
      id,
      // A reversal may reach all of its client's goals.
      recovering ? goalsOfReversal(id) : touching.payments([id]),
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
    if (reason === 'restricted') {
      throw new Problem(409, reason, {
        cs: 'Tento klient má omezené vklady.',
        en: "This client's deposits are restricted.",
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

/** It leaves, whole, in the next payment file. One that came back needs another account. */
export function returnTransfer(
  ctx: Context,
  decision: Decision,
  typedIban: string = ''
): Promise<void> {
  return decide(ctx, decision, transfer => {
    if (transfer.reason === 'return_bounced') {
      const returnIban = ibanOf(typedIban)
      if (returnIban && returnIban !== transfer.bouncedIban)
        return { status: 'returned', returnIban }
      throw invalidField('iban', {
        cs: 'Zadejte platný účet, jiný než ten, ze kterého se platba vrátila.',
        en: 'Enter a valid account, other than the one that the payment came back from.',
      })
    }
    if (canReturn(transfer)) return { status: 'returned' }
    throw new Problem(409, 'not_returnable', {
      cs: 'Vrátit lze jen příchozí platbu, u které výpis uvádí platný účet odesílatele.',
      en: "Only a credit whose statement gives the sender's valid account can be returned.",
    })
  })
}

/** For a duplicate, and for what is the house's: interest, its own transfer, a reversal that it bears. */
export function dismissTransfer(
  outer: Context,
  decision: Decision,
  note: string
): Promise<void> {
  return decide(outer, decision, async (transfer, ctx) => {
    const { id, account, currency, reason } = transfer
    const from = account === 'acquirer' ? account : 'bank'
    if (currency === 'CZK' && reason !== 'possible_duplicate')
      await bookToHouse(ctx, id, signedAmount(transfer), from)
    return { status: 'dismissed', note }
  })
}

/** The acquirer's payout, net of its charge. Later ones from its account are known by themselves. */
export function bookCardPayout(
  outer: Context,
  decision: Decision,
  charge: Money
): Promise<void> {
  return decide(outer, decision, async (line, ctx) => {
    const held = (await heldByAcquirer(ctx)).at(-1)?.amount ?? 0n
    if (!mayRepay(line) || line.amount + charge > held)
      throw new Problem(409, 'not_a_card_payout', {
        cs: `Výplata karet je příchozí platba v korunách, která ani s poplatkem nepřesáhne ${showMoney(held, 'cs')}. Tolik teď zpracovatel karet drží.`,
        en: `A card payout is a credit in crowns that, with its charge, is at most the ${showMoney(held, 'en')} which the acquirer holds.`,
      })
    await clearCardPayments(ctx, [{ line, charge }])
    if (line.otherIban) await rememberAcquirer(ctx, line.otherIban)
    return { status: 'settled', note: cardNote({ line, charge }) }
  })
}

/** The transfer pays off what a client owes after a reversal, or a part of it. */
export function repayDebt(
  outer: Context,
  decision: Decision,
  clientId: string
): Promise<void> {
  return decide(outer, decision, async (transfer, ctx) => {
    const { amount } = transfer
    if (!mayRepay(transfer) || amount > (await openDebtOf(ctx, clientId))) {
      throw new Problem(409, 'not_a_repayment', {
        cs: 'Dluh může splatit jen příchozí platba v korunách, která není vyšší než to, co klient dluží.',
        en: 'Only a credit in crowns, of no more than the client owes, can repay a debt.',
      })
    }
    const goalId = await postDebt(ctx, clientId, 'repayment', amount)
    return { status: 'repaid', goalId }
  })
}

/** The house bears the rest. */
export function closeDebt(
  outer: Context,
  { staffId, id }: Decision,
  reason: string
): Promise<void> {
  return inTransaction(outer, async ctx => {
    await lockTransfers(ctx)
    const owed = await openDebtOf(ctx, id)
    if (owed === 0n)
      throw alreadyDecided({
        cs: 'Tento klient už nic nedluží, nebo jeho dluh splatí výběr, který je v platebním souboru.',
        en: 'This client owes nothing, or a withdrawal in a payment file will repay it.',
      })
    await postDebt(ctx, id, 'repayment', owed, 'house')
    await audit(ctx, staffId, 'debt.closed', id, touching.clients([id]), {
      reason,
      owedCzk: moneyText(owed),
    })
  })
}

/**
 * A reversed credit comes out of its client's goals, or cancels a credit that no
 * goal got, or revives the debt that it repaid. Money coming in is a bounce.
 */
export function bookReversal(
  outer: Context,
  decision: Decision,
  originalId: string
): Promise<void> {
  return decide(outer, decision, async (reversal, ctx) => {
    const [original] = await findOriginals(ctx, reversal, originalId)
    if (!original) {
      throw new Problem(409, 'not_its_original', {
        cs: 'Storno lze zaúčtovat jen proti dřívější platbě o stejné částce, která ještě nebyla stornována ani vrácena.',
        en: 'A reversal can be booked only against an earlier payment of its amount that has been neither reversed nor returned.',
      })
    }
    if (reversal.kind !== 'credit_reversal')
      return bookBounce(ctx, reversal, original)
    const { goalId, userId } = original
    const { id, amount } = reversal
    if (reversal.account === 'acquirer') {
      const cause = {
        id,
        amount,
        paymentId: originalId,
        account: 'acquirer',
      } as const
      await takeDepositBack(ctx, { ...cause, goalId: goalId!, userId: userId! })
      return { status: 'booked', originalId, goalId, recovering: true }
    }
    const { status, paymentId } = await readTransfer(ctx, originalId)
    await ctx.db
      .updateTable('transfers')
      .set({ status: 'reversed' })
      .where('id', '=', originalId)
      .execute()
    if (!goalId || !userId) return { status: 'booked', originalId }
    if (status === 'repaid') await postDebt(ctx, userId, 'shortfall', amount)
    else await takeDepositBack(ctx, { id, amount, goalId, userId, paymentId })
    return { status: 'booked', originalId, goalId, recovering: true }
  })
}
