import { codeCheck, codeResend, tokens } from '@autoinvest/contract/auth'
import { registration } from '@autoinvest/contract/registration'

import type { Routes } from '../../../http/api.ts'
import { register, resendCode, verifyCode } from './registrations.ts'
import { handOver } from './transport.ts'

const config = { public: true }

export const registrationRoutes: Routes = (api, ctx) => {
  api.post(
    '/auth/register',
    {
      config,
      schema: {
        summary: 'Register, and get a code by e-mail',
        body: registration,
      },
    },
    async ({ body, locale }, reply) => {
      await register(ctx, body, locale)
      return reply.code(202).send({})
    }
  )

  api.post(
    '/auth/resend-code',
    {
      config,
      schema: { summary: 'Replace the code with a new one', body: codeResend },
    },
    async ({ body }, reply) => {
      await resendCode(ctx, body)
      return reply.code(202).send({})
    }
  )

  api.post(
    '/auth/verify-code',
    {
      config,
      schema: {
        summary: 'Finish registering, and sign in',
        body: codeCheck,
        response: { 200: tokens },
      },
    },
    async ({ body }, reply) => handOver(ctx, reply, await verifyCode(ctx, body))
  )
}
