import { birthDateOf } from '@autoinvest/contract/birth-date'
import type {
  ClientFile,
  FoundClients,
} from '@autoinvest/contract/staff-clients'
import { moneyText } from '@autoinvest/core/money/amounts'
import { goalValue } from '@autoinvest/core/portfolio/valuation'
import { type RawBuilder, sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { notFound } from '../../../problem.ts'
import { owedBy } from '../../books/shortfalls.ts'
import { goalSnapshots } from '../../books/snapshot.ts'
import { liveMarket } from '../../market/live.ts'
import { readDeclaration } from '../../people/declarations/store.ts'
import { waitingEmail } from '../../people/details/read.ts'
import { readAcceptances } from '../../people/documents/acceptances.ts'
import { unsealNumbers } from '../../people/identity/sealed-numbers.ts'
import { waitingDetails } from './detail-reviews.ts'
import { reviewsOf } from './queues.ts'

const MOST_FOUND = 50

/** Each way of matching has its own index. */
export function matchingIds(
  typed: string,
  most: number | null
): RawBuilder<string> {
  const words = typed.normalize().match(/[\p{L}\d]+/gu) ?? []
  const beginnings = words.map(word => `${word}:*`).join(' & ')
  const symbol = typed.replace(/\s/g, '').replace(/^0+/, '')
  const enough = sql`limit ${most}`
  return sql`(
    (select id from users where email ^@ ${typed.toLowerCase()} ${enough})
    union (select user_id from symbols where variable_symbol = ${symbol})
    union (select user_id from kyc_profiles
      where to_tsvector('simple', plain_name(full_name)) @@ to_tsquery('simple', plain_name(${beginnings}))
      ${enough}))`
}

/** By the start of an e-mail, a variable symbol, or the starts of names in any order, accents aside. */
export async function findClients(
  { db }: Context,
  typed: string
): Promise<FoundClients> {
  const rows = await db
    .selectFrom('users')
    .leftJoin('kycProfiles', 'kycProfiles.userId', 'users.id')
    .select(['id', 'email', 'fullName', 'kycStatus'])
    .where('id', 'in', matchingIds(typed, MOST_FOUND + 1))
    .orderBy('fullName')
    .orderBy('email')
    .execute()
  return { items: rows.slice(0, MOST_FOUND), more: rows.length > MOST_FOUND }
}

async function readIdentity(
  ctx: Context,
  userId: string
): Promise<ClientFile['identity']> {
  const stored = await ctx.db
    .selectFrom('kycProfiles')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst()
  if (!stored) return null
  const { fullName, address, iban, rejection, expiresOn } = stored
  const numbers = unsealNumbers(ctx.config.keys, userId, stored)
  return {
    fullName,
    address,
    iban,
    rejection,
    expiresOn,
    ...numbers,
    birthDate: birthDateOf(numbers.birthNumber, today(ctx)),
    submittedAt: stored.submittedAt.toISOString(),
  }
}

async function readGoals(
  ctx: Context,
  userId: string
): Promise<ClientFile['goals']> {
  const { quotesFor } = await liveMarket(ctx)
  const goals = await goalSnapshots(ctx, userId)
  return goals.map(({ id, name, variableSymbol, status, deletedAt, book }) => ({
    id,
    name,
    variableSymbol,
    status: deletedAt ? 'deleted' : status,
    valueCzk: moneyText(goalValue(book, quotesFor(book))),
  }))
}

const readAnswers = (
  { db }: Context,
  userId: string
): Promise<ClientFile['answers']> =>
  db
    .selectFrom('questionnaireAnswers')
    .distinctOn('questionId')
    .select(['questionId', 'answer'])
    .where('userId', '=', userId)
    .orderBy('questionId')
    .orderBy('answeredAt', 'desc')
    .execute()

/** With the identity numbers in clear, so its caller audits the look. */
export async function readClientFile(
  ctx: Context,
  userId: string
): Promise<ClientFile> {
  // First, so that a decision never covers details newer than the ones shown.
  const reviews = await reviewsOf(ctx.db, userId)
  const client = await ctx.db
    .selectFrom('users')
    .leftJoin('ibanChanges', join =>
      join.onRef('userId', '=', 'users.id').on('status', '=', 'pending_review')
    )
    .select(
      sql<string>`case when closed_at is null then email
      else coalesce((select email from closures where user_id = users.id), '') end`.as(
        'email'
      )
    )
    .select(['users.id', 'phone', 'kycStatus', 'riskScore'])
    .select(['createdAt', 'closedAt', 'iban as newIban'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(notFound)
  return {
    ...client,
    owedCzk: moneyText(await owedBy(ctx.db, userId)),
    createdAt: client.createdAt.toISOString(),
    identity: await readIdentity(ctx, userId),
    closedAt: client.closedAt?.toISOString() ?? null,
    newDetails: await waitingDetails(ctx, userId),
    newEmail: await waitingEmail(ctx, userId),
    reviews,
    declaration: await readDeclaration(ctx, userId),
    answers: await readAnswers(ctx, userId),
    acceptedDocuments: (await readAcceptances(ctx, userId)).items,
    goals: await readGoals(ctx, userId),
  }
}
