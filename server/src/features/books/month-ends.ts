import { type Day, lastDayOf } from '@autoinvest/core/calendar/days'
import type { Money } from '@autoinvest/core/money/amounts'
import type { ClosedMonth } from '@autoinvest/core/portfolio/history'

/** A goal's value at the end of a day, and its net deposits since the mark before. */
export interface Mark {
  date: Day
  value: Money
  added: Money
}

type Summary = Pick<
  ClosedMonth,
  'month' | 'opening' | 'paidIn' | 'takenOut' | 'closing' | 'flows'
>

function marksOf(month: Summary): Mark[] {
  const date = lastDayOf(month.month)
  const [first] = month.flows
  const added = month.paidIn - month.takenOut
  if (month.opening !== 0n || !first || first.date === date)
    return [{ date, value: month.closing, added }]
  // The first deposit keeps its day, so that a chart can begin with it.
  return [
    { date: first.date, value: first.paidIn, added: first.paidIn },
    { date, value: month.closing, added: added - first.paidIn },
  ]
}

/** What these months add to a goal's trail: one text that serves a chart of any length. */
export const trailText = (months: readonly Summary[]): string =>
  months
    .flatMap(marksOf)
    .map(({ date, value, added }) => `${date},${value},${added},`)
    .join('')

export function readTrail(trail: string): Mark[] {
  const cells = trail.split(',')
  const marks: Mark[] = []
  for (let at = 0; at + 3 < cells.length; at += 3) {
    marks.push({
      date: cells[at]!,
      value: BigInt(cells[at + 1]!),
      added: BigInt(cells[at + 2]!),
    })
  }
  return marks
}
