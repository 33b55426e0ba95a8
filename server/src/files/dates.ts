import { type Day, isDay } from '@autoinvest/core/calendar/days'
import { pragueDay } from '@autoinvest/core/calendar/prague'
import { FileError, shown } from './file-error.ts'
import { folded } from './table.ts'

const ZONED = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/
const TIME = /(?:T|,? )\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[AP]M)?$/i
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$|^(\d{4})(\d\d)(\d\d)$/
const DOTTED = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)$/
const SLASHED = /^(\d\d?)[/-](\d\d?)[/-](\d{4})$|^(\d\d?)\/(\d\d?)\/(\d\d)$/
const DAY_THEN_NAME = /^(\d\d?)\.?[ -](\p{L}+)\.?[ -](\d{4}|\d\d)$/u
const NAME_THEN_DAY = /^(\p{L}+)\.? (\d\d?),? (\d{4})$/u

const MONTH_BY_NAME = new Map(
  ['en', 'cs'].flatMap(locale =>
    (['long', 'short'] as const).flatMap(month => {
      const format = new Intl.DateTimeFormat(locale, {
        day: 'numeric',
        month,
        timeZone: 'UTC',
      })
      return Array.from({ length: 12 }, (_, index): [string, string] => [
        folded(format.format(Date.UTC(2000, index))).replace(/\d/g, ''),
        String(index + 1),
      ])
    })
  )
)

/** The day with those parts, if it exists. Two-digit years start in 1970. */
export function dayFrom(year = '', month = '', date = ''): Day | null {
  const century = year < '70' ? '20' : '19'
  const fullYear = year.length === 2 ? century + year : year
  const day = `${fullYear}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`
  return day >= '1970' && day < '2200' && isDay(day) ? day : null
}

function partsOf(pattern: RegExp, text: string): string[] | undefined {
  return pattern.exec(text)?.slice(1).filter(Boolean)
}

const withoutTime = (text: string): string =>
  text.replace(/\s+/g, ' ').replace(TIME, '')

/** Every day that the text can mean: day first, then month first. */
function meanings(cell: string): (Day | null)[] {
  if (ZONED.test(cell)) {
    const instant = new Date(cell)
    const exists = isDay(cell.slice(0, 10)) && !Number.isNaN(instant.getTime())
    return [exists ? dayFrom(...pragueDay(instant).split('-')) : null]
  }
  const text = withoutTime(cell)
  const month = (name = ''): string => MONTH_BY_NAME.get(folded(name)) ?? ''
  let parts
  if ((parts = partsOf(YEAR_FIRST, text))) return [dayFrom(...parts)]
  if ((parts = partsOf(DOTTED, text))) return [dayFrom(...parts.reverse())]
  if ((parts = partsOf(SLASHED, text))) {
    const [first, second, year] = parts
    return [dayFrom(year, second, first), dayFrom(year, first, second)]
  }
  if ((parts = partsOf(DAY_THEN_NAME, text))) {
    return [dayFrom(parts[2], month(parts[1]), parts[0])]
  }
  if ((parts = partsOf(NAME_THEN_DAY, text))) {
    return [dayFrom(parts[2], month(parts[0]), parts[1])]
  }
  return [null]
}

export const isDate = (cell: string): boolean => meanings(cell).some(Boolean)

export type DayReader = (cell: string, line: number) => Day

/**
 * A reader for one column of dates. `1/2/2027` is read only where another
 * date of the column, such as `31/1/2027`, shows which part is the month, or
 * where the caller knows that the day comes first and no date says otherwise.
 */
export function dayReader(
  column: readonly string[] = [],
  dayFirst: boolean = false
): DayReader {
  const known = new Map<string, (Day | null)[]>()
  const meaningsOf = (cell: string): (Day | null)[] => {
    const days = known.get(cell) ?? meanings(cell)
    known.set(cell, days)
    return days
  }
  const orders = new Set<number>()
  for (const cell of column) {
    const days = meaningsOf(cell)
    if (days.length === 2 && !days[0] !== !days[1]) orders.add(days[0] ? 0 : 1)
  }
  if (dayFirst && orders.size === 0) orders.add(0)
  const order = orders.size === 1 ? [...orders][0] : undefined

  return (cell, line) => {
    const days = meaningsOf(cell)
    const [first, second] = days
    const day = first ?? second
    if (!day) {
      throw new FileError(
        {
          cs: `„${shown(cell)}“ není datum. Zapište ho jako 31.1.2027 nebo 2027-01-31.`,
          en: `"${shown(cell)}" is not a date. Write it as 2027-01-31 or 31.1.2027.`,
        },
        line
      )
    }
    if (!first || !second || first === second) return day
    const settled = order === undefined ? null : days[order]
    if (settled) return settled
    throw new FileError(
      {
        cs: `„${cell}“ může být ${first} i ${second}. Zapište data jako 31.1.2027 nebo 2027-01-31.`,
        en: `"${cell}" is ambiguous: ${first} or ${second}. Write dates as 2027-01-31 or 31.1.2027.`,
      },
      line
    )
  }
}
