import {
  permissions,
  type StaffSession,
  staffSession,
  staffSignIn,
} from '@autoinvest/contract/staff'
import type { FastifyReply } from 'fastify'

import type { Context } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { sendNothing } from '../../../http/replies.ts'
import { mayDo, STAFF_READS } from '../../../http/staff-action.ts'
import { roleOf } from './colleagues.ts'
import { cookieOptions, sendRetryAfter } from '../auth/transport.ts'
import {
  closeSession,
  type OpenedSession,
  renewSession,
  signIn,
} from './sessions.ts'

const COOKIE = 'staff'
const PATH = '/api/staff/auth'
const config = { public: true }

/** The cookie has no date, so closing the browser signs out. */
export function handOverSession(
  ctx: Context,
  reply: FastifyReply,
  { sessionToken, ...session }: OpenedSession
): StaffSession {
  reply.setCookie(COOKIE, sessionToken, { ...cookieOptions(ctx), path: PATH })
  return session
}

export const staffRoutes: Routes = (api, ctx) => {
  sendRetryAfter(api, ctx)
  const response = { 200: staffSession }

  api.post(
    '/staff/auth/login',
    {
      config,
      schema: {
        summary: 'Sign in with a password and a one-time code',
        body: staffSignIn,
        response,
      },
    },
    async ({ body }, reply) =>
      handOverSession(ctx, reply, await signIn(ctx, body))
  )

  api.post(
    '/staff/auth/refresh',
    {
      config,
      schema: { summary: "An access token for the session's cookie", response },
    },
    ({ cookies }) => renewSession(ctx, cookies[COOKIE] ?? '')
  )

  api.get(
    '/staff/permissions',
    {
      config: STAFF_READS,
      schema: {
        summary: "What the caller's role may do",
        response: { 200: permissions },
      },
    },
    async ({ staffId }) => {
      const role = (await roleOf(ctx, staffId))!
      const actions = [...api.staffActions.values()].filter(action =>
        mayDo(role, action)
      )
      return {
        role,
        may: [...new Set(actions.flatMap(({ audits }) => audits))],
      }
    }
  )

  api.post(
    '/staff/auth/logout',
    { config, schema: { summary: "End the cookie's session" } },
    async ({ cookies }, reply) => {
      await closeSession(ctx, cookies[COOKIE] ?? '')
      return sendNothing(reply.clearCookie(COOKIE, { path: PATH }))
    }
  )
}
