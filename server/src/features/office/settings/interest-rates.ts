import type { Shown } from '@autoinvest/contract/proposals'
import { addDays, type Day } from '@autoinvest/core/calendar/days'
import { type Share, shareText } from '@autoinvest/core/money/amounts'
import { rateOn } from '@autoinvest/core/portfolio/interest'

import { type Context, forget, today } from '../../../context.ts'
import { notFound, Problem } from '../../../problem.ts'
import {
  readInterestRates,
  storeInterestRates,
} from '../../market/interest-rates.ts'
import { lockRunDays } from '../../market/run-market.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { fact } from '../proposals/facts.ts'

/** Refuses a day that has passed, or whose interest the daily run has counted. */
async function checkDay(ctx: Context, validFrom: Day): Promise<void> {
  const isFrozen = await lockRunDays(ctx.db)
  if (validFrom >= today(ctx) && !isFrozen(validFrom)) return
  const text = {
    cs: 'Úrok nelze měnit zpětně. Zvolte dnešek, a po denním zpracování nejdříve zítřek.',
    en: 'Interest cannot be backdated. Choose today or, after the daily run, tomorrow at the earliest.',
  }
  throw new Problem(422, 'backdated', text, { field: 'validFrom' })
}

/** What a colleague agrees to. `rate` is null to call a change off. */
export async function showInterestChange(
  ctx: Context,
  validFrom: Day,
  rate: Share | null
): Promise<Shown> {
  await checkDay(ctx, validFrom)
  const rates = await readInterestRates(ctx.db)
  return {
    title:
      rate === null
        ? { cs: 'Odvolat změnu úroku', en: 'Call off a change of interest' }
        : { cs: 'Změnit úrok z korun', en: 'Change the interest on crowns' },
    facts: [
      fact('Ode dne', 'From', { day: validFrom }),
      fact('Měla platit sazba', 'The rate was to be', {
        share: shareText(rateOn(rates, validFrom)),
      }),
      fact('Bude platit sazba', 'The rate will be', {
        share: shareText(rate ?? rateOn(rates, addDays(validFrom, -1))),
      }),
    ],
  }
}

/** Call it in a transaction, like `cancelInterest`. */
export async function scheduleInterest(
  ctx: Context,
  staffId: string,
  validFrom: Day,
  rate: Share
): Promise<void> {
  await checkDay(ctx, validFrom)
  await storeInterestRates(ctx.db, [{ date: validFrom, rate }])
  await audit(ctx, staffId, 'interest.schedule', validFrom, NO_CLIENT, {
    rate: shareText(rate),
  })
  forget(ctx)
}

export async function cancelInterest(
  ctx: Context,
  staffId: string,
  validFrom: Day
): Promise<void> {
  await checkDay(ctx, validFrom)
  const { numDeletedRows } = await ctx.db
    .deleteFrom('interestRates')
    .where('date', '=', validFrom)
    .executeTakeFirst()
  if (numDeletedRows === 0n) throw notFound()
  await audit(ctx, staffId, 'interest.cancel', validFrom, NO_CLIENT)
  forget(ctx)
}
