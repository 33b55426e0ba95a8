import { byId } from '@autoinvest/contract/common'
import { accountForm } from '@autoinvest/contract/identity'
import {
  forcedPayoutMade,
  newForcedPayout,
  newRestriction,
  restriction,
  restrictionLifting,
  restrictions,
} from '@autoinvest/contract/restrictions'

import type { Routes } from '../../../http/api.ts'
import { NO_CONTENT, sendNothing } from '../../../http/replies.ts'
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { addTwoPersonRoute } from '../proposals/two-person-route.ts'
import {
  forcePayout,
  redirectPayout,
  showForcedPayout,
  showRedirection,
} from './forced-payouts.ts'
import { liftRestriction, listRestrictions, restrict } from './service.ts'

export const restrictionRoutes: Routes = (api, outer) => {
  api.get(
    '/staff/clients/:id/restrictions',
    {
      config: STAFF_READS,
      schema: {
        summary: "All of a client's restrictions, with the payouts under each",
        params: byId,
        response: { 200: restrictions },
      },
    },
    async ({ params }) => ({
      items: await listRestrictions(outer, params.id),
      nextCursor: null,
    })
  )

  api.post(
    '/staff/clients/:id/restrictions',
    {
      config: staffAction(['operator', 'compliance'], 'restriction.added'),
      schema: {
        summary: "Stop a client's withdrawals, deposits or all activity",
        params: byId,
        body: newRestriction,
        response: { 201: restriction },
      },
    },
    async ({ staffId, params, body }, reply) =>
      reply.status(201).send(await restrict(outer, staffId, params.id, body))
  )

  api.post(
    '/staff/restrictions/:id/lift',
    {
      config: staffAction(['compliance'], 'restriction.lifted'),
      schema: {
        summary: 'End a restriction',
        params: byId,
        body: restrictionLifting,
        response: NO_CONTENT,
      },
    },
    async ({ staffId, params, body }, reply) => {
      await liftRestriction(outer, staffId, params.id, body.reason)
      return sendNothing(reply)
    }
  )

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/restrictions/:id/payouts',
    roles: ['compliance'],
    audits: ['payout.forced'],
    schema: {
      summary: "Pay a bailiff or an heir from a restricted client's goal",
      params: byId,
      body: newForcedPayout,
      response: { 201: forcedPayoutMade },
    },
    show: (ctx, { params, body }) => showForcedPayout(ctx, params.id, body),
    run: (ctx, { staffId, params, body }) =>
      forcePayout(ctx, staffId, params.id, body),
  })

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/forced-payouts/:id/account',
    roles: ['compliance'],
    audits: ['payout.redirected'],
    schema: {
      summary: 'Give another account for a forced payout that came back',
      params: byId,
      body: accountForm,
      response: NO_CONTENT,
    },
    show: (ctx, { params, body }) => showRedirection(ctx, params.id, body.iban),
    run: (ctx, { staffId, params, body }) =>
      redirectPayout(ctx, staffId, params.id, body.iban),
  })
}
