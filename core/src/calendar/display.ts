import type { Language } from '../money/display.ts'
import type { Day, Month } from './days.ts'

// Building an `Intl` formatter for each style would hold the first screen up.
const NAMES = {
  cs: 'leden únor březen duben květen červen červenec srpen září říjen listopad prosinec',
  csOf: 'ledna února března dubna května června července srpna září října listopadu prosince',
  en: 'January February March April May June July August September October November December',
  enShort: 'Jan Feb Mar Apr May Jun Jul Aug Sept Oct Nov Dec',
}

export type DateStyle = 'day' | 'longDay' | 'shortDay' | 'month'

/** How the app, documents and mail write a date. A day never breaks across lines. */
export function showDate(
  date: Day | Month,
  language: Language,
  style: DateStyle
): string {
  const [year, month = 1, day = 1] = date.split('-').map(Number)
  const name = (list: keyof typeof NAMES) => NAMES[list].split(' ')[month - 1]
  if (style === 'month') return `${name(language)} ${year}`
  const long = style === 'longDay'
  const parts =
    language === 'cs'
      ? [`${day}.`, long ? name('csOf') : `${month}.`]
      : [day, name(long ? 'en' : 'enShort')]
  return (style === 'shortDay' ? parts : [...parts, year]).join('\u00a0')
}
