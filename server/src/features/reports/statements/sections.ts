import { TYPE_NAMES } from '@autoinvest/contract/activity-words'
import type { Locale } from '@autoinvest/contract/text'
import type { Assumptions } from '@autoinvest/core/advice/assumptions'
import {
  badYearShare,
  mixInWords,
  partsOfHundred,
} from '@autoinvest/core/advice/mix'
import {
  parseMoney,
  type Price,
  priceText,
  shareOf,
  type Units,
  unitsText,
} from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { showPercent } from '@autoinvest/core/money/display'
import { whyRebalanced } from '@autoinvest/core/portfolio/explain'
import { holdingValue, type Quotes } from '@autoinvest/core/portfolio/valuation'

import { type Cell, type Column, table } from '../../../files/pdf/blocks.ts'
import type { Paper } from '../../../files/pdf/paper.ts'
import type { Show } from '../../../files/pdf/show.ts'
import { feeFormula } from '../activity/explain-accruals.ts'
import { METHODS } from '../activity/explain.ts'
import {
  carriedNote,
  explainClosure,
  explainCorrection,
} from '../activity/explain-funds.ts'
import { otherSideOf, partOfPayment } from '../activity/explain-shared.ts'
import { signed } from '../activity/present.ts'
import type { LiveMarket } from '../../market/live.ts'
import { saverOf } from '../../saving/questionnaire/saver.ts'
import type { BookedMovement, GoalMonth, StatementFacts } from './facts.ts'
import type { Words } from './words.ts'

/** One statement while it is being written. */
export interface Draft {
  paper: Paper
  facts: StatementFacts
  locale: Locale
  words: Words
  show: Show
  market: LiveMarket
  assumptions: Assumptions
  /** As the month's last day was valued. */
  quotes: Quotes
  goalName: (goalId: string) => string
}

const priceColumns = ({ words }: Draft): Column[] => [
  { title: words.units, width: 100, right: true },
  { title: words.price, width: 76, right: true },
  { title: words.rate, width: 44, right: true },
]

function priceCells(
  { market, show }: Draft,
  isin: string,
  units: Units,
  close: Price,
  rate: Price
): Cell[] {
  return [
    show.decimal(unitsText(units)),
    `${show.decimal(priceText(close))} ${market.funds.get(isin)!.currency}`,
    show.decimal(priceText(rate)),
  ]
}

const fundName = ({ paper, market }: Draft, isin: string): string =>
  paper.printable(market.funds.get(isin)!.name)

const printableFunds = (draft: Draft): Pick<LiveMarket, 'funds'> => ({
  funds: new Map(
    [...draft.market.funds].map(([isin, fund]) => [
      isin,
      { ...fund, name: fundName(draft, isin) },
    ])
  ),
})

export function holdings(draft: Draft, goal: GoalMonth): void {
  const { paper, words, show, market, quotes } = draft
  if (goal.closing === 0n && goal.holdings.length === 0) return
  const amounts = (value: bigint): Cell[] => [
    show.percent(shareOf(value, goal.closing)),
    show.money(value),
  ]
  const cash =
    goal.closing - sumBy(goal.holdings, held => holdingValue(held, quotes))
  const funds = goal.holdings.map(held => {
    const { isin, units } = held
    const { date, close, rate } = quotes.get(isin)!
    const ownCosts = words.ownCosts(show.rate(market.costOn(isin, date)))
    return {
      lead: fundName(draft, isin),
      cells: [
        ['', `${isin} · ${ownCosts}`] as const,
        ...priceCells(draft, isin, units, close, rate),
        ...amounts(holdingValue(held, quotes)),
      ],
    }
  })
  table(
    paper,
    [
      { title: words.fund },
      ...priceColumns(draft),
      { title: words.share, width: 46, right: true },
      { title: words.value, width: 78, right: true },
    ],
    [
      ...funds,
      { cells: [words.cash, '', '', '', ...amounts(cash)] },
      {
        cells: [words.total, '', '', '', '', show.money(goal.closing)],
        strong: true,
      },
    ]
  )
}

export function suitability(
  { paper, words, show, market, assumptions, facts, locale }: Draft,
  goal: GoalMonth
): void {
  if (goal.status === 'closed' || goal.deletedAt || facts.riskScore === null)
    return
  const target = market.targetFor(goal)
  const { funds } = market.targetFor({ ...goal, brake: false })
  const fall = badYearShare(funds, assumptions)
  const { bearableFall } = saverOf(facts.riskScore, facts.answers)
  const percent = (part: number): string =>
    showPercent(String(Math.round(part * 1000) / 10), locale)
  const suits = fall <= bearableFall
  const sentences = [
    suits
      ? words.level(goal.riskLevel, facts.riskScore)
      : words.tooMuch(percent(fall), percent(bearableFall)),
    goal.targetDate
      ? words.until(show.day(goal.targetDate))
      : suits && (goal.type === 'reserve' ? words.anyTime : words.noDate),
    goal.targetDate && goal.landing && words.landing,
    target.brakeSteps > 0 && words.braked,
    mixInWords(partsOfHundred(target.funds), locale),
  ]
  paper.makeRoom(50)
  paper.paragraph(suits ? words.suits : words.unsuited, 'strong')
  paper.paragraph(sentences.filter(Boolean).join(' '), 'quiet')
}

function noteOn(
  draft: Draft,
  { reason, method, amount }: BookedMovement
): string {
  const { words, show, market, locale } = draft
  switch (reason.type) {
    case 'deposit':
      if (reason.whole) return partOfPayment(reason.whole, locale)
      return method ? METHODS[method][locale] : ''
    case 'move':
      return otherSideOf(reason, draft.goalName)[locale]
    case 'fee':
      return (
        words.forMonth(show.month(reason.month)) +
        (reason.type === 'fee' && reason.carried
          ? ` ·${carriedNote(reason, locale)}`
          : '')
      )
    case 'interest':
      return feeFormula(reason, locale)
    case 'split':
      return `${reason.isin} · ${words.splitUnits(show.decimal(reason.unitsBefore), show.decimal(reason.unitsAfter))}`
    case 'merger':
      return `${reason.isin}, ${reason.into} · ${words.splitUnits(show.decimal(reason.unitsBefore), show.decimal(reason.unitsAfter))}`
    case 'closure':
      return explainClosure(reason, amount, printableFunds(draft), locale)
    case 'correction':
      return explainCorrection(reason, printableFunds(draft), locale)
    case 'rebalance':
      return `${whyRebalanced({ reason, amount }, market, locale).title} · ${words.moved(show.money(amount))}`
    case 'reversal': {
      const owed = parseMoney(reason.asked) - amount
      return owed > 0n ? words.owed(show.money(owed)) : ''
    }
    default:
      return ''
  }
}

export function movements(draft: Draft): void {
  const { paper, facts, words, show, locale, goalName } = draft
  if (facts.movements.length === 0) return
  const rows = facts.movements.map(movement => ({
    cells: [
      show.day(movement.date),
      [TYPE_NAMES[movement.type][locale], noteOn(draft, movement)] as const,
      goalName(movement.goalId),
      show.signed(signed(movement)),
    ],
  }))
  const total = show.signed(sumBy(facts.movements, signed))
  paper.heading(words.movements)
  table(
    paper,
    [
      { title: words.date, width: 60 },
      { title: words.what },
      { title: words.goal, width: 170 },
      { title: words.amount, width: 84, right: true },
    ],
    [...rows, { cells: [words.total, '', '', total], strong: true }]
  )
}

export function trades(draft: Draft): void {
  const { paper, facts, words, show, locale, goalName } = draft
  if (facts.trades.length > 0) paper.heading(words.trades)
  for (const [goalId, orders] of Map.groupBy(
    facts.trades,
    order => order.goalId
  )) {
    paper.makeRoom(60)
    paper.paragraph(goalName(goalId), 'strong')
    table(
      paper,
      [
        { title: words.trade },
        ...priceColumns(draft),
        { title: words.amount, width: 78, right: true },
      ],
      orders.map(({ filledOn, side, isin, units, close, rate, amount }) => ({
        lead: `${TYPE_NAMES[side][locale]}: ${fundName(draft, isin)}`,
        cells: [
          ['', `${show.day(filledOn!)} · ${isin}`],
          ...priceCells(draft, isin, units!, close!, rate!),
          show.signed(side === 'buy' ? -amount : amount),
        ],
      }))
    )
  }
}

export function fees({
  paper,
  facts,
  words,
  show,
  locale,
  goalName,
}: Draft): void {
  const rows = facts.movements.flatMap(({ reason, goalId, amount }) =>
    reason.type === 'fee'
      ? {
          cells: [
            [
              goalName(goalId),
              words.forMonth(show.month(reason.month)),
            ] as const,
            feeFormula(reason, locale),
            show.money(amount),
          ],
        }
      : []
  )
  paper.heading(words.fee)
  if (rows.length === 0) paper.paragraph(words.noFee)
  else
    table(
      paper,
      [
        { title: words.goal },
        { title: words.working, width: 230 },
        { title: words.amount, width: 78, right: true },
      ],
      rows
    )
  paper.paragraph(words.feeNote, 'quiet')
}
