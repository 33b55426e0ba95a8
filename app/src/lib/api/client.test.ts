import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'

import axios from 'axios'

import { toast } from '@/lib/toast'
import { store } from '@/store'
import { startSession } from '@/store/session'

import { phone } from '../../../test/fakes'
import { network } from '../../../test/network'
import { api } from './client'

/** A server that fails on demand, which the sandbox never does. */
let answer: (path: string, token?: string) => [number, object] | null
let calls: { path: string; headers: object; body: unknown }[]
const server = createServer(async (request, response) => {
  const path = request.url!.replace('/api', '')
  const body = request.method === 'POST' ? await json(request) : undefined
  calls.push({ path, headers: request.headers, body })
  const reply = answer(path, request.headers.authorization?.slice(7))
  if (reply) response.writeHead(reply[0]).end(JSON.stringify(reply[1]))
})

const shown = jest.spyOn(toast, 'failure').mockImplementation()
jest.spyOn(toast, 'error').mockImplementation(toast.failure)
const callsTo = (path: string) => calls.filter(call => call.path === path)
const signedIn = () => store.getState().session.signedIn
const RENEWED = { accessToken: 'new', refreshToken: 'second' }

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening')
  network.server = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
})
afterAll(() => {
  server.close()
  server.closeAllConnections()
})
beforeEach(async () => {
  calls = []
  phone.online = true
  shown.mockClear()
  await startSession({
    email: 'saver@example.com',
    tokens: { accessToken: 'old', refreshToken: 'first' },
  })
})

test('five parallel 401s make one refresh, and each call is retried with its keys', async () => {
  answer = (path, token) => {
    if (path === '/auth/refresh') return [200, RENEWED]
    return token === 'new' ? [200, { ok: true }] : [401, {}]
  }
  const options = { idempotencyKey: 'key', confirmation: 'proof' }

  const replies = await Promise.all(
    Array.from({ length: 5 }, () => api.post('/withdrawals', {}, options))
  )

  expect(replies).toEqual(Array(5).fill({ ok: true }))
  expect(callsTo('/auth/refresh').map(call => call.body)).toEqual([
    { refreshToken: 'first' },
  ])
  expect(calls.at(-1)!.headers).toMatchObject({
    'accept-language': 'en',
    'idempotency-key': 'key',
    'x-confirmation': 'proof',
  })
  expect([...phone.keychain.values()]).toEqual(['second'])
  expect(shown).not.toHaveBeenCalled()
})

test.each([
  ['the refresh is refused', 401, 1],
  ['the retry is refused too', 200, 2],
])('a 401 signs out when %s', async (_, refreshStatus, tries) => {
  answer = path =>
    path === '/auth/refresh' ? [refreshStatus, RENEWED] : [401, {}]

  await expect(api.get('/goals')).rejects.toMatchObject({ status: 401 })

  expect(callsTo('/goals')).toHaveLength(tries)
  expect(signedIn()).toBe(false)
  expect(phone.keychain.size).toBe(0)
  expect(shown.mock.calls).toEqual([
    ['Your sign-in has ended. Please sign in again.'],
  ])
})

test('a network failure, or a server error, during the refresh never signs out', async () => {
  answer = path => (path === '/auth/refresh' ? [503, {}] : [401, {}])
  await expect(api.get('/goals')).rejects.toMatchObject({ failure: 'server' })

  answer = () => {
    phone.online = false
    return [401, {}]
  }
  await expect(api.get('/goals')).rejects.toMatchObject({ failure: 'offline' })

  expect(signedIn()).toBe(true)
  expect([...phone.keychain.values()]).toEqual(['first'])
})

test("a 4xx shows the server's message, unless the caller shows it inline", async () => {
  answer = () => [422, { code: 'too_low', message: 'Minimum 100 CZK.' }]

  await expect(
    api.post('/payments', {}, { inline: true })
  ).rejects.toMatchObject({
    code: 'too_low',
    message: 'Minimum 100 CZK.',
  })
  expect(shown).not.toHaveBeenCalled()

  await expect(api.post('/payments')).rejects.toThrow()
  expect(shown.mock.calls).toEqual([['Minimum 100 CZK.']])
})

test('a 5xx shows a retry toast, and never its own words', async () => {
  answer = () => [500, { message: 'relation "goals" does not exist' }]

  await expect(api.get('/goals')).rejects.toMatchObject({ failure: 'server' })

  expect(shown).toHaveBeenCalledWith(expect.stringMatching(/on our side/), {
    onRetry: expect.any(Function),
  })
})

test('calls wait 15 seconds, and a timeout shows a retry toast', async () => {
  const requests = jest.spyOn(axios.Axios.prototype, '_request' as never)
  answer = () => null

  await expect(api.get('/goals', {}, { timeout: 50 })).rejects.toMatchObject({
    failure: 'timeout',
  })

  expect((requests.mock.contexts[0] as typeof axios).defaults.timeout).toBe(
    15_000
  )
  expect(shown).toHaveBeenCalledWith(expect.stringMatching(/too long/), {
    onRetry: expect.any(Function),
  })
  expect(signedIn()).toBe(true)
})
