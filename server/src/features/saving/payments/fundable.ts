import type { Context } from '../../../context.ts'
import { notFound, Problem } from '../../../problem.ts'
import { staysOpen } from '../../books/load.ts'
import { changeGoal } from '../../books/operate.ts'
import { requireApproved } from '../../people/identity/approval.ts'

/**
 * Refuses a goal that may take no new money, and gives its variable symbol.
 * The goal stays locked until the caller's transaction ends.
 */
export async function lockFundableGoal(
  ctx: Context,
  owned: { userId: string; goalId: string }
): Promise<{ variableSymbol: string }> {
  await requireApproved(ctx, owned.userId)
  const open = await changeGoal(ctx, owned, staysOpen)
  const { variableSymbol, deletedAt } = await ctx.db
    .selectFrom('goals')
    .select(['variableSymbol', 'deletedAt'])
    .where('id', '=', owned.goalId)
    .executeTakeFirstOrThrow()
  if (deletedAt) throw notFound()
  if (open) return { variableSymbol }
  throw new Problem(409, 'goal_closed', {
    cs: 'Tento cíl je uzavřený nebo se právě uzavírá. Vyberte jiný, nebo si založte nový.',
    en: 'This goal is closed or is being closed. Choose another, or create a new one.',
  })
}
