import type { Shown } from '@autoinvest/contract/proposals'
import { addDays, type Day } from '@autoinvest/core/calendar/days'
import { type Share, shareText } from '@autoinvest/core/money/amounts'
import { max, min } from '@autoinvest/core/money/decimal'
import { sql } from 'kysely'

import { type Context, inTransaction, today } from '../../../context.ts'
import { notFound, Problem } from '../../../problem.ts'
import { feeRateOn } from '../../market/trading.ts'
import { notifyAll } from '../../messages/notices/notify.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { fact } from '../proposals/facts.ts'

const NOTICE_DAYS = 30

/**
 * Refuses a change from a day that has begun, and a rise at short notice. `rate`
 * is null to call a change off, which brings back the rate of the day before.
 */
async function checkNotice(
  ctx: Context,
  validFrom: Day,
  rate: Share | null
): Promise<void> {
  const day = today(ctx)
  if (validFrom <= day) {
    const text = {
      cs: 'Poplatek lze změnit nejdříve od zítřka.',
      en: 'The fee can change from tomorrow at the earliest.',
    }
    throw new Problem(422, 'not_in_future', text, { field: 'validFrom' })
  }
  // Two changes that are each in order could add up to a rise.
  await sql`select pg_advisory_xact_lock(hashtext('fee_rates'))`.execute(ctx.db)
  const earliest = addDays(day, NOTICE_DAYS)
  if (validFrom >= earliest) return
  const now = await feeRateOn(ctx.db, day)
  const before = await feeRateOn(ctx.db, addDays(validFrom, -1))
  const announced = await feeRateOn(ctx.db, validFrom)
  if ((rate ?? before) <= max(announced, min(now, before))) return
  const text = {
    cs: `Klienti by platili víc, než dosud vědí. Zvýšení poplatku musíme oznámit ${NOTICE_DAYS} dní předem, může tedy platit nejdříve od ${earliest}.`,
    en: `Clients would pay more than they have been told. A rise needs ${NOTICE_DAYS} days' notice, so it can start on ${earliest} at the earliest.`,
  }
  throw new Problem(422, 'short_notice', text, { field: 'validFrom' })
}

/** What a colleague agrees to. `rate` is null to call a change off. */
export async function showFeeChange(
  ctx: Context,
  validFrom: Day,
  rate: Share | null
): Promise<Shown> {
  await checkNotice(ctx, validFrom, rate)
  const planned = await feeRateOn(ctx.db, validFrom)
  const wanted = rate ?? (await feeRateOn(ctx.db, addDays(validFrom, -1)))
  return {
    title:
      rate === null
        ? { cs: 'Odvolat změnu poplatku', en: 'Call off a change of the fee' }
        : { cs: 'Změnit roční poplatek', en: 'Change the yearly fee' },
    facts: [
      fact('Ode dne', 'From', { day: validFrom }),
      fact('Měl platit poplatek', 'The fee was to be', {
        share: shareText(planned),
      }),
      fact('Bude platit poplatek', 'The fee will be', {
        share: shareText(wanted),
      }),
    ],
  }
}

export function scheduleFee(
  outer: Context,
  staffId: string,
  validFrom: Day,
  rate: Share
): Promise<void> {
  return inTransaction(outer, async ctx => {
    await checkNotice(ctx, validFrom, rate)
    const changed = await ctx.db
      .insertInto('feeRates')
      .values({ validFrom, rate })
      .onConflict(same =>
        same
          .column('validFrom')
          .doUpdateSet({ rate })
          .where('feeRates.rate', '<>', rate)
      )
      .returning('rate')
      .executeTakeFirst()
    if (!changed) return
    const facts = { rate: shareText(rate) }
    await notifyAll(ctx, { kind: 'fee_change', day: validFrom, ...facts })
    await audit(ctx, staffId, 'fee.schedule', validFrom, NO_CLIENT, facts)
  })
}

export function cancelFee(
  outer: Context,
  staffId: string,
  validFrom: Day
): Promise<void> {
  return inTransaction(outer, async ctx => {
    await checkNotice(ctx, validFrom, null)
    const { numDeletedRows } = await ctx.db
      .deleteFrom('feeRates')
      .where('validFrom', '=', validFrom)
      .executeTakeFirst()
    if (numDeletedRows === 0n) throw notFound()
    await notifyAll(ctx, { kind: 'fee_change_off', day: validFrom })
    await audit(ctx, staffId, 'fee.cancel', validFrom, NO_CLIENT)
  })
}
