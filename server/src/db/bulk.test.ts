import { sql } from 'kysely'
import { afterAll, expect, test } from 'vitest'

import { given, twoAtOnce } from './bulk.ts'
import { openEmbedded } from './embedded.ts'
import { bulkId } from './ids.ts'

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

test('arrays keep their rows, and an average can be read', async () => {
  const lists = [ODD, [], ['x'], ['null']]
  const table = given(
    {
      at: ['int', at => at],
      notes: ['text[]', at => lists[at]],
      amounts: ['bigint[]', at => lists[at].map(() => -(2n ** 62n))],
    },
    [...lists.keys()]
  )

  const { rows } = await sql`
    select notes, amounts, round(avg(at) over (), 1) as mean from ${table}`.execute(
    db
  )

  expect(rows).toEqual(
    lists.map(notes => ({
      notes,
      amounts: notes.map(() => -(2n ** 62n)),
      mean: '1.5',
    }))
  )
})

test('ids that come in runs keep their rows', async () => {
  const [a, b] = [bulkId(), bulkId()]
  const ids = [a, a, a, b, b, b, a, a]
  const table = given({ at: ['int', at => at], id: ['uuid', at => ids[at]] }, [
    ...ids.keys(),
  ])

  const { rows } = await sql`select id from ${table} order by at`.execute(db)

  expect(rows.map(row => row.id)).toEqual(ids)
})

test('a failed batch stops the rest, once the one under way has ended', async () => {
  const ended = []

  const all = twoAtOnce([1, 2, 3], async batch => {
    if (batch === 1) throw new Error('refused')
    await sql`select 1`.execute(db)
    ended.push(batch)
  })

  await expect(all).rejects.toThrow('refused')
  expect(ended).toEqual([2])
})
