import { addDays } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'

import { today } from '../../src/context.ts'
import { findDifferences } from '../../src/features/office/reconciliation/report.ts'
import { issueAccessToken } from '../../src/features/people/auth/access-tokens.ts'
import { runDueDays } from '../../src/jobs/daily-run/run.ts'
import { makeAuditor } from './auditor.ts'
import { fundMishaps } from './fund-mishaps.ts'
import {
  callBack,
  closeAccount,
  createGoal,
  payByCard,
  SAVER_ACTIONS,
} from './savers.ts'
import { chargeBack, move, payForAll } from './shared-money.ts'
import { staffMorning } from './staff.ts'
import type { World } from './world.ts'

const HOUR = 3_600_000
/** Access tokens age in real time, and a long run outlasts them. */
const SIGN_IN_AGAIN_MS = 10 * 60_000
const ACTIONS = [...SAVER_ACTIONS, move, move, payForAll, payForAll]
/** The ledger against the bank's lines, and the units against the broker and the custodian. */
const MUST_AGREE = ['books_differ', 'custody', 'shortage']

async function join(world: World) {
  const riskScore = world.dice.between(1, 5)
  const saver = {
    ...(await world.box.client({ riskScore })),
    riskScore,
    goals: [],
  }
  world.savers.push(saver)
  await createGoal(world, saver)
  await createGoal(world, saver)
  await payByCard(world, saver, saver.goals[0])
}

async function signInAgain({ box, savers, staff }: World) {
  for (const saver of savers)
    Object.assign(
      saver,
      box.caller(await issueAccessToken(box.ctx, 'client', saver.id))
    )
  Object.assign(staff, await box.staff())
}

/** Moves on to a time, and runs the jobs unless they are down. */
async function passTime(
  { box, call, dice, count }: World,
  to: Date,
  jobsAreDown: boolean
) {
  if (jobsAreDown) return box.clock.moveTo(to)
  const minutes = () =>
    Math.max(0, Math.round((to.getTime() - box.clock.now().getTime()) / 60_000))
  await call(
    'jobs',
    () => box.api.post('/sandbox/advance', { minutes: minutes() }),
    45
  )
  if (!dice.chance(0.05)) return
  await Promise.all([runDueDays(box.ctx), runDueDays(box.ctx)])
  count('repeated run')
}

async function saversAct(world: World, busyness: number) {
  const { dice, savers } = world
  for (const saver of savers.filter(() => dice.chance(busyness))) {
    if (saver.goals.length === 0) await createGoal(world, saver)
    else await dice.pick(ACTIONS)(world, saver, dice.pick(saver.goals))
  }
  // A month's first and last day are where a move is likeliest to go wrong.
  const day = today(world.box.ctx)
  if ([day, addDays(day, 1)].some(each => each.endsWith('-01')))
    for (const saver of savers.filter(() => dice.chance(busyness * 2)))
      if (saver.goals.length > 0)
        await move(world, saver, dice.pick(saver.goals))
  if (dice.chance(0.06)) await chargeBack(world)
  for (const late of world.callbacks.splice(0).reverse()) {
    if (dice.chance(0.3)) world.callbacks.push(late)
    else await callBack(world, late.payment, late.outcome)
  }
}

async function someoneLeaves(world: World) {
  const saver = world.dice.pick(world.savers)
  if (!(await closeAccount(world, saver))) return
  world.savers.splice(world.savers.indexOf(saver), 1)
  await join(world)
}

/** Lives through so many days, and audits after each. `busyness` is each saver's actions a day. */
export async function simulate(world: World, { savers, days, busyness }) {
  const { box, dice, count } = world
  const audit = makeAuditor(world.outside)
  for (let joined = 0; joined < savers; joined++) await join(world)
  let [outage, signedInAt] = [0, Date.now()]
  // No tickets are made while the jobs are down, so units are rightly short until the next trading day.
  let shortUntil = ''
  for (let left = days; left > 0; left--) {
    const day = today(box.ctx)
    if (Date.now() - signedInAt > SIGN_IN_AGAIN_MS)
      signedInAt = await signInAgain(world).then(Date.now)
    outage =
      outage > 0 ? outage - 1 : Number(dice.chance(0.03)) * dice.between(1, 5)
    if (outage > 0) {
      count('missed run')
      shortUntil = addDays(day, 5)
    }
    if (dice.chance(0.015)) {
      const factor = dice.pick([0.7, 0.85, 1.25, 1.3])
      await box.play('market', { assetClass: 'equity', factor })
      count(factor < 1 ? 'crash' : 'rally')
    }
    await staffMorning(world)
    await saversAct(world, busyness / 2)
    await fundMishaps(world, days - left)
    if (dice.chance(0.05)) await someoneLeaves(world)
    await passTime(
      world,
      pragueInstant(day, dice.pick(['15:50', '16:10', '19:00', '23:40'])),
      outage > 0
    )
    if (dice.chance(0.03)) {
      await box.clock.moveTo(new Date(box.clock.now().getTime() - 4 * HOUR))
      count('clock set back')
    }
    await saversAct(world, busyness / 2)
    await passTime(world, pragueInstant(addDays(day, 1), '09:00'), outage > 0)
    await audit(box.ctx.db).catch(cause => {
      throw new Error(`On ${day}: ${cause.message}`, { cause })
    })
    for (const { kind, cause } of await findDifferences(box.ctx)) {
      if (kind === 'shortage' && day <= shortUntil) continue
      if (MUST_AGREE.includes(kind)) throw new Error(`On ${day}: ${cause.en}`)
    }
  }
}
