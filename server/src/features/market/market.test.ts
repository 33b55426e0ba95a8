import { addDays } from '@autoinvest/core/calendar/days'
import { parsePrice, PRICE_ONE, WHOLE } from '@autoinvest/core/money/amounts'
import { CATALOGUE } from '@autoinvest/core/portfolio/catalogue'
import { lotsFrom } from '@autoinvest/core/tax/lots'
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'

import { fund, makeGoal } from '../../../test/funded-goal.ts'
import { type Postgres, startPostgres } from '../../../test/postgres.ts'
import { startSandbox, type TestSandbox } from '../../../test/sandbox.ts'
import { today } from '../../context.ts'
import { flatMarket, madeUpMarket } from '../../sandbox/market-source.ts'
import { verifyBooks } from '../books/verify.ts'
import { loadTaxEntries } from '../tax/lots.ts'
import { acceptPrices } from './accept-prices.ts'
import { dryRunRange } from './dry-run.ts'
import { liveMarket } from './live.ts'

const ISIN = Object.fromEntries(
  CATALOGUE.map(({ ticker, isin }) => [ticker, isin])
)
/** The close of each fund from now on, by ticker. */
const closes: Record<string, string> = {}

// On PostgreSQL, since the embedded database hides races.
let postgres: Postgres
let box: TestSandbox
let staff, colleague
beforeAll(async () => {
  postgres = await startPostgres()
  const market = madeUpMarket(
    'flat',
    ({ ticker }) => parsePrice(closes[ticker] ?? '40'),
    () => 25n * PRICE_ONE
  )
  box = await startSandbox({ market, databaseUrl: postgres.url })
  staff = await box.staff()
  colleague = await box.staff()
})
afterAll(async () => {
  const { differences } = await verifyBooks(box.ctx.db)
  await box.close()
  await postgres.stop()
  expect(differences).toEqual([])
})

async function invested(amount: number, traits = {}) {
  while (new Date(today(box.ctx)).getUTCDay() !== 1) await box.advance(1)
  const client = await box.client()
  const goal = await makeGoal(box, client, traits)
  await fund(box, goal, amount)
  await box.advance(1)
  const read = async (rest = '') =>
    (await client.get(`/goals/${goal.id}${rest}`)).body
  const holding = async ticker =>
    (await read()).holdings.find(held => held.isin === ISIN[ticker])
  return { client, read, holding }
}

const held = async () => (await staff.get('/staff/held-prices')).body.items
const decide = (who, { isin, date }, verdict) =>
  who.post(`/staff/held-prices/${isin}/${date}`, verdict)
const together = async act =>
  (await Promise.all([staff, colleague].map(act)))
    .map(reply => reply.status)
    .sort()
const draft = (riskLevel, percents, rest = {}) => ({
  family: 'classic',
  riskLevel,
  weights: Object.entries(percents).map(([ticker, percent]) => ({
    isin: ISIN[ticker] ?? ticker,
    percent,
  })),
  ...rest,
})
const importCloses = (ticker, ...rows) =>
  acceptPrices(
    box.ctx,
    rows.map(([date, close], index) => ({
      line: index + 2,
      isin: ISIN[ticker],
      date,
      close: parsePrice(close),
      currency: 'EUR' as const,
    }))
  )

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

test('a split of 4:1 makes 10 units at 1,000 into 40 at 250, with the same lots and gain, and no rebalance', async () => {
  await staff.post('/staff/models', draft(1, { EUNL: '50', EUNA: '50' }))
  const goal = await invested(20_000, { riskLevel: 1 })
  const boughtOn = addDays(today(box.ctx), -1)
  expect((await goal.holding('EUNL')).units).toBe('10.000000000000')
  closes.EUNL = '10'
  await box.advance(2)
  expect((await goal.read()).valueCzk).toBe('20000.00')
  const [suspect] = await held()
  expect(suspect).toMatchObject({
    isin: ISIN.EUNL,
    close: '10.00',
    previousClose: '40.00',
    following: 1,
  })
  expect((await staff.get('/staff/queues')).body.heldPrices.count).toBe(1)

  expect(
    (
      await decide(staff, suspect, {
        action: 'split',
        oldUnits: 4,
        newUnits: 1,
      })
    ).body.code
  ).toBe('split_mismatch')
  expect(
    await together(who =>
      decide(who, suspect, { action: 'split', oldUnits: 1, newUnits: 4 })
    )
  ).toEqual([200, 409])
  expect((await goal.read()).valueCzk).toBe('20000.00')
  await box.advance(2)
  expect(await goal.holding('EUNL')).toMatchObject({
    units: '40.000000000000',
    valueCzk: '10000.00',
  })
  expect((await goal.client.get('/dashboard')).body.gainCzk).toBe('0.00')
  expect((await goal.read('/decisions')).items).toEqual([])
  const { lots } = lotsFrom(
    await loadTaxEntries(box.ctx.db, goal.client.id, 2027)
  )
  expect(lots.get(ISIN.EUNL)).toEqual([
    { boughtOn, units: 40n * 10n ** 12n, cost: 1_000_000n },
  ])
})

test('a split of 11:10 is held once announced, and no process counts it twice', async () => {
  const goal = await invested(20_000, { riskLevel: 1 })
  const date = today(box.ctx)
  const announce = date =>
    staff.post(`/staff/funds/${ISIN.EUNL}/expected-splits`, { date })
  expect((await announce(addDays(date, -1))).body.code).toBe('split_too_late')
  await importCloses('EUNL', [date, '9.1'])
  expect(await held()).toEqual([])
  expect((await announce(date)).body.items).toContainEqual(
    expect.objectContaining({ isin: ISIN.EUNL, splitExpectedOn: date })
  )
  const [suspect] = await held()
  const split = (newUnits, oldUnits) =>
    decide(staff, suspect, { action: 'split', newUnits, oldUnits })
  expect((await split(10, 11)).body.code).toBe('split_mismatch')
  expect((await split(11, 10)).status).toBe(200)
  const beforeRun = await liveMarket(box.ctx)
  closes.EUNL = '9.1'
  await box.advance(1)
  expect(await goal.holding('EUNL')).toMatchObject({
    units: '44.000000000000',
    valueCzk: '10010.00',
  })
  // The API keeps its view of the market for a moment, while the worker moves on.
  const priceIn = market =>
    market.quotesFor({ valuedOn: date }).get(ISIN.EUNL).price
  expect(priceIn(beforeRun)).toBe(priceIn(await liveMarket(box.ctx)))

  await announce(addDays(date, 1))
  await box.advance(1)
  await decide(staff, (await held())[0], { action: 'confirm' })
  await box.advance(1)
  expect([await held(), (await goal.read()).valueCzk]).toEqual([[], '20010.00'])
})

test('a close that moves more than 25 % values nothing and fills nothing until staff confirm it', async () => {
  const goal = await invested(20_000, { riskLevel: 1 })
  closes.EUNA = '30'
  await box.advance(1)
  expect([await held(), (await goal.read()).valueCzk]).toEqual([[], '17500.00'])
  closes.EUNA = '15'
  await box.advance(2)
  expect((await goal.read()).valueCzk).toBe('17500.00')
  const open = (await goal.read('/orders')).items.filter(
    order => order.status !== 'filled'
  )
  expect(open).toMatchObject([{ isin: ISIN.EUNA, side: 'buy' }])
  await decide(staff, (await held())[0], { action: 'confirm' })
  expect([await held(), (await goal.read()).valueCzk]).toEqual([[], '13750.00'])
})

test('a corrected close releases the ones behind it, and its file is harmless to import again', async () => {
  const days = ['2025-03-03', '2025-03-04', '2025-03-05']
  const file = [
    [days[0], '41'],
    [days[1], '4100'],
    [days[2], '42'],
  ]
  expect(await importCloses('CBUG', ...file)).toEqual({
    added: 3,
    known: 0,
    replaced: 0,
    held: 2,
  })
  const [suspect] = await held()
  expect(
    (await decide(staff, { ...suspect, date: days[2] }, { action: 'confirm' }))
      .status
  ).toBe(409)
  const slip = who =>
    decide(who, suspect, {
      action: 'correct',
      close: '410',
      seen: suspect.close,
    })
  expect(await together(slip)).toEqual([200, 409])
  expect(await held()).toMatchObject([{ close: '410.00' }])
  expect(
    (await decide(staff, suspect, { action: 'correct', close: '41,5' })).body
      .items
  ).toEqual([])
  expect(await importCloses('CBUG', ...file)).toMatchObject({
    added: 0,
    known: 3,
    held: 0,
  })
})

test('a close that a run has used cannot change, and then nothing of its file is stored', async () => {
  const later = today(box.ctx)
  await expect(
    importCloses('AEGE', [later, '40'], ['2027-01-04', '41'])
  ).rejects.toThrow(/^Line 3: .*already closed at 40.00/)
  expect(await importCloses('AEGE', [later, '40'])).toMatchObject({ added: 1 })
  expect(await importCloses('AEGE', [later, '41'])).toMatchObject({
    added: 0,
    replaced: 1,
  })
})

test('a fund that loses approval gets a proposal, whose dry run is what the daily run then trades', async () => {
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
      { isin: ISIN.IS3N, soldCzk: '2520.00', boughtCzk: '0.00' },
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
  expect(await goal.holding('IS3N')).toBeUndefined()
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
  const trail = await box.ctx.db
    .selectFrom('auditTrail')
    .select('action')
    .distinct()
    .execute()
  expect(trail.map(entry => entry.action)).toEqual(
    expect.arrayContaining([
      'fund.edit',
      'fund.unapprove',
      'model.dry-run',
      'model.publish',
      'price.confirm',
      'price.correct',
      'price.split',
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
})
