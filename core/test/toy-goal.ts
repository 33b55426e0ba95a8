import { addDays, lastDayOf, monthOf } from '../src/calendar/days.ts'
import { isTradingDay, nextTradingDay } from '../src/calendar/working-days.ts'
import {
  moneyText,
  parseMoney,
  parsePrice,
  parseShare,
  PRICE_ONE,
} from '../src/money/amounts.ts'
import { newBook, noChanges } from '../src/portfolio/book.ts'
import { runDay } from '../src/portfolio/day.ts'
import { deposit } from '../src/portfolio/investing.ts'
import { shapeTarget } from '../src/portfolio/target.ts'
import {
  goalValue,
  holdingValue,
  makeQuote,
} from '../src/portfolio/valuation.ts'
import { requestWithdrawal } from '../src/portfolio/withdrawing.ts'

export function targetOf(
  weights: Record<string, string>,
  landingSteps = 0,
  crownTenths = 0
) {
  const lines = Object.entries(weights).map(([isin, weight]) => ({
    isin,
    assetClass: 'equity' as const,
    weight: parseShare(weight),
  }))
  const id = Object.entries(weights).flat().join(':')
  return shapeTarget(
    { id, family: 'classic', riskLevel: 3, version: 1, weights: lines },
    0,
    landingSteps,
    crownTenths
  )
}

/** One goal in memory, on a Monday morning. Funds cost 100 crowns until told otherwise. */
export function toyGoal({
  weights = { A: '0.5', B: '0.5' } as Record<string, string>,
  fee = '0',
  today = '2027-03-01',
} = {}) {
  let ids = 0
  const quotes = new Map()
  const toy = {
    today,
    afterCutOff: false,
    runDay,
    book: newBook(today),
    changes: noChanges(),
    target: targetOf(weights),
    closes: {} as Record<string, string | null>,
    rules: {
      feeRate: parseShare(fee),
      interestRate: 0n,
      driftThreshold: parseShare('0.05'),
      tradeCost: 0n,
      halted: false,
    },
    get desk() {
      const tradeOn =
        isTradingDay(toy.today) && !toy.afterCutOff
          ? toy.today
          : nextTradingDay(toy.today)
      return {
        day: toy.today,
        tradeOn,
        quotes,
        target: toy.target,
        changes: toy.changes,
        newId: () => String(++ids),
      }
    },
    pay: (amount: number | string) =>
      deposit(toy.book, toy.desk, parseMoney(String(amount))),
    withdraw: (amount: number | string) =>
      requestWithdrawal(
        toy.book,
        toy.desk,
        amount === 'all' ? 'all' : parseMoney(String(amount))
      ),
    /** Runs so many evenings. A close of null is a missing one. */
    run(days = 1, splits = []) {
      for (let left = days; left > 0; left--) {
        for (const isin of isTradingDay(toy.today) ? 'ABCDEFGH' : '') {
          const close = toy.closes[isin]
          if (close !== null)
            quotes.set(
              isin,
              makeQuote(
                toy.today,
                parsePrice(close ?? '100'),
                toy.today,
                PRICE_ONE
              )
            )
        }
        toy.afterCutOff = true
        toy.runDay(toy.book, toy.desk, {
          ...toy.rules,
          splits,
          endsMonth: toy.today === lastDayOf(monthOf(toy.today)),
        })
        toy.afterCutOff = false
        toy.today = addDays(toy.today, 1)
      }
      return toy
    },
    value: () => moneyText(goalValue(toy.book, quotes)),
    values: () =>
      Object.fromEntries(
        toy.book.holdings.map(held => [
          held.isin,
          moneyText(holdingValue(held, quotes)),
        ])
      ),
    /** Orders as text, such as `sell A 1000.00`. */
    orders: (status = 'open', reason?: string) =>
      [...toy.changes.orders]
        .filter(
          order =>
            order.status === status && (reason ?? order.reason) === order.reason
        )
        .map(order => `${order.side} ${order.isin} ${moneyText(order.amount)}`),
  }
  return toy
}

/** 10,000 crowns that prices have moved to these values, before that day's check. */
export function driftedGoal(a: number, b: number, options = {}) {
  const toy = toyGoal(options)
  toy.pay(10_000)
  toy.run()
  toy.closes = { A: String(a / 50), B: String(b / 50) }
  return toy
}
