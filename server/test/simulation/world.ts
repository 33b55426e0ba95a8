import { pino } from 'pino'

import { today } from '../../src/context.ts'
import { simulatedMarket } from '../../src/sandbox/simulated-market.ts'
import { startSandbox } from '../sandbox.ts'
import { makeDice } from './dice.ts'
import { witnessEvenings } from './interest-auditor.ts'
import { flakyDatabase, withLatePrices } from './mishaps.ts'

/** What the checkout, the bank, savers and staff know to have happened. */
export interface Outside {
  byCard: bigint
  byBank: bigint
  paidOut: bigint
  chargedBack: bigint
  /** `value` is what she saw her goal to be worth just before. */
  moves: Map<
    string,
    { from: string; to: string; amount: bigint; value: bigint }
  >
  cancelled: string[]
  /** Gives so many new units for a hundred. */
  merger?: { isin: string; into: string; percent: bigint }
  /** The right close is so many per cent of the one that was used. */
  wrongClose?: {
    isin: string
    date: string
    percent: bigint
    isCorrected: boolean
  }
}

/** The product, and a record of what the checkout and the bank have done to it. */
export async function makeWorld(seed: number, databaseUrl: string) {
  const dice = makeDice(seed)
  const flaky = flakyDatabase()
  const counts: Record<string, number> = {}
  const count = (name: string) => void (counts[name] = (counts[name] ?? 0) + 1)
  let lastLogged = ''
  const box = await startSandbox({
    // Even the short run then crosses a 29 February.
    now: '2028-01-03T08:00:00Z',
    databaseUrl,
    plugin: flaky.plugin,
    market: withLatePrices(simulatedMarket(), makeDice(seed + 1), () =>
      count('late prices')
    ),
    log: pino({ level: 'error' }, { write: line => (lastLogged = line) }),
  })

  await witnessEvenings(box.ctx.db)

  /** Sometimes makes the database fail inside a request, which is then retried. */
  async function call(name: string, request, statements = 12) {
    const before = flaky.failures
    if (dice.chance(0.1)) flaky.arm(dice.between(1, statements))
    let reply = await request().catch(error => ({ status: 500, error }))
    flaky.disarm()
    if (flaky.failures > before) {
      count('database failure')
      reply = await request()
    }
    if (reply.status >= 500)
      throw new Error(`${name} failed: ${reply.error?.stack ?? lastLogged}`)
    count(reply.status < 400 ? name : `${name} refused`)
    return reply.body || {}
  }

  const transfers = []
  const outside: Outside = {
    byCard: 0n,
    byBank: 0n,
    paidOut: 0n,
    chargedBack: 0n,
    moves: new Map(),
    cancelled: [],
  }
  return {
    box,
    dice,
    call,
    count,
    counts,
    transfers,
    staff: await box.staff(),
    savers: [],
    /** Callbacks that are still on their way. */
    callbacks: [],
    halted: false,
    outside,
    /** Those that were paid and not charged back. */
    cardPayments: [],
    sendTransfer: transfer =>
      void transfers.push({
        ...transfer,
        id: String(1_000_001 + transfers.length),
        date: today(box.ctx),
      }),
  }
}

export type World = Awaited<ReturnType<typeof makeWorld>>
