import type { Text } from '@autoinvest/contract/text'
import type { Day } from '@autoinvest/core/calendar/days'
import { type DatedRate, rateOn } from '@autoinvest/core/portfolio/interest'

import { type Context, forget } from '../../../context.ts'
import type { Lined } from '../../../files/cells.ts'
import { FileError } from '../../../files/file-error.ts'
import {
  firstOpenDay,
  readInterestRates,
  storeInterestRates,
} from '../../market/interest-rates.ts'
import { lockRuns } from '../../market/run-market.ts'
import type { Outcome } from './outcome.ts'

const tooLate = (day: Day): Text => ({
  cs: `Úrok za dny před ${day} je už spočítaný a nemění se. Poslední starší sazba ze souboru proto platí až od ${day}.`,
  en: `Interest for the days before ${day} has been counted and does not change. The file's latest earlier rate therefore applies only from ${day}.`,
})

const NEEDS_COLLEAGUE: Text = {
  cs: 'Novou úrokovou sazbu musí schválit kolega. Zadejte ji prosím na stránce Nastavení.',
  en: 'A new interest rate needs a colleague to agree. Please enter it on the Settings page.',
}

/** Takes rows that are oldest first. Days that are done keep the rate that they had. */
export async function importInterest(
  ctx: Context,
  rows: readonly Lined<DatedRate>[],
  preview: boolean,
  overseen: boolean
): Promise<Outcome> {
  if (!preview) await lockRuns(ctx.db)
  const stored = await readInterestRates(ctx.db)
  const open = await firstOpenDay(ctx.db)
  const unknown = rows.filter(
    row =>
      !stored.some(({ date, rate }) => date === row.date && rate === row.rate)
  )
  const fresh = unknown.filter(({ date }) => !open || date >= open)
  const warnings: Text[] = []
  const inForce = open && rows.findLast(({ date }) => date <= open)
  // An old file must not undo a rate that staff have set since.
  const isNews =
    inForce &&
    inForce.date < open &&
    inForce.rate !== rateOn(stored, open) &&
    !stored.some(({ date }) => date > inForce.date && date <= open)
  if (isNews) {
    fresh.push({ ...inForce, date: open })
    warnings.push(tooLate(open))
  }
  if (overseen && fresh[0]) throw new FileError(NEEDS_COLLEAGUE, fresh[0].line)
  if (!preview) {
    await storeInterestRates(ctx.db, fresh)
    forget(ctx)
  }
  const changed = fresh.filter(row =>
    stored.some(({ date }) => date === row.date)
  ).length
  return {
    added: fresh.length - changed,
    changed,
    known: rows.length - unknown.length,
    ignored: unknown.length - fresh.length,
    warnings,
  }
}
