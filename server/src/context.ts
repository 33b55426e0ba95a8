import type { Day } from '@autoinvest/core/calendar/days'
import { pragueDay } from '@autoinvest/core/calendar/prague'
import type { Logger } from 'pino'

import type { Config } from './config.ts'
import type { Transact } from './db/request-pools.ts'
import type { Db } from './db/tables.ts'

export interface Clock {
  /** The product's time, which the sandbox can move. */
  now: () => Date
  /** Never moved, so that skipping a year in the sandbox signs nobody out. */
  real: () => Date
}

export const systemClock: Clock = {
  now: () => new Date(),
  real: () => new Date(),
}

interface Memo {
  until: number
  value: unknown
  read: (ctx: Context) => Promise<unknown>
}

/** All that a service may reach. */
export interface Context {
  /** Inside `inTransaction`, the transaction. */
  db: Db
  transact: Transact
  clock: Clock
  config: Config & {
    /** Takes a signed request in place of a call to a checkout's address. */
    standInCheckout?: (ctx: Context, message: string) => Promise<void>
  }
  log: Logger
  /** Asks the workers to run a job now, `lanes` at once. Its schedule is the fallback. */
  wake: (job: string, lanes?: number) => void
  /** Runs once the transaction has committed, or at once outside one. */
  afterCommit: (action: () => void) => void
  /** Values that this process keeps for a moment; see `remembered`. */
  memory: Map<string, Memo>
}

export function createContext(
  parts: Pick<Context, 'db' | 'clock' | 'config' | 'log'> &
    Partial<Pick<Context, 'wake' | 'transact'>>
): Context {
  return {
    wake: () => {},
    transact: work => parts.db.transaction().execute(work),
    ...parts,
    afterCommit: action => action(),
    memory: new Map(),
  }
}

export const today = (ctx: Context): Day => pragueDay(ctx.clock.now())

/**
 * Runs `work` in a transaction, or in the one that is already open. Use only
 * the context that it passes: the outer one hangs on the embedded database.
 * `work` may be rolled back and run again, so it changes nothing outside itself.
 */
export async function inTransaction<T>(
  ctx: Context,
  work: (ctx: Context) => Promise<T>
): Promise<T> {
  if (ctx.db.isTransaction) return work(ctx)
  const { result, actions } = await ctx.transact(async db => {
    const actions: (() => void)[] = []
    const afterCommit = (action: () => void): void => void actions.push(action)
    const wake: Context['wake'] = (job, lanes) =>
      afterCommit(() => ctx.wake(job, lanes))
    return { result: await work({ ...ctx, db, afterCommit, wake }), actions }
  })
  for (const action of actions) action()
  return result
}

const MEMORY_MS = 1000

/** Reads something that every request needs at most once a second. */
export async function remembered<T>(
  ctx: Context,
  key: string,
  read: (ctx: Context) => Promise<T>
): Promise<T> {
  const known = ctx.memory.get(key)
  if (known && known.until > performance.now()) return known.value as T
  const value = await read(ctx)
  ctx.memory.set(key, { until: performance.now() + MEMORY_MS, value, read })
  return value
}

/**
 * Reads the remembered values again before they lapse, so that the first
 * request after a pause does not have to. Returns the way to stop.
 */
export function keepRemembering(ctx: Context): () => void {
  async function renew(memo: Memo): Promise<void> {
    const until = performance.now() + MEMORY_MS
    Object.assign(memo, { until, value: await memo.read(ctx) })
  }
  const timer = setInterval(() => {
    // After a failure the value lapses, and the next request reports the cause.
    void Promise.allSettled([...ctx.memory.values()].map(renew))
  }, MEMORY_MS * 0.75)
  return () => clearInterval(timer)
}

/** Call after changing prices, rates, funds, models or settings. */
export function forget(ctx: Context): void {
  ctx.memory.clear()
  ctx.afterCommit(() => ctx.memory.clear())
}
