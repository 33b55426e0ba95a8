import { inCrowns } from '@autoinvest/core/advice/goal'
import type { ExpectedPayments } from '@autoinvest/core/advice/payments'
import { type Arrears, arrearsOf } from '@autoinvest/core/advice/standing-order'
import { addDays, type Day } from '@autoinvest/core/calendar/days'
import { pragueDay } from '@autoinvest/core/calendar/prague'
import { nextInstalment } from '@autoinvest/core/calendar/schedule'
import type { Money } from '@autoinvest/core/money/amounts'
import { type Selectable, sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import type { Tables } from '../../../db/tables.ts'
import { AT_CHECKOUT } from '../payments/payment.ts'

type Plan = Selectable<Tables['recurringPlans']> & {
  lastArrivedAt: Date | null
}

export interface Expectation {
  payments: ExpectedPayments
  /** Standing orders that missed their last two instalments, and are not counted. */
  missed: { planId: string; amount: Money; since: Day }[]
}

/** A transfer names no plan: it is a standing order's by its goal and amount. */
export const LAST_ARRIVAL = sql<Date | null>`(
  select max(created_at) from payments where method = 'standing_order'
  and goal_id = plans.goal_id and amount = plans.amount)`.as('lastArrivedAt')

const BEING_CHARGED = sql<Money>`(
  select coalesce(sum(amount), 0)::bigint from payments
  where goal_id = plans.goal_id and plan_id = plans.id and ${AT_CHECKOUT})`.as(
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

function expectationFrom(
  plans: (Plan & { beingCharged: Money })[],
  day: Day
): Expectation {
  const payments: ExpectedPayments = { regular: [], onTheWay: 0 }
  const missed: Expectation['missed'] = []
  for (const plan of plans) {
    const { id: planId, amount, frequency, dayOfPeriod } = plan
    const arrears = plan.method === 'card' ? null : arrearsOfPlan(plan, day)
    if (arrears && arrears.lapsesOn <= day) {
      missed.push({ planId, amount, since: arrears.unpaidFrom })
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

/** The one source of the payments that an outlook counts. Gives a look-up by goal. */
export async function readExpectations(
  ctx: Context,
  goalIds: string[]
): Promise<(goalId: string) => Expectation> {
  const plans = await ctx.db
    .selectFrom('recurringPlans as plans')
    .selectAll()
    .select([LAST_ARRIVAL, BEING_CHARGED])
    .where(isAnyOf('goalId', goalIds))
    .where('status', '=', 'active')
    .orderBy('id')
    .execute()
  const byGoal = Map.groupBy(plans, plan => plan.goalId)
  return goalId => expectationFrom(byGoal.get(goalId) ?? [], today(ctx))
}
