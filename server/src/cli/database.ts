import { type Context, createContext, systemClock } from '../context.ts'
import type { Connection } from '../db/connection.ts'
import { migrate } from '../db/migrate.ts'
import { claimDatabase, MODE } from '../db/mode.ts'
import { readSetting } from '../db/settings.ts'
import { sandboxConfig } from '../sandbox/config.ts'
import { movableClock } from '../sandbox/time.ts'
import { productionConfig } from './environment.ts'
import { createLogger } from './logger.ts'
import { dataFolder } from './places.ts'

/** PostgreSQL where `DATABASE_URL` is set, and otherwise the embedded database. */
export async function connect(): Promise<Connection> {
  const url = process.env.DATABASE_URL
  if (url) return (await import('../db/postgres.ts')).openPostgres(url)
  return (await import('../db/embedded.ts')).openEmbedded(dataFolder())
}

/** Runs a command on the database, with the clock and settings of its mode. */
export async function withDatabase<T>(
  work: (ctx: Context) => Promise<T>
): Promise<T> {
  const { db, close } = await connect()
  try {
    await migrate(db)
    const isSandbox =
      !process.env.DATABASE_URL || (await readSetting(db, MODE)) === 'sandbox'
    await claimDatabase(db, isSandbox ? 'sandbox' : 'production')
    const edges = isSandbox
      ? {
          clock: await movableClock(db),
          config: await sandboxConfig(db, () => 'http://localhost'),
        }
      : { clock: systemClock, config: productionConfig(process.env) }
    return await work(
      createContext({ db, log: createLogger('warn'), ...edges })
    )
  } finally {
    await close()
  }
}
