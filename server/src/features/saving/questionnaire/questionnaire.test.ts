import { numberAnswers } from '@autoinvest/core/advice/questionnaire'
import { expect, test } from 'vitest'

import { fund } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'

const box = useSandbox()
const bold = {
  horizon: 5,
  experience: 4,
  income: 4,
  cushion: 4,
  capacity: 4,
  tolerance: 5,
  afterFall: 3,
  sustainable: 2,
}
const submit = (client, changes = {}, confirmations = {}) =>
  client.post('/questionnaire', {
    answers: numberAnswers({ ...bold, ...changes }),
    ...confirmations,
  })

test('goals wait for the questionnaire, then follow its score and wish', async () => {
  const client = await box.client()
  await box.ctx.db
    .updateTable('users')
    .set({ riskScore: null })
    .where('id', '=', client.id)
    .execute()
  const create = () => client.post('/goals', { name: 'Byt', type: 'house' })
  expect((await create()).body.code).toBe('questionnaire_required')
  await submit(client, { horizon: 2, sustainable: 1 })
  expect((await create()).body).toMatchObject({
    riskLevel: 2,
    family: 'sustainable',
  })
  expect((await client.get('/questionnaire')).body.answers).toEqual(
    numberAnswers({ ...bold, horizon: 2, sustainable: 1 })
  )
})

test('an answer that was not offered is refused', async () => {
  const { status, body } = await submit(await box.client(), { income: 9 })
  expect([status, body.field]).toEqual([400, 'answers'])
})

test('contradictory answers are saved only after a second look', async () => {
  const client = await box.client()
  expect((await submit(client, { capacity: 1 })).body).toMatchObject({
    code: 'answers_contradict',
    contradictions: ['boldButCannotAfford'],
  })
  const kept = await submit(
    client,
    { capacity: 1 },
    { confirmContradictions: true }
  )
  expect(kept.body).toMatchObject({ riskScore: 1, cappedBy: 'capacity' })
})

test('a retake that lowers the score moves goals only once she confirms', async () => {
  const client = await box.client()
  const create = async draft =>
    (await client.post('/goals', { name: 'Byt', type: 'house', ...draft })).body
      .id
  const goalId = await create({ riskLevel: 4, brake: true })
  await create({ riskLevel: 2 })
  const levels = async () =>
    (await client.get('/goals')).body.items.map(goal => [
      goal.riskLevel,
      goal.brake,
    ])

  expect((await submit(client, { tolerance: 1 })).body).toMatchObject({
    code: 'goals_would_move',
    moves: [{ goalId, from: 4, to: 2, turnsBrakeOff: true }],
  })
  expect((await client.get('/questionnaire')).body.riskScore).toBe(3)
  expect(await levels()).toEqual([
    [4, true],
    [2, false],
  ])

  await submit(client, { tolerance: 1 }, { confirmMoves: true })
  expect(await levels()).toEqual([
    [2, false],
    [2, false],
  ])

  expect((await submit(client)).body).toMatchObject({ riskScore: 5, moves: [] })
  expect(
    (await client.patch(`/goals/${goalId}`, { name: 'Dům' })).body.riskLevel
  ).toBe(2)
})

test('a retake previews the sales and tax of all goals together, and the run sells just that', async () => {
  const client = await box.client()
  const ids = []
  for (const name of ['Byt', 'Auto']) {
    const { body } = await client.post('/goals', {
      name,
      type: 'other',
      riskLevel: 4,
    })
    await fund(box, { id: body.id, userId: client.id }, 160_000)
    ids.push(body.id)
  }
  await box.advance(1)
  const answers = numberAnswers({ ...bold, tolerance: 1 })
  const { preview } = (await client.post('/questionnaire/preview', { answers }))
    .body
  // Either goal alone would stay within the limit.
  expect(Number(preview.soldCzk)).toBeCloseTo(112_000, -3)
  expect(preview.tax).toMatchObject({
    soldAfterCzk: preview.soldCzk,
    withinLimit: false,
  })
  expect(new Set(preview.trades.map(trade => trade.isin)).size).toBe(
    preview.trades.length
  )

  await submit(client, { tolerance: 1 }, { confirmMoves: true })
  await box.advance(3)
  let sold = 0
  for (const id of ids) {
    for (const order of (await client.get(`/goals/${id}/orders`)).body.items)
      if (order.side === 'sell') sold += Number(order.amountCzk)
  }
  expect(sold).toBeCloseTo(Number(preview.soldCzk), 0)
})
