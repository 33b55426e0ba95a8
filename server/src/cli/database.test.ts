import { mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { afterAll, expect, it } from 'vitest'

import { runCommand } from '../../test/command.ts'

const folder = mkdtempSync(join(tmpdir(), 'autoinvest-database-'))
afterAll(() => rmSync(folder, { recursive: true }))

it('works on no database that it was not told of, and makes no sandbox', async () => {
  const [plain, named] = await Promise.all([
    runCommand(['verify']),
    runCommand(['staff', 'add', 'jana@example.com', '--sandbox'], {
      DATA_DIR: join(folder, 'data'),
    }),
  ])
  expect([plain.code, named.code]).toEqual([1, 1])
  expect(plain.stderr).toMatch(/DATABASE_URL is not set.*--sandbox/)
  expect(named.stderr).toContain('there is no sandbox in')
  expect(readdirSync(folder)).toEqual([])
})
