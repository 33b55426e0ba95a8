import { type goalEdit, targetDateFault } from '@autoinvest/contract/goals'
import {
  allowedLevels,
  type GoalType,
  inCrowns,
} from '@autoinvest/core/advice/goal'
import type { ExpectedPayments } from '@autoinvest/core/advice/payments'
import type { Wish } from '@autoinvest/core/advice/plan'
import {
  BRAKE_FROM_LEVEL,
  recommend,
  type Saver,
} from '@autoinvest/core/advice/recommendation'
import type { Day } from '@autoinvest/core/calendar/days'
import type { Money } from '@autoinvest/core/money/amounts'
import type { Model } from '@autoinvest/core/portfolio/fund'
import type * as z from 'zod'

import { invalidField } from '../../../problem.ts'
import type { LiveMarket } from '../../market/live.ts'
import type { Strategy } from '../../market/targets.ts'

/** What a saver decides about a goal. */
export interface Choices extends Strategy {
  name: string
  type: GoalType
  targetAmount: Money | null
  plannedMonthly: Money | null
  plannedInitial: Money | null
  plannedOn: Day | null
}

export type Asked = z.output<typeof goalEdit>

export function startingChoices(saver: Saver, market: LiveMarket): Choices {
  const purpose = { type: 'other', targetDate: null } as const
  return {
    ...purpose,
    name: '',
    targetAmount: null,
    plannedMonthly: null,
    plannedInitial: null,
    plannedOn: null,
    riskLevel: saver.riskScore,
    family: recommend(purpose, saver, market.models, market.day).family,
    brake: false,
    landing: false,
    crownTenths: 0,
  }
}

export function modelFor(goal: Strategy, market: LiveMarket): Model {
  const { modelId } = market.targetFor(goal)
  return market.models.find(model => model.id === modelId)!
}

export function wishOf(
  goal: Choices,
  initial: Money,
  expected: ExpectedPayments
): Wish {
  return {
    ...goal,
    targetAmount:
      goal.targetAmount === null ? null : inCrowns(goal.targetAmount),
    initial: inCrowns(initial),
    expected,
    monthly: 0,
  }
}

/**
 * Lays what was asked over what stood before. Only what changes is checked, so
 * a goal whose date has passed can still be renamed.
 */
export function choose(
  before: Choices,
  asked: Asked,
  saver: Saver,
  market: LiveMarket
): Choices {
  const {
    name = before.name,
    type = before.type,
    targetAmount = before.targetAmount,
    targetDate = before.targetDate,
    riskLevel = before.riskLevel,
    family = before.family,
    brake = before.brake && riskLevel >= BRAKE_FROM_LEVEL,
    landing = before.landing && targetDate !== null,
    crownShare: crownTenths = before.crownTenths,
    plannedMonthlyCzk = type === before.type ? before.plannedMonthly : null,
    plannedInitialCzk = type === before.type ? before.plannedInitial : null,
  } = asked

  const dateFault =
    targetDate &&
    targetDate !== before.targetDate &&
    targetDateFault(targetDate, market.day)
  if (dateFault) throw invalidField('targetDate', dateFault)

  const allowed = allowedLevels(saver.riskScore)
  if (riskLevel !== before.riskLevel && !allowed.includes(riskLevel)) {
    throw invalidField('riskLevel', {
      cs: `Podle vašeho dotazníku můžete zvolit stupeň rizika ${allowed[0]} až ${allowed.at(-1)}.`,
      en: `Your questionnaire allows a risk level from ${allowed[0]} to ${allowed.at(-1)}.`,
    })
  }
  if (brake && riskLevel < BRAKE_FROM_LEVEL) {
    throw invalidField('brake', {
      cs: `Brzdu jde zapnout až od ${BRAKE_FROM_LEVEL}. stupně rizika.`,
      en: `The market brake is offered from risk level ${BRAKE_FROM_LEVEL}.`,
    })
  }
  if (landing && targetDate === null) {
    throw invalidField('landing', {
      cs: 'Měkké přistání jde zapnout jen u cíle s termínem.',
      en: 'A soft landing needs a goal with a date.',
    })
  }

  const chosen = {
    name,
    type,
    targetAmount,
    targetDate,
    riskLevel,
    family,
    brake,
    landing,
    crownTenths,
    plannedMonthly: plannedMonthlyCzk || null,
    plannedInitial: plannedInitialCzk || null,
    plannedOn: before.plannedMonthly === null ? market.day : before.plannedOn,
  }
  // Refuses a family and level that has no model.
  market.targetFor(chosen)
  return chosen
}
