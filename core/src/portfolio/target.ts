import { addMonths, type Day } from '../calendar/days.ts'
import { type Share, WHOLE } from '../money/amounts.ts'
import { min, sumBy } from '../money/decimal.ts'
import { split } from '../money/split.ts'
import type { Model, Weight } from './fund.ts'

/** All that a target is made from. Equal recipes give equal weights. */
export interface Recipe {
  modelId: string
  /** How many steps the market brake has taken: 0 to 2. */
  brakeSteps: number
  /** How many thirds the soft landing keeps in crowns: 0 to 2. */
  landingSteps: number
}

/** The mix that a goal aims at today. Its funds and crowns total 100 %. */
export interface Target extends Recipe {
  /** Tells a brake that is switched off from one that calm markets released. */
  brakeOn: boolean
  funds: Weight[]
  crowns: Share
}

export function recipeOf({
  modelId,
  brakeSteps,
  landingSteps,
}: Target): Recipe {
  return { modelId, brakeSteps, landingSteps }
}

export function isSameRecipe(one: Recipe | null, other: Recipe): boolean {
  return (
    one?.modelId === other.modelId &&
    one.brakeSteps === other.brakeSteps &&
    one.landingSteps === other.landingSteps
  )
}

const MAX_BRAKE_STEP: Share = 100_000n

/** The days on which a soft landing moves its first and second third. */
export function landingDays(targetDate: Day): [Day, Day] {
  return [addMonths(targetDate, -24), addMonths(targetDate, -12)]
}

export function landingStepsOn(day: Day, targetDate: Day): number {
  return landingDays(targetDate).filter(step => step <= day).length
}

function rescaled(funds: Weight[], total: Share): Weight[] {
  const weights = split(
    total,
    funds.map(fund => fund.weight)
  )
  return funds.map((fund, index) => ({ ...fund, weight: weights[index]! }))
}

/** Each step moves a sixth of the shares, at most 10 points, to the rest. */
function braked(funds: Weight[], steps: number): Weight[] {
  const shares = funds.filter(fund => fund.assetClass === 'equity')
  const rest = funds.filter(fund => fund.assetClass !== 'equity')
  if (steps === 0 || shares.length === 0) return funds
  const before = sumBy(shares, fund => fund.weight)
  const after = before - BigInt(steps) * min(before / 6n, MAX_BRAKE_STEP)
  // A model of shares alone has only cash to move into.
  const moved = [
    ...rescaled(shares, after),
    ...(rest.length ? rescaled(rest, WHOLE - after) : []),
  ]
  return funds.map(fund => moved.find(({ isin }) => isin === fund.isin)!)
}

export function shapeTarget(
  model: Model,
  brake: number | 'off',
  landingSteps: number
): Target {
  const brakeSteps = brake === 'off' ? 0 : brake
  const mix = braked(model.weights, brakeSteps)
  const invested =
    (sumBy(mix, fund => fund.weight) * BigInt(3 - landingSteps)) / 3n
  return {
    modelId: model.id,
    brakeSteps,
    landingSteps,
    brakeOn: brake !== 'off',
    funds: rescaled(mix, invested),
    crowns: WHOLE - invested,
  }
}
