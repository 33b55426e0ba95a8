import { inCrowns } from '@autoinvest/core/advice/goal'
import type { ExpectedPayments } from '@autoinvest/core/advice/payments'
import { sharedExpectations } from '@autoinvest/core/advice/shared-payments'
import { type Arrears, arrearsOf } from '@autoinvest/core/advice/standing-order'
import { addDays, type Day } from '@autoinvest/core/calendar/days'
import { pragueDay } from '@autoinvest/core/calendar/prague'
import { nextInstalment } from '@autoinvest/core/calendar/schedule'
import type { Money } from '@autoinvest/core/money/amounts'
import { type Selectable, sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import type { Tables } from '../../../db/tables.ts'
import type { GoalBook } from '../../books/load.ts'
import { liveMarket } from '../../market/live.ts'
import { AT_CHECKOUT } from '../payments/payment.ts'
import { keyOf, readPayees } from '../split/payees.ts'
import { takerOf } from '../split/shares.ts'

type Plan = Selectable<Tables['recurringPlans']> & {
  lastArrivedAt: Date | null
}
type ChargedPlan = Plan & { beingCharged: Money }

export interface Expectation {
  payments: ExpectedPayments
  /** Standing orders that missed their last two instalments, and are not counted. */
  missed: { planId: string; amount: Money; since: Day; isShared: boolean }[]
}

/** A transfer names no plan: it is a standing order's by its symbol and amount. */
export const LAST_ARRIVAL = sql<Date | null>`case when plans.goal_id is null
  then (select max(created_at) from payments where method = 'standing_order'
    and goal_id is null and user_id = plans.user_id and amount = plans.amount)
  else (select max(created_at) from payments where method = 'standing_order'
    and goal_id = plans.goal_id and amount = plans.amount) end`.as(
  'lastArrivedAt'
)

const BEING_CHARGED = sql<Money>`(
  select coalesce(sum(amount), 0)::bigint from payments
  where user_id = plans.user_id and plan_id = plans.id and ${AT_CHECKOUT})`.as(
  'beingCharged'
)

export function arrearsOfPlan(plan: Plan, day: Day): Arrears {
  return arrearsOf(
    {
      ...plan,
      awaitedFrom: plan.awaitedFrom ?? addDays(pragueDay(plan.createdAt), 1),
      lastArrivedOn: plan.lastArrivedAt && pragueDay(plan.lastArrivedAt),
    },
    day
  )
}

function expectationFrom(plans: ChargedPlan[], day: Day): Expectation {
  const payments: ExpectedPayments = { regular: [], onTheWay: 0 }
  const missed: Expectation['missed'] = []
  for (const plan of plans) {
    const { id: planId, amount, frequency, dayOfPeriod } = plan
    const arrears = plan.method === 'card' ? null : arrearsOfPlan(plan, day)
    if (arrears && arrears.lapsesOn <= day) {
      missed.push({
        planId,
        amount,
        since: arrears.unpaidFrom,
        isShared: plan.goalId === null,
      })
      continue
    }
    const firstUnpaid = arrears?.unpaidFrom ?? plan.nextRunAt
    // A card that was due several times is charged only once.
    const due = arrears?.unpaid ?? Number(firstUnpaid <= day)
    payments.onTheWay += inCrowns(BigInt(due) * amount + plan.beingCharged)
    payments.regular.push({
      amount: inCrowns(amount),
      frequency,
      dayOfPeriod,
      nextOn: due > 0 ? nextInstalment(plan, day) : firstUnpaid,
    })
  }
  return { payments, missed }
}

/** The active plans of some goals and, if they have a share, their clients' plans for all goals. */
async function readPlans(
  { db }: Context,
  goalIds: string[]
): Promise<ChargedPlan[]> {
  const active = db
    .selectFrom('recurringPlans as plans')
    .selectAll()
    .select([LAST_ARRIVAL, BEING_CHARGED])
    .where('status', '=', 'active')
  const sharers = db
    .selectFrom('splitShares')
    .select('userId')
    .where(isAnyOf('goalId', goalIds))
  // A sharer's other goals fill sooner by their own plans, so those come too.
  return active
    .where(isAnyOf('goalId', goalIds))
    .union(active.where('userId', 'in', sharers))
    .orderBy('id')
    .execute()
}

function byPayee(plans: ChargedPlan[], day: Day): (key: string) => Expectation {
  const groups = Map.groupBy(plans, keyOf)
  return key => expectationFrom(groups.get(key) ?? [], day)
}

/** Like `readExpectations`, without the plans for all goals. */
export async function readOwnExpectations(
  ctx: Context,
  goalIds: string[]
): Promise<(goalId: string) => Expectation> {
  return byPayee(await readPlans(ctx, goalIds), today(ctx))
}

/**
 * The one source of the payments that an outlook counts. Gives a look-up by goal.
 * A preview passes the books that it has `changed`.
 */
export async function readExpectations(
  ctx: Context,
  goalIds: string[],
  changed?: ReadonlyMap<string, GoalBook>
): Promise<(goalId: string) => Expectation> {
  const plans = await readPlans(ctx, goalIds)
  const own = byPayee(plans, today(ctx))
  const forAll = plans.filter(plan => plan.goalId === null)
  if (forAll.length === 0) return own

  const market = await liveMarket(ctx)
  const payees = await readPayees(ctx, forAll)
  const found = new Map<string, Expectation>()
  for (const userId of new Set(forAll.map(plan => plan.userId))) {
    const sharing = payees.sharing(userId)
    if (sharing.length === 0) continue
    const { payments, missed } = own(userId)
    const goals = sharing.map(each => {
      const goal = changed?.get(each.goalId) ?? each.goal
      const taker = takerOf({ ...each, goal }, market.quotesFor(goal.book))
      return { ...taker, own: own(each.goalId).payments }
    })
    sharedExpectations(payments, goals).forEach((shared, at) => {
      const { goalId } = sharing[at]!
      const { regular, onTheWay } = goals[at]!.own
      found.set(goalId, {
        payments: {
          regular: [...regular, ...shared.regular],
          onTheWay: onTheWay + shared.onTheWay,
        },
        missed: [...own(goalId).missed, ...missed],
      })
    })
  }
  return goalId => found.get(goalId) ?? own(goalId)
}
