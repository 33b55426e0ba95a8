import { existsSync, openAsBlob } from 'node:fs'
import { mkdir, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { sql } from 'kysely'

import { dumpPostgres, loadPostgres } from '../../db/dump.ts'
import { openEmbedded } from '../../db/embedded.ts'
import { openPostgres } from '../../db/postgres.ts'
import { HALTED } from '../../features/market/trading.ts'
import { dataFolder, typedPath } from '../places.ts'

const OWNER_ONLY = 0o600

/** Payouts made since the backup would otherwise be made again. */
const HALT = `
  with halt as (
    insert into settings values ('${HALTED.key}', 'true')
    on conflict (key) do update set value = 'true'
  )
  insert into audit_trail (action, subject, detail, at)
  values ('system.restore', 'database', '{}', '${new Date().toISOString()}')`

async function dumpEmbedded(file: string): Promise<void> {
  if (!existsSync(join(dataFolder(), 'postgres')))
    throw new Error(
      `DATABASE_URL is not set, and there is no database in ${dataFolder()}.`
    )
  const { dump, close } = await openEmbedded(dataFolder())
  await writeFile(file, (await dump().finally(close)).stream())
}

export async function backup(typed?: string): Promise<void> {
  const url = process.env.DATABASE_URL
  const stamp = new Date().toISOString().replace(/[-:]|\.\d+/g, '')
  const file = typedPath(typed ?? `autoinvest-${stamp}.backup`)
  if (existsSync(file)) throw new Error(`${file} exists already.`)
  // Under its final name only when whole, so that half a backup is never trusted.
  const part = `${file}.part`
  await writeFile(part, '', { mode: OWNER_ONLY })
  try {
    await (url ? dumpPostgres(url, part) : dumpEmbedded(part))
    await rename(part, file)
  } finally {
    await rm(part, { force: true })
  }
  console.log(`Backed up to ${file}`)
}

async function restorePostgres(url: string, file: string): Promise<void> {
  const { db, close } = openPostgres(url)
  const { rows } = await sql`select from pg_tables where schemaname = 'public'`
    .execute(db)
    .finally(close)
  if (rows.length > 0)
    throw new Error(
      'That database has tables in it. Create an empty one and name it in DATABASE_URL.'
    )
  await loadPostgres(url, file, HALT)
}

async function restoreEmbedded(file: string): Promise<void> {
  const [folder, draft] = [dataFolder(), `${dataFolder()}.restoring`]
  if (existsSync(join(folder, 'postgres')))
    throw new Error(
      `${folder} holds a database. Move it away, or name another folder in DATA_DIR.`
    )
  await rm(draft, { recursive: true, force: true })
  try {
    const { db, close } = await openEmbedded(
      draft,
      await openAsBlob(file)
    ).catch(cause => {
      throw new Error(`${file} is not a backup of the embedded database.`, {
        cause,
      })
    })
    await sql.raw(HALT).execute(db).finally(close)
    await mkdir(folder, { recursive: true })
    await rename(join(draft, 'postgres'), join(folder, 'postgres'))
  } finally {
    await rm(draft, { recursive: true, force: true })
  }
}

export async function restore(typed: string): Promise<void> {
  const [url, file] = [process.env.DATABASE_URL, typedPath(typed)]
  if (!existsSync(file)) throw new Error(`${file} does not exist.`)
  await (url ? restorePostgres(url, file) : restoreEmbedded(file))
  console.log(
    'Restored, with trading and payouts halted. Compare the open withdrawals with the bank, then resume on the Today page of the staff console.'
  )
}
