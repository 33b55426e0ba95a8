import { existsSync, openAsBlob } from 'node:fs'
import { mkdir, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { sql } from 'kysely'

import type { Mode } from '../../config.ts'
import { dumpPostgres, loadPostgres } from '../../db/dump.ts'
import { openEmbedded } from '../../db/embedded.ts'
import { modeOf } from '../../db/mode.ts'
import { openPostgres } from '../../db/postgres.ts'
import {
  announce,
  chosenDatabase,
  type Database,
  existingDatabase,
  holdsDatabase,
  nameOf,
  refuseUnlessMeant,
  sandboxAsked,
} from '../chosen-database.ts'
import { withDatabase } from '../database.ts'
import { markRestored } from '../mark-restored.ts'
import { typedPath } from '../places.ts'

const OWNER_ONLY = 0o600

function requireSandboxAsked(): void {
  if (!sandboxAsked())
    throw new Error(
      'This is a sandbox, not production. Name the production database in DATABASE_URL, or add --sandbox if you mean the sandbox.'
    )
}

async function dumpEmbedded(folder: string, file: string): Promise<void> {
  const { dump, close } = await openEmbedded(folder)
  await writeFile(file, (await dump().finally(close)).stream(), { flush: true })
}

/** A copy of the wrong database is found out only on the day that it is needed. */
async function checkSource(database: Database): Promise<void> {
  let mode: Mode | null = 'sandbox'
  if ('url' in database) {
    const { db, close } = openPostgres(database.url)
    mode = await modeOf(db).finally(close)
  }
  if (!mode)
    throw new Error(
      `There is nothing of ours to back up in ${nameOf(database)}.`
    )
  if (mode === 'sandbox') requireSandboxAsked()
  refuseUnlessMeant(mode)
  announce(database, mode)
}

export async function backup(typed?: string): Promise<void> {
  const database = existingDatabase()
  await checkSource(database)
  const stamp = new Date().toISOString().replace(/[-:]|\.\d+/g, '')
  const file = typedPath(typed ?? `autoinvest-${stamp}.backup`)
  if (existsSync(file)) throw new Error(`${file} exists already.`)
  // Under its final name only when whole, so that half a backup is never trusted.
  const part = `${file}.part`
  await writeFile(part, '', { mode: OWNER_ONLY })
  try {
    await ('url' in database
      ? dumpPostgres(database.url, part)
      : dumpEmbedded(database.folder, part))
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
  await loadPostgres(url, file, markRestored())
  const restored = openPostgres(url)
  announce({ url }, (await modeOf(restored.db).finally(restored.close))!)
}

async function restoreEmbedded(folder: string, file: string): Promise<void> {
  requireSandboxAsked()
  const draft = `${folder}.restoring`
  if (holdsDatabase(folder))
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
    await sql.raw(markRestored()).execute(db).finally(close)
    await mkdir(folder, { recursive: true })
    await rename(join(draft, 'postgres'), join(folder, 'postgres'))
    announce({ folder }, 'sandbox')
  } finally {
    await rm(draft, { recursive: true, force: true })
  }
}

async function load(typed: string): Promise<void> {
  const [database, file] = [chosenDatabase(), typedPath(typed)]
  if (!existsSync(file)) throw new Error(`${file} does not exist.`)
  await ('url' in database
    ? restorePostgres(database.url, file)
    : restoreEmbedded(database.folder, file))
}

export async function restore(
  typed?: string,
  { recovered = false } = {}
): Promise<void> {
  if (recovered === (typed !== undefined))
    throw new Error('Name a backup file, or say --recovered, but not both.')
  await (typed === undefined
    ? withDatabase(({ db }) => sql.raw(markRestored()).execute(db))
    : load(typed))
  console.log(
    'Restored, with trading and payouts halted. Import the prices and statements since the backup, and resume on the Today page. The Reconciliation page says what payments still wait for.'
  )
}
