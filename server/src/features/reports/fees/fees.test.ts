import { expect, it } from 'vitest'

import { useSandbox } from '../../../../test/sandbox.ts'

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
