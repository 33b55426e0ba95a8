import { byId, page } from '@autoinvest/contract/common'
import {
  alertClosing,
  complianceAlert,
  complianceAlertsQuery,
  thresholds,
  thresholdsForm,
} from '@autoinvest/contract/compliance-alerts'
import { moneyText } from '@autoinvest/core/money/amounts'

import { inTransaction } from '../../../context.ts'
import { readSetting, writeSetting } from '../../../db/settings.ts'
import type { Routes } from '../../../http/api.ts'
import { NO_CONTENT, sendNothing } from '../../../http/replies.ts'
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { THRESHOLDS } from './money-rules.ts'
import { closeAlert, listAlerts } from './queue.ts'

export const screeningRoutes: Routes = (api, outer) => {
  api.get(
    '/staff/compliance-alerts',
    {
      config: STAFF_READS,
      schema: {
        summary: "Open compliance alerts, or all of one client's, oldest first",
        querystring: complianceAlertsQuery,
        response: { 200: page(complianceAlert) },
      },
    },
    ({ query }) => listAlerts(outer, query)
  )

  api.post(
    '/staff/compliance-alerts/:id/close',
    {
      config: staffAction(['compliance'], 'alert.closed'),
      schema: {
        summary: 'Close an alert, which frees the payouts that it held',
        params: byId,
        body: alertClosing,
        response: NO_CONTENT,
      },
    },
    async ({ staffId, params, body }, reply) => {
      await closeAlert(outer, staffId, params.id, body)
      return sendNothing(reply)
    }
  )

  api.get(
    '/staff/settings/alert-thresholds',
    {
      config: STAFF_READS,
      schema: {
        summary: 'What raises a compliance alert',
        response: { 200: thresholds },
      },
    },
    () => readSetting(outer.db, THRESHOLDS)
  )

  api.put(
    '/staff/settings/alert-thresholds',
    {
      config: staffAction(['compliance'], 'thresholds.change'),
      schema: {
        summary: 'Change what raises a compliance alert',
        body: thresholdsForm,
        response: { 200: thresholds },
      },
    },
    ({ staffId, body }) =>
      inTransaction(outer, async ctx => {
        const before = await readSetting(ctx.db, THRESHOLDS)
        const after = { ...body, largeSumCzk: moneyText(body.largeSumCzk) }
        await writeSetting(ctx.db, THRESHOLDS, after)
        await audit(ctx, staffId, 'thresholds.change', 'alerts', NO_CLIENT, {
          before,
          after,
        })
        return after
      })
  )
}
