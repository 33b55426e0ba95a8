import { sql } from 'kysely'
import { afterAll, expect, test } from 'vitest'

import { given } from './bulk.ts'
import { openEmbedded } from './embedded.ts'

const { db, close } = await openEmbedded(null)
afterAll(close)

const ODD = ['NULL', '', 'a"b\\c', '{x,y}', "'); drop", ' ž ', null]

test.each([
  ['no rows', []],
  ['one row', [[null, 'x']]],
  ['equal rows', Array(3).fill([5n, 'NULL'])],
  ['a column of nulls', [1n, 2n].map(amount => [amount, null])],
  ['odd texts', ODD.map((text, at) => [at % 2 ? null : -7n, text])],
  ...ODD.map(text => [`a shared ${text}`, [1n, 2n].map(n => [n, text])]),
])('%s reach the database unchanged', async (_, cells) => {
  const table = given(
    { amount: ['bigint', row => row[0]], note: ['text', row => row[1]] },
    cells
  )

  const { rows } = await sql`select * from ${table}`.execute(db)

  expect(rows.map(Object.values)).toEqual(cells)
})
