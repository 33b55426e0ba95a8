import { closure } from '@autoinvest/contract/closure'

import { inTransaction } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { spendConfirmation } from '../../people/auth/confirmations.ts'
import { advanceClosure } from './finish.ts'
import { readClosure, startClosing } from './start.ts'

export const closingRoutes: Routes = (api, outer) => {
  api.get(
    '/me/closure',
    {
      schema: {
        summary: 'What closing the account would pay out, and what blocks it',
        response: { 200: closure },
      },
    },
    request => readClosure(outer, request)
  )

  api.post(
    '/me/closure',
    {
      schema: {
        summary: 'Withdraw all and close the account; needs X-Confirmation',
        response: { 202: closure },
      },
    },
    async (request, reply) => {
      await inTransaction(outer, async ctx => {
        await spendConfirmation(ctx, request)
        await startClosing(ctx, request.userId)
        await advanceClosure(ctx, request.userId)
      })
      return reply.status(202).send(await readClosure(outer, request))
    }
  )
}
