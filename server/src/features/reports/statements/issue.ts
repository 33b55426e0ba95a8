import { lastDayOf, type Month } from '@autoinvest/core/calendar/days'
import { setImmediate as breathe } from 'node:timers/promises'
import { v7 as uuid } from 'uuid'

import type { Context } from '../../../context.ts'
import { thawQuotes } from '../../market/run-market.ts'
import { notify } from '../../messages/notices/notify.ts'
import { currentTerms } from '../../saving/goals/terms.ts'
import { statementPdf } from './document.ts'
import { clientsBehind, loadFacts } from './facts.ts'

/** Makes these clients' statements of a month, and gives those who must wait for another try. */
export async function issueStatements(
  ctx: Context,
  month: Month,
  userIds: string[]
): Promise<string[]> {
  const { db } = ctx
  const waiting = await clientsBehind(db, month, userIds)
  const clients = await loadFacts(
    db,
    month,
    userIds.filter(id => !waiting.includes(id))
  )
  if (clients.length === 0) return waiting
  const lastRun = await db
    .selectFrom('runDays')
    .select('market')
    .where('date', '=', lastDayOf(month))
    .executeTakeFirstOrThrow()
  const { market, terms } = await currentTerms(ctx)
  const issue = {
    month,
    dealer: ctx.config.dealer,
    market,
    assumptions: terms.assumptions,
    quotes: thawQuotes(lastRun.market),
    madeAt: ctx.clock.now(),
  }

  const made = []
  for (const facts of clients) {
    const { userId } = facts
    try {
      const file = await statementPdf(issue, facts)
      made.push({ id: uuid(), userId, month, createdAt: issue.madeAt, file })
    } catch (error) {
      ctx.log.error(
        { userId, month, stack: (error as Error).stack },
        'statement failed'
      )
      waiting.push(userId)
    }
    await breathe()
  }
  if (made.length > 0) await db.insertInto('statements').values(made).execute()
  await notify(
    ctx,
    made.map(({ userId }) => ({
      kind: 'statement_ready',
      userId,
      key: month,
      month,
    }))
  )
  return waiting
}
