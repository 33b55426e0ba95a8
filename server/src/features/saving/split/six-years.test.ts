import { existsSync } from 'node:fs'

import { addMonths, daysBetween } from '@autoinvest/core/calendar/days'
import { crowns, parseMoney } from '@autoinvest/core/money/amounts'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'

import { everyPage, totalOf } from '../../../../test/activity.ts'
import { publicData } from '../../../../test/public-data.ts'
import { startSandbox } from '../../../../test/sandbox.ts'
import { today } from '../../../context.ts'
import { replayedMarket } from '../../../sandbox/market-source.ts'
import { verifyBooks } from '../../books/verify.ts'

const HISTORY = publicData('history-ucits-2015-2021')

/** The crash of 2020 with small targets, or with `FULL_HISTORY=1` six years. */
const { start, months: MONTHS } = process.env.FULL_HISTORY
  ? { start: '2015-11-10', months: 72 }
  : { start: '2019-12-10', months: 6 }
const MONTHLY = 12_000

describe.skipIf(!existsSync(HISTORY))(
  'four goals and one standing order, over real prices',
  () => {
    let box, client
    /** Each payment's parts, with what each goal lacked just before it. */
    const payments: { lacks: bigint | null; amountCzk: string }[][] = []

    beforeAll(async () => {
      box = await startSandbox({
        now: `${start}T08:00:00Z`,
        market: await replayedMarket(HISTORY),
      })
      client = await box.client()
      const goals = [
        {
          name: 'Rezerva',
          type: 'reserve',
          targetAmount: MONTHS * 1700,
          riskLevel: 2,
        },
        {
          name: 'Auto',
          type: 'other',
          targetAmount: MONTHS * 1500,
          targetDate: addMonths(start, MONTHS / 2),
        },
        {
          name: 'Byt',
          type: 'house',
          targetAmount: MONTHS * 7000,
          targetDate: addMonths(start, MONTHS - 1),
        },
        { name: 'Penze', type: 'retirement' },
      ]
      const parts = []
      for (const [at, goal] of goals.entries()) {
        const { id } = (await client.post('/goals', goal)).body
        parts.push({ goalId: id, share: [0.35, 0.25, 0.3, 0.1][at] })
      }
      const { variableSymbol } = (
        await client.put('/split', { parts }, await client.confirmed())
      ).body
      const plan = {
        goalId: null,
        method: 'standing_order',
        frequency: 'monthly',
        dayOfPeriod: 15,
      }
      await client.post(
        '/recurring-plans',
        { ...plan, amountCzk: MONTHLY },
        await client.confirmed()
      )

      for (let month = 0; month < MONTHS; month++) {
        const payday = addMonths(start, month).replace(/10$/, '15')
        await box.advance(daysBetween(today(box.ctx), payday))
        const before = (await client.get('/goals')).body.items
        const { paymentId } = await box.play('transfers', {
          variableSymbol,
          amountCzk: MONTHLY,
        })
        const paid = (await client.get(`/transactions/${paymentId}`)).body.parts
        payments.push(
          before.map(({ targetAmount, availableCzk }, at) => ({
            amountCzk: paid[at].amountCzk,
            lacks:
              targetAmount &&
              parseMoney(targetAmount) - parseMoney(availableCzk),
          }))
        )
      }
    }, MONTHS * 10_000)
    afterAll(() => box.close())

    it("sums every payment's parts exactly, in one row each", async () => {
      for (const parts of payments)
        expect(totalOf(parts, 'amountCzk')).toBe(crowns(MONTHLY))
      const rows = await everyPage(client, '/transactions?type=deposit')
      expect(rows.map(row => Number(row.signedCzk))).toEqual(
        Array(MONTHS).fill(MONTHLY)
      )
      expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
    })

    it('pays no goal past its target, since the pension is never full', () => {
      const capped = payments.flat().filter(part => part.lacks !== null)
      const got = part => parseMoney(part.amountCzk)
      expect(
        capped.filter(part => got(part) > 0n && got(part) > part.lacks!)
      ).toEqual([])
      expect(
        capped.filter(part => part.lacks! - got(part) < crowns(1)).length
      ).toBeGreaterThan(1)
    })

    it('sends her fewer than ten notices a year besides statements', async () => {
      const told = (await everyPage(client, '/notices')).filter(
        notice => notice.kind !== 'statement_ready'
      )
      const kinds = told.map(notice => notice.kind)
      expect(kinds).toContain('goal_date')
      expect(kinds).toContain('tax_year')
      expect(kinds.filter(kind => kind.endsWith('fall'))).not.toEqual([])
      const years = Map.groupBy(told, notice => notice.createdAt.slice(0, 4))
      for (const ofYear of years.values())
        expect(ofYear.length).toBeLessThan(10)
    })
  }
)
