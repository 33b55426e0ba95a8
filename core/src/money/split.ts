import { descending, sum } from './decimal.ts'

/**
 * Splits a total in proportion to the weights so that the parts sum exactly:
 * largest remainder first, ties in the order given.
 */
export function split(total: bigint, weights: readonly bigint[]): bigint[] {
  const whole = sum(weights)
  if (whole <= 0n) throw new RangeError('Nothing to split by')
  const parts = weights.map(weight => ({
    amount: (total * weight) / whole,
    remainder: (total * weight) % whole,
  }))
  const left = Number(parts.reduce((rest, part) => rest - part.amount, total))
  const ranked = [...parts].sort((a, b) => descending(a.remainder, b.remainder))
  for (const part of ranked.slice(0, left)) part.amount += 1n
  return parts.map(part => part.amount)
}
