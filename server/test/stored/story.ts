import { createHash } from 'node:crypto'

import type { TestSandbox } from '../sandbox.ts'

/** Two goals, a plan, payments of each kind, a withdrawal, statements, and orders left open. */
export async function liveThroughStory(box: TestSandbox) {
  const client = await box.client()
  const goalFor = async (name: string, more = {}) =>
    (await client.post('/goals', { name, type: 'house', ...more })).body
  const roof = await goalFor('Střecha', {
    targetDate: '2028-06-01',
    landing: true,
  })
  const horse = await goalFor('Kůň', { family: 'sustainable', brake: true })
  const payment = (
    await client.post('/payments', {
      goalId: roof.id,
      method: 'card',
      amountCzk: 50_000,
    })
  ).body
  await box.play(`payments/${payment.id}`, { outcome: 'paid' })
  await box.play('transfers', {
    variableSymbol: horse.variableSymbol,
    amountCzk: 20_000,
    bankId: '1',
  })
  const plan = {
    goalId: horse.id,
    amountCzk: 500,
    frequency: 'monthly',
    dayOfPeriod: 15,
    method: 'card',
  }
  await client.post('/recurring-plans', plan, await client.confirmed())
  await box.advance(20)
  await box.play('market', { assetClass: 'equity', factor: 1.3 })
  await box.advance(22)
  await client.post(
    '/withdrawals',
    { goalId: roof.id, amountCzk: 7000 },
    await client.confirmed()
  )
  await box.advance(22)
  await box.play('payouts', {})
  await client.post(
    '/withdrawals',
    { goalId: horse.id, amountCzk: 1000 },
    await client.confirmed()
  )
  return { email: client.email, password: client.password }
}

/** What a client can see of all that she has stored. */
export async function lookAround(box: TestSandbox, signIn: object) {
  const client = box.caller(
    (await box.api.post('/auth/login', signIn)).body.accessToken
  )
  const list = async (path: string, ...fields: string[]) =>
    (await client.get(path)).body.items.map(item =>
      fields.map(field => item[field]).join(' ')
    )
  const { valueCzk, gainCzk, series } = (await client.get('/dashboard')).body
  const statements = []
  for (const fileUrl of await list('/statements', 'fileUrl')) {
    statements.push(
      createHash('sha256')
        .update((await client.get(fileUrl.replace('/api', ''))).raw)
        .digest('hex')
    )
  }
  return {
    dashboard: [
      valueCzk,
      gainCzk,
      series.map(point => point.valueCzk).join(' '),
    ],
    goals: await list('/goals', 'name', 'variableSymbol', 'family', 'landing'),
    transactions: await list('/transactions', 'date', 'type', 'amountCzk'),
    plans: await list('/recurring-plans', 'amountCzk', 'nextRunAt'),
    statements,
  }
}

/** A rebalance is worded from its stored reason each time that it is read. */
export async function explainRebalances(box: TestSandbox, signIn: object) {
  const client = box.caller(
    (await box.api.post('/auth/login', signIn)).body.accessToken
  )
  const { items } = (await client.get('/transactions?type=rebalance')).body
  const texts = []
  for (const { id } of items)
    texts.push((await client.get(`/transactions/${id}`)).body.explanation)
  return texts.map(text =>
    text.replaceAll('\u00a0', ' ').replace(/(?<=\d),(?=\d)/g, '')
  )
}
