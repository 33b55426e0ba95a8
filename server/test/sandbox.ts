import type { StaffRole } from '@autoinvest/contract/staff-roles'
import { openAsBlob } from 'node:fs'

import type { KyselyPlugin } from 'kysely'
import { pino } from 'pino'
import { v7 as uuid } from 'uuid'
import { afterAll, beforeAll, inject } from 'vitest'

import type { Connection } from '../src/db/connection.ts'
import { openEmbedded } from '../src/db/embedded.ts'
import { openPostgres } from '../src/db/postgres.ts'
import { issueAccessToken } from '../src/features/people/auth/access-tokens.ts'
import { issueConfirmation } from '../src/features/people/auth/confirmations.ts'
import { flatMarket } from '../src/sandbox/market-source.ts'
import { createSandbox } from '../src/sandbox/sandbox.ts'
import { enterAsStaff } from '../src/sandbox/staff.ts'

/** A Monday morning, before the day's cut-off. */
export const MONDAY = '2027-01-04T08:00:00Z'

/** A sandbox in this process. Jobs run only when its clock is advanced. */
export async function startSandbox({
  now = MONDAY,
  market = flatMarket(),
  databaseUrl = '',
  unplayed = [] as string[],
  connection = undefined as Connection | undefined,
  plugin = undefined as KyselyPlugin | undefined,
  log = pino({ level: 'error' }),
} = {}) {
  connection ??= databaseUrl
    ? openPostgres(databaseUrl)
    : await openEmbedded(null, await openAsBlob(inject('emptyDatabase')))
  if (plugin) connection.db = connection.db.withPlugin(plugin)
  const sandbox = await createSandbox({
    connection,
    market,
    log,
    now: new Date(now),
    webDir: null,
    standIn: false,
    unplayed,
  })

  /** Calls `/api…` in English; each method gives `{ status, body, headers, raw }`. */
  function caller(token?: string) {
    const send =
      method =>
      async (path, payload?, headers = {}) => {
        const reply = await sandbox.server.inject({
          method,
          url: `/api${path}`,
          payload,
          headers: {
            'accept-language': 'en',
            ...(token && { authorization: `Bearer ${token}` }),
            ...headers,
          },
        })
        const isJson = String(reply.headers['content-type']).includes('json')
        return {
          status: reply.statusCode,
          body: isJson ? reply.json() : reply.body,
          headers: reply.headers,
          raw: reply.rawPayload,
        }
      }
    return {
      get: send('GET'),
      post: send('POST'),
      put: send('PUT'),
      patch: send('PATCH'),
      delete: send('DELETE'),
    }
  }

  const api = caller()

  async function play(path, payload) {
    const { status, body } = await api.post(`/sandbox/${path}`, payload)
    if (status >= 300) throw new Error(`${path}: ${JSON.stringify(body)}`)
    return body
  }

  return {
    ...sandbox,
    api,
    caller,
    /** Calls a `/sandbox` route, and throws if it refuses. */
    play,
    advance: (days: number) => play('advance', { days }),
    /** A signed-in client; `confirmed()` gives the headers of a fresh confirmation. */
    async client(traits = {}) {
      const made = await play('clients', traits)
      const token = await issueAccessToken(sandbox.ctx, 'client', made.id)
      const confirmed = async () => ({
        'x-confirmation': await issueConfirmation(sandbox.ctx, made.id),
      })
      return { ...made, ...caller(token), token, confirmed }
    },
    /** Always the same admin, unless a role asks for a new colleague. */
    async staff(role?: StaffRole) {
      const { id, email, accessToken } = await enterAsStaff(
        sandbox.ctx,
        role ? { email: `${uuid()}@example.com`, role } : {}
      )
      return { id, email, token: accessToken, ...caller(accessToken) }
    },
  }
}

export type TestSandbox = Awaited<ReturnType<typeof startSandbox>>

/** One sandbox for all the tests of a file. */
export function useSandbox(options?: Parameters<typeof startSandbox>[0]) {
  const box = {} as TestSandbox
  beforeAll(async () => void Object.assign(box, await startSandbox(options)))
  afterAll(() => box.close())
  return box
}
