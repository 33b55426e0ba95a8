import { describe, expect, it } from 'vitest'

import { useSandbox } from '../../../../test/sandbox.ts'

const box = useSandbox()
const WEB = { 'x-client': 'web' }

const login = (email, password, headers?) =>
  box.api.post('/auth/login', { email, password }, headers)
const refresh = refreshToken => box.api.post('/auth/refresh', { refreshToken })
const me = async token => (await box.caller(token).get('/me')).status

async function signedIn() {
  const client = await box.play('clients', {})
  const { body } = await login(client.email, client.password)
  return { ...client, ...body, ...box.caller(body.accessToken) }
}

async function enrol(client) {
  const { body } = await client.post('/auth/confirm', {
    password: client.password,
  })
  const headers = { 'x-confirmation': body.confirmation }
  return (await client.post('/auth/devices', {}, headers)).body
}

describe('signing in', () => {
  it('takes the address in any case, and opens the profile', async () => {
    const client = await box.play('clients', { riskScore: 4 })
    const { body } = await login(
      ` ${client.email.toUpperCase()} `,
      client.password
    )
    const api = box.caller(body.accessToken)
    expect((await api.get('/me')).body).toMatchObject({
      email: client.email,
      kycStatus: 'approved',
      riskScore: 4,
      biometricsEnabled: false,
      maskedIban: 'CZ•• •••• 5399',
    })
    expect((await api.patch('/me', { locale: 'en' })).body.locale).toBe('en')
  })

  it('locks for 15 minutes after five wrong passwords, alike for known and unknown addresses', async () => {
    const client = await box.play('clients', {})
    const answers = []
    for (const email of [client.email, 'nobody@example.com']) {
      const replies = []
      for (const typed of [email, email.toUpperCase(), email, email, email])
        replies.push(await login(typed, 'wrong'))
      const lock = await login(email, client.password)
      expect(Number(lock.headers['retry-after'])).toBeGreaterThan(800)
      expect(
        Date.parse(lock.body.retryAt) - +box.clock.now()
      ).toBeLessThanOrEqual(900_000)
      answers.push(
        [...replies, lock].map(({ status, body }) => [status, body.message])
      )
    }
    expect(answers[0].map(([status]) => status)).toEqual([
      401, 401, 401, 401, 401, 423,
    ])
    expect(answers[1]).toEqual(answers[0])
    await box.play('advance', { minutes: 14 })
    expect((await login(client.email, client.password)).status).toBe(423)
    await box.play('advance', { minutes: 1 })
    expect((await login(client.email, 'wrong')).status).toBe(401)
    expect((await login(client.email, client.password)).status).toBe(200)
  })

  it('starts the count again after a right password', async () => {
    const { email, password } = await box.play('clients', {})
    for (let round = 0; round < 2; round++) {
      for (let i = 0; i < 4; i++) await login(email, 'wrong')
      expect((await login(email, password)).status).toBe(200)
    }
  })
})

describe('refresh tokens', () => {
  it('rotate, and reuse of an old one ends that sign-in and no other', async () => {
    const client = await signedIn()
    const other = (await login(client.email, client.password)).body
    const second = (await refresh(client.refreshToken)).body
    const third = (await refresh(second.refreshToken)).body
    expect(third.refreshToken).not.toBe(second.refreshToken)
    expect(await me(third.accessToken)).toBe(200)
    expect((await refresh(client.refreshToken)).status).toBe(401)
    expect((await refresh(third.refreshToken)).status).toBe(401)
    expect(await me(third.accessToken)).toBe(401)
    expect((await refresh(other.refreshToken)).status).toBe(200)
  })

  it('survive a retry after a lost reply, and a second tab', async () => {
    const { refreshToken } = await signedIn()
    const replies = await Promise.all(
      [1, 2, 3].map(() => refresh(refreshToken))
    )
    const next = new Set(replies.map(reply => reply.body.refreshToken))
    expect(next.size).toBe(1)
    expect((await refresh([...next][0])).status).toBe(200)
  })

  it('are refused when mistyped, which ends nothing', async () => {
    const { refreshToken } = await signedIn()
    for (const token of [
      refreshToken.replace('.0.', '.1.'),
      'nonsense',
      undefined,
    ])
      expect((await refresh(token)).status).toBe(401)
    expect((await refresh(refreshToken)).status).toBe(200)
  })

  it('reach the web only in an HttpOnly SameSite cookie', async () => {
    const { email, password } = await box.play('clients', {})
    const { body, headers } = await login(email, password, WEB)
    expect(Object.keys(body)).toEqual(['accessToken'])
    expect(headers['set-cookie']).toMatch(/HttpOnly.*SameSite=Strict/)
    const cookie = String(headers['set-cookie']).split(';')[0]
    const call = (path, more = {}) =>
      box.api.post(path, {}, { cookie, ...more })
    expect((await call('/auth/refresh')).status).toBe(401)
    expect(Object.keys((await call('/auth/refresh', WEB)).body)).toEqual([
      'accessToken',
    ])
    expect((await call('/auth/logout', WEB)).headers['set-cookie']).toMatch(
      /^refresh=;/
    )
    expect((await call('/auth/refresh', WEB)).status).toBe(401)
  })

  it("outlive a skip of the sandbox's clock", async () => {
    const client = await signedIn()
    await box.advance(32)
    expect(await me(client.accessToken)).toBe(200)
    expect((await refresh(client.refreshToken)).status).toBe(200)
  })
})

describe('confirmations and device tokens', () => {
  it('answers a wrong password with 403, and counts it towards the lock', async () => {
    const client = await signedIn()
    for (let i = 0; i < 5; i++)
      expect(
        (await client.post('/auth/confirm', { password: 'wrong' })).status
      ).toBe(403)
    expect((await login(client.email, client.password)).status).toBe(423)
  })

  it('takes a confirmation once, for five minutes, from its own client', async () => {
    const [client, other] = [await box.client(), await box.client()]
    const use = async (who, headers) =>
      (await who.post('/auth/devices', {}, headers)).status
    const [first, late] = [await client.confirmed(), await client.confirmed()]
    expect(await use(client, {})).toBe(403)
    expect(await use(other, first)).toBe(403)
    expect(await use(client, first)).toBe(201)
    expect(await use(client, first)).toBe(403)
    await box.play('advance', { minutes: 5 })
    expect(await use(client, late)).toBe(403)
  })

  it('signs in and confirms with a device token that does not rotate and can be revoked', async () => {
    const [client, other] = [await signedIn(), await signedIn()]
    const { id, deviceToken } = await enrol(client)
    await refresh(deviceToken)
    const phone = box.caller((await refresh(deviceToken)).body.accessToken)
    expect((await phone.get('/me')).body.biometricsEnabled).toBe(true)
    expect((await phone.post('/auth/confirm', { deviceToken })).status).toBe(
      200
    )
    expect((await other.post('/auth/confirm', { deviceToken })).status).toBe(
      403
    )
    expect((await other.delete(`/auth/devices/${id}`)).status).toBe(404)
    expect((await phone.delete(`/auth/devices/${id}`)).status).toBe(204)
    expect((await refresh(deviceToken)).status).toBe(401)
    expect((await phone.get('/me')).body.biometricsEnabled).toBe(false)
  })

  it('stops the access, refresh and device tokens at sign-out', async () => {
    const client = await signedIn()
    const { deviceToken } = await enrol(client)
    const { refreshToken } = client
    expect((await box.api.post('/auth/logout', { refreshToken })).status).toBe(
      204
    )
    expect(await me(client.accessToken)).toBe(401)
    expect((await refresh(refreshToken)).status).toBe(401)
    expect((await refresh(deviceToken)).status).toBe(401)
  })

  it('revokes a device token that is itself sent to sign out', async () => {
    const { deviceToken } = await enrol(await signedIn())
    await box.api.post('/auth/logout', { refreshToken: deviceToken })
    expect((await refresh(deviceToken)).status).toBe(401)
  })

  it('ends other sign-ins and device tokens when the password changes', async () => {
    const client = await signedIn()
    const { deviceToken } = await enrol(client)
    const other = (await login(client.email, client.password)).body
    const change = currentPassword =>
      client.post('/auth/password', {
        currentPassword,
        newPassword: 'nové tajné heslo',
      })
    expect((await change('wrong')).status).toBe(403)
    expect((await change(client.password)).status).toBe(204)
    expect(await me(client.accessToken)).toBe(200)
    expect(await me(other.accessToken)).toBe(401)
    expect((await refresh(other.refreshToken)).status).toBe(401)
    expect((await refresh(deviceToken)).status).toBe(401)
    expect((await login(client.email, client.password)).status).toBe(401)
    expect(
      (await login(client.email, 'nové tajné heslo'.normalize('NFD'))).status
    ).toBe(200)
  })
})

it('takes a repeated change of password as done, from that sign-in only', async () => {
  const client = await signedIn()
  const change = (currentPassword, newPassword) =>
    client.post('/auth/password', { currentPassword, newPassword })
  expect((await change('a guess', client.password)).status).toBe(403)
  for (let tries = 0; tries < 2; tries++)
    expect((await change(client.password, 'a new one')).status).toBe(204)
  expect((await change(client.password, 'another one')).body.message).toContain(
    'a moment ago'
  )
  const mail = await box.api.get(`/sandbox/outbox?to=${client.email}`)
  expect(mail.body.items).toHaveLength(1)
})
