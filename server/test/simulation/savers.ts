import { parseMoney } from '@autoinvest/core/money/amounts'

import { today } from '../../src/context.ts'
import type { World } from './world.ts'

function choices({ dice, box }: World, saver) {
  const year = Number(today(box.ctx).slice(0, 4)) + dice.between(1, 4)
  const riskLevel = Math.min(
    5,
    Math.max(1, saver.riskScore + dice.between(-1, 1))
  )
  return {
    riskLevel,
    family: dice.pick(['classic', 'sustainable']),
    brake: riskLevel >= 3 && dice.chance(0.4),
    targetDate: `${year}-0${dice.between(1, 9)}-15`,
    targetAmount: dice.pick([5000, 100_000, 2_000_000]),
    landing: dice.chance(0.4),
    crownShare: dice.pick([0, 0, 0.1, 0.5, 0.8, 1]),
  }
}

const someAmount = ({ dice }: World) =>
  dice.pick([100, dice.between(100, 3000), dice.between(3000, 300_000)])

/** Plays one of the checkout's callbacks, and notes money that it is told has counted. */
export async function callBack(world: World, payment, outcome: string) {
  const { status } = await world.call('callback', () =>
    world.box.api.post(`/sandbox/payments/${payment.id}`, { outcome })
  )
  if (status !== 'paid' || payment.counted) return
  payment.counted = true
  world.cardPayments.push(payment)
  world.outside.byCard += parseMoney(payment.amountCzk)
}

export async function send(
  world: World,
  saver,
  name: string,
  method: string,
  path: string,
  body?
) {
  const key = { 'idempotency-key': String(world.dice.between(1, 1e9)) }
  const attempt = () =>
    world.call(name, async () =>
      saver[method](path, body, { ...key, ...(await saver.confirmed()) })
    )
  const reply = await attempt()
  // As if the first reply had been lost.
  return method === 'post' && world.dice.chance(0.1) ? attempt() : reply
}

export async function createGoal(world: World, saver) {
  const goal = await send(world, saver, 'goal', 'post', '/goals', {
    name: 'Cíl',
    type: 'other',
    ...choices(world, saver),
  })
  if (goal.id) saver.goals.push(goal)
}

export async function payByCard(world: World, saver, goal) {
  const { dice } = world
  const body = {
    goalId: goal.id,
    method: dice.pick(['card', 'pay_later']),
    amountCzk: someAmount(world),
  }
  const payment = await send(world, saver, 'payment', 'post', '/payments', body)
  if (!payment.id) return
  const [first, ...later] = dice.pick([
    ['paid'],
    ['paid'],
    ['paid', 'paid', 'failed'],
    ['failed', 'paid'],
    ['pending', 'paid'],
    ['paid', 'pending'],
  ])
  await callBack(world, payment, first)
  for (const outcome of later) world.callbacks.push({ payment, outcome })
}

export async function payByBank(world: World, saver, goal) {
  const { dice } = world
  const amountCzk = someAmount(world)
  if (dice.chance(0.5))
    await send(world, saver, 'bank order', 'post', '/payments', {
      goalId: goal.id,
      method: 'bank_order',
      amountCzk,
    })
  const transfer = dice.chance(0.85)
    ? { amount: amountCzk * 100, symbol: goal.variableSymbol }
    : dice.pick([
        { amount: 5000, symbol: goal.variableSymbol },
        { amount: amountCzk * 100, symbol: '42' },
      ])
  for (let times = dice.chance(0.1) ? 2 : 1; times > 0; times--)
    world.sendTransfer(transfer)
}

async function withdraw(world: World, saver, goal) {
  const { availableCzk } = await world.call('look', () =>
    saver.get(`/goals/${goal.id}`)
  )
  const amountCzk = world.dice.pick([
    availableCzk,
    world.dice.between(1, Math.ceil(Number(availableCzk ?? 0) * 1.1) + 1),
  ])
  const wanted = world.dice.chance(0.12) ? { all: true } : { amountCzk }
  const { id } = await send(
    world,
    saver,
    'withdrawal',
    'post',
    '/withdrawals',
    {
      goalId: goal.id,
      ...wanted,
    }
  )
  if (!id) return
  saver.withdrawalId = id
  if (world.dice.chance(0.15)) await cancelWithdrawal(world, saver)
}

/** She may well be too late. */
async function cancelWithdrawal(world: World, saver) {
  const id = saver.withdrawalId
  if (!id) return
  const { code } = await send(
    world,
    saver,
    'cancelling',
    'post',
    `/withdrawals/${id}/cancel`
  )
  if (!code) world.outside.cancelled.push(id)
}

/** Answers whether the account is closing. */
export async function closeAccount(world: World, saver) {
  let isGone = false
  await world.call('closing', async () => {
    const reply = await saver.post(
      '/me/closure',
      undefined,
      await saver.confirmed()
    )
    isGone = reply.status === 202
    return reply
  })
  return isGone
}

async function changePlan(world: World, saver, goal) {
  const { dice } = world
  if (goal.planId && dice.chance(0.8)) {
    const status = dice.pick(['active', 'paused', 'cancelled'])
    return send(
      world,
      saver,
      'plan change',
      'patch',
      `/recurring-plans/${goal.planId}`,
      { status }
    )
  }
  const [frequency, days] = dice.pick([
    ['weekly', 7],
    ['monthly', 31],
    ['monthly', 31],
  ] as const)
  const body = {
    goalId: goal.id,
    amountCzk: dice.between(100, 5000),
    frequency,
    dayOfPeriod: dice.between(1, days),
    method: dice.pick(['card', 'standing_order']),
  }
  goal.planId = (
    await send(world, saver, 'plan', 'post', '/recurring-plans', body)
  ).id
  // Some savers never give their plan a card.
  if (goal.planId && body.method === 'card' && body.amountCzk % 5 > 0)
    await world.box.play(`payments/${goal.planId}`, { outcome: 'paid' })
}

const edit = (world, saver, goal) =>
  send(
    world,
    saver,
    'edit',
    'patch',
    `/goals/${goal.id}`,
    choices(world, saver)
  )

async function replace(world: World, saver, goal) {
  const { code } = await send(
    world,
    saver,
    'delete',
    'delete',
    `/goals/${goal.id}`
  )
  if (!code) saver.goals = saver.goals.filter(other => other !== goal)
  if (saver.goals.length < 3) await createGoal(world, saver)
}

async function look(world: World, saver) {
  for (const path of [
    `/dashboard?range=${world.dice.pick(['1M', '1Y', 'All'])}`,
    '/transactions',
    '/statements',
  ]) {
    await world.call('look', () => saver.get(path))
  }
}

export const SAVER_ACTIONS = [
  payByCard,
  payByCard,
  payByBank,
  payByBank,
  withdraw,
  withdraw,
  cancelWithdrawal,
  edit,
  changePlan,
  replace,
  look,
]
