import { addDays } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import {
  CLOSES_KNOWN,
  isTradingDay,
} from '@autoinvest/core/calendar/working-days'
import { parsePrice } from '@autoinvest/core/money/amounts'
import { lotsFrom } from '@autoinvest/core/tax/lots'
import { expect, test } from 'vitest'

import { draft, ISIN, useDealer } from '../../../../test/dealer.ts'
import { fund } from '../../../../test/funded-goal.ts'
import { inTransaction, today } from '../../../context.ts'
import { loadTaxEntries } from '../../books/lots.ts'
import { liveMarket } from '../../market/live.ts'
import { importPrices, importRates } from '../imports/ticks.ts'

const { box, staff, closes, invested, together, audited } = useDealer()

const held = async () => (await staff.get('/staff/held-prices')).body.items
const decide = (who, { code, date }, verdict) =>
  who.post(`/staff/held-prices/${code}/${date}`, verdict)
const evening = () => pragueInstant(today(box.ctx), CLOSES_KNOWN)
const inEvening = work =>
  inTransaction({ ...box.ctx, clock: { ...box.ctx.clock, now: evening } }, work)
const importCloses = (ticker, ...rows) =>
  inEvening(ctx =>
    importPrices(
      ctx,
      rows.map(([date, close], index) => ({
        line: index + 2,
        isin: ISIN[ticker],
        date,
        close: parsePrice(close),
        currency: 'EUR' as const,
      }))
    )
  )
const importEuro = (date, rate) =>
  inEvening(ctx =>
    importRates(ctx, [
      { line: 2, base: 'EUR', quote: 'CZK', date, rate: parsePrice(rate) },
    ])
  )

/** The sandbox's own closes count as confirmed, so these come from a file each day. */
async function tradeAt(ticker, close, days) {
  closes[ticker] = close
  for (let left = days; left > 0; left--) {
    if (isTradingDay(today(box.ctx)))
      await importCloses(ticker, [today(box.ctx), close])
    await box.advance(1)
  }
}

test('a split of 4:1 makes 10 units at 1,000 into 40 at 250, with the same lots and gain, and no rebalance', async () => {
  await staff.post('/staff/models', draft(1, { EUNL: '50', EUNA: '50' }))
  const goal = await invested(20_000, { riskLevel: 1 })
  const boughtOn = addDays(today(box.ctx), -1)
  expect((await goal.holding('EUNL')).units).toBe('10.000000000000')
  await tradeAt('EUNL', '10', 2)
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
    (
      await decide(staff, suspect, {
        action: 'split',
        oldUnits: 1,
        newUnits: 5,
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
  await tradeAt('EUNL', '9.1', 1)
  await decide(staff, (await held())[0], { action: 'confirm' })
  await box.advance(1)
  expect([await held(), (await goal.read()).valueCzk]).toEqual([[], '20010.00'])
})

const openOrders = async goal =>
  (await goal.read('/orders')).items.filter(order => order.status !== 'filled')

test('a bond fund that moves more than 4 % values nothing and fills nothing until staff confirm it', async () => {
  const goal = await invested(20_000, { riskLevel: 1 })
  await tradeAt('EUNA', '38.4', 1)
  expect([await held(), (await goal.read()).valueCzk]).toEqual([[], '19600.00'])
  await fund(box, await goal.read(), 1000)
  await tradeAt('EUNA', '36.8', 2)
  expect((await goal.read()).valueCzk).toBe('20600.00')
  expect(await openOrders(goal)).toMatchObject([
    { isin: ISIN.EUNA, side: 'buy' },
  ])
  expect((await staff.get('/staff/today')).body.prices).toContainEqual(
    expect.objectContaining({
      code: ISIN.EUNA,
      stale: false,
      quarantined: true,
    })
  )
  await decide(staff, (await held())[0], { action: 'confirm' })
  expect([await held(), (await goal.read()).valueCzk]).toEqual([[], '20200.00'])
})

test("a rate that moves more than 3 % waits for staff, and no order fills at an earlier day's", async () => {
  const goal = await invested(20_000, { riskLevel: 1 })
  const value = async () => (await goal.read()).valueCzk
  await fund(box, await goal.read(), 1000)
  const day = today(box.ctx)
  expect(await importEuro(day, '30.5')).toMatchObject({ added: 0, queued: 1 })
  // The run gives up waiting at 15:00 on the next day.
  await box.play('advance', { minutes: 30.5 * 60 })
  expect((await staff.get('/staff/today')).body.lastRun.date).toBe(day)
  expect([await value(), (await openOrders(goal)).length]).toEqual([
    '21000.00',
    2,
  ])

  // The true rate of the next day waits behind it, and is not locked out.
  expect(await importEuro(addDays(day, 1), '25')).toMatchObject({ queued: 1 })
  const [suspect] = await held()
  expect(suspect).toMatchObject({ code: 'EUR', isin: null, following: 1 })
  const split = { action: 'split', oldUnits: 6, newUnits: 5 }
  expect((await decide(staff, suspect, split)).body.code).toBe('not_a_fund')
  await decide(staff, suspect, { action: 'correct', close: '25,1' })
  await box.play('advance', { minutes: 17.5 * 60 })
  expect([await held(), await openOrders(goal), await value()]).toEqual([
    [],
    [],
    '21000.00',
  ])
})

test("the sandbox's own closes count as confirmed", async () => {
  closes.SXR8 = '20'
  await box.advance(3)
  expect(await held()).toEqual([])
})

test('a corrected close releases the ones behind it, and its file is harmless to import again', async () => {
  const days = ['2025-03-03', '2025-03-04', '2025-03-05']
  const file = [
    [days[0], '41'],
    [days[1], '4100'],
    [days[2], '42'],
  ]
  expect(await importCloses('CBUG', ...file)).toEqual({
    added: 1,
    known: 0,
    changed: 0,
    queued: 2,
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
    queued: 0,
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
    changed: 1,
  })
})

test('every decision on a price is audited', async () => {
  expect(await audited()).toEqual(
    expect.arrayContaining(['price.confirm', 'price.correct', 'price.split'])
  )
})
