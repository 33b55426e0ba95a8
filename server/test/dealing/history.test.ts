import { existsSync } from 'node:fs'

import { addDays, daysBetween, weekday } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import { isTradingDay } from '@autoinvest/core/calendar/working-days'
import { expect, onTestFinished, test } from 'vitest'

import { verifyBooks } from '../../src/features/books/verify.ts'
import { issueAccessToken } from '../../src/features/people/auth/access-tokens.ts'
import { replayedMarket } from '../../src/sandbox/market-source.ts'
import { backOffice } from '../back-office.ts'
import { makeGoal } from '../funded-goal.ts'
import { publicData } from '../public-data.ts'
import { startSandbox } from '../sandbox.ts'
import { makeDice } from '../simulation/dice.ts'
import { auditHouse, exact } from './auditor.ts'
import { csv, makeBroker } from './stand-ins.ts'

const FOLDER = publicData('history-ucits-2015-2021')

/** The crash of 2020, or with `FULL_HISTORY=1` all six and a half years. */
const { first, last, savers, busyness, timeout } = process.env.FULL_HISTORY
  ? {
      first: '2015-06-01',
      last: '2021-12-22',
      savers: 200,
      busyness: 0.01,
      timeout: 7_200_000,
    }
  : {
      first: '2020-02-24',
      last: '2020-03-26',
      savers: 12,
      busyness: 0.12,
      timeout: undefined,
    }

/** Some Tuesdays' closes come on Thursday: of every fund, or of a few. */
function isLate(day: string, isin: string) {
  const week = Math.floor(daysBetween(first, day) / 7)
  const isItsDay = weekday(day) === 2 && isTradingDay(addDays(day, 1))
  return (
    isItsDay &&
    (week % 10 === 1 ||
      (week % 10 === 3 && isin.endsWith('7')) ||
      week % 10 === 6)
  )
}

/** It begins on a Wednesday, after the tickets have gone out, and lasts over the weekend. */
const isHaltedAfterCutOff = (day: string) =>
  [16, 17, 18, 19, 20, 21].includes(daysBetween(first, day) % 364)

test.skipIf(!existsSync(FOLDER))(
  "real prices, a sloppy broker, late closes and a halt leave no difference, and the house's result is the auditor's",
  { timeout },
  async () => {
    const dice = makeDice(16)
    const market = await replayedMarket(FOLDER)
    const closesOf = (day, late) =>
      market.on(day).prices.filter(({ isin }) => isLate(day, isin) === late)
    const box = await startSandbox({
      now: `${first}T07:00:00Z`,
      unplayed: ['sandbox-broker', 'sandbox-custodian'],
      market: {
        ...market,
        on: day => ({
          rates: market.on(day).rates,
          prices: [
            ...closesOf(addDays(day, -2), true),
            ...closesOf(day, false),
          ],
        }),
      },
    })
    onTestFinished(box.close)
    const staff = await backOffice(box)
    const broker = makeBroker(market, dice)
    const ok = ({ status, body }) => {
      expect(status, body.message).toBeLessThan(300)
      return body
    }
    const passTo = (day, time) =>
      box.play('advance', {
        minutes: Math.ceil(
          (+pragueInstant(day, time) - +box.clock.now()) / 60_000
        ),
      })
    const payIn = ({ variableSymbol }) =>
      box.play('transfers', {
        variableSymbol,
        amountCzk: dice.between(500, 90_000),
      })
    const newGoal = async client => {
      const goal = await makeGoal(box, client, {
        riskLevel: dice.between(2, 4),
        brake: dice.chance(0.3),
      })
      await payIn(goal)
      return goal
    }
    async function act(saver) {
      const { client, goal } = saver
      if (dice.chance(0.6)) return payIn(goal)
      const all = dice.chance(0.2)
      const { status } = await box
        .caller(await issueAccessToken(box.ctx, 'client', client.id))
        .post(
          '/withdrawals',
          {
            goalId: goal.id,
            ...(all ? { all } : { amountCzk: dice.between(100, 30_000) }),
          },
          await client.confirmed()
        )
      if (all && status < 300) saver.goal = await newGoal(client)
    }
    const crowd = []
    while (crowd.length < savers) {
      const client = await box.client()
      crowd.push({ client, goal: await newGoal(client) })
    }

    const days = []
    let halted = false
    for (let day = first; day <= last; day = addDays(day, 1)) {
      days.push(day)
      for (const saver of crowd) if (dice.chance(busyness)) await act(saver)
      if (isTradingDay(day)) {
        if (!halted) await box.play('payouts', {})
        await passTo(day, '18:30')
        const { items } = ok(await staff.get(`/staff/tickets?tradeOn=${day}`))
        if (items.length > 0)
          ok(await staff.upload('fills', csv(broker.fill(day, items))))
        ok(await staff.upload('custody', csv(broker.positions(day))))
      }
      if (halted !== isHaltedAfterCutOff(day)) {
        halted = !halted
        ok(await staff.put('/staff/halt', { halted, reason: 'A drill' }))
      }
      await passTo(addDays(day, 1), '09:00')
      const { differences } = ok(await staff.get('/staff/reconciliation'))
      expect(differences, day).toEqual([])
      if (timeout && day.endsWith('-01'))
        process.stdout.write(`No difference up to ${day}\n`)
    }

    const results = []
    for (let cursor = ''; cursor !== null;) {
      const page = ok(
        await staff.get(`/staff/house/days?limit=20&cursor=${cursor}`)
      )
      results.push(...page.items.filter(({ date }) => date >= first))
      cursor = page.nextCursor
    }
    const saverTrades = await box.ctx.db
      .selectFrom('orders')
      .select([
        'filledOn as date',
        'tradeOn',
        'isin',
        'side',
        'units',
        'amount',
      ])
      .where('status', '=', 'filled')
      .execute()
    expect(
      new Map(results.map(day => [day.date, exact(day.resultCzk, 2)]))
    ).toEqual(
      auditHouse({
        folder: FOLDER,
        days,
        brokerTrades: broker.trades,
        saverTrades,
        isLate,
      })
    )
    const rolledFrom = saverTrades.filter(trade => trade.date! > trade.tradeOn)
    expect(rolledFrom.some(({ tradeOn, isin }) => isLate(tradeOn, isin))).toBe(
      true
    )
    expect(rolledFrom.some(({ tradeOn }) => isHaltedAfterCutOff(tradeOn))).toBe(
      true
    )
    expect(broker.partial).toBeGreaterThan(5)
    expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
  }
)
