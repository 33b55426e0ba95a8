import { existsSync } from 'node:fs'

import { SUM_NAMES } from '@autoinvest/contract/activity-words'
import type { Entry } from '@autoinvest/core/ledger/entry'
import { parseMoney } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { showMoney } from '@autoinvest/core/money/display'
import { parse } from 'csv-parse/sync'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'

import {
  everyPage,
  fileOf,
  pagesOf,
  totalOf,
  withdraw,
} from '../../../../test/activity.ts'
import { fund, makeGoal } from '../../../../test/funded-goal.ts'
import { publicData } from '../../../../test/public-data.ts'
import { startSandbox } from '../../../../test/sandbox.ts'
import { replayedMarket } from '../../../sandbox/market-source.ts'

const HISTORY = publicData('history-ucits-2015-2021')

/** The crash of 2020, or with `FULL_HISTORY=1` all six and a half years. */
const { start, months: MONTHS } = process.env.FULL_HISTORY
  ? { start: '2015-06-01', months: 79 }
  : { start: '2019-11-11', months: 7 }

const printed = (amount: bigint, signed = false) =>
  showMoney(amount, 'cs', { places: 'exact', signed }).replace(/\s/g, ' ')

describe.skipIf(!existsSync(HISTORY))('over real prices', () => {
  let box, client, months, ledger
  const inLedger = (prefix: string, kind: string) =>
    sumBy(ledger, (entry: Entry) =>
      entry.kind === kind && entry.date.startsWith(prefix) ? entry.amount : 0n
    )

  beforeAll(async () => {
    box = await startSandbox({
      now: `${start}T08:00:00Z`,
      market: await replayedMarket(HISTORY),
    })
    client = await box.client()
    const [house, reserve] = [
      await makeGoal(box, client),
      await makeGoal(box, client, { name: 'Rezerva', riskLevel: 2 }),
    ]
    await fund(box, house, 400_000)
    for (let month = 0; month < MONTHS; month++) {
      await fund(box, house, 5000)
      await fund(box, reserve, 1234)
      await box.advance(18)
      // Some are sold in one month and paid in the next.
      if (month % 3 === 2) await withdraw(client, house, 12_345)
      if (month === MONTHS - 4)
        await client.patch(`/goals/${house.id}`, { riskLevel: 4 })
      await box.advance(12)
      await box.play('payouts', {})
    }
    months = []
    for (let cursor = ''; cursor !== null;) {
      const { body } = await client.get(
        `/transactions/months?limit=7&cursor=${cursor}`
      )
      expect(body.months.length).toBeLessThanOrEqual(7)
      months.push(...body.months)
      cursor = body.nextCursor
    }
    ledger = await box.ctx.db
      .selectFrom('ledger')
      .selectAll()
      .where('goalId', 'is not', null)
      .execute()
  })
  afterAll(() => box.close())

  it("starts each month at the last one's end, and ends at the dashboard's value", async () => {
    expect(months.length).toBeGreaterThanOrEqual(MONTHS - 1)
    months.forEach((month, index) =>
      expect(month.openingCzk).toBe(months[index + 1]?.closingCzk ?? '0.00')
    )
    expect(months[0].closingCzk).toBe(
      (await client.get('/dashboard')).body.valueCzk
    )
  })

  it('has headings, rows, the CSV and the ledger agree to the haléř', async () => {
    const rows = await everyPage(client, '/transactions?limit=20')
    const csv: Record<string, string>[] = parse(
      (await client.get('/transactions/export.csv')).body,
      { bom: true, columns: true }
    )
    expect(csv.map(line => line.Reference)).toEqual(rows.map(row => row.id))
    expect(rows.some(row => row.type === 'rebalance')).toBe(true)
    for (const heading of months) {
      const of = (part: string) => parseMoney(heading[`${part}Czk`])
      const { month } = heading
      expect([of('paidIn'), of('takenOut'), of('fee')]).toEqual(
        ['deposit', 'payout', 'fee'].map(kind => inLedger(month, kind))
      )
      const flow = of('closing') - of('opening') - of('market')
      expect(totalOf(rows.filter(row => row.date.startsWith(month)))).toBe(flow)
      expect(
        totalOf(
          csv.filter(line => line.Date.startsWith(month)),
          'Amount (CZK)'
        )
      ).toBe(flow)
    }
  })

  it('prints the same sum and every trade in each statement', async () => {
    const issued = months.filter(month => month.statement)
    expect(issued).toHaveLength(
      months.filter(month => !month.statementOn).length
    )
    expect(issued.length).toBeGreaterThanOrEqual(months.length - 2)
    for (const heading of issued) {
      const text = (
        await pagesOf(await fileOf(client, heading.statement))
      ).join(' ')
      const sum = Object.entries(SUM_NAMES).flatMap(([part, name]) => {
        const amount = parseMoney(heading[`${part}Czk`])
        const isRare = ['moved', 'interest', 'corrected'].includes(part)
        if (isRare && amount === 0n) return []
        const leaves = part === 'takenOut' || part === 'fee'
        return `${name.cs} ${printed(leaves ? -amount : amount, part !== 'opening' && part !== 'closing')}`
      })
      expect(text).toContain(sum.join(' '))
      const trades = ledger.filter(
        entry => entry.isin && entry.date.startsWith(heading.month)
      )
      expect(text.match(/Nákup|Prodej/g)).toHaveLength(trades.length)
      for (const { kind, amount } of trades)
        expect(text).toContain(printed(kind === 'buy' ? -amount : amount, true))
      // Cash is what the holdings leave of the closing value, so this checks their prices.
      const cash = [
        ...text.matchAll(/Volné koruny \S+ % (\S[\d ]*,\d\d) Kč/g),
      ].map(([, amount]) =>
        parseMoney(amount.replaceAll(' ', '').replace(',', '.'))
      )
      const signs = { deposit: 1n, sell: 1n, buy: -1n, payout: -1n, fee: -1n }
      expect(sumBy(cash, amount => amount)).toBe(
        sumBy(ledger, (entry: Entry) =>
          entry.date.slice(0, 7) <= heading.month
            ? signs[entry.kind as keyof typeof signs] * entry.amount
            : 0n
        )
      )
    }
  })

  it("sums each year's sales by lot, with the funds' own costs beside the fee", async () => {
    for (const year of (await client.get('/transactions/months')).body.years) {
      const { body: summary } = await client.get(`/yearly-summaries/${year}`)
      const [proceeds, fee] = [
        inLedger(String(year), 'sell'),
        inLedger(String(year), 'fee'),
      ]
      expect([
        totalOf([summary.all], 'proceedsCzk'),
        totalOf(summary.lots, 'proceedsCzk'),
      ]).toEqual([proceeds, proceeds])
      expect(summary.withinLimit).toBe(proceeds <= 10_000_000n)
      expect(parseMoney(summary.costs.fee.amountCzk)).toBe(fee)
      const yearly =
        ((summary.costs.funds.amountCzk / summary.costs.averageValueCzk) *
          365) /
        summary.costs.days
      expect(yearly).toBeGreaterThan(0.0005)
      expect(yearly).toBeLessThan(0.005)
      const file = await fileOf(client, summary)
      const [text] = await pagesOf(file)
      expect(text).toMatch(
        /nothing to declare from us|your return|taxable gain of/
      )
      expect(text).toContain(
        `Sale proceeds ${showMoney(proceeds, 'en', { places: 'exact' }).replace(/\s/, ' ')}`
      )
      expect(text).toContain('at other brokers count')
      expect(text).toContain('already inside their prices')
    }
    expect((await client.get('/yearly-summaries/2199')).status).toBe(404)
  })
})
