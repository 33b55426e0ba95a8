import { addDays } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import { expect, test } from 'vitest'

import { saverWithGoal } from '../../../../test/back-office.ts'
import {
  bankAccount,
  CLIENT_IBAN,
  reconciler,
} from '../../../../test/bank-account.ts'
import { csv } from '../../../../test/dealing/stand-ins.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { today } from '../../../context.ts'

const box = useSandbox({
  unplayed: ['sandbox-bank', 'sandbox-broker', 'sandbox-custodian'],
})

const passTo = (day, time) =>
  box.play('advance', {
    minutes: Math.ceil((+pragueInstant(day, time) - +box.clock.now()) / 60_000),
  })

test('an ordinary day takes two people ten actions besides the queues', async () => {
  const [staff, colleague] = [
    await reconciler(box),
    await box.staff('operator'),
  ]
  const saver = await saverWithGoal(box)
  const statement = bankAccount()
  const read = async path => (await staff.get(`/staff/${path}`)).body
  let actions = 0
  async function act(request) {
    const { status, body } = await request
    expect(status, body.message).toBeLessThan(300)
    actions++
    return body
  }
  async function evening() {
    const date = today(box.ctx)
    await passTo(date, '18:30')
    await act(staff.get('/staff/tickets.csv'))
    const { items } = await read(`tickets?tradeOn=${date}`)
    const each = more => items.map(item => ({ date, ...more(item) }))
    const euro = { date, base: 'EUR', quote: 'CZK', rate: 25 }
    await act(staff.upload('rates', csv([euro])))
    const closes = each(({ isin, close, currency }) => ({
      isin,
      close,
      currency,
    }))
    await act(staff.upload('prices', csv(closes)))
    const fills = each(({ isin, side, units, close, currency }) => ({
      ...{ isin, side, units, price: close, currency, commission: 0 },
    }))
    await act(staff.upload('fills', csv(fills)))
    await passTo(addDays(date, 1), '09:00')
    return fills
  }
  const deposit = { amount: 10_000_000, symbol: saver.symbol }
  await staff.take(statement(box, [deposit]))
  const { id } = await saver.withdraw({ amountCzk: 5000 })
  const bought = await evening()

  actions = 0
  await act(staff.upload('bank', statement(box, [deposit])))
  const unsettled = bought.map(({ date, isin }) => ({ date, isin, units: 0 }))
  await act(staff.upload('custody', csv(unsettled)))
  await staff.post(`/staff/withdrawals/${id}/approve`)
  await act(staff.post('/staff/reconciliation/sign-offs', {}))
  const { proposalId } = await act(staff.post('/staff/payment-files', {}))
  await act(colleague.post(`/staff/proposals/${proposalId}/approve`))
  const [file] = (await read('payment-files')).items
  expect(
    await act(staff.get(`/staff/payment-files/${file.id}/content`))
  ).toContain('5000.00')
  await evening()

  expect(actions).toBe(10)
  const paid = { amount: -500_000, symbol: saver.symbol, account: CLIENT_IBAN }
  await staff.take(statement(box, [paid]))
  expect((await saver.client.get(`/withdrawals/${id}`)).body.status).toBe(
    'paid'
  )
  expect(await staff.open()).toEqual([])
})
