import { birthDateOf } from '@autoinvest/contract/birth-date'
import { type Day, yearOf } from '@autoinvest/core/calendar/days'
import { earliestUnlock, unlockDay } from '@autoinvest/core/dip/lock'
import type { Selectable } from 'kysely'
import { v7 as uuid } from 'uuid'

import { type Context, today } from '../../../context.ts'
import { readSetting, type Setting } from '../../../db/settings.ts'
import type { Db, Tables } from '../../../db/tables.ts'
import { invalidField, notFound, Problem } from '../../../problem.ts'
import { unsealNumbers } from '../../people/identity/sealed-numbers.ts'
import { freshSymbol } from '../payments/symbols.ts'

export type Contract = Selectable<Tables['dipContracts']>

/** Only a provider that the national bank lists may offer it, so production starts with it off. */
export const dipOffered = ({ config }: Context): Setting<boolean> => ({
  key: 'dip_offered',
  initial: config.mode === 'sandbox',
})

/** The newest first. Only that one can be running. */
export const readContracts = (db: Db, userId: string): Promise<Contract[]> =>
  db
    .selectFrom('dipContracts')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .execute()

export async function findRunning(
  db: Db,
  userId: string
): Promise<Contract | undefined> {
  return (await readContracts(db, userId)).find(each => !each.endedOn)
}

export async function requireRunning(
  db: Db,
  userId: string
): Promise<Contract> {
  const contract = await findRunning(db, userId)
  if (!contract) throw notFound()
  return contract
}

/** The stored day, or else the one that her birth number gives, if we have it. */
export async function unlockDayOf(
  ctx: Context,
  contract: Pick<Contract, 'userId' | 'openedOn' | 'unlocksOn'>
): Promise<Day | null> {
  const { userId, openedOn, unlocksOn } = contract
  if (unlocksOn) return unlocksOn
  const sealed = await ctx.db
    .selectFrom('kycProfiles')
    .select(['birthNumber', 'idDocNumber'])
    .where('userId', '=', userId)
    .executeTakeFirst()
  if (!sealed) return null
  const { birthNumber } = unsealNumbers(ctx.config.keys, userId, sealed)
  const born = birthDateOf(birthNumber, today(ctx))
  // A date that cannot be read is one from before 1954.
  return born ? unlockDay(openedOn, yearOf(born)) : earliestUnlock(openedOn)
}

/** Stores the unlock day of the contracts whose clients are approved by now. */
export async function fixUnlockDays(
  ctx: Context,
  userId?: string
): Promise<void> {
  const waiting = await ctx.db
    .selectFrom('dipContracts')
    .innerJoin('users', 'users.id', 'dipContracts.userId')
    .selectAll('dipContracts')
    .where('unlocksOn', 'is', null)
    .where('kycStatus', '=', 'approved')
    .$if(!!userId, query => query.where('userId', '=', userId!))
    .execute()
  for (const contract of waiting)
    await ctx.db
      .updateTable('dipContracts')
      .set({ unlocksOn: await unlockDayOf(ctx, contract) })
      .where('id', '=', contract.id)
      .execute()
}

/** Gives the contract for a goal that is being made, and opens it with her first. She must be locked. */
export async function joinDip(
  ctx: Context,
  { id: goalId, userId, type }: { id: string; userId: string; type: string }
): Promise<string> {
  const { db } = ctx
  if (type !== 'retirement')
    throw invalidField('dip', {
      cs: 'Daňovou úlevu DIP může mít jen cíl na důchod.',
      en: 'Only a retirement goal can be a DIP.',
    })
  const running = await findRunning(db, userId)
  if (running) return running.id
  if (!(await readSetting(db, dipOffered(ctx))))
    throw new Problem(409, 'dip_not_offered', {
      cs: 'DIP teď nenabízíme. Cíl si můžete založit bez něj.',
      en: 'We do not offer the DIP at present. You can make the goal without it.',
    })
  const id = uuid()
  await db
    .insertInto('dipContracts')
    .values({
      id,
      userId,
      acceptedAt: ctx.clock.now(),
      openedOn: today(ctx),
      employerSymbol: await freshSymbol(db),
      employerGoalId: goalId,
      certifiedFor: yearOf(today(ctx)) - 1,
    })
    .execute()
  await fixUnlockDays(ctx, userId)
  return id
}

/** After a reversal, her certificates are compared with the books again. */
export async function doubtCertificates(db: Db, userId: string): Promise<void> {
  await db
    .updateTable('dipContracts')
    .set({ certifiedFor: 0 })
    .where('userId', '=', userId)
    .execute()
}
