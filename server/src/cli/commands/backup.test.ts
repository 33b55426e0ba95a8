import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { program } from 'commander'
import { afterAll, expect, it, vi } from 'vitest'

import { openEmbedded } from '../../db/embedded.ts'
import { migrate } from '../../db/migrate.ts'
import { claimDatabase } from '../../db/mode.ts'
import { readSetting, writeSetting } from '../../db/settings.ts'
import { DRIFT_THRESHOLD, HALTED } from '../../features/market/trading.ts'
import {
  readRestore,
  RESTORE,
} from '../../features/office/reconciliation/restore.ts'
import { backup, restore } from './backup.ts'
import { reconcile } from './reconcile.ts'

const folder = await mkdtemp(join(tmpdir(), 'autoinvest-backup-'))
afterAll(async () => {
  program.setOptionValue('sandbox', undefined)
  process.exitCode = undefined
  vi.unstubAllEnvs()
  vi.restoreAllMocks()
  await rm(folder, { recursive: true })
})
const at = (name: string) => join(folder, name)

it('restores the embedded database halted, and overwrites nothing', async () => {
  const log = vi.spyOn(console, 'log').mockReturnValue()
  vi.spyOn(console, 'error').mockReturnValue()
  vi.stubEnv('DATABASE_URL', '')
  vi.stubEnv('DATA_DIR', at('first'))
  await expect(backup(at('copy'))).rejects.toThrow('no sandbox')
  const first = await openEmbedded(at('first'))
  await migrate(first.db)
  await claimDatabase(first.db, 'sandbox')
  await writeSetting(first.db, DRIFT_THRESHOLD, '0.03')
  await first.close()

  await expect(backup(at('copy'))).rejects.toThrow('add --sandbox')
  await expect(restore(at('first'))).rejects.toThrow('add --sandbox')
  program.setOptionValue('sandbox', true)
  await backup(at('copy'))
  expect((await stat(at('copy'))).mode & 0o777).toBe(0o600)
  await expect(backup(at('copy'))).rejects.toThrow('exists already')
  await expect(restore(at('copy'))).rejects.toThrow('holds a database')

  vi.stubEnv('DATA_DIR', at('second'))
  await writeFile(at('notes'), 'not a backup')
  await expect(restore(at('notes'))).rejects.toThrow('is not a backup')
  await restore(at('copy'))
  const { db, close } = await openEmbedded(at('second'))
  expect(await readSetting(db, DRIFT_THRESHOLD)).toBe('0.03')
  expect(await readSetting(db, HALTED)).toBe(true)
  expect(await readRestore(db)).toMatchObject({
    holding: true,
    wasHalted: false,
  })
  await writeSetting(db, RESTORE, null)
  await close()

  await expect(restore()).rejects.toThrow('Name a backup file')
  await restore(undefined, { recovered: true })
  await reconcile({ json: true })
  expect(process.exitCode).toBe(1)
  expect(JSON.parse(log.mock.lastCall![0]).differences).toMatchObject([
    { kind: 'restore' },
  ])
})
