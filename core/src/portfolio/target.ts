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
  /**
   * How many tenths the saver keeps in crowns: 0 to 10. Of this and the soft
   * landing only the larger counts, and the other is 0.
   */
  crownTenths: number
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
  crownTenths,
}: Target): Recipe {
  return { modelId, brakeSteps, landingSteps, crownTenths }
}

export function isSameRecipe(one: Recipe | null, other: Recipe): boolean {
  return (
    one?.modelId === other.modelId &&
    one.brakeSteps === other.brakeSteps &&
    one.landingSteps === other.landingSteps &&
    one.crownTenths === other.crownTenths
  )
}

/** What a recipe keeps in crowns, in thirtieths. */
export const keptInCrowns = ({
  landingSteps,
  crownTenths,
}: Pick<Recipe, 'landingSteps' | 'crownTenths'>): number =>
  Math.max(landingSteps * 10, crownTenths * 3)

/** Which of the two moved the part in crowns: the one behind the larger part. */
export function crownsMovedBy(
  from: Recipe,
  to: Recipe
): 'landing' | 'crowns' | null {
  const [before, after] = [keptInCrowns(from), keptInCrowns(to)]
  if (before === after) return null
  return (after > before ? to : from).landingSteps > 0 ? 'landing' : 'crowns'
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
  landingSteps: number,
  crownTenths: number = 0
): Target {
  const brakeSteps = brake === 'off' ? 0 : brake
  const mix = braked(model.weights, brakeSteps)
  const kept = keptInCrowns({ landingSteps, crownTenths })
  const isLanding = kept > crownTenths * 3
  const invested = (sumBy(mix, fund => fund.weight) * BigInt(30 - kept)) / 30n
  return {
    modelId: model.id,
    brakeSteps,
    landingSteps: isLanding ? landingSteps : 0,
    crownTenths: isLanding ? 0 : crownTenths,
    brakeOn: brake !== 'off',
    funds: rescaled(mix, invested),
    crowns: WHOLE - invested,
  }
}
