import { parseMoney } from '@autoinvest/core/money/amounts'

import { today } from '../../src/context.ts'
import { createGoal, payByBank, payByCard, send } from './savers.ts'
import type { World } from './world.ts'

export async function move(world: World, saver, from) {
  const { dice } = world
  const to = dice.pick<{ id: string }>(
    saver.goals.filter(goal => goal !== from)
  )
  if (!to) return createGoal(world, saver)
  const { valueCzk } = await world.call('look', () =>
    saver.get(`/goals/${from.id}`)
  )
  const value = parseMoney(valueCzk ?? '0')
  const all = dice.chance(0.25)
  const amountCzk = dice.pick([
    1,
    dice.between(1, Number(value / 90n) + 1),
    dice.between(1, Number(value / 200n) + 1),
  ])
  const { id } = await send(world, saver, 'move', 'post', '/moves', {
    fromGoalId: from.id,
    toGoalId: to.id,
    ...(all ? { all } : { amountCzk }),
  })
  if (!id) return
  const amount = all ? value : BigInt(amountCzk) * 100n
  world.outside.moves.set(id, { from: from.id, to: to.id, amount, value })
  if (all) world.count('move of all')
  const { db } = world.box.ctx
  const day = today(world.box.ctx)
  const run = await db
    .selectFrom('runDays')
    .select('date')
    .where('date', '=', day)
    .execute()
  if (run.length > 0) world.count('move after the run')
  if (day.endsWith('-01')) world.count('move on the 1st')
}

/** Sets new shares, and pays for all goals at once. */
export async function payForAll(world: World, saver) {
  const { dice } = world
  let left = 100
  const parts = saver.goals.map(({ id }, at) => {
    const percent = at === saver.goals.length - 1 ? left : dice.between(0, left)
    left -= percent
    return { goalId: id, share: percent / 100 }
  })
  const { variableSymbol } = await send(
    world,
    saver,
    'shares',
    'put',
    '/split',
    { parts }
  )
  if (!variableSymbol) return
  await dice.pick([payByCard, payByBank])(world, saver, {
    id: null,
    variableSymbol,
  })
}

/** The acquirer takes a recent card payment back, and may say so twice. */
export async function chargeBack(world: World) {
  const { dice, cardPayments } = world
  const recent = cardPayments.slice(-12)
  const shared = recent.filter(({ goalId }) => goalId === null)
  const payment = dice.pick(
    shared.length > 0 && dice.chance(0.5) ? shared : recent
  )
  if (!payment) return
  cardPayments.splice(cardPayments.indexOf(payment), 1)
  for (let times = dice.between(1, 2); times > 0; times--)
    await world.call(payment.goalId ? 'chargeback' : 'shared chargeback', () =>
      world.box.api.post(`/sandbox/payments/${payment.id}`, {
        outcome: 'charged_back',
      })
    )
  world.outside.chargedBack += parseMoney(payment.amountCzk)
}
