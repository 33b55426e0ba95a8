import type { Profile } from '@autoinvest/contract/profile'

import type { Context } from '../../../context.ts'
import { unauthorized } from '../../../problem.ts'
import { maskIban } from '../identity/masked-iban.ts'

export async function readProfile(
  ctx: Context,
  userId: string
): Promise<Profile> {
  const { iban, createdAt, ...client } = await ctx.db
    .selectFrom('users')
    .leftJoin('kycProfiles', 'kycProfiles.userId', 'users.id')
    .select(['id', 'email', 'phone', 'kycStatus', 'riskScore', 'locale'])
    .select(['fullName', 'address', 'iban', 'localeChosen', 'createdAt'])
    .select(({ exists, selectFrom }) => [
      'rejection as kycRejection',
      exists(
        selectFrom('devices')
          .select('devices.id')
          .where('devices.userId', '=', userId)
          .unionAll(
            selectFrom('passkeys')
              .select('passkeys.id')
              .where('passkeys.userId', '=', userId)
          )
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
