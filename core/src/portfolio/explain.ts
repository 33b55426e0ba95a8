import { type Kind, KINDS } from '../advice/mix.ts'
import {
  type Money,
  parseMoney,
  parseShare,
  type Share,
  shareOf,
} from '../money/amounts.ts'
import { abs, descending, divideRounded, sumBy } from '../money/decimal.ts'
import { type Language, showMoney } from '../money/display.ts'
import { tellTrades } from './explain-trades.ts'
import {
  capital,
  type Cause,
  listOf,
  WORDS,
  type Words,
} from './explain-words.ts'
import type { Fund, Model } from './fund.ts'
import type { MovementStatus, Order, Reason } from './movement.ts'
import { type Line, totalOf } from './planner.ts'
import { crownsMovedBy, keptInCrowns } from './target.ts'

export type RebalanceReason = Extract<Reason, { type: 'rebalance' }>

/** What the ISINs and model ids in a reason stand for. */
export interface Glossary {
  funds: ReadonlyMap<string, Pick<Fund, 'name' | 'assetClass'>>
  versions: readonly Pick<Model, 'id' | 'family' | 'riskLevel'>[]
}

export interface Decided {
  reason: RebalanceReason
  status: MovementStatus
  amount: Money
  /** All but those that were called off. */
  orders: readonly Pick<Order, 'isin' | 'side' | 'amount'>[]
}

export interface Explanation {
  /** A few words for a row. */
  title: string
  text: string
}

export const linesBehind = ({ lines }: RebalanceReason): Line[] =>
  lines.map(({ isin, value, weight }) => ({
    isin,
    value: parseMoney(value),
    weight: parseShare(weight),
  }))

export const kindOf = (isin: Line['isin'], funds: Glossary['funds']): Kind =>
  isin === null ? 'cash' : funds.get(isin)!.assetClass

/** Some lines of a goal: the share of it that they have, and the one that they should. */
interface Part {
  weight: Share
  target: Share
}

export const gapOf = ({ weight, target }: Part): Share => abs(weight - target)

const partOf = (own: readonly Line[], lines: readonly Line[]): Part => ({
  weight: shareOf(totalOf(own), totalOf(lines)),
  target: sumBy(own, line => line.weight),
})

export function partsByKind(
  lines: readonly Line[],
  funds: Glossary['funds']
): (Part & { kind: Kind })[] {
  return KINDS.map(kind => {
    const own = lines.filter(line => kindOf(line.isin, funds) === kind)
    return { kind, ...partOf(own, lines) }
  })
}

/** What had drifted: a whole kind of holding if one had, or else the furthest fund. */
function drifted(
  reason: RebalanceReason,
  { funds }: Glossary
): Part & { kind?: Kind; name: string } {
  const lines = linesBehind(reason)
  const whole = partsByKind(lines, funds).find(
    part => gapOf(part) >= parseShare(reason.threshold)
  )
  if (whole) return { ...whole, name: '' }
  return lines
    .flatMap(line =>
      line.isin === null
        ? []
        : { name: funds.get(line.isin)!.name, ...partOf([line], lines) }
    )
    .sort((a, b) => descending(gapOf(a), gapOf(b)))[0]!
}

/** Whether the markets, and not the goal's switch, moved the brake. */
export const marketsMovedBrake = ({
  from,
  to,
  brakeOn,
}: RebalanceReason): boolean =>
  brakeOn && from !== null && from.brakeSteps !== to?.brakeSteps

/** Everything that differs between the old target and the new one. */
function changesOfTarget(
  reason: RebalanceReason,
  { versions }: Glossary,
  words: Words
): Cause[] {
  const { from, to } = reason
  if (!from || !to) return [words.updated]
  const causes: Cause[] = []
  const old = versions.find(({ id }) => id === from.modelId)!
  const next = versions.find(({ id }) => id === to.modelId)!
  if (old.riskLevel !== next.riskLevel)
    causes.push(words.risk(old.riskLevel, next.riskLevel))
  if (old.family !== next.family) causes.push(words.family[next.family])
  if (old !== next && causes.length === 0) causes.push(words.updated)
  if (to.brakeSteps > from.brakeSteps) causes.push(words.braking)
  if (to.brakeSteps < from.brakeSteps)
    causes.push(marketsMovedBrake(reason) ? words.released : words.brakeOff)
  const movedBy = crownsMovedBy(from, to)
  const rose = keptInCrowns(to) > keptInCrowns(from)
  if (movedBy === 'crowns')
    causes.push(rose ? words.moreCrowns : words.fewerCrowns)
  if (movedBy === 'landing')
    causes.push(rose ? words.landing(to.landingSteps) : words.lifted)
  return causes
}

const percent = (share: Share, words: Words): string =>
  words.percent(divideRounded(share, 10_000n))

/** A rebalance's title, and why it happened as the start of a sentence. */
export function whyRebalanced(
  { reason, amount }: Pick<Decided, 'reason' | 'amount'>,
  glossary: Glossary,
  language: Language
): Explanation {
  const words = WORDS[language]
  function causesOf(): Cause[] {
    if (reason.cause === 'idle_cash')
      return [words.idle(showMoney(amount, language))]
    if (reason.cause !== 'drift')
      return changesOfTarget(reason, glossary, words)
    const part = drifted(reason, glossary)
    const grew = part.weight > part.target
    return [words.drift(part, grew, percent(part.weight, words))]
  }
  const causes = causesOf()
  return {
    title: capital(
      listOf(
        causes.map(([title]) => title),
        language
      )
    ),
    text: capital(
      listOf(
        causes.map(([, clause]) => clause),
        language
      )
    ),
  }
}

/** Where a change of target leaves the goal: its shares, its crowns, or both. */
function newMix(
  reason: RebalanceReason,
  { funds }: Glossary,
  words: Words,
  isDone: boolean
): string {
  const parts = partsByKind(linesBehind(reason), funds)
  const targetOf = (kind: Kind): Share =>
    parts.find(part => part.kind === kind)!.target
  const inShares = words.inShares(isDone, percent(targetOf('equity'), words))
  if (targetOf('cash') === 0n) return inShares
  const inCrowns = words.inCrowns(isDone, percent(targetOf('cash'), words))
  return reason.cause === 'landing' || reason.cause === 'crowns'
    ? inCrowns
    : `${inShares} ${inCrowns}`
}

/** Why a rebalance happened and what it did, in plain words. */
export function explainRebalance(
  decided: Decided,
  glossary: Glossary,
  language: Language
): Explanation {
  const { reason, status, amount } = decided
  const words = WORDS[language]
  const { title, text: why } = whyRebalanced(decided, glossary, language)
  if (status === 'cancelled')
    return { title, text: `${why}. ${words.calledOff}` }

  const isDone = status === 'done'
  const trades = decided.orders.map(order => ({
    ...order,
    kind: kindOf(order.isin, glossary.funds),
  }))
  if (reason.cause === 'idle_cash') {
    const verbs = isDone ? words.did : words.doing
    const invested = sumBy(trades, trade => trade.amount)
    const action =
      invested === amount
        ? verbs.invest
        : verbs.investPart(
            showMoney(invested, language),
            showMoney(amount - invested, language)
          )
    return { title, text: `${why}, ${action}.` }
  }
  const part = reason.cause === 'drift' ? drifted(reason, glossary) : null
  const action = tellTrades(trades, isDone, language, part?.kind)
  const result = part
    ? words.back(isDone, percent(part.target, words), part.kind)
    : newMix(reason, glossary, words, isDone)
  return { title, text: `${why}, ${action}. ${result}` }
}
