import { ALL_GOALS } from '@autoinvest/contract/activity-words'
import type { Page } from '@autoinvest/contract/common'
import type {
  QueuedTransfer,
  RelatedTransfer,
  RelatedTransfers,
  SymbolOwner,
} from '@autoinvest/contract/transfers'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import type { Tables } from '../../../db/tables.ts'
import { plainSymbol } from '../../../files/bank/symbol.ts'
import { toPage } from '../../../http/paging.ts'
import { notFound, Problem } from '../../../problem.ts'
import type { QueueSize } from '../queue-size.ts'
import {
  chargeOn,
  type Held,
  heldByAcquirer,
} from '../reconciliation/acquirer.ts'
import { amountFault } from './credit.ts'
import { openDebts } from './debts.ts'
import { RELATED_SHOWN } from './originals.ts'

export type Transfer = Tables['transfers']

/** A return that came back is its sender's money again, however the bank marked it. */
const isMoneyIn = ({ kind, reason }: Transfer): boolean =>
  kind === 'credit' || reason === 'return_bounced'

export const canAssign = (transfer: Transfer): boolean =>
  isMoneyIn(transfer) && amountFault(transfer) === null

export const canReturn = (transfer: Transfer): boolean =>
  transfer.reason === 'return_bounced' ||
  (transfer.kind === 'credit' && transfer.otherIban !== null)

export const mayRepay = (transfer: Transfer): boolean =>
  isMoneyIn(transfer) && transfer.currency === 'CZK'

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

function present(
  transfer: Transfer & { matchesPayment: boolean },
  debts: Money[],
  cards: Held[]
): QueuedTransfer {
  const { id, kind, date, currency, variableSymbol, bankId, message } = transfer
  const charge = mayRepay(transfer) ? chargeOn(transfer, cards) : null
  return {
    id,
    kind: kind as QueuedTransfer['kind'],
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
    cardChargeCzk: charge === null ? null : moneyText(charge),
    canBook:
      transfer.reason !== 'return_bounced' &&
      (kind !== 'credit' || transfer.matchesPayment),
  }
}

const MATCHES_PAYMENT = sql<boolean>`exists (
  select from filed_payments f
  where f.amount = transfers.amount and f.currency = transfers.currency and f.status in ('filed', 'paid')
    and (f.variable_symbol = transfers.variable_symbol or f.iban = transfers.other_iban))`

/** Oldest first. `only` asks about one of them. */
export async function listQueued(
  ctx: Context,
  { after, only }: { after?: string; only?: string },
  limit: number
): Promise<Page<QueuedTransfer>> {
  const rows = await ctx.db
    .selectFrom('transfers')
    .selectAll()
    .select(MATCHES_PAYMENT.as('matchesPayment'))
    .where('status', '=', sql.lit('queued'))
    .$if(after !== undefined, query => query.where('id', '>', after!))
    .$if(only !== undefined, query => query.where('id', '=', only!))
    .orderBy('id')
    .limit(limit + 1)
    .execute()
  const debts = [...(await openDebts(ctx)).values()]
  const cards = await heldByAcquirer(ctx)
  return toPage(
    rows,
    limit,
    row => [row.id],
    row => present(row, debts, cards)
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
    .selectFrom('symbols')
    .innerJoin('users', 'users.id', 'symbols.userId')
    .leftJoin('goals', 'goals.id', 'symbols.goalId')
    .leftJoin('kycProfiles', 'kycProfiles.userId', 'symbols.userId')
    .select(['goals.name', 'fullName', 'email', 'iban'])
    .where('symbols.variableSymbol', '=', plainSymbol(symbol) ?? '')
    .executeTakeFirst()
  if (!owner) throw unknownSymbol()
  return {
    clientName: owner.fullName ?? owner.email,
    goalName: owner.name ?? `${ALL_GOALS.cs} / ${ALL_GOALS.en}`,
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
