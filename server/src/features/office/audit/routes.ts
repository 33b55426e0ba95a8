import { auditPage, auditQuery } from '@autoinvest/contract/staff'

import type { Routes } from '../../../http/api.ts'
import { STAFF_READS } from '../../../http/staff-action.ts'
import { listAudit } from './search.ts'

export const auditRoutes: Routes = (api, ctx) => {
  api.get(
    '/staff/audit',
    {
      config: STAFF_READS,
      schema: {
        summary: 'The audit trail, newest first',
        querystring: auditQuery,
        response: { 200: auditPage },
      },
    },
    ({ query }) => listAudit(ctx, query)
  )
}
