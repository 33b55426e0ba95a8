export type AmountKey =
  `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | 'point' | 'delete'

const AMOUNT = /^(\d{0,9})([.,]\d{0,2})?$/

/** The amount after a key of the keypad, with thousands set apart by spaces. */
export function pressKey(typed: string, key: AmountKey, point: string): string {
  const bare = typed.replace(/\s/g, '')
  const added = key === 'point' ? point : key
  const next = key === 'delete' ? bare.slice(0, -1) : bare + added
  const match = AMOUNT.exec(next)
  if (!match) return key === 'delete' ? typed.slice(0, -1) : typed
  if (next === '') return ''
  const whole = String(Number(match[1])).replace(/\B(?=(\d{3})+$)/g, ' ')
  return whole + (match[2] ?? '')
}

/** The API's `"1500.00"` as a saver would type it. */
export const typedAmount = (amount: string): string =>
  amount.replace(/\.00$/, '')
