import { expect, it } from 'vitest'

import { useSandbox } from '../../../../test/sandbox.ts'
import { forget } from '../../../context.ts'

const box = useSandbox()

it("gives the one fee, a coming rate, and the funds' own costs beside it", async () => {
  await box.ctx.db
    .insertInto('feeRates')
    .values({ validFrom: '2027-03-01', rate: 7900n })
    .execute()
  const { body } = await box.api.get('/fees')
  expect(body).toMatchObject({
    annualFeeRate: '0.0099',
    nextRate: { rate: '0.0079', validFrom: '2027-03-01' },
    example: { investedCzk: '10000.00', feeCzk: '99.00' },
  })
  expect(Number(body.fundCosts.lowest)).toBeGreaterThan(0)
  expect(Number(body.example.totalCzk)).toBeCloseTo(
    99 + 10_000 * body.fundCosts.highest
  )
})

it('tells a saver who joins after a change was announced, once and to the last digit', async () => {
  await box.ctx.db
    .updateTable('feeRates')
    .set({ rate: 10_875n })
    .where('validFrom', '=', '2027-03-01')
    .execute()
  const newcomer = await box.client()
  for (const name of ['Střecha', 'Kolo'])
    await newcomer.post('/goals', { name, type: 'other' })
  const { items } = (await newcomer.get('/notices')).body
  expect(items.map(notice => notice.kind)).toEqual(['fee_change'])
  expect(JSON.stringify(items)).toMatch(/1[.,]0875/)
  forget(box.ctx)
  const { body } = await newcomer.get('/goals/choices')
  expect(JSON.stringify(body)).toContain('0.010875')
})
