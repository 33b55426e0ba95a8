import { SUM_NAMES } from '@autoinvest/contract/activity-words'
import type { Assumptions } from '@autoinvest/core/advice/assumptions'
import {
  firstDayOf,
  lastDayOf,
  type Month,
} from '@autoinvest/core/calendar/days'
import { type Money, shareOf } from '@autoinvest/core/money/amounts'
import { pricedOn, type Quotes } from '@autoinvest/core/portfolio/valuation'

import type { Dealer } from '../../../config.ts'
import { amountsRow, figures, letter } from '../../../files/pdf/blocks.ts'
import { show as showIn } from '../../../files/pdf/show.ts'
import { addUp } from '../../books/months.ts'
import type { LiveMarket } from '../../market/live.ts'
import type { GoalMonth, StatementFacts } from './facts.ts'
import {
  type Draft,
  fees,
  holdings,
  movements,
  suitability,
  trades,
} from './sections.ts'
import { WORDS } from './words.ts'

/** What all statements of a month share. */
export interface Issue {
  month: Month
  dealer: Dealer
  market: LiveMarket
  assumptions: Assumptions
  quotes: Quotes
  madeAt: Date
}

type Sum = Record<keyof typeof SUM_NAMES, Money>

/** With their signs, so that the others add up to the last. */
function sumInWords({ show, locale }: Draft, sum: Sum): [string, string][] {
  const ifAny = (term: keyof Sum): [string, string][] =>
    sum[term] === 0n ? [] : [[SUM_NAMES[term][locale], show.signed(sum[term])]]
  return [
    [SUM_NAMES.opening[locale], show.money(sum.opening)],
    [SUM_NAMES.paidIn[locale], show.signed(sum.paidIn)],
    [SUM_NAMES.takenOut[locale], show.signed(-sum.takenOut)],
    ...ifAny('moved'),
    [SUM_NAMES.fee[locale], show.signed(-sum.fee)],
    ...ifAny('interest'),
    ...ifAny('corrected'),
    [SUM_NAMES.market[locale], show.signed(sum.market)],
    [SUM_NAMES.closing[locale], show.money(sum.closing)],
  ]
}

function summary(draft: Draft): void {
  const { paper, facts, words, show } = draft
  const sum = addUp(facts.goals)
  const gain = sum.closing - facts.netDeposits
  paper.heading(words.month)
  figures(paper, sumInWords(draft, sum))
  paper.paragraph(
    words.performance(
      { earned: sum.interest > 0n, corrected: sum.corrected !== 0n },
      show.signed(sum.market + sum.interest + sum.corrected - sum.fee),
      show.signed(gain),
      facts.netDeposits > 0n
        ? show.percent(shareOf(gain, facts.netDeposits))
        : null
    )
  )
}

/** In points: a goal's name stays with its sum and its first funds. */
const GOAL_OPENING = 160

function goalSection(draft: Draft, goal: GoalMonth): void {
  const { paper, facts, words, show } = draft
  const gain = show.signed(goal.closing - goal.netDeposits)
  const priced = pricedOn(
    goal.holdings.map(held => held.isin),
    draft.quotes
  )
  const about = [
    `${words.symbol} ${goal.variableSymbol}`,
    `${words.sinceStart} ${gain}`,
    priced && words.pricedOn(show.day(priced)),
  ]
  paper.makeRoom(GOAL_OPENING)
  paper.heading(draft.goalName(goal.id), 'name')
  paper.paragraph(about.filter(Boolean).join(' · '), 'quiet')
  if (facts.goals.length > 1)
    amountsRow(paper, sumInWords(draft, addUp([goal])))
  holdings(draft, goal)
  suitability(draft, goal)
}

export function statementPdf(
  { month, dealer, market, assumptions, quotes, madeAt }: Issue,
  facts: StatementFacts
): Promise<Buffer> {
  const { locale } = facts
  const [words, show] = [WORDS[locale], showIn(locale)]
  return letter(
    {
      language: locale,
      title: words.title(show.month(month)),
      dealer,
      client: facts,
      madeAt,
      facts: [
        [
          words.period,
          `${show.day(firstDayOf(month))} – ${show.day(lastDayOf(month))}`,
        ],
        [words.issued, show.day(market.day)],
        [words.currency, words.crowns],
      ],
    },
    paper => {
      const names = new Map(
        facts.goals.map(goal => [
          goal.id,
          paper.printable(goal.name) || goal.variableSymbol,
        ])
      )
      const goalName = (goalId: string): string => names.get(goalId) ?? ''
      const draft = {
        paper,
        facts,
        locale,
        words,
        show,
        market,
        assumptions,
        quotes,
        goalName,
      }
      summary(draft)
      paper.heading(words.goals)
      for (const goal of facts.goals) goalSection(draft, goal)
      paper.paragraph(words.retake, 'quiet')
      movements(draft)
      trades(draft)
      fees(draft)
      paper.paragraph(words.warning, 'quiet')
    }
  )
}
