import { assumptions } from '@autoinvest/contract/assumptions'
import {
  driftChange,
  haltChange,
  newFeeRate,
  type TradingSettings,
  tradingSettings,
} from '@autoinvest/contract/operations'
import { parseShare, shareText } from '@autoinvest/core/money/amounts'

import { type Context, forget, inTransaction, today } from '../../../context.ts'
import {
  readSetting,
  type Setting,
  writeSetting,
} from '../../../db/settings.ts'
import type { Routes } from '../../../http/api.ts'
import { ASSUMPTIONS } from '../../saving/goals/terms.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { DRIFT_THRESHOLD, HALTED } from '../../market/trading.ts'
import { cancelFee, scheduleFee } from './fee-rates.ts'

async function readSettings(ctx: Context): Promise<TradingSettings> {
  const rates = await ctx.db
    .selectFrom('feeRates')
    .selectAll()
    .orderBy('validFrom', 'desc')
    .execute()
  return {
    today: today(ctx),
    feeRates: rates.map(({ validFrom, rate }, index) => ({
      validFrom: index === rates.length - 1 ? null : validFrom,
      rate: shareText(rate),
    })),
    driftThreshold: await readSetting(ctx.db, DRIFT_THRESHOLD),
    assumptions: await readSetting(ctx.db, ASSUMPTIONS),
  }
}

function change<T>(
  outer: Context,
  staffId: string,
  setting: Setting<T>,
  to: T
): Promise<void> {
  return inTransaction(outer, async ctx => {
    const from = await readSetting(ctx.db, setting)
    await writeSetting(ctx.db, setting, to)
    await audit(ctx, staffId, 'settings.change', setting.key, NO_CLIENT, {
      from,
      to,
    })
    forget(ctx)
  })
}

export const settingsRoutes: Routes = (api, outer) => {
  const response = { 200: tradingSettings }

  api.get(
    '/staff/settings',
    { schema: { summary: 'The fee, threshold and assumptions', response } },
    () => readSettings(outer)
  )

  api.post(
    '/staff/settings/fee-rates',
    {
      schema: {
        summary: 'Set the yearly fee from a future day; a rise needs 30 days',
        body: newFeeRate,
        response,
      },
    },
    async ({ body, staffId }) => {
      await scheduleFee(outer, staffId, body.validFrom, parseShare(body.rate))
      return readSettings(outer)
    }
  )

  api.delete(
    '/staff/settings/fee-rates/:validFrom',
    {
      schema: {
        summary: 'Call off a fee change that has not begun',
        params: newFeeRate.pick({ validFrom: true }),
        response,
      },
    },
    async ({ params, staffId }) => {
      await cancelFee(outer, staffId, params.validFrom)
      return readSettings(outer)
    }
  )

  api.put(
    '/staff/settings/drift',
    {
      schema: {
        summary: 'Set the drift threshold',
        body: driftChange,
        response,
      },
    },
    async ({ body, staffId }) => {
      await change(outer, staffId, DRIFT_THRESHOLD, body.driftThreshold)
      return readSettings(outer)
    }
  )

  api.put(
    '/staff/settings/assumptions',
    {
      schema: {
        summary: 'Set what projections assume',
        body: assumptions,
        response,
      },
    },
    async ({ body, staffId }) => {
      await change(outer, staffId, ASSUMPTIONS, body)
      return readSettings(outer)
    }
  )

  api.put(
    '/staff/halt',
    {
      schema: {
        summary: 'Halt or resume trading and payouts',
        body: haltChange,
        response: { 200: haltChange.pick({ halted: true }) },
      },
    },
    async ({ body: { halted, reason }, staffId }) => {
      await inTransaction(outer, async ctx => {
        await writeSetting(ctx.db, HALTED, halted)
        await audit(
          ctx,
          staffId,
          halted ? 'trading.halt' : 'trading.resume',
          HALTED.key,
          NO_CLIENT,
          { reason }
        )
        forget(ctx)
      })
      return { halted }
    }
  )
}
