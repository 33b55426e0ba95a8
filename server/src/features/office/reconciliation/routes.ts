import { page, pageQuery } from '@autoinvest/contract/common'
import {
  bankLine,
  differenceBooking,
  ledgerPeriod,
  newSignOff,
  reconciliation,
  signOff,
} from '@autoinvest/contract/reconciliation'

import type { Routes } from '../../../http/api.ts'
import { readIdCursor } from '../../../http/paging.ts'
import {
  CSV,
  NO_CONTENT,
  sendDownload,
  sendNothing,
} from '../../../http/replies.ts'
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { addTwoPersonRoute } from '../proposals/two-person-route.ts'
import { ledgerCsv } from './ledger-csv.ts'
import { listLines } from './lines.ts'
import { bookDifference, readReconciliation, showBooking } from './report.ts'
import { listSignOffs, signOffDay } from './sign-offs.ts'

export const reconciliationRoutes: Routes = (api, outer) => {
  api.get(
    '/staff/reconciliation',
    {
      config: STAFF_READS,
      schema: {
        summary: 'Where the books differ from the bank, broker and custodian',
        response: { 200: reconciliation },
      },
    },
    () => readReconciliation(outer)
  )

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/reconciliation/bookings',
    roles: ['operator'],
    audits: ['difference.booked'],
    schema: {
      summary: 'Book a difference in one of its ways',
      body: differenceBooking,
      response: NO_CONTENT,
    },
    show: (ctx, { body }) => showBooking(ctx, body),
    run: (ctx, { body, staffId }) => bookDifference(ctx, staffId, body),
  })

  api.get(
    '/staff/reconciliation/sign-offs',
    {
      config: STAFF_READS,
      schema: {
        summary: 'Who signed each day off, and what they saw',
        querystring: pageQuery,
        response: { 200: page(signOff) },
      },
    },
    ({ query }) => listSignOffs(outer, readIdCursor(query.cursor), query.limit)
  )

  api.post(
    '/staff/reconciliation/sign-offs',
    {
      config: staffAction(['operator', 'compliance'], 'day.signed'),
      schema: {
        summary: "Sign off today's reconciliation",
        body: newSignOff,
        response: NO_CONTENT,
      },
    },
    async ({ staffId, body }, reply) => {
      await signOffDay(outer, staffId, body)
      return sendNothing(reply)
    }
  )

  api.get(
    '/staff/bank-lines',
    {
      config: STAFF_READS,
      schema: {
        summary: 'Every line of the statements, with what became of it',
        querystring: pageQuery,
        response: { 200: page(bankLine) },
      },
    },
    ({ query }) => listLines(outer, readIdCursor(query.cursor), query.limit)
  )

  api.get(
    '/staff/ledger.csv',
    {
      config: staffAction(STAFF_READS.staff.roles, 'ledger.export'),
      schema: { summary: "A period's entries", querystring: ledgerPeriod },
    },
    async ({ query, staffId, locale }, reply) => {
      const period = `${query.from}-${query.to}`
      await audit(outer, staffId, 'ledger.export', period, NO_CLIENT)
      return sendDownload(reply, {
        name: `ledger-${period}.csv`,
        type: CSV,
        content: ledgerCsv(outer, query, locale),
      })
    }
  )
}
