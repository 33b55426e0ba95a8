import { closure } from '@autoinvest/contract/closure'
import { byId } from '@autoinvest/contract/common'
import { newPayoutAccount } from '@autoinvest/contract/staff-clients'

import { inTransaction } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { NO_CONTENT, sendNothing } from '../../../http/replies.ts'
import { staffAction } from '../../../http/staff-action.ts'
import { Problem } from '../../../problem.ts'
import { spendConfirmation } from '../../people/auth/confirmations.ts'
import { requestIbanChange } from '../../people/identity/bank-account.ts'
import { audit } from '../../people/staff/audit.ts'
import { touching } from '../../people/staff/touched.ts'
import { advanceClosure } from './finish.ts'
import { readClosure, startClosing } from './start.ts'

const notForStaff = (): Problem =>
  new Problem(409, 'account_open', {
    cs: 'Účet pro výplatu smíte zadat jen za klienta, který už odešel a kterému se výplata vrátila.',
    en: 'You may enter a payout account only for a client who has left, and whose payout came back.',
  })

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

  api.post(
    '/staff/clients/:id/bank-account',
    {
      config: staffAction(['operator', 'compliance'], 'iban.requested'),
      schema: {
        summary: "Put a closed client's new payout account up for approval",
        params: byId,
        body: newPayoutAccount,
        response: NO_CONTENT,
      },
    },
    async ({ staffId, params: { id }, body: { iban, reason } }, reply) => {
      await inTransaction(outer, async ctx => {
        await ctx.db
          .selectFrom('withdrawals')
          .innerJoin('users', 'users.id', 'withdrawals.userId')
          .select('users.id')
          .where('users.id', '=', id)
          .where('closedAt', 'is not', null)
          .where('status', '=', 'returned')
          .executeTakeFirstOrThrow(notForStaff)
        await requestIbanChange(ctx, id, iban)
        const client = touching.clients([id])
        await audit(ctx, staffId, 'iban.requested', id, client, { reason })
      })
      return sendNothing(reply)
    }
  )
}
