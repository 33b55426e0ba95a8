import type { Dip, DipOffer } from '@autoinvest/contract/dip'
import { yearOf } from '@autoinvest/core/calendar/days'
import { earliestUnlock, isLocked } from '@autoinvest/core/dip/lock'
import { type DipLimits, dipYear } from '@autoinvest/core/dip/relief'
import { moneyText, shareText } from '@autoinvest/core/money/amounts'

import { type Context, today } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import { notFound } from '../../../problem.ts'
import { bankDetailsFor } from '../payments/bank-details.ts'
import {
  dipOffered,
  findRunning,
  readContracts,
  unlockDayOf,
} from './contract.ts'
import { readHistory } from './history.ts'

export const presentLimits = (
  limits: DipLimits
): Pick<Dip, 'ownLimitCzk' | 'employerLimitCzk' | 'taxRate'> => ({
  ownLimitCzk: moneyText(limits.own),
  employerLimitCzk: moneyText(limits.employer),
  taxRate: shareText(limits.taxRate),
})

export async function showOffer(
  ctx: Context,
  userId: string
): Promise<DipOffer> {
  const day = today(ctx)
  const running = await findRunning(ctx.db, userId)
  const contract = running ?? { userId, openedOn: day, unlocksOn: null }
  const year = dipYear(await readHistory(ctx.db, userId), yearOf(day))
  return {
    ...presentLimits(year.limits),
    offered: !!running || (await readSetting(ctx.db, dipOffered(ctx))),
    joins: !!running,
    locked: !running || isLocked({ dip: running }, day),
    unlocksOn: await unlockDayOf(ctx, contract),
    earliestUnlockOn: earliestUnlock(contract.openedOn),
    allowanceCzk: moneyText(year.allowance),
  }
}

/** The last contract that she had opened by the end of that year, or else her first. */
export async function showDip(
  ctx: Context,
  userId: string,
  year: number = yearOf(today(ctx))
): Promise<Dip> {
  const contracts = await readContracts(ctx.db, userId)
  const contract =
    contracts.find(each => yearOf(each.openedOn) <= year) ?? contracts.at(-1)
  if (!contract) throw notFound()
  const { id, openedOn, endedOn, employerSymbol: variableSymbol } = contract
  const figures = dipYear(await readHistory(ctx.db, userId, contract), year)
  const paidTo = await ctx.db
    .selectFrom('symbols')
    .innerJoin('goals', 'goals.id', 'symbols.goalId')
    .innerJoin('users', 'users.id', 'goals.userId')
    .select(['goals.id', 'goals.status', 'kycStatus'])
    .where('symbols.variableSymbol', '=', variableSymbol)
    .executeTakeFirstOrThrow()
  const isPayable =
    !endedOn && paidTo.status === 'active' && paidTo.kycStatus === 'approved'
  return {
    ...presentLimits(figures.limits),
    id,
    openedOn,
    unlocksOn: await unlockDayOf(ctx, contract),
    endedOn,
    locked: isLocked({ dip: contract }, today(ctx)),
    employerSymbol: isPayable ? variableSymbol : null,
    employerGoalId: paidTo.id,
    accountNumber: bankDetailsFor(ctx.config.dealer, { variableSymbol })
      .accountNumber,
    year,
    ownCzk: moneyText(figures.own),
    employerCzk: moneyText(figures.employer),
    elsewhereCzk: moneyText(figures.elsewhere),
    allowanceCzk: moneyText(figures.allowance),
    deductibleCzk: moneyText(figures.deductible),
    roomCzk: moneyText(figures.room),
    worthCzk: moneyText(figures.worth),
  }
}
