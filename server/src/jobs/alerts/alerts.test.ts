import { daysBetween } from '@autoinvest/core/calendar/days'
import { crowns } from '@autoinvest/core/money/amounts'
import { expect, test } from 'vitest'

import { fileOf, pagesOf, withdraw } from '../../../test/activity.ts'
import { fund, makeGoal } from '../../../test/funded-goal.ts'
import { useSandbox } from '../../../test/sandbox.ts'
import { today } from '../../context.ts'
import { verifyBooks } from '../../features/books/verify.ts'
import { screenOutlooks } from '../../features/saving/alerts/outlooks.ts'

const box = useSandbox({ now: '2027-10-04T08:00:00Z' })

const goTo = day => box.advance(daysBetween(today(box.ctx), day))
const plain = text => text.replaceAll('\u00a0', ' ')
const told = async client =>
  (await client.get('/notices')).body.items.filter(
    ({ kind }) => !/statement|withdrawal|identity/.test(kind)
  )
const kindsTold = async client =>
  (await told(client)).map(notice => notice.kind).sort()
const onHome = async client =>
  (await client.get('/under-way')).body.items.filter(
    item => item.kind === 'alert'
  )

async function funded(client, amount, traits = {}) {
  const goal = await makeGoal(box, client, traits)
  await fund(box, goal, amount)
  return goal
}

test('speaks once of a goal that is reached, behind or due, and of money with no plan', async () => {
  const [client, payer, planner] = [
    await box.client(),
    await box.client(),
    await box.client(),
  ]
  const reserve = await funded(client, 50_000, {
    name: 'Rezerva',
    targetAmount: crowns(20_000),
  })
  const flat = await funded(client, 10_000, {
    name: 'Byt',
    targetAmount: crowns(30_000),
    targetDate: '2027-11-20',
  })
  const [unplanned, planned] = [
    await makeGoal(box, payer),
    await makeGoal(box, planner),
  ]
  const plan = async (who, goal) =>
    who.post(
      '/recurring-plans',
      {
        goalId: goal.id,
        amountCzk: 500,
        method: 'standing_order',
        frequency: 'weekly',
        dayOfPeriod: 2,
      },
      await who.confirmed()
    )
  await plan(planner, planned)
  for (const day of ['10-05', '10-12', '10-19']) {
    await goTo(`2027-${day}`)
    for (const { variableSymbol } of [unplanned, planned])
      await box.play('transfers', { variableSymbol, amountCzk: 500 })
  }
  await goTo('2027-10-20')
  const move = { to: 'move', id: reserve.id, toGoalId: flat.id }
  expect(await onHome(client)).toMatchObject([
    { about: 'goal_reached', link: move },
  ])
  expect(await kindsTold(planner)).toEqual([])
  expect(await onHome(payer)).toMatchObject([
    {
      about: 'unplanned_money',
      link: { to: 'plan', goalId: unplanned.id, amountCzk: '500.00' },
    },
  ])
  await plan(payer, unplanned)
  expect(await onHome(payer)).toEqual([])

  await goTo('2027-11-10')
  const [behind, reached] = await onHome(client)
  expect(behind).toMatchObject({ about: 'goal_behind', link: move })
  expect((await payer.post(`/notices/${reached.id}/dismiss`)).status).toBe(404)
  await client.post(`/notices/${reached.id}/dismiss`)
  expect(await onHome(planner)).toMatchObject([
    { about: 'standing_order_missed' },
  ])
  await box.play('transfers', {
    variableSymbol: planned.variableSymbol,
    amountCzk: 500,
  })
  expect(await onHome(planner)).toEqual([])

  await goTo('2027-11-21')
  const [due, ...rest] = await onHome(client)
  const { valueCzk } = (await client.get(`/goals/${flat.id}`)).body
  expect(rest).toEqual([])
  expect(due.link).toEqual({
    ...move,
    amountCzk: `${Math.ceil(30_000 - valueCzk)}.00`,
  })
  await client.post('/moves', {
    fromGoalId: reserve.id,
    toGoalId: flat.id,
    amountCzk: due.link.amountCzk,
  })
  expect(await onHome(client)).toMatchObject([
    { link: { to: 'withdraw', id: flat.id } },
  ])
  expect(await kindsTold(client)).toEqual([
    'goal_behind',
    'goal_date',
    'goal_reached',
  ])
})

test('the monthly look finds a goal that has slipped, and one that has recovered', async () => {
  const client = await box.client()
  const goal = await funded(client, 10_000, {
    targetAmount: crowns(10_100),
    targetDate: '2035-01-10',
  })
  const spell = async targetAmount => {
    await client.patch(`/goals/${goal.id}`, { targetAmount })
    await screenOutlooks(box.ctx, [client.id])
    return box.ctx.db
      .selectFrom('goalsBehind')
      .select('told')
      .where('goalId', '=', goal.id)
      .execute()
  }
  expect(await spell(10_200)).toEqual([])
  expect(await spell(90_000)).toEqual([{ told: false }])
  expect(await spell(10_200)).toEqual([])
})

test('speaks once of a fall, and shows what a sale in it makes final', async () => {
  const [mixed, bold, calm] = [
    await box.client(),
    await box.client({ riskScore: 5 }),
    await box.client(),
  ]
  const roof = await funded(mixed, 100_000, {
    riskLevel: 5,
    crownTenths: 3,
    targetAmount: crowns(105_000),
    targetDate: '2037-01-10',
  })
  const spare = await funded(mixed, 20_000, {
    name: 'Rezerva',
    crownTenths: 10,
  })
  await funded(bold, 100_000, { riskLevel: 5 })
  await funded(calm, 100_000, { crownTenths: 10 })
  const preview = async (amountCzk, fromCrowns?) =>
    (
      await mixed.post('/withdrawals/preview', {
        goalId: roof.id,
        amountCzk,
        fromCrowns,
      })
    ).body
  await box.advance(2)
  expect((await preview(7000)).fall).toBeNull()
  for (const factor of [0.88, 0.99]) {
    await box.play('market', { assetClass: 'equity', factor })
    await box.advance(1)
  }

  expect(await Promise.all([mixed, bold, calm].map(kindsTold))).toEqual([
    ['market_fall'],
    ['fall'],
    [],
  ])
  expect(plain((await onHome(mixed))[0].text)).toMatch(
    /13% below their peak.* “Střecha” is now \d+%, against \d+% without the fall. Nothing needs doing.$/
  )
  expect(await onHome(bold)).toMatchObject([{ about: 'market_fall' }])

  const { fall, trades } = await preview(8000)
  const shares = trades
    .filter(trade => trade.kind === 'equity')
    .reduce((sum, trade) => sum + Number(trade.amountCzk), 0)
  expect(fall).toMatchObject({
    percent: 13,
    fromCrowns: true,
    otherGoal: { id: spare.id },
  })
  expect(Number(fall.finalCzk)).toBeCloseTo(shares / (0.88 * 0.99) - shares, 0)
  expect(await preview(8000, true)).toMatchObject({ trades: [], fall: null })
  const taken = await mixed.post(
    '/withdrawals',
    { goalId: roof.id, amountCzk: 8000, fromCrowns: true },
    await mixed.confirmed()
  )
  await box.advance(4)
  expect((await mixed.get(`/withdrawals/${taken.body.id}`)).body.sold).toBe(
    true
  )
  expect((await mixed.get('/transactions?type=sell')).body.items).toEqual([])
})

test('tells her when our sales cross the limit, and in January what to declare', async () => {
  const [seller, keeper] = [await box.client(), await box.client()]
  const goal = await funded(seller, 90_000)
  await funded(keeper, 90_000)
  await box.advance(2)
  await box.play('market', { assetClass: 'equity', factor: 1.05 })
  await seller.put('/yearly-summaries/2027/sales-elsewhere', {
    amountCzk: 60_000,
  })
  await withdraw(seller, goal, 39_000)
  await box.advance(2)
  expect(await kindsTold(seller)).toEqual([])
  await withdraw(seller, goal, 2000)
  await box.advance(4)
  expect(await onHome(seller)).toMatchObject([
    { about: 'sales_over_limit', link: { to: 'summary', year: '2027' } },
  ])

  await goTo('2028-01-03')
  const { body: summary } = await seller.get('/yearly-summaries/2027')
  const [january] = await told(seller)
  const gain = Number(summary.taxableGainCzk).toLocaleString('en', {
    minimumFractionDigits: 2,
  })
  expect(await kindsTold(seller)).toEqual(['sales_over_limit', 'tax_year'])
  expect(january.text).toContain(`taxable gain of ${gain}`)
  expect((await pagesOf(await fileOf(seller, summary)))[0]).toMatch(
    new RegExp(`taxable gain of ${gain}.*In total`)
  )
  expect(await told(keeper)).toMatchObject([
    { text: expect.stringContaining('nothing to declare from us') },
  ])
  expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
})

test('nudges nobody who has died or can do nothing, until that is lifted', async () => {
  const staff = await box.staff()
  const restrict = async (client, terms) =>
    (
      await staff.post(`/staff/clients/${client.id}/restrictions`, {
        ...terms,
        note: 'File 7',
      })
    ).body
  const [dead, frozen] = [await box.client(), await box.client()]
  for (const client of [dead, frozen])
    await funded(client, 5000, { targetAmount: crowns(1000) })
  await restrict(dead, { blocks: 'withdrawals', cause: 'death' })
  const { id } = await restrict(frozen, { blocks: 'all' })
  await box.advance(1)
  expect([await kindsTold(dead), await kindsTold(frozen)]).toEqual([[], []])

  await staff.post(`/staff/restrictions/${id}/lift`, { reason: 'Cleared' })
  await box.advance(1)
  expect(await onHome(frozen)).toMatchObject([{ about: 'goal_reached' }])
  await restrict(frozen, { blocks: 'all' })
  expect(await onHome(frozen)).toEqual([])
})
