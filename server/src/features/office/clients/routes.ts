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
import { sendNothing } from '../../../http/replies.ts'
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { audit } from '../../people/staff/audit.ts'
import { touching } from '../../people/staff/touched.ts'
import { findClients, readClientFile } from './client-files.ts'
import { listReviews, waitingIbanChanges, waitingIdentities } from './queues.ts'
import { reviewIbanChange, reviewIdentity } from './reviews.ts'

const QUEUES = [
  ['/staff/identities', 'identity checks', waitingIdentities, reviewIdentity],
  ['/staff/iban-changes', 'IBAN changes', waitingIbanChanges, reviewIbanChange],
] as const

const VERDICTS = [
  ['approve', approval],
  ['reject', rejection],
] as const

export const staffClientRoutes: Routes = (api, ctx) => {
  for (const [path, name, queue, review] of QUEUES) {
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
      ({ query }) => listReviews(ctx, queue, query)
    )
    for (const [verdict, body] of VERDICTS) {
      api.post(
        `${path}/:id/${verdict}`,
        {
          config: staffAction(
            ['operator', 'compliance'],
            'identity.approved',
            'identity.rejected',
            'iban.approved',
            'iban.rejected'
          ),
          schema: { summary: `Decide one of the ${name}`, params: byId, body },
        },
        async ({ staffId, params, body }, reply) => {
          await review(ctx, params.id, { ...body, staffId })
          return sendNothing(reply)
        }
      )
    }
  }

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
      const found = await findClients(ctx, query.q)
      await audit(
        ctx,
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
      const file = await readClientFile(ctx, params.id)
      await audit(
        ctx,
        staffId,
        'identity.viewed',
        file.id,
        touching.clients([file.id])
      )
      return file
    }
  )
}
