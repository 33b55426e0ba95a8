import { afterAll, beforeAll, expect, test } from 'vitest'

import { atOnce } from '../../../../test/at-once.ts'
import { backOffice, saverWithGoal } from '../../../../test/back-office.ts'
import { type Postgres, startPostgres } from '../../../../test/postgres.ts'
import { startSandbox, type TestSandbox } from '../../../../test/sandbox.ts'

let postgres: Postgres
let box: TestSandbox
let staff: Awaited<ReturnType<typeof backOffice>>

beforeAll(async () => {
  postgres = await startPostgres()
  box = await startSandbox({ databaseUrl: postgres.url })
  staff = await backOffice(box)
})
afterAll(async () => {
  await box.close()
  await postgres.stop()
})

const succeeded = replies => replies.filter(reply => reply.status < 300)

test('one statement delivered 20 times at once pays once', async () => {
  const { symbol, value } = await saverWithGoal(box)
  const lines = [
    { amount: 50_000, symbol },
    { amount: 50_000, symbol },
  ]
  const reports = await atOnce(20, () => staff.statement(lines))
  expect(reports.filter(report => report.added > 0)).toHaveLength(1)
  expect(await value()).toBe('1000.00')
})

test('of many people assigning and returning one transfer, one succeeds', async () => {
  const { symbol } = await saverWithGoal(box)
  await staff.statement([{ amount: 50_000, symbol: '5' }])
  const [{ id }] = await staff.queued('5')
  const replies = await atOnce(10, index =>
    staff.post(`/staff/transfers/${id}/${index % 2 ? 'return' : 'assign'}`, {
      variableSymbol: symbol,
    })
  )
  expect(replies.map(reply => reply.status).sort()).toEqual([
    204,
    ...Array(9).fill(409),
  ])
})

test('a withdrawal ends up in one payment file or rejected, never both', async () => {
  const ids = await atOnce(6, async () => {
    const { symbol, withdraw } = await saverWithGoal(box)
    await staff.statement([{ amount: 50_000, symbol }])
    return (await withdraw({ all: true })).id
  })
  await box.advance(1)
  for (const id of ids) await staff.post(`/staff/withdrawals/${id}/approve`)

  const [files, rejections] = await Promise.all([
    atOnce(3, () => staff.post('/staff/payment-files')),
    atOnce(6, index =>
      staff.post(`/staff/withdrawals/${ids[index]}/reject`, { reason: 'No' })
    ),
  ])
  expect([...files, ...rejections].every(reply => reply.status < 500)).toBe(
    true
  )
  let content = ''
  for (const { body } of succeeded(files)) {
    content += (await staff.get(`/staff/payment-files/${body.id}/content`)).body
  }
  const timesFiled = ids.map(
    id => content.split(`<InstrId>${id.replaceAll('-', '')}`).length - 1
  )
  expect(timesFiled).toEqual(
    rejections.map(reply => (reply.status === 204 ? 0 : 1))
  )
})
