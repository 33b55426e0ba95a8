import {
  passwordChange,
  passwordReset,
  resetRequest,
} from '@autoinvest/contract/auth'

import type { Routes } from '../../../http/api.ts'
import { sendNothing } from '../../../http/replies.ts'
import { changePassword, resetPassword, sendResetLink } from './new-password.ts'
import { signInOf } from './transport.ts'

const config = { public: true }

export const passwordRoutes: Routes = (api, ctx) => {
  api.post(
    '/auth/password',
    {
      schema: {
        summary: 'Change the password, ending other sign-ins and device tokens',
        body: passwordChange,
      },
    },
    async (request, reply) => {
      const signInId = await signInOf(ctx, request)
      await changePassword(ctx, request.userId, request.body, signInId)
      return sendNothing(reply)
    }
  )

  api.post(
    '/auth/forgot-password',
    {
      config,
      schema: {
        summary: 'Get a single-use link by e-mail',
        body: resetRequest,
      },
    },
    async ({ body }, reply) => {
      await sendResetLink(ctx, body.email)
      return reply.code(202).send({})
    }
  )

  api.post(
    '/auth/reset-password',
    {
      config,
      schema: {
        summary: "Set a password with the link's token, ending all sign-ins",
        body: passwordReset,
      },
    },
    async ({ body }, reply) => {
      await resetPassword(ctx, body)
      return sendNothing(reply)
    }
  )
}
