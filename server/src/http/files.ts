import type { FastifyReply } from 'fastify'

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
