import type { TestSandbox } from '../sandbox.ts'
import { liveThroughStory, lookAround } from './story.ts'

/** The same market, with closes that differ by up to 1.2 % from day to day and from fund to fund. */
export const wobbly = market => ({
  ...market,
  on(day: string) {
    const { prices, rates } = market.on(day)
    const wobble = (at: number) =>
      BigInt((Number(day.slice(8)) * (at + 3)) % 13)
    return {
      rates,
      prices: prices.map((price, at) => ({
        ...price,
        close: (price.close * (1000n + wobble(at))) / 1000n,
      })),
    }
  },
})

/** Ends on a month's last evening, with fees, a deposit and a withdrawal under way, and one transfer unmatched. */
export async function leaveMuchUnderWay(box: TestSandbox) {
  const signIn = await liveThroughStory(box)
  const client = await box.client()
  const goal = (await client.post('/goals', { name: 'Klid', type: 'house' }))
    .body
  const transfer = (variableSymbol: string, amountCzk: number) =>
    box.play('transfers', {
      variableSymbol,
      amountCzk,
      bankId: `under-way-${amountCzk}`,
    })
  await transfer(goal.variableSymbol, 123_456)
  await box.advance(3)
  await box.play('payouts', {})
  await box.advance(19)
  await box.play('advance', { minutes: 12 * 60 })
  await transfer(goal.variableSymbol, 3000)
  await transfer('1', 777)
  await client.post(
    '/withdrawals',
    { goalId: goal.id, amountCzk: 40_000 },
    await client.confirmed()
  )
  return [signIn, { email: client.email, password: client.password }]
}

export async function liveTwoMonths(box: TestSandbox) {
  await box.advance(10)
  await box.play('payouts', {})
  await box.play('market', { assetClass: 'bond', factor: 0.97 })
  await box.advance(51)
}

/** `lookAround`, with each month's sum and each goal's holdings and chart. */
export async function lookClosely(box: TestSandbox, signIn: object) {
  const client = box.caller(
    (await box.api.post('/auth/login', signIn)).body.accessToken
  )
  const read = async (path: string) => (await client.get(path)).body
  const text = (rows, ...fields: string[]) =>
    rows.map(row => fields.map(field => row[field]).join(' ')).join(', ')
  const goals = []
  for (const { id } of (await read('/goals')).items) {
    const { holdings, availableCzk } = await read(`/goals/${id}`)
    const { series } = await read(`/goals/${id}/performance?range=1M`)
    goals.push([
      availableCzk,
      text(holdings, 'isin', 'units', 'valueCzk'),
      text(series, 'date', 'valueCzk', 'netDepositsCzk'),
    ])
  }
  const { months } = await read('/transactions/months')
  return {
    ...(await lookAround(box, signIn)),
    holdingsAndCharts: goals,
    months: text(
      months,
      'month',
      'openingCzk',
      'paidInCzk',
      'takenOutCzk',
      'feeCzk',
      'marketCzk',
      'closingCzk'
    ),
  }
}
