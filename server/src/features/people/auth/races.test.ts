import { afterAll, beforeAll, expect, it } from 'vitest'

import { atOnce } from '../../../../test/at-once.ts'
import { startPostgres } from '../../../../test/postgres.ts'
import { startSandbox } from '../../../../test/sandbox.ts'

let postgres, box
beforeAll(async () => {
  postgres = await startPostgres()
  box = await startSandbox({ databaseUrl: postgres.url })
})
afterAll(async () => {
  await box?.close()
  await postgres?.stop()
})

/** The statuses of calls made at once, in rising order. */
async function statusesOf(count, call) {
  const replies = await atOnce(count, call)
  return replies.map(reply => reply.status).sort()
}
const times = (count, status) => Array(count).fill(status)

it('tells only five of many wrong passwords sent at once that they are wrong', async () => {
  const { email, password } = await box.play('clients', {})
  const login = password => box.api.post('/auth/login', { email, password })
  expect(await statusesOf(8, () => login(password))).toEqual(times(8, 200))
  expect(await statusesOf(12, () => login('wrong'))).toEqual([
    ...times(5, 401),
    ...times(7, 423),
  ])
})

it('makes one client of a code sent several times at once', async () => {
  const email = 'twice@example.com'
  await box.api.post('/auth/register', {
    email,
    password: 'a long password',
    phone: '601123456',
  })
  const [{ code }] = (await box.api.get(`/sandbox/outbox?to=${email}`)).body
    .items
  expect(
    await statusesOf(4, () =>
      box.api.post('/auth/verify-code', { email, code })
    )
  ).toEqual([200, ...times(3, 400)])
})

it('keeps a sign-in that many tabs refresh at once', async () => {
  const { body } = await box.api.post(
    '/auth/login',
    await box.play('clients', {})
  )
  expect(
    await statusesOf(10, () => box.api.post('/auth/refresh', body))
  ).toEqual(times(10, 200))
})

it('spends a confirmation once', async () => {
  const client = await box.client()
  const confirmed = await client.confirmed()
  expect(
    await statusesOf(8, () =>
      client.post('/bank-account/reveal', {}, confirmed)
    )
  ).toEqual([200, ...times(7, 403)])
})

it('lets only one of the staff decide an identity check or an IBAN change', async () => {
  const [staff, client] = [await box.staff(), await box.client()]
  await box.client({ kycStatus: 'pending_review' })
  await client.put(
    '/bank-account',
    { iban: '123/0100' },
    await client.confirmed()
  )
  for (const queue of ['/staff/identities', '/staff/iban-changes']) {
    const [{ id }] = (await staff.get(queue)).body.items
    const decide = i =>
      staff.post(`${queue}/${id}/${i % 2 ? 'approve' : 'reject'}`, {
        reason: 'No',
      })
    expect(await statusesOf(6, decide)).toEqual([204, ...times(5, 409)])
  }
})
