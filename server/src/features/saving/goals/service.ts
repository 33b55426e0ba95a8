import type { Goal, GoalDetail } from '@autoinvest/contract/goals'
import { planOf } from '@autoinvest/core/advice/plan'
import { holdsNothing } from '@autoinvest/core/ledger/balances'
import { moneyText } from '@autoinvest/core/money/amounts'
import type { Book } from '@autoinvest/core/portfolio/book'
import { interestDue } from '@autoinvest/core/portfolio/interest'
import { retarget } from '@autoinvest/core/portfolio/investing'
import { goalValue } from '@autoinvest/core/portfolio/valuation'
import { v7 as uuid } from 'uuid'

import { type Context, inTransaction } from '../../../context.ts'
import { Problem } from '../../../problem.ts'
import { loadBooks, staysOpen } from '../../books/load.ts'
import { changeGoal, openBook, readGoal } from '../../books/operate.ts'
import { tellMissedFees } from '../../market/coming-fees.ts'
import { liveMarket } from '../../market/live.ts'
import { refuseIfClosing } from '../../people/profile/closing.ts'
import { joinDip } from '../dip/contract.ts'
import { checkDipEdit } from '../dip/refusals.ts'
import { cancelPlans } from '../plans/service.ts'
import { lockSaver, requireSaver } from '../questionnaire/saver.ts'
import {
  type Asked,
  choose,
  modelFor,
  startingChoices,
  wishOf,
} from './choose.ts'
import { readExpectations } from './expected.ts'
import {
  presentGoal,
  presentHoldings,
  presentProjection,
  presentWeights,
} from './present.ts'
import { findGoal, findGoals, insertGoal, type StoredGoal } from './store.ts'
import { currentTerms } from './terms.ts'

const MAX_GOALS = 100

export const isEmpty = (goal: StoredGoal, book: Book): boolean =>
  holdsNothing(book) &&
  book.movements.length === 0 &&
  interestDue(book) === 0n &&
  !goal.hasOpenCheckout

export async function listGoals(ctx: Context, userId: string): Promise<Goal[]> {
  const goals = await findGoals(ctx.db, userId)
  const goalIds = goals.map(({ id }) => id)
  const loaded = await loadBooks(ctx, { goalIds })
  const books = new Map(loaded.map(({ goalId, book }) => [goalId, book]))
  const now = await currentTerms(ctx)
  const expectationOf = await readExpectations(ctx, goalIds)
  return goals.map(goal =>
    presentGoal(goal, books.get(goal.id)!, expectationOf(goal.id), now)
  )
}

export async function showGoal(
  ctx: Context,
  userId: string,
  goalId: string
): Promise<GoalDetail> {
  const goal = await findGoal(ctx.db, userId, goalId)
  const { book, desk } = await readGoal(ctx, userId, goalId)
  const now = await currentTerms(ctx)
  const expectation = (await readExpectations(ctx, [goalId]))(goalId)
  const wish = wishOf(goal, goalValue(book, desk.quotes), expectation.payments)
  return {
    ...presentGoal(goal, book, expectation, now),
    holdings: presentHoldings(book, desk.target.funds, now.market),
    cashCzk: moneyText(book.cash),
    accruedInterestCzk: moneyText(interestDue(book)),
    target: presentWeights(desk.target.funds),
    projection: presentProjection(
      planOf(wish, modelFor(goal, now.market), now.terms)
    ),
    canDelete: isEmpty(goal, book),
  }
}

export function createGoal(
  outer: Context,
  userId: string,
  asked: Asked
): Promise<GoalDetail> {
  return inTransaction(outer, async ctx => {
    await lockSaver(ctx.db, userId)
    await refuseIfClosing(ctx, userId)
    const saver = await requireSaver(ctx.db, userId)
    const market = await liveMarket(ctx)
    const choices = choose(startingChoices(saver, market), asked, saver, market)
    if ((await findGoals(ctx.db, userId)).length >= MAX_GOALS) {
      throw new Problem(409, 'too_many_goals', {
        cs: `Můžete mít nejvýše ${MAX_GOALS} cílů. Nejdřív některý smažte.`,
        en: `You can have at most ${MAX_GOALS} goals. Delete one first.`,
      })
    }
    const goal = { ...choices, id: uuid(), userId, createdAt: ctx.clock.now() }
    const dipId = asked.dip ? await joinDip(ctx, goal) : null
    await insertGoal(ctx.db, { ...goal, dipId })
    await openBook(ctx, goal)
    await tellMissedFees(ctx, userId)
    return showGoal(ctx, userId, goal.id)
  })
}

/** Trades nothing itself: the next daily run compares the goal with its target. */
export function editGoal(
  outer: Context,
  userId: string,
  goalId: string,
  asked: Asked
): Promise<GoalDetail> {
  return inTransaction(outer, async ctx => {
    await lockSaver(ctx.db, userId)
    await changeGoal(ctx, { userId, goalId }, async goal => {
      const before = await findGoal(ctx.db, userId, goalId)
      if (!staysOpen(goal)) {
        throw new Problem(409, 'goal_closed', {
          cs: 'Tento cíl se vyplácí nebo už je ukončený, a tak ho nelze měnit.',
          en: 'This goal is being paid out or is closed, so it cannot be changed.',
        })
      }
      const saver = await requireSaver(ctx.db, userId)
      const market = await liveMarket(ctx)
      checkDipEdit(goal, asked, market.day)
      const chosen = choose(before, asked, saver, market)
      retarget(goal.book, goal.desk, market.targetFor(chosen))
      await ctx.db
        .updateTable('goals')
        .set(chosen)
        .where('id', '=', goalId)
        .execute()
    })
    return showGoal(ctx, userId, goalId)
  })
}

/** Hides the goal and cancels its plans. Its records stay. */
export function deleteGoal(
  outer: Context,
  userId: string,
  goalId: string
): Promise<GoalDetail> {
  return changeGoal(outer, { userId, goalId }, async (_, ctx) => {
    const shown = await showGoal(ctx, userId, goalId)
    if (!shown.canDelete) {
      throw new Problem(409, 'goal_not_empty', {
        cs: 'Smazat jde jen prázdný cíl, u kterého se nečeká na žádnou platbu ani obchod.',
        en: 'A goal can be deleted only when it is empty and no payment or order is pending.',
      })
    }
    await ctx.db
      .updateTable('goals')
      .set({ status: 'closed', deletedAt: ctx.clock.now() })
      .where('id', '=', goalId)
      .execute()
    await cancelPlans(ctx, goalId)
    return {
      ...shown,
      status: 'closed',
      track: null,
      expected: { regular: [], onTheWayCzk: moneyText(0n) },
      monthlyCzk: moneyText(0n),
    }
  })
}
