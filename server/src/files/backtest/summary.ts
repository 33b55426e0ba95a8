import { figuresOf } from '@autoinvest/core/backtest/figures'
import type { Replay, Trial } from '@autoinvest/core/backtest/replay'
import { formatScaled } from '@autoinvest/core/money/decimal'
import { showMoney } from '@autoinvest/core/money/display'

const STRATEGY_NAMES = { band: 'Band', hold: 'Hold', quarterly: 'Quarterly' }

export function nameOf({ strategy, brake, landing }: Trial): string {
  return [STRATEGY_NAMES[strategy], brake && 'brake', landing && 'landing']
    .filter(Boolean)
    .join(' + ')
}

/** Each name in the comparison, beside what it means. */
export function legend(replays: Replay[]): string[][] {
  const { brake, landing } = replays[0]!.trial
  return [
    [
      'Band',
      'What the product does: it rebalances only when a fund has left its target by more than the band.',
    ],
    brake && [
      '+ brake',
      'Holds fewer shares while markets are stormy, and goes back when they calm.',
    ],
    landing && [
      '+ landing',
      'Moves a third into crowns 24 months before the last day, and two thirds at 12 months.',
    ],
    ['Hold', 'Never rebalances, so the mix drifts with the markets.'],
    [
      'Quarterly',
      'Puts every fund back at its target each quarter, however small the drift.',
    ],
  ].filter(line => line !== false)
}

const crownsOf = (amount: bigint): string =>
  showMoney(amount, 'en', { places: 'rounded' })
const percent = (fraction: number, places = 1): string =>
  `${(fraction * 100).toFixed(places).replace('-', '−')} %`

/** What was replayed, and on which terms. */
export function describe({
  trial,
  points,
}: Replay): [title: string, terms: string] {
  const monthly =
    trial.monthly > 0n ? ` and ${crownsOf(trial.monthly)} a month` : ''
  const crowns =
    trial.crownTenths > 0 ? ` with ${trial.crownTenths * 10} % in crowns` : ''
  return [
    `The ${trial.family} model at risk ${trial.riskLevel}${crowns}, ${points[1]!.day} to ${points.at(-1)!.day}`,
    `${crownsOf(trial.initial)} at the start${monthly}; fee ${formatScaled(trial.feeRate, 4, 0)} % a year; ${formatScaled(trial.tradeCost, 2, 0)} basis points a trade; band of ${formatScaled(trial.driftThreshold, 4, 0)} points.`,
  ]
}

/** A heading row, then a row for each figure with a column for each replay. */
export function comparison(replays: Replay[]): string[][] {
  const columns = replays.map(run => {
    const figures = figuresOf(run)
    return {
      '': nameOf(run.trial),
      'Growth a year': percent(figures.cagr, 2),
      Volatility: percent(figures.volatility),
      'Deepest fall': percent(figures.maxDrawdown),
      'Sold to rebalance, a year': percent(figures.turnover),
      'Rebalances a year': figures.rebalancesPerYear.toFixed(2),
      'Mean drift, points': (figures.meanDrift * 100).toFixed(1),
      'Paid in': crownsOf(run.points.at(-1)!.paidIn),
      'Fees paid': crownsOf(run.fees),
      ...(replays.some(({ interest }) => interest > 0n) && {
        'Interest earned': crownsOf(run.interest),
      }),
      'Final value': crownsOf(run.points.at(-1)!.value),
    }
  })
  return Object.keys(columns[0]!).map((label, row) => [
    label,
    ...columns.map(column => Object.values(column)[row]!),
  ])
}

export const CAVEAT =
  'One past, not a forecast. Values are in crowns after the fee and before tax and inflation.'
