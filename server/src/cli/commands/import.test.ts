import {
  mkdtempSync,
  openAsBlob,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { afterAll, expect, inject, test } from 'vitest'

import { gpc } from '../../../test/bank-files.ts'
import { runCommand } from '../../../test/command.ts'
import { openEmbedded } from '../../db/embedded.ts'

const folder = mkdtempSync(join(tmpdir(), 'autoinvest-import-'))
afterAll(() => rmSync(folder, { recursive: true }))

function importing(kind: string, text: string, ...flags: string[]) {
  writeFileSync(join(folder, 'file'), text)
  return runCommand(['import', kind, 'file', ...flags], {
    CALLER_DIR: folder,
    DATA_DIR: 'data',
  })
}

test("a dry run prints a statement's credits and opens no database", async () => {
  const file = gpc([{ amount: 50_000, symbol: '0004815160' }, { amount: -100 }])
  expect(
    JSON.parse((await importing('bank', file, '--dry-run', '--json')).stdout)
  ).toEqual({
    credits: [
      {
        date: '2027-01-04',
        amount: '500.00',
        currency: 'CZK',
        variableSymbol: '4815160',
      },
    ],
  })
  expect(readdirSync(folder)).toEqual(['file'])
})

const RATES = 'date;base;quote;rate\n31.1.2020;EUR;CZK;25,21'

test("a dry run prints rates with the file's columns", async () => {
  expect(
    JSON.parse((await importing('rates', RATES, '--dry-run', '--json')).stdout)
  ).toEqual({
    rows: [{ date: '2020-01-31', base: 'EUR', quote: 'CZK', rate: '25.21' }],
  })
})

test('a refusal names the line and exits 1', async () => {
  const { code, stdout, stderr } = await importing(
    'rates',
    `${RATES}x`,
    '--dry-run'
  )
  expect([code, stdout, stderr]).toEqual([
    1,
    '',
    expect.stringContaining('Line 2: "25,21x" is not a number'),
  ])
})

test('an import says what it stored, and where', async () => {
  const empty = await openAsBlob(inject('emptyDatabase'))
  await (await openEmbedded(join(folder, 'data'), empty)).close()
  expect(await importing('rates', RATES, '--sandbox')).toMatchObject({
    stdout: 'Read 1: 1 added.\n',
    stderr: `Database: sandbox (embedded, in ${join(folder, 'data')})\n`,
  })
})
