import { crowns } from '@autoinvest/core/money/amounts'
import { variableSymbolFrom } from '@autoinvest/core/money/variable-symbol'
import { deposit } from '@autoinvest/core/portfolio/investing'
import { pino } from 'pino'
import { v7 as uuid } from 'uuid'

import type { Context } from '../../src/context.ts'
import { openPostgres } from '../../src/db/postgres.ts'
import { changeGoals, openBook } from '../../src/features/books/operate.ts'
import { createSandbox, type Sandbox } from '../../src/sandbox/sandbox.ts'
import { simulatedMarket } from '../../src/sandbox/simulated-market.ts'

/** A sandbox on PostgreSQL with simulated prices. No job runs by itself. */
export function openWorld(
  url: string,
  now?: string,
  webDir: string | null = null
): Promise<Sandbox> {
  return createSandbox({
    connection: openPostgres(url),
    market: simulatedMarket(),
    log: pino({ level: 'error' }),
    now: now === undefined ? undefined : new Date(now),
    webDir,
    standIn: false,
  })
}

export async function skipDays(
  { server }: Sandbox,
  days: number
): Promise<void> {
  const reply = await server.inject({
    method: 'POST',
    url: '/api/sandbox/advance',
    payload: { days },
  })
  if (reply.statusCode !== 200) throw new Error(reply.body)
}

let symbols = 100_000_000

/** Goals of every family and risk level in turn; one in four has the brake. */
export async function addGoal(
  ctx: Context,
  userId: string,
  index: number
): Promise<string> {
  const id = uuid()
  await ctx.db
    .insertInto('goals')
    .values({
      id,
      userId,
      name: `Cíl ${index}`,
      type: 'other',
      family: index % 2 ? 'classic' : 'sustainable',
      riskLevel: (index % 5) + 1,
      brake: index % 4 === 0,
      variableSymbol: variableSymbolFrom(symbols++),
      createdAt: ctx.clock.now(),
    })
    .execute()
  await openBook(ctx, { id, userId })
  return id
}

const GOALS_AT_ONCE = 2000

export async function payInto(
  ctx: Context,
  goalIds: string[],
  amount: number
): Promise<void> {
  for (let from = 0; from < goalIds.length; from += GOALS_AT_ONCE) {
    await changeGoals(ctx, goalIds.slice(from, from + GOALS_AT_ONCE), goals => {
      for (const { book, desk } of goals.values())
        deposit(book, desk, crowns(amount))
    })
  }
}
