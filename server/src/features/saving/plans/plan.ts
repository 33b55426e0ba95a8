import type { RecurringPlan } from '@autoinvest/contract/plans'
import type { Text } from '@autoinvest/contract/text'
import { moneyText } from '@autoinvest/core/money/amounts'
import type { Selectable } from 'kysely'

import type { Context } from '../../../context.ts'
import type { Tables } from '../../../db/tables.ts'
import { bankDetailsFor } from '../payments/bank-details.ts'
import {
  callbackUrl,
  checkoutLink,
  returnUrl,
  type Viewer,
} from '../payments/messages.ts'
import { checkoutEnds } from '../payments/payment.ts'

export type PlanRow = Selectable<Tables['recurringPlans']> & {
  variableSymbol: string
}

const STOP_AT_BANK: Text = {
  cs: 'Zastavte prosím i trvalý příkaz ve své bance, my to za vás udělat nemůžeme. Peníze, které ještě přijdou, investujeme.',
  en: 'Please also stop the standing order at your bank, as we cannot do that for you. Money that still arrives is invested.',
}

async function waysToPay(
  ctx: Context,
  plan: PlanRow,
  viewer: Viewer
): Promise<Partial<RecurringPlan>> {
  if (plan.status === 'cancelled') return {}
  if (plan.method === 'standing_order') {
    if (plan.status === 'paused') return {}
    const standing = { frequency: plan.frequency, from: plan.nextRunAt }
    return bankDetailsFor(ctx.config.dealer, { ...plan, standing })
  }
  const checkoutUrl = await checkoutLink(ctx, {
    action: 'save_card',
    planId: plan.id,
    method: 'card',
    amountCzk: moneyText(plan.amount),
    expiresAt: checkoutEnds(ctx.clock.now()).toISOString(),
    callbackUrl: callbackUrl(ctx, 'card'),
    returnUrl: returnUrl(
      ctx,
      viewer,
      `goals/${plan.goalId ?? 'all'}/recurring`
    ),
    locale: viewer.locale,
  })
  return { checkoutUrl }
}

export async function presentPlan(
  ctx: Context,
  plan: PlanRow,
  viewer: Viewer
): Promise<RecurringPlan> {
  const active = plan.status === 'active'
  const stopAtBank = !active && plan.method === 'standing_order'
  return {
    id: plan.id,
    goalId: plan.goalId,
    amountCzk: moneyText(plan.amount),
    frequency: plan.frequency,
    dayOfPeriod: plan.dayOfPeriod,
    method: plan.method,
    status: plan.status,
    nextRunAt: active ? plan.nextRunAt : null,
    lastRunOn: plan.lastRunOn,
    failedCharges: plan.failedCharges,
    cardSaved: plan.cardSaved,
    createdAt: plan.createdAt.toISOString(),
    note: stopAtBank ? STOP_AT_BANK[viewer.locale] : null,
    ...(await waysToPay(ctx, plan, viewer)),
  }
}
