import type { Money } from '../money/amounts.ts'
import { netFlow, type OpenMonth, sumFlows } from './history.ts'

/** A goal's month so far, and what it is worth now. */
export interface MonthSoFar {
  month: Pick<OpenMonth, 'opening' | 'flows'>
  value: Money
}

/**
 * How many full tenths a client's goals have lost this month, measured from
 * the month's opening value plus deposits. A withdrawal is not a fall.
 */
export function fallSteps(goals: readonly MonthSoFar[]): number {
  let lost = 0n
  for (const { month, value } of goals)
    lost += month.opening + netFlow(month.flows) - value
  if (lost <= 0n) return 0
  let base = 0n
  for (const { month } of goals)
    base += month.opening + sumFlows(month.flows).paidIn
  return base > 0n ? Number((lost * 10n) / base) : 0
}

/** Above this value a goal has lost less than a tenth. A client falls only if one of her goals does. */
export function fallLimit({ opening, flows }: MonthSoFar['month']): Money {
  return opening + netFlow(flows) - (opening + sumFlows(flows).paidIn) / 10n
}
