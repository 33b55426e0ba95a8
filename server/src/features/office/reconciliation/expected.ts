import { nextWorkingDay } from '@autoinvest/core/calendar/working-days'
import type { Account, EntryDraft } from '@autoinvest/core/ledger/entry'
import type { Money } from '@autoinvest/core/money/amounts'
import { abs } from '@autoinvest/core/money/decimal'
import { type Selectable, sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { insertMany } from '../../../db/bulk.ts'
import type { Tables } from '../../../db/tables.ts'
import { postEntries } from '../../books/ledger.ts'
import { lockTransfers } from '../transfers/receive.ts'
import { cs, en, type Source } from './finding.ts'

export type ExpectedMovement = Omit<
  Selectable<Tables['expectedMovements']>,
  'lineId' | 'open'
>

/** The accounts of an entry that moves a signed amount from one to the other. */
export const between = (
  from: Account,
  to: Account,
  amount: Money
): Pick<EntryDraft, 'payer' | 'payee' | 'amount'> => ({
  payer: amount < 0n ? to : from,
  payee: amount < 0n ? from : to,
  amount: abs(amount),
})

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
  await insertMany(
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
}

export const overdueMovements: Source = async ctx => {
  const open = await ctx.db
    .selectFrom('expectedMovements')
    .selectAll()
    .where('open', '=', true)
    .execute()
  return open
    .filter(({ dueOn }) => nextWorkingDay(dueOn) < today(ctx))
    .map(({ id, account, amount, dueOn, subject }) => ({
      kind: 'unsettled',
      key: id,
      since: dueOn,
      amount: abs(amount),
      title: { cs: 'Nevypořádaný obchod', en: 'Unsettled trade' },
      cause: {
        cs: `Obchod ${subject} se měl vypořádat ${cs.day(dueOn)}, ale ve výpisech není.`,
        en: `The trade ${subject} was to settle on ${en.day(dueOn)}, but no statement shows it.`,
      },
      ways: [
        {
          id: 'house',
          label: { cs: 'Převezme obchodník', en: 'The house takes it over' },
          async book(inner) {
            await inner.db
              .updateTable('expectedMovements')
              .set({ open: false })
              .where('id', '=', id)
              .execute()
            await postEntries(inner, [
              {
                kind: 'adjustment',
                movementId: id,
                ...between('house', account, amount),
              },
            ])
          },
        },
      ],
    }))
}
