import { v7 as uuid } from 'uuid'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { backOffice, saverWithGoal } from '../../../../test/back-office.ts'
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
    const owed = { email: client.email, owedCzk: '403.00' }
    expect((await staff.get(`/staff/clients/${client.id}`)).body).toMatchObject(
      owed
    )
    expect((await staff.get('/staff/custody')).body.debtors).toMatchObject([
      owed,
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
