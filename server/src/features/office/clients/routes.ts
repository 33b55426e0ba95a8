import { byId, pageQuery } from '@autoinvest/contract/common'
import {
  approval,
  clientFile,
  clientSearch,
  foundClients,
  rejection,
  waitingReviews,
} from '@autoinvest/contract/staff-clients'
import { STAFF_ROLES } from '@autoinvest/contract/staff-roles'

import type { Routes } from '../../../http/api.ts'
import { NO_CONTENT, sendNothing } from '../../../http/replies.ts'
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { audit } from '../../people/staff/audit.ts'
import { touching } from '../../people/staff/touched.ts'
import { addTwoPersonRoute } from '../proposals/two-person-route.ts'
import { findClients, readClientFile } from './client-files.ts'
import { reviewDetailChange } from './detail-reviews.ts'
import {
  listReviews,
  waitingDetailChanges,
  waitingIbanChanges,
  waitingIdentities,
} from './queues.ts'
import { reviewIbanChange, reviewIdentity, showIbanChange } from './reviews.ts'

const REVIEWERS = ['operator', 'compliance'] as const

const QUEUES = [
  ['/staff/identities', 'identity checks', waitingIdentities],
  ['/staff/iban-changes', 'IBAN changes', waitingIbanChanges],
  ['/staff/detail-changes', 'new names and documents', waitingDetailChanges],
] as const

const VERDICTS = [
  [
    '/staff/identities/:id/approve',
    'Approve an identity',
    approval,
    reviewIdentity,
    'identity.approved',
  ],
  [
    '/staff/identities/:id/reject',
    'Reject an identity',
    rejection,
    reviewIdentity,
    'identity.rejected',
  ],
  [
    '/staff/iban-changes/:id/reject',
    'Reject a new payout account',
    rejection,
    reviewIbanChange,
    'iban.rejected',
  ],
  [
    '/staff/detail-changes/:id/approve',
    'Approve a new name or document',
    approval,
    reviewDetailChange,
    'details.approved',
  ],
  [
    '/staff/detail-changes/:id/reject',
    'Reject a new name or document',
    rejection,
    reviewDetailChange,
    'details.rejected',
  ],
] as const

export const staffClientRoutes: Routes = (api, outer) => {
  for (const [path, name, queue] of QUEUES) {
    api.get(
      path,
      {
        config: STAFF_READS,
        schema: {
          summary: `The ${name} that wait, oldest first`,
          querystring: pageQuery,
          response: { 200: waitingReviews },
        },
      },
      ({ query }) => listReviews(outer, queue, query)
    )
  }

  for (const [path, summary, body, review, action] of VERDICTS) {
    api.post(
      path,
      {
        config: staffAction(REVIEWERS, action),
        schema: { summary, params: byId, body },
      },
      async ({ staffId, params, body: verdict }, reply) => {
        await review(outer, params.id, { ...verdict, staffId })
        return sendNothing(reply)
      }
    )
  }

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/iban-changes/:id/approve',
    roles: REVIEWERS,
    audits: ['iban.approved'],
    schema: {
      summary: 'Approve a new payout account',
      params: byId,
      body: approval,
      response: NO_CONTENT,
    },
    show: (ctx, { params }) => showIbanChange(ctx, params.id),
    run: (ctx, { staffId, params, body }) =>
      reviewIbanChange(ctx, params.id, { ...body, staffId }),
  })

  api.get(
    '/staff/clients',
    {
      config: staffAction(STAFF_ROLES, 'client.searched'),
      schema: {
        summary: 'Find a client by name, e-mail or variable symbol',
        querystring: clientSearch,
        response: { 200: foundClients },
      },
    },
    async ({ staffId, query }) => {
      const found = await findClients(outer, query.q)
      await audit(
        outer,
        staffId,
        'client.searched',
        query.q,
        touching.clients(found.items.map(client => client.id))
      )
      return found
    }
  )

  api.get(
    '/staff/clients/:id',
    {
      config: staffAction(STAFF_ROLES, 'identity.viewed'),
      schema: {
        summary: "A client's identity and goals; the look is audited",
        params: byId,
        response: { 200: clientFile },
      },
    },
    async ({ staffId, params }) => {
      const file = await readClientFile(outer, params.id)
      await audit(
        outer,
        staffId,
        'identity.viewed',
        file.id,
        touching.clients([file.id])
      )
      return file
    }
  )
}
