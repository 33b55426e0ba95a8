import { type FastifyReply, type FastifyRequest, LogController } from 'fastify'

/**
 * One line for each API call. It names the route's pattern and never the
 * address as sent, whose path or query can hold a token or a search.
 */
export class RequestLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true })
  }

  override requestCompleted(
    _error: unknown,
    request: FastifyRequest,
    reply: FastifyReply
  ): void {
    const { url, config } = request.routeOptions
    if (!url?.startsWith('/api/') || (config.probe && reply.statusCode < 400))
      return
    request.log.info(
      {
        method: request.method,
        route: url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        userId: request.userId || undefined,
        staffId: request.staffId || undefined,
      },
      'request'
    )
  }
}
