import { addDays, addMonths, weekday } from '@autoinvest/core/calendar/days'
import { PRICE_ONE } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'
import { afterAll, expect, test } from 'vitest'

import { fund, makeGoal } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { today } from '../../../context.ts'
import { targets } from '../../../db/migrations/0010-targets.ts'
import { madeUpMarket } from '../../../sandbox/market-source.ts'
import { verifyBooks } from '../../books/verify.ts'

/** While it is above 0, shares zigzag by that many per cent from day to day. */
let swing = 0n
const market = madeUpMarket(
  'flat',
  ({ assetClass }, day) =>
    (100n +
      (assetClass === 'equity'
        ? swing * BigInt(Number(day.slice(8)) % 2)
        : 0n)) *
    PRICE_ONE,
  () => 25n * PRICE_ONE
)
const box = useSandbox({ market })
afterAll(async () =>
  expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
)

const plain = text => text.replaceAll('\u00a0', ' ')
const total = (items, field) =>
  items.reduce((sum, item) => sum + Number(item[field]), 0)

/** To a Monday or Tuesday well inside a month, when no fee is being sold. */
async function toQuietDay() {
  const isQuiet = day =>
    weekday(day) <= 2 && day.slice(8) > '03' && day.slice(8) < '25'
  let days = 0
  while (!isQuiet(addDays(today(box.ctx), days))) days++
  if (days > 0) await box.advance(days)
}

async function invested(amount: number, choices = {}) {
  await toQuietDay()
  const client = await box.client()
  const { body: goal } = await client.post('/goals', {
    name: 'Dům',
    type: 'other',
    ...choices,
  })
  await fund(box, { id: goal.id, userId: client.id }, amount)
  await box.advance(1)
  const path = `/goals/${goal.id}`
  const read = async (rest = '') => (await client.get(path + rest)).body
  return {
    client,
    path,
    read,
    goalId: goal.id,
    shares: async () =>
      total(
        (await read()).holdings.filter(held => held.assetClass === 'equity'),
        'weight'
      ),
    rebalances: async () =>
      (await read('/orders')).items.filter(
        order => order.reason === 'rebalance'
      ),
    decisions: async () => (await read('/decisions')).items,
  }
}

// First, while no other test has moved the market that the brake watches.
test('the market brake holds fewer shares in a storm and goes back after it, only where it is on', async () => {
  const braked = await invested(10_000, { riskLevel: 4, brake: true })
  const other = await invested(10_000, { riskLevel: 4 })
  const quitter = await invested(10_000, { riskLevel: 4, brake: true })
  expect((await braked.read('/checkup')).brake).toMatchObject({
    steps: 0,
    stepsDownAbove: '0.2',
  })
  swing = 4n
  await box.advance(15)
  swing = 0n
  await box.advance(3)
  expect(await braked.shares()).toBeCloseTo(0.6, 1)
  expect((await braked.read('/checkup')).brake).toMatchObject({
    steps: 1,
    shares: '0.6000',
    usualShares: '0.7000',
    stepsBackBelow: '0.16',
  })
  const [step] = await braked.decisions()
  expect(step.title).toBe('Market brake applied')
  expect(Number(step.volatility)).toBeGreaterThan(0.2)

  await quitter.client.patch(quitter.path, { brake: false })
  await box.advance(90)
  expect((await quitter.decisions())[0]).toMatchObject({
    title: 'Market brake switched off',
    volatility: null,
  })
  expect(await braked.shares()).toBeCloseTo(0.7, 2)
  expect((await braked.decisions())[0].title).toBe('Market brake eased')
  expect(await other.decisions()).toEqual([])
})

test('acceptance 6: a goal at 60/40 against a 50/50 model is brought back by the daily run', async () => {
  const goal = await invested(8000)
  expect(await goal.read('/checkup')).toMatchObject({
    state: 'on_course',
    drift: '0',
    checkedOn: addDays(today(box.ctx), -1),
  })
  await box.play('market', { assetClass: 'equity', factor: 1.5 })
  await box.advance(1)
  expect(await goal.shares()).toBeCloseTo(0.6, 4)
  const orders = await goal.rebalances()
  for (const side of ['sell', 'buy'])
    expect(
      total(
        orders.filter(order => order.side === side),
        'amountCzk'
      )
    ).toBeCloseTo(1000)
  expect((await goal.read('/checkup')).state).toBe('rebalancing')
  expect(await goal.decisions()).toMatchObject([{ doneOn: null }])

  await box.advance(1)
  for (const held of (await goal.read()).holdings)
    expect(held.weight).toBe(held.targetWeight)
  const [decision, ...others] = await goal.decisions()
  expect(others).toEqual([])
  expect(plain(decision.text)).toBe(
    'Shares had grown to 60% of this goal, so we sold 1,000 Kč of them and bought bonds and interest-earning euros. Your mix is back at 50%.'
  )
  expect(decision).toMatchObject({
    decidedOn: addDays(today(box.ctx), -2),
    doneOn: addDays(today(box.ctx), -1),
  })
  expect(decision.lines[0]).toMatchObject({
    exposure: 'us',
    valueCzk: '3600.00',
    weight: '0.36',
    targetWeight: '0.3',
  })
})

test('acceptance 11: a change of risk from 3 to 4 trades at the next run, as its preview said', async () => {
  const goal = await invested(10_000)
  const { body: preview } = await goal.client.post(
    `${goal.path}/change-preview`,
    { riskLevel: 4 }
  )
  expect(preview).toMatchObject({
    soldCzk: '2000.00',
    boughtCzk: '2000.00',
    tax: {
      soldBeforeCzk: '0.00',
      soldAfterCzk: '2000.00',
      heldLongCzk: '0.00',
      withinLimit: true,
    },
  })
  expect(preview.mix[0]).toEqual({
    kind: 'equity',
    before: '0.5',
    after: '0.7',
  })
  expect(await goal.read()).toMatchObject({ riskLevel: 3 })

  await goal.client.patch(goal.path, { riskLevel: 4 })
  expect(await goal.rebalances()).toEqual([])
  expect((await goal.read('/checkup')).state).toBe('due')
  await box.advance(2)
  expect(await goal.shares()).toBeCloseTo(0.7, 4)
  expect(await goal.decisions()).toMatchObject([
    {
      title: 'New risk level',
      trades: preview.trades,
      doneOn: preview.tradeOn,
    },
  ])
})

test('shares may pass the threshold together while no single fund does, and the check-up says so', async () => {
  const goal = await invested(10_000, { riskLevel: 4 })
  await box.play('market', { assetClass: 'equity', factor: 1.35 })
  await box.advance(1)
  expect(await goal.read('/checkup')).toMatchObject({
    state: 'on_course',
    furthest: { kind: 'equity', weight: '0.759036', targetWeight: '0.7' },
  })
})

test('undoing a switch before the cut-off sells nothing, as its preview says', async () => {
  const goal = await invested(10_000)
  await goal.client.patch(goal.path, { family: 'sustainable' })
  await box.advance(1)
  expect(await goal.decisions()).toMatchObject([{ doneOn: null }])
  const undo = { family: 'classic' }
  const preview = await goal.client.post(`${goal.path}/change-preview`, undo)
  expect(preview.body.trades).toEqual([])
  await goal.client.patch(goal.path, undo)
  await box.advance(2)
  expect(await goal.decisions()).toEqual([])
  expect(await goal.read('/checkup')).toMatchObject({
    state: 'on_course',
    drift: '0',
  })
})

test('targets and reasons that the first release stored as keys and tuples migrate', async () => {
  const model = '0194f3a0-0000-7000-8000-000000000001'
  const old = (from: string, to: string) =>
    JSON.stringify({
      type: 'rebalance',
      cause: 'brake',
      from,
      to,
      threshold: '0.05',
      lines: [
        ['A', '1.00', '0.6'],
        ['CASH', '2.00', '0.4'],
      ],
    })
  const [books, reasons] = await box.ctx.db.transaction().execute(async db => {
    // Temporary tables hide the real ones of the same names.
    const run = async (text: string) =>
      (await sql.raw<{ reason: object }>(text).execute(db)).rows
    const table = (name: string, values: string, columns: string) =>
      run(
        `create temp table ${name} (${columns}) on commit drop as values ${values}`
      )
    await table('books', `(''), ('${model}/2/1')`, 'aligned_to')
    await table(
      'run_days',
      `(1, '{"brake":{"steps":1}}'::json)`,
      'date, market'
    )
    await table(
      'movements',
      `('rebalance', 1, '${old('m/1/0', 'm/0/2')}'::json), ('rebalance', 2, '${old('', 'm/0/0')}')`,
      'type, created_on, reason'
    )
    for (const statement of targets) await run(statement)
    return [
      await run('select * from books'),
      await run('select reason from movements order by created_on'),
    ]
  })
  expect(books).toEqual([
    { alignedModel: null, alignedBrake: 0, alignedLanding: 0 },
    { alignedModel: model, alignedBrake: 2, alignedLanding: 1 },
  ])
  expect(reasons.map(row => row.reason)).toMatchObject([
    {
      from: { modelId: 'm', brakeSteps: 1, landingSteps: 0 },
      to: { modelId: 'm', brakeSteps: 0, landingSteps: 2 },
      brakeOn: false,
      lines: [
        { isin: 'A', value: '1.00', weight: '0.6' },
        { isin: null, value: '2.00', weight: '0.4' },
      ],
    },
    { from: null, brakeOn: true },
  ])
})

test('a preview refuses what the step itself would, and trades nothing for a rename', async () => {
  const { client, path, goalId } = await invested(2000)
  const change = body => client.post(`${path}/change-preview`, body)
  expect((await change({ name: 'Chata' })).body).toMatchObject({
    trades: [],
    soldCzk: '0.00',
  })
  expect((await change({ riskLevel: 5 })).body.field).toBe('riskLevel')
  expect(
    (await client.post('/withdrawals/preview', { goalId, amountCzk: 2500 }))
      .body.code
  ).toBe('more_than_available')
  const stranger = await box.client()
  const replies = [
    await stranger.post(`${path}/change-preview`, {}),
    await stranger.post('/withdrawals/preview', { goalId, all: true }),
    await stranger.get(`${path}/checkup`),
    await stranger.get(`${path}/decisions`),
  ]
  expect(replies.map(reply => reply.status)).toEqual([404, 404, 404, 404])
})

test("a withdrawal's preview counts open sales towards the tax limit, and tells the last fee", async () => {
  const { client, goalId, read } = await invested(200_000)
  await box.play('market', { assetClass: 'equity', factor: 1.1 })
  await box.advance(1)
  const preview = async wanted =>
    (await client.post('/withdrawals/preview', { goalId, ...wanted })).body
  const small = await preview({ amountCzk: 1000 })
  expect(small.trades.map(trade => trade.kind)).not.toContain('bond')
  expect((await preview({ amountCzk: 100_000 })).tax).toMatchObject({
    withinLimit: true,
    taxableGainCzk: '0.00',
  })

  await client.post(
    '/withdrawals',
    { goalId, amountCzk: 60_000 },
    await client.confirmed()
  )
  expect((await preview({ amountCzk: 40_001 })).tax).toMatchObject({
    soldBeforeCzk: '60000.00',
    soldAfterCzk: '100001.00',
    withinLimit: false,
  })
  const all = await preview({ all: true })
  expect(all).toMatchObject({
    soldCzk: '150000.00',
    feeCzk: '11.12',
    payoutCzk: '149988.88',
    tax: { taxableGainCzk: '10000.00' },
  })
  expect((await read()).availableCzk).toBe('150000.00')
})

test("a preview's tax counts sales that are still open in another goal", async () => {
  const { client, goalId } = await invested(50_000)
  const other = await makeGoal(box, client)
  await fund(box, { id: other.id, userId: client.id }, 90_000)
  await box.advance(4)
  await client.post(
    '/withdrawals',
    { goalId: other.id, amountCzk: 80_000 },
    await client.confirmed()
  )
  const { body } = await client.post('/withdrawals/preview', {
    goalId,
    amountCzk: 30_000,
  })
  expect(body.tax).toMatchObject({
    soldBeforeCzk: '80000.00',
    soldAfterCzk: '110000.00',
    withinLimit: false,
  })
})

test('the tax-free amount counts sales elsewhere and the fees still to come', async () => {
  const { client, goalId } = await invested(200_000)
  await box.play('market', { assetClass: 'equity', factor: 1.1 })
  await box.advance(1)
  const summary = `/yearly-summaries/${today(box.ctx).slice(0, 4)}`
  const enter = amountCzk =>
    client.put(`${summary}/sales-elsewhere`, { amountCzk })
  const preview = async amountCzk =>
    (await client.post('/withdrawals/preview', { goalId, amountCzk })).body
  expect((await enter(-5)).status).toBe(400)
  await enter(5)
  await enter('30 000 Kč')

  const { taxFreeCzk, allTaxFreeFrom, tax } = await preview(70_001)
  expect(tax).toMatchObject({ soldAfterCzk: '100001.00', withinLimit: false })
  expect(Number(taxFreeCzk)).toBeGreaterThan(68_500)
  expect(Number(taxFreeCzk)).toBeLessThan(69_900)
  expect(allTaxFreeFrom).toBe('2031-01-01')
  expect((await client.get(summary)).body.elsewhereCzk).toBe('30000.00')
})

test('a preview counts a deposit that is still being invested', async () => {
  const { client, path, goalId } = await invested(1000)
  await fund(box, { id: goalId, userId: client.id }, 9000)
  const { body } = await client.post(`${path}/change-preview`, {
    family: 'sustainable',
  })
  expect(body).toMatchObject({ soldCzk: '8500.00', boughtCzk: '8500.00' })
})

test('the soft landing moves a third into crowns 24 months before the date, and says what comes next', async () => {
  await toQuietDay()
  const firstStep = addDays(today(box.ctx), 2)
  const goal = await invested(9000, {
    landing: true,
    targetDate: addMonths(firstStep, 24),
  })
  expect((await goal.read('/checkup')).landing).toEqual({
    steps: 0,
    nextStep: 1,
    nextStepOn: firstStep,
  })
  await box.advance(3)
  expect(Number((await goal.read()).cashCzk)).toBeCloseTo(3000, 1)
  expect(await goal.read('/checkup')).toMatchObject({
    state: 'on_course',
    landing: { steps: 1, nextStepOn: addMonths(firstStep, 12) },
  })

  await fund(box, { id: goal.goalId, userId: goal.client.id }, 3000)
  const [deposit] = (await goal.client.get('/transactions?q=3000&type=deposit'))
    .body.items
  const told = async () =>
    plain(
      (await goal.client.get(`/transactions/${deposit.id}`)).body.explanation
    )
  expect(await told()).toMatch(
    /buy 2,000 Kč of funds .* and keep 1,000 Kč in plain crowns/
  )

  await goal.client.patch(goal.path, { targetDate: addMonths(firstStep, 6) })
  await box.advance(5)
  expect(Number((await goal.read()).cashCzk)).toBeCloseTo(8000, 1)
  expect(await told()).toContain('bought 2,000 Kč of funds and kept 1,000 Kč')
  const first = await goal.read('/decisions?limit=1')
  const second = await goal.read(
    `/decisions?limit=1&cursor=${first.nextCursor}`
  )
  expect([...first.items, ...second.items].map(item => item.title)).toEqual([
    'Soft landing, step 2 of 2',
    'Soft landing, step 1 of 2',
  ])
  expect(second.nextCursor).toBeNull()
})

// Last, as it moves the clock on without the daily run.
test('a preview tells how much of its sale was held over three years', async () => {
  const { client, goalId } = await invested(200_000)
  await box.clock.moveTo(new Date(`${addMonths(today(box.ctx), 37)}T08:00:00Z`))
  await fund(box, { id: goalId, userId: client.id }, 50_000)
  await box.clock.moveTo(new Date(`${addDays(today(box.ctx), 7)}T08:00:00Z`))
  const { body } = await client.post('/withdrawals/preview', {
    goalId,
    all: true,
  })
  expect(body).toMatchObject({
    soldCzk: '250000.00',
    tax: {
      heldLongCzk: '200000.00',
      withinLimit: false,
      taxableGainCzk: '0.00',
    },
  })
})
