import type { Readable } from 'node:stream'
import type { FastifyReply, FastifySerializerCompiler } from 'fastify'
import * as z from 'zod'

/** The `response` schema of a route that ends in `sendNothing`. */
export const NO_CONTENT = { 204: z.null() }

export const sendNothing = (reply: FastifyReply): FastifyReply =>
  reply.status(204).send(null)

export const CSV = 'text/csv; charset=utf-8'

export function sendDownload(
  reply: FastifyReply,
  file: { name: string; type: string; content: string | Buffer | Readable }
): FastifyReply {
  return reply
    .type(file.type)
    .header('content-disposition', `attachment; filename="${file.name}"`)
    .send(file.content)
}

export function sendPdf(
  reply: FastifyReply,
  name: string,
  file: Uint8Array
): FastifyReply {
  return reply
    .type('application/pdf')
    .header('content-disposition', `inline; filename="${name}.pdf"`)
    .send(Buffer.from(file))
}

/** Checks a reply against its schema, and drops whatever that does not name. */
export const serializerCompiler: FastifySerializerCompiler<z.ZodType> = ({
  schema,
}) => {
  // Compiled at first use, which keeps the start quick.
  let compiled: z.ZodType | undefined
  return reply => JSON.stringify((compiled ??= z.compile(schema)).parse(reply))
}
