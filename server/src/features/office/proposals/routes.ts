import { byId, page } from '@autoinvest/contract/common'
import {
  proposal,
  proposalRefusal,
  proposalsQuery,
  wholeProposal,
} from '@autoinvest/contract/proposals'

import type { Routes } from '../../../http/api.ts'
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { COLLEAGUES } from '../../people/staff/colleagues.ts'
import { approveProposal, declineProposal, withdrawProposal } from './decide.ts'
import { listProposals, readProposal } from './list.ts'

export const proposalRoutes: Routes = (api, ctx) => {
  const one = { params: byId, response: { 200: wholeProposal } }

  api.get(
    '/staff/proposals',
    {
      config: STAFF_READS,
      schema: {
        summary: 'What waits for a colleague, or has been decided',
        querystring: proposalsQuery,
        response: { 200: page(proposal) },
      },
    },
    ({ query }) => listProposals(ctx, query)
  )

  api.get(
    '/staff/proposals/:id',
    {
      config: STAFF_READS,
      schema: { summary: 'What a proposal will do', ...one },
    },
    ({ params }) => readProposal(ctx, params.id)
  )

  api.post(
    '/staff/proposals/:id/approve',
    {
      config: staffAction(COLLEAGUES, 'proposal.approved', 'proposal.outdated'),
      schema: { summary: "Agree to a colleague's proposal, and do it", ...one },
    },
    async ({ staffId, params: { id } }) => {
      await approveProposal(ctx, api.staffActions, { staffId, id })
      return readProposal(ctx, id)
    }
  )

  api.post(
    '/staff/proposals/:id/decline',
    {
      config: staffAction(COLLEAGUES, 'proposal.declined'),
      schema: { summary: 'Decline a proposal', body: proposalRefusal, ...one },
    },
    async ({ staffId, params: { id }, body }) => {
      await declineProposal(ctx, { staffId, id }, body.reason)
      return readProposal(ctx, id)
    }
  )

  api.post(
    '/staff/proposals/:id/withdraw',
    {
      config: staffAction(COLLEAGUES, 'proposal.withdrawn'),
      schema: { summary: "Take one's own proposal back", ...one },
    },
    async ({ staffId, params: { id } }) => {
      await withdrawProposal(ctx, { staffId, id })
      return readProposal(ctx, id)
    }
  )
}
