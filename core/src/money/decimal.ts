const DECIMAL = /^(-?)(\d+)(?:\.(\d+))?$/

/** Reads `-12.5` as a whole number of 10^-places. Refuses to lose a digit. */
export function parseScaled(text: string, places: number): bigint {
  const match = DECIMAL.exec(text)
  if (!match) throw new RangeError(`"${text}" is not a decimal number`)
  const [, sign, whole, fraction = ''] = match
  if (/[1-9]/.test(fraction.slice(places))) {
    throw new RangeError(`"${text}" has more than ${places} decimal places`)
  }
  return BigInt(
    `${sign}${whole}${fraction.slice(0, places).padEnd(places, '0')}`
  )
}

/** Writes a scaled number, dropping trailing zeros down to `minPlaces`. */
export function formatScaled(
  value: bigint,
  places: number,
  minPlaces: number = places
): string {
  const digits = abs(value)
    .toString()
    .padStart(places + 1, '0')
  const point = digits.length - places
  let end = digits.length
  while (end > point + minPlaces && digits[end - 1] === '0') end--
  const fraction = digits.slice(point, end)
  return `${value < 0n ? '-' : ''}${digits.slice(0, point)}${fraction && '.'}${fraction}`
}

/** Rounds halves away from zero. The divisor is positive. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const half = divisor >> 1n
  return (dividend < 0n ? dividend - half : dividend + half) / divisor
}

/** Both numbers are positive, or the dividend is 0. */
export function divideUp(dividend: bigint, divisor: bigint): bigint {
  return (dividend + divisor - 1n) / divisor
}

export const abs = (value: bigint): bigint => (value < 0n ? -value : value)
export const min = (a: bigint, b: bigint): bigint => (a < b ? a : b)
export const max = (a: bigint, b: bigint): bigint => (a > b ? a : b)

export function sum(values: readonly bigint[]): bigint {
  return values.reduce((total, value) => total + value, 0n)
}

export function sumBy<T>(
  items: readonly T[],
  pick: (item: T) => bigint
): bigint {
  return items.reduce((total, item) => total + pick(item), 0n)
}

/** A comparator that puts the larger number first. */
export function descending(a: bigint, b: bigint): number {
  return Number(a < b) - Number(a > b)
}
