import { assumptions } from '@autoinvest/contract/assumptions'
import {
  driftChange,
  haltChange,
  newFeeRate,
  type TradingSettings,
  tradingSettings,
} from '@autoinvest/contract/operations'
import type { Day } from '@autoinvest/core/calendar/days'
import { parseShare, shareText } from '@autoinvest/core/money/amounts'

import { type Context, forget, inTransaction, today } from '../../../context.ts'
import {
  readSetting,
  type Setting,
  writeSetting,
} from '../../../db/settings.ts'
import type { Routes } from '../../../http/api.ts'
import { notFound, Problem } from '../../../problem.ts'
import { ASSUMPTIONS } from '../../saving/goals/terms.ts'
import { notifyAll } from '../../messages/notices/notify.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { DRIFT_THRESHOLD, HALTED } from '../../market/trading.ts'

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

/** A day that has begun keeps its rate. */
function demandFuture(ctx: Context, validFrom: Day): void {
  if (validFrom > today(ctx)) return
  const text = {
    cs: 'Poplatek lze změnit nejdříve od zítřka.',
    en: 'The fee can change from tomorrow at the earliest.',
  }
  throw new Problem(422, 'not_in_future', text, { field: 'validFrom' })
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
        summary: 'Set the yearly fee from a future day',
        body: newFeeRate,
        response,
      },
    },
    ({ body, staffId }) =>
      inTransaction(outer, async ctx => {
        demandFuture(ctx, body.validFrom)
        const rate = parseShare(body.rate)
        const changed = await ctx.db
          .insertInto('feeRates')
          .values({ validFrom: body.validFrom, rate })
          .onConflict(same =>
            same
              .column('validFrom')
              .doUpdateSet({ rate })
              .where('feeRates.rate', '<>', rate)
          )
          .returning('rate')
          .executeTakeFirst()
        if (changed)
          await notifyAll(ctx, {
            kind: 'fee_change',
            day: body.validFrom,
            rate: shareText(rate),
          })
        await audit(ctx, staffId, 'fee.schedule', body.validFrom, NO_CLIENT, {
          rate: body.rate,
        })
        return readSettings(ctx)
      })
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
    ({ params: { validFrom }, staffId }) =>
      inTransaction(outer, async ctx => {
        demandFuture(ctx, validFrom)
        const { numDeletedRows } = await ctx.db
          .deleteFrom('feeRates')
          .where('validFrom', '=', validFrom)
          .executeTakeFirst()
        if (numDeletedRows === 0n) throw notFound()
        await notifyAll(ctx, { kind: 'fee_change_off', day: validFrom })
        await audit(ctx, staffId, 'fee.cancel', validFrom, NO_CLIENT)
        return readSettings(ctx)
      })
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
