import type { Page } from '@autoinvest/contract/common'
import type {
  QueuedTransfer,
  RelatedTransfer,
  RelatedTransfers,
  SymbolOwner,
} from '@autoinvest/contract/transfers'
import {
  type Money,
  moneyText,
  parseMoney,
} from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import type { Tables } from '../../../db/tables.ts'
import { plainSymbol } from '../../../files/bank/symbol.ts'
import { toPage } from '../../../http/paging.ts'
import { notFound, Problem } from '../../../problem.ts'
import { readDebtors } from '../../books/shortfalls.ts'
import type { QueueSize } from '../queue-size.ts'
import { amountFault } from './credit.ts'

export type Transfer = Tables['transfers']

type Original = RelatedTransfer & Record<'goalId' | 'userId', string | null>

const RELATED_SHOWN = 20

export const canAssign = (transfer: Transfer): boolean =>
  transfer.kind === 'credit' && amountFault(transfer) === null

export const canReturn = (transfer: Transfer): boolean =>
  transfer.kind === 'credit' && transfer.otherIban !== null

export const mayRepay = (transfer: Transfer): boolean =>
  transfer.kind === 'credit' && transfer.currency === 'CZK'

export const unknownSymbol = (): Problem =>
  new Problem(
    400,
    'unknown_symbol',
    {
      cs: 'Žádný cíl nemá tento variabilní symbol.',
      en: 'No goal has this variable symbol.',
    },
    { field: 'variableSymbol' }
  )

function present(transfer: Transfer, debts: Money[]): QueuedTransfer {
  const { id, kind, date, currency, variableSymbol, bankId, message } = transfer
  return {
    id,
    kind,
    reason: transfer.reason!,
    date,
    amount: moneyText(transfer.amount),
    currency,
    variableSymbol,
    bankId,
    senderIban: transfer.otherIban,
    senderName: transfer.otherName,
    message,
    importedAt: transfer.importedAt.toISOString(),
    canAssign: canAssign(transfer),
    canReturn: canReturn(transfer),
    canRepay: mayRepay(transfer) && debts.some(owed => owed >= transfer.amount),
  }
}

/** Oldest first. */
export async function listQueued(
  { db }: Context,
  after: string | undefined,
  limit: number
): Promise<Page<QueuedTransfer>> {
  const rows = await db
    .selectFrom('transfers')
    .selectAll()
    .where('status', '=', sql.lit('queued'))
    .$if(after !== undefined, query => query.where('id', '>', after!))
    .orderBy('id')
    .limit(limit + 1)
    .execute()
  const debts = (await readDebtors(db)).map(({ owedCzk }) =>
    parseMoney(owedCzk)
  )
  return toPage(
    rows,
    limit,
    row => [row.id],
    row => present(row, debts)
  )
}

export function transferQueueSize({ db }: Context): Promise<QueueSize> {
  return db
    .selectFrom('transfers')
    .select(sql<number>`count(*)::int`.as('count'))
    .select(({ fn }) => fn.min('importedAt').as('oldest'))
    .where('status', '=', sql.lit('queued'))
    .executeTakeFirstOrThrow()
}

export async function readTransfer(
  { db }: Context,
  id: string
): Promise<Transfer> {
  const transfer = await db
    .selectFrom('transfers')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst()
  if (!transfer) throw notFound()
  return transfer
}

/** Whose goal a symbol is, for staff to check before they assign money to it. */
export async function findOwner(
  { db }: Context,
  transfer: Transfer,
  symbol: string
): Promise<SymbolOwner> {
  const owner = await db
    .selectFrom('goals')
    .innerJoin('users', 'users.id', 'goals.userId')
    .leftJoin('kycProfiles', 'kycProfiles.userId', 'goals.userId')
    .select(['goals.name', 'fullName', 'email', 'iban'])
    .where('variableSymbol', '=', plainSymbol(symbol) ?? '')
    .executeTakeFirst()
  if (!owner) throw unknownSymbol()
  return {
    clientName: owner.fullName ?? owner.email,
    goalName: owner.name,
    fromVerifiedAccount:
      owner.iban !== null && owner.iban === transfer.otherIban,
  }
}

export function findSenderGoals(
  { db }: Context,
  { otherIban }: Transfer
): Promise<RelatedTransfers['senderGoals']> {
  return db
    .selectFrom('kycProfiles')
    .innerJoin('users', 'users.id', 'kycProfiles.userId')
    .innerJoin('goals', 'goals.userId', 'users.id')
    .select([
      'variableSymbol',
      'goals.name as goalName',
      'fullName as clientName',
    ])
    .where('iban', '=', otherIban ?? '')
    .where('kycStatus', '=', 'approved')
    .where('goals.status', '=', 'active')
    .where('goals.deletedAt', 'is', null)
    .orderBy('goals.id')
    .limit(RELATED_SHOWN)
    .execute()
}

/** Known transfers of the same day, amount and symbol. */
export function findTwins(
  { db }: Context,
  transfer: Transfer
): Promise<RelatedTransfer[]> {
  return db
    .selectFrom('transfers')
    .select(['id', 'date', 'variableSymbol', 'bankId', 'otherName as name'])
    .where('amount', '=', transfer.amount)
    .where('date', '=', transfer.date)
    .where('kind', '=', transfer.kind)
    .where('variableSymbol', 'is not distinct from', transfer.variableSymbol)
    .where('id', '<>', transfer.id)
    .where('status', '<>', 'dismissed')
    .orderBy('id')
    .limit(RELATED_SHOWN)
    .execute()
}

/**
 * What a reversal may undo, the likeliest first: a credit of its amount that
 * is still here, or a payout of its amount. `only` asks about one of them.
 */
export async function findOriginals(
  { db }: Context,
  reversal: Transfer,
  only: string | null = null
): Promise<Original[]> {
  const credits = sql`
    select t.id, t.date, t.variable_symbol, t.bank_id, t.goal_id, t.other_name
    from transfers t
    where t.kind = 'credit' and t.amount = ${reversal.amount}
      and t.currency = ${reversal.currency} and t.date <= ${reversal.date}
      and t.status in ('credited', 'repaid', 'queued', 'returned')
      and not (t.status = 'queued' and t.reason = 'possible_duplicate')
      and not exists (select from filed_payments f where f.id = t.id)`
  const payouts = sql`
    select m.id, m.posted_on as date, g.variable_symbol, '' as bank_id, m.goal_id, '' as other_name
    from withdrawals w join movements m using (id) join goals g on g.id = w.goal_id
    where w.status = 'paid' and m.amount = ${reversal.amount} and ${reversal.currency} = 'CZK'
    union all
    select t.id, t.date, t.variable_symbol, '', t.goal_id, ''
    from transfers t join filed_payments using (id)
    where t.status = 'booked' and t.amount = ${reversal.amount} and t.currency = ${reversal.currency}`
  const { rows } = await sql<Original>`
    select o.id, o.date, o.variable_symbol, o.bank_id, o.goal_id, g.user_id,
      coalesce(k.full_name, o.other_name) as name
    from (${reversal.kind === 'credit_reversal' ? credits : payouts}) o
    left join goals g on g.id = o.goal_id
    left join kyc_profiles k on k.user_id = g.user_id
    where not exists (select from transfers r where r.original_id = o.id)
      ${only ? sql`and o.id = ${only}` : sql``}
    order by o.variable_symbol is distinct from ${reversal.variableSymbol}, o.date desc, o.id
    limit ${RELATED_SHOWN}`.execute(db)
  return rows
}
