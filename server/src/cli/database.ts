import { type Context, createContext, systemClock } from '../context.ts'
import type { Connection } from '../db/connection.ts'
import { migrate } from '../db/migrate.ts'
import { claimDatabase, modeOf } from '../db/mode.ts'
import { sandboxConfig } from '../sandbox/config.ts'
import { movableClock } from '../sandbox/time.ts'
import {
  announce,
  type Database,
  existingDatabase,
  nameOf,
  refuseUnlessMeant,
} from './chosen-database.ts'
import { productionConfig } from './environment.ts'
import { createLogger } from './logger.ts'

export async function connect(database: Database): Promise<Connection> {
  return 'url' in database
    ? (await import('../db/postgres.ts')).openPostgres(database.url)
    : (await import('../db/embedded.ts')).openEmbedded(database.folder)
}

/**
 * Runs a command on the database, with the clock and settings of its mode. Only
 * one that `setsUp` takes an empty database, where any check would pass.
 */
export async function withDatabase<T>(
  work: (ctx: Context) => Promise<T>,
  { setsUp = false } = {}
): Promise<T> {
  const database = existingDatabase()
  const { db, close } = await connect(database)
  try {
    const found = await modeOf(db)
    if (!found && !setsUp)
      throw new Error(
        `There is nothing of ours in ${nameOf(database)}. Check DATABASE_URL. \`autoinvest serve\` sets up a new database.`
      )
    const mode = found ?? ('url' in database ? 'production' : 'sandbox')
    refuseUnlessMeant(mode)
    announce(database, mode)
    await migrate(db, console.error)
    await claimDatabase(db, mode)
    const edges =
      mode === 'sandbox'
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
