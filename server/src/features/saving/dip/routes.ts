import {
  deductedElsewhere,
  dip,
  dipEnding,
  dipOffer,
  dipQuery,
  employerGoal,
} from '@autoinvest/contract/dip'
import { byYear } from '@autoinvest/contract/tax'
import { yearOf } from '@autoinvest/core/calendar/days'
import { isInDip } from '@autoinvest/core/dip/lock'

import { today } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { sendNothing } from '../../../http/replies.ts'
import { invalidField, notFound } from '../../../problem.ts'
import { staysOpen } from '../../books/load.ts'
import { readGoal } from '../../books/operate.ts'
import { previewEnding } from './ending.ts'
import { showDip, showOffer } from './overview.ts'

export const dipRoutes: Routes = (api, ctx) => {
  api.get(
    '/dip',
    {
      schema: {
        summary: "Her DIP contract, with a year's contributions and deduction",
        querystring: dipQuery,
        response: { 200: dip },
      },
    },
    ({ userId, query }) => showDip(ctx, userId, query.year)
  )

  api.get(
    '/dip/offer',
    {
      schema: {
        summary: 'The terms on which a new retirement goal can be a DIP',
        response: { 200: dipOffer },
      },
    },
    ({ userId }) => showOffer(ctx, userId)
  )

  api.get(
    '/dip/ending',
    {
      schema: {
        summary: 'What ending a locked DIP today would pay and cost',
        response: { 200: dipEnding },
      },
    },
    ({ userId }) => previewEnding(ctx, userId)
  )

  api.put(
    '/dip/elsewhere/:year',
    {
      schema: {
        summary: 'Say what she deducts for other products, from a year on',
        params: byYear,
        body: deductedElsewhere,
      },
    },
    async ({ userId, params: { year }, body: { amountCzk } }, reply) => {
      if (year > yearOf(today(ctx)) + 1) throw notFound()
      await ctx.db
        .insertInto('dipElsewhere')
        .values({ userId, year, amount: amountCzk })
        .onConflict(known =>
          known.columns(['userId', 'year']).doUpdateSet({ amount: amountCzk })
        )
        .execute()
      return sendNothing(reply)
    }
  )

  api.put(
    '/dip/employer',
    {
      schema: {
        summary: "Pick the goal that her employer's symbol pays into",
        body: employerGoal,
      },
    },
    async ({ userId, body: { goalId } }, reply) => {
      const goal = await readGoal(ctx, userId, goalId)
      if (!isInDip(goal) || !staysOpen(goal))
        throw invalidField('goalId', {
          cs: 'Zaměstnavatel může přispívat jen na otevřený cíl v DIP.',
          en: 'An employer can pay only into an open goal of your DIP.',
        })
      await ctx.db
        .updateTable('dipContracts')
        .set({ employerGoalId: goalId })
        .where('id', '=', goal.dip!.id)
        .execute()
      return sendNothing(reply)
    }
  )
}
