import { type Money, type Share, WHOLE } from '../money/amounts.ts'
import { abs, descending, sumBy } from '../money/decimal.ts'
import { split } from '../money/split.ts'
import type { Target } from './target.ts'

/** One fund of a goal, or its free crowns: what it is worth and should weigh. */
export interface Line {
  /** Null on the line of crowns, as in the ledger. */
  isin: string | null
  value: Money
  weight: Share
}

/** An amount to add to a line, or to take from it when negative. */
export interface Change extends Pick<Line, 'isin'> {
  amount: Money
}

/** The target's funds in order, then funds that have left it, then crowns. */
export function linesOf(
  target: Target,
  values: ReadonlyMap<string, Money>,
  freeCash: Money
): Line[] {
  const lines: Line[] = target.funds.map(({ isin, weight }) => ({
    isin,
    weight,
    value: values.get(isin) ?? 0n,
  }))
  for (const [isin, value] of values) {
    if (!lines.some(line => line.isin === isin))
      lines.push({ isin, value, weight: 0n })
  }
  lines.push({ isin: null, value: freeCash, weight: target.crowns })
  return lines
}

export const totalOf = (lines: readonly Line[]): Money =>
  sumBy(lines, line => line.value)

/** What each line holds above its share of `total`. */
function surpluses(lines: readonly Line[], total: Money): Change[] {
  const wanted = split(
    total,
    lines.map(line => line.weight)
  )
  return lines.map(({ isin, value }, index) => ({
    isin,
    amount: value - wanted[index]!,
  }))
}

const towardsTarget = (surplus: Change[]): Change[] =>
  surplus
    .filter(({ amount }) => amount !== 0n)
    .map(({ isin, amount }) => ({ isin, amount: -amount }))

/** New money follows the target's weights, whatever the goal holds. */
export function planDeposit(amount: Money, target: Target): Change[] {
  return towardsTarget(surpluses(linesOf(target, new Map(), 0n), amount))
}

/** The changes that put every line on its target. They sum to nothing. */
export function planRebalance(lines: readonly Line[]): Change[] {
  return towardsTarget(surpluses(lines, totalOf(lines)))
}

/**
 * Raises an amount, at most the total, from the most overweight lines: the
 * largest surpluses are levelled down together until it is covered.
 */
export function planSale(amount: Money, lines: readonly Line[]): Change[] {
  const surplus = surpluses(lines, totalOf(lines) - amount)
  const ranked = [...surplus].sort((a, b) => descending(a.amount, b.amount))
  let count = 0
  let left = -amount
  do left += ranked[count++]!.amount
  while (count < ranked.length && left < ranked[count]!.amount * BigInt(count))
  const top = ranked.slice(0, count)
  const kept = split(
    left,
    top.map(() => 1n)
  )
  top.forEach((line, index) => (line.amount -= kept[index]!))
  return towardsTarget(surplus.filter(line => top.includes(line)))
}

/** Whether any line is strictly further from its weight than the threshold. */
export function hasDrifted(lines: readonly Line[], threshold: Share): boolean {
  const total = totalOf(lines)
  const limit = threshold * total
  return lines.some(
    ({ value, weight }) => abs(value * WHOLE - weight * total) > limit
  )
}
