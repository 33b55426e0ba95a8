import { typedPercent } from '@autoinvest/contract/staff-market'
import { parseShare, shareText } from '@autoinvest/core/money/amounts'
import { formatScaled } from '@autoinvest/core/money/decimal'

/** A share's six places are a percentage's four. */
const PLACES = 4

/** `0,79 %` as `0.0079`. Anything else gives an empty text, which no schema takes. */
export function fractionOfPercent(typed: string): string {
  const size = typed.replace(/^\s*[-−]/, '')
  const { data } = typedPercent.safeParse(size)
  return data === undefined ? '' : shareText(size === typed ? data : -data)
}

/** `0.0079` as `0,79` or `0.79`, for a field to start from. */
export function percentToType(fraction: string, language: string): string {
  const text = formatScaled(parseShare(fraction), PLACES, 0)
  return language === 'cs' ? text.replace('.', ',') : text
}
