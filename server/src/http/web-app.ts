import staticFiles from '@fastify/static'
import type { FastifyReply } from 'fastify'

import type { Api } from './api.ts'

/** Serves the exported app, and gives a function that sends its page. */
export async function serveWebApp(
  server: Api,
  root: string
): Promise<(reply: FastifyReply) => FastifyReply> {
  await server.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
  })
  server.addHook('onSend', async (request, reply) => {
    if (request.url.startsWith('/api/')) return
    // These files have their content's hash in their names.
    const hashed =
      /^\/(_expo|assets)\//.test(request.url) && reply.statusCode < 400
    reply.header(
      'cache-control',
      hashed ? 'public, max-age=31536000, immutable' : 'no-cache'
    )
  })
  return reply => reply.sendFile('index.html')
}
