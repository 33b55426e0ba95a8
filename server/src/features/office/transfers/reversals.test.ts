import { v7 as uuid } from 'uuid'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { backOffice, saverWithGoal } from '../../../../test/back-office.ts'
import { makeGoal } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { verifyBooks } from '../../books/verify.ts'

const box = useSandbox()
let staff: Awaited<ReturnType<typeof backOffice>>
beforeAll(async () => void (staff = await backOffice(box)))
afterAll(async () =>
  expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
)

describe('a reversal', () => {
  async function reverse(symbol: string, amount: number) {
    await staff.statement([{ amount: -amount, symbol, reversal: true }])
    const reversal = (await staff.queued(symbol)).at(-1)
    const { originals } = (
      await staff.get(`/staff/transfers/${reversal.id}/related`)
    ).body
    return { reversal, originalId: originals[0].id }
  }
  let toldToDebtor: () => Promise<string>
  const ledgerOf = (goal, kind) =>
    box.ctx.db
      .selectFrom('ledger')
      .select('amount')
      .where('goalId', '=', goal.id)
      .where('kind', '=', kind)
      .execute()

  test('is neither returned nor assigned, but booked once against its original', async () => {
    const { goal, symbol, value } = await saverWithGoal(box)
    await staff.statement([
      { amount: 100_000, symbol },
      { amount: 40_100, symbol },
    ])
    await box.advance(1)
    const { reversal, originalId } = await reverse(symbol, 40_100)
    expect((await staff.decide(reversal, 'return')).status).toBe(409)
    expect(
      (await staff.decide(reversal, 'assign', { variableSymbol: symbol }))
        .status
    ).toBe(409)
    expect(
      (await staff.decide(reversal, 'book', { originalId: uuid() })).body.code
    ).toBe('not_its_original')
    expect((await staff.decide(reversal, 'book', { originalId })).status).toBe(
      204
    )
    await box.advance(1)
    expect(await ledgerOf(goal, 'reversal')).toEqual([{ amount: 40_100n }])
    expect(await value()).toBe('1000.00')

    await staff.statement([
      { amount: -40_100, symbol, reversal: true, date: '2027-01-05' },
    ])
    const [second] = await staff.queued(symbol)
    expect((await staff.decide(second, 'book', { originalId })).body.code).toBe(
      'not_its_original'
    )
  })

  test('of a transfer that no goal got takes both off the queue', async () => {
    await staff.statement([{ amount: 40_200, symbol: '77' }])
    const { reversal, originalId } = await reverse('77', 40_200)
    await staff.decide(reversal, 'book', { originalId })
    expect(await staff.queued('77')).toEqual([])
  })

  const book = async (symbol: string, amount: number) => {
    const { reversal, originalId } = await reverse(symbol, amount)
    expect((await staff.decide(reversal, 'book', { originalId })).status).toBe(
      204
    )
  }
  const told = async client =>
    (await client.get('/notices')).body.items.map(notice => notice.kind)
  const seen = async (client, id) =>
    (await client.get(`/withdrawals/${id}`)).body
  const owed = async client =>
    (await staff.get(`/staff/clients/${client.id}`)).body.owedCzk
  const approve = (id: string) => staff.post(`/staff/withdrawals/${id}/approve`)
  async function sell() {
    await box.advance(1)
    while (
      (await staff.get('/staff/withdrawals')).body.items.some(
        item => !item.sold
      )
    )
      await box.advance(1)
  }

  test('comes before an unpaid withdrawal, which waits while the reversal is queued', async () => {
    const [sold, approved] = [
      await saverWithGoal(box),
      await saverWithGoal(box),
    ]
    await staff.statement(
      [sold, approved].map(({ symbol }) => ({ amount: 3_000_000, symbol }))
    )
    const first = await sold.withdraw({ amountCzk: 29_000 })
    const second = await approved.withdraw({ amountCzk: 29_000 })
    await sell()
    await approve(second.id)
    const queued = [
      await reverse(sold.symbol, 3_000_000),
      await reverse(approved.symbol, 3_000_000),
    ]
    expect((await approve(first.id)).body.code).toBe('reversal_waits')
    expect((await box.play('payouts', {})).paid).toBe(0)

    for (const { reversal, originalId } of queued)
      await staff.decide(reversal, 'book', { originalId })
    await sell()
    expect((await box.play('payouts', {})).paid).toBe(0)
    expect(await seen(sold.client, first.id)).toMatchObject({
      status: 'rejected',
      note: expect.stringContaining('the bank took a deposit back'),
    })
    expect([
      await sold.value(),
      await approved.value(),
      await owed(sold.client),
    ]).toEqual(['0.00', '0.00', '0.00'])
    expect(await told(approved.client)).toEqual(
      expect.arrayContaining(['deposit_reversed', 'withdrawal_called_off'])
    )
  })

  test('leaves a filed withdrawal and takes from her other goal, also what a fall in prices left short', async () => {
    const { client, symbol, withdraw } = await saverWithGoal(box)
    const other = await makeGoal(box, client)
    await staff.statement([
      { amount: 1_000_000, symbol },
      { amount: 2_000_000, symbol: other.variableSymbol },
    ])
    const { id } = await withdraw({ amountCzk: 4000 })
    await sell()
    await approve(id)
    await staff.post('/staff/payment-files', {})
    await book(symbol, 1_000_000)
    await box.play('market', { assetClass: 'equity', factor: 0.95 })
    await box.advance(5)
    await box.play('payouts', {})

    expect((await seen(client, id)).status).toBe('paid')
    const { items } = (await client.get('/transactions')).body
    const taken = items.filter(row => row.type === 'reversal')
    expect(taken).toHaveLength(3)
    expect(
      taken.reduce((total, row) => total + Math.round(row.amountCzk * 100), 0)
    ).toBe(1_000_000)
    expect(await owed(client)).toBe('0.00')
    expect(await told(client)).toContain('reversal_shared')
  })

  test('leaves a debt that her next payouts repay first', async () => {
    const { client, symbol, withdraw } = await saverWithGoal(box)
    await staff.statement([{ amount: 60_000, symbol }])
    await withdraw({ all: true })
    await box.advance(1)
    await box.play('payouts', {})
    await book(symbol, 60_000)
    await box.advance(1)
    expect([await owed(client), await told(client)]).toEqual([
      '600.00',
      expect.arrayContaining(['debt_owed']),
    ])

    const next = await makeGoal(box, client)
    await staff.statement([{ amount: 500_000, symbol: next.variableSymbol }])
    const covered = await withdraw({ goalId: next.id, amountCzk: 200 })
    const wanted = { goalId: next.id, amountCzk: 1000 }
    const { body: preview } = await client.post('/withdrawals/preview', wanted)
    expect(preview).toMatchObject({ payoutCzk: '600.00', debtCzk: '400.00' })
    const { id } = await withdraw(wanted)
    expect(await seen(client, id)).toMatchObject({
      payoutCzk: '600.00',
      note: expect.stringMatching(/^400.*what you owe/),
    })
    await sell()
    for (const each of [covered.id, id]) await approve(each)
    const { body: file } = await staff.post('/staff/payment-files', {})
    expect(file).toMatchObject({ count: 1, totals: [{ amount: '600.00' }] })
    const closing = await staff.post(`/staff/clients/${client.id}/close-debt`, {
      reason: 'Twice',
    })
    expect(closing.status).toBe(409)
    await staff.post(`/staff/payment-files/${file.id}/paid`)
    expect(await owed(client)).toBe('0.00')
    expect(await seen(client, covered.id)).toMatchObject({
      status: 'paid',
      payoutCzk: '0.00',
    })
    expect((await client.get(`/transactions/${id}`)).body.explanation).toMatch(
      /400.*went to what you owed.*600/
    )
    expect(await told(client)).toContain('debt_repaid')
  })

  test('of money that was withdrawn long ago is owed by the client', async () => {
    const { client, goal, symbol, withdraw } = await saverWithGoal(box)
    await staff.statement([{ amount: 40_300, symbol }])
    await withdraw({ all: true })
    await box.advance(1)
    await box.play('payouts', {})
    await box.advance(30)
    const { reversal, originalId } = await reverse(symbol, 40_300)
    await staff.decide(reversal, 'book', { originalId })
    await box.advance(1)
    expect(await ledgerOf(goal, 'shortfall')).toEqual([{ amount: 40_300n }])
    toldToDebtor = async () =>
      (await client.get(`/transactions/${reversal.id}`)).body.explanation
    const debtor = { email: client.email, owedCzk: '403.00' }
    expect((await staff.get(`/staff/clients/${client.id}`)).body).toMatchObject(
      debtor
    )
    expect((await staff.get('/staff/custody')).body.debtors).toMatchObject([
      debtor,
    ])
  })

  test('leaves a debt that transfers repay and staff close, while the bank should hold the same', async () => {
    const custody = async () => (await staff.get('/staff/custody')).body
    const {
      bankCzk,
      debtors: [{ id: clientId }],
    } = await custody()
    await staff.statement(
      [10_050, 50_000].map(amount => ({ amount, symbol: '88' }))
    )
    const [part, tooMuch] = await staff.queued('88')
    expect([part.canRepay, tooMuch.canRepay]).toEqual([true, false])
    expect((await staff.decide(tooMuch, 'repay', { clientId })).body.code).toBe(
      'not_a_repayment'
    )
    await staff.decide(tooMuch, 'dismiss', { reason: 'Not ours' })
    expect((await staff.decide(part, 'repay', { clientId })).status).toBe(204)
    expect(await custody()).toMatchObject({
      bankCzk,
      debtors: [{ owedCzk: '302.50' }],
    })
    expect(await toldToDebtor()).toContain('302.50')

    const { reversal, originalId } = await reverse('88', 10_050)
    await staff.decide(reversal, 'book', { originalId })
    expect(await custody()).toMatchObject({
      bankCzk,
      debtors: [{ owedCzk: '403.00' }],
    })

    const close = () =>
      staff.post(`/staff/clients/${clientId}/close-debt`, {
        reason: 'Borne by us',
      })
    expect([(await close()).status, (await close()).status]).toEqual([204, 409])
    expect(await custody()).toMatchObject({ bankCzk, debtors: [] })
    expect(await toldToDebtor()).toContain('has been settled')
    expect((await staff.get('/staff/audit?q=debt')).body.items).toMatchObject([
      { action: 'debt.closed', detail: { owedCzk: '403.00' } },
      { action: 'transfer.repaid', about: { amount: '100.50' } },
    ])
  })
})

describe('a chargeback', () => {
  async function paidByCard(outcome = 'paid') {
    const client = await box.client()
    const goal = await makeGoal(box, client)
    const payment = { goalId: goal.id, method: 'card', amountCzk: 30_000 }
    const { id } = (await client.post('/payments', payment)).body
    const play = outcome => box.play(`payments/${id}`, { outcome })
    await play(outcome)
    await box.advance(3)
    return { client, goal, id, play }
  }

  test('waits for staff once, holds her payout, and then comes before it', async () => {
    const { client, goal, id, play } = await paidByCard()
    const asked = { goalId: goal.id, amountCzk: 29_000 }
    const { body: withdrawal } = await client.post(
      '/withdrawals',
      asked,
      await client.confirmed()
    )
    await box.advance(3)
    const differences = async () =>
      (await staff.get('/staff/reconciliation')).body.differences.map(
        each => each.kind
      )
    const before = await differences()
    for (const outcome of ['charged_back', 'paid', 'charged_back'])
      await play(outcome)
    const queued = await staff.queued(goal.variableSymbol)
    expect(queued).toMatchObject([
      { kind: 'credit_reversal', amount: '30000.00' },
    ])
    const approval = await staff.post(
      `/staff/withdrawals/${withdrawal.id}/approve`
    )
    expect(approval.body.code).toBe('reversal_waits')

    const { body } = await staff.get(`/staff/transfers/${queued[0].id}/related`)
    expect(body.originals).toMatchObject([{ id }])
    await staff.decide(queued[0], 'book', { originalId: id })
    await box.advance(3)
    expect(
      (await client.get(`/withdrawals/${withdrawal.id}`)).body.status
    ).toBe('rejected')
    expect((await client.get(`/goals/${goal.id}`)).body.valueCzk).toBe('0.00')
    const entries = await box.ctx.db
      .selectFrom('postings')
      .select(['kind', 'crowns'])
      .where('goalId', '=', goal.id)
      .where('account', 'in', ['acquirer', 'bank'])
      .execute()
    expect(entries.reduce((all, entry) => all + entry.crowns, 0n)).toBe(0n)
    expect(await differences()).toEqual(before)
    await play('charged_back')
    expect(await staff.queued(goal.variableSymbol)).toEqual([])
  })

  test('of a payment that no goal got only ends the refund', async () => {
    const { goal, play } = await paidByCard('failed')
    await play('paid')
    expect(await play('charged_back')).toEqual({ status: 'refunded' })
    expect(await staff.queued(goal.variableSymbol)).toEqual([])
  })
})
