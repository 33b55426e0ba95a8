import type { AuditAction } from '@autoinvest/contract/audit-words'
import { MAX_IMPORT_BYTES } from '@autoinvest/contract/import-kinds'
import {
  importedFileParams,
  importParams,
  importQuery,
  type ImportReport,
  importReport,
} from '@autoinvest/contract/imports'
import { STAFF_ROLES } from '@autoinvest/contract/staff-roles'
import type { FastifyRequest } from 'fastify'
import type * as z from 'zod'

import { FileError } from '../../../files/file-error.ts'
import { isZip } from '../../../files/zip.ts'
import type { Routes } from '../../../http/api.ts'
import { sendDownload } from '../../../http/replies.ts'
import { staffAction } from '../../../http/staff-action.ts'
import { Problem } from '../../../problem.ts'
import { downloadKept } from './kept-files.ts'
import { applyImport, previewImport, type Upload } from './service.ts'

/** A smaller file is read sooner than a thread starts, unless it is packed. */
const READ_AT_ONCE_BYTES = 200_000

async function withUpload(
  {
    params,
    query,
    body,
    locale,
  }: FastifyRequest<{
    Params: Pick<Upload, 'kind'>
    Querystring: z.infer<typeof importQuery>
  }>,
  work: (upload: Upload) => Promise<ImportReport>
): Promise<ImportReport> {
  const bytes = body instanceof Uint8Array ? body : new Uint8Array()
  try {
    return await work({
      kind: params.kind,
      bytes,
      locale,
      ownAccount: query.ownAccount,
      aside: bytes.length > READ_AT_ONCE_BYTES || isZip(bytes),
    })
  } catch (error) {
    if (!(error instanceof FileError)) throw error
    throw new Problem(422, 'bad_file', error.text, { line: error.line })
  }
}

export const importRoutes: Routes = (api, ctx) => {
  api.removeAllContentTypeParsers()
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body)
  )
  const route = (summary: string, ...audits: AuditAction[]) => ({
    config: staffAction(['operator'], ...audits),
    bodyLimit: MAX_IMPORT_BYTES,
    schema: {
      summary,
      description: "The request's body is the file's bytes.",
      params: importParams,
      querystring: importQuery,
      response: { 200: importReport },
    },
  })

  api.get(
    '/staff/imports/:kind/files/:sha256',
    {
      config: staffAction(STAFF_ROLES, 'import.downloaded'),
      schema: {
        summary: 'Download an imported file, by the hash in its audit entry',
        params: importedFileParams,
      },
    },
    async ({ params, staffId }, reply) =>
      sendDownload(reply, {
        name: `${params.kind}-${params.sha256.slice(0, 12)}`,
        type: 'application/octet-stream',
        content: await downloadKept(ctx, staffId, params),
      })
  )

  api.post(
    '/staff/imports/:kind/preview',
    route('What importing a file would do'),
    request =>
      withUpload(request, upload => previewImport(ctx, upload, request.staffId))
  )

  api.post(
    '/staff/imports/:kind',
    route(
      'Import a file, all or nothing',
      'import.applied',
      'model.import',
      'model.publish'
    ),
    request =>
      withUpload(request, upload => applyImport(ctx, upload, request.staffId))
  )
}
