import { describe, expect, it } from 'vitest'

import { useSandbox } from '../../../../test/sandbox.ts'
import { accountsJob } from '../../../jobs/accounts.ts'

const box = useSandbox()

const PDF = Buffer.from('%PDF-1.7\nterms\n%%EOF\n')
const mailsTo = async email =>
  (await box.api.get(`/sandbox/outbox?to=${email}`)).body.items
const underWay = async client =>
  (await client.get('/under-way')).body.items.map(item => item.kind)
const logIn = (email, password, headers?) =>
  box.api.post('/auth/login', { email, password }, headers)
const put = async (client, path, body) =>
  client.put(path, body, await client.confirmed())

/** Only the account's job has anything to do in these days. */
async function wait(days: number) {
  await box.clock.moveTo(new Date(+box.clock.now() + days * 86_400_000))
  await accountsJob.run(box.ctx)
}

describe('documents', () => {
  async function register(email, more) {
    const form = { email, password: 'a long walk', phone: '601123456' }
    await box.api.post('/auth/register', { ...form, ...more })
    const [{ code }] = await mailsTo(email)
    const { body } = await box.api.post('/auth/verify-code', { email, code })
    return box.caller(body.accessToken)
  }

  it('records the versions shown at registration, and asks whoever saw none', async () => {
    const { documents } = (await box.api.get('/about')).body
    const documentIds = documents.slice(0, 3).map(({ id }) => id)
    const shown = await register('shown@example.com', { documentIds })
    expect((await shown.get('/me/documents')).body.items).toMatchObject(
      ['terms', 'privacy', 'price_list'].map(kind => ({ kind, version: 1 }))
    )
    expect(await underWay(shown)).toEqual(['identity'])
    const unseen = await register('unseen@example.com', {})
    expect(await underWay(unseen)).toEqual(['identity', 'documents'])
  })

  it('announces a new version 30 days ahead, and lets staff replace it until then', async () => {
    const [client, staff] = [await box.client(), await box.staff()]
    const upload = (query, file = PDF) =>
      staff.post(`/staff/documents?${query}`, file, {
        'content-type': 'application/pdf',
      })
    const terms = async () =>
      (await box.api.get('/about')).body.documents.filter(
        ({ kind }) => kind === 'terms'
      )
    expect((await upload('kind=terms', PDF.subarray(0, 12))).status).toBe(422)
    expect((await upload('kind=key_information')).body.field).toBe('isin')
    const early = await upload('kind=terms&validFrom=2027-02-02')
    expect(early.body.field).toBe('validFrom')

    await upload('kind=terms')
    await client.post('/me/documents', { documentIds: [(await terms())[0].id] })
    expect(await underWay(client)).toEqual([])
    await upload('kind=terms')
    expect(await terms()).toMatchObject([
      { version: 3, status: 'coming', validFrom: '2027-02-03' },
      { version: 1, status: 'in_force', placeholder: true },
    ])
    expect(await underWay(client)).toEqual(['documents'])
    expect((await mailsTo(client.email))[0].text).toContain('2027')

    await wait(30)
    const [current, ...others] = await terms()
    expect([current.status, others]).toEqual(['in_force', []])
    expect((await box.api.get(`/documents/${current.id}/file`)).raw).toEqual(
      PDF
    )
  })

  it('lists for staff what is missing', async () => {
    await box.ctx.db
      .deleteFrom('documents')
      .where('kind', '=', 'privacy')
      .execute()
    box.ctx.memory.clear()
    const { missing } = (await (await box.staff()).get('/staff/documents')).body
    expect(missing).toEqual([{ kind: 'privacy', isin: null, fundName: null }])
  })
})

describe('changing her own details', () => {
  it('takes a new e-mail with a confirmation and its code, and tells the old one', async () => {
    const [client, other] = [await box.client(), await box.client()]
    const email = 'new@example.com'
    expect((await client.put('/me/email', { email })).status).toBe(403)

    const taken = await put(client, '/me/email', { email: other.email })
    expect(taken.status).toBe(200)
    expect((await mailsTo(other.email))[0].code).toBeNull()

    const verify = code => client.post('/me/email/verify', { code })
    await put(client, '/me/email', { email })
    for (let tries = 0; tries < 5; tries++) await verify('000000')
    expect((await verify((await mailsTo(email))[0].code)).status).toBe(400)

    await box.api.post('/auth/forgot-password', { email: client.email })
    const token = (await mailsTo(client.email))[0].link.split('=')[1]
    await put(client, '/me/email', { email })
    expect((await verify((await mailsTo(email))[0].code)).body.email).toBe(
      email
    )
    expect((await mailsTo(client.email))[0].text).toContain(email)
    expect((await logIn(client.email, client.password)).status).toBe(401)
    expect((await logIn(email, client.password)).status).toBe(200)
    const reset = { token, newPassword: 'from the old mailbox' }
    expect((await box.api.post('/auth/reset-password', reset)).status).toBe(400)
  })

  it('keeps the approved name until staff approve the new, and reminds of the expiry once', async () => {
    const [client, staff] = [await box.client(), await box.staff()]
    const form = { fullName: 'Jana Nová', idDocNumber: '209 876 543' }
    const ask = expiresOn => put(client, '/me/document', { ...form, expiresOn })
    const waiting = async () =>
      (await staff.get('/staff/detail-changes')).body.items[0].id
    const approve = id => staff.post(`/staff/detail-changes/${id}/approve`, {})
    expect((await ask('2027-01-01')).body.field).toBe('expiresOn')
    await ask('2037-01-01')
    const replaced = await waiting()
    await ask('2027-03-15')
    expect((await approve(replaced)).status).toBe(409)
    expect((await client.get('/me')).body).toMatchObject({
      fullName: 'Zkušební Klient',
      kycStatus: 'approved',
    })

    await approve(await waiting())
    expect(
      (await staff.get(`/staff/clients/${client.id}`)).body.identity
    ).toMatchObject({ fullName: 'Jana Nová', idDocNumber: '209876543' })
    await wait(9)
    expect(await underWay(client)).toEqual([])
    await wait(1)
    expect(await underWay(client)).toEqual(['document_expiry'])
    await wait(1)
    expect(
      (await client.get('/notices')).body.items.map(({ kind }) => kind)
    ).toEqual(['document_expiring', 'details_approved'])
  })
})

it("ends one of her sign-ins with its phone's token, and none of a stranger's", async () => {
  const client = await box.client()
  const { body: tokens } = await logIn(client.email, client.password, {
    'user-agent': 'okhttp/4.12.0',
  })
  const phone = box.caller(tokens.accessToken)
  const { deviceToken } = (
    await phone.post('/auth/devices', {}, await client.confirmed())
  ).body
  const [signIn] = (await phone.get('/auth/sign-ins')).body.signIns
  expect(signIn).toMatchObject({ label: 'Android', current: true })

  const path = `/auth/sign-ins/${signIn.id}`
  expect((await (await box.client()).delete(path)).status).toBe(404)
  await client.delete(path)
  expect((await phone.get('/me')).status).toBe(401)
  for (const refreshToken of [tokens.refreshToken, deviceToken])
    expect((await box.api.post('/auth/refresh', { refreshToken })).status).toBe(
      401
    )
})

it('keeps a complaint in the queue until it is settled, and limits messages', async () => {
  const [client, staff] = [await box.client(), await box.staff()]
  const queue = async () => (await staff.get('/staff/messages')).body.items
  const answer = more =>
    staff.post(`/staff/clients/${client.id}/messages`, { text: 'Ano', ...more })
  const text = `<b>'); drop table messages; --\n=1+1`
  const send = () =>
    client.post(
      '/messages',
      { text, complaint: true },
      { 'idempotency-key': 'k' }
    )
  const { body: sent } = await send()
  expect(sent).toMatchObject({
    text,
    complaint: { number: '1/2027', dueOn: '2027-03-16' },
  })
  expect((await send()).body).toEqual(sent)

  await answer({ throughId: sent.id })
  expect(await queue()).toMatchObject([{ complaintDueOn: '2027-03-16' }])
  expect(await underWay(client)).toEqual(['reply'])
  await client.post('/messages', { text: 'Unseen by staff' })
  await answer({ throughId: sent.id, settlesComplaints: true })
  expect(await queue()).toMatchObject([{ complaintDueOn: null }])

  const long = await client.post('/messages', { text: 'x'.repeat(4001) })
  expect(long.body.message).toContain('4000')
  const flood = await Promise.all(
    Array.from({ length: 9 }, () => client.post('/messages', { text: 'Haló' }))
  )
  expect(flood.filter(({ status }) => status === 429)).toHaveLength(1)
})

it('moves a lost mailbox only with a colleague, after a week that the client can cut short', async () => {
  const [staff, colleague] = [await box.staff(), await box.staff('operator')]
  const clients = [await box.client(), await box.client(), await box.client()]
  for (const [at, client] of clients.entries()) {
    const asked = await staff.post(`/staff/clients/${client.id}/email`, {
      email: `found-${at}@example.com`,
      reason: 'Came in with her ID',
    })
    expect([asked.status, await underWay(client)]).toEqual([202, []])
    await colleague.post(
      `/staff/proposals/${asked.body.proposalId}/approve`,
      {}
    )
    expect(await underWay(client)).toEqual(['email_change'])
    expect((await mailsTo(client.email))[0].subject).toContain('změnit e-mail')
  }
  const [, objecting, careful] = clients
  await objecting.delete('/me/email/change')
  await careful.post('/auth/password', {
    currentPassword: careful.password,
    newPassword: 'a new one to be safe',
  })
  const emails = () =>
    Promise.all(clients.map(async ({ get }) => (await get('/me')).body.email))
  await wait(6)
  expect(await emails()).toEqual(clients.map(({ email }) => email))
  await wait(1)
  expect(await emails()).toEqual([
    'found-0@example.com',
    objecting.email,
    careful.email,
  ])
})
