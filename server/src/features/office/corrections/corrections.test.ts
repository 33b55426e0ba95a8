import { parseMoney, parsePrice } from '@autoinvest/core/money/amounts'
import { abs, sumBy } from '@autoinvest/core/money/decimal'
import { CATALOGUE } from '@autoinvest/core/portfolio/catalogue'
import { ACCRUAL_PER_HALER } from '@autoinvest/core/portfolio/fee'
import { standardMix } from '@autoinvest/core/portfolio/picker'
import { lotsFrom } from '@autoinvest/core/tax/lots'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { fileOf, pagesOf } from '../../../../test/activity.ts'
import { fund, makeGoal } from '../../../../test/funded-goal.ts'
import { startSandbox } from '../../../../test/sandbox.ts'
import { madeUpMarket } from '../../../sandbox/market-source.ts'
import { inTransaction } from '../../../context.ts'
import { loadBooks } from '../../books/load.ts'
import { loadTaxEntries } from '../../books/lots.ts'
import { verifyBooks } from '../../books/verify.ts'
import { showRejection } from '../payouts/shown.ts'

const WRONG_DAY = '2027-03-24'
const [LOW, HIGH] = standardMix(CATALOGUE, 'classic', 3)
const reason = 'The file had a typing error.'

/** Funds cost 40 EUR, and 41 from the week after the wrong day. */
async function world(closes: Record<string, string>) {
  const market = madeUpMarket(
    'flat',
    ({ isin }, day) =>
      parsePrice(
        (day === WRONG_DAY && closes[isin]) ||
          (day > '2027-03-28' ? '41' : '40')
      ),
    () => parsePrice('25')
  )
  const box = await startSandbox({ market, now: '2027-03-22T09:00:00Z' })
  async function saver(amount: number) {
    const client = await box.client()
    const goal = await makeGoal(box, client)
    if (amount > 0) await fund(box, goal, amount)
    const withdraw = async wanted =>
      expect(
        await client.post(
          '/withdrawals',
          { goalId: goal.id, ...wanted },
          await client.confirmed()
        )
      ).toMatchObject({ status: 201 })
    return { client, goal, withdraw }
  }
  const savers = {
    holder: await saver(900_000),
    buyer: await saver(0),
    seller: await saver(100_000),
    leaver: await saver(100_000),
    passer: await saver(0),
  }
  await box.advance(2)
  await fund(box, savers.buyer.goal, 100_000)
  await fund(box, savers.passer.goal, 100_000)
  await savers.seller.withdraw({ amountCzk: 20_000 })
  await savers.leaver.withdraw({ all: true })
  await box.advance(1)
  await savers.passer.withdraw({ all: true })
  await box.advance(1)
  await box.play('payouts', {})
  await box.advance(5)

  /** All that she has and has been paid, less the fee that has accrued. */
  async function wealth({ client, goal }) {
    const [{ book }] = await loadBooks(box.ctx, { goalIds: [goal.id] })
    const { valueCzk } = (await client.get(`/goals/${goal.id}`)).body
    const fee = book.accrual.exact / ACCRUAL_PER_HALER
    return parseMoney(valueCzk) + book.withdrawn - fee
  }
  const wealths = async () => {
    const all = {}
    for (const [name, own] of Object.entries(savers))
      all[name] = await wealth(own)
    return all as Record<keyof typeof savers, bigint>
  }
  return { box, savers, wealths, staff: await box.staff() }
}

describe('two closes that were 8 % out, a week later', () => {
  let wrong: Awaited<ReturnType<typeof world>>
  let twin: typeof wrong
  beforeAll(async () => {
    wrong = await world({ [LOW.isin]: '36.8', [HIGH.isin]: '43.2' })
    twin = await world({})
  })
  afterAll(() => Promise.all([wrong.box.close(), twin.box.close()]))

  const correct = (isin, close, path = '') =>
    wrong.staff.post(`/staff/corrections${path}`, {
      isin,
      date: WRONG_DAY,
      close,
      reason,
    })
  const rowsOf = async ({ client }) =>
    (await client.get('/transactions?type=correction')).body.items

  async function expectLikeTwin() {
    const [ours, theirs] = [await wrong.wealths(), await twin.wealths()]
    // Nobody made more than two trades in each of the two funds.
    for (const name of ['holder', 'buyer', 'seller'])
      expect(abs(ours[name] - theirs[name]), name).toBeLessThanOrEqual(4n)
    for (const name of ['leaver', 'passer'])
      expect(ours[name] - theirs[name], name).toBeGreaterThanOrEqual(-4n)
    expect((await verifyBooks(wrong.box.ctx.db)).differences).toEqual([])
  }

  test('a dry run names who gains and loses, stores nothing, and is what then happens', async () => {
    const before = await wrong.wealths()
    const { body: tried } = await correct(LOW.isin, '40', '/dry-run')
    expect(await wrong.wealths()).toEqual(before)
    const { buyer, seller, leaver, passer } = wrong.savers
    const of = ({ goal }) => tried.goals.find(each => each.goalId === goal.id)
    expect(
      [buyer, seller, leaver, passer].map(each => Math.sign(of(each).changeCzk))
    ).toEqual([-1, 1, 1, 0])
    expect(Number(of(passer).waivedCzk)).toBeGreaterThan(0)

    const { goals, ...totals } = tried
    const done = await correct(LOW.isin, 40)
    expect(done).toMatchObject({ status: 201, body: { ...totals, waiting: 0 } })
    expect(await rowsOf(buyer)).toMatchObject([
      {
        type: 'correction',
        signedCzk: of(buyer).changeCzk,
        date: '2027-03-31',
      },
    ])
    expect(await rowsOf(wrong.savers.holder)).toEqual([])
    expect((await correct(LOW.isin, '40')).body.code).toBe('nothing_to_correct')
    expect((await correct(LOW.isin, '400')).body.field).toBe('close')
  })

  test('every saver ends within a haléř a trade of a world without them, or better off', async () => {
    await correct(HIGH.isin, '40')
    await expectLikeTwin()
  })

  test('she is told, and her tax lots are those of the right price', async () => {
    const { client } = wrong.savers.buyer
    const [, row] = await rowsOf(wrong.savers.buyer)
    const { explanation } = (await client.get(`/transactions/${row.id}`)).body
    expect(explanation).toMatch(
      /price of 36\.80\sEUR .* was 40\.00\sEUR\. We took back/
    )
    expect((await client.get('/notices')).body.items).toContainEqual(
      expect.objectContaining({
        kind: 'correction_down',
        link: { to: 'transaction', id: row.id },
      })
    )
    const lotsOf = async ({ box, savers }, name) =>
      lotsFrom(await loadTaxEntries(box.ctx.db, savers[name].client.id, 2027))
    for (const name of ['buyer', 'seller'])
      expect(await lotsOf(wrong, name)).toEqual(await lotsOf(twin, name))
  })

  test("a closed goal's payout that the bank refuses goes to another account", async () => {
    const { staff, savers } = wrong
    const { client } = savers.leaver
    const { id } = (await staff.get('/staff/withdrawals')).body.items.find(
      each => each.clientId === client.id
    )
    const reject = refusedByBank =>
      staff.post(`/staff/withdrawals/${id}/reject`, { reason, refusedByBank })
    expect((await reject(true)).body.code).toBe('goal_ended')
    await staff.post(`/staff/withdrawals/${id}/approve`)
    await staff.post('/staff/payment-files', {})
    expect((await reject(false)).body.code).toBe('goal_ended')
    expect(
      JSON.stringify(
        await inTransaction(wrong.box.ctx, ctx =>
          showRejection(ctx, id, reason)
        )
      )
    ).toContain('"The reason"')
    expect((await reject(true)).status).toBe(204)
    expect((await reject(true)).status).toBe(409)
    expect((await client.get('/notices')).body.items).toContainEqual(
      expect.objectContaining({ kind: 'payout_bounced' })
    )

    const iban = 'CZ5508000000001234567899'
    await client.put('/bank-account', { iban }, await client.confirmed())
    const [change] = (await staff.get('/staff/iban-changes')).body.items
    await staff.post(`/staff/iban-changes/${change.id}/approve`, {})
    await wrong.box.play('payouts', {})
    const paid = await wrong.box.ctx.db
      .selectFrom('filedPayments')
      .select('iban')
      .where('withdrawalId', '=', id)
      .where('status', '=', 'paid')
      .execute()
    expect(paid).toEqual([{ iban }])
  })

  test('a correction can be corrected, and nothing is paid twice', async () => {
    const { passer } = await wrong.wealths()
    await correct(LOW.isin, '38')
    await correct(LOW.isin, '40')
    await expectLikeTwin()
    expect(abs((await wrong.wealths()).passer - passer)).toBeLessThanOrEqual(1n)
  })

  test('a closed goal is paid by bank; the month and its statement add up', async () => {
    const { client, goal } = wrong.savers.leaver
    expect((await client.get(`/goals/${goal.id}`)).body).toMatchObject({
      status: 'closed',
      valueCzk: '0.00',
    })
    const { items } = (await client.get('/transactions?type=withdrawal')).body
    expect(items.map(row => row.status)).toEqual(['paid', 'paid'])

    await wrong.box.advance(8)
    await twin.box.advance(8)
    const { buyer } = wrong.savers
    const { months } = (await buyer.client.get('/transactions/months')).body
    const march = months.find(month => month.month === '2027-03')
    const rows = await rowsOf(buyer)
    expect(parseMoney(march.correctedCzk)).toBe(
      rows.reduce((total, row) => total + parseMoney(row.signedCzk), 0n)
    )
    const pages = await pagesOf(await fileOf(buyer.client, march.statement))
    expect(pages.join(' ')).toMatch(
      /Opravy[^]*po opravách, je \+2\s500,00[^]*počítali\ss\scenou/
    )
    await expectLikeTwin()
  })
})

describe('a rate, a late split and the end of a fund', () => {
  const closes: Record<string, string> = {}
  let box, staff, client, goal
  const unitsOf = async isin =>
    (await loadBooks(box.ctx, { goalIds: [goal.id] }))[0].book.holdings.find(
      each => each.isin === isin
    )
  const value = async () =>
    (await client.get(`/goals/${goal.id}`)).body.valueCzk
  async function expectSound() {
    expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
    expect((await staff.get('/staff/reconciliation')).body.differences).toEqual(
      []
    )
    const { lots } = lotsFrom(await loadTaxEntries(box.ctx.db, client.id, 2027))
    const held = await box.ctx.db.selectFrom('holdings').selectAll().execute()
    for (const [isin, own] of lots)
      expect(sumBy(own, lot => lot.units)).toBe(
        sumBy(held, each => (each.isin === isin ? each.units : 0n))
      )
    return lots
  }

  beforeAll(async () => {
    const market = madeUpMarket(
      'flat',
      ({ isin }) => parsePrice(closes[isin] ?? '40'),
      day => parsePrice(day === '2027-03-01' ? '24.5' : '25')
    )
    box = await startSandbox({ market, now: '2027-03-01T09:00:00Z' })
    ;[staff, client] = [await box.staff(), await box.client()]
    goal = await makeGoal(box, client)
    const { variableSymbol } = goal
    await box.play('transfers', { variableSymbol, amountCzk: 100_000 })
    await box.advance(2)
  })
  afterAll(() => box.close())

  test('a wrong rate is corrected in every fund, also after the evening’s run', async () => {
    await box.play('advance', { minutes: 12 * 60 })
    const body = { currency: 'EUR', date: '2027-03-01', rate: '25', reason }
    expect((await staff.post('/staff/corrections', body)).body.losing).toBe(1)
    expect(await value()).toBe('100000.00')
    expect(
      (await client.get('/transactions?type=correction')).body.items
    ).toMatchObject([{ date: '2027-03-03' }])
    await box.play('advance', { minutes: 12 * 60 })
    await box.advance(4)
    await expectSound()
  })

  test('a split that was missed gives the units', async () => {
    const { units, cost } = await unitsOf(HIGH.isin)
    closes[HIGH.isin] = '32'
    await box.advance(2)
    const split = { isin: HIGH.isin, date: '2027-03-08', oldUnits: 4, reason }
    const post = newUnits =>
      staff.post('/staff/corrections', { ...split, newUnits })
    expect((await post(16)).body.field).toBe('newUnits')
    expect((await post(5)).status).toBe(201)
    expect(await unitsOf(HIGH.isin)).toMatchObject({
      units: (units * 5n) / 4n,
      cost,
    })
    expect(await value()).toBe('100000.00')
    await box.advance(1)
    await expectSound()
  })

  test('a merger exchanges the units with their lots, sells nothing, and the models follow', async () => {
    const into = CATALOGUE.find(each => each.sustainable).isin
    closes[into] = '16'
    await box.advance(4)
    const { units, cost } = await unitsOf(LOW.isin)
    const event = { isin: LOW.isin, into, date: '2027-03-15', reason }
    const post = ratio => staff.post('/staff/fund-events', { ...event, ratio })
    expect((await post('25')).body.field).toBe('ratio')
    expect((await post('2,5')).status).toBe(201)
    await box.advance(4)
    expect(await unitsOf(LOW.isin)).toBeUndefined()
    expect(await unitsOf(into)).toMatchObject({
      units: (units * 5n) / 2n,
      cost,
    })
    expect((await expectSound()).get(into)).toMatchObject([
      { boughtOn: '2027-03-01', cost },
    ])
    expect((await client.get('/transactions?type=sell')).body.items).toEqual([])
    const { holdings } = (await client.get(`/goals/${goal.id}`)).body
    expect(holdings.map(each => each.isin)).not.toContain(LOW.isin)
  })

  test('a closure pays cash, which its successor gets, and counts as a sale', async () => {
    const into = CATALOGUE.filter(each => each.sustainable)[1].isin
    const body = {
      isin: HIGH.isin,
      into,
      date: '2027-03-19',
      close: '32',
      reason,
    }
    expect((await staff.post('/staff/fund-events', body)).status).toBe(201)
    await box.advance(11)
    expect(await unitsOf(HIGH.isin)).toBeUndefined()
    expect(await unitsOf(into)).toBeDefined()
    expect(Number(await value())).toBeCloseTo(100_000, 1)
    await expectSound()
    const { lots } = (await client.get('/yearly-summaries/2027')).body
    expect(lots).toMatchObject([{ isin: HIGH.isin, soldOn: '2027-03-19' }])
  })

  test('units that were moved on are corrected where they are, on a month’s first day', async () => {
    const other = await makeGoal(box, client)
    const move = { fromGoalId: goal.id, toGoalId: other.id, all: true }
    const moved = await client.post('/moves', move, await client.confirmed())
    expect(moved.status).toBe(201)
    await box.advance(2)
    const body = { currency: 'EUR', date: '2027-03-01', rate: '24', reason }
    expect((await staff.post('/staff/corrections', body)).body).toMatchObject({
      waiting: 0,
    })
    const { items } = (await client.get('/transactions?type=correction')).body
    expect(items).toContainEqual(
      expect.objectContaining({ goalId: other.id, date: '2027-04-01' })
    )
    await box.advance(7)
    await expectSound()
  })

  test('both wait for a colleague', async () => {
    const colleague = await box.staff('operator')
    const isin = CATALOGUE.at(-1).isin
    const body = { isin, date: '2027-03-01', close: '41', reason }
    const { status, body: waiting } = await staff.post(
      '/staff/corrections',
      body
    )
    expect(status).toBe(202)
    const count = async () =>
      (await staff.get('/staff/corrections')).body.items.length
    expect(await count()).toBe(3)
    await colleague.post(`/staff/proposals/${waiting.proposalId}/approve`)
    expect(await count()).toBe(4)
    const into = CATALOGUE.at(-2).isin
    const event = { isin, into, date: '2027-04-09', ratio: 1, reason }
    expect((await staff.post('/staff/fund-events', event)).status).toBe(202)
  })
})
