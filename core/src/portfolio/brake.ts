import type { Model, Weight } from './fund.ts'
import type { Quotes } from './valuation.ts'

/** The market brake's memory. It only ever sees prices up to its own day. */
export interface Brake {
  /** 0 to 2. */
  steps: number
  /** Trading days since it last moved. */
  rested: number
  /** The latest daily log returns of the share funds, in crowns. */
  returns: number[]
}

const WINDOW = 60
const REST_DAYS = 20
const TRADING_DAYS = 252
/** Yearly volatility above which it takes its first and second step. */
export const STEP_DOWN = [0.2, 0.3]
/** And below which it takes each one back. */
export const STEP_BACK = [0.16, 0.24]

export const RELEASED_BRAKE: Brake = {
  steps: 0,
  rested: REST_DAYS,
  returns: [],
}

/** Yearly volatility, once there is a full window. */
export function volatility({ returns }: Brake): number | null {
  if (returns.length < WINDOW) return null
  const mean = returns.reduce((total, value) => total + value) / WINDOW
  const squares = returns.reduce(
    (total, value) => total + (value - mean) ** 2,
    0
  )
  return Math.sqrt((squares / (WINDOW - 1)) * TRADING_DAYS)
}

/** The brake watches the share funds of the boldest classic model. */
export function watchedMix(models: readonly Model[]): Weight[] {
  const rank = (model: Model): number =>
    model.riskLevel + (model.family === 'classic' ? 5 : 0)
  return [...models].sort((a, b) => rank(b) - rank(a))[0]?.weights ?? []
}

function sharesReturn(
  mix: readonly Weight[],
  before: Quotes,
  after: Quotes
): number | null {
  let [growth, weights, traded] = [0, 0, false]
  for (const { isin, assetClass, weight } of mix) {
    const [old, fresh] = [before.get(isin), after.get(isin)]
    if (assetClass !== 'equity' || !old || !fresh) continue
    traded ||= fresh.date > old.date
    growth += (Number(weight) * Number(fresh.price)) / Number(old.price)
    weights += Number(weight)
  }
  return traded ? Math.log(growth / weights) : null
}

/** The brake after one more day, watching the share funds of `mix`. */
export function stepBrake(
  brake: Brake,
  mix: readonly Weight[],
  before: Quotes,
  after: Quotes
): Brake {
  const change = sharesReturn(mix, before, after)
  if (change === null) return brake
  const next = {
    ...brake,
    rested: brake.rested + 1,
    returns: [...brake.returns, change].slice(-WINDOW),
  }
  const level = volatility(next)
  if (level === null || next.rested < REST_DAYS) return next
  if (level > (STEP_DOWN[brake.steps] ?? Infinity))
    return { ...next, steps: brake.steps + 1, rested: 0 }
  if (level < (STEP_BACK[brake.steps - 1] ?? 0))
    return { ...next, steps: brake.steps - 1, rested: 0 }
  return next
}
