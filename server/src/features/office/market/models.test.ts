import { addDays } from '@autoinvest/core/calendar/days'
import { WHOLE } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'
import { expect, onTestFinished, test } from 'vitest'

import { draft, ISIN, useDealer } from '../../../../test/dealer.ts'
import { fund, makeGoal } from '../../../../test/funded-goal.ts'
import { startSandbox } from '../../../../test/sandbox.ts'
import { forget, today } from '../../../context.ts'
import { formerCosts } from '../../../db/migrations/0014-market-checks.ts'
import { flatMarket } from '../../../sandbox/market-source.ts'
import { dryRunRange } from './dry-run.ts'

const { postgres, box, staff, invested, together, audited } = useDealer()

test('a model totals exactly 100 % of approved funds, and is never backdated', async () => {
  const refusal = async body =>
    (await staff.post('/staff/models', body)).body.message
  expect(await refusal(draft(2, { SXR8: '60', VGEA: '39,9999' }))).toContain(
    'total 99.9999 %'
  )
  expect(await refusal(draft(2, { SXR8: '100', VGEA: '0' }))).toContain(
    'has no weight'
  )
  expect(await refusal(draft(2, { XX0000000000: '100' }))).toContain(
    'not in the list of funds'
  )
  expect(
    await refusal(draft(2, { SXR8: '100' }, { family: 'sustainable' }))
  ).toContain('not sustainable')
  expect(
    await refusal(
      draft(2, { SXR8: '100' }, { validFrom: addDays(today(box.ctx), -1) })
    )
  ).toContain('backdated')
  await staff.post(`/staff/funds/${ISIN.IUSN}/approval`, {
    approved: false,
    reason: 'Delisted',
  })
  expect(await refusal(draft(2, { IUSN: '100' }))).toContain('not approved')
  await expect(
    box.ctx.db.updateTable('models').set({ version: 9 }).execute()
  ).rejects.toThrow()
})

test('a fund that loses approval is no longer bought, and gets a proposal whose dry run is what the daily run then trades', async () => {
  const goal = await invested(10_000, { riskLevel: 4 })
  for (const amount of [20_000, 0]) {
    const other = await makeGoal(box, goal.client, { riskLevel: 4 })
    if (amount) await fund(box, other, amount)
  }
  const unapprove = who =>
    who.post(`/staff/funds/${ISIN.IS3N}/approval`, {
      approved: false,
      reason: 'No longer registered',
    })
  expect(await together(unapprove)).toEqual([200, 409])
  await box.advance(1)
  const bought = async () =>
    (await staff.get('/staff/custody')).body.funds.find(
      ({ isin }) => isin === ISIN.IS3N
    )
  // The first saver's 840 Kč, and the house's rest of the one whole unit.
  expect((await bought()).valueCzk).toBe('1000.00')
  const { items: tickets } = (await staff.get('/staff/tickets')).body
  expect(tickets.filter(({ isin }) => isin === ISIN.IS3N)).toMatchObject([
    { units: '1' },
  ])
  const listed = async () =>
    (await staff.get('/staff/today')).body.prices.map(({ code }) => code)
  expect(await listed()).toContain(ISIN.IS3N)
  const slot = (await staff.get('/staff/models')).body.items[3]
  expect(slot.unfit).toEqual([ISIN.IS3N])
  const percents = Object.fromEntries(
    slot.proposal.map(({ isin, weight }) => [isin, (weight * 100).toFixed(4)])
  )
  const { body: tried } = await staff.post(
    '/staff/models/dry-run',
    draft(4, percents)
  )
  expect(tried).toEqual({
    goals: 3,
    affected: 2,
    nextCursor: null,
    funds: [
      { isin: ISIN.IS3N, soldCzk: '840.00', boughtCzk: '0.00' },
      { isin: ISIN.AYEM, soldCzk: '0.00', boughtCzk: '2520.00' },
    ],
  })

  expect(
    await together(who =>
      who.post('/staff/models', draft(4, percents, { replaces: 1 }))
    )
  ).toEqual([201, 409])
  expect(
    (await staff.post('/staff/models', draft(4, percents))).body
  ).toMatchObject({ version: 2, added: false })
  await box.advance(2)
  expect(await bought()).toBeUndefined()
  expect(await listed()).not.toContain(ISIN.IS3N)
  expect((await goal.holding('AYEM')).valueCzk).toBe('840.00')
  expect((await goal.read('/decisions')).items).toMatchObject([
    { title: 'Updated choice of funds' },
  ])
})

test('a dry run in ranges sees each goal once', async () => {
  const allBonds = {
    family: 'classic' as const,
    riskLevel: 4,
    weights: [{ isin: ISIN.EUNA, weight: WHOLE }],
  }
  const first = await dryRunRange(box.ctx, allBonds, null, 2)
  const second = await dryRunRange(box.ctx, allBonds, first.nextCursor, 2)
  expect([first.goals, second.goals, second.nextCursor]).toEqual([2, 1, null])
  expect(first.funds.find(traded => traded.isin === ISIN.EUNA)?.boughtCzk).toBe(
    '30000.00'
  )
})

test('a model dated ahead changes nothing before its day', async () => {
  const goal = await invested(1000, { riskLevel: 5 })
  await staff.post(
    '/staff/models',
    draft(5, { SXR8: '100 %' }, { validFrom: addDays(today(box.ctx), 1) })
  )
  await box.advance(1)
  expect((await goal.read('/decisions')).items).toEqual([])
  await box.advance(2)
  expect((await goal.read()).holdings).toMatchObject([
    { isin: ISIN.SXR8, weight: '1' },
  ])
})

test('a scheduled version is called off only knowingly', async () => {
  const from = days => ({ validFrom: addDays(today(box.ctx), days) })
  const publish = (ticker, rest) =>
    staff.post('/staff/models', draft(2, { [ticker]: '100' }, rest))
  await publish('EUNA', from(10))
  expect((await publish('VGEA', from(20))).status).toBe(201)
  expect((await publish('SXR8', from(15))).body.message).toContain(
    'call off version 3'
  )
  await publish('SXR8', { ...from(15), callsOffScheduled: true })
  const { versions } = (await staff.get('/staff/models')).body.items[1]
  expect(versions.map(model => model.calledOff)).toEqual([
    false,
    true,
    false,
    false,
  ])
  const [entry] = (await staff.get('/staff/audit?q=model.publish')).body.items
  expect(entry.detail.calledOff).toEqual([3])
})

test("an edit of a fund's cost leaves the days before it alone, also one made before the upgrade", async () => {
  const { client } = await invested(1_000_000, { riskLevel: 5 })
  const costs = async () =>
    (await client.get('/yearly-summaries/2027')).body.costs.funds.amountCzk
  expect(await costs()).toBe('1.91')
  for (const terPercent of ['2', '0,365'])
    await staff.patch(`/staff/funds/${ISIN.SXR8}`, { terPercent })
  expect(await costs()).toBe('1.91')
  await box.advance(1)
  expect(await costs()).toBe('11.91')
  for (const statement of ['drop table former_costs', ...formerCosts])
    await sql.raw(statement).execute(box.ctx.db)
  forget(box.ctx)
  expect(await costs()).toBe('11.91')
})

test('an edit that makes another fund the cheapest is proposed, and every action is audited', async () => {
  const { body } = await staff.patch(`/staff/funds/${ISIN.SUA0}`, {
    terPercent: '0,05',
  })
  expect(body.items.find(({ ticker }) => ticker === 'SUA0')).toMatchObject({
    ter: '0.0005',
    sustainable: true,
  })
  const slot = (await staff.get('/staff/models')).body.items[2]
  expect(slot.proposal.map(({ isin }) => isin)).toContain(ISIN.SUA0)
  expect(await audited()).toEqual(
    expect.arrayContaining([
      'fund.edit',
      'fund.unapprove',
      'model.dry-run',
      'model.publish',
    ])
  )
})

test('an empty system gets the built-in funds unapproved, proposals once they are approved, and its first models', async () => {
  const market = { ...flatMarket(), funds: [], models: [] }
  const empty = await startSandbox({
    market,
    databaseUrl: await postgres.createDatabase('empty'),
  })
  onTestFinished(() => empty.close())
  const first = await empty.staff()
  const proposals = async () =>
    (await first.get('/staff/models')).body.items.filter(slot => slot.proposal)
  const { body: funds } = await first.post('/staff/funds/standard')
  expect([funds.items.length, await proposals()]).toEqual([17, []])
  for (const { isin } of funds.items.filter(fund => !fund.sustainable))
    await first.post(`/staff/funds/${isin}/approval`, {
      approved: true,
      reason: 'Registered',
    })
  expect((await proposals()).map(slot => slot.family)).toEqual(
    new Array(5).fill('classic')
  )

  const file = `family,riskLevel,isin,weight\nclassic,1,${ISIN.EUNL},1\nclassic,5,${ISIN.EUNL},1`
  const imported = await first.post('/staff/imports/models', file, {
    'content-type': 'text/csv',
  })
  expect(imported.body).toMatchObject({ added: 1, queued: 1 })
  expect(
    (await first.get('/staff/audit?q=model.publish')).body.items
  ).toMatchObject([
    { subject: 'classic/5', detail: { weights: [{ weight: '1' }] } },
  ])

  // A goal may choose a model that is newer than a day which it has yet to go through.
  const saver = await empty.client()
  const goals = []
  for (const riskLevel of [3, 4]) {
    await first.post('/staff/models', draft(riskLevel, { EUNL: '100' }))
    goals.push(await makeGoal(empty, saver, { riskLevel }))
    await fund(empty, goals.at(-1), 1000)
    await empty.play('advance', { minutes: 12 * 60 })
  }
  await empty.advance(1)
  for (const { id } of goals)
    expect((await saver.get(`/goals/${id}`)).body.cashCzk).toBe('0.00')

  // With a colleague, even a first version waits.
  await empty.staff('operator')
  const second = await first.post(
    '/staff/imports/models',
    `family,riskLevel,isin,weight\nclassic,2,${ISIN.EUNA},1`,
    { 'content-type': 'text/csv' }
  )
  expect(second.body).toMatchObject({ added: 0, queued: 1 })
})
