import type { Language } from '../money/display.ts'
import type { Day, Month } from './days.ts'

const STYLES = {
  /** `6. 1. 2027` or `6 Jan 2027`. */
  day: { day: 'numeric', month: 'short', year: 'numeric' },
  /** `6. ledna 2027` or `6 January 2027`. */
  longDay: { day: 'numeric', month: 'long', year: 'numeric' },
  /** `6. 1.` or `6 Jan`. */
  shortDay: { day: 'numeric', month: 'short' },
  /** `leden 2027` or `January 2027`. */
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

export type DateStyle = keyof typeof STYLES

/** Each is made when first needed, since that takes milliseconds. */
const formatters: Record<string, Intl.DateTimeFormat> = {}

/** How the app, documents and mail write a date. A day never breaks across lines. */
export function showDate(
  date: Day | Month,
  language: Language,
  style: DateStyle
): string {
  const options = STYLES[style]
  const formatter = (formatters[language + style] ??= new Intl.DateTimeFormat(
    language === 'cs' ? 'cs' : 'en-GB',
    {
      ...options,
      ...(language === 'cs' &&
        options.month === 'short' && { month: 'numeric' }),
      timeZone: 'UTC',
    }
  ))
  const text = formatter.format(new Date(date))
  return style === 'month' ? text : text.replaceAll(' ', '\u00a0')
}
