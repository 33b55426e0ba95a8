import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { toyGoal } from '../../test/toy-goal.ts'
import { parseMoney } from '../money/amounts.ts'
import { abs } from '../money/decimal.ts'
import { available, isClosing } from '../portfolio/book.ts'
import { feeDue } from '../portfolio/fee.ts'
import { payOut } from '../portfolio/withdrawing.ts'
import { lotsFrom } from '../tax/lots.ts'
import { type Mend, mendQuotes } from './mend.ts'
import { putRight } from './put-right.ts'
import { restate } from './restate.ts'

const step = fc.record({
  close: fc.integer({ min: 90, max: 110 }),
  pay: fc.option(fc.integer({ min: 100, max: 1_000_000 }), { freq: 2 }),
  take: fc.oneof(
    fc.constantFrom(null, null, 'all'),
    fc.integer({ min: 1, max: 50 })
  ),
  paysOut: fc.boolean(),
})

test('after a correction she is within a haléř a trade of her twin, or has kept an excess', async () => {
  await fc.assert(
    fc.property(
      fc.array(step, { minLength: 4, maxLength: 12 }),
      fc.nat(3),
      fc.integer({ min: 80, max: 120 }),
      (steps, wrongAt, was) => {
        const [toy, twin] = [0, 1].map(() =>
          toyGoal({ weights: { A: '1' }, fee: '0.0099' })
        )
        const mend: Mend = {
          kind: 'close',
          code: 'A',
          isins: ['A'],
          date: `2027-03-0${wrongAt + 1}`,
          was: String(was),
          is: String(steps[wrongAt].close),
        }
        const days = steps.map(({ close, pay, take, paysOut }, at) => {
          const day = toy.today
          const spare = Number(available(twin.book, twin.desk.quotes) / 10_000n)
          for (const each of [toy, twin]) {
            const { book } = each
            const ended =
              each.changes.entries.at(-1)?.kind === 'payout' &&
              book.holdings.length === 0
            for (const ready of book.movements)
              if (paysOut && ready.status === 'ready')
                payOut(book, each.desk, ready)
            if (!ended && !isClosing(book)) {
              if (pay) each.pay(pay)
              else if (take && spare > 0)
                each.withdraw(take === 'all' ? take : spare * Number(take))
            }
            each.closes.A = String(each === toy && at === wrongAt ? was : close)
            each.run()
          }
          const believed = new Map(toy.desk.quotes)
          return {
            day,
            ...toy.rules,
            believed,
            right: mendQuotes(believed, mend),
          }
        })
        const goalId = 'goal'
        const entries = toy.changes.entries
          .filter(entry => entry.isin)
          .map((entry, at) => ({ ...entry, goalId, id: BigInt(at) }))
        const held = toy.book.holdings.map(holding => ({ ...holding, goalId }))
        const { positions, restatements } = restate(mend, days, entries, held)
        const cause = { mend, postedOn: toy.today }
        toy.desk.quotes.set('A', twin.desk.quotes.get('A'))
        const { waived } = putRight(
          toy.book,
          toy.desk,
          cause,
          positions,
          restatements
        )

        const [ours, theirs] = [toy, twin].map(
          each =>
            parseMoney(each.value()) +
            each.book.withdrawn -
            feeDue(each.book.accrual)
        )
        expect(abs(ours - waived - theirs)).toBeLessThanOrEqual(
          BigInt(entries.length + 1)
        )
        for (const { id, units } of restatements)
          entries[Number(id)].units += units
        const lots = lotsFrom(entries).lots.get('A') ?? []
        expect(lots.reduce((all, lot) => all + lot.units, 0n)).toBe(
          toy.book.holdings[0]?.units ?? 0n
        )
      }
    ),
    { numRuns: 300 }
  )
})
