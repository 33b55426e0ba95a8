import type { Locale } from '@autoinvest/contract/text'
import type { Day, Month } from '@autoinvest/core/calendar/days'
import {
  type Money,
  parseMoney,
  type Share,
} from '@autoinvest/core/money/amounts'
import { divideRounded, formatScaled } from '@autoinvest/core/money/decimal'
import { showDecimal, showMoney } from '@autoinvest/core/money/display'

/** How documents and explanations write figures in one language. */
export interface Show {
  money: (amount: Money | string) => string
  signed: (amount: Money | string) => string
  /** Without trailing zeros. */
  decimal: (text: string) => string
  percent: (share: Share) => string
  day: (day: Day) => string
  month: (month: Month) => string
}

function showIn(language: Locale): Show {
  const dated = (
    options: Intl.DateTimeFormatOptions
  ): ((day: Day) => string) => {
    const { format } = new Intl.DateTimeFormat(
      language === 'cs' ? 'cs' : 'en-GB',
      {
        timeZone: 'UTC',
        year: 'numeric',
        ...options,
      }
    )
    return day => format(new Date(day)).replaceAll(' ', '\u00a0')
  }
  const money = (signed: boolean) => (amount: Money | string) =>
    showMoney(
      typeof amount === 'string' ? parseMoney(amount) : amount,
      language,
      {
        places: 'exact',
        signed,
      }
    )
  return {
    money: money(false),
    signed: money(true),
    decimal: text =>
      showDecimal(text.replace(/(\.\d\d\d*?)0+$/, '$1'), language),
    percent: share =>
      showDecimal(formatScaled(divideRounded(share, 100n), 2), language) +
      (language === 'cs' ? '\u00a0%' : '%'),
    day: dated({
      day: 'numeric',
      month: language === 'cs' ? 'numeric' : 'short',
    }),
    month: dated({ month: 'long' }),
  }
}

const made: Partial<Record<Locale, Show>> = {}

export const show = (language: Locale): Show =>
  (made[language] ??= showIn(language))
