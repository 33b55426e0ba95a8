import { addDays } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { fund, makeGoal } from '../../../test/funded-goal.ts'
import { useSandbox } from '../../../test/sandbox.ts'
import { today } from '../../context.ts'
import { verifyBooks } from '../../features/books/verify.ts'
import { flatMarket } from '../../sandbox/market-source.ts'
import { revealPrices } from '../../sandbox/market.ts'
import { runDueDays } from './run.ts'

const box = useSandbox()

async function fundedGoal(amount = 100_000) {
  const goal = await makeGoal(box, await box.client())
  await fund(box, goal, amount)
  return goal
}
const bookOf = goal =>
  box.ctx.db
    .selectFrom('books')
    .selectAll()
    .where('goalId', '=', goal.id)
    .executeTakeFirstOrThrow()
const ordersOf = goal =>
  box.ctx.db
    .selectFrom('orders')
    .selectAll()
    .where('goalId', '=', goal.id)
    .orderBy('id')
    .execute()
const moveClock = (days: number, time: string) =>
  box.clock.moveTo(pragueInstant(addDays(today(box.ctx), days), time))
const reveal = () => revealPrices(flatMarket()).run(box.ctx)

test('a run waits for late prices, and running a date twice adds nothing', async () => {
  const goal = await fundedGoal()
  await moveClock(0, '21:00')
  await runDueDays(box.ctx)
  expect((await bookOf(goal)).valuedOn).toBe('2027-01-03')
  await reveal()
  await runDueDays(box.ctx)
  const book = await bookOf(goal)
  expect(book).toMatchObject({ valuedOn: '2027-01-04', cash: 0n, feeDays: 1 })
  await runDueDays(box.ctx, { until: '2027-01-04' })
  expect(await bookOf(goal)).toEqual(book)
})

test('missed days are caught up in order, and their orders get no close that is known', async () => {
  await box.play('advance', { minutes: 12 * 60 })
  const goal = await fundedGoal()
  await moveClock(29, '17:00')
  await reveal()
  await runDueDays(box.ctx)
  const orders = await ordersOf(goal)
  expect(
    new Set(
      orders.map(order => `${order.reason} ${order.tradeOn} ${order.filledOn}`)
    )
  ).toEqual(new Set(['deposit 2027-01-05 2027-01-05', 'fee 2027-02-04 null']))
  await box.advance(2)
  // 27 days of 0.99 % a year on 100,000.
  expect((await bookOf(goal)).fees).toBe(7323n)
})

test('one failing goal does not stop the rest, and catches up once mended', async () => {
  const [broken, sound] = [await fundedGoal(), await fundedGoal()]
  const setFamily = (family: string) =>
    sql`update goals set family = ${family} where id = ${broken.id}`.execute(
      box.ctx.db
    )
  const failures = () =>
    box.ctx.db.selectFrom('runFailures').select('goalId').execute()
  await setFamily('unknown')
  await box.advance(5)
  expect(await failures()).toEqual([{ goalId: broken.id }])
  expect([
    (await bookOf(broken)).feeDays,
    (await bookOf(sound)).feeDays,
  ]).toEqual([0, 2])
  await setFamily('classic')
  await box.advance(1)
  expect({ ...(await bookOf(broken)), goalId: '', userId: '' }).toEqual({
    ...(await bookOf(sound)),
    goalId: '',
    userId: '',
  })
  expect(await failures()).toEqual([])
})

test('each further tenth of a fall is told once', async () => {
  const goal = await fundedGoal()
  await box.advance(2)
  await box.play('market', { assetClass: 'equity', factor: 0.78 })
  await box.advance(5)
  await box.play('market', { assetClass: 'equity', factor: 0.7 })
  await box.advance(3)
  const notices = await box.ctx.db
    .selectFrom('notices')
    .select('facts')
    .where('userId', '=', goal.userId)
    .where('kind', '=', 'fall')
    .orderBy('id')
    .execute()
  expect(notices.map(({ facts }) => facts.percent)).toEqual(['10', '20'])
})

test('the ledger cannot be changed, and verify finds a balance that differs from it', async () => {
  const { db } = box.ctx
  await expect(db.deleteFrom('ledger').execute()).rejects.toThrow('append-only')
  expect((await verifyBooks(db)).differences).toEqual([])
  const goal = await fundedGoal(1000)
  await db
    .updateTable('books')
    .set({ cash: 100_001n })
    .where('goalId', '=', goal.id)
    .execute()
  expect((await verifyBooks(db)).differences).toEqual([
    `Goal ${goal.id}: cash is 1000.01, but the ledger gives 1000.00`,
  ])
})
