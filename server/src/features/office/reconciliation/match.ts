import { type Context, inTransaction } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import type { Statement } from '../../../files/bank/statement.ts'
import {
  lockTransfers,
  type Received,
  receiveStatements,
} from '../transfers/receive.ts'
import { settleCardPayouts } from './acquirer.ts'
import { startFromBooks } from './balance.ts'
import { settleExpected } from './expected.ts'
import { countLines, openLines } from './lines.ts'
import { settleFiled } from './payments.ts'
import { settleLost } from './prepaid.ts'
import { balancesOf, storeBalances } from './statements.ts'

/** Gives each open line what it pays, where that is sure. Call it with the transfers locked. */
export async function explainLines(ctx: Context): Promise<void> {
  let lines = await openLines(ctx)
  for (const settle of [settleFiled, settleExpected, settleLost])
    lines = await settle(ctx, lines)
  await settleCardPayouts(ctx, lines)
}

async function refresh({ db }: Context, lines: Received[]): Promise<void> {
  const byId = new Map(lines.map(line => [line.id, line]))
  const stored = await db
    .selectFrom('transfers')
    .select(['id', 'status'])
    .where(isAnyOf('id', [...byId.keys()]))
    .execute()
  for (const { id, status } of stored) byId.get(id)!.status = status
}

/**
 * Stores and explains the statements of the clients' account, all or nothing.
 * Gives the lines that were new, with what became of each.
 */
export function takeInStatements(
  outer: Context,
  statements: Statement[]
): Promise<Received[]> {
  return inTransaction(outer, async ctx => {
    await lockTransfers(ctx)
    const start = (await startFromBooks(ctx)) ?? ''
    const lines = await receiveStatements(ctx, statements)
    const open = lines.filter(line => line.status !== 'credited')
    if (open.length > 0) {
      await explainLines(ctx)
      // The opening balance has taken these in.
      await ctx.db
        .updateTable('transfers')
        .set({ status: 'earlier' })
        .where(
          isAnyOf(
            'id',
            open.flatMap(line => (line.date <= start ? line.id : []))
          )
        )
        .where('status', '=', 'unexplained')
        .execute()
      await refresh(ctx, open)
    }
    await countLines(
      ctx,
      lines.filter(line => !line.doubtful && line.status !== 'earlier')
    )
    await storeBalances(
      ctx,
      statements.flatMap(statement => balancesOf(ctx, statement))
    )
    return lines
  })
}
