import { beforeAll, beforeEach, expect, it, vi } from 'vitest'

import { useSandbox } from '../../test/sandbox.ts'
import { guardsFor, ROUTES } from '../features/routes.ts'
import type { Api } from './api.ts'
import { buildServer } from './server.ts'

const box = useSandbox()
const PROXY = '10.0.0.1'
let servers: Api[]
let minute = Math.floor(Date.now() / 60_000)

beforeAll(async () => {
  const build = () =>
    buildServer(box.ctx, {
      routes: ROUTES,
      guards: guardsFor(box.ctx),
      webDir: null,
      proxies: [PROXY],
      limits: { all: 100, signIn: 4 },
    })
  servers = [await build(), await build()]
})
beforeEach(() => {
  const now = new Date(++minute * 60_000 + 15_000)
  vi.spyOn(box.clock, 'real').mockReturnValue(now)
})

let turn = 0
/** Calls the two servers in turn, as a load balancer would. */
const call = (method, url, forwardedFor, remoteAddress = PROXY) =>
  servers[turn++ % 2].inject({
    method,
    url,
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
  })

async function passed(times, send) {
  let count = 0
  for (let index = 0; index < times; index++)
    count += Number((await send(index)).statusCode !== 429)
  return count
}
const login = (...from) => call('POST', '/api/auth/login', ...from)

it('shares the sign-in limit between processes, for each address behind the proxy', async () => {
  expect(await passed(10, () => login('192.0.2.1'))).toBe(4)
  const refused = await login('192.0.2.1')
  expect(refused.headers['retry-after']).toBe('45')
  expect(refused.json().code).toBe('too_many_requests')
  expect(await passed(1, () => login('192.0.2.2'))).toBe(1)
})

it('believes no forwarded address that the proxy did not add', async () => {
  expect(await passed(10, n => login(`192.0.2.${n}`, '198.51.100.1'))).toBe(4)
  expect(await passed(10, n => login(`192.0.2.${n}, 198.51.100.2`))).toBe(4)
})

it('counts one IPv6 network as one address', async () => {
  expect(await passed(10, n => login(`2001:db8::${n}`))).toBe(4)
})

it('writes nothing for ordinary reading, and stops a flood within a batch a process', async () => {
  const read = () => call('GET', '/api/goals', '192.0.2.3')
  await passed(10, read)
  const counts = box.ctx.db.selectFrom('requestCounts').selectAll()
  expect(await counts.where('minute', '=', minute).execute()).toEqual([])
  const total = 10 + (await passed(200, read))
  expect(total).toBeGreaterThanOrEqual(100)
  expect(total).toBeLessThanOrEqual(120)
  expect((await call('GET', '/api/health', '192.0.2.3')).statusCode).toBe(200)
})

it("never holds back a checkout's callbacks", async () => {
  const report = () => call('POST', '/api/payments/callback/card', '192.0.2.4')
  expect(await passed(150, report)).toBe(150)
})

it('starts afresh each minute', async () => {
  expect(await passed(4, () => login('192.0.2.1'))).toBe(4)
})

it('sends security headers with replies and refusals alike', async () => {
  for (const path of ['/health', '/goals', '/nowhere']) {
    const { headers } = await box.api.get(path)
    expect(headers['content-security-policy']).toContain("default-src 'self'")
    expect(headers['x-content-type-options']).toBe('nosniff')
  }
})
