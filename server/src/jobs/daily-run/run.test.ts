import { addDays } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import { sumBy } from '@autoinvest/core/money/decimal'
import { sql } from 'kysely'
import { NIL } from 'uuid'
import { expect, onTestFinished, test } from 'vitest'

import { fund, makeGoal } from '../../../test/funded-goal.ts'
import { useSandbox } from '../../../test/sandbox.ts'
import { today } from '../../context.ts'
import { glanceAt } from '../../features/books/glance.ts'
import { accountBalance, postEntries } from '../../features/books/ledger.ts'
import { loadBooks } from '../../features/books/load.ts'
import { checkBooks, verifyBooks } from '../../features/books/verify.ts'
import { flatMarket } from '../../sandbox/market-source.ts'
import { revealPrices } from '../../sandbox/market.ts'
import { spreadsUpTo } from './leeway.ts'
import { lastRun } from './open-day.ts'
import { runDueDays } from './run.ts'

const box = useSandbox()

async function fundedGoal(amount = 100_000) {
  const goal = await makeGoal(box, await box.client())
  await fund(box, goal, amount)
  return goal
}
const bookOf = async goal =>
  (await loadBooks(box.ctx, { goalIds: [goal.id] }))[0].book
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
  expect(book).toMatchObject({
    valuedOn: '2027-01-04',
    cash: 0n,
    accrual: { days: 1 },
  })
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
    (await bookOf(broken)).accrual.days,
    (await bookOf(sound)).accrual.days,
  ]).toEqual([0, 2])
  await setFamily('classic')
  await box.advance(1)
  expect(await bookOf(broken)).toEqual(await bookOf(sound))
  expect(await failures()).toEqual([])
})

test('a quiet day writes nothing, and counts for a goal only once its range is done', async () => {
  const { db } = box.ctx
  const goal = await fundedGoal()
  await box.advance(2)
  const versions = async () =>
    (await sql`select ctid, xmin, xmax from books order by goal_id`.execute(db))
      .rows
  const [written, before] = [await versions(), await bookOf(goal)]

  await box.advance(3)

  expect(await versions()).toEqual(written)
  const { valuedOn, accrual } = await bookOf(goal)
  expect([valuedOn, accrual.exact - before.accrual.exact]).toEqual([
    addDays(before.valuedOn, 3),
    3n * 10_000_000n * 9900n,
  ])
  await db
    .insertInto('runRanges')
    .values({ date: valuedOn, firstUser: goal.userId, lastUser: goal.userId })
    .execute()
  expect((await bookOf(goal)).valuedOn).toBe(addDays(valuedOn, -1))
  await db.deleteFrom('runRanges').execute()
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

test('a goal within its leeway is not read, until prices or its mix change', async () => {
  const { db } = box.ctx
  const goal = await fundedGoal()
  await box.advance(4)
  const isRead = async (factor = 1) => {
    const run = await lastRun(db)
    const spreads = await spreadsUpTo(db, { ...run, day: addDays(run.date, 1) })
    const range = { firstUser: goal.userId, lastUser: goal.userId }
    const wider = spreads.map(each => ({
      ...each,
      spread: each.spread * factor,
    }))
    return (await glanceAt(db, range, wider)).length > 0
  }
  expect([await isRead(), await isRead(1.12)]).toEqual([false, true])
  await sql`update goals set risk_level = 4 where id = ${goal.id}`.execute(db)
  expect(await isRead()).toBe(true)
})

test('the ledger cannot be changed, and its accounts hold nothing together', async () => {
  const { db } = box.ctx
  await expect(db.deleteFrom('ledger').execute()).rejects.toThrow('append-only')
  await fundedGoal(1000)
  const house = { kind: 'unmatched', amount: 500n, movementId: NIL }
  await postEntries(box.ctx, [{ ...house, payee: 'house' }])
  await expect(
    postEntries(box.ctx, [{ ...house, payee: 'goal' }])
  ).rejects.toThrow('its book')

  const { cash, fees } = await db
    .selectFrom('books')
    .select(sql`sum(cash)`.as('cash'))
    .select(sql`sum(fees)`.as('fees'))
    .executeTakeFirstOrThrow()
  const [goals, ...others] = await Promise.all(
    ['goal', 'fees', 'house', 'broker', 'bank', 'acquirer'].map(name =>
      accountBalance(db, name)
    )
  )
  expect([goals.crowns, others[0].crowns]).toEqual([cash, fees])
  expect(sumBy(others, other => other.crowns)).toBe(-cash)
  for (const [isin, units] of goals.units)
    expect(sumBy(others, other => other.units.get(isin) ?? 0n)).toBe(-units)
  expect((await accountBalance(db, 'house', '2027-01-04')).crowns).toBe(
    10_000_000n
  )
})

test.each([
  [
    'update books set cash = cash + 1',
    /cash is 0.01, but the ledger gives 0.00/,
  ],
  ['update books set accrued = accrued * 100', /the accrued fee is/],
  ['update books set value_days = value_days + 1', /days and values differ/],
  ['update books set gain = gain + 10000000', /gain is/],
  ['update books set gains[1] = 7', /the gain by day is 7/],
  [
    `update goal_months set isins = '{}', units = '{}', costs = '{}'`,
    /of 2027-01 is missing/,
  ],
  ['update goal_months set closing = closing + 1', /closing of 2027-01/],
  ['delete from goal_months', /opening of 2027-01 is missing/],
  ['update goal_month_ends set own_amounts[1] = 1', /its chart differs/],
  ['update goal_month_ends set worths[2] = 1', /its chart differs/],
  [
    `update movements set reason = replace(reason::text, '"rate":"', '"rate":"1')::json`,
    /working of the fee/,
  ],
  ['update orders set close = close + 1', /not its day's close/],
  ['update movements set amount = amount + 1', /differ from its amount/],
  ['delete from books', /records but no book/],
  [
    `insert into ledger (user_id, goal_id, movement_id, date, kind, payer, payee, amount, units)
     select user_id, goal_id, goal_id, valued_on, 'gift', 'house', 'goal', 1, 0 from books`,
    /kind gift has no term/,
  ],
])('verify catches: %s', async (fault, finding) => {
  const planted = await box.ctx.db.startTransaction().execute()
  onTestFinished(() => planted.rollback().execute())
  await sql.raw(fault).execute(planted)

  expect((await checkBooks(planted)).differences.join('\n')).toMatch(finding)
})

test('verify finds nothing wrong with sound books', async () => {
  expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
})
