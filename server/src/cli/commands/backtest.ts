import { writeFile } from 'node:fs/promises'

import { figuresOf } from '@autoinvest/core/backtest/figures'
import {
  type Replay,
  replay,
  STRATEGIES,
  type Trial,
} from '@autoinvest/core/backtest/replay'
import { type Timeline, timelineOf } from '@autoinvest/core/backtest/timeline'
import { crowns, moneyText } from '@autoinvest/core/money/amounts'
import { isSuspect } from '@autoinvest/core/portfolio/ticks'

import { CAVEAT, comparison, describe } from '../../files/backtest/summary.ts'
import { type MarketData, readMarketFolder } from '../../files/market-folder.ts'
import { typedPath } from '../places.ts'

/** No fund's real history moves a quarter in a day. */
const SPLIT_LIKE = 250_000n

export interface BacktestFlags extends Pick<
  Trial,
  'family' | 'strategy' | 'from' | 'to'
> {
  risk: number
  brake?: boolean
  landing?: boolean
  /** In tenths. */
  crowns?: number
  initial: number
  monthly: number
  costBp: number
  fee: number
  band: number
  json?: boolean
  html?: string
}

const trialOf = ({
  brake = false,
  landing = false,
  ...flags
}: BacktestFlags): Trial => ({
  ...flags,
  brake,
  landing,
  riskLevel: flags.risk,
  crownTenths: flags.crowns ?? 0,
  initial: crowns(flags.initial),
  monthly: crowns(flags.monthly),
  tradeCost: BigInt(Math.round(flags.costBp * 100)),
  feeRate: BigInt(Math.round(flags.fee * 10_000)),
  driftThreshold: BigInt(Math.round(flags.band * 10_000)),
})

/** The plain strategies that a trial is held against. */
function rivalsOf(timeline: Timeline, trial: Trial): Replay[] {
  const isPlain = !trial.brake && !trial.landing
  return STRATEGIES.filter(name => !isPlain || name !== trial.strategy).map(
    strategy =>
      replay(timeline, { ...trial, strategy, brake: false, landing: false })
  )
}

/** No staff are here to judge a bad tick, so it is used and pointed out. */
function warnOfJumps({ prices }: MarketData): void {
  const jumps = [...Map.groupBy(prices, price => price.isin).values()].flatMap(
    closes =>
      closes.filter(({ close }, index) =>
        isSuspect(closes[index - 1]?.close ?? close, close, SPLIT_LIKE)
      )
  )
  if (!jumps[0]) return
  console.error(
    `Warning: ${jumps[0].isin} moves more than 25 % on ${jumps[0].date} (${jumps.length} such in all). Closes are used as they are, so they must be adjusted for splits.`
  )
}

function printTable(replays: Replay[]): void {
  const rows = comparison(replays)
  const widths = rows[0]!.map((_, column) =>
    Math.max(...rows.map(row => row[column]!.length))
  )
  const lines = rows.map(row =>
    row
      .map((cell, column) =>
        column ? cell.padStart(widths[column]! + 3) : cell.padEnd(widths[0]!)
      )
      .join('')
  )
  console.log([...describe(replays[0]!), '', ...lines, '', CAVEAT].join('\n'))
}

export async function backtest(
  folder: string,
  flags: BacktestFlags
): Promise<void> {
  if (flags.from && flags.to && flags.from >= flags.to)
    throw new RangeError('--from must be earlier than --to.')
  const history = await readMarketFolder(typedPath(folder))
  warnOfJumps(history)
  const timeline = timelineOf(history)
  const run = replay(timeline, trialOf(flags))
  const replays =
    flags.json && !flags.html ? [run] : [run, ...rivalsOf(timeline, run.trial)]

  if (flags.html) {
    const { backtestReport } = await import('../../files/backtest/report.ts')
    await writeFile(typedPath(flags.html), backtestReport(replays, timeline))
    console.error(`Wrote ${typedPath(flags.html)}`)
  }
  if (!flags.json) return printTable(replays)
  const { day, paidIn, value } = run.points.at(-1)!
  console.log(
    JSON.stringify({
      ...figuresOf(run),
      firstClose: run.points[1]!.day,
      lastClose: day,
      paidInCzk: moneyText(paidIn),
      valueCzk: moneyText(value),
    })
  )
}
