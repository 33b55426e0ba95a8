import type { Context } from '../../../context.ts'
import { notFound, Problem } from '../../../problem.ts'
import { requireApproved } from '../../people/identity/approval.ts'
import { refuseIfStopped } from '../../people/restrictions/in-force.ts'
import { changePayee, type Payee } from '../split/payees.ts'

export const goalClosed = (): Problem =>
  new Problem(409, 'goal_closed', {
    cs: 'Tento cíl je uzavřený nebo se právě uzavírá. Vyberte jiný, nebo si založte nový.',
    en: 'This goal is closed or is being closed. Choose another, or create a new one.',
  })

const noShares = (): Problem =>
  new Problem(409, 'no_shares', {
    cs: 'Nejdřív nastavte, jak se má platba mezi vaše cíle rozdělit.',
    en: 'First choose how a payment is shared among your goals.',
  })

/**
 * Refuses a payee that may take no new money, and gives its variable symbol.
 * Its goals stay locked until the caller's transaction ends.
 */
export async function lockFundable(
  ctx: Context,
  payee: Payee
): Promise<{ variableSymbol: string }> {
  const { userId, goalId } = payee
  await requireApproved(ctx, userId)
  await refuseIfStopped(ctx, userId, 'deposits')
  const open = await changePayee(ctx, payee, locked => locked.takesMoney(payee))
  if (goalId === null) {
    if (!open) throw noShares()
    return ctx.db
      .selectFrom('clientSymbols')
      .select('variableSymbol')
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow()
  }
  const { variableSymbol, deletedAt } = await ctx.db
    .selectFrom('goals')
    .select(['variableSymbol', 'deletedAt'])
    .where('id', '=', goalId)
    .executeTakeFirstOrThrow()
  if (deletedAt) throw notFound()
  if (!open) throw goalClosed()
  return { variableSymbol }
}
