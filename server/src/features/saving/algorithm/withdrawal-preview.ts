import type { WithdrawalPreview } from '@autoinvest/contract/algorithm'
import {
  type Money,
  moneyText,
  parseShare,
} from '@autoinvest/core/money/amounts'
import { min } from '@autoinvest/core/money/decimal'
import { available, freeLines } from '@autoinvest/core/portfolio/book'
import { requestWithdrawal } from '@autoinvest/core/portfolio/withdrawing'
import { taxFreeOf } from '@autoinvest/core/tax/tax-free'

import type { Context } from '../../../context.ts'
import { readGoal } from '../../books/operate.ts'
import { saleInFall } from '../alerts/sale-in-fall.ts'
import { currentTerms } from '../goals/terms.ts'
import { refuseRestricted } from '../withdrawals/restricted.ts'
import { debtShares } from '../withdrawals/debt.ts'
import { checkWithdrawal } from '../withdrawals/service.ts'
import { readTaxPosition } from '../withdrawals/tax-position.ts'
import { outcomeOf } from './outcome.ts'

export async function previewWithdrawal(
  ctx: Context,
  userId: string,
  goalId: string,
  wanted: Money | 'all',
  fromCrowns: boolean
): Promise<WithdrawalPreview> {
  const goal = await readGoal(ctx, userId, goalId)
  await refuseRestricted(ctx, goal, wanted)
  checkWithdrawal(goal, wanted)
  const { position, others } = await readTaxPosition(ctx, [goal])
  const { terms } = await currentTerms(ctx)
  const feeRate = parseShare(terms.feeRate.toFixed(6))
  const free = taxFreeOf({ position, goal, others, feeRate })
  const asked =
    wanted === 'all' ? available(goal.book, goal.desk.quotes) : wanted
  const fall = await saleInFall(ctx, { goal, others, position }, asked)

  const before = freeLines(goal.book, goal.desk)
  const movement = requestWithdrawal(
    goal.book,
    goal.desk,
    wanted,
    undefined,
    fromCrowns
  )
  const rehearsal = { ...goal, movement, before }
  const outcome = await outcomeOf(ctx, [rehearsal], position)
  const { amount, reason } = movement
  const debt = min((await debtShares(ctx.db, userId)).left, amount)
  return {
    ...outcome,
    payoutCzk: moneyText(amount - debt),
    debtCzk: moneyText(debt),
    feeCzk: reason.type === 'withdrawal' ? reason.feeTaken : moneyText(0n),
    taxFreeCzk: moneyText(free.amount),
    allTaxFreeFrom: free.allFrom,
    fall: outcome.trades.length > 0 ? fall : null,
  }
}
