import { sql } from 'kysely'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { verifyBooks } from '../../src/features/books/verify.ts'
import { type Postgres, startPostgres } from '../postgres.ts'
import { makeAuditor } from './auditor.ts'
import { simulate } from './simulate.ts'
import { makeWorld, type World } from './world.ts'

const seed = Number(process.env.SEED ?? 2)
const size = process.env.LONG_SIMULATION
  ? { savers: 250, days: 4 * 365 + 1, busyness: 0.06 }
  : { savers: 15, days: 130, busyness: 0.4 }

let postgres: Postgres
let world: World
beforeAll(async () => {
  postgres = await startPostgres()
  world = await makeWorld(seed, postgres.url)
})
afterAll(async () => {
  await world.box.close()
  await postgres.stop()
})

test(
  `${size.savers} savers lose no haléř in ${size.days} days of mishaps (SEED=${seed})`,
  { timeout: 3_600_000 },
  async () => {
    await simulate(world, size)
    if (process.env.LONG_SIMULATION)
      process.stdout.write(`${JSON.stringify(world.counts)}\n`)
    expect((await verifyBooks(world.box.ctx.db)).differences).toEqual([])
    for (const name of [
      'payment',
      'import',
      'payout',
      'edit',
      'plan',
      'database failure',
      'missed run',
      'late prices',
      'interest rate',
      'move of all',
      'move after the run',
      'move on the 1st',
      'shares',
      'chargeback',
      'shared chargeback',
      'cancelling',
      'merger',
      'correction',
      'closing',
    ]) {
      expect(world.counts[name] ?? 0, name).toBeGreaterThan(0)
    }
  }
)

const COPY_ENTRY = (kind: string) =>
  `insert into ledger (user_id, goal_id, movement_id, amount, date, kind, payer, payee, isin, units)
   select user_id, goal_id, movement_id, amount, date, kind, payer, payee, isin, units from ledger where kind = '${kind}' and goal_id is not null order by id desc limit 1`
const ONE_GOAL = 'goal_id = (select goal_id from books where fees > 0 limit 1)'

test('an auditor who starts afresh finds nothing', () =>
  makeAuditor(world.outside)(world.box.ctx.db))

test.each([
  ['a fill booked twice', COPY_ENTRY('buy'), 'is wrong'],
  [
    'a deposit credited twice, books and all',
    `with twice as (${COPY_ENTRY('deposit')} returning *), counted as (
       update goal_months m set paid_in = paid_in + amount from twice where m.goal_id = twice.goal_id and month = to_char(date, 'YYYY-MM'))
     update books b set cash = cash + amount, deposited = deposited + amount from twice where b.goal_id = twice.goal_id`,
    'deposits differ',
  ],
  [
    'a haléř of cash from nowhere',
    `update books set cash = cash + 1 where ${ONE_GOAL}`,
    'does not add up',
  ],
  [
    'a haléř of fee too much',
    `update books set accrued = accrued + 365000000 where ${ONE_GOAL}`,
    'differ from its accrual',
  ],
  [
    'the least bit of interest too much',
    `update books set interest_accrued = interest_accrued + 1 where ${ONE_GOAL}`,
    'the interest of goal',
  ],
  [
    'a statement one haléř off',
    `update goal_months set closing = closing + 1 where ${ONE_GOAL}`,
    'the statement of',
  ],
  ['a move that arrived twice', COPY_ENTRY('units_in'), 'a move lost'],
  [
    'a merger booked twice',
    COPY_ENTRY('merged_out'),
    'a merger gave the wrong units',
  ],
  ['a correction booked twice', COPY_ENTRY('correction'), 'of goal'],
  [
    'a part of a shared payment that belongs to none',
    `update movements set reason = (reason::jsonb - 'partOf')::json where reason->>'partOf' in (select id::text from payments where method = 'card')`,
    'the parts of a shared payment',
  ],
  [
    'a chargeback taken twice',
    `update transfers set status = 'queued' where account = 'acquirer' and status = 'booked'`,
    'chargebacks are',
  ],
  [
    'a cancelled withdrawal that went on',
    `update movements set status = 'done' where id in (select id from withdrawals where status = 'cancelled')`,
    'a cancelled withdrawal',
  ],
  [
    'an account closed with money in it',
    `update users set closed_at = now() where id = (select user_id from books where cash > 0 limit 1)`,
    'a closed account',
  ],
])('the auditor catches %s', async (_, fault, finding) => {
  const planted = await world.box.ctx.db.startTransaction().execute()
  try {
    await sql.raw(fault).execute(planted)
    await expect(makeAuditor(world.outside)(planted)).rejects.toThrow(finding)
  } finally {
    await planted.rollback().execute()
  }
})
