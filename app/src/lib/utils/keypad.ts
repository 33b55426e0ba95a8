import { spaceThousands } from '@autoinvest/core/money/typed'

import { currentLanguage } from '@/lib/lang'

export type AmountKey =
  `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | 'point' | 'delete'

const AMOUNT = /^(\d{0,9})([.,]\d{0,2})?$/

const grouped = (digits: string): string =>
  digits.replace(/\B(?=(\d{3})+$)/g, ' ')

/** The amount after a key of the keypad, with thousands set apart by spaces. */
export function pressKey(typed: string, key: AmountKey, point: string): string {
  const bare = typed.replace(/\s/g, '')
  const added = key === 'point' ? point : key
  const next = key === 'delete' ? bare.slice(0, -1) : bare + added
  const match = AMOUNT.exec(next)
  if (!match) return key === 'delete' ? typed.slice(0, -1) : typed
  if (next === '') return ''
  const whole = grouped(String(Number(match[1])))
  return whole + (match[2] ?? '')
}

/**
 * Sets thousands apart as whole crowns are typed. A change inside the text is
 * left alone, since rewriting it would throw the caret to the end.
 */
export function groupAsTyped(before: string, text: string): string {
  const typed = spaceThousands(text, currentLanguage())
  const isAtEnd = typed.startsWith(before) || before.startsWith(typed)
  return isAtEnd && /^[\d ]+$/.test(typed)
    ? grouped(typed.replaceAll(' ', ''))
    : typed
}

/** Whole crowns, such as the API's `"1500.00"`, as the keypad would write them. */
export const typedAmount = (amount: string): string =>
  grouped(amount.replace(/\.00$/, ''))
