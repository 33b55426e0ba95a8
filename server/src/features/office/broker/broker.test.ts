import { addDays } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import { CATALOGUE } from '@autoinvest/core/portfolio/catalogue'
import { beforeAll, expect, test } from 'vitest'

import { backOffice, saverWithGoal } from '../../../../test/back-office.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { today } from '../../../context.ts'
import { writeSetting } from '../../../db/settings.ts'
import { flatMarket } from '../../../sandbox/market-source.ts'
import { verifyBooks } from '../../books/verify.ts'
import { RESTORE } from '../reconciliation/restore.ts'

const { isin, assetClass } = CATALOGUE[0]!
const flat = flatMarket()

// One fund at 100 EUR and 25 Kč, so a unit costs 2,500 Kč. The test is its broker and custodian.
const box = useSandbox({
  unplayed: ['sandbox-broker', 'sandbox-custodian'],
  market: {
    ...flat,
    models: flat.models.map(model => ({
      ...model,
      weights: [{ isin, assetClass, weight: 1_000_000n }],
    })),
  },
})
let staff: Awaited<ReturnType<typeof backOffice>>
let saver: Awaited<ReturnType<typeof saverWithGoal>>
beforeAll(async () => {
  staff = await backOffice(box)
  saver = await saverWithGoal(box)
})

const read = async path => (await staff.get(`/staff/${path}`)).body
const passTo = (day, time) =>
  box.play('advance', {
    minutes: Math.ceil((+pragueInstant(day, time) - +box.clock.now()) / 60_000),
  })
const nextMorning = () => passTo(addDays(today(box.ctx), 1), '09:00')
const payIn = amountCzk =>
  box.play('transfers', { variableSymbol: saver.symbol, amountCzk })
async function cutOff() {
  await passTo(today(box.ctx), '18:30')
  const { items } = await read(`tickets?tradeOn=${today(box.ctx)}`)
  return items.map(({ side, units }) => `${side} ${units}`).join()
}
const HEADER = 'date,isin,side,units,price,currency,commission,rate,id'
const line = (trade, rest = '100,EUR,0,,', date = today(box.ctx)) =>
  `${date},${isin},${trade.replace(' ', ',')},${rest}`
const fills = async (...lines) =>
  (await staff.upload('fills', [HEADER, ...lines].join('\n'))).body
const custody = async (units, date = today(box.ctx)) =>
  (await staff.upload('custody', `date,isin,units\n${date},${isin},${units}`))
    .body
const houseUnits = async () =>
  Number((await read('house')).funds[0]?.units ?? 0)
const differences = async () => (await read('reconciliation')).differences
const halt = halted => staff.put('/staff/halt', { halted, reason: 'A drill' })
async function book(difference, way) {
  const { status, body } = await staff.post('/staff/reconciliation/bookings', {
    differenceId: difference.id,
    way,
    reason: 'Confirmed by phone',
  })
  expect(status, body.message).toBeLessThan(300)
}

test('savers get the close, and the house the remainder and the costs', async () => {
  await payIn(179_200)
  expect(await cutOff()).toBe('buy 72')
  const file = await read('tickets.csv')
  const trade = line('buy 72', '100.20,EUR,3,,')
  expect(await fills(trade)).toMatchObject({ added: 1, warnings: [] })
  expect(await fills(trade)).toMatchObject({ added: 0, known: 1 })
  await custody(0)
  await nextMorning()
  expect(await saver.value()).toBe('179200.00')
  expect(await houseUnits()).toBe(0.32)
  expect(Number((await read('custody')).funds[0].units)).toBe(72)
  expect((await read('house/days')).items[0]).toEqual({
    date: '2027-01-04',
    spreadCzk: '-360.00',
    exchangeCzk: '0.00',
    commissionCzk: '-75.00',
    otherCzk: '0.00',
    resultCzk: '-435.00',
  })
  expect(await read('tickets.csv?tradeOn=2027-01-04')).toBe(file)
  expect(await differences()).toEqual([])
})

test('a bad file names the line and the cause, and stores nothing', async () => {
  const good = line('buy 1', '100,EUR,0,25,A')
  const monday = '2027-01-04'
  for (const [bad, cause] of [
    [line('buy 1', '100,EUR,0,25,', '2027-01-06'), 'has not come yet'],
    [line('buy 1', '100,USD,0,25,'), 'trades in EUR'],
    [line('buy 1'), 'no EUR rate for 2027-01-05'],
    [line('buy 1', '100,EUR,0,0.04,', monday), 'more than 10 %'],
    [line('buy 72', '100.30,EUR,3,,', monday), "more than the ticket's units"],
    [line('buy 2', '100,EUR,0,25,A'), 'already on line 2'],
    [line('sell -1'), 'no minus sign'],
    [line('buy 1.500'), 'ambiguous'],
    [line('buy 1', ',EUR,0,25,'), 'above 0'],
  ])
    expect((await fills(good, bad)).message).toMatch(
      new RegExp(`^Line 3: .*${cause}`)
    )
  expect(await houseUnits()).toBe(0.32)
})

test('orders that roll through a halt are ticketed once', async () => {
  await payIn(1_000_000)
  expect(await cutOff()).toBe('buy 400')
  await fills(line('buy 400', '100,EUR,0,25.01,B'))
  expect((await fills(line('buy 399', '100,EUR,0,25.01,B'))).message).toContain(
    'already stored with other figures'
  )
  await halt(true)
  await nextMorning()
  await payIn(5_000)
  expect(await cutOff()).toBe('')
  await custody(72)
  await nextMorning()
  await halt(false)
  expect(await cutOff()).toBe('buy 2')
  await fills(line('buy 1'), line('buy 1'))
  await custody(472)
  await nextMorning()
  expect(await houseUnits()).toBe(0.32)
  const { items } = await read('house/days')
  expect(items.find(day => day.date === '2027-01-05')).toMatchObject({
    exchangeCzk: '-400.00',
    resultCzk: '-400.00',
  })
  expect(await differences()).toEqual([])
})

test('a lost fill shows the next morning, and its units are not ticketed again', async () => {
  await saver.withdraw({ amountCzk: 26_750 })
  expect(await cutOff()).toBe('sell 11')
  await custody(472)
  await nextMorning()
  expect(await differences()).toMatchObject([
    { kind: 'missing_fill', isin, amountCzk: '27500.00' },
  ])
  await passTo('2027-01-11', '09:00')
  expect(await cutOff()).toBe('')
  await fills(line('sell 11', undefined, '2027-01-08'))
  await custody(474)
  expect(await differences()).toEqual([])
})

test('one unit short in custody shows at once, and booking it makes the house buy it', async () => {
  await custody(473)
  await nextMorning()
  expect(await cutOff()).toBe('')
  await custody(462)
  const found = await differences()
  expect(found).toMatchObject([
    { kind: 'custody', isin, amountCzk: '-2500.00', since: '2027-01-11' },
  ])
  expect(Number(found[0].units)).toBe(-1)
  await book(found[0], 'house')
  expect(await differences()).toEqual([])
  await nextMorning()
  expect(await cutOff()).toBe('buy 1')
})

test('a shortage is a difference after three trading days, and so is a silent custodian', async () => {
  await nextMorning()
  const [untraded] = await differences()
  await book(untraded, 'unfilled')
  const kinds = async () => (await differences()).map(({ kind }) => kind)
  expect(await cutOff()).toBe('buy 1')
  await fills(line('buy 0', ',EUR,,,'))
  await nextMorning()
  expect(await kinds()).toEqual(['missing_custody'])
  await custody(462)
  expect(await cutOff()).toBe('buy 1')
  await fills(line('buy 0', ',EUR,,,'))
  await nextMorning()
  expect(await differences()).toMatchObject([
    { kind: 'shortage', since: '2027-01-12' },
  ])
})

test("a split multiplies the house's units, also those of a fill that comes late", async () => {
  await passTo('2027-01-18', '09:00')
  expect(await cutOff()).toBe('buy 1')
  await nextMorning()
  const before = await houseUnits()
  await box.play('market', { assetClass, factor: 0.25 })
  await box.ctx.db
    .insertInto('splits')
    .values({ isin, date: '2027-01-19', newUnits: 4, oldUnits: 1 })
    .execute()
  await nextMorning()
  expect(await houseUnits()).toBeCloseTo(4 * before, 9)
  expect(await cutOff()).toBe('')
  await fills(line('buy 1', undefined, '2027-01-18'))
  expect(await houseUnits()).toBeCloseTo(4 * (before + 1), 9)
  await custody(4 * 462, '2027-01-19')
  expect(await differences()).toEqual([])
  await custody(4 * 463)
  expect(await differences()).toEqual([])
  expect((await read('house/days')).items[0].resultCzk).toBe('0.00')
  expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
})

test('after a restore, tickets wait until staff have imported the lost fills', async () => {
  await nextMorning()
  await writeSetting(box.ctx.db, RESTORE, {
    backupOn: '2027-01-19',
    restoredOn: today(box.ctx),
    wasHalted: false,
    holding: false,
  })
  await payIn(62_500)
  await passTo(today(box.ctx), '16:30')
  expect((await read(`tickets?tradeOn=${today(box.ctx)}`)).items).toEqual([])
  const [waiting] = await differences()
  expect(waiting).toMatchObject({ kind: 'lost_tickets', since: '2027-01-20' })
  const { warnings } = await fills(line('buy 60', '25,EUR,0,,', '2027-01-20'))
  expect(warnings).toEqual([expect.stringContaining('No ticket asked')])
  await book(waiting, 'imported')
  await box.play('advance', { minutes: 1 })
  expect(await cutOff()).toBe('buy 40')
})

test('an equal fill from another file is not guessed at', async () => {
  const part = line('buy 10', '25,EUR,0,,')
  await fills(part)
  expect((await fills(part, '')).message).toMatch(/^Line 2: An equal fill/)
  expect(await fills(part, part)).toMatchObject({ added: 1, known: 1 })
})
