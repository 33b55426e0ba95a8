import {
  house,
  houseDays,
  ticketFileQuery,
  ticketQuery,
  tickets,
} from '@autoinvest/contract/broker'
import { pageQuery } from '@autoinvest/contract/common'
import { STAFF_ROLES } from '@autoinvest/contract/staff-roles'

import { today } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { CSV, sendDownload } from '../../../http/replies.ts'
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { listHouseDays, readHouse } from './house.ts'
import { listTickets, ticketFile } from './tickets.ts'

export const brokerRoutes: Routes = (api, ctx) => {
  api.get(
    '/staff/tickets',
    {
      config: STAFF_READS,
      schema: {
        summary: "The broker's tickets, newest first",
        querystring: ticketQuery,
        response: { 200: tickets },
      },
    },
    ({ query }) => listTickets(ctx.db, query)
  )

  api.get(
    '/staff/tickets.csv',
    {
      config: staffAction(STAFF_ROLES, 'orders.export'),
      schema: {
        summary: "One day's tickets as CSV",
        querystring: ticketFileQuery,
      },
    },
    async ({ query, staffId }, reply) => {
      const tradeOn = query.tradeOn ?? today(ctx)
      const content = await ticketFile(ctx.db, tradeOn)
      await audit(ctx, staffId, 'orders.export', tradeOn, NO_CLIENT)
      return sendDownload(reply, {
        name: `tickets-${tradeOn}.csv`,
        type: CSV,
        content,
      })
    }
  )

  api.get(
    '/staff/house',
    {
      config: STAFF_READS,
      schema: {
        summary: "The dealer's own crowns and units",
        response: { 200: house },
      },
    },
    () => readHouse(ctx)
  )

  api.get(
    '/staff/house/days',
    {
      config: STAFF_READS,
      schema: {
        summary: "The house's result by day, newest first",
        querystring: pageQuery,
        response: { 200: houseDays },
      },
    },
    ({ query }) => listHouseDays(ctx.db, query)
  )
}
