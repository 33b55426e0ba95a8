import { sql } from 'kysely'

import type { Mode } from '../config.ts'
import { readSetting, type Setting } from './settings.ts'
import type { Db } from './tables.ts'

const MODE: Setting<Mode | null> = { key: 'mode', initial: null }

/** Null for a database that no process has set up. It changes nothing. */
export async function modeOf(db: Db): Promise<Mode | null> {
  const { rows } =
    await sql`select from pg_tables where schemaname = current_schema and tablename = 'settings'`.execute(
      db
    )
  return rows.length > 0 ? readSetting(db, MODE) : null
}

/** Marks a new database as this mode's, and refuses one of the other mode. */
export async function claimDatabase(db: Db, mode: Mode): Promise<void> {
  await db
    .insertInto('settings')
    .values({ key: MODE.key, value: JSON.stringify(mode) })
    .onConflict(conflict => conflict.doNothing())
    .execute()
  const owner = await readSetting(db, MODE)
  if (owner !== mode)
    throw new Error(
      `This is a ${owner} database, and ${mode} does not open it.`
    )
}
