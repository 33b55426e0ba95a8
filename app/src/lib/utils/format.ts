import { format } from 'date-fns/format'
import { cs } from 'date-fns/locale/cs'
import { enGB } from 'date-fns/locale/en-GB'

import type { Locale } from '@autoinvest/contract/text'
import type { Day, Month } from '@autoinvest/core/calendar/days'
import { inPrague } from '@autoinvest/core/calendar/prague'
import { type Money, parseMoney } from '@autoinvest/core/money/amounts'
import {
  type MoneyStyle,
  showDecimal,
  showMoney,
} from '@autoinvest/core/money/display'

export interface PercentStyle {
  /** The most decimal places shown; trailing zeros are dropped. */
  places?: number
  signed?: boolean
}

export interface Format {
  language: Locale
  /** The API's `"1240.50"`, or haléře, as `1 240,50 Kč`. */
  money: (amount: string | Money, style?: MoneyStyle) => string
  /** A fraction: `0.0099` is `0,99 %`. */
  percent: (fraction: string | number, style?: PercentStyle) => string
  /** A decimal string with the language's separators. */
  decimal: (text: string) => string
  /** Units of a fund, without their trailing zeros. */
  units: (text: string) => string
  /** A day or an instant as `6. 1. 2027` or `6 Jan 2027`. */
  day: (when: string) => string
  /** `6. ledna 2027` or `6 January 2027`. */
  longDay: (when: string) => string
  /** `6. 1.` or `6 Jan`. */
  shortDay: (when: string) => string
  /** `2027-01` as `leden 2027` or `January 2027`. */
  month: (month: Month) => string
  /** An instant on Prague's clocks, as `14:05`. */
  time: (instant: string) => string
  dateTime: (instant: string) => string
}

const PATTERNS = {
  cs: { day: 'd. M. yyyy', longDay: 'd. MMMM yyyy', shortDay: 'd. M.' },
  en: { day: 'd MMM yyyy', longDay: 'd MMMM yyyy', shortDay: 'd MMM' },
}

/** Local noon stays on its day in every time zone. */
export const noonOf = (day: Day): Date => new Date(`${day}T12:00:00`)

function formatIn(language: Locale): Format {
  const locale = language === 'cs' ? cs : enGB
  const dated = (pattern: string) => (when: string) => {
    const day = when.includes('T') ? inPrague(new Date(when)).day : when
    return format(noonOf(day), pattern.replaceAll(' ', '\u00a0'), { locale })
  }
  const day = dated(PATTERNS[language].day)
  const time = (instant: string): string => inPrague(new Date(instant)).time
  return {
    language,
    money: (amount, style) =>
      showMoney(
        typeof amount === 'string' ? parseMoney(amount) : amount,
        language,
        style
      ),
    percent: (fraction, { places = 2, signed = false } = {}) => {
      const points = Number((Number(fraction) * 100).toFixed(places))
      const sign = signed && points > 0 ? '+' : ''
      const unit = language === 'cs' ? '\u00a0%' : '%'
      return `${sign}${showDecimal(String(points), language)}${unit}`
    },
    decimal: text => showDecimal(text, language),
    units: text => showDecimal(text.replace(/\.?0+$/, ''), language),
    day,
    longDay: dated(PATTERNS[language].longDay),
    shortDay: dated(PATTERNS[language].shortDay),
    month: month => format(noonOf(`${month}-01`), 'LLLL yyyy', { locale }),
    time,
    dateTime: instant => `${day(instant)} ${time(instant)}`,
  }
}

export const formats: Record<Locale, Format> = {
  cs: formatIn('cs'),
  en: formatIn('en'),
}
