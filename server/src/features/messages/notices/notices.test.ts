import { expect, it } from 'vitest'

import { useSandbox } from '../../../../test/sandbox.ts'
import { notify } from './notify.ts'

const box = useSandbox()

const subjectsFor = async ({ email }) =>
  (await box.api.get(`/sandbox/outbox?to=${email}`)).body.items.map(
    mail => mail.subject
  )

async function tell(client) {
  const goalId = (
    await client.post('/goals', { name: 'Chata <3', type: 'house' })
  ).body.id
  const userId = client.id
  await notify(box.ctx, [
    {
      kind: 'deposit_received',
      userId,
      key: '1',
      goalId,
      amountCzk: '1500.00',
    },
    { kind: 'statement_ready', userId, key: '1', month: '2027-03' },
    { kind: 'fall', userId, key: '1', month: '2027-03', percent: '10' },
    { kind: 'fall', userId, key: '1', month: '2027-03', percent: '10' },
  ])
}

it("lists each occasion once, in the caller's language, and remembers what was read", async () => {
  const [client, other] = [await box.client(), await box.client()]
  await tell(client)
  const list = async (query = '', headers = {}) =>
    (await client.get(`/notices${query}`, undefined, headers)).body
  const { items, nextCursor } = await list('?limit=2')
  expect(items[1].text).toContain('March 2027')
  const [deposit] = (
    await list(`?cursor=${nextCursor}`, { 'accept-language': 'cs' })
  ).items
  expect(deposit.text).toContain('„Chata <3“ jsme připsali 1\u00a0500\u00a0Kč')
  expect([items[1].link, deposit.link]).toEqual([
    { to: 'statement', month: '2027-03' },
    { to: 'transaction', id: '1' },
  ])
  expect(
    (await other.post('/notices/read', { throughId: items[0].id })).status
  ).toBe(404)
  await client.post('/notices/read', { throughId: items[1].id })
  await client.post('/notices/read', { throughId: deposit.id })
  expect((await list()).items.map(notice => notice.read)).toEqual([
    false,
    true,
    true,
  ])
  expect((await other.get('/notices')).body.items).toEqual([])
})

it("mails in the client's language what she prefers, and a 10 % fall always", async () => {
  const [choosy, silent] = [await box.client(), await box.client()]
  await choosy.patch('/me', { locale: 'en' })
  await choosy.patch('/notices/preferences', { statements: false })
  await silent.patch('/notices/preferences', { email: false })
  expect(
    (await silent.patch('/notices/preferences', { phone: false })).body
  ).toMatchObject({ email: false, phone: false, deposits: true })
  await tell(choosy)
  await tell(silent)
  expect(await subjectsFor(choosy)).toEqual([
    'Your investments have fallen by 10%',
    'Your deposit has arrived',
  ])
  expect(await subjectsFor(silent)).toEqual([
    'Vaše investice klesly o 10\u00a0%',
  ])
  expect(
    (await choosy.get('/notices')).body.items.map(notice => notice.announce)
  ).toEqual([true, false, true])
})
