import { openAsBlob } from 'node:fs'

import { sql } from 'kysely'
import { beforeAll, expect, inject, it } from 'vitest'

import { saverWithGoal } from '../../../../test/back-office.ts'
import {
  bankAccount,
  CLIENT_IBAN,
  reconciler,
} from '../../../../test/bank-account.ts'
import { startSandbox } from '../../../../test/sandbox.ts'
import { markRestored } from '../../../cli/mark-restored.ts'
import { today } from '../../../context.ts'
import { openEmbedded } from '../../../db/embedded.ts'
import { writeSetting } from '../../../db/settings.ts'
import { runDueDays } from '../../../jobs/daily-run/run.ts'
import { CLOCK_OFFSET } from '../../../sandbox/clock-offset.ts'
import { verifyBooks } from '../../books/verify.ts'
import { lastRunDay } from '../../market/run-market.ts'
import { issueAccessToken } from '../../people/auth/access-tokens.ts'
import { issueConfirmation } from '../../people/auth/confirmations.ts'

const unplayed = ['sandbox-bank']
const RESTORED_AT = Date.parse('2027-01-11T08:00:00Z')
const NAMES = ['filed', 'approved', 'unsold', 'unseen', 'closing', 'unpaid']
let backup: Blob
const savers = {} as Record<string, Awaited<ReturnType<typeof saverWithGoal>>>

// The backup holds a withdrawal at each stage. Then the bank pays all but one.
beforeAll(async () => {
  const connection = await openEmbedded(
    null,
    await openAsBlob(inject('emptyDatabase'))
  )
  const box = await startSandbox({ connection, unplayed })
  const staff = await reconciler(box)
  for (const name of NAMES) savers[name] = await saverWithGoal(box)
  await staff.take(
    bankAccount()(box, [
      ...NAMES.map(name => ({
        amount: 100_000_00,
        symbol: savers[name].symbol,
      })),
      { amount: 50_00 },
    ])
  )
  await box.advance(1)
  const filed = await savers.filed.withdraw({ amountCzk: 1000 })
  const approved = await savers.approved.withdraw({ amountCzk: 2000 })
  await savers.unpaid.withdraw({ amountCzk: 6000 })
  await box.advance(1)
  await staff.post(`/staff/withdrawals/${filed.id}/approve`)
  await staff.post('/staff/payment-files', {})
  await staff.post(`/staff/withdrawals/${approved.id}/approve`)
  await savers.unsold.withdraw({ amountCzk: 3000 })
  backup = await connection.dump()
  await box.close()
})

const debit = (name: string, crowns: number) => ({
  amount: -crowns * 100,
  symbol: savers[name].symbol,
  account: CLIENT_IBAN,
  date: '2027-01-08',
})

async function restored() {
  const connection = await openEmbedded(null, backup)
  await writeSetting(connection.db, CLOCK_OFFSET, RESTORED_AT - Date.now())
  await sql.raw(markRestored()).execute(connection.db)
  return startSandbox({ connection, unplayed })
}

it('lets a missed day wait for its own prices, and no old file be downloaded', async () => {
  const box = await restored()
  const { db } = box.ctx
  await db.deleteFrom('prices').where('date', '>=', '2027-01-07').execute()
  await runDueDays(box.ctx)
  expect(await lastRunDay(db)).toBe('2027-01-06')

  const staff = await reconciler(box)
  const [{ id }] = (await staff.get('/staff/payment-files')).body.items
  const { body } = await staff.get(`/staff/payment-files/${id}/content`)
  expect(body.code).toBe('restored')
  await box.close()
})

it.each([
  ['resume', 'ask', 'wait', 'last', 'lost', 'book'],
  ['lost', 'book', 'wait', 'last', 'ask', 'resume'],
])(
  'pays nobody twice when staff %s, %s, %s, %s, %s and %s',
  async (...order) => {
    const box = await restored()
    const staff = await reconciler(box)
    const issue = bankAccount(600_050_00)
    const lost = issue(box, [
      debit('filed', 1000),
      debit('approved', 2000),
      debit('unsold', 3000),
      debit('unseen', 4000),
      debit('closing', 99_000),
      { amount: -50_00, date: '2027-01-08' },
    ])
    const as = async ({ client }) =>
      box.caller(await issueAccessToken(box.ctx, 'client', client.id))

    await box.advance(0)
    const { items: sales } = (
      await (
        await as(savers.unsold)
      ).get(`/goals/${savers.unsold.goal.id}/orders`)
    ).body
    expect(sales[0]).toMatchObject({
      side: 'sell',
      status: 'filled',
      tradeOn: '2027-01-06',
    })

    const steps = {
      resume: () =>
        staff.put('/staff/halt', { halted: false, reason: 'Restored' }),
      // She sees her money again, and asks for all of it.
      async ask() {
        const { client, goal } = savers.closing
        const { status } = await (
          await as(savers.closing)
        ).post(
          '/withdrawals',
          { goalId: goal.id, all: true },
          { 'x-confirmation': await issueConfirmation(box.ctx, client.id) }
        )
        expect(status).toBe(201)
      },
      wait: () => box.advance(2),
      last: () => staff.take(issue(box)),
      lost: () => staff.take(lost),
      async book() {
        expect((await staff.book('unknown_debit', 'house')).status).toBe(409)
        for (let left = 2; left > 0; left--)
          expect((await staff.book('unknown_debit', 'withdrawal')).status).toBe(
            204
          )
      },
    }
    for (const [at, step] of order.entries()) {
      await steps[step]()
      const made = await staff.file()
      expect([at, made.body.code]).toEqual([
        at,
        expect.stringMatching(/halted|restored/),
      ])
    }
    await box.advance(1)
    expect(today(box.ctx)).toBe('2027-01-14')
    const { id } = (await staff.file()).body
    const { items } = (await staff.get(`/staff/filed-payments?fileId=${id}`))
      .body
    expect(items.map(each => each.variableSymbol)).toEqual([
      savers.unpaid.symbol,
      savers.closing.symbol,
    ])
    expect(items[0].amount).toBe('6000.00')
    expect(Number(items[1].amount)).toBeGreaterThan(950)
    expect(Number(items[1].amount)).toBeLessThan(1000)
    const unseen = await (
      await as(savers.unseen)
    ).get('/transactions?type=withdrawal')
    expect(unseen.body.items).toMatchObject([{ amountCzk: '4000.00' }])
    expect(await staff.queued(null)).toEqual([])
    // This bank was never told of the broker's trades.
    expect(
      (await staff.open()).filter(([kind]) => kind !== 'unsettled')
    ).toEqual([])
    expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
    await box.close()
  }
)
