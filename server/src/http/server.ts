import { errorReply } from '@autoinvest/contract/common'
import type { Locale } from '@autoinvest/contract/text'
import cookie from '@fastify/cookie'
import swagger from '@fastify/swagger'
import Fastify, { type FastifyBaseLogger, type FastifyRequest } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import Negotiator from 'negotiator'

import type { Context } from '../context.ts'
import { notFound, Problem, unauthorized } from '../problem.ts'
import type { Api, Guards, Routes } from './api.ts'
import { sendError, validatorCompiler } from './errors.ts'
import { probeRoutes } from './probes.ts'
import { limitRequests, type RateLimits } from './rate-limits.ts'
import { serializerCompiler } from './replies.ts'
import { RequestLog } from './request-log.ts'
import { addSecurityHeaders } from './security-headers.ts'
import { mayDo } from './staff-action.ts'
import { serveWebApp } from './web-app.ts'

export interface ServerParts {
  routes: Routes[]
  guards: Guards
  /** The exported web app, or null to serve the API alone. */
  webDir: string | null
  limits?: RateLimits
  /** The proxies whose `X-Forwarded-For` is believed. */
  proxies?: string[]
}

const BODY_LIMIT = 64 * 1024
const UPLOAD_TIMEOUT_MS = 120_000

function localeOf(request: FastifyRequest): Locale {
  const offered = ['cs', 'sk', 'en']
  // Slovaks read Czech.
  return new Negotiator(request).language(offered) === 'en' ? 'en' : 'cs'
}

const isStaffRoute = (url: string | undefined): boolean =>
  url?.startsWith('/api/staff/') ?? false

const wrongRole = (): Problem =>
  new Problem(403, 'wrong_role', {
    cs: 'Vaše role k tomu nemá oprávnění.',
    en: 'Your role may not do this.',
  })

function guardRoutes(api: Api, guards: Guards): void {
  api.decorate('staffActions', new Map())
  api.addHook('onRoute', route => {
    const scheme = isStaffRoute(route.url) ? 'staff' : 'client'
    const action = route.config?.staff
    if (action) api.staffActions.set(`${route.method} ${route.url}`, action)
    route.schema = {
      ...(action && { 'x-roles': action.roles, 'x-audits': action.audits }),
      tags: [route.url.split('/')[2] ?? ''],
      security: route.config?.public ? [] : [{ [scheme]: [] }],
      ...route.schema,
      response: { ...(route.schema?.response as object), '4xx': errorReply },
    }
  })
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store')
    if (request.routeOptions.config.public) return
    const { url, config } = request.routeOptions
    const token = /^Bearer (.+)$/i.exec(
      request.headers.authorization ?? ''
    )?.[1]
    if (isStaffRoute(url)) {
      const member = token && (await guards.staff(token))
      if (!member) throw unauthorized()
      request.staffId = member.staffId
      if (!mayDo(member.role, config.staff)) throw wrongRole()
    } else {
      const userId = token && (await guards.client(token))
      if (!userId) throw unauthorized()
      request.userId = userId
    }
  })
}

export async function buildServer(
  ctx: Context,
  { routes, guards, webDir, limits, proxies = [] }: ServerParts
): Promise<Api> {
  const server: Api = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new RequestLog(),
    trustProxy: proxies.length > 0 && proxies,
    bodyLimit: BODY_LIMIT,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    frameworkErrors: sendError,
  }).withTypeProvider()
  server.setValidatorCompiler(validatorCompiler)
  server.setSerializerCompiler(serializerCompiler)
  server.setErrorHandler(sendError)
  server.decorateRequest('userId', '')
  server.decorateRequest('staffId', '')
  server.decorateRequest('locale', 'cs')
  server.addHook('onRequest', async request => {
    request.locale = localeOf(request)
  })
  addSecurityHeaders(server, ctx.config)
  if (limits) limitRequests(server, ctx, limits)

  // Clients often name JSON on a call that has no body.
  const parseJson = server.getDefaultJsonParser('error', 'error')
  server.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body: string, done) =>
      body === '' ? done(null) : parseJson(request, body, done)
  )

  await server.register(cookie)
  const bearer = { type: 'http', scheme: 'bearer' } as const
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Automatic Investing API', version: '1' },
      components: { securitySchemes: { client: bearer, staff: bearer } },
    },
    transform: jsonSchemaTransform,
  })

  await server.register(
    async (api: Api) => {
      guardRoutes(api, guards)
      api.get(
        '/openapi.json',
        { config: { public: true }, schema: { hide: true } },
        () => server.swagger()
      )
      for (const add of [probeRoutes, ...routes])
        await api.register(async (scope: Api) => add(scope, ctx))
    },
    { prefix: '/api' }
  )

  const sendApp = webDir === null ? null : await serveWebApp(server, webDir)
  server.setNotFoundHandler((request, reply) => {
    const wantsPage =
      request.method === 'GET' &&
      !/^\/(api|_expo|assets)(\/|$)/.test(request.url)
    if (sendApp && wantsPage) return sendApp(reply)
    throw notFound()
  })
  return server
}
