import {
  type DipSettings,
  dipSettings,
  dipSwitch,
  newDipLimits,
} from '@autoinvest/contract/dip'
import { yearOf } from '@autoinvest/core/calendar/days'
import { parseShare } from '@autoinvest/core/money/amounts'

import { type Context, inTransaction, today } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import type { Routes } from '../../../http/api.ts'
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { invalidField } from '../../../problem.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { dipOffered } from '../../saving/dip/contract.ts'
import { readLimits } from '../../saving/dip/history.ts'
import { presentLimits } from '../../saving/dip/overview.ts'
import { changeSetting } from '../settings/routes.ts'

async function readSettings(ctx: Context): Promise<DipSettings> {
  return {
    offered: await readSetting(ctx.db, dipOffered(ctx)),
    limits: (await readLimits(ctx.db))
      .reverse()
      .map(limits => ({ year: limits.year, ...presentLimits(limits) })),
  }
}

export const staffDipRoutes: Routes = (api, outer) => {
  const response = { 200: dipSettings }
  const config = staffAction(['admin'], 'settings.change')

  api.get(
    '/staff/dip',
    {
      config: STAFF_READS,
      schema: {
        summary: 'Whether the DIP is offered, and its limits',
        response,
      },
    },
    () => readSettings(outer)
  )

  api.put(
    '/staff/dip',
    {
      config,
      schema: {
        summary: 'Offer new DIP contracts, or stop; running ones go on',
        body: dipSwitch,
        response,
      },
    },
    async ({ staffId, body }) => {
      await changeSetting(outer, staffId, dipOffered(outer), body.offered)
      return readSettings(outer)
    }
  )

  api.put(
    '/staff/dip/limits',
    {
      config,
      schema: {
        summary: "Set the DIP's limits from this year or a later one",
        body: newDipLimits,
        response,
      },
    },
    ({ staffId, body }) =>
      inTransaction(outer, async ctx => {
        if (body.year < yearOf(today(ctx)))
          throw invalidField('year', {
            cs: 'Limity minulých let už měnit nejde.',
            en: 'The limits of past years cannot be changed.',
          })
        const limits = {
          year: body.year,
          own: body.ownLimitCzk,
          employer: body.employerLimitCzk,
          taxRate: parseShare(body.taxRate),
        }
        await ctx.db
          .insertInto('dipLimits')
          .values(limits)
          .onConflict(known => known.column('year').doUpdateSet(limits))
          .execute()
        await audit(ctx, staffId, 'settings.change', 'dip_limits', NO_CLIENT, {
          to: { year: limits.year, ...presentLimits(limits) },
        })
        return readSettings(ctx)
      })
  )
}
