import { parseMoney } from '@autoinvest/core/money/amounts'
import { afterEach, beforeAll, describe, expect, it } from 'vitest'

import { saverWithGoal } from '../../../../test/back-office.ts'
import {
  bankAccount,
  CLIENT_IBAN,
  reconciler,
} from '../../../../test/bank-account.ts'
import { gpc } from '../../../../test/bank-files.ts'
import { fund } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { inTransaction, today } from '../../../context.ts'
import { verifyBooks } from '../../books/verify.ts'
import { awaitedMovements, expectMovements } from './expected.ts'

const payByCard = async (box, { client, goal }, amountCzk: number) => {
  const { body } = await client.post(
    '/payments',
    { goalId: goal.id, method: 'card', amountCzk },
    await client.confirmed()
  )
  await box.play(`payments/${body.id}`, { outcome: 'paid' })
  return body.id
}

describe('against a bank of its own', () => {
  const box = useSandbox({ unplayed: ['sandbox-bank'] })
  const issue = bankAccount()
  let staff, saver
  const house = async () => parseMoney((await staff.page()).houseCzk)
  const send = (lines = []) => staff.take(issue(box, lines))
  const payout = (amount: number) => ({
    amount,
    symbol: saver.symbol,
    account: CLIENT_IBAN,
  })

  /** Each day's statement settles the trades that are due. */
  async function pass(days: number) {
    for (let left = days; left > 0; left--) {
      await box.advance(1)
      const due = await awaitedMovements(box.ctx, today(box.ctx))
      await send(due.map(each => ({ amount: Number(each.amount) })))
    }
  }

  beforeAll(async () => {
    staff = await reconciler(box)
    saver = await saverWithGoal(box)
    await send([{ amount: 100_000_00, symbol: saver.symbol }])
  })
  afterEach(async () => {
    expect(await staff.open()).toEqual([])
    expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
  })

  it('keeps an unknown debit open, and signed off, until it is booked once with a reason', async () => {
    const file = issue(box, [{ amount: -300_000_00 }])
    expect(await staff.take(file)).toMatchObject({ debits: 1 })
    expect(await staff.take(`${file}\r\n`)).toMatchObject({
      debits: 0,
      known: 1,
    })
    expect(await staff.open()).toEqual([['unknown_debit', '300000.00']])
    expect((await staff.get('/staff/queues')).body.differences.count).toBe(1)

    const [{ id }] = (await staff.page()).differences
    const sign = body => staff.post('/staff/reconciliation/sign-offs', body)
    expect((await sign({ note: 'Asked' })).body.code).toBe('unseen_difference')
    expect((await sign({ seen: [id] })).body.field).toBe('note')
    expect((await sign({ seen: [id], note: 'Asked' })).status).toBe(204)

    const before = await house()
    const booking = { differenceId: id, way: 'house', reason: 'Our own' }
    const book = () => staff.post('/staff/reconciliation/bookings', booking)
    expect([(await book()).status, (await book()).status]).toEqual([204, 409])
    expect((await house()) - before).toBe(-300_000_00n)
    expect(await saver.value()).toBe('100000.00')
    const { items } = (await staff.get('/staff/reconciliation/sign-offs')).body
    expect(items).toMatchObject([
      {
        signedBy: staff.email,
        note: 'Asked',
        report: { differences: [{ id }] },
      },
    ])
  })

  it("gives the house the bank's interest, and a reversal that is set aside", async () => {
    const before = await house()
    await send([{ amount: 12_34 }, { amount: -500_00, reversal: true }])
    expect(await staff.open()).toEqual([])
    for (const line of await staff.queued(null))
      await staff.decide(line, 'dismiss', { reason: "The house's" })
    expect((await house()) - before).toBe(12_34n - 500_00n)
  })

  it('shows a missing statement by the next noon, and then the gap that it leaves', async () => {
    await box.advance(1)
    const lost = issue(box, [{ amount: 700_00, symbol: saver.symbol }])
    await box.advance(1)
    expect(await staff.open()).toEqual([])
    await box.play('advance', { minutes: 4 * 60 })
    expect(await staff.open()).toEqual([['missing_statement', null]])
    await send()
    expect(await staff.open()).toEqual([['statement_gap', '700.00']])
    await staff.take(lost)
  })

  it("settles a day's trades as one sum, also when the statement came first", async () => {
    await send([{ amount: -70_01 }])
    const trade = (id: string, amount: bigint) => ({
      id: `00000000-0000-7000-8000-00000000000${id}`,
      account: 'issuer' as const,
      amount,
      aroseOn: today(box.ctx),
      dueOn: today(box.ctx),
      subject: 'VWCE',
    })
    await inTransaction(box.ctx, ctx =>
      expectMovements(ctx, [trade('1', -100_01n), trade('2', 30_00n)])
    )
    expect((await staff.get('/staff/bank-lines')).body.items[0]).toMatchObject({
      amount: '-70.01',
      status: 'settled',
    })
  })

  it('pays a withdrawal by its debit, shows a second one, and takes no bounce for a deposit', async () => {
    const { id } = await saver.withdraw({ amountCzk: 5000 })
    await pass(2)
    expect((await staff.file()).status).toBe(201)
    const unsigned = async (amount: string, path = 'bank') =>
      (
        await staff.upload(
          `${path}?ownAccount=true`,
          `Datum;Částka;VS\n${today(box.ctx)};${amount};${saver.symbol}`
        )
      ).body
    expect((await unsigned('5000')).message).toMatch(/^Line 2: .*no sign/)
    for (const amount of ['4000', '+5000'])
      expect(await unsigned(amount, 'bank/preview')).toMatchObject({ read: 1 })
    await send([payout(-5000_00)])
    const { client } = saver
    expect((await client.get(`/withdrawals/${id}`)).body.status).toBe('paid')
    expect(
      (await client.get('/notices')).body.items.map(each => each.kind)
    ).toContain('withdrawal_paid')

    await send([payout(-5000_00)])
    expect(await staff.open()).toEqual([['paid_twice', '5000.00']])
    await staff.book('paid_twice', 'house')

    const value = await saver.value()
    await send([payout(5000_00)])
    const [bounce] = await staff.queued(saver.symbol)
    expect(bounce.reason).toBe('possible_bounce')
    await staff.decide(bounce, 'book', { originalId: id })
    expect(await saver.value()).toBe(value)
  })

  it('shows a payment that the bank never made, and files it again', async () => {
    await send([{ amount: 50_00 }])
    await staff.decide((await staff.queued(null))[0], 'return')
    await staff.file()
    await pass(4)
    expect(await staff.open()).toEqual([['payment_not_debited', '50.00']])
    await staff.book('payment_not_debited', 'again')
    expect((await staff.file()).body.count).toBe(1)
    await send([{ amount: -50_00 }])
  })

  it("clears card payments with the acquirer's payout, at the house's charge", async () => {
    await payByCard(box, saver, 10_000)
    await send([{ amount: 9_850_00 }])
    const [first] = await staff.queued(null)
    expect(first.cardChargeCzk).toBe('150.00')
    const before = await house()
    const book = chargeCzk => staff.decide(first, 'card-payout', { chargeCzk })
    expect([(await book(151)).status, (await book(150)).status]).toEqual([
      409, 204,
    ])
    const id = await payByCard(box, saver, 2000)
    await send([{ amount: 1970_00 }])
    expect((await staff.page()).acquirerCzk).toBe('0.00')
    expect((await house()) - before).toBe(-180_00n)

    await box.play(`payments/${id}`, { outcome: 'charged_back' })
    const [chargeback] = await staff.queued(saver.symbol)
    await staff.decide(chargeback, 'dismiss', { reason: 'We bear it' })
    await send([{ amount: -2000_00 }])
    await staff.book('unknown_debit', 'acquirer')
    expect((await staff.page()).acquirerCzk).toBe('0.00')
    expect((await house()) - before).toBe(-2180_00n)
  })

  it('shows an invented statement as soon as the real one comes', async () => {
    const invented = [{ amount: 5_000_000_00, date: today(box.ctx) }]
    const opening = Number(
      parseMoney((await staff.page()).statement.closingCzk)
    )
    await staff.take(gpc(invented, { ...box.ctx.config.dealer, opening }))
    await pass(1)
    expect(await staff.open()).toEqual([['statement_gap', '5000000.00']])
    await staff.book('statement_gap', 'house')
  })

  it('shows money that entered the books past the statements', async () => {
    await fund(box, saver.goal, 400)
    expect(await staff.open()).toEqual([['books_differ', '400.00']])
    await staff.book('books_differ', 'house')
  })

  it("exports a period's entries", async () => {
    const csv = to => staff.get(`/staff/ledger.csv?from=2027-01-04&to=${to}`)
    const rows = (await csv('2027-01-04')).body.trim().split('\r\n').slice(1)
    expect(rows[0]).toMatch(/^\d+,2027-01-04,deposit,bank,goal,100000.00,,,/)
    expect(rows.filter(row => !row.includes(',2027-01-04,'))).toEqual([])
    expect((await csv('2027-01-03')).status).toBe(400)
  })
})

describe('in the sandbox', () => {
  const box = useSandbox({ now: '2027-01-25T08:00:00Z' })

  it('agrees by itself through cards, trades, a reversal, payouts and a sweep of fees', async () => {
    const staff = await reconciler(box)
    const saver = await saverWithGoal(box)
    const transfer = { variableSymbol: saver.symbol, amountCzk: 50_000 }
    const steps = [
      () => box.play('transfers', transfer),
      () => box.play('transfers', transfer),
      () => payByCard(box, saver, 30_000),
      () => box.advance(1),
      () => box.play('transfers', { ...transfer, reversal: true }),
      async () => {
        const [line] = await staff.queued(saver.symbol)
        const related = await staff.get(`/staff/transfers/${line.id}/related`)
        const originalId = related.body.originals[0].id
        await staff.decide(line, 'book', { originalId })
      },
      () => saver.withdraw({ amountCzk: 1000 }),
      () => box.advance(36),
      async () =>
        staff.post(`/staff/payment-files/${(await staff.file()).body.id}/paid`),
      () => box.advance(5),
    ]
    for (const [at, step] of steps.entries()) {
      await step()
      expect([at, await staff.open()]).toEqual([at, []])
    }
    const { items } = (await staff.get('/staff/filed-payments')).body
    expect(items.map(each => each.iban)).toEqual([
      CLIENT_IBAN,
      box.ctx.config.dealer.ownIban,
    ])
    const page = await staff.page()
    expect(page.statement.closingCzk).not.toBe('0.00')
    expect(page.acquirerCzk).toBe('0.00')
    expect(parseMoney(page.feesCzk) + parseMoney(items[1].amount)).toBe(
      parseMoney((await staff.get('/staff/custody')).body.feesCzk)
    )

    await box.play('debits', { amountCzk: 300_000 })
    await staff.statement([{ amount: 900_00, date: page.today }], {
      opening: null,
    })
    await box.advance(1)
    expect(await staff.open()).toEqual([
      ['statement_gap', '900.00'],
      ['unknown_debit', '300000.00'],
    ])
  })
})
