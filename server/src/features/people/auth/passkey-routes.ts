import { byId } from '@autoinvest/contract/common'
import {
  challengeRequest,
  newPasskey,
  passkey,
  passkeyConfirmation,
  passkeyOptions,
  passkeyProof,
  passkeySignIn,
} from '@autoinvest/contract/sign-ins'

import { inTransaction } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { NO_CONTENT, sendNothing } from '../../../http/replies.ts'
import { notFound } from '../../../problem.ts'
import { issueConfirmation, spendConfirmation } from './confirmations.ts'
import { deviceLabel } from './device-label.ts'
import {
  addPasskey,
  checkPasskey,
  optionsToAdd,
  optionsToUse,
  passkeyRefused,
} from './passkeys.ts'
import { startSignIn } from './sign-ins.ts'
import { handOver } from './transport.ts'

const config = { public: true }

export const passkeyRoutes: Routes = (api, outer) => {
  api.post(
    '/auth/passkeys/options',
    {
      schema: {
        summary: 'Start adding a passkey; needs X-Confirmation',
        response: { 200: passkeyOptions },
      },
    },
    request =>
      inTransaction(outer, async ctx => {
        await spendConfirmation(ctx, request)
        return optionsToAdd(ctx, request.userId)
      })
  )

  api.post(
    '/auth/passkeys',
    {
      schema: {
        summary: 'Add the passkey that the browser made',
        body: newPasskey,
        response: { 201: passkey },
      },
    },
    async (request, reply) => {
      const passkeyId = await inTransaction(outer, ctx =>
        addPasskey(ctx, request.userId, request.body, deviceLabel(request))
      )
      return reply.code(201).send({ passkeyId })
    }
  )

  api.delete(
    '/auth/passkeys/:id',
    {
      schema: {
        summary: 'Remove a passkey',
        params: byId,
        response: NO_CONTENT,
      },
    },
    async ({ userId, params: { id } }, reply) => {
      await outer.db
        .deleteFrom('passkeys')
        .where(row => row.and({ id, userId }))
        .returning('id')
        .executeTakeFirstOrThrow(notFound)
      return sendNothing(reply)
    }
  )

  api.post(
    '/auth/passkeys/challenge',
    {
      config,
      schema: {
        summary: 'Start signing in or confirming with a passkey',
        body: challengeRequest,
        response: { 200: passkeyOptions },
      },
    },
    ({ body }) => optionsToUse(outer, body.passkeyId)
  )

  api.post(
    '/auth/passkeys/login',
    {
      config,
      schema: {
        summary: 'Sign in with a passkey',
        body: passkeyProof,
        response: { 200: passkeySignIn },
      },
    },
    async ({ body }, reply) => {
      const { tokens, ...client } = await inTransaction(outer, async ctx => {
        const { passkeyId, userId } = await checkPasskey(ctx, body)
        const { email } = await ctx.db
          .selectFrom('users')
          .select('email')
          .where('id', '=', userId)
          .executeTakeFirstOrThrow()
        return { passkeyId, email, tokens: await startSignIn(ctx, userId) }
      })
      return { ...client, ...(await handOver(outer, reply, tokens)) }
    }
  )

  api.post(
    '/auth/passkeys/confirm',
    {
      schema: {
        summary: 'Earn a single-use confirmation with a passkey',
        body: passkeyProof,
        response: { 200: passkeyConfirmation },
      },
    },
    request =>
      inTransaction(outer, async ctx => {
        const { passkeyId, userId } = await checkPasskey(ctx, request.body)
        if (userId !== request.userId) throw passkeyRefused()
        return { passkeyId, confirmation: await issueConfirmation(ctx, userId) }
      })
  )
}
