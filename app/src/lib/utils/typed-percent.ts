import { parseShare, shareText } from '@autoinvest/core/money/amounts'
import { formatScaled, parseScaled } from '@autoinvest/core/money/decimal'

/** A share's six places are a percentage's four. */
const PLACES = 4

/** `0,79 %` as `0.0079`. Anything else gives an empty text, which no schema takes. */
export function fractionOfPercent(typed: string): string {
  const plain = typed.replace(/^\s+|[\s%]+$/g, '').replace(',', '.')
  return /^-?\d{1,3}(\.\d{1,4})?$/.test(plain)
    ? shareText(parseScaled(plain, PLACES))
    : ''
}

/** `0.0079` as `0,79` or `0.79`, for a field to start from. */
export function percentToType(fraction: string, language: string): string {
  const text = formatScaled(parseShare(fraction), PLACES, 0)
  return language === 'cs' ? text.replace('.', ',') : text
}
