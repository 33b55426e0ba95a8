import type { Device, Tokens } from '@autoinvest/contract/auth'
import { v7 as uuid } from 'uuid'

import { type Context, inTransaction } from '../../../context.ts'
import { hashOf, newToken } from './secrets.ts'
import { endSignIns, readRefreshToken, startSignIn } from './sign-ins.ts'

/** A token for a phone to keep behind its biometrics. It never rotates. */
export async function enrolDevice(
  ctx: Context,
  userId: string,
  signInId: string | null
): Promise<Device> {
  const device = { id: uuid(), deviceToken: newToken() }
  await ctx.db
    .insertInto('devices')
    .values({
      id: device.id,
      userId,
      tokenHash: hashOf(device.deviceToken),
      createdAt: ctx.clock.now(),
    })
    .execute()
  await ctx.db
    .updateTable('signIns')
    .set({ deviceId: device.id })
    .where('id', '=', signInId)
    .execute()
  return device
}

/** In a transaction, the device cannot be revoked until the commit. */
export function findDevice(
  ctx: Context,
  deviceToken: string
): Promise<{ id: string; userId: string } | undefined> {
  return ctx.db
    .selectFrom('devices')
    .select(['id', 'userId'])
    .where('tokenHash', '=', hashOf(deviceToken))
    .forShare()
    .executeTakeFirst()
}

/** Starts a sign-in in place of the device's last one. */
export function unlock(
  outer: Context,
  deviceToken: string
): Promise<Required<Tokens> | null> {
  return inTransaction(outer, async ctx => {
    const device = await findDevice(ctx, deviceToken)
    if (!device) return null
    const { id, userId } = device
    await endSignIns(ctx, signIn => signIn.and({ userId, deviceId: id }))
    return startSignIn(ctx, userId, id)
  })
}

/** Also ends the sign-ins that it started, except the one that asks. */
export async function revokeDevice(
  ctx: Context,
  userId: string,
  deviceId: string,
  keptSignInId: string | null
): Promise<boolean> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('devices')
    .where('id', '=', deviceId)
    .where('userId', '=', userId)
    .executeTakeFirst()
  await endSignIns(ctx, signIn =>
    signIn.and({ userId, deviceId }).and('id', 'is distinct from', keptSignInId)
  )
  return numDeletedRows > 0n
}

/** Ends the sign-in of a refresh or access token, and revokes its phone's device token. */
export async function signOut(
  ctx: Context,
  token: string,
  signInId: string | null
): Promise<void> {
  const id = readRefreshToken(ctx, token)?.id ?? signInId
  const [ended] = await endSignIns(ctx, signIn => signIn('id', '=', id))
  // A phone that was unlocked offline still holds the device token itself.
  const device = ended?.deviceId
    ? { id: ended.deviceId, userId: ended.userId }
    : await findDevice(ctx, token)
  if (device) await revokeDevice(ctx, device.userId, device.id, null)
}
