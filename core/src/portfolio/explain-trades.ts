import type { Kind } from '../advice/mix.ts'
import { CROWN, type Money } from '../money/amounts.ts'
import { descending, divideRounded, sumBy } from '../money/decimal.ts'
import { type Language, showMoney } from '../money/display.ts'
import { listOf, WORDS } from './explain-words.ts'
import type { Order } from './movement.ts'

export type KindTrade = Pick<Order, 'side' | 'amount'> & { kind: Kind }

interface Side {
  amount: Money
  /** The largest first. */
  kinds: Kind[]
}

function sideOf(trades: readonly KindTrade[], side: Order['side']): Side {
  const own = trades.filter(trade => trade.side === side)
  const amountOf = (kind: Kind): Money =>
    sumBy(own, trade => (trade.kind === kind ? trade.amount : 0n))
  return {
    amount: sumBy(own, trade => trade.amount),
    kinds: [...new Set(own.map(trade => trade.kind))].sort((a, b) =>
      descending(amountOf(a), amountOf(b))
    ),
  }
}

/** Rounded before they are subtracted, so that estimates add up too. */
const estimated = (amount: Money): Money =>
  amount < CROWN ? amount : divideRounded(amount, CROWN) * CROWN

/**
 * What a rebalance sold, what it bought, and the crowns that make up the
 * difference. `subject` is the kind that the sentence began with.
 */
export function tellTrades(
  trades: readonly KindTrade[],
  isDone: boolean,
  language: Language,
  subject?: Kind
): string {
  const words = WORDS[language]
  const verbs = isDone ? words.did : words.doing
  const [sales, buys] = [sideOf(trades, 'sell'), sideOf(trades, 'buy')]
  const sold = isDone ? sales.amount : estimated(sales.amount)
  const bought = isDone ? buys.amount : estimated(buys.amount)
  const money = (amount: Money): string =>
    `${isDone ? '' : words.about}${showMoney(amount, language)}`
  const named = (kinds: Kind[], besides: Kind[] = []): string =>
    listOf(
      kinds.map(kind =>
        besides.includes(kind) ? words.other(kind) : words.kinds[kind]
      ),
      language
    )

  const isSwap = sales.kinds.toSorted().join() === buys.kinds.toSorted().join()
  if (isSwap && sold === bought) return verbs.swap(money(sold))
  const purchases = named(buys.kinds, sales.kinds)
  if (sold === 0n) return verbs.spend(money(bought), purchases)
  const isSubject = sales.kinds.join() === subject
  const sale = verbs.sell(
    money(sold),
    (isSubject && words.them) || named(sales.kinds)
  )
  if (bought === 0n) return `${sale} ${verbs.keepAll}`
  if (bought === sold) return `${sale} ${verbs.buy(purchases)}`
  return bought < sold
    ? `${sale}, ${verbs.buyAndKeep(money(bought), purchases, money(sold - bought))}`
    : `${sale}, ${verbs.addAndBuy(money(bought - sold), money(bought), purchases)}`
}
