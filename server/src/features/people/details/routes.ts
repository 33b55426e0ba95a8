import {
  addressForm,
  codeForm,
  type Details,
  details,
  documentForm,
  emailForm,
  phoneForm,
} from '@autoinvest/contract/details'
import type { FastifyRequest } from 'fastify'
import { v7 as uuid } from 'uuid'

import { type Context, inTransaction } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { notify } from '../../messages/notices/notify.ts'
import { spendConfirmation } from '../auth/confirmations.ts'
import { requireApproved } from '../identity/approval.ts'
import { requestDetailChange } from './document.ts'
import { askForNewEmail, dropEmailChange, verifyNewEmail } from './email.ts'
import { readDetails } from './read.ts'

const response = { 200: details }

const tellOfChange = (ctx: Context, userId: string): Promise<void> =>
  notify(ctx, [{ kind: 'contact_changed', userId, key: uuid() }])

export const detailRoutes: Routes = (api, outer) => {
  const confirmed = (
    request: FastifyRequest,
    change: (ctx: Context, userId: string) => Promise<void>
  ): Promise<Details> =>
    inTransaction(outer, async ctx => {
      await spendConfirmation(ctx, request)
      await change(ctx, request.userId)
      return readDetails(ctx, request.userId)
    })

  api.get(
    '/me/details',
    { schema: { summary: 'Contact, name and document', response } },
    ({ userId }) => readDetails(outer, userId)
  )

  api.put(
    '/me/email',
    {
      schema: {
        summary: 'Send a code to a new e-mail; needs X-Confirmation',
        body: emailForm,
        response,
      },
    },
    request =>
      confirmed(request, (ctx, userId) =>
        askForNewEmail(ctx, userId, request.body.email)
      )
  )

  api.post(
    '/me/email/verify',
    {
      schema: {
        summary: 'Move the account to the new e-mail',
        body: codeForm,
        response,
      },
    },
    async ({ userId, body }) => {
      await verifyNewEmail(outer, userId, body.code)
      return readDetails(outer, userId)
    }
  )

  api.delete(
    '/me/email/change',
    { schema: { summary: 'Cancel a waiting change of e-mail', response } },
    async ({ userId }) => {
      await dropEmailChange(outer, userId)
      return readDetails(outer, userId)
    }
  )

  api.put(
    '/me/phone',
    {
      schema: {
        summary: 'Change the phone number; needs X-Confirmation',
        body: phoneForm,
        response,
      },
    },
    request =>
      confirmed(request, async (ctx, userId) => {
        await ctx.db
          .updateTable('users')
          .set(request.body)
          .where('id', '=', userId)
          .execute()
        await tellOfChange(ctx, userId)
      })
  )

  api.put(
    '/me/address',
    {
      schema: {
        summary: 'Change the address; needs X-Confirmation',
        body: addressForm,
        response,
      },
    },
    request =>
      confirmed(request, async (ctx, userId) => {
        await ctx.db
          .updateTable('kycProfiles')
          .set(request.body)
          .where('userId', '=', userId)
          .execute()
        await requireApproved(ctx, userId)
        await tellOfChange(ctx, userId)
      })
  )

  api.put(
    '/me/document',
    {
      schema: {
        summary: 'Send staff a new name or document; needs X-Confirmation',
        body: documentForm,
        response,
      },
    },
    request =>
      confirmed(request, (ctx, userId) =>
        requestDetailChange(ctx, userId, request.body)
      )
  )
}
