import { addDays } from '@autoinvest/core/calendar/days'

import type { MarketSource } from '../../src/sandbox/market-source.ts'
import type { Dice } from './dice.ts'

/** A database that, once armed, fails after so many more statements. */
export function flakyDatabase() {
  let left = Infinity
  const flaky = {
    failures: 0,
    arm: (statements: number) => void (left = statements),
    disarm: () => void (left = Infinity),
    plugin: {
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        if (--left > 0) return result
        flaky.disarm()
        flaky.failures += 1
        throw new Error('The database failed on purpose')
      },
    },
  }
  return flaky
}

/** A market whose closes, of one fund or of all, sometimes come two days late. */
export function withLatePrices(
  source: MarketSource,
  dice: Dice,
  onLate: () => void
): MarketSource {
  const late = new Map()
  return {
    ...source,
    on(day) {
      const { prices, rates } = source.on(day)
      if (!late.has(day)) {
        const withheld = dice.chance(0.04)
          ? dice.pick([prices, prices.filter(() => dice.chance(0.3))])
          : []
        late.set(
          day,
          withheld.map(price => price.isin)
        )
        if (withheld.length > 0) onLate()
      }
      const earlier = addDays(day, -2)
      return {
        rates,
        prices: [
          ...source
            .on(earlier)
            .prices.filter(({ isin }) => late.get(earlier)?.includes(isin)),
          ...prices.filter(({ isin }) => !late.get(day).includes(isin)),
        ],
      }
    },
  }
}
