import { spawnSync } from 'node:child_process'
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { afterAll, expect, test } from 'vitest'

import { gpc } from '../../../test/bank-files.ts'

const folder = mkdtempSync(join(tmpdir(), 'autoinvest-import-'))
afterAll(() => rmSync(folder, { recursive: true }))

function importing(kind: string, text: string, ...flags: string[]) {
  writeFileSync(join(folder, 'file'), text)
  return spawnSync(
    process.execPath,
    [join(import.meta.dirname, '../main.ts'), 'import', kind, 'file', ...flags],
    { encoding: 'utf8', env: { CALLER_DIR: folder, DATA_DIR: 'data' } }
  )
}

test("a dry run prints a statement's credits and opens no database", () => {
  const file = gpc([{ amount: 50_000, symbol: '0004815160' }, { amount: -100 }])
  expect(JSON.parse(importing('bank', file, '--dry-run', '--json').stdout)).toEqual({
    credits: [{ date: '2027-01-04', amount: '500.00', currency: 'CZK', variableSymbol: '4815160' }],
  })
  expect(readdirSync(folder)).toEqual(['file'])
})

const RATES = 'date;base;quote;rate\n31.1.2020;EUR;CZK;25,21'

test("a dry run prints rates with the file's columns", () => {
  expect(JSON.parse(importing('rates', RATES, '--dry-run', '--json').stdout)).toEqual({
    rows: [{ date: '2020-01-31', base: 'EUR', quote: 'CZK', rate: '25.21' }],
  })
})

test('a refusal names the line and exits 1', () => {
  const { status, stdout, stderr } = importing('rates', `${RATES}x`, '--dry-run')
  expect([status, stdout, stderr]).toEqual([1, '', expect.stringContaining('Line 2: "25,21x" is not a number')])
})

test('an import says what it stored', () => {
  expect(importing('rates', RATES).stdout).toBe('Read 1: 1 added.\n')
})
