import { CROWN, type Money } from './amounts.ts'
import { abs, divideRounded, formatScaled } from './decimal.ts'

export type Language = 'cs' | 'en'

const NBSP = '\u00a0'

/** Writes a decimal string with the language's separators, digit for digit. */
export function showDecimal(text: string, language: Language): string {
  const [whole = '', fraction] = text.split('.')
  const [group, point] = language === 'cs' ? [NBSP, ','] : [',', '.']
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group).replace('-', '−')
  return fraction ? `${grouped}${point}${fraction}` : grouped
}

/** Percentage points as `0,99 %` in Czech and `0.99%` in English. */
export const showPercent = (points: string, language: Language): string =>
  `${showDecimal(points, language)}${language === 'cs' ? NBSP : ''}%`

export interface MoneyStyle {
  /** `exact` always shows haléře, `auto` only when there are some. */
  places?: 'exact' | 'auto' | 'rounded'
  /** Shows a plus before a gain. */
  signed?: boolean
}

/** `1 240,50 Kč` in Czech and `1,240.50 Kč` in English. */
export function showMoney(
  amount: Money,
  language: Language,
  { places = 'auto', signed = false }: MoneyStyle = {}
): string {
  const whole =
    places === 'rounded' || (places === 'auto' && abs(amount) % CROWN === 0n)
  const text = whole
    ? String(divideRounded(amount, CROWN))
    : formatScaled(amount, 2)
  const sign = signed && amount > 0n ? '+' : ''
  return `${sign}${showDecimal(text, language)}${NBSP}Kč`
}
