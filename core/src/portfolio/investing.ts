import { holdsNothing } from '../ledger/balances.ts'
import type { Account } from '../ledger/entry.ts'
import {
  type Money,
  moneyText,
  type Share,
  shareText,
  unitsToRaise,
} from '../money/amounts.ts'
import { sumBy } from '../money/decimal.ts'
import {
  begin,
  type Book,
  type Desk,
  end,
  freeCash,
  freeLines,
  isClosing,
  post,
} from './book.ts'
import type { Movement, RebalanceCause } from './movement.ts'
import { cancelQueued, place } from './orders.ts'
import { hasDrifted, type Line, planDeposit, planRebalance } from './planner.ts'
import { sweepIntoClosing } from './raising.ts'
import { crownsMovedBy, isSameRecipe, recipeOf, type Target } from './target.ts'

function spread(book: Book, desk: Desk, movement: Movement): void {
  for (const { isin, amount } of planDeposit(movement.amount, desk.target)) {
    if (isin === null) continue
    place(desk, movement, { isin, side: 'buy', amount })
    movement.reserved += amount
  }
  if (movement.orders.length === 0) end(book, desk, movement, 'done')
}

function credit(
  book: Book,
  desk: Desk,
  { amount, id, payer }: { amount: Money; id?: string; payer?: Account },
  closing: boolean
): Movement {
  if (holdsNothing(book)) book.alignedTo = recipeOf(desk.target)
  const movement = begin(
    book,
    desk,
    { amount, reason: { type: 'deposit' } },
    id
  )
  movement.postedOn = desk.day
  post(book, desk, movement, { kind: 'deposit', amount, payer })
  if (closing) {
    end(book, desk, movement, 'done')
    sweepIntoClosing(book, desk)
  } else {
    spread(book, desk, movement)
  }
  return movement
}

/** Credits money that has arrived and orders funds for it by the target. */
export function deposit(
  book: Book,
  desk: Desk,
  amount: Money,
  id?: string,
  payer?: Account
): Movement {
  return credit(book, desk, { amount, id, payer }, isClosing(book))
}

/** `deposit` for thousands at once: it looks through the open movements only once. */
export function depositAll(
  book: Book,
  desk: Desk,
  deposits: readonly { amount: Money; id: string }[]
): void {
  const closing = isClosing(book)
  for (const each of deposits) credit(book, desk, each, closing)
}

function beginRebalance(
  book: Book,
  desk: Desk,
  amount: Money,
  {
    cause,
    lines,
    threshold,
  }: { cause: RebalanceCause; lines: Line[]; threshold: Share }
): Movement {
  return begin(book, desk, {
    amount,
    reason: {
      type: 'rebalance',
      cause,
      from: book.alignedTo,
      // Spreading cash brings nothing into line.
      to: cause === 'idle_cash' ? book.alignedTo : recipeOf(desk.target),
      brakeOn: desk.target.brakeOn,
      threshold: shareText(threshold),
      lines: lines.map(({ isin, value, weight }) => ({
        isin,
        value: moneyText(value),
        weight: shareText(weight),
      })),
    },
  })
}

/** Spreads cash that is already in the goal as if it had just been paid in. */
export function reinvest(
  book: Book,
  desk: Desk,
  amount: Money
): Movement | null {
  if (amount === 0n) return null
  const why = {
    cause: 'idle_cash',
    lines: freeLines(book, desk),
    threshold: 0n,
  } as const
  const movement = beginRebalance(book, desk, amount, why)
  spread(book, desk, movement)
  return movement
}

function causeOf(book: Book, { target }: Desk): RebalanceCause {
  const before = book.alignedTo
  if (isSameRecipe(before, target)) return 'drift'
  if (before?.modelId !== target.modelId) return 'model'
  return crownsMovedBy(before, target) ?? 'brake'
}

/**
 * The daily check. It trades only if the target has changed, a line has drifted
 * past the threshold or crowns lie idle, and never while other orders are open.
 * A caller that has just valued the holdings passes on their `worths`.
 */
export function rebalance(
  book: Book,
  desk: Desk,
  threshold: Share,
  worths?: readonly Money[]
): Movement | null {
  if (
    book.movements.some(movement => movement.status === 'trading') ||
    isClosing(book)
  )
    return null
  const aligned = isSameRecipe(book.alignedTo, desk.target)
  if (aligned && desk.target.crowns === 0n && freeCash(book) > 0n)
    return reinvest(book, desk, freeCash(book))
  const lines = freeLines(book, desk, worths)
  if (aligned && !hasDrifted(lines, threshold)) return null

  const changes = planRebalance(lines)
  const amountOf = (isin: Line['isin']): Money =>
    changes.find(change => change.isin === isin)?.amount ?? 0n
  const sales = book.holdings.flatMap(({ isin, units }) => {
    const amount = -amountOf(isin)
    const whole = lines.some(line => line.isin === isin && line.weight === 0n)
    if (!whole && amount <= 0n) return []
    return {
      isin,
      amount,
      whole,
      units: whole ? units : unitsToRaise(amount, desk.quotes.get(isin)!.price),
    }
  })
  if (changes.length === 0 && sales.length === 0) {
    book.alignedTo = recipeOf(desk.target)
    return null
  }
  const added = changes.filter(change => change.amount > 0n)
  const moved = sumBy(added, change => change.amount)
  const movement = beginRebalance(book, desk, moved, {
    cause: causeOf(book, desk),
    lines,
    threshold,
  })
  for (const sale of sales) place(desk, movement, { ...sale, side: 'sell' })
  for (const { isin, amount } of added) {
    if (isin !== null) place(desk, movement, { isin, amount, side: 'buy' })
  }
  if (amountOf(null) < 0n) movement.reserved = -amountOf(null)
  return movement
}

/**
 * Gives a goal the target that an edit chose. Queued orders that aim at the old
 * one are called off, and the next run plans afresh.
 */
export function retarget(book: Book, desk: Desk, target: Target): void {
  if (!isSameRecipe(desk.target, target)) {
    for (const movement of book.movements) {
      const isRebalancing = movement.orders[0]?.reason === 'rebalance'
      if (isRebalancing && cancelQueued(desk, movement))
        end(book, desk, movement, 'cancelled')
    }
  }
  desk.target = target
}

/** Ends a deposit or a rebalance whose last order has filled. */
export function finishInvesting(
  book: Book,
  desk: Desk,
  movement: Movement
): void {
  if (movement.reason.type === 'rebalance') book.alignedTo = movement.reason.to
  end(book, desk, movement, 'done')
}
