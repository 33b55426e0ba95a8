import {
  documentShelf,
  documentUpload,
  MAX_DOCUMENT_MB,
} from '@autoinvest/contract/documents'

import { inTransaction } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { NO_CONTENT, sendNothing } from '../../../http/replies.ts'
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { publishDocument, reviewShelf } from './publish.ts'

export const staffDocumentRoutes: Routes = (api, outer) => {
  api.removeAllContentTypeParsers()
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body)
  )

  api.get(
    '/staff/documents',
    {
      config: STAFF_READS,
      schema: {
        summary: 'Every version of every document, and what is missing',
        response: { 200: documentShelf },
      },
    },
    () => reviewShelf(outer)
  )

  api.post(
    '/staff/documents',
    {
      config: staffAction(['compliance'], 'document.published'),
      bodyLimit: MAX_DOCUMENT_MB * 2 ** 20,
      schema: {
        summary: 'Publish a new version of a document',
        description: "The request's body is the PDF's bytes.",
        querystring: documentUpload,
        response: NO_CONTENT,
      },
    },
    async ({ staffId, query, body }, reply) => {
      const file = Buffer.isBuffer(body) ? body : Buffer.of()
      await inTransaction(outer, ctx =>
        publishDocument(ctx, staffId, query, file)
      )
      return sendNothing(reply)
    }
  )
}
