import type { Locale } from '@autoinvest/contract/text'
import type { Day, Month } from '@autoinvest/core/calendar/days'
import { type DateStyle, showDate } from '@autoinvest/core/calendar/display'
import { inPrague } from '@autoinvest/core/calendar/prague'
import { type Money, parseMoney } from '@autoinvest/core/money/amounts'
import {
  type MoneyStyle,
  showDecimal,
  showMoney,
  showPercent,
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
  /** A fee or a fund's costs, never rounded: `0.00875` is `0,875 %`. */
  rate: (fraction: string | number) => string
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

/** Local noon stays on its day in every time zone. */
export const noonOf = (day: Day): Date => new Date(`${day}T12:00:00`)

function formatIn(language: Locale): Format {
  const dated = (style: DateStyle) => (when: string) =>
    showDate(
      when.includes('T') ? inPrague(new Date(when)).day : when,
      language,
      style
    )
  const day = dated('day')
  const time = (instant: string): string => inPrague(new Date(instant)).time
  const percent: Format['percent'] = (
    fraction,
    { places = 2, signed = false } = {}
  ) => {
    const points = Number((Number(fraction) * 100).toFixed(places))
    const sign = signed && points > 0 ? '+' : ''
    return sign + showPercent(String(points), language)
  }
  return {
    language,
    money: (amount, style) =>
      showMoney(
        typeof amount === 'string' ? parseMoney(amount) : amount,
        language,
        style
      ),
    percent,
    rate: fraction => percent(fraction, { places: 4 }),
    decimal: text => showDecimal(text, language),
    units: text => showDecimal(text.replace(/\.?0+$/, ''), language),
    day,
    longDay: dated('longDay'),
    shortDay: dated('shortDay'),
    month: dated('month'),
    time,
    dateTime: instant => `${day(instant)} ${time(instant)}`,
  }
}

export const formats: Record<Locale, Format> = {
  cs: formatIn('cs'),
  en: formatIn('en'),
}
