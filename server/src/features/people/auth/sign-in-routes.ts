import {
  confirmation,
  credentials,
  device,
  proof,
  refreshRequest,
  tokens,
} from '@autoinvest/contract/auth'
import { byId } from '@autoinvest/contract/common'

import { inTransaction } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { sendNothing } from '../../../http/replies.ts'
import { notFound, Problem, unauthorized } from '../../../problem.ts'
import { issueConfirmation, spendConfirmation } from './confirmations.ts'
import {
  enrolDevice,
  findDevice,
  revokeDevice,
  signOut,
  unlock,
} from './devices.ts'
import { requirePassword, signIn } from './passwords.ts'
import { readRefreshToken, rotate } from './sign-ins.ts'
import { cookieToken, dropCookie, handOver, signInOf } from './transport.ts'

const config = { public: true }

export const signInRoutes: Routes = (api, ctx) => {
  api.post(
    '/auth/login',
    {
      config,
      schema: {
        summary: 'Sign in; five wrong passwords lock it for 15 minutes (423)',
        body: credentials,
        response: { 200: tokens },
      },
    },
    async ({ body }, reply) => handOver(ctx, reply, await signIn(ctx, body))
  )

  api.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Exchange a refresh token or a device token for new tokens',
        body: refreshRequest,
        response: { 200: tokens },
      },
    },
    async (request, reply) => {
      const token = request.body.refreshToken ?? cookieToken(request)
      if (!token) throw unauthorized()
      const step = readRefreshToken(ctx, token)
      const issued = await (step ? rotate(ctx, step) : unlock(ctx, token))
      if (!issued) throw unauthorized()
      return handOver(ctx, reply, issued)
    }
  )

  api.post(
    '/auth/logout',
    {
      config,
      schema: {
        summary: "End a sign-in and revoke its phone's device token",
        body: refreshRequest,
      },
    },
    async (request, reply) => {
      const token = request.body.refreshToken ?? cookieToken(request) ?? ''
      await signOut(ctx, token, await signInOf(ctx, request))
      dropCookie(ctx, reply)
      return sendNothing(reply)
    }
  )

  api.post(
    '/auth/confirm',
    {
      schema: {
        summary: 'Earn a single-use confirmation, sent back as X-Confirmation',
        body: proof,
        response: { 200: confirmation },
      },
    },
    async ({ userId, body: { password, deviceToken = '' } }) => {
      if (password) await requirePassword(ctx, userId, password, 'password')
      else if ((await findDevice(ctx, deviceToken))?.userId !== userId) {
        throw new Problem(403, 'device_revoked', {
          cs: 'Biometrie je v tomto telefonu vypnutá. Použijte heslo.',
          en: 'Biometrics are off on this phone. Use your password.',
        })
      }
      return { confirmation: await issueConfirmation(ctx, userId) }
    }
  )

  api.post(
    '/auth/devices',
    {
      schema: {
        summary: 'Get a device token for biometrics; needs X-Confirmation',
        response: { 201: device },
      },
    },
    async (request, reply) => {
      const signInId = await signInOf(ctx, request)
      const enrolled = await inTransaction(ctx, async ctx => {
        await spendConfirmation(ctx, request)
        return enrolDevice(ctx, request.userId, signInId)
      })
      return reply.code(201).send(enrolled)
    }
  )

  api.delete(
    '/auth/devices/:id',
    { schema: { summary: 'Revoke a device token', params: byId } },
    async (request, reply) => {
      const { userId, params } = request
      const signInId = await signInOf(ctx, request)
      if (!(await revokeDevice(ctx, userId, params.id, signInId)))
        throw notFound()
      return sendNothing(reply)
    }
  )
}
