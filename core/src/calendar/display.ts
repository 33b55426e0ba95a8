import type { Language } from '../money/display.ts'
import type { Day, Month } from './days.ts'

const NAMED = {
  cs: ['cs', { month: 'long' }],
  // Beside a day, a Czech month takes another ending.
  csOf: ['cs', { day: 'numeric', month: 'long' }],
  en: ['en-GB', { month: 'long' }],
  enShort: ['en-GB', { month: 'short' }],
} as const

const known: Partial<Record<keyof typeof NAMED, string[]>> = {}

/** Asked of `Intl` when first needed, since a formatter is slow to build. */
function monthNames(form: keyof typeof NAMED): string[] {
  if (known[form]) return known[form]
  const [locale, parts] = NAMED[form]
  const names = new Intl.DateTimeFormat(locale, { ...parts, timeZone: 'UTC' })
  return (known[form] = Array.from({ length: 12 }, (_, month) =>
    names.format(Date.UTC(2000, month)).replace(/^1\.\s/, '')
  ))
}

export type DateStyle = 'day' | 'longDay' | 'shortDay' | 'month'

/** How the app, documents and mail write a date. A day never breaks across lines. */
export function showDate(
  date: Day | Month,
  language: Language,
  style: DateStyle
): string {
  const [year, month = 1, day = 1] = date.split('-').map(Number)
  const name = (form: keyof typeof NAMED) => monthNames(form)[month - 1]
  if (style === 'month') return `${name(language)} ${year}`
  const long = style === 'longDay'
  const parts =
    language === 'cs'
      ? [`${day}.`, long ? name('csOf') : `${month}.`]
      : [day, name(long ? 'en' : 'enShort')]
  return (style === 'shortDay' ? parts : [...parts, year]).join('\u00a0')
}
