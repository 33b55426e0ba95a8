import {
  declarationForm,
  declarationReply,
} from '@autoinvest/contract/declarations'

import { inTransaction } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { requireApproved } from '../identity/approval.ts'
import { declare, readDeclaration } from './store.ts'

export const declarationRoutes: Routes = (api, outer) => {
  api.get(
    '/me/declaration',
    {
      schema: {
        summary: 'Her citizenship, tax residence, function and source of money',
        response: { 200: declarationReply },
      },
    },
    async ({ userId }) => ({
      declaration: await readDeclaration(outer, userId),
    })
  )

  api.put(
    '/me/declaration',
    {
      schema: {
        summary:
          'Make or change the declaration, once her identity is approved',
        body: declarationForm,
        response: { 200: declarationReply },
      },
    },
    ({ userId, body }) =>
      inTransaction(outer, async ctx => {
        await requireApproved(ctx, userId)
        await declare(ctx, userId, body)
        return { declaration: await readDeclaration(ctx, userId) }
      })
  )
}
