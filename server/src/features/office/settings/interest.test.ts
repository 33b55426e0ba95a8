import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { fileOf, pagesOf, withdraw } from '../../../../test/activity.ts'
import { fund } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { checkBooks, verifyBooks } from '../../books/verify.ts'
import { applyImport } from '../imports/service.ts'

// The tests follow one saver through a leap year's February, in order.
const box = useSandbox({ now: '2028-02-01T08:00:00Z' })
const RATES = '/staff/settings/interest-rates'
let client, goal

const read = async path => (await client.get(path)).body
const bytesOf = (...rows) => Buffer.from(['date;rate', ...rows].join('\n'))

test('a crown share is whole tenths, and 0 unless asked for', async () => {
  client = await box.client()
  const create = crownShare =>
    client.post('/goals', { name: 'Rezerva', type: 'reserve', crownShare })
  for (const wrong of [0.85, 80, -0.1, '', 'half'])
    expect((await create(wrong)).body.message).toContain('steps of a tenth')
  expect((await create(undefined)).body.crownShare).toBe('0')
  goal = (await create('1')).body
  expect(
    (await client.post('/goals/preview', { type: 'reserve', crownShare: 0.8 }))
      .body
  ).toMatchObject({
    badYearShare: '0.06',
    recommendation: { crownShare: '0.8', leastCrownShare: '0' },
  })
})

test('interest accrues through a change of rate, and a quiet goal is not written for it', async () => {
  await box.play('interest', { rate: 0.0365 })
  await (
    await box.staff()
  ).post(RATES, { validFrom: '2028-02-20', rate: '0.073' })
  await fund(box, goal, 100_000)
  await box.advance(10)
  const { valuedOn } = await box.ctx.db
    .selectFrom('books')
    .select('valuedOn')
    .where('goalId', '=', goal.id)
    .executeTakeFirstOrThrow()
  expect(valuedOn <= '2028-02-01').toBe(true)
  expect(await read(`/goals/${goal.id}`)).toMatchObject({
    valueCzk: '100000.00',
    accruedInterestCzk: '100.00',
  })
  await box.advance(24)
  expect(await read('/dashboard')).toMatchObject({
    netDepositsCzk: '100000.00',
    gainCzk: '390.00',
  })
})

test('it shows with its working in the timeline, the month, the CSV and the documents', async () => {
  const { items } = await read('/transactions?type=interest')
  expect(items).toMatchObject([{ date: '2028-02-29', signedCzk: '390.00' }])
  expect((await read(`/transactions/${items[0].id}`)).interest).toEqual({
    month: '2028-02',
    averageValueCzk: '100000.00',
    carriedCzk: null,
    rate: '0.049086',
    days: 29,
  })
  const [, february] = (await read('/transactions/months')).months
  expect(february).toMatchObject({
    paidInCzk: '100000.00',
    interestCzk: '390.00',
    marketCzk: '0.00',
    closingCzk: '100390.00',
  })
  expect(await read('/transactions/export.csv')).toContain(
    '2028-02-29,Interest,Rezerva,390.00'
  )
  const summary = await read('/yearly-summaries/2028')
  expect(summary.interestCzk).toBe('390.00')
  for (const document of [february.statement, summary])
    expect((await pagesOf(await fileOf(client, document))).join()).toMatch(
      /(Interest|Úrok)[^]*390[.,]00/
    )
})

test.each([
  `update books set interest_accrued = interest_accrued + 1 where cash > 0`,
  `update books set interest_accrued = interest_accrued + 1, interest_carried = interest_carried + 1 where cash > 0`,
  `update books set crown_days = crown_days + 1, interest_accrued = interest_accrued + 73000, interest_days = 1 + interest_days where cash > 0`,
  `update goal_months set interest = interest + 1`,
  `update movements set reason = (reason::jsonb || '{"rate": "0.05"}')::json where type = 'interest'`,
])('verify finds: %s', async fault => {
  expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
  const planted = await box.ctx.db.startTransaction().execute()
  try {
    await sql.raw(fault).execute(planted)
    expect((await checkBooks(planted)).differences.join()).toContain('interest')
  } finally {
    await planted.rollback().execute()
  }
})

test('"all" pays the last days’ interest too, and says so', async () => {
  const { id } = await withdraw(client, goal, 'all')
  await box.advance(1)
  // 100,390 at 7.3 % from 1 to 5 March.
  expect(await read(`/transactions/${id}`)).toMatchObject({
    amountCzk: '100490.39',
    explanation: expect.stringMatching(/added the interest.*100\.39/),
  })
})

test('a rate is never backdated, by staff or by a file, and waits for a colleague', async () => {
  const admin = await box.staff()
  const rates = async () =>
    (await admin.get('/staff/settings')).body.interestRates.map(
      ({ validFrom, rate }) => `${validFrom} ${rate}`
    )
  expect(
    (await admin.post(RATES, { validFrom: '2028-03-06', rate: '0.01' })).body
      .code
  ).toBe('backdated')
  const imported = (...rows) =>
    applyImport(
      box.ctx,
      { kind: 'interest', bytes: bytesOf(...rows), locale: 'en' },
      null
    )
  expect(await imported('1.1.2028;0,01')).toMatchObject({
    added: 0,
    ignored: 1,
  })
  expect(await imported('1.4.2028;0,02', '1.3.2028;2,5 %')).toMatchObject({
    added: 2,
    warnings: [expect.stringContaining('only from 2028-03-07')],
  })
  await expect(imported('1.5.2028;3,5')).rejects.toThrow(
    'not between 0 and 20 %'
  )
  await admin.delete(`${RATES}/2028-04-01`)
  expect((await rates())[0]).toBe('2028-03-07 0.025')

  const colleague = await box.staff('admin')
  const upload = await admin.post(
    '/staff/imports/interest',
    bytesOf('1.5.2028;0,03'),
    { 'content-type': 'text/csv' }
  )
  expect(upload.body.message).toContain('needs a colleague')
  const { status, body } = await admin.post(RATES, {
    validFrom: '2028-05-01',
    rate: '0.03',
  })
  expect([status, (await rates())[0]]).toEqual([202, '2028-03-07 0.025'])
  await colleague.post(`/staff/proposals/${body.proposalId}/approve`, {})
  expect((await rates())[0]).toBe('2028-05-01 0.03')
})
