import { yearOf } from '@autoinvest/core/calendar/days'
import { dipYear, NOTHING_PAID } from '@autoinvest/core/dip/relief'
import { moneyText } from '@autoinvest/core/money/amounts'

import { type Context, today } from '../../../context.ts'
import { notify } from '../../messages/notices/notify.ts'
import { isLeftAlone } from '../../people/restrictions/in-force.ts'
import { type Contract, readContracts } from '../../saving/dip/contract.ts'
import { readHistory } from '../../saving/dip/history.ts'
import { storeCertificate } from '../../saving/dip/papers.ts'

/**
 * Issues a certificate for each year up to `due` that has payments and none yet, or one that
 * a reversal has made wrong. The year of an early ending gets none.
 */
export async function certify(
  ctx: Context,
  contract: Contract,
  due: number
): Promise<void> {
  const { id, userId, openedOn, endedOn } = contract
  const history = await readHistory(ctx.db, userId, contract)
  const issued = await ctx.db
    .selectFrom('dipDocuments')
    .select(['year', 'own', 'employer'])
    .where('userId', '=', userId)
    .where('dipId', '=', id)
    .where('kind', '<>', 'ending')
    .orderBy('id', 'desc')
    .execute()
  const last = endedOn ? Math.min(due, yearOf(endedOn) - 1) : due
  for (let year = yearOf(openedOn); year <= last; year++) {
    const paid = dipYear(history, year)
    const before = issued.find(each => each.year === year)
    const { own, employer } = before ?? NOTHING_PAID
    if (own === paid.own && employer === paid.employer) continue
    const kind = before ? 'correction' : 'certificate'
    const key = await storeCertificate(ctx, contract, kind, paid)
    await notify(ctx, [
      { kind: `dip_${kind}`, userId, key, year: String(year) },
    ])
  }
}

/** A client who leaves cannot wait for January, so she gets this year's certificate now. */
export async function certifyAtClosing(
  ctx: Context,
  userId: string
): Promise<void> {
  for (const contract of await readContracts(ctx.db, userId))
    await certify(ctx, contract, yearOf(today(ctx)))
}

/** Says how much more would fill this year's deduction, if she has a goal to pay it into. */
export async function remind(ctx: Context, contract: Contract): Promise<void> {
  const { id, userId } = contract
  const year = yearOf(today(ctx))
  const { room } = dipYear(await readHistory(ctx.db, userId, contract), year)
  const goal = await ctx.db
    .selectFrom('goals')
    .select('id')
    .where('dipId', '=', id)
    .where('status', '=', 'active')
    .where(({ not }) => not(isLeftAlone('userId')))
    .orderBy('id')
    .executeTakeFirst()
  if (!goal || room === 0n) return
  await notify(ctx, [
    {
      kind: 'dip_room',
      userId,
      key: String(year),
      goalId: goal.id,
      amountCzk: moneyText(room),
    },
  ])
}
