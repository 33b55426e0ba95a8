// Shares no sums with the product. Each check sees a goal just before the entry is booked.
import {
  fundOf,
  type Goal,
  must,
  PER_HALER,
  VALUE_SCALE,
  within,
  worth,
} from './audited-goal.ts'
import type { Outside } from './world.ts'

interface Audit {
  outside: Outside
  goalOf: (id: string) => Goal
  quotes: Map<string, { day: string; price: bigint; right: bigint }>
}

function trade({ kind, isin, units, amount, date, goalId }, audit: Audit) {
  const { day, price, right } = audit.quotes.get(isin)
  must(
    day === date && worth(units, price) === amount,
    `a trade on ${date} was not at that day's close`
  )
  const fund = fundOf(audit.goalOf(goalId), isin)
  const more = right === price ? 0n : (amount * VALUE_SCALE) / right - units
  fund.lacking += kind === 'buy' ? more : -more
  if (kind === 'buy') return
  // What is wrong with a sale of everything is put right in crowns.
  const left = fund.units - units
  if (left === 0n || fund.lacking < -left) fund.lacking = -left
}

function askedMove({ movementId, goalId }, { outside }: Audit) {
  const move = outside.moves.get(movementId)
  must(move?.from === goalId, `nobody asked for the move ${movementId}`)
  return move
}

function unitsOut(entry, audit: Audit) {
  const { from, to, amount, value } = askedMove(entry, audit)
  const fund = fundOf(audit.goalOf(from), entry.isin)
  const miss = entry.amount * (entry.units * value - fund.units * amount)
  must(
    within(miss, 2n * entry.units * value),
    `the move ${entry.movementId} took the wrong part of ${entry.isin}`
  )
  const lacking = (fund.lacking * entry.units) / fund.units
  fund.lacking -= lacking
  fundOf(audit.goalOf(to), entry.isin).lacking += lacking
}

function moveOut(entry, audit: Audit) {
  const { from, to, amount, value } = askedMove(entry, audit)
  must(entry.amount === amount, `a move of ${amount} took ${entry.amount}`)
  const [source, target] = [from, to].map(audit.goalOf)
  for (const [accrual, settled] of [
    ['accrued', source.fees],
    ['earned', source.interest],
  ] as const) {
    const open = source[accrual] - settled * PER_HALER
    const part = amount === value ? open : (open * amount) / value
    source[accrual] -= part
    target[accrual] += part
    if (accrual === 'accrued') continue
    source.brought -= part
    target.brought += part
  }
}

function mergedOut({ goalId, isin, units, amount }, audit: Audit) {
  const { merger } = audit.outside
  const goal = audit.goalOf(goalId)
  const fund = fundOf(goal, isin)
  must(
    isin === merger?.isin && units === fund.units && amount === fund.cost,
    `goal ${goalId} gave up the wrong units in a merger`
  )
  fundOf(goal, merger.into).lacking += (fund.lacking * merger.percent) / 100n
  fund.lacking = 0n
}

export const ENTRY_CHECKS = {
  buy: trade,
  sell: trade,
  units_out: unitsOut,
  move_out: moveOut,
  merged_out: mergedOut,
}
