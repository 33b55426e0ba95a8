import { assumptions } from '@autoinvest/contract/assumptions'
import {
  driftChange,
  haltChange,
  newFeeRate,
  newInterestRate,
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
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { ASSUMPTIONS } from '../../saving/goals/terms.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { readInterestRates } from '../../market/interest-rates.ts'
import { DRIFT_THRESHOLD, HALTED } from '../../market/trading.ts'
import { addTwoPersonRoute } from '../proposals/two-person-route.ts'
import { cancelFee, scheduleFee, showFeeChange } from './fee-rates.ts'
import {
  cancelInterest,
  scheduleInterest,
  showInterestChange,
} from './interest-rates.ts'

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
    interestRates: (await readInterestRates(ctx.db))
      .reverse()
      .map(({ date, rate }) => ({ validFrom: date, rate: shareText(rate) })),
    driftThreshold: await readSetting(ctx.db, DRIFT_THRESHOLD),
    assumptions: await readSetting(ctx.db, ASSUMPTIONS),
  }
}

export function changeSetting<T>(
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
    {
      config: STAFF_READS,
      schema: {
        summary: 'The fee, interest, threshold and assumptions',
        response,
      },
    },
    () => readSettings(outer)
  )

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/settings/fee-rates',
    roles: ['admin'],
    audits: ['fee.schedule'],
    schema: {
      summary: 'Set the yearly fee from a future day; a rise needs 30 days',
      body: newFeeRate,
      response,
    },
    show: (ctx, { body }) =>
      showFeeChange(ctx, body.validFrom, parseShare(body.rate)),
    async run(ctx, { body, staffId }) {
      await scheduleFee(ctx, staffId, body.validFrom, parseShare(body.rate))
      return readSettings(ctx)
    },
  })

  addTwoPersonRoute(api, outer, {
    method: 'DELETE',
    url: '/staff/settings/fee-rates/:validFrom',
    roles: ['admin'],
    audits: ['fee.cancel'],
    schema: {
      summary: 'Call off a fee change that has not begun',
      params: newFeeRate.pick({ validFrom: true }),
      response,
    },
    show: (ctx, { params }) => showFeeChange(ctx, params.validFrom, null),
    async run(ctx, { params, staffId }) {
      await cancelFee(ctx, staffId, params.validFrom)
      return readSettings(ctx)
    },
  })

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/settings/interest-rates',
    roles: ['admin'],
    audits: ['interest.schedule'],
    schema: {
      summary: 'Set the yearly rate on crowns, from today or a later day',
      body: newInterestRate,
      response,
    },
    show: (ctx, { body }) =>
      showInterestChange(ctx, body.validFrom, parseShare(body.rate)),
    async run(ctx, { body, staffId }) {
      await scheduleInterest(
        ctx,
        staffId,
        body.validFrom,
        parseShare(body.rate)
      )
      return readSettings(ctx)
    },
  })

  addTwoPersonRoute(api, outer, {
    method: 'DELETE',
    url: '/staff/settings/interest-rates/:validFrom',
    roles: ['admin'],
    audits: ['interest.cancel'],
    schema: {
      summary: 'Call off a change of interest that has not begun',
      params: newInterestRate.pick({ validFrom: true }),
      response,
    },
    show: (ctx, { params }) => showInterestChange(ctx, params.validFrom, null),
    async run(ctx, { params, staffId }) {
      await cancelInterest(ctx, staffId, params.validFrom)
      return readSettings(ctx)
    },
  })

  api.put(
    '/staff/settings/drift',
    {
      config: staffAction(['admin'], 'settings.change'),
      schema: {
        summary: 'Set the drift threshold',
        body: driftChange,
        response,
      },
    },
    async ({ body, staffId }) => {
      await changeSetting(outer, staffId, DRIFT_THRESHOLD, body.driftThreshold)
      return readSettings(outer)
    }
  )

  api.put(
    '/staff/settings/assumptions',
    {
      config: staffAction(['admin'], 'settings.change'),
      schema: {
        summary: 'Set what projections assume',
        body: assumptions.partial({ crownsReturn: true, inflation: true }),
        response,
      },
    },
    async ({ body, staffId }) => {
      const saved = await readSetting(outer.db, ASSUMPTIONS)
      await changeSetting(outer, staffId, ASSUMPTIONS, { ...saved, ...body })
      return readSettings(outer)
    }
  )

  api.put(
    '/staff/halt',
    {
      config: staffAction(
        ['operator', 'compliance'],
        'trading.halt',
        'trading.resume'
      ),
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
