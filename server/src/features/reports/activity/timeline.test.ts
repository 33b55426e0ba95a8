import { parse } from 'csv-parse/sync'
import { beforeAll, describe, expect, it } from 'vitest'

import { everyPage, withdraw } from '../../../../test/activity.ts'
import { fund, makeGoal } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'

const box = useSandbox({ now: '2027-01-25T08:00:00Z' })

const pay = async (client, goal, amountCzk, method = 'card') =>
  (await client.post('/payments', { goalId: goal.id, method, amountCzk })).body
const list = async (client, query = '') =>
  (await client.get(`/transactions?${query}`)).body.items

describe('a history of two goals', () => {
  let client, roof, sums
  const kinds = async query =>
    (await list(client, query)).map(row => `${row.type} ${row.amountCzk}`)

  beforeAll(async () => {
    client = await box.client()
    roof = await makeGoal(box, client, { name: 'Střecha' })
    sums = await makeGoal(box, client, { name: '=2+3' })
    await box.play(`payments/${(await pay(client, roof, 100_000)).id}`, {
      outcome: 'paid',
    })
    await box.play(
      `payments/${(await pay(client, roof, 777, 'pay_later')).id}`,
      { outcome: 'failed' }
    )
    await pay(client, roof, 888, 'bank_order')
    await box.advance(1)
    await fund(box, sums, 1500)
    await box.advance(1)
    await withdraw(client, sums, 500)
    await box.advance(1)
    await box.play('payouts', {})
    await client.patch(`/goals/${roof.id}`, { riskLevel: 4 })
    await box.advance(6)
  })

  it('shows each deposit, withdrawal, rebalance and fee as one row, newest first', async () => {
    expect(
      (await list(client)).map(row => [
        row.date,
        row.type,
        row.status,
        row.signedCzk,
      ])
    ).toEqual([
      ['2027-02-01', 'fee', 'done', '-0.17'],
      ['2027-02-01', 'fee', 'done', '-18.98'],
      ['2027-01-29', 'rebalance', 'done', '0.00'],
      ['2027-01-28', 'withdrawal', 'paid', '-500.00'],
      ['2027-01-26', 'deposit', 'paid', '1500.00'],
      ['2027-01-25', 'deposit', 'failed', '0.00'],
      ['2027-01-25', 'deposit', 'paid', '100000.00'],
    ])
  })

  it('counts a failed payment and an unpaid bank order nowhere, and the fee never as a withdrawal', async () => {
    expect((await client.get('/transactions/totals')).body).toMatchObject({
      listed: 7,
      count: 6,
      paidInCzk: '101500.00',
      takenOutCzk: '500.00',
      feeCzk: '19.15',
    })
    expect(await kinds('type=withdrawal')).toEqual(['withdrawal 500.00'])
  })

  it('opens a fee to its working and its sales', async () => {
    const [fee] = await list(client, `type=fee&goalId=${roof.id}`)
    const { body } = await client.get(`/transactions/${fee.id}`)
    expect(body.fee).toEqual({
      month: '2027-01',
      carriedCzk: null,
      averageValueCzk: '100000.00',
      rate: '0.0099',
      days: 7,
    })
    expect(body.explanation).toMatch(/only fee, for January.2027/)
    expect(body.trades.length).toBeGreaterThan(0)
    expect(body.trades[0]).toMatchObject({
      side: 'sell',
      price: '100.00',
      currency: 'EUR',
      rate: '25.00',
      date: '2027-02-01',
    })
  })

  it('explains every row and every trade, in both languages', async () => {
    const rows = [
      ...(await list(client)),
      ...(await list(client, 'type=sell&limit=2')),
    ]
    for (const { id } of rows) {
      const [cs, en] = await Promise.all(
        ['cs', 'en'].map(language =>
          client.get(`/transactions/${id}`, undefined, {
            'accept-language': language,
          })
        )
      )
      expect(cs.body.explanation).toMatch(/^\p{Lu}.*\.$/u)
      expect(cs.body.explanation).not.toBe(en.body.explanation)
    }
    const [rebalance] = await list(client, 'type=rebalance')
    expect(
      (await client.get(`/transactions/${rebalance.id}`)).body.explanation
    ).toContain('from risk level 3 to 4')
  })

  it('lists single trades under buy, which add up to the deposit', async () => {
    const filter = `type=buy&goalId=${sums.id}&to=2027-01-26`
    const buys = await list(client, filter)
    expect(buys.length).toBeGreaterThan(3)
    expect(buys.every(row => row.status === 'filled' && row.trade.units)).toBe(
      true
    )
    expect(
      (await client.get(`/transactions/totals?${filter}`)).body.boughtCzk
    ).toBe('1500.00')
  })

  it.each([
    ['STRECHA vklad', ['deposit 777.00', 'deposit 100000.00']],
    ['střecha 777', ['deposit 777.00']],
    ['1 500', ['deposit 1500.00']],
    ['1,500', ['deposit 1500.00']],
    ['1500,00 Kč', ['deposit 1500.00']],
    ['-500', ['withdrawal 500.00']],
    ['18', ['fee 18.98']],
    ['18,98', ['fee 18.98']],
    ['18,97', []],
    ['vyber', ['withdrawal 500.00']],
    ['střecha deposits', ['deposit 777.00', 'deposit 100000.00']],
    ['výběry', ['withdrawal 500.00']],
    ['poplatky', ['fee 0.17', 'fee 18.98']],
    ['vklady American companies', ['deposit 1500.00', 'deposit 100000.00']],
    ['failed', ['deposit 777.00']],
    ['Nezdařilo se 777', ['deposit 777.00']],
    ['refunded', []],
    ['February 2027', ['fee 0.17', 'fee 18.98']],
    ['únor střecha', ['fee 18.98']],
    ['February 2028', []],
    ['2027 výběr', ['withdrawal 500.00']],
    ...[
      '28.1.2027',
      '28. 1.',
      '28. ledna 2027',
      '28 Jan',
      'January 28, 2027',
      '2027-01-28',
    ].map(day => [day, ['withdrawal 500.00']]),
    ['31.2.2027', []],
    ['purchases 26.1. =2+3 s&p', ['buy 450.00']],
    ['%', []],
    ['9'.repeat(40), []],
  ])('finds %s', async (text, found) => {
    expect(await kinds(`q=${encodeURIComponent(text)}`)).toEqual(found)
  })

  it('finds by variable symbol, by fund and by period', async () => {
    expect(await kinds(`q=00${sums.variableSymbol}`)).toEqual(
      await kinds(`goalId=${sums.id}`)
    )
    const ofFund = await list(client, 'type=buy&q=s%26p')
    expect(new Set(ofFund.map(row => row.trade.isin))).toEqual(
      new Set(['IE00B5BMR087'])
    )
    expect(await kinds('type=deposit&q=sxr8')).toEqual([
      'deposit 1500.00',
      'deposit 100000.00',
    ])
    expect(await kinds('from=2027-01-26&to=2027-01-28&type=')).toEqual([
      'withdrawal 500.00',
      'deposit 1500.00',
    ])
  })

  it.each([
    ['cs', ';', '-500,00'],
    ['en', ',', '-500.00'],
  ])(
    'exports for %s Excel: =2+3 stays text and −500 a number',
    async (language, delimiter, amount) => {
      const { body, headers } = await client.get(
        `/transactions/export.csv?type=withdrawal&language=${language}`
      )
      expect(headers['content-type']).toContain('text/csv')
      expect(body.startsWith('\ufeff')).toBe(true)
      expect(body).toContain(
        `${delimiter}'=2+3${delimiter}${amount}${delimiter}`
      )
      expect(parse(body, { delimiter, bom: true })).toHaveLength(2)
    }
  )

  it.each([
    ['type=bonus', 'type'],
    ['goalId=7', 'goalId'],
    ['from=2027-02-30', 'from'],
    ['from=2027-02-02&to=2027-02-01', 'to'],
    [`q=${'x'.repeat(101)}`, 'q'],
    ['cursor=nonsense', 'cursor'],
  ])('refuses a bad filter and names its field (%#)', async (query, field) => {
    const { status, body } = await client.get(`/transactions?${query}`)
    expect([status, body.field]).toEqual([400, field])
    expect(body.message).toContain(field)
  })

  it("hides one client's rows from another", async () => {
    const stranger = await box.client()
    const [[row], [trade]] = [
      await list(client),
      await list(client, 'type=buy'),
    ]
    for (const path of [
      `/${row.id}`,
      `/${trade.id}`,
      `?goalId=${roof.id}`,
      `/months?goalId=${roof.id}`,
    ])
      expect((await stranger.get(`/transactions${path}`)).status).toBe(404)
    expect(await list(stranger)).toEqual([])
    expect((await stranger.get('/transactions/totals')).body.count).toBe(0)
  })

  it('counts an open checkout among the rows, and not in their total', async () => {
    const saver = await box.client()
    await pay(saver, await makeGoal(box, saver), 600)
    const totals = async q =>
      (await saver.get(`/transactions/totals?q=${q}`)).body
    expect(await totals('under way 3 Feb')).toMatchObject({
      listed: 1,
      count: 0,
    })
    expect(await totals('2 Feb')).toMatchObject({ listed: 0 })
  })

  it('heads the running month with its sum and the day of its statement', async () => {
    const { months } = (await client.get('/transactions/months')).body
    expect(months).toMatchObject([
      {
        month: '2027-02',
        running: true,
        feeCzk: '19.15',
        closingCzk: '100980.85',
        statementOn: '2027-03-05',
      },
      {
        month: '2027-01',
        paidInCzk: '101500.00',
        takenOutCzk: '500.00',
        statement: null,
        statementOn: '2027-02-05',
      },
    ])
  })

  it('keeps the history of a goal that was closed and deleted', async () => {
    await withdraw(client, sums, 'all')
    await box.advance(1)
    await box.play('payouts', {})
    expect((await client.delete(`/goals/${sums.id}`)).status).toBe(200)
    expect(
      (await list(client, `goalId=${sums.id}`)).map(row => row.goalName)
    ).toEqual(Array(5).fill('=2+3'))
    expect((await client.get('/transactions/months')).body.goals[1].ended).toBe(
      true
    )
  })
})

describe('what is under way', () => {
  it('stands on top with its steps and its expected date', async () => {
    const client = await box.client()
    const goal = await makeGoal(box, client)
    await fund(box, goal, 5000)
    await box.advance(1)
    const { settlesOn } = await withdraw(client, goal, 1000)
    const checkout = await pay(client, goal, 300)
    await fund(box, goal, 200)
    const rows = await list(client)
    expect(
      rows.map(row => [
        row.status,
        row.signedCzk,
        row.progress?.steps.map(step => step.done),
      ])
    ).toEqual([
      ['pending', '0.00', [false, false]],
      ['requested', '0.00', [true, false, false]],
      ['paid', '200.00', [true, false]],
      ['paid', '5000.00', undefined],
    ])
    expect(rows[1].progress.expectedOn).toBe(settlesOn)
    expect(
      (await client.get(`/transactions/${checkout.id}`)).body.explanation
    ).toContain('waiting')
  })

  it('is neither skipped nor repeated by paging while it is booked and new rows arrive', async () => {
    const client = await box.client()
    const goal = await makeGoal(box, client)
    const checkouts: { id: string }[] = []
    for (let count = 0; count < 4; count++)
      checkouts.push(await pay(client, goal, 100))
    for (let count = 0; count < 7; count++) await fund(box, goal, 100)
    const before = (await list(client)).map(row => row.id)
    const seen = await everyPage(client, '/transactions?limit=2', async () => {
      // First one that paging has yet to reach, then those that it has given out.
      const checkout = checkouts.shift()
      if (checkout)
        await box.play(`payments/${checkout.id}`, { outcome: 'paid' })
      if (checkouts.length < 2) await fund(box, goal, 100)
    })
    expect(seen.map(row => row.id).sort()).toEqual(before.sort())
  })
})
