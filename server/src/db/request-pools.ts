import pg from 'pg'

import type { Connection } from './connection.ts'
import { openPostgres } from './postgres.ts'
import type { Db } from './tables.ts'

/** Runs `work` in a new transaction, perhaps again after a rollback. */
export type Transact = <T>(work: (db: Db) => Promise<T>) => Promise<T>

const BRIEF_WAIT_MS = 30
const LONGEST_WAIT_MS = 5000
const LOCK_NOT_AVAILABLE = '55P03'

const metLock = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE

/** Whether a query gave up waiting for a locked row or a free connection. */
export const gaveUpWaiting = (error: Error): boolean =>
  metLock(error) || error.message === 'timeout exceeded when trying to connect'

/**
 * The API's connections. Reads have a pool of their own. A transaction that
 * meets a locked row starts again in a small third pool, so that savers who
 * wait for a long job never use up the connections of those who do not.
 */
export function openRequestPools(
  url: string
): Connection & { transact: Transact } {
  const reads = openPostgres(url, { max: 6, lock_timeout: LONGEST_WAIT_MS })
  const writes = openPostgres(url, { max: 8, lock_timeout: BRIEF_WAIT_MS })
  const waits = openPostgres(url, { max: 3, lock_timeout: LONGEST_WAIT_MS })
  return {
    ...reads,
    transact: work =>
      writes.db
        .transaction()
        .execute(work)
        .catch((error: unknown) => {
          if (!metLock(error)) throw error
          return waits.db.transaction().execute(work)
        }),
    async close() {
      await Promise.all([reads, writes, waits].map(pool => pool.close()))
    },
  }
}
