import {
  type Profile,
  profile,
  profileChange,
} from '@autoinvest/contract/profile'

import type { Context } from '../../context.ts'
import type { Routes } from '../../http/api.ts'
import { unauthorized } from '../../problem.ts'
import { maskIban } from '../identity/masked-iban.ts'

export async function readProfile(
  ctx: Context,
  userId: string
): Promise<Profile> {
  const { iban, createdAt, ...client } = await ctx.db
    .selectFrom('users')
    .leftJoin('kycProfiles', 'kycProfiles.userId', 'users.id')
    .select(['id', 'email', 'phone', 'kycStatus', 'riskScore', 'locale'])
    .select(['fullName', 'address', 'iban', 'createdAt'])
    .select(({ exists, selectFrom }) => [
      'rejection as kycRejection',
      exists(
        selectFrom('devices')
          .select('devices.id')
          .where('devices.userId', '=', userId)
      )
        .$castTo<boolean>()
        .as('biometricsEnabled'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(unauthorized)
  return {
    ...client,
    maskedIban: iban && maskIban(iban),
    createdAt: createdAt.toISOString(),
  }
}

export const profileRoutes: Routes = (api, ctx) => {
  api.get(
    '/me',
    { schema: { summary: 'The signed-in client', response: { 200: profile } } },
    ({ userId }) => readProfile(ctx, userId)
  )

  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change the language of mail and statements',
        body: profileChange,
        response: { 200: profile },
      },
    },
    async ({ userId, body }) => {
      await ctx.db
        .updateTable('users')
        .set(body)
        .where('id', '=', userId)
        .execute()
      return readProfile(ctx, userId)
    }
  )
}
