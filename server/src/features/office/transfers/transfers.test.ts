import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { backOffice, saverWithGoal } from '../../../../test/back-office.ts'
import { bankCsv, camt, gpc, SENDER_IBAN } from '../../../../test/bank-files.ts'
import { makeGoal } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { verifyBooks } from '../../books/verify.ts'

const OWN = 'bank?ownAccount=true'
const box = useSandbox()
let staff: Awaited<ReturnType<typeof backOffice>>
beforeAll(async () => void (staff = await backOffice(box)))
afterAll(async () =>
  expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
)

async function announce(client, goal) {
  const order = { goalId: goal.id, method: 'bank_order', amountCzk: 500 }
  return (await client.post('/payments', order)).body
}

const paymentsOf = goal =>
  box.ctx.db
    .selectFrom('payments')
    .select(['id', 'status', 'amount', 'method'])
    .where('goalId', '=', goal.id)
    .orderBy('id')
    .execute()

test("a transfer with no symbol is offered the goals of its sender's verified account", async () => {
  const [own, other] = [await saverWithGoal(box), await saverWithGoal(box)]
  await box.ctx.db
    .updateTable('kycProfiles')
    .set({ iban: SENDER_IBAN })
    .where('userId', '=', own.client.id)
    .execute()
  await staff.statement([{ amount: 77_700, id: '777' }])
  const [item] = await staff.queued(null)
  const { body } = await staff.get(`/staff/transfers/${item.id}/related`)
  const symbols = body.senderGoals.map(goal => goal.variableSymbol)
  expect(symbols).toContain(own.symbol)
  expect(symbols).not.toContain(other.symbol)
  await staff.decide(item, 'assign', { variableSymbol: own.symbol })
})

describe('imported twice is not paid twice', () => {
  test('two equal transfers count twice, and their statement once', async () => {
    const { symbol, value } = await saverWithGoal(box)
    const lines = [
      { amount: 50_000, symbol },
      { amount: 50_000, symbol },
      { amount: -100 },
    ]
    expect(await staff.statement(lines)).toMatchObject({
      added: 2,
      debits: 1,
      creditedCzk: '1000.00',
    })
    expect(await staff.statement(lines)).toMatchObject({
      added: 0,
      queued: 0,
      known: 3,
    })
    expect(await value()).toBe('1000.00')
  })

  test('overlapping statements credit each transfer once, though its id repeats', async () => {
    const { symbol, value } = await saverWithGoal(box)
    const on = (date: string) => ({ amount: 50_000, symbol, date, id: '7' })
    await staff.statement([on('2027-01-01'), on('2027-01-02')])
    const later = [on('2027-01-02'), on('2027-01-02'), on('2027-01-03')]
    expect(await staff.statement(later, { opening: 50_000 })).toMatchObject({
      added: 2,
      known: 1,
    })
    expect(await value()).toBe('2000.00')
  })

  test('another format with the same id is the same transfer', async () => {
    const { symbol } = await saverWithGoal(box)
    const lines = [{ amount: 50_000, symbol, id: '1252062368' }]
    await staff.statement(lines)
    expect(await staff.statement(lines, { write: bankCsv })).toMatchObject({
      added: 0,
      known: 1,
    })
  })

  test('where files leave doubt, staff decide', async () => {
    const { symbol, value } = await saverWithGoal(box)
    await staff.statement([{ amount: 50_000, symbol, id: '11' }])
    const again = () =>
      staff.statement([{ amount: 50_000, symbol, id: 'REF-A' }], {
        write: camt,
      })
    expect(await again()).toMatchObject({ added: 0, queued: 1 })
    const [doubt] = await staff.queued(symbol)
    expect(doubt.reason).toBe('possible_duplicate')
    expect(
      (await staff.get(`/staff/transfers/${doubt.id}/related`)).body.twins
    ).toMatchObject([{ bankId: '11' }])
    expect(
      (await staff.decide(doubt, 'dismiss', { reason: 'Same as 11' })).status
    ).toBe(204)
    expect(await again()).toMatchObject({ queued: 0, known: 1 })
    expect(await value()).toBe('500.00')
  })

  test('an equal line with no id or balances goes to staff from another file, and nowhere from the same one', async () => {
    const { symbol, value } = await saverWithGoal(box)
    const file = `Datum;Objem;VS\n4.1.2027;500;${symbol}`
    const upload = async text => (await staff.upload(OWN, text)).body
    await upload(file)
    expect(await upload(file)).toMatchObject({ known: 1, queued: 0 })
    expect(await upload(`${file}\n4.1.2027;-1;`)).toMatchObject({
      added: 0,
      known: 0,
      queued: 1,
    })
    const [second] = await staff.queued(symbol)
    expect(second.reason).toBe('possible_duplicate')
    await staff.decide(second, 'assign', { variableSymbol: symbol })
    expect(await value()).toBe('1000.00')
  })

  test("the sandbox's bank goes by the same rule", async () => {
    const { symbol, value } = await saverWithGoal(box)
    const statuses = []
    for (const bankId of ['1', '1', '2', undefined]) {
      statuses.push(
        (
          await box.play('transfers', {
            variableSymbol: symbol,
            amountCzk: 500,
            bankId,
          })
        ).status
      )
    }
    expect(statuses).toEqual(['credited', 'duplicate', 'credited', 'credited'])
    expect(await value()).toBe('1500.00')
  })
})

test('symbols compare without leading zeros', async () => {
  const client = await box.client()
  const right = await makeGoal(box, client, { variableSymbol: '4815160' })
  const wrong = await makeGoal(box, client, { variableSymbol: '481516' })
  await staff.statement([{ amount: 50_000, symbol: '0004815160' }])
  expect([await paymentsOf(right), await paymentsOf(wrong)]).toMatchObject([
    [{ amount: 50_000n }],
    [],
  ])
})

describe('what arrives counts', () => {
  test('a bank order is paid by its transfer and shows among the transactions', async () => {
    const { client, goal, symbol } = await saverWithGoal(box)
    const order = await announce(client, goal)
    expect(order.variableSymbol).toBe(symbol)
    await box.play('transfers', {
      variableSymbol: symbol,
      amountCzk: 500,
      bankId: 'A',
    })
    expect((await client.get(`/payments/${order.id}`)).body.status).toBe('paid')
    expect(
      (await client.get('/transactions?type=deposit')).body.items
    ).toMatchObject([{ amountCzk: '500.00' }])
  })

  test('announced 500 and received 450 invests 450', async () => {
    const { client, goal, symbol, value } = await saverWithGoal(box)
    const { id } = await announce(client, goal)
    expect(await value()).toBe('0.00')
    await staff.statement([{ amount: 45_000, symbol }])
    expect(await paymentsOf(goal)).toMatchObject([
      { id, status: 'paid', amount: 45_000n },
    ])
    expect(await value()).toBe('450.00')
  })

  test('an order goes to the transfer of its amount, and the other makes its own payment', async () => {
    const { client, goal, symbol } = await saverWithGoal(box)
    const { id } = await announce(client, goal)
    await staff.statement([
      { amount: 20_000, symbol },
      { amount: 50_000, symbol },
    ])
    expect(await paymentsOf(goal)).toMatchObject([
      { id, status: 'paid', amount: 50_000n },
      { status: 'paid', amount: 20_000n },
    ])
  })

  test("a standing order's money leaves an announced order waiting", async () => {
    const { client, goal, symbol } = await saverWithGoal(box)
    const plan = {
      goalId: goal.id,
      amountCzk: 300,
      frequency: 'monthly',
      dayOfPeriod: 20,
      method: 'standing_order',
    }
    await client.post('/recurring-plans', plan, await client.confirmed())
    await announce(client, goal)
    await staff.statement([{ amount: 30_000, symbol }])
    expect(await paymentsOf(goal)).toMatchObject([
      { status: 'pending' },
      { status: 'paid', method: 'standing_order' },
    ])
  })
})

describe('to the staff queue, whole', () => {
  test('amounts outside the limits, with haléře or not in crowns can only go back', async () => {
    const { symbol, value } = await saverWithGoal(box)
    await staff.statement(
      [9900, 100_000_100, 50_050, 10_000, 100_000_000].map(amount => ({
        amount,
        symbol,
      }))
    )
    await staff.upload(OWN, `Datum;Objem;Měna;VS\n4.1.2027;500;EUR;${symbol}`)
    const queued = await staff.queued(symbol)
    expect(
      queued.map(item => [item.reason, item.amount, item.canAssign])
    ).toEqual([
      ['under_minimum', '99.00', false],
      ['over_maximum', '1000001.00', false],
      ['not_whole_crowns', '500.50', false],
      ['foreign_currency', '500.00', false],
    ])
    expect(
      (await staff.decide(queued[0], 'assign', { variableSymbol: symbol })).body
        .code
    ).toBe('not_assignable')
    expect((await staff.decide(queued[0], 'return')).status).toBe(204)
    expect((await staff.decide(queued[3], 'return')).body.code).toBe(
      'not_returnable'
    )
    expect(await value()).toBe('1000100.00')
  })

  test('an unknown symbol waits until staff assign it, which only one of two can', async () => {
    const { symbol, value } = await saverWithGoal(box)
    await staff.statement([{ amount: 70_000, symbol: '99' }])
    const [item] = await staff.queued('99')
    expect(item).toMatchObject({
      reason: 'unknown_symbol',
      senderIban: SENDER_IBAN,
    })
    expect(
      (
        await staff.get(
          `/staff/transfers/${item.id}/owner?variableSymbol=${symbol}`
        )
      ).body.goalName
    ).toBe('Střecha')
    expect(
      (await staff.decide(item, 'assign', { variableSymbol: '98' })).body.code
    ).toBe('unknown_symbol')
    expect(
      (await staff.decide(item, 'assign', { variableSymbol: symbol })).status
    ).toBe(204)
    expect((await staff.decide(item, 'return')).body.code).toBe(
      'already_decided'
    )
    expect(await value()).toBe('700.00')
    const bySender = await staff.get('/staff/audit?q=Nov%C3%A1kov%C3%A1')
    expect(bySender.body.items[0].subject).toBe(item.id)
  })

  test('two different symbols fund neither goal', async () => {
    const { symbol } = await saverWithGoal(box)
    await staff.upload(
      OWN,
      `Datum;Objem;VS;Zpráva\n4.1.2027;500;${symbol};VS 123`
    )
    expect(await staff.queued(symbol)).toMatchObject([
      { reason: 'conflicting_symbols' },
    ])
  })

  test('a client who is not approved, and a closing or deleted goal, get nothing', async () => {
    const waiting = await saverWithGoal(box, { kycStatus: 'pending_review' })
    const closing = await saverWithGoal(box)
    const deleted = await saverWithGoal(box)
    await staff.statement([{ amount: 10_000, symbol: closing.symbol }])
    await closing.withdraw({ all: true })
    await deleted.client.delete(`/goals/${deleted.goal.id}`)
    for (const [{ symbol }, reason] of [
      [waiting, 'kyc_not_approved'],
      [closing, 'goal_closed'],
      [deleted, 'goal_closed'],
    ] as const) {
      await staff.statement([{ amount: 50_000, symbol }])
      const next = gpc([{ amount: 60_000, symbol }], box.ctx.config.dealer)
      expect((await staff.upload('bank/preview', next)).body.queued).toBe(1)
      const [item] = await staff.queued(symbol)
      expect(item.reason).toBe(reason)
      expect(
        (await staff.decide(item, 'assign', { variableSymbol: symbol })).body
          .code
      ).toBe(reason)
    }
  })
})
