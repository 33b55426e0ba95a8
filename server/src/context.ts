import type { Day } from '@autoinvest/core/calendar/days'
import { pragueDay } from '@autoinvest/core/calendar/prague'
import type { Logger } from 'pino'

import type { Config } from './config.ts'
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

/** All that a service may reach. */
export interface Context {
  /** Inside `inTransaction`, the transaction. */
  db: Db
  clock: Clock
  config: Config
  log: Logger
  /** Asks the workers to run a job now, `lanes` at once. Its schedule is the fallback. */
  wake: (job: string, lanes?: number) => void
  /** Runs once the transaction has committed, or at once outside one. */
  afterCommit: (action: () => void) => void
  /** Values that this process keeps for a moment; see `remembered`. */
  memory: Map<string, { until: number; value: unknown }>
}

export function createContext(
  parts: Pick<Context, 'db' | 'clock' | 'config' | 'log'> &
    Partial<Pick<Context, 'wake'>>
): Context {
  return {
    wake: () => {},
    ...parts,
    afterCommit: action => action(),
    memory: new Map(),
  }
}

export const today = (ctx: Context): Day => pragueDay(ctx.clock.now())

/**
 * Runs `work` in a transaction, or in the one that is already open. Use only
 * the context that it passes: the outer one hangs on the embedded database.
 */
export async function inTransaction<T>(
  ctx: Context,
  work: (ctx: Context) => Promise<T>
): Promise<T> {
  if (ctx.db.isTransaction) return work(ctx)
  const actions: (() => void)[] = []
  const afterCommit = (action: () => void): void => void actions.push(action)
  const wake: Context['wake'] = (job, lanes) =>
    afterCommit(() => ctx.wake(job, lanes))
  const result = await ctx.db
    .transaction()
    .execute(db => work({ ...ctx, db, afterCommit, wake }))
  for (const action of actions) action()
  return result
}

const MEMORY_MS = 1000

/** Reads something that every request needs at most once a second. */
export async function remembered<T>(
  ctx: Context,
  key: string,
  read: () => Promise<T>
): Promise<T> {
  const known = ctx.memory.get(key)
  if (known && known.until > performance.now()) return known.value as T
  const value = await read()
  ctx.memory.set(key, { until: performance.now() + MEMORY_MS, value })
  return value
}

/** Call after changing prices, rates, funds, models or settings. */
export function forget(ctx: Context): void {
  ctx.memory.clear()
  ctx.afterCommit(() => ctx.memory.clear())
}
