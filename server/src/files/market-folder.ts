import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { History } from '@autoinvest/core/backtest/timeline'
import type { Day } from '@autoinvest/core/calendar/days'
import type { Fund } from '@autoinvest/core/portfolio/fund'
import { FileError } from './file-error.ts'
import type { Lined } from './cells.ts'
import { readFunds } from './market/funds.ts'
import { readInterest } from './market/interest.ts'
import { readModels } from './market/models.ts'
import { type PriceRow, readPrices } from './market/prices.ts'
import type { RateRow } from './market/rate-row.ts'
import { readRates } from './market/rates.ts'

export interface MarketData extends History {
  /** Oldest first, as are the rates. */
  prices: PriceRow[]
  rates: RateRow[]
}

/** Refuses a row of a fund that is unknown, or trades in another currency. */
export function checkAgainstFunds(
  rows: readonly Lined<{ isin: string; currency?: string }>[],
  funds: readonly Pick<Fund, 'isin' | 'currency'>[]
): void {
  const currencies = new Map(funds.map(fund => [fund.isin, fund.currency]))
  for (const { isin, currency, line } of rows) {
    const expected = currencies.get(isin)
    if (!expected) {
      throw new FileError(
        {
          cs: `Fond ${isin} není v seznamu fondů. Nejdřív ho tam přidejte.`,
          en: `The fund ${isin} is not in the list of funds. Add it there first.`,
        },
        line
      )
    }
    if (currency && currency !== expected) {
      throw new FileError(
        {
          cs: `Fond ${isin} se obchoduje v ${expected}, ne v ${currency}.`,
          en: `The fund ${isin} trades in ${expected}, not in ${currency}.`,
        },
        line
      )
    }
  }
}

const oldestFirst = (a: { date: Day }, b: { date: Day }): number =>
  Number(a.date > b.date) - Number(a.date < b.date)

/** Reads funds.csv, models.csv, prices.csv and rates.csv from one folder, and interest.csv if it is there. */
export async function readMarketFolder(dir: string): Promise<MarketData> {
  async function read<T>(
    name: string,
    reader: (bytes: Uint8Array) => T
  ): Promise<T> {
    const path = join(dir, name)
    const bytes = await readFile(path).catch(() => {
      throw new FileError({
        cs: `Soubor ${path} chybí nebo ho nelze číst.`,
        en: `The file ${path} is missing or cannot be read.`,
      })
    })
    try {
      return reader(bytes)
    } catch (error) {
      if (!(error instanceof FileError)) throw error
      const { cs, en } = error.text
      throw new FileError({ cs: `${path}: ${cs}`, en: `${path}: ${en}` })
    }
  }

  const funds = await read('funds.csv', readFunds)
  const models = await read('models.csv', bytes => {
    const rows = readModels(bytes)
    for (const model of rows) checkAgainstFunds(model.weights, funds)
    return rows
  })
  const prices = await read('prices.csv', bytes => {
    const rows = readPrices(bytes)
    checkAgainstFunds(rows, funds)
    return rows
  })
  const rates = await read('rates.csv', readRates)
  const interest = existsSync(join(dir, 'interest.csv'))
    ? await read('interest.csv', readInterest)
    : []
  return {
    interest: interest.map(({ date, rate }) => ({ date, rate })),
    funds: funds.map(({ line, ...fund }) => fund),
    models: models.map(({ family, riskLevel, weights }) => ({
      family,
      riskLevel,
      weights: weights.map(({ isin, weight }) => ({ isin, weight })),
    })),
    prices: prices
      .map(({ date, isin, close, currency }) => ({
        date,
        isin,
        close,
        currency,
      }))
      .sort(oldestFirst),
    rates: rates.map(({ line, ...rate }) => rate).sort(oldestFirst),
  }
}
