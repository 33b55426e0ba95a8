import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { program } from 'commander'
import pg from 'pg'

import type { Mode } from '../config.ts'
import { dataFolder } from './places.ts'

/** PostgreSQL, or the folder of the sandbox's embedded database. */
export type Database = { url: string } | { folder: string }

export const sandboxAsked = (): boolean => program.opts().sandbox === true

/** Where `sandbox` keeps its data. */
export const sandboxDatabase = (): Database =>
  process.env.DATABASE_URL
    ? { url: process.env.DATABASE_URL }
    : { folder: dataFolder() }

/** Without the user, the password and the options, which may hold secrets. */
export function nameOf(database: Database): string {
  if ('folder' in database) return `embedded, in ${database.folder}`
  const { host, port, database: name } = new pg.Client(database.url)
  return `PostgreSQL, ${name} at ${host}:${port}`
}

/** On standard error, as standard output may be JSON. */
export function announce(database: Database, mode: Mode): void {
  console.error(`Database: ${mode} (${nameOf(database)})`)
}

/** A shell that lacks `DATABASE_URL` must not work on a sandbox unawares. */
export function chosenDatabase(): Database {
  const { DATABASE_URL, DATA_DIR } = process.env
  if (DATABASE_URL || DATA_DIR || sandboxAsked()) return sandboxDatabase()
  throw new Error(
    'DATABASE_URL is not set. Set it to work on production, or add --sandbox to work on the sandbox.'
  )
}

export const holdsDatabase = (folder: string): boolean =>
  existsSync(join(folder, 'postgres'))

/** The chosen database, for a command that must not make a sandbox. */
export function existingDatabase(): Database {
  const database = chosenDatabase()
  if ('url' in database || holdsDatabase(database.folder)) return database
  throw new Error(
    `DATABASE_URL is not set, and there is no sandbox in ${database.folder}. \`autoinvest sandbox\` makes one.`
  )
}

/** What was meant as a trial must not reach real money. */
export function refuseUnlessMeant(mode: Mode): void {
  if (mode === 'production' && sandboxAsked())
    throw new Error(
      '--sandbox was given, but DATABASE_URL does not name a sandbox. Unset it to use the embedded one.'
    )
}
