import type {
  Correction,
  CorrectionDryRun,
  CorrectionOutcome,
  Mended,
  NewCorrection,
} from '@autoinvest/contract/corrections'
import type { Mend } from '@autoinvest/core/correcting/mend'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { abs, descending, sumBy } from '@autoinvest/core/money/decimal'
import { ACCRUAL_PER_HALER } from '@autoinvest/core/portfolio/fee'
import type { Fund } from '@autoinvest/core/portfolio/fund'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import type { Tables } from '../../../db/tables.ts'
import { readFunds } from '../../market/store.ts'
import { clientsConcerned, prepare } from './prepare.ts'
import { CLIENTS_AT_ONCE, workOut } from './work-out.ts'

const GOALS_SHOWN = 100
const CORRECTIONS_SHOWN = 100

export function presentMend(mend: Mend, funds: readonly Fund[]): Mended {
  const { kind, code, date } = mend
  const name = funds.find(fund => fund.isin === code)?.name ?? code
  return mend.kind === 'split'
    ? {
        kind,
        code,
        name,
        date,
        was: null,
        is: `${mend.newUnits}:${mend.oldUnits}`,
      }
    : { kind, code, name, date, was: mend.was, is: mend.is }
}

type Sums = Record<'gaining' | 'losing', number> &
  Record<'gained' | 'lost' | 'waived' | 'accrued', Money>

const presentSums = (sums: Sums): CorrectionOutcome => ({
  gaining: sums.gaining,
  gainedCzk: moneyText(sums.gained),
  losing: sums.losing,
  lostCzk: moneyText(sums.lost),
  waivedCzk: moneyText(sums.waived),
  feeCzk: moneyText(sums.accrued / ACCRUAL_PER_HALER),
})

/** The latest corrections with what they have done so far, or `only` one. */
export async function listCorrections(
  { db }: Context,
  only?: string
): Promise<Correction[]> {
  const funds = await readFunds(db)
  const { rows } = await sql<
    Sums & {
      id: string
      mend: Mend
      reason: string
      createdAt: Date
      waiting: number
    }
  >`
    select id, mend, reason, created_at, sums.*,
      (select count(*)::int from corrections_due where correction_id = id) as waiting
    from (
      select * from corrections where ${only ? sql`id = ${only}` : sql`true`}
      order by id desc limit ${CORRECTIONS_SHOWN}
    ) latest, lateral (
      select (count(*) filter (where change > 0))::int as gaining, coalesce(sum(greatest(change, 0)), 0) as gained,
        (count(*) filter (where change < 0))::int as losing, coalesce(sum(greatest(-change, 0)), 0) as lost,
        coalesce(sum(waived), 0) as waived, coalesce(sum(accrued), 0) as accrued
      from corrected_goals where correction_id = id
    ) sums order by id desc`.execute(db)
  return rows.map(row => ({
    id: row.id,
    ...presentMend(row.mend, funds),
    reason: row.reason,
    createdAt: row.createdAt.toISOString(),
    waiting: row.waiting,
    ...presentSums(row),
  }))
}

type Tried = Omit<Tables['correctedGoals'], 'correctionId'>

/** Works a correction out for everyone, as the real one would. It locks and stores nothing. */
export async function tryCorrection(
  ctx: Context,
  asked: NewCorrection
): Promise<CorrectionDryRun> {
  const { db } = ctx
  const { mend, firstDay } = await prepare(db, asked)
  const tried: Tried[] = []
  if (firstDay !== null) {
    const { rows } = await clientsConcerned(mend, firstDay).execute(db)
    const userIds = rows.map(row => row.userId).sort()
    for (let at = 0; at < userIds.length; at += CLIENTS_AT_ONCE) {
      const batch = userIds.slice(at, at + CLIENTS_AT_ONCE)
      for (const { userId, goals } of await workOut(
        ctx,
        { mend, firstDay },
        batch
      ))
        for (const { goal, change, accrued, waived } of goals)
          tried.push({ userId, goalId: goal.goalId, change, accrued, waived })
    }
  }
  const gains = tried.filter(goal => goal.change > 0n)
  const losses = tried.filter(goal => goal.change < 0n)
  const size = (goal: Tried): Money => abs(goal.change) + goal.waived
  const largest = tried
    .filter(goal => size(goal) > 0n)
    .sort((a, b) => descending(size(a), size(b)))
    .slice(0, GOALS_SHOWN)
    .sort((a, b) => descending(a.change, b.change))
  const clients = await db
    .selectFrom('users')
    .leftJoin('kycProfiles', 'kycProfiles.userId', 'users.id')
    .select(['users.id', 'email', 'fullName'])
    .where(
      isAnyOf(
        'users.id',
        largest.map(goal => goal.userId)
      )
    )
    .execute()
  const names = new Map(clients.map(row => [row.id, row.fullName ?? row.email]))
  return {
    ...presentMend(mend, await readFunds(db)),
    ...presentSums({
      gaining: gains.length,
      gained: sumBy(gains, goal => goal.change),
      losing: losses.length,
      lost: -sumBy(losses, goal => goal.change),
      waived: sumBy(tried, goal => goal.waived),
      accrued: sumBy(tried, goal => goal.accrued),
    }),
    goals: largest.map(({ userId, goalId, change, waived }) => ({
      clientId: userId,
      clientName: names.get(userId)!,
      goalId,
      changeCzk: moneyText(change),
      waivedCzk: moneyText(waived),
    })),
  }
}
