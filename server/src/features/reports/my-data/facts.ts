import type { Locale } from '@autoinvest/contract/text'
import { moneyText } from '@autoinvest/core/money/amounts'

import type { Context } from '../../../context.ts'
import { unseal } from '../../../db/encryption.ts'
import { presentMessage } from '../../messages/help/thread.ts'
import { withDefaults } from '../../messages/notices/preferences.ts'
import { selectNotices } from '../../messages/notices/stored.ts'
import { wordNotice } from '../../messages/notices/wording.ts'
import { readWaysIn } from '../../people/auth/ways-in-routes.ts'
import { readDeclaration } from '../../people/declarations/store.ts'
import { readAcceptances } from '../../people/documents/acceptances.ts'
import {
  documentPlace,
  unsealNumbers,
} from '../../people/identity/sealed-numbers.ts'

async function person(
  { db, config }: Context,
  userId: string
): Promise<object> {
  const { noticePreferences, ...account } = await db
    .selectFrom('users')
    .select(['id', 'email', 'phone', 'locale', 'kycStatus', 'riskScore'])
    .select(['createdAt', 'noticePreferences'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow()
  const identity = await db
    .selectFrom('kycProfiles')
    .select(['fullName', 'birthNumber', 'address', 'idDocNumber', 'expiresOn'])
    .select(['iban', 'submittedAt', 'reviewedAt', 'rejection'])
    .where('userId', '=', userId)
    .executeTakeFirst()
  const changes = await db
    .selectFrom('detailChanges')
    .select(['fullName', 'idDocNumber', 'expiresOn', 'status', 'requestedAt'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute()
  return {
    account: { ...account, notifications: withDefaults(noticePreferences) },
    identity: identity && {
      ...identity,
      ...unsealNumbers(config.keys, userId, identity),
    },
    nameAndDocumentChanges: changes.map(row => ({
      ...row,
      idDocNumber: unseal(config.keys, documentPlace(userId), row.idDocNumber),
    })),
    bankAccountChanges: await db
      .selectFrom('ibanChanges')
      .select(['iban', 'status', 'requestedAt', 'rejection'])
      .where('userId', '=', userId)
      .orderBy('id')
      .execute(),
    questionnaire: await db
      .selectFrom('questionnaireAnswers')
      .select(['answeredAt', 'questionId', 'answer'])
      .where('userId', '=', userId)
      .orderBy('answeredAt')
      .orderBy('questionId')
      .execute(),
  }
}

async function saving({ db }: Context, userId: string): Promise<object> {
  return {
    goals: await db
      .selectFrom('goals')
      .select(['id', 'name', 'type', 'targetAmount as targetCzk', 'targetDate'])
      .select([
        'family',
        'riskLevel',
        'variableSymbol',
        'dipId',
        'status',
        'createdAt',
      ])
      .where('userId', '=', userId)
      .orderBy('id')
      .execute(),
    dipContracts: await db
      .selectFrom('dipContracts')
      .select([
        'id',
        'acceptedAt',
        'openedOn',
        'unlocksOn',
        'endedOn',
        'employerSymbol',
      ])
      .where('userId', '=', userId)
      .orderBy('id')
      .execute(),
    deductedElsewhere: await db
      .selectFrom('dipElsewhere')
      .select(['year', 'amount as amountCzk'])
      .where('userId', '=', userId)
      .orderBy('year')
      .execute(),
    soldElsewhere: await db
      .selectFrom('taxYears')
      .select(['year', 'soldElsewhere as amountCzk'])
      .where('userId', '=', userId)
      .where('soldElsewhere', '>', 0n)
      .orderBy('year')
      .execute(),
    plans: await db
      .selectFrom('recurringPlans')
      .select(['goalId', 'amount as amountCzk', 'frequency', 'dayOfPeriod'])
      .select(['method', 'status', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('id')
      .execute(),
    payments: await db
      .selectFrom('payments')
      .select(['id', 'goalId', 'amount as amountCzk', 'method', 'status'])
      .select('createdAt')
      .where('userId', '=', userId)
      .orderBy('id')
      .execute(),
    withdrawals: await db
      .selectFrom('withdrawals as w')
      .innerJoin('movements', 'movements.id', 'w.id')
      .select(['w.id', 'w.goalId', 'amount as amountCzk', 'iban', 'w.status'])
      .select('requestedAt')
      .where('w.userId', '=', userId)
      .orderBy('w.id')
      .execute(),
  }
}

/** What we hold about a client, as indented JSON. Nothing that staff wrote for each other is read. */
export async function clientJson(
  ctx: Context,
  userId: string,
  locale: Locale
): Promise<string> {
  const messages = await ctx.db
    .selectFrom('messages')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id')
    .execute()
  const notices = await selectNotices(ctx.db)
    .where('notices.userId', '=', userId)
    .orderBy('notices.id')
    .execute()
  const facts = {
    ...(await person(ctx, userId)),
    declaration: await readDeclaration(ctx, userId),
    acceptedDocuments: (await readAcceptances(ctx, userId)).items,
    ...(await readWaysIn(ctx, userId, null)),
    ...(await saving(ctx, userId)),
    messages: messages.map(presentMessage),
    notices: notices.map(notice => ({
      createdAt: notice.createdAt,
      ...wordNotice(notice, locale),
    })),
  }
  // Every bigint above is an amount of crowns.
  return JSON.stringify(
    facts,
    (_, value) => (typeof value === 'bigint' ? moneyText(value) : value),
    2
  )
}
