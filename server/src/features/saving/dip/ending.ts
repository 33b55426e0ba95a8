import type { DipEnding } from '@autoinvest/contract/dip'
import { yearOf } from '@autoinvest/core/calendar/days'
import { isLocked } from '@autoinvest/core/dip/lock'
import { clawbackOn, dipYear } from '@autoinvest/core/dip/relief'
import { holdsNothing } from '@autoinvest/core/ledger/balances'
import {
  type Money,
  moneyText,
  shareText,
} from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { freeLines } from '@autoinvest/core/portfolio/book'
import { requestWithdrawal } from '@autoinvest/core/portfolio/withdrawing'

import { type Context, today } from '../../../context.ts'
import { notFound, Problem } from '../../../problem.ts'
import { staysOpen } from '../../books/load.ts'
import { changeGoals, readGoal, readGoals } from '../../books/operate.ts'
import { notify } from '../../messages/notices/notify.ts'
import { outcomeOf } from '../algorithm/outcome.ts'
import { findGoals, type StoredGoal } from '../goals/store.ts'
import { lockSaver } from '../questionnaire/saver.ts'
import { createWithdrawal } from '../withdrawals/service.ts'
import { type Contract, requireRunning } from './contract.ts'
import { readHistory } from './history.ts'
import { storeEnding } from './papers.ts'
import { MONEY_IS_LOCKED } from './refusals.ts'

async function goalsOf(
  { db }: Context,
  { id, userId }: Contract
): Promise<StoredGoal[]> {
  return (await findGoals(db, userId)).filter(goal => goal.dipId === id)
}

export async function previewEnding(
  ctx: Context,
  userId: string
): Promise<DipEnding> {
  const day = today(ctx)
  const contract = await requireRunning(ctx.db, userId)
  if (!isLocked({ dip: contract }, day)) throw notFound()
  const stored = await goalsOf(ctx, contract)
  const goals = await readGoals(
    ctx,
    stored.map(goal => goal.id)
  )
  const sales = [...goals.values()]
    .filter(goal => staysOpen(goal) && !holdsNothing(goal.book))
    .map(goal => ({
      ...goal,
      before: freeLines(goal.book, goal.desk),
      movement: requestWithdrawal(goal.book, goal.desk, 'all'),
    }))
  const outcome = sales.length > 0 ? await outcomeOf(ctx, sales) : null
  const history = await readHistory(ctx.db, userId, contract)
  const { years, deducted, employer, tax } = clawbackOn(history, day)
  const { deductible, limits } = dipYear(history, yearOf(day))
  return {
    goals: stored
      .filter(({ id }) => sales.some(sale => sale.goalId === id))
      .map(({ id, name }) => ({ id, name })),
    payoutCzk: moneyText(sumBy(sales, sale => sale.movement.amount)),
    years: years.map(each => ({
      year: each.year,
      deductedCzk: moneyText(each.deducted),
      employerCzk: moneyText(each.employer),
    })),
    deductedCzk: moneyText(deducted),
    employerCzk: moneyText(employer),
    taxRate: shareText(limits.taxRate),
    taxCzk: moneyText(tax),
    forfeitCzk: moneyText(deductible),
    taxableGainCzk: outcome?.tax.taxableGainCzk ?? moneyText(0n),
  }
}

/** Pays out every goal of the contract, and gives the id of this goal's withdrawal. */
async function endContract(
  ctx: Context,
  { userId, goalId }: { userId: string; goalId: string }
): Promise<string> {
  await lockSaver(ctx.db, userId)
  const contract = await requireRunning(ctx.db, userId)
  const goalIds = (await goalsOf(ctx, contract)).map(goal => goal.id)
  // All are locked at once, so that no payment comes between them.
  const others = await changeGoals(ctx, goalIds, goals =>
    [...goals.values()].filter(
      goal =>
        goal.goalId !== goalId && staysOpen(goal) && !holdsNothing(goal.book)
    )
  )
  const id = await createWithdrawal(ctx, { userId, goalId }, 'all')
  const ids = [id]
  for (const other of others)
    ids.push(
      await createWithdrawal(ctx, { userId, goalId: other.goalId }, 'all')
    )
  await ctx.db
    .updateTable('withdrawals')
    .set({ endsDip: true })
    .where('id', 'in', ids)
    .execute()

  const endedOn = today(ctx)
  await ctx.db
    .updateTable('dipContracts')
    .set({ endedOn })
    .where('id', '=', contract.id)
    .execute()
  const history = await readHistory(ctx.db, userId, contract)
  await storeEnding(ctx, contract, clawbackOn(history, endedOn))
  await notify(ctx, [{ kind: 'dip_ended', userId, key: contract.id }])
  return id
}

/**
 * Every withdrawal that a saver asks for comes through here, in a transaction.
 * Staff and the bank call `startWithdrawal`, which no DIP holds up.
 */
export async function withdrawOwn(
  ctx: Context,
  owner: { userId: string; goalId: string },
  wanted: Money | 'all',
  { endDip, fromCrowns }: { endDip?: boolean; fromCrowns?: boolean } = {}
): Promise<string> {
  const goal = await readGoal(ctx, owner.userId, owner.goalId)
  if (!isLocked(goal, today(ctx)))
    return createWithdrawal(ctx, owner, wanted, fromCrowns)
  if (endDip && wanted === 'all') return endContract(ctx, owner)
  throw new Problem(409, 'dip_locked', MONEY_IS_LOCKED, {
    unlocksOn: goal.dip!.unlocksOn,
    ending: await previewEnding(ctx, owner.userId),
  })
}
