import { byId } from '@autoinvest/contract/common'
import { about, acceptance, acceptances } from '@autoinvest/contract/documents'

import type { Routes } from '../../../http/api.ts'
import { sendPdf } from '../../../http/replies.ts'
import { acceptDocuments, readAcceptances } from './acceptances.ts'
import { documentFile } from './files.ts'
import { liveDocuments } from './shelf.ts'

const config = { public: true }

export const documentRoutes: Routes = (api, ctx) => {
  api.get(
    '/about',
    {
      config,
      schema: {
        summary: "The dealer's name, licence, contact and documents",
        response: { 200: about },
      },
    },
    async () => {
      const { licence = null, email = null, phone = null } = ctx.config.dealer
      const documents = await liveDocuments(ctx)
      return { ...ctx.config.dealer, licence, email, phone, documents }
    }
  )

  api.get(
    '/documents/:id/file',
    { config, schema: { summary: 'A document as PDF', params: byId } },
    async ({ params }, reply) => {
      const { name, file } = await documentFile(ctx, params.id)
      return sendPdf(reply, name, file)
    }
  )

  api.get(
    '/me/documents',
    {
      schema: {
        summary: 'The versions that the client has accepted, and when',
        response: { 200: acceptances },
      },
    },
    ({ userId }) => readAcceptances(ctx, userId)
  )

  api.post(
    '/me/documents',
    {
      schema: {
        summary: 'Accept versions of the documents',
        body: acceptance,
        response: { 200: acceptances },
      },
    },
    async ({ userId, body }) => {
      await acceptDocuments(ctx, userId, body.documentIds)
      return readAcceptances(ctx, userId)
    }
  )
}
