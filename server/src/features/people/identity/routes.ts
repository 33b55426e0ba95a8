import {
  accountForm,
  bankAccount,
  identityForm,
} from '@autoinvest/contract/identity'
import { profile } from '@autoinvest/contract/profile'

import { inTransaction } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { spendConfirmation } from '../auth/confirmations.ts'
import { readProfile } from '../profile/profile.ts'
import {
  dropWaitingChange,
  readBankAccount,
  requestIbanChange,
} from './bank-account.ts'
import { submitIdentity } from './submit.ts'

export const identityRoutes: Routes = (api, outer) => {
  api.post(
    '/identity',
    {
      schema: {
        summary: 'Send details for the identity check (KYC)',
        body: identityForm,
        response: { 200: profile },
      },
    },
    async ({ userId, body }) => {
      await submitIdentity(outer, userId, body)
      return readProfile(outer, userId)
    }
  )

  api.get(
    '/bank-account',
    {
      schema: {
        summary: 'The payout account, masked',
        response: { 200: bankAccount },
      },
    },
    ({ userId }) => readBankAccount(outer, userId, 'masked')
  )

  api.post(
    '/bank-account/reveal',
    {
      schema: {
        summary: 'The whole IBAN; needs X-Confirmation',
        response: { 200: bankAccount },
      },
    },
    request =>
      inTransaction(outer, async ctx => {
        await spendConfirmation(ctx, request)
        return readBankAccount(ctx, request.userId, 'whole')
      })
  )

  // No confirmation: it only keeps her verified account, and a thief may have locked her password.
  api.delete(
    '/bank-account/change',
    {
      schema: {
        summary: 'Take back a change of IBAN that still waits for staff',
        response: { 200: bankAccount },
      },
    },
    async ({ userId }) => {
      await dropWaitingChange(outer, userId, 'cancelled')
      return readBankAccount(outer, userId, 'masked')
    }
  )

  api.put(
    '/bank-account',
    {
      schema: {
        summary: 'Ask staff to change the IBAN; needs X-Confirmation',
        body: accountForm,
        response: { 200: bankAccount },
      },
    },
    request =>
      inTransaction(outer, async ctx => {
        await spendConfirmation(ctx, request)
        await requestIbanChange(ctx, request.userId, request.body.iban)
        return readBankAccount(ctx, request.userId, 'masked')
      })
  )
}
