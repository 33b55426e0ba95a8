import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import type { TestProject } from 'vitest/node'

import { openEmbedded } from '../src/db/embedded.ts'
import { migrate } from '../src/db/migrate.ts'

/** Makes the migrated, empty database once, since loading it is several times quicker. */
export default async function setup(project: TestProject) {
  const folder = await mkdtemp(join(tmpdir(), 'autoinvest-empty-'))
  const connection = await openEmbedded(null)
  await migrate(connection.db)
  const file = join(folder, 'database.tgz')
  await writeFile(file, await (await connection.dump()).bytes())
  await connection.close()
  project.provide('emptyDatabase', file)
  return () => rm(folder, { recursive: true })
}
