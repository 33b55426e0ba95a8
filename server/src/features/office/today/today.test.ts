import { addDays } from '@autoinvest/core/calendar/days'
import { parseMoney } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { parse } from 'csv-parse/sync'
import { beforeAll, describe, expect, it } from 'vitest'

import { backOffice, saverWithGoal } from '../../../../test/back-office.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { feeRateOn } from '../../market/trading.ts'

const box = useSandbox()
let staff: Awaited<ReturnType<typeof backOffice>>
beforeAll(async () => void (staff = await backOffice(box)))

const read = async path => (await staff.get(`/staff/${path}`)).body
const total = (rows, field) => sumBy(rows, row => parseMoney(row[field]))

describe("a dealer's day", () => {
  let savers: Awaited<ReturnType<typeof saverWithGoal>>[]

  it('counts all that the bank should hold', async () => {
    savers = [await saverWithGoal(box), await saverWithGoal(box)]
    await staff.statement([
      { amount: 10_000_00, symbol: savers[0].symbol },
      { amount: 5_000_00, symbol: savers[1].symbol },
      { amount: 700_00, symbol: '42' },
    ])
    expect((await read('tickets')).items).toEqual([])
    expect(await read('custody')).toMatchObject({
      goalCashCzk: '15000.00',
      unmatchedCzk: '700.00',
      bankCzk: '15700.00',
      funds: [],
    })
  })

  it('gives tickets in whole units as a file at the cut-off', async () => {
    await box.play('advance', { minutes: 7 * 60 })
    const rows = parse(await read('tickets.csv'), { columns: true })
    expect(total(rows, 'amountCzk')).toBeGreaterThanOrEqual(15_000_00n)
    for (const { units, amount, currency, side } of rows)
      expect([side, amount, currency]).toEqual(['buy', `${units}00.00`, 'EUR'])
    expect((await read('tickets?tradeOn=2027-01-05')).items).toEqual([])
  })

  it('fills nothing while halted, and catches up once resumed', async () => {
    await staff.put('/staff/halt', { halted: true, reason: 'Checking a price' })
    await box.advance(1)
    expect(await read('today')).toMatchObject({
      halted: true,
      runIsBehind: false,
      lastRun: { date: '2027-01-04', goals: 2, fills: 0 },
    })
    await staff.put('/staff/halt', { halted: false, reason: 'It was right' })
    await box.advance(1)
    expect((await read('tickets?tradeOn=2027-01-05')).items).toEqual([])
    const custody = await read('custody')
    expect(custody.bankCzk).toBe('700.00')
    const { items } = await read('tickets?tradeOn=2027-01-04')
    expect(total(custody.funds, 'valueCzk')).toBe(total(items, 'amountCzk'))
    const [latest] = (await read('audit?q=halted')).items
    expect(latest).toMatchObject({
      staffEmail: staff.email,
      action: 'trading.resume',
      detail: { reason: 'It was right' },
    })
  })

  it('shows failed goals, a run that is behind and stale prices', async () => {
    const { goal } = savers[0]
    await box.ctx.db
      .insertInto('runFailures')
      .values({
        goalId: goal.id,
        since: '2027-01-05',
        date: '2027-01-05',
        message: 'No price',
      })
      .execute()
    await box.clock.moveTo(new Date('2027-01-14T08:00:00Z'))
    const day = await read('today')
    expect(day).toMatchObject({
      runIsBehind: true,
      failedGoals: 1,
      failures: [{ variableSymbol: goal.variableSymbol, message: 'No price' }],
    })
    expect(day.prices[0]).toMatchObject({ date: '2027-01-05', stale: true })
    expect(day.rates[0].stale).toBe(true)
  })
})

describe('settings', () => {
  const fees = '/staff/settings/fee-rates'

  it('takes a new fee rate only for a future day, and calls off only such a one', async () => {
    const { today } = await read('settings')
    const now = await staff.post(fees, { validFrom: today, rate: '0.0079' })
    expect([now.status, now.body.field]).toEqual([422, 'validFrom'])
    await staff.post(fees, { validFrom: '2027-03-01', rate: '0.0079' })
    expect(await feeRateOn(box.ctx.db, '2027-02-28')).toBe(9900n)
    expect(await feeRateOn(box.ctx.db, '2027-03-01')).toBe(7900n)
    expect((await staff.delete(`${fees}/1900-01-01`)).status).toBe(422)
    const { body } = await staff.delete(`${fees}/2027-03-01`)
    expect(body.feeRates).toEqual([{ validFrom: null, rate: '0.0099' }])
  })

  it("gives 30 days' notice of a rise, however it comes about", async () => {
    const { today } = await read('settings')
    const set = async (days, rate) =>
      (await staff.post(fees, { validFrom: addDays(today, days), rate })).body
        .code
    const cancel = async days =>
      (await staff.delete(`${fees}/${addDays(today, days)}`)).body.code
    expect(await set(1, '0.05')).toBe('short_notice')
    expect(await set(29, '0.01')).toBe('short_notice')
    expect(await set(1, '0.005')).toBeUndefined()
    expect(await set(2, '0.0099')).toBe('short_notice')
    expect(await set(30, '0.02')).toBeUndefined()
    expect(await set(31, '0.0099')).toBeUndefined()
    expect(await cancel(1)).toBeUndefined()
    await box.clock.moveTo(new Date(`${addDays(today, 2)}T08:00:00Z`))
    expect(await cancel(31)).toBe('short_notice')
    expect([await cancel(30), await cancel(31)]).toEqual([undefined, undefined])
  })

  it('tells every client once of a new fee rate, and when it is called off', async () => {
    const saver = await box.client()
    const change = { validFrom: '2027-03-01', rate: '0.0119' }
    await staff.post(fees, change)
    await staff.post(fees, change)
    await staff.delete(`${fees}/2027-03-01`)
    const { items } = (await saver.get('/notices')).body
    expect(items.map(({ text }) => text.replace(/\s/g, ' '))).toEqual([
      expect.stringContaining('called off the change of our fee'),
      expect.stringContaining('From 1 Mar 2027, our fee will be 1.19% a year'),
    ])
    const mails = await box.api.get(`/sandbox/outbox?to=${saver.email}`)
    expect(mails.body.items).toHaveLength(2)
  })

  it('refuses a percentage given where a fraction belongs', async () => {
    const fee = await staff.post(fees, {
      validFrom: '2027-03-01',
      rate: '0.79',
    })
    expect(fee.body.message).toBe('Enter a value from 0 % to 5 %.')
    const drift = await staff.put('/staff/settings/drift', {
      driftThreshold: '5',
    })
    expect(drift.status).toBe(400)
  })

  it('hands the threshold to the next run, and the assumptions to the outlook', async () => {
    const saver = await box.client()
    const draft = {
      name: 'Důchod',
      type: 'other',
      monthlyCzk: 1000,
      targetDate: '2047-01-01',
    }
    const outlook = async () =>
      Number(
        (await saver.post('/goals/preview', draft)).body.projection.middleCzk
      )
    const before = await outlook()
    const { assumptions } = await read('settings')
    await staff.put('/staff/settings/assumptions', {
      ...assumptions,
      sharesReturn: '0.03',
    })
    expect(await outlook()).toBeLessThan(before)

    await staff.put('/staff/settings/drift', { driftThreshold: '0.03' })
    await box.advance(1)
    const { market } = await box.ctx.db
      .selectFrom('runDays')
      .select('market')
      .orderBy('date', 'desc')
      .executeTakeFirstOrThrow()
    expect(market.driftThreshold).toBe('0.03')
  })
})
