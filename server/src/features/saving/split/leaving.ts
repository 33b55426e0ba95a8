import { type Context, today } from '../../../context.ts'
import { loadBooks } from '../../books/load.ts'
import { notify } from '../../messages/notices/notify.ts'
import { readShares, sharingAmong } from './shares.ts'

/** Tells a client that a goal which is ending takes its share no longer. */
export async function tellShareEnded(
  ctx: Context,
  goalId: string
): Promise<void> {
  const sharer = await ctx.db
    .selectFrom('splitShares')
    .select('userId')
    .where('goalId', '=', goalId)
    .executeTakeFirst()
  if (!sharer) return
  const { userId } = sharer
  const shares = (await readShares(ctx.db, [userId])).get(userId)!
  const goalIds = shares.map(share => share.goalId).filter(id => id !== goalId)
  const others = await loadBooks(ctx, { goalIds })
  const left = sharingAmong(
    new Map(others.map(one => [one.goalId, one])),
    shares,
    today(ctx)
  )
  await notify(ctx, [
    {
      kind: left.length > 0 ? 'share_passed_on' : 'split_ended',
      key: `${goalId}/${today(ctx)}`,
      userId,
      goalId,
    },
  ])
}
