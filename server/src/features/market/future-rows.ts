import type { Day } from '@autoinvest/core/calendar/days'
import { inPrague } from '@autoinvest/core/calendar/prague'
import { CLOSES_KNOWN } from '@autoinvest/core/calendar/working-days'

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

/** A price from the middle of the day must not become the close that orders fill at. */
export function refuseEarlyCloses(
  ctx: Context,
  rows: readonly { date: Day; line: number }[]
): void {
  const { day, time } = inPrague(ctx.clock.now())
  const early = time < CLOSES_KNOWN && rows.find(row => row.date === day)
  if (!early) return
  throw new FileError(
    {
      cs: `Burza dnes ještě nezavřela, takže cena pro ${day} není závěrečná. Stáhněte soubor znovu po ${CLOSES_KNOWN} pražského času, nebo z něj dnešní řádky odstraňte.`,
      en: `The exchange has not closed yet, so the price for ${day} is not its close. Download the file again after ${CLOSES_KNOWN} Prague time, or take today's rows out.`,
    },
    early.line
  )
}
