import type { Day } from '@autoinvest/core/calendar/days'
import { nextWorkingDay } from '@autoinvest/core/calendar/working-days'
import { abs, sumBy } from '@autoinvest/core/money/decimal'
import { type Selectable, sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { insertMany, updateMany } from '../../../db/bulk.ts'
import type { Tables } from '../../../db/tables.ts'
import { signedAmount } from '../../../files/bank/statement.ts'
import { postEntries } from '../../books/ledger.ts'
import { lockTransfers } from '../transfers/receive.ts'
import { cs, en, type Source } from './finding.ts'
import { between, bookToHouse, TO_THE_HOUSE } from './house.ts'
import { type Line, markSettled, openLines } from './lines.ts'
import { latestStatement } from './statements.ts'

export type ExpectedMovement = Omit<
  Selectable<Tables['expectedMovements']>,
  'lineId' | 'open'
>

export const awaitedMovements = (
  { db }: Context,
  dueBy?: Day
): Promise<ExpectedMovement[]> =>
  db
    .selectFrom('expectedMovements')
    .selectAll()
    .where(sql<boolean>`open`)
    .$if(dueBy !== undefined, query => query.where('dueOn', '<=', dueBy!))
    .orderBy('dueOn')
    .orderBy('id')
    .execute()

/** The movements that one line may settle together: those of one account and day. */
const nets = (movements: ExpectedMovement[]): ExpectedMovement[][] => [
  ...Map.groupBy(movements, each => `${each.account} ${each.dueOn}`).values(),
]

const totalOf = (movements: ExpectedMovement[]): bigint =>
  sumBy(movements, each => each.amount)

/** By its amount, what one line could settle: a day's net, or one movement. */
export const choicesOf = (
  awaited: ExpectedMovement[]
): Map<bigint, ExpectedMovement[][]> =>
  Map.groupBy([...nets(awaited), ...awaited.map(each => [each])], totalOf)

/** Settles what these lines pay to the haléř, and gives the other lines. */
export async function settleExpected(
  ctx: Context,
  lines: Line[]
): Promise<Line[]> {
  const awaited = lines.length > 0 ? await awaitedMovements(ctx) : []
  const choices = choicesOf(awaited)
  const taken = new Map<ExpectedMovement, Line>()
  const paid = new Map<Line, ExpectedMovement[]>()
  for (const line of lines.filter(each => each.currency === 'CZK')) {
    const group = choices
      .get(signedAmount(line))
      ?.find(choice =>
        choice.every(each => !taken.has(each) && each.aroseOn <= line.date)
      )
    for (const each of group ?? []) taken.set(each, line)
    if (group) paid.set(line, group)
  }
  await updateMany(
    ctx.db,
    'expected_movements',
    {
      id: ['uuid', ([each]) => each.id],
      line_id: ['uuid', ([, line]) => line.id],
      open: ['boolean', () => false],
    },
    [...taken]
  )
  await postEntries(
    ctx,
    [...taken].map(([{ id, account, amount }, { date }]) => ({
      kind: 'settlement',
      movementId: id,
      date,
      ...between('bank', account, amount),
    }))
  )
  await markSettled(
    ctx,
    [...paid].map(([line, group]) => ({
      line,
      settles: group[0]!.id,
      note: group.map(each => each.subject).join(', '),
    }))
  )
  return lines.filter(line => !paid.has(line))
}

/**
 * Announces money that a statement line is to settle, alone or as the net of
 * all that is due with its account on its day. That posts a `settlement`
 * between the bank and the account. Call it in a transaction; a repeated id
 * adds nothing.
 */
export async function expectMovements(
  ctx: Context,
  movements: readonly ExpectedMovement[]
): Promise<void> {
  await lockTransfers(ctx)
  const added = await insertMany(
    ctx.db,
    'expected_movements',
    {
      id: ['uuid', each => each.id],
      account: ['text', each => each.account],
      amount: ['bigint', each => each.amount],
      arose_on: ['date', each => each.aroseOn],
      due_on: ['date', each => each.dueOn],
      subject: ['text', each => each.subject],
    },
    movements.filter(each => each.amount !== 0n),
    sql`on conflict do nothing`
  )
  // Their statement may have come first.
  if (added > 0) await settleExpected(ctx, await openLines(ctx))
}

/** Those that the statements of their day and of the next working day both lack. */
export const overdueMovements: Source = async ctx => {
  const covered = (await latestStatement(ctx))?.lastDay
  if (!covered) return []
  return nets(await awaitedMovements(ctx, covered))
    .filter(net => totalOf(net) !== 0n)
    .flat()
    .filter(({ dueOn }) => nextWorkingDay(dueOn) <= covered)
    .map(({ id, account, amount, dueOn, subject }) => ({
      kind: 'unsettled',
      key: id,
      since: dueOn,
      amount: abs(amount),
      title: { cs: 'Chybějící vypořádání', en: 'Missing settlement' },
      cause: {
        cs: `Peníze za „${subject}“ měly ${amount < 0n ? 'odejít' : 'přijít'} ${cs.day(dueOn)}, ale ve výpisech nejsou. Pokud prošla jiná částka, zaúčtujte obchodníkovi ji i tento rozdíl.`,
        en: `The money for "${subject}" was to ${amount < 0n ? 'leave' : 'arrive'} on ${en.day(dueOn)}, but no statement shows it. If another amount moved, book both that line and this to the house.`,
      },
      ways: [
        {
          id: 'house',
          label: TO_THE_HOUSE,
          async book(inner) {
            await inner.db
              .updateTable('expectedMovements')
              .set({ open: false })
              .where('id', '=', id)
              .execute()
            await bookToHouse(inner, id, -amount, account)
          },
        },
      ],
    }))
}
