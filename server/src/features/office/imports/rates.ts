import { daysBetween } from '@autoinvest/core/calendar/days'
import { priceText } from '@autoinvest/core/money/amounts'
import { CURRENCIES } from '@autoinvest/core/portfolio/fund'
import { isSuspect } from '@autoinvest/core/portfolio/ticks'

import type { Context } from '../../../context.ts'
import type { Lined } from '../../../files/cells.ts'
import { FileError } from '../../../files/file-error.ts'
import type { RateRow } from '../../../files/market/rate-row.ts'
import { refuseFutureRows } from '../../market/future-rows.ts'
import { lockRunDays } from '../../market/run-market.ts'
import { storeRates } from '../../market/store.ts'
import type { Outcome } from './outcome.ts'

const NEEDED: readonly string[] = CURRENCIES.filter(code => code !== 'CZK')
const COMPARABLE_DAYS = 31

const keyOf = ({ base, date }: RateRow): string => `${base} ${date}`

/** No fixing has moved a quarter in a month, so such a step is a misplaced comma. */
function refuseJumps(rates: Map<string, RateRow & { line?: number }>): void {
  const series = [...rates.keys()].sort().map(key => rates.get(key)!)
  series.forEach((rate, index) => {
    const before = series[index - 1]
    const line = rate.line ?? before?.line
    if (
      !line ||
      before?.base !== rate.base ||
      !isSuspect(before.rate, rate.rate)
    )
      return
    if (daysBetween(before.date, rate.date) > COMPARABLE_DAYS) return
    const [from, to] = [before, rate].map(
      row => `${priceText(row.rate)} (${row.date})`
    )
    throw new FileError(
      {
        cs: `Kurz ${rate.base} by skočil z ${from} na ${to}. Zkontrolujte desetinnou čárku.`,
        en: `The ${rate.base} rate would jump from ${from} to ${to}. Check its decimal mark.`,
      },
      line
    )
  })
}

const alreadyUsed = (row: Lined<RateRow>, known: RateRow): FileError =>
  new FileError(
    {
      cs: `Kurz ${row.base} pro ${row.date} už je ${priceText(known.rate)}, ne ${priceText(row.rate)}. Ten den je uzavřen a jeho kurz nelze změnit.`,
      en: `The ${row.base} rate of ${row.date} is already ${priceText(known.rate)}, not ${priceText(row.rate)}. That day has been run, so its rate cannot change.`,
    },
    row.line
  )

/** Stores the rates of the currencies that funds trade in. Call it in a transaction. */
export async function importRates(
  ctx: Context,
  all: Lined<RateRow>[]
): Promise<Outcome> {
  const { db } = ctx
  refuseFutureRows(ctx, all)
  const wasRun = await lockRunDays(db)
  const rows = all.filter(row => NEEDED.includes(row.base))
  const stored = await db.selectFrom('fxRates').selectAll().execute()
  const rates = new Map<string, RateRow>(
    stored.map(rate => [keyOf(rate), rate])
  )

  const fresh = rows.filter(row => rates.get(keyOf(row))?.rate !== row.rate)
  const changed = fresh.filter(row => rates.has(keyOf(row)))
  const used = changed.find(row => wasRun(row.date))
  if (used) throw alreadyUsed(used, rates.get(keyOf(used))!)
  for (const row of fresh) rates.set(keyOf(row), row)
  refuseJumps(rates)
  await storeRates(ctx, fresh)
  return {
    added: fresh.length - changed.length,
    changed: changed.length,
    known: rows.length - fresh.length,
    ignored: all.length - rows.length,
  }
}
