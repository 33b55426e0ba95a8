import { existsSync } from 'node:fs'

import { daysBetween } from '@autoinvest/core/calendar/days'
import { isSuspect, MOVE_LIMITS } from '@autoinvest/core/portfolio/ticks'
import { expect, onTestFinished, test } from 'vitest'

import { settleStart } from '../src/cli/commands/sandbox-start.ts'
import { verifyBooks } from '../src/features/books/verify.ts'
import { tickOf } from '../src/features/market/ticks.ts'
import { readMarketFolder } from '../src/files/market-folder.ts'
import { replayedMarket } from '../src/sandbox/market-source.ts'
import { publicData } from './public-data.ts'
import { startSandbox } from './sandbox.ts'

const FOLDER = publicData('history-ucits-2015-2021')

test.skipIf(!existsSync(FOLDER))(
  '100,000 crowns at risk 3 live through June 2015 to December 2021',
  async () => {
    const box = await startSandbox({
      now: '2015-06-01T08:00:00Z',
      market: await replayedMarket(FOLDER),
    })
    onTestFinished(box.close)
    const client = await box.client()
    const goal = (await client.post('/goals', { name: 'Dům', type: 'house' }))
      .body
    const payment = (
      await client.post('/payments', {
        goalId: goal.id,
        method: 'card',
        amountCzk: 100_000,
      })
    ).body
    await box.play(`payments/${payment.id}`, { outcome: 'paid' })
    await box.advance(daysBetween('2015-06-01', '2021-12-30'))

    const movements = await box.ctx.db
      .selectFrom('movements')
      .select('type')
      .where('status', '=', 'done')
      .execute()
    const count = (type: string) =>
      movements.filter(movement => movement.type === type).length
    expect(count('fee')).toBe(78)
    expect(count('rebalance')).toBeGreaterThan(0)
    expect(count('rebalance')).toBeLessThan(8)
    const { valueCzk, series } = (await client.get('/dashboard?range=All')).body
    expect(Number(valueCzk)).toBeGreaterThan(123_000)
    expect(Number(valueCzk)).toBeLessThan(132_000)
    expect([series.length, series[0].date, series.at(-1).date]).toEqual([
      80,
      '2015-06-01',
      '2021-12-30',
    ])
    expect(series[0].valueCzk).toBe('100000.00')
    expect((await verifyBooks(box.ctx.db)).differences).toEqual([])

    // A history starts at its beginning, and a restart keeps to it.
    const start = flags => settleStart(box.ctx.db, flags)
    expect((await start({ market: FOLDER })).now).toEqual(
      new Date('2014-08-04T07:00:00Z')
    )
    expect((await start({})).market.kind).toBe('history')
    await expect(start({ market: 'flat' })).rejects.toThrow('another DATA_DIR')
  }
)

test.skipIf(!existsSync(FOLDER))(
  'only two real closes and one rate would have waited for staff',
  async () => {
    const { funds, prices, rates } = await readMarketFolder(FOLDER)
    const jumps = (ticks, limit) =>
      ticks
        .filter(({ close }, at) =>
          isSuspect(ticks[at - 1]?.close ?? close, close, limit)
        )
        .map(tick => tick.date)
    const euro = rates.filter(rate => rate.base === 'EUR').map(tickOf)
    expect([
      ...funds.flatMap(({ isin, assetClass }) =>
        jumps(
          prices.filter(price => price.isin === isin),
          MOVE_LIMITS[assetClass]
        )
      ),
      ...jumps(euro, MOVE_LIMITS.rate),
    ]).toEqual(['2020-03-12', '2020-03-12', '2020-03-16'])
  }
)
