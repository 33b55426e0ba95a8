import { byId } from '@autoinvest/contract/common'
import { type WaysIn, waysIn } from '@autoinvest/contract/sign-ins'
import { minutesAfter } from '@autoinvest/core/calendar/prague'

import { type Context, inTransaction } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { NO_CONTENT, sendNothing } from '../../../http/replies.ts'
import { notFound } from '../../../problem.ts'
import { revokeDevice } from './devices.ts'
import { endSignIns, IDLE_MINUTES } from './sign-ins.ts'
import { signInOf } from './transport.ts'

export async function readWaysIn(
  { db, clock }: Context,
  userId: string,
  currentId: string | null
): Promise<WaysIn> {
  const signIns = await db
    .selectFrom('signIns')
    .select(['id', 'label', 'deviceId', 'expiresAt'])
    .where('userId', '=', userId)
    .where('endedAt', 'is', null)
    .where('expiresAt', '>', clock.real())
    .orderBy('expiresAt', 'desc')
    .execute()
  const devices = await db
    .selectFrom('devices')
    .select(['id', 'createdAt'])
    .where('userId', '=', userId)
    .execute()
  const passkeys = await db
    .selectFrom('passkeys')
    .select(['id', 'label', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute()
  const dated = <Row extends { createdAt: Date }>(row: Row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  })
  return {
    signIns: signIns.map(({ id, label, expiresAt }) => ({
      id,
      label,
      lastUsedAt: minutesAfter(expiresAt, -IDLE_MINUTES).toISOString(),
      current: id === currentId,
    })),
    devices: devices
      .filter(({ id }) => !signIns.some(({ deviceId }) => deviceId === id))
      .map(dated),
    passkeys: passkeys.map(dated),
  }
}

export const waysInRoutes: Routes = (api, outer) => {
  api.get(
    '/auth/sign-ins',
    {
      schema: {
        summary: 'Where the client is signed in, and what can sign her in',
        response: { 200: waysIn },
      },
    },
    async request =>
      readWaysIn(outer, request.userId, await signInOf(outer, request))
  )

  api.delete(
    '/auth/sign-ins/:id',
    {
      schema: {
        summary: "End a sign-in, and revoke its phone's device token",
        params: byId,
        response: NO_CONTENT,
      },
    },
    async ({ userId, params: { id } }, reply) => {
      await inTransaction(outer, async ctx => {
        const [ended] = await endSignIns(ctx, row => row.and({ id, userId }))
        if (!ended) throw notFound()
        if (ended.deviceId)
          await revokeDevice(ctx, userId, ended.deviceId, null)
      })
      return sendNothing(reply)
    }
  )
}
