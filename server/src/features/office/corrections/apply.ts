import { settlementDay } from '@autoinvest/core/calendar/working-days'
import { moneyText } from '@autoinvest/core/money/amounts'
import { abs, sumBy } from '@autoinvest/core/money/decimal'
import { settle } from '@autoinvest/core/portfolio/raising'
import { requestWithdrawal } from '@autoinvest/core/portfolio/withdrawing'
import { sql } from 'kysely'
import { NIL } from 'uuid'

import { type Context, inTransaction, today } from '../../../context.ts'
import { insertMany, isAnyOf } from '../../../db/bulk.ts'
import { postEntries } from '../../books/ledger.ts'
import { saveBooks } from '../../books/save.ts'
import { type Notice, notify } from '../../messages/notices/notify.ts'
import {
  CLIENTS_AT_ONCE,
  type CorrectedClient,
  type CorrectedGoal,
  type Task,
  workOut,
} from './work-out.ts'

export const CORRECTIONS_JOB = 'corrections'

type StoredTask = Required<Task>

/** What a goal that has ended gets goes to her account, like any withdrawal. */
function sendOn({ goal, desk, movement }: CorrectedGoal): string {
  const withdrawal = requestWithdrawal(goal.book, desk, 'all')
  Object.assign(withdrawal.reason, { ofCorrection: true })
  withdrawal.createdOn = movement!.createdOn
  settle(goal.book, desk, withdrawal)
  return withdrawal.id
}

async function store(
  ctx: Context,
  correctionId: string,
  clients: CorrectedClient[]
): Promise<void> {
  const { db } = ctx
  const goals = clients.flatMap(client => client.goals)
  const payouts = goals
    .filter(({ goal, movement }) => movement && !goal.active)
    .filter(({ goal }) => goal.book.movements.length === 0)
    .map(sendOn)
  await saveBooks(
    db,
    goals.map(({ goal, desk }) => ({ goal, changes: desk.changes }))
  )
  await sql`
    insert into withdrawals (id, user_id, goal_id, iban, status, requested_at, settles_on)
    select m.id, user_id, goal_id, iban, 'requested', ${ctx.clock.now()}, ${settlementDay(today(ctx))}
    from movements m join kyc_profiles using (user_id) where ${isAnyOf('m.id', payouts)}`.execute(
    db
  )
  await insertMany(
    db,
    'corrected_goals',
    {
      goal_id: ['uuid', each => each.goal.goalId],
      user_id: ['uuid', each => each.goal.userId],
      correction_id: ['uuid', () => correctionId],
      change: ['bigint', each => each.change],
      accrued: ['bigint', each => each.accrued],
      waived: ['bigint', each => each.waived],
    },
    goals
  )
  await insertMany(
    db,
    'restatements',
    {
      goal_id: ['uuid', each => each.goalId],
      user_id: ['uuid', each => each.userId],
      correction_id: ['uuid', () => correctionId],
      entry_id: ['bigint', each => each.id],
      date: ['date', each => each.date],
      isin: ['text', each => each.isin],
      units: ['numeric', each => each.units],
      amount: ['bigint', each => each.amount],
    },
    clients.flatMap(({ userId, restatements }) =>
      restatements.map(each => ({ ...each, userId }))
    )
  )
}

const noticeOf = ({ goal, movement, change }: CorrectedGoal): Notice[] =>
  movement
    ? [
        {
          kind: change < 0n ? 'correction_down' : 'correction_up',
          key: movement.id,
          userId: goal.userId,
          goalId: goal.goalId,
          amountCzk: moneyText(abs(change)),
        },
      ]
    : []

/**
 * Corrects the next clients after `after`, and gives the last that it looked
 * at, or null at the end. Each gets her corrections in the order of their making.
 */
export function applyBatch(
  outer: Context,
  task: StoredTask,
  after: string = NIL
): Promise<string | null> {
  return inTransaction(outer, async ctx => {
    const { rows } = await sql<{ userId: string }>`
      select user_id from corrections_due due
      where correction_id = ${task.id} and user_id > ${after} and not exists (
        select from corrections_due where user_id = due.user_id and correction_id < due.correction_id)
      order by user_id limit ${CLIENTS_AT_ONCE} for update skip locked`.execute(
      ctx.db
    )
    if (rows.length === 0) return null
    const userIds = rows.map(row => row.userId)
    const clients = await workOut(ctx, task, userIds)
    await store(ctx, task.id, clients)
    // The units of a late split are the fund's to make; the house only passes them on.
    const units = sumBy(clients, client => client.issued)
    if (units !== 0n)
      await postEntries(ctx, [
        {
          kind: 'split',
          payer: 'house',
          amount: 0n,
          isin: task.mend.code,
          units,
          movementId: task.id,
          date: task.firstDay,
        },
      ])
    await notify(
      ctx,
      clients.flatMap(client => client.goals.flatMap(noticeOf))
    )
    await ctx.db
      .deleteFrom('correctionsDue')
      .where('correctionId', '=', task.id)
      .where(
        isAnyOf(
          'userId',
          clients.map(client => client.userId)
        )
      )
      .execute()
    return userIds.at(-1)!
  })
}

/** The corrections that have clients left, oldest first. */
export const unfinishedCorrections = ({ db }: Context): Promise<StoredTask[]> =>
  db
    .selectFrom('corrections')
    .select(['id', 'mend', 'firstDay'])
    .where(
      sql<boolean>`exists (select from corrections_due where correction_id = id)`
    )
    .orderBy('id')
    .$narrowType<{ firstDay: string }>()
    .execute()

export async function applyCorrections(ctx: Context): Promise<void> {
  for (const task of await unfinishedCorrections(ctx)) {
    let after: string | null = NIL
    while (after !== null) after = await applyBatch(ctx, task, after)
  }
}
