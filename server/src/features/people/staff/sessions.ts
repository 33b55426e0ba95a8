import type { StaffSession, StaffSignIn } from '@autoinvest/contract/staff'
import type { StaffRole } from '@autoinvest/contract/staff-roles'
import { minutesAfter } from '@autoinvest/core/calendar/prague'
import { hash, verify } from '@node-rs/argon2'
import type { Selectable } from 'kysely'
import { v7 as uuid } from 'uuid'

import { type Context, inTransaction } from '../../../context.ts'
import type { Tables } from '../../../db/tables.ts'
import { Problem, unauthorized } from '../../../problem.ts'
import { issueAccessToken, readAccessToken } from '../auth/access-tokens.ts'
import { hashOf, newToken } from '../auth/secrets.ts'
import {
  countRightPassword,
  countWrongPassword,
  refuseIfLocked,
} from '../auth/tallies.ts'
import { authenticator, lockKey } from './accounts.ts'
import { audit } from './audit.ts'
import { NO_CLIENT } from './touched.ts'

/** A long working day. */
const SESSION_MINUTES = 10 * 60

export interface OpenedSession extends StaffSession {
  /** Goes into a cookie, and earns further access tokens. */
  sessionToken: string
}

export function openSession(
  outer: Context,
  { id: staffId, email, role }: { id: string; email: string; role: StaffRole }
): Promise<OpenedSession> {
  const [id, sessionToken, now] = [uuid(), newToken(), outer.clock.real()]
  return inTransaction(outer, async ctx => {
    await ctx.db
      .deleteFrom('staffSessions')
      .where('expiresAt', '<', now)
      .execute()
    await ctx.db
      .insertInto('staffSessions')
      .values({
        id,
        staffId,
        tokenHash: hashOf(sessionToken),
        expiresAt: minutesAfter(now, SESSION_MINUTES),
      })
      .execute()
    await audit(ctx, staffId, 'staff.sign_in', email, NO_CLIENT)
    const accessToken = await issueAccessToken(ctx, 'staff', id)
    return { email, role, accessToken, sessionToken }
  })
}

/** A code works once: the update fails for one that is not newer than the last. */
async function spendCode(
  ctx: Context,
  account: Selectable<Tables['staff']>,
  token: string
): Promise<boolean> {
  const totp = authenticator(ctx, account)
  const timestamp = ctx.clock.real().getTime()
  const offset = totp.validate({ token, timestamp, window: 1 })
  if (offset === null) return false
  const totpStep = totp.counter({ timestamp }) + offset
  const { numUpdatedRows } = await ctx.db
    .updateTable('staff')
    .set({ totpStep })
    .where('id', '=', account.id)
    .where('totpStep', '<', totpStep)
    .executeTakeFirst()
  return numUpdatedRows > 0n
}

/** The refusal does not say which of the three was wrong. */
export async function signIn(
  ctx: Context,
  { email, password, code }: StaffSignIn
): Promise<OpenedSession> {
  await refuseIfLocked(ctx, lockKey(email))
  const account = await ctx.db
    .selectFrom('staff')
    .selectAll()
    .where('email', '=', email)
    .where('removedAt', 'is', null)
    .executeTakeFirst()
  if (!account) await hash(password)
  else if (
    (await verify(account.passwordHash, password)) &&
    (await spendCode(ctx, account, code))
  ) {
    await countRightPassword(ctx, lockKey(email))
    return openSession(ctx, account)
  } else await audit(ctx, account.id, 'staff.sign_in_refused', email, NO_CLIENT)

  await countWrongPassword(ctx, lockKey(email))
  throw new Problem(401, 'wrong_credentials', {
    cs: 'E-mail, heslo nebo kód nesouhlasí. Každý kód lze použít jen jednou.',
    en: 'The e-mail, password or code is not right. Each code works only once.',
  })
}

interface LiveSession {
  id: string
  staffId: string
  email: string
  role: StaffRole
}

function liveSession(
  { db, clock }: Context,
  column: 'id' | 'tokenHash',
  value: string
): Promise<LiveSession | undefined> {
  return db
    .selectFrom('staffSessions')
    .innerJoin('staff', 'staff.id', 'staffId')
    .select(['staffSessions.id', 'staffId', 'email', 'role'])
    .where(`staffSessions.${column}`, '=', value)
    .where('expiresAt', '>', clock.real())
    .where('removedAt', 'is', null)
    .executeTakeFirst()
}

/** Asks the database each time, so that a sign-out, a removal or a new role counts at once. */
export async function staffBehind(
  ctx: Context,
  accessToken: string
): Promise<LiveSession | undefined> {
  const id = await readAccessToken(ctx, 'staff', accessToken)
  return id ? liveSession(ctx, 'id', id) : undefined
}

export async function renewSession(
  ctx: Context,
  sessionToken: string
): Promise<StaffSession> {
  const session = await liveSession(ctx, 'tokenHash', hashOf(sessionToken))
  if (!session) throw unauthorized()
  const accessToken = await issueAccessToken(ctx, 'staff', session.id)
  return { email: session.email, role: session.role, accessToken }
}

export async function closeSession(
  { db }: Context,
  sessionToken: string
): Promise<void> {
  await db
    .deleteFrom('staffSessions')
    .where('tokenHash', '=', hashOf(sessionToken))
    .execute()
}
