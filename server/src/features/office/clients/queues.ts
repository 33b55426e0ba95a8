import { id, type Page, type PageQuery } from '@autoinvest/contract/common'
import type {
  ClientFile,
  WaitingReview,
} from '@autoinvest/contract/staff-clients'
import { type SelectQueryBuilder, sql } from 'kysely'
import * as z from 'zod'

import type { Context } from '../../../context.ts'
import type { Db, Tables } from '../../../db/tables.ts'
import { readCursor, toPage } from '../../../http/paging.ts'
import type { QueueSize } from '../queue-size.ts'

interface Waiting {
  id: string
  userId: string
  submittedAt: Date
}

export type ReviewQueue = (db: Db) => SelectQueryBuilder<Tables, never, Waiting>

export const waitingIdentities: ReviewQueue = db =>
  db
    .selectFrom('kycProfiles')
    .select(['userId as id', 'userId', 'submittedAt'])
    .where('reviewedAt', 'is', null)

export const waitingIbanChanges: ReviewQueue = db =>
  db
    .selectFrom('ibanChanges')
    .select(['id', 'userId', 'requestedAt as submittedAt'])
    .where('status', '=', 'pending_review')

export const waitingDetailChanges: ReviewQueue = db =>
  db
    .selectFrom('detailChanges')
    .select(['id', 'userId', 'requestedAt as submittedAt'])
    .where('status', '=', 'pending_review')

export async function reviewsOf(
  db: Db,
  userId: string
): Promise<ClientFile['reviews']> {
  const reviews: ClientFile['reviews'] = []
  for (const [queue, waiting] of [
    ['identities', waitingIdentities],
    ['iban-changes', waitingIbanChanges],
    ['detail-changes', waitingDetailChanges],
  ] as const) {
    const own = await db
      .selectFrom(waiting(db).as('waiting'))
      .select(['id', 'submittedAt'])
      .where('userId', '=', userId)
      .executeTakeFirst()
    if (own)
      reviews.push({
        ...own,
        queue,
        submittedAt: own.submittedAt.toISOString(),
      })
  }
  return reviews
}

export const sizeOfReviews =
  (queue: ReviewQueue) =>
  ({ db }: Context): Promise<QueueSize> =>
    db
      .selectFrom(queue(db).as('waiting'))
      .select(({ fn }) => [
        sql<number>`count(*)::int`.as('count'),
        fn.min('submittedAt').as('oldest'),
      ])
      .executeTakeFirstOrThrow()

/** Oldest first. */
export async function listReviews(
  { db }: Context,
  queue: ReviewQueue,
  { cursor, limit }: PageQuery
): Promise<Page<WaitingReview>> {
  const after = readCursor(cursor, z.tuple([z.iso.datetime(), id]))
  const rows = await db
    .selectFrom(queue(db).as('waiting'))
    .innerJoin('users', 'users.id', 'waiting.userId')
    .innerJoin('kycProfiles', 'kycProfiles.userId', 'waiting.userId')
    .selectAll('waiting')
    .select(['email', 'fullName'])
    .$if(after !== null, query =>
      query.where(
        sql<boolean>`(waiting.submitted_at, waiting.id) > (${sql.join(after!)})`
      )
    )
    .orderBy('waiting.submittedAt')
    .orderBy('waiting.id')
    .limit(limit + 1)
    .execute()
  return toPage(
    rows,
    limit,
    row => [row.submittedAt.toISOString(), row.id],
    row => ({ ...row, submittedAt: row.submittedAt.toISOString() })
  )
}
