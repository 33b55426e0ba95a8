import type { Day } from '@autoinvest/core/calendar/days'
import { showDate } from '@autoinvest/core/calendar/display'
import { plain } from '@autoinvest/core/text/plain'

/** A date with any of its parts left open, such as every May or all of 2027. */
export interface Dates {
  year?: string
  month?: string
  day?: string
}

const twoDigits = (number: number | string): string =>
  String(number).padStart(2, '0')

/** Each way that a screen writes a month: `kveten`, `kvetna`, `may`. */
const MONTHS = new Map(
  Array.from({ length: 12 }, (_, index) => twoDigits(index + 1)).flatMap(
    month =>
      (['cs', 'en'] as const).flatMap(language =>
        (['month', 'longDay', 'shortDay'] as const).flatMap(style => {
          const shown = plain(showDate(`2000-${month}-01`, language, style))
          return (
            shown.match(/[a-z]+/g)?.map(name => [name, month] as const) ?? []
          )
        })
      )
  )
)

// Years start at 2021, so that `May 2000` is an amount in May.
const YEAR = String.raw`(?<year>202[1-9]|20[3-9]\d|21\d\d)`
const MONTH = String.raw`(?<month>0?[1-9]|1[0-2])`
const DAY = String.raw`(?<day>0?[1-9]|[12]\d|3[01])`
const NAME = `(?<month>${[...MONTHS.keys()].join('|')})`

const FORMS = [
  `${YEAR}-${MONTH}(-${DAY})?`,
  String.raw`${DAY}\. ?${MONTH}\.( ?${YEAR})?`,
  `${DAY}/${MONTH}/${YEAR}`,
  `${MONTH}[./] ?${YEAR}`,
  String.raw`${DAY}\.? ${NAME}( ${YEAR})?`,
  `${NAME}( ${DAY},?)?( ${YEAR})?`,
  // Followed by a currency, it is an amount.
  `${YEAR}(?! (kc|czk))`,
].map(form => new RegExp(`(?<=^| )${form}(?= |$)`))

/** The date in a search that has been through `plain`, and the rest of its text. */
export function datesIn(
  text: string,
  today: Day
): { dates: Dates; rest: string } | null {
  const match = FORMS.map(form => form.exec(text)).find(Boolean)
  if (!match) return null
  const { year, month, day } = match.groups!
  if (year && !month && year > today.slice(0, 4)) return null
  return {
    dates: {
      year,
      month: month && (MONTHS.get(month) ?? twoDigits(month)),
      day: day && twoDigits(day),
    },
    rest: (
      text.slice(0, match.index) + text.slice(match.index + match[0].length)
    )
      .replace('  ', ' ')
      .trim(),
  }
}
