import { daysBetween } from '../calendar/days.ts'
import type { Point, Replay } from './replay.ts'

/** All but `rebalancesPerYear` are fractions. */
export interface Figures {
  /** Growth a year, time-weighted, so deposits do not count. */
  cagr: number
  volatility: number
  /** The deepest fall from a peak; 0 or negative. */
  maxDrawdown: number
  /** Yearly rebalancing sales over value. Sales for the fee are left out. */
  turnover: number
  rebalancesPerYear: number
  /** The mean of each day's largest gap from the target. */
  meanDrift: number
}

const DAYS_A_YEAR = 365.25
const CLOSES_A_YEAR = 252

const total = (numbers: number[]): number =>
  numbers.reduce((sum, number) => sum + number, 0)
const mean = (numbers: number[]): number => total(numbers) / numbers.length

/** How far each point lies below the highest one before it. */
export function fallsOf(points: readonly Point[]): number[] {
  let peak = 0
  return points.map(
    ({ growth }) => growth / (peak = Math.max(peak, growth)) - 1
  )
}

export function figuresOf({ points, rebalances }: Replay): Figures {
  const invested = points.slice(1)
  const last = points.at(-1)!
  const years = daysBetween(points[0]!.day, last.day) / DAYS_A_YEAR
  const returns = invested.map(
    ({ growth }, index) => growth / points[index]!.growth - 1
  )
  const usual = mean(returns)
  const variance =
    total(returns.map(change => (change - usual) ** 2)) / (returns.length - 1)
  return {
    cagr: last.growth ** (1 / years) - 1,
    volatility: Math.sqrt(variance * CLOSES_A_YEAR),
    maxDrawdown: fallsOf(points).reduce((deepest, fall) =>
      Math.min(deepest, fall)
    ),
    turnover: total(invested.map(point => point.sold)) / years,
    rebalancesPerYear: rebalances.length / years,
    meanDrift: mean(invested.map(point => point.drift)),
  }
}
