import { existsSync } from 'node:fs'
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { fallsOf, figuresOf } from '@autoinvest/core/backtest/figures'
import { replay, type Trial } from '@autoinvest/core/backtest/replay'
import { timelineOf } from '@autoinvest/core/backtest/timeline'
import { addDays, addMonths } from '@autoinvest/core/calendar/days'
import { crowns } from '@autoinvest/core/money/amounts'
import { RISK_LEVELS } from '@autoinvest/core/portfolio/fund'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { readMarketFolder } from '../src/files/market-folder.ts'
import { runCommand } from './command.ts'
import { publicData } from './public-data.ts'

const DATA = publicData()
const USUAL: Trial = {
  family: 'classic',
  riskLevel: 4,
  strategy: 'band',
  brake: false,
  landing: false,
  crownTenths: 0,
  initial: crowns(100_000),
  monthly: 0n,
  feeRate: 9900n,
  tradeCost: 1000n,
  driftThreshold: 50_000n,
}

describe('the command', () => {
  const [RISING, STILL] = ['IE00B4L5Y983', 'IE00BDBRDM35']
  let folder: string

  // One fund stands at 100, then at 150 from the tenth day; the other never moves.
  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), 'backtest-'))
    const days = Array.from({ length: 366 }, (_, index) =>
      addDays('2021-01-01', index)
    )
    const files = {
      funds: [
        'isin,ticker,name,currency,ter,assetClass,exposure,sustainable',
        `${RISING},A,<b>Shares</b>,CZK,0.002,equity,world,false`,
        `${STILL},B,Other shares,CZK,0.001,equity,us,false`,
      ],
      models: [
        'family,riskLevel,isin,weight',
        `classic,3,${RISING},0.5`,
        `classic,3,${STILL},0.5`,
      ],
      prices: [
        'date,isin,close,currency',
        ...days.flatMap((day, index) => [
          `${day},${RISING},${index < 9 ? 100 : 150},CZK`,
          `${day},${STILL},100,CZK`,
        ]),
      ],
      rates: ['date,base,quote,rate', '2021-01-04,EUR,CZK,26.1'],
      interest: ['date,rate', '2021-12-02,0.0365'],
    }
    for (const [name, lines] of Object.entries(files))
      await writeFile(join(folder, `${name}.csv`), lines.join('\n'))
  })
  afterAll(() => rm(folder, { recursive: true }))

  const run = (flags: string) =>
    runCommand(['backtest', folder, ...flags.split(' ')])

  test('prints figures that can be worked out by hand, with deposits left out of growth', async () => {
    const { stdout, stderr } = await run(
      '--risk 3 --from 2021-01-01 --fee 0 --cost-bp 0 --monthly 1000 --json'
    )
    const figures = JSON.parse(stdout)
    expect(figures).toMatchObject({
      firstClose: '2021-01-02',
      paidInCzk: '112000.00',
      valueCzk: '137000.00',
      maxDrawdown: 0,
    })
    expect(figures.cagr).toBeCloseTo(0.25, 3)
    expect(figures.turnover).toBeCloseTo(0.1, 3)
    expect(figures.rebalancesPerYear).toBeCloseTo(1, 2)
    expect(figures.meanDrift).toBeCloseTo(0.1 / 365, 5)
    expect(stderr).toContain('moves more than 25 % on 2021-01-10')
  })

  test('buys at the first close after --from, so it misses a rise on that close', async () => {
    const { stdout } = await run(
      '--risk 3 --from 2021-01-09 --fee 0 --cost-bp 0 --strategy hold --json'
    )
    expect(JSON.parse(stdout)).toMatchObject({ cagr: 0, turnover: 0 })
  })

  test('keeps a part in crowns, which earn nothing before the first rate', async () => {
    const { stdout } = await run('--risk 3 --crowns 1 --json')
    expect(JSON.parse(stdout).valueCzk).toBe('100300.00')
  })

  test('prints a table, and writes a report that needs nothing from outside', async () => {
    const file = join(folder, 'report.html')
    expect((await run(`--risk 3 --html ${file}`)).stdout).toMatch(
      /Band +Hold +Quarterly\nGrowth a year/
    )
    const page = await readFile(file, 'utf8')
    expect(page.match(/<polyline/g)).toHaveLength(9)
    expect(page).toContain('The fund &lt;b&gt;Shares&lt;/b&gt; had grown to 60')
    expect(page).not.toMatch(/NaN|<script|https?:/)
  })

  test.each([
    ['--risk 3 --crowns 80', 'in steps of a tenth'],
    ['--risk 2', 'no classic model of risk level 2'],
    ['--risk 3 --from 2030-01-01', 'closes from 2021-01-01 to 2022-01-01'],
    ['--risk 3 --from 2021-06-01 --to 2021-05-01', '--from must be earlier'],
  ])('refuses %s with the cause', async (flags, cause) => {
    expect(await run(flags)).toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining(cause),
    })
  })
})

// Growth a year in per cent at risk 1 to 5, from an independent floating-point backtest.
const HISTORIES = [
  {
    name: 'ucits-2015-2021',
    from: '2015-06-01',
    to: '2021-12-30',
    hold: [1.01, 2.78, 4.4, 6.35, 8.13],
    band: [0.52, 2.09, 3.59, 5.61, 7.63],
  },
  {
    name: 'us-2004-2025',
    from: '2004-02-02',
    to: '2025-09-26',
    hold: [2.62, 3.77, 4.7, 5.73, 6.58],
    band: [2.11, 3.12, 4.3, 5.68, 6.51],
  },
]

describe.skipIf(!existsSync(DATA)).each(HISTORIES)(
  'on the history $name',
  ({ name, from, to, hold, band }) => {
    let history, timeline, levels
    const run = (trial: Partial<Trial>, on = timeline) =>
      replay(on, { ...USUAL, from, to, ...trial })
    const mean = (strategy, figure) =>
      levels[strategy].reduce((sum, figures) => sum + figures[figure] / 5, 0)
    const onUs = test.runIf(name.startsWith('us'))

    beforeAll(async () => {
      history = await readMarketFolder(join(DATA, `history-${name}`))
      timeline = timelineOf(history)
      const strategies = ['hold', 'band', 'quarterly'] as const
      levels = Object.fromEntries(
        strategies.map(strategy => [
          strategy,
          RISK_LEVELS.map(riskLevel => figuresOf(run({ strategy, riskLevel }))),
        ])
      )
    })

    test('holding agrees within 0.1 points of growth a year, and the band within 0.5', () => {
      const worst = (strategy, known) =>
        Math.max(
          ...known.map((growth, index) =>
            Math.abs(levels[strategy][index].cagr * 100 - growth)
          )
        )
      expect(worst('hold', hold)).toBeLessThanOrEqual(0.1)
      expect(worst('band', band)).toBeLessThanOrEqual(0.5)
    })

    test('the band sells at most half as much as quarterly, at most 0.5 times a year, with drift within 2.5 points', () => {
      expect(mean('band', 'turnover')).toBeLessThanOrEqual(
        mean('quarterly', 'turnover') / 2
      )
      expect(mean('band', 'rebalancesPerYear')).toBeLessThanOrEqual(0.5)
      expect(mean('band', 'meanDrift')).toBeLessThanOrEqual(0.025)
    })

    test.runIf(name.startsWith('ucits'))(
      '80 % and 100 % in crowns agree within 0.25 points of growth a year',
      () => {
        const growth = (riskLevel, crownTenths) =>
          figuresOf(run({ riskLevel, crownTenths })).cagr * 100
        for (const [at, known] of [0.53, 0.89, 1.22, 1.58, 1.97].entries())
          expect(Math.abs(growth(at + 1, 8) - known)).toBeLessThanOrEqual(0.25)
        expect(Math.abs(growth(1, 10) - 0.44)).toBeLessThanOrEqual(0.25)
      }
    )

    test('no day depends on a later price', () => {
      const end = '2020-03-16'
      const cut = timelineOf({
        ...history,
        prices: history.prices.filter(price => price.date <= end),
      })
      const trial = { brake: true, from: '2019-06-03' }
      expect(run(trial, cut).points).toEqual(
        run(trial).points.filter(point => point.day <= end)
      )
    })

    onUs(
      'at risk 5 the brake makes the deepest fall 5 points shallower, for at most 0.5 points a year',
      () => {
        const braked = figuresOf(run({ riskLevel: 5, brake: true }))
        expect(
          braked.maxDrawdown - levels.band[4].maxDrawdown
        ).toBeGreaterThanOrEqual(0.05)
        expect(levels.band[4].cagr - braked.cagr).toBeLessThanOrEqual(0.005)
      }
    )

    test('over rolling five-year goals at risk 4 the soft landing at least halves the worst final year', () => {
      function worstFinalYear(landing: boolean) {
        const worst = { loss: 0, fall: 0 }
        for (
          let start = from;
          addMonths(start, 60) <= to;
          start = addMonths(start, 1)
        ) {
          const { points } = run({
            landing,
            from: start,
            to: addMonths(start, 60),
          })
          const year = points.slice(
            points.findLastIndex(point => point.day <= addMonths(start, 48))
          )
          worst.loss = Math.max(
            worst.loss,
            1 - year.at(-1)!.growth / year[0].growth
          )
          worst.fall = Math.max(worst.fall, -Math.min(...fallsOf(year)))
        }
        return worst
      }
      const [landed, plain] = [true, false].map(worstFinalYear)
      // No final year of the shorter history ends in a loss, so the fall within one counts too.
      expect(landed.loss).toBeLessThanOrEqual(plain.loss / 2)
      expect(landed.fall).toBeLessThanOrEqual(plain.fall / 2)
    })
  }
)
