import { randomBytes } from 'node:crypto'

import type { StaffRole } from '@autoinvest/contract/staff-roles'
import { hash } from '@node-rs/argon2'
import { Secret, TOTP } from 'otpauth'
import { v7 as uuid } from 'uuid'

import { type Context, inTransaction } from '../../../context.ts'
import { seal, unseal } from '../../../db/encryption.ts'
import { liftLock } from '../auth/tallies.ts'
import { audit } from './audit.ts'
import { NO_CLIENT } from './touched.ts'

export interface StaffCredentials {
  id: string
  password: string
  totp: TOTP
}

interface Account {
  email: string
  totpSecret: string
}

/** Keeps a colleague's lock apart from her lock as a client. */
export const lockKey = (email: string): string => `staff:${email}`

const placeOf = (email: string): string => `totp:${email}`

const totpOf = (email: string, secret: Secret): TOTP =>
  new TOTP({ issuer: 'Automatic Investing', label: email, secret })

export function authenticator(
  { config }: Context,
  { email, totpSecret }: Account
): TOTP {
  const base32 = unseal(config.keys, placeOf(email), totpSecret)
  return totpOf(email, Secret.fromBase32(base32))
}

/** Makes an account, or brings back a removed one. Its secrets are shown only now. */
export async function addStaff(
  outer: Context,
  email: string,
  role: StaffRole = 'admin'
): Promise<StaffCredentials> {
  const password = randomBytes(18).toString('base64url')
  const secret = new Secret({ size: 20 })
  const secrets = {
    role,
    passwordHash: await hash(password),
    totpSecret: seal(outer.config.keys, placeOf(email), secret.base32),
    totpStep: 0,
    removedAt: null,
  }
  return inTransaction(outer, async ctx => {
    const { id } = await ctx.db
      .insertInto('staff')
      .values({ id: uuid(), email, createdAt: ctx.clock.now(), ...secrets })
      .onConflict(same =>
        same
          .column('email')
          .doUpdateSet(secrets)
          .where('staff.removedAt', 'is not', null)
      )
      .returning('id')
      .executeTakeFirstOrThrow(
        () =>
          new Error(
            `${email} has an account. To give it new secrets, remove it and add it again.`
          )
      )
    await ctx.db.deleteFrom('staffSessions').where('staffId', '=', id).execute()
    await liftLock(ctx, lockKey(email))
    await audit(ctx, null, 'staff.add', email, NO_CLIENT, { role })
    return { id, password, totp: totpOf(email, secret) }
  })
}

/** Its open sessions stop working at once. */
export function removeStaff(outer: Context, email: string): Promise<void> {
  return inTransaction(outer, async ctx => {
    await ctx.db
      .updateTable('staff')
      .set({ removedAt: ctx.clock.now() })
      .where('email', '=', email)
      .where('removedAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Error(`${email} has no account.`))
    await audit(ctx, null, 'staff.remove', email, NO_CLIENT)
  })
}

/** It counts from the member's next request. */
export function setRole(
  outer: Context,
  email: string,
  role: StaffRole
): Promise<void> {
  return inTransaction(outer, async ctx => {
    await ctx.db
      .updateTable('staff')
      .set({ role })
      .where('email', '=', email)
      .where('removedAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Error(`${email} has no account.`))
    await audit(ctx, null, 'staff.role', email, NO_CLIENT, { role })
  })
}

/** Tries the keys on one stored secret, so that wrong ones show at start and not at a sign-in. */
export async function checkDataKeys(ctx: Context): Promise<void> {
  const oldest = await ctx.db
    .selectFrom('staff')
    .select(['email', 'totpSecret'])
    .where('removedAt', 'is', null)
    .orderBy('id')
    .executeTakeFirst()
  try {
    if (oldest) authenticator(ctx, oldest)
  } catch (cause) {
    throw new Error(
      'DATA_KEYS lacks the key that this database is encrypted with.',
      { cause }
    )
  }
}

/** Encrypts every account's TOTP secret with the current key. */
export function resealStaff(outer: Context): Promise<number> {
  return inTransaction(outer, async ctx => {
    const accounts = await ctx.db
      .selectFrom('staff')
      .select(['email', 'totpSecret'])
      .where('removedAt', 'is', null)
      .forUpdate()
      .execute()
    for (const { email, totpSecret } of accounts) {
      const { base32 } = authenticator(ctx, { email, totpSecret }).secret
      await ctx.db
        .updateTable('staff')
        .set({ totpSecret: seal(ctx.config.keys, placeOf(email), base32) })
        .where('email', '=', email)
        .execute()
    }
    return accounts.length
  })
}
