import { nextInstalment } from '@autoinvest/core/calendar/schedule'
import { moneyText } from '@autoinvest/core/money/amounts'

import { type Context, inTransaction, today } from '../../../context.ts'
import { updateMany } from '../../../db/bulk.ts'
import { notify } from '../../messages/notices/notify.ts'
import { isLeftAlone, stops } from '../../people/restrictions/in-force.ts'
import { arrearsOfPlan, LAST_ARRIVAL } from './expected.ts'

const BATCH = 1000

/**
 * Looks at a batch of standing orders that may have missed two instalments by
 * now, and notes for each when that can next be so. False if none was left.
 */
export function checkStandingOrders(outer: Context): Promise<boolean> {
  const day = today(outer)
  return inTransaction(outer, async ctx => {
    const plans = await ctx.db
      .selectFrom('recurringPlans as plans')
      .selectAll()
      .select(LAST_ARRIVAL)
      .select(stops('deposits', 'plans.userId').as('stopped'))
      .select(isLeftAlone('plans.userId').as('leftAlone'))
      .where('status', '=', 'active')
      .where('method', '=', 'standing_order')
      .where('checkOn', '<=', day)
      .limit(BATCH)
      .forUpdate()
      .skipLocked()
      .execute()
    const checked = plans.map(plan => ({
      ...plan,
      ...arrearsOfPlan(plan, day),
    }))
    await updateMany(
      ctx.db,
      'recurring_plans',
      {
        id: ['uuid', plan => plan.id],
        check_on: [
          'date',
          plan =>
            plan.lapsesOn > day ? plan.lapsesOn : nextInstalment(plan, day),
        ],
      },
      checked
    )
    await notify(
      ctx,
      checked
        .filter(
          plan => plan.lapsesOn <= day && !plan.stopped && !plan.leftAlone
        )
        .map(({ id, userId, goalId, amount, unpaidFrom }) => ({
          kind: 'standing_order_missed',
          key: `${id}:${unpaidFrom}`,
          userId,
          goalId,
          amountCzk: moneyText(amount),
        }))
    )
    return plans.length > 0
  })
}
