import type { Day } from '@autoinvest/core/calendar/days'
import { nextWorkingDay } from '@autoinvest/core/calendar/working-days'
import { sumBy } from '@autoinvest/core/money/decimal'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import type { Context } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import type { Tables } from '../../../db/tables.ts'
import { bookUnmatched } from '../../books/unmatched.ts'
import { touching } from '../../people/staff/touched.ts'
import { payFiled } from '../payouts/pay.ts'
import { cs, en, type Source, type Way } from './finding.ts'
import { bookToHouse, TO_THE_HOUSE } from './house.ts'
import { type Line, markSettled } from './lines.ts'
import { readRestore } from './restore.ts'
import { latestStatement } from './statements.ts'

type Filed = Tables['filedPayments'] & { filedOn: Day; number: number }
type Payee = Pick<Filed, 'iban' | 'variableSymbol'>

/** Filed payments whose debit no statement has shown, oldest first. */
export const undebitedPayments = ({ db }: Context): Promise<Filed[]> =>
  db
    .selectFrom('filedPayments')
    .innerJoin('paymentFiles', 'paymentFiles.id', 'fileId')
    .selectAll('filedPayments')
    .select('number')
    .select(
      sql<Day>`(created_at at time zone 'Europe/Prague')::date`.as('filedOn')
    )
    .where(sql<boolean>`not debited and status <> 'refused'`)
    .orderBy('number')
    .orderBy('filedPayments.id')
    .execute()

/** Among payments of a debit's amount: the one with its account, or lacking that, its symbol. */
export function payeeOf<Payment extends Payee>(
  { otherIban, variableSymbol }: Pick<Line, 'otherIban' | 'variableSymbol'>,
  payments: Payment[]
): Payment | undefined {
  const own = payments.filter(each =>
    otherIban
      ? each.iban === otherIban
      : variableSymbol !== null && each.variableSymbol === variableSymbol
  )
  return own.find(each => each.variableSymbol === variableSymbol) ?? own[0]
}

async function markDebited({ db }: Context, ids: string[]): Promise<void> {
  await db
    .updateTable('filedPayments')
    .set({ debited: true })
    .where(isAnyOf('id', ids))
    .execute()
}

/** Marks paid what these debits pay, and gives the other lines. Some banks debit a whole file as one sum. */
export async function settleFiled(
  ctx: Context,
  lines: Line[]
): Promise<Line[]> {
  const debits = lines.filter(line => line.kind === 'debit')
  if (debits.length === 0) return lines
  const filed = await undebitedPayments(ctx)
  const byAmount = Map.groupBy(filed, each => each.amount)
  const files = [...Map.groupBy(filed, each => each.fileId).values()]
  const taken = new Set<Filed>()
  const paid = new Map<Line, Filed[]>()
  for (const line of debits) {
    const fits = (each: Filed): boolean =>
      !taken.has(each) &&
      each.currency === line.currency &&
      each.filedOn <= line.date
    const one = payeeOf(line, (byAmount.get(line.amount) ?? []).filter(fits))
    const group = one
      ? [one]
      : files.find(
          file =>
            !line.otherIban &&
            file.every(fits) &&
            sumBy(file, each => each.amount) === line.amount
        )
    for (const each of group ?? []) taken.add(each)
    if (group) paid.set(line, group)
  }
  if (paid.size === 0) return lines
  const ids = [...taken].map(each => each.id)
  await markDebited(ctx, ids)
  await payFiled(ctx, 'id', ids)
  await markSettled(
    ctx,
    [...paid].map(([line, [first, ...others]]) => ({
      line,
      settles: others.length > 0 ? first!.fileId : first!.id,
      note: `#${first!.number}${others.length > 0 ? '' : ` ${first!.name}`}`,
    }))
  )
  return lines.filter(line => !paid.has(line))
}

const fileAgain = ({ id }: Filed): Way => ({
  id: 'again',
  label: {
    cs: 'Banka ji odmítla, poslat znovu',
    en: 'The bank refused it: send it again',
  },
  async book(ctx) {
    // Its id is what keeps it out of the next file.
    await ctx.db
      .updateTable('filedPayments')
      .set({ id: uuid(), status: 'refused' })
      .where('id', '=', id)
      .execute()
    await bookUnmatched(ctx, [id])
    return touching.payments([id])
  },
})

const paidOtherwise = ({ id, amount, currency }: Filed): Way => ({
  id: 'house',
  label: TO_THE_HOUSE,
  async book(ctx) {
    await markDebited(ctx, [id])
    if (currency === 'CZK') await bookToHouse(ctx, id, amount)
    return touching.payments([id])
  },
})

export const paymentsNotDebited: Source = async ctx => {
  const covered = (await latestStatement(ctx))?.lastDay ?? ''
  const holding = (await readRestore(ctx.db))?.holding
  const filed = Map.groupBy(await undebitedPayments(ctx), each => each.filedOn)
  return [...filed].flatMap(([filedOn, payments]) => {
    const since = nextWorkingDay(nextWorkingDay(filedOn))
    if (since > covered) return []
    return payments.map(payment => {
      const { id, name, number, amount, currency, status } = payment
      const open = status === 'filed'
      return {
        kind: 'payment_not_debited',
        key: id,
        since,
        amount: currency === 'CZK' ? amount : undefined,
        title: { cs: 'Platba neodešla', en: 'Payment not debited' },
        cause: {
          cs: `Platba příjemci ${name} ze souboru č. ${number} z ${cs.day(filedOn)} není v žádném výpisu. ${open ? 'Soubor možná nikdo nenahrál do banky, nebo ji banka odmítla.' : 'Přitom je označená jako zaplacená. Zaplaťte ji v bance. Obchodníkovi ji zaúčtujte, jen pokud ji zaplatil jinak.'}`,
          en: `No statement shows the payment to ${name} in file ${number} of ${en.day(filedOn)}. ${open ? 'The file may never have been uploaded, or the bank refused this payment.' : 'Yet it is marked paid. Pay it at the bank. Book it to the house only if the house paid it in another way.'}`,
        },
        ways: holding ? [] : [(open ? fileAgain : paidOtherwise)(payment)],
      }
    })
  })
}
