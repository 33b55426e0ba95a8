import type { Mode } from '../config.ts'
import { readSetting, type Setting } from './settings.ts'
import type { Db } from './tables.ts'

export const MODE: Setting<Mode | null> = { key: 'mode', initial: null }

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
