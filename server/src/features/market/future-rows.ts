import type { Text } from '@autoinvest/contract/text'
import type { Day } from '@autoinvest/core/calendar/days'
import { inPrague } from '@autoinvest/core/calendar/prague'
import { CUT_OFF } from '@autoinvest/core/calendar/working-days'

import { type Context, today } from '../../context.ts'
import { FileError } from '../../files/file-error.ts'

/** A close or a rate stored ahead of its day would let orders trade at a known price. */
export function refuseFutureRows(
  ctx: Context,
  rows: readonly { date: Day; line: number }[]
): void {
  const day = today(ctx)
  const early = rows.find(row => row.date > day)
  if (!early) return
  throw new FileError(
    {
      cs: `Den ${early.date} ještě nenastal, dnes je ${day}. Zkontrolujte datum a pořadí dne a měsíce.`,
      en: `${early.date} has not come yet; today is ${day}. Check the date, and the order of its day and month.`,
    },
    early.line
  )
}

/** Today's close can still be replaced, so one that comes before the cut-off gets only a warning. */
export function warnOfEarlyCloses(
  ctx: Context,
  rows: readonly { date: Day }[]
): Text[] {
  const { day, time } = inPrague(ctx.clock.now())
  if (time >= CUT_OFF || !rows.some(row => row.date === day)) return []
  return [
    {
      cs: 'Soubor obsahuje dnešní ceny, ale burza ještě nezavřela. Skutečné závěrečné ceny nahrajte před večerním během.',
      en: "The file has closes for today, but the exchange has not closed yet. Import the real ones before this evening's run.",
    },
  ]
}
