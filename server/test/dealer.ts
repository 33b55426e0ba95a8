import { parsePrice, PRICE_ONE } from '@autoinvest/core/money/amounts'
import { CATALOGUE } from '@autoinvest/core/portfolio/catalogue'
import { afterAll, beforeAll, expect } from 'vitest'

import { today } from '../src/context.ts'
import { verifyBooks } from '../src/features/books/verify.ts'
import { madeUpMarket } from '../src/sandbox/market-source.ts'
import { fund, makeGoal } from './funded-goal.ts'
import { type Postgres, startPostgres } from './postgres.ts'
import { startSandbox, type TestSandbox } from './sandbox.ts'

export const ISIN = Object.fromEntries(
  CATALOGUE.map(({ ticker, isin }) => [ticker, isin])
)

export const draft = (riskLevel, percents, rest = {}) => ({
  family: 'classic',
  riskLevel,
  weights: Object.entries(percents).map(([ticker, percent]) => ({
    isin: ISIN[ticker] ?? ticker,
    percent,
  })),
  ...rest,
})

/**
 * One member of staff in two sessions, and a market that the test sets.
 * On PostgreSQL, since the embedded database hides races.
 */
export function useDealer() {
  /** The close of each fund from now on, by ticker. */
  const closes: Record<string, string> = {}
  const [postgres, box] = [{} as Postgres, {} as TestSandbox]
  const [staff, colleague] = [{}, {}] as Awaited<
    ReturnType<TestSandbox['staff']>
  >[]
  beforeAll(async () => {
    Object.assign(postgres, await startPostgres())
    const market = madeUpMarket(
      'flat',
      ({ ticker }) => parsePrice(closes[ticker] ?? '40'),
      () => 25n * PRICE_ONE
    )
    Object.assign(
      box,
      await startSandbox({ market, databaseUrl: postgres.url })
    )
    Object.assign(staff, await box.staff())
    Object.assign(colleague, await box.staff())
  })
  afterAll(async () => {
    const { differences } = await verifyBooks(box.ctx.db)
    await box.close()
    await postgres.stop()
    expect(differences).toEqual([])
  })

  async function invested(amount: number, traits = {}) {
    while (new Date(today(box.ctx)).getUTCDay() !== 1) await box.advance(1)
    const client = await box.client()
    const goal = await makeGoal(box, client, traits)
    await fund(box, goal, amount)
    await box.advance(1)
    const read = async (rest = '') =>
      (await client.get(`/goals/${goal.id}${rest}`)).body
    const holding = async ticker =>
      (await read()).holdings.find(held => held.isin === ISIN[ticker])
    return { client, read, holding }
  }

  const together = async act =>
    (await Promise.all([staff, colleague].map(act)))
      .map(reply => reply.status)
      .sort()

  const audited = async () =>
    (
      await box.ctx.db
        .selectFrom('auditTrail')
        .select('action')
        .distinct()
        .execute()
    ).map(entry => entry.action)

  return { postgres, box, staff, closes, invested, together, audited }
}
