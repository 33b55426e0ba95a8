import { underWay } from '@autoinvest/contract/under-way'

import type { Routes } from '../../../http/api.ts'
import { accountChange, identityCheck } from './account.ts'
import { alerts } from './alerts.ts'
import { payments, returnedPayouts, stuckPlans, withdrawals } from './money.ts'
import { accountMatters } from './own-account.ts'
import type { Saver, Source } from './source.ts'
import { waitingTransfers } from './transfers.ts'

/** In the order in which a saver sees them, after what needs her. */
const SOURCES: Source[] = [
  identityCheck,
  accountChange,
  returnedPayouts,
  withdrawals,
  waitingTransfers,
  stuckPlans,
  payments,
  accountMatters,
  alerts,
]

export const underWayRoutes: Routes = (api, ctx) => {
  api.get(
    '/under-way',
    {
      schema: {
        summary: 'What is under way for the saver, and what waits for her',
        response: { 200: underWay },
      },
    },
    async ({ userId, locale }) => {
      const goals = await ctx.db
        .selectFrom('goals')
        .select(['id', 'name'])
        .where('userId', '=', userId)
        .where('deletedAt', 'is', null)
        .execute()
      const saver: Saver = {
        userId,
        locale,
        goal: id => goals.find(goal => goal.id === id) ?? null,
      }
      const found = await Promise.all(SOURCES.map(find => find(ctx, saver)))
      const items = found.flat()
      items.sort((a, b) => Number(b.needsAction) - Number(a.needsAction))
      return { items }
    }
  )
}
