import type { Locale } from '@autoinvest/contract/text'
import type { Day, Month } from '@autoinvest/core/calendar/days'
import { showDate } from '@autoinvest/core/calendar/display'
import {
  type Money,
  parseMoney,
  type Share,
} from '@autoinvest/core/money/amounts'
import { divideRounded, formatScaled } from '@autoinvest/core/money/decimal'
import {
  showDecimal,
  showMoney,
  showPercent,
} from '@autoinvest/core/money/display'

/** How documents and explanations write figures in one language. */
export interface Show {
  money: (amount: Money | string) => string
  signed: (amount: Money | string) => string
  /** Without trailing zeros. */
  decimal: (text: string) => string
  percent: (share: Share) => string
  /** A fee or a fund's costs, never rounded. */
  rate: (share: Share) => string
  day: (day: Day) => string
  month: (month: Month) => string
}

/** Drops the trailing zeros after the second decimal place. */
const trimmed = (text: string): string => text.replace(/(\.\d\d\d*?)0+$/, '$1')

function showIn(language: Locale): Show {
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
    decimal: text => showDecimal(trimmed(text), language),
    rate: share => showPercent(trimmed(formatScaled(share, 4)), language),
    percent: share =>
      showPercent(formatScaled(divideRounded(share, 100n), 2), language),
    day: day => showDate(day, language, 'day'),
    month: month => showDate(month, language, 'month'),
  }
}

const made: Partial<Record<Locale, Show>> = {}

export const show = (language: Locale): Show =>
  (made[language] ??= showIn(language))
