import type { Day } from '../calendar/days.ts'
import { parsePrice } from '../money/amounts.ts'
import { makeQuote, type Quotes } from '../portfolio/valuation.ts'

/** What a day's close, rate or split should have been. Figures are decimal strings. */
export type Mend = {
  /** The fund's ISIN, or the currency of a rate. */
  code: string
  date: Day
  /** The funds that it concerns. */
  isins: string[]
} & (
  | { kind: 'close' | 'rate'; was: string; is: string }
  | {
      kind: 'split'
      newUnits: number
      oldUnits: number
      /** The day whose run should have changed the units. */
      appliedOn: Day
    }
)

/** A frozen market as it would have been. A close or rate lasts until the next one. */
export function mendQuotes(quotes: Quotes, mend: Mend): Quotes {
  if (mend.kind === 'split') return quotes
  const mended = new Map(quotes)
  const right = parsePrice(mend.is)
  for (const isin of mend.isins) {
    const quote = quotes.get(isin)
    if (!quote) continue
    const { date, close, rateDate, rate } = quote
    if (mend.kind === 'close' && date === mend.date)
      mended.set(isin, makeQuote(date, right, rateDate, rate))
    if (mend.kind === 'rate' && rateDate === mend.date)
      mended.set(isin, makeQuote(date, close, rateDate, right))
  }
  return mended
}
