import {
  custody,
  nettedOrder,
  nettedOrders,
  nettedQuery,
  workingDay,
} from '@autoinvest/contract/operations'
import { STAFF_ROLES } from '@autoinvest/contract/staff-roles'
import { stringify } from 'csv-stringify/sync'

import { today } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { CSV, sendDownload } from '../../../http/replies.ts'
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { netOrders, readCustody } from './dealing.ts'
import { readWorkingDay } from './working-day.ts'

export const todayRoutes: Routes = (api, ctx) => {
  api.get(
    '/staff/today',
    {
      config: STAFF_READS,
      schema: {
        summary: 'The last run, and the age of prices and rates',
        response: { 200: workingDay },
      },
    },
    () => readWorkingDay(ctx)
  )

  api.get(
    '/staff/orders',
    {
      config: STAFF_READS,
      schema: {
        summary: 'Open orders, netted per fund and day',
        querystring: nettedQuery,
        response: { 200: nettedOrders },
      },
    },
    async ({ query }) => ({ items: await netOrders(ctx, query.tradeOn) })
  )

  api.get(
    '/staff/orders.csv',
    {
      config: staffAction(STAFF_ROLES, 'orders.export'),
      schema: { summary: 'Netted orders as CSV', querystring: nettedQuery },
    },
    async ({ query, staffId }, reply) => {
      const rows = await netOrders(ctx, query.tradeOn)
      const day = query.tradeOn ?? today(ctx)
      await audit(ctx, staffId, 'orders.export', day, NO_CLIENT, {
        funds: rows.length,
      })
      const csv = stringify(rows, {
        header: true,
        columns: Object.keys(nettedOrder.shape),
        // A ticker is imported text, which a spreadsheet must not run.
        cast: {
          string: (value, { column }) => ({
            value,
            escape_formulas: column === 'ticker',
          }),
        },
      })
      return sendDownload(reply, {
        name: `orders-${day}.csv`,
        type: CSV,
        content: csv,
      })
    }
  )

  api.get(
    '/staff/custody',
    {
      config: STAFF_READS,
      schema: {
        summary: 'What the bank and the custodian should hold',
        response: { 200: custody },
      },
    },
    () => readCustody(ctx)
  )
}
