import { type Kind, KINDS } from '../advice/mix.ts'
import {
  type Money,
  parseMoney,
  parseShare,
  type Share,
  shareOf,
} from '../money/amounts.ts'
import { abs, descending, divideRounded, sumBy } from '../money/decimal.ts'
import { showMoney, type Language } from '../money/display.ts'
import { WORDS, type Words } from './explain-words.ts'
import type { Fund, Model } from './fund.ts'
import type { MovementStatus, Order, Reason } from './movement.ts'
import { type Change, type Line, planRebalance, totalOf } from './planner.ts'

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
  /** With its orders it tells what was traded; without, about what was planned. */
  orders?: readonly Pick<Order, 'isin' | 'side' | 'amount'>[]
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

interface Part {
  kind?: Kind
  name: string
  weight: Share
  target: Share
}

const gapOf = ({ weight, target }: Part): Share => abs(weight - target)

/** What had drifted: a whole kind of holding if one had, or else the furthest fund. */
function drifted(reason: RebalanceReason, { funds }: Glossary): Part {
  const lines = linesBehind(reason)
  const partOf = (own: Line[]): Pick<Part, 'weight' | 'target'> => ({
    weight: shareOf(totalOf(own), totalOf(lines)),
    target: sumBy(own, line => line.weight),
  })
  const kinds = KINDS.map(kind => ({
    kind,
    name: '',
    ...partOf(lines.filter(line => kindOf(line.isin, funds) === kind)),
  }))
  return (
    kinds.find(part => gapOf(part) >= parseShare(reason.threshold)) ??
    lines
      .map(line => ({
        name: line.isin === null ? '' : funds.get(line.isin)!.name,
        ...partOf([line]),
      }))
      .sort((a, b) => descending(gapOf(a), gapOf(b)))[0]!
  )
}

function changeOfTarget(
  reason: RebalanceReason,
  { versions }: Glossary,
  words: Words
): [title: string, cause: string] {
  const { from, to } = reason
  if (!from || !to) return words.updated
  if (reason.cause === 'brake')
    return to.brakeSteps > from.brakeSteps ? words.braking : words.released
  if (reason.cause === 'landing')
    return to.landingSteps > from.landingSteps
      ? words.landing(to.landingSteps)
      : words.lifted
  const [old, next] = [from, to].map(({ modelId }) =>
    versions.find(model => model.id === modelId)
  )
  if (old && next && old.riskLevel !== next.riskLevel)
    return words.risk(old.riskLevel, next.riskLevel)
  return old && next && old.family !== next.family
    ? words.family[next.family]
    : words.updated
}

function changesOf({ reason, orders }: Decided): Change[] {
  const planned = planRebalance(linesBehind(reason))
  if (!orders?.length) return planned
  const traded = orders.map(({ isin, side, amount }) => ({
    isin,
    amount: side === 'buy' ? amount : -amount,
  }))
  const spent = sumBy(traded, change => change.amount)
  return [...traded, { isin: null, amount: -spent }]
}

function actionOf(
  decided: Decided,
  { funds }: Glossary,
  language: Language,
  subject?: Kind
): string {
  const words = WORDS[language]
  const verbs = decided.status === 'done' ? words.did : words.doing
  const changes = changesOf(decided)
  const money = (amount: Money): string =>
    `${decided.orders?.length ? '' : words.about}${showMoney(amount, language, { places: amount < 100n ? 'auto' : 'rounded' })}`
  const moved = sumBy(changes, ({ amount }) => (amount > 0n ? amount : 0n))
  const nets = KINDS.map(kind => ({
    kind,
    amount: sumBy(changes, ({ isin, amount }) =>
      kindOf(isin, funds) === kind ? amount : 0n
    ),
  }))
  // A kind that takes under a fiftieth of the trading is not worth a word.
  const told = nets.filter(({ amount }) => abs(amount) * 50n > moved)
  const sold = told.filter(net => net.amount < 0n && net.kind !== 'cash')
  const bought = told.filter(net => net.amount > 0n && net.kind !== 'cash')
  const list = (some: typeof nets): string =>
    new Intl.ListFormat(language === 'en' ? 'en-GB' : 'cs').format(
      some.map(net => words.kinds[net.kind])
    )
  const cash = told.find(net => net.kind === 'cash')?.amount ?? 0n
  const proceeds = -sumBy(sold, net => net.amount)
  if (cash * -2n > moved && bought.length > 0)
    return verbs.spend(money(-cash), list(bought))
  if (proceeds * 2n < moved) return verbs.swap(money(moved))
  const isSubject = sold.length === 1 && sold[0]!.kind === subject
  const sale = verbs.sell(
    money(proceeds),
    (isSubject && words.them) || list(sold)
  )
  return cash * 2n > proceeds
    ? `${sale} ${verbs.keep}`
    : `${sale} ${verbs.buy(list(bought))}`
}

/** Why a rebalance happened and what it did, in plain words. */
export function explainRebalance(
  decided: Decided,
  glossary: Glossary,
  language: Language
): Explanation {
  const { reason, status } = decided
  const words = WORDS[language]
  const percent = (share: Share): string =>
    words.percent(divideRounded(share, 10_000n))
  const isDone = status === 'done'
  const tell = (
    [title, cause]: [string, string],
    action: string,
    result = ''
  ): Explanation => ({
    title,
    text:
      status === 'cancelled'
        ? `${cause}. ${words.calledOff}`
        : `${cause}, ${action}. ${result}`.trimEnd(),
  })

  if (reason.cause === 'idle_cash') {
    const verbs = isDone ? words.did : words.doing
    return tell(words.idle(showMoney(decided.amount, language)), verbs.invest)
  }
  if (reason.cause === 'drift') {
    const part = drifted(reason, glossary)
    return tell(
      words.drift(part, part.weight > part.target, percent(part.weight)),
      actionOf(decided, glossary, language, part.kind),
      words.back(isDone, percent(part.target), part.kind)
    )
  }
  const lines = linesBehind(reason)
  const weightOf = (kind: Kind): Share =>
    sumBy(lines, line =>
      kindOf(line.isin, glossary.funds) === kind ? line.weight : 0n
    )
  return tell(
    changeOfTarget(reason, glossary, words),
    actionOf(decided, glossary, language),
    reason.cause === 'landing' && weightOf('cash') > 0n
      ? words.inCrowns(isDone, percent(weightOf('cash')))
      : words.inShares(isDone, percent(weightOf('equity')))
  )
}
