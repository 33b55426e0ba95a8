import type { Credentials, Tokens } from '@autoinvest/contract/auth'
import { hash, verify } from '@node-rs/argon2'

import { type Context, inTransaction } from '../../../context.ts'
import { Problem, unauthorized } from '../../../problem.ts'
import { startSignIn } from './sign-ins.ts'
import {
  countRightPassword,
  countWrongPassword,
  refuseIfLocked,
} from './tallies.ts'

const NOT_RIGHT = { cs: 'Heslo nesouhlasí.', en: 'The password is not right.' }

const wrongCredentials = (): Problem =>
  new Problem(401, 'wrong_credentials', {
    cs: 'E-mail nebo heslo nesouhlasí.',
    en: 'The e-mail or password is not right.',
  })

/** Never inside a transaction, whose rollback would undo the count. */
async function isRightPassword(
  ctx: Context,
  { email, password }: Credentials,
  passwordHash: string | undefined
): Promise<boolean> {
  await refuseIfLocked(ctx, email)
  // An unknown address costs the same time as a known one.
  const right = passwordHash
    ? await verify(passwordHash, password)
    : await hash(password).then(() => false)
  await (right ? countRightPassword : countWrongPassword)(ctx, email)
  return right
}

export async function signIn(
  outer: Context,
  credentials: Credentials
): Promise<Required<Tokens>> {
  const client = await outer.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', credentials.email)
    .executeTakeFirst()
  const right = await isRightPassword(outer, credentials, client?.passwordHash)
  if (!client || !right) throw wrongCredentials()
  return inTransaction(outer, async ctx => {
    // A reset that has happened meanwhile would not have ended this sign-in.
    await ctx.db
      .selectFrom('users')
      .select('id')
      .where(user => user.and(client))
      .forShare()
      .executeTakeFirstOrThrow(wrongCredentials)
    return startSignIn(ctx, client.id, credentials.deviceId)
  })
}

/** For a signed-in client. 403, as a 401 would make the app refresh and retry. */
export async function requirePassword(
  ctx: Context,
  userId: string,
  password: string,
  field: string,
  refusal = NOT_RIGHT
): Promise<void> {
  const { email, passwordHash } = await ctx.db
    .selectFrom('users')
    .select(['email', 'passwordHash'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(unauthorized)
  if (await isRightPassword(ctx, { email, password }, passwordHash)) return
  throw new Problem(403, 'wrong_password', refusal, { field })
}
