import type { Shown } from '@autoinvest/contract/proposals'
import type {
  Difference,
  Reconciliation,
} from '@autoinvest/contract/reconciliation'
import { daysBetween } from '@autoinvest/core/calendar/days'
import { moneyText, unitsText } from '@autoinvest/core/money/amounts'

import { type Context, today } from '../../../context.ts'
import { alreadyDecided, invalidField } from '../../../problem.ts'
import { accountBalance } from '../../books/ledger.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { fact, sum } from '../proposals/facts.ts'
import { lockTransfers } from '../transfers/receive.ts'
import { readBankBalance } from './balance.ts'
import type { BookingInput, Finding, Way } from './finding.ts'
import { SOURCES } from './sources.ts'
import { latestStatement } from './statements.ts'

const idOf = ({ kind, key, amount, units }: Finding): string =>
  [kind, key, amount, units].join('/')

/** Reads as of one moment, so that an import under way shows no difference. */
const atOneMoment = <T>(
  ctx: Context,
  read: (ctx: Context) => Promise<T>
): Promise<T> =>
  ctx.db.isTransaction
    ? read(ctx)
    : ctx.db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(db => read({ ...ctx, db }))

/** Oldest first. */
export const findDifferences = (outer: Context): Promise<Finding[]> =>
  atOneMoment(outer, async ctx => {
    const found: Finding[][] = []
    for (const source of SOURCES) found.push(await source(ctx))
    return found.flat().sort((a, b) => a.since.localeCompare(b.since))
  })

function present(ctx: Context, finding: Finding): Difference {
  const { kind, since, title, cause, amount, isin = null, units } = finding
  return {
    ...{ id: idOf(finding), kind, since, title, cause, isin },
    amountCzk: amount === undefined ? null : moneyText(amount),
    units: units === undefined ? null : unitsText(units),
    ageDays: Math.max(0, daysBetween(since, today(ctx))),
    ways: finding.ways.map(({ id, label, asks = {} }) => ({ id, label, asks })),
  }
}

export const readReconciliation = (outer: Context): Promise<Reconciliation> =>
  atOneMoment(outer, async ctx => {
    const crowns = async (account: 'acquirer' | 'fees' | 'house') =>
      (await accountBalance(ctx.db, account)).crowns
    const statement = await latestStatement(ctx)
    return {
      today: today(ctx),
      statement: statement
        ? { date: statement.lastDay, closingCzk: moneyText(statement.closing) }
        : null,
      bankCzk: moneyText((await readBankBalance(ctx)).books),
      acquirerCzk: moneyText(-(await crowns('acquirer'))),
      feesCzk: moneyText(await crowns('fees')),
      houseCzk: moneyText(await crowns('house')),
      differences: (await findDifferences(ctx)).map(each => present(ctx, each)),
    }
  })

type Booking = BookingInput & { differenceId: string; way: string }

async function findWay(
  ctx: Context,
  booking: Booking
): Promise<[Finding, Way]> {
  await lockTransfers(ctx)
  const finding = (await findDifferences(ctx)).find(
    each => idOf(each) === booking.differenceId
  )
  const way = finding?.ways.find(each => each.id === booking.way)
  if (!finding || !way)
    throw alreadyDecided({
      cs: 'Tento rozdíl se mezitím změnil, nebo ho už někdo zaúčtoval.',
      en: 'This difference has changed meanwhile, or someone has booked it.',
    })
  for (const field of ['variableSymbol', 'amountCzk'] as const)
    if (way.asks?.[field] !== undefined && booking[field] === undefined)
      throw invalidField(field, {
        cs: 'Vyplňte všechna pole.',
        en: 'Fill in every field.',
      })
  return [finding, way]
}

export async function showBooking(
  ctx: Context,
  booking: Booking
): Promise<Shown> {
  const [{ title, cause, amount, isin, units }, way] = await findWay(
    ctx,
    booking
  )
  const { variableSymbol, amountCzk, reason } = booking
  return {
    title: way.label,
    facts: [
      fact('Rozdíl', 'Difference', title),
      amount !== undefined && fact('Částka', 'Amount', sum(amount)),
      units !== undefined &&
        fact('Kusy', 'Units', `${unitsText(units)} ${isin ?? ''}`),
      fact('Pravděpodobná příčina', 'Likely cause', cause),
      !!variableSymbol &&
        fact('Variabilní symbol', 'Variable symbol', variableSymbol),
      amountCzk !== undefined &&
        fact('Zadaná částka', 'Amount entered', sum(amountCzk)),
      fact('Důvod', 'Reason', reason),
    ].filter(each => each !== false),
  }
}

/** Call it in a transaction. */
export async function bookDifference(
  ctx: Context,
  staffId: string | null,
  booking: Booking
): Promise<void> {
  const [finding, way] = await findWay(ctx, booking)
  const touched = (await way.book(ctx, booking)) ?? NO_CLIENT
  const amount = booking.amountCzk ?? finding.amount
  await audit(ctx, staffId, 'difference.booked', finding.since, touched, {
    differenceId: booking.differenceId,
    wayId: way.id,
    reason: booking.reason,
    bookedCzk: amount === undefined ? null : moneyText(amount),
  })
}
