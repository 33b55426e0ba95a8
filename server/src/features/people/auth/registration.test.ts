import { randomUUID } from 'node:crypto'

import { pino } from 'pino'
import { describe, expect, it } from 'vitest'

import { useSandbox } from '../../../../test/sandbox.ts'

const logged: string[] = []
const box = useSandbox({
  log: pino({ level: 'trace' }, { write: line => logged.push(line) }),
})
const PASSWORD = 'first password'

const newAddress = () => `${randomUUID()}@example.com`
const mailTo = async email =>
  (await box.api.get(`/sandbox/outbox?to=${email}`)).body.items
const verify = (email, code, more = {}) =>
  box.api.post('/auth/verify-code', { email, code, ...more })
const login = async (email, password) =>
  (await box.api.post('/auth/login', { email, password })).status

async function register(email, more = {}) {
  const body = { email, password: PASSWORD, phone: '601 123 456', ...more }
  const reply = await box.api.post('/auth/register', body)
  return { ...reply, code: (await mailTo(email))[0]?.code }
}

describe('registering', () => {
  it('mails a code that signs in a new client, once', async () => {
    const email = newAddress()
    const { status, code } = await register(email.toUpperCase())
    expect(status).toBe(202)
    expect(await login(email, PASSWORD)).toBe(401)
    const { body } = await verify(
      email,
      ` ${code.slice(0, 3)} ${code.slice(3)}`
    )
    expect((await box.caller(body.accessToken).get('/me')).body).toMatchObject({
      email,
      phone: '+420601123456',
      kycStatus: 'none',
      riskScore: null,
      locale: 'en',
    })
    expect((await verify(email, code)).status).toBe(400)
    expect(await login(email, PASSWORD)).toBe(200)
  })

  it.each([
    ['email', 'jana@seznam'],
    ['email', 'jana@example.com\nBcc: other@example.com'],
    ['password', 'short'],
    ['phone', '601 12'],
  ])('names the field when %s is %j', async (field, value) => {
    const form = {
      email: newAddress(),
      password: PASSWORD,
      phone: '+421 905 123 456',
    }
    const { status, body } = await box.api.post('/auth/register', {
      ...form,
      [field]: value,
    })
    expect([status, body.field]).toEqual([400, field])
  })

  it('answers alike for a verified address, which gets a notice and never a code', async () => {
    const client = await box.play('clients', {})
    const [known, unknown] = [
      await register(client.email),
      await register(newAddress()),
    ]
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body])
    await box.api.post('/auth/resend-code', { email: client.email })
    expect(
      (await mailTo(client.email)).map(mail => [mail.subject, mail.code])
    ).toEqual([
      ['Účet u nás už máte', null],
      ['Účet u nás už máte', null],
    ])
    expect(await login(client.email, PASSWORD)).toBe(401)
  })

  it('ties a code to one attempt and its password', async () => {
    const [email, attemptId] = [newAddress(), randomUUID()]
    const mine = await register(email, { attemptId })
    const other = await register(email, { password: 'second password' })
    expect((await verify(email, other.code, { attemptId })).status).toBe(400)
    expect((await verify(email, mine.code, { attemptId })).status).toBe(200)
    expect((await verify(email, other.code)).status).toBe(400)
    expect(await login(email, 'second password')).toBe(401)
    expect(await login(email, PASSWORD)).toBe(200)
  })

  it('gives a code five tries and ten minutes, and a resent one replaces it', async () => {
    const email = newAddress()
    const resend = async () => {
      await box.api.post('/auth/resend-code', { email })
      return (await mailTo(email))[0].code
    }
    const { code } = await register(email)
    for (let i = 0; i < 5; i++) await verify(email, '000000')
    expect((await verify(email, code)).body.code).toBe('invalid_code')
    const late = await resend()
    await box.play('advance', { minutes: 10 })
    expect((await verify(email, late)).status).toBe(400)
    const fresh = await resend()
    for (const old of [code, late, '000000', '000000'])
      expect((await verify(email, old)).status).toBe(400)
    expect((await verify(email, fresh)).status).toBe(200)
  })
})

describe('a forgotten password', () => {
  const forgot = email => box.api.post('/auth/forgot-password', { email })
  const reset = async (link, newPassword) =>
    (
      await box.api.post('/auth/reset-password', {
        token: link.split('#token=')[1],
        newPassword,
      })
    ).status

  it('is reset by a single-use link, which ends all sign-ins and lifts the lock', async () => {
    const { email, password } = await box.play('clients', {})
    const { body: tokens } = await box.api.post('/auth/login', {
      email,
      password,
    })
    for (let i = 0; i < 5; i++) await login(email, 'wrong')
    await forgot(email)
    await forgot(email)
    const [{ link }, older] = await mailTo(email)
    expect(await reset(link, 'a new password')).toBe(204)
    expect(await reset(link, 'another password')).toBe(400)
    expect(await reset(older.link, 'another password')).toBe(400)
    expect((await box.caller(tokens.accessToken).get('/me')).status).toBe(401)
    expect((await box.api.post('/auth/refresh', tokens)).status).toBe(401)
    expect(await login(email, 'a new password')).toBe(200)
    expect((await mailTo(email))[0].subject).toBe('Vaše heslo se změnilo')
  })

  it('has a link that lasts an hour', async () => {
    const { email } = await box.play('clients', {})
    await forgot(email)
    await box.play('advance', { minutes: 60 })
    expect(await reset((await mailTo(email))[0].link, 'a new password')).toBe(
      400
    )
  })

  it('answers alike for known and unknown addresses, up to and past ten mails an hour', async () => {
    for (const email of [(await box.play('clients', {})).email, newAddress()]) {
      const statuses = []
      for (let i = 0; i < 11; i++) statuses.push((await forgot(email)).status)
      expect(statuses).toEqual([...Array(10).fill(202), 429])
    }
  })
})

it('keeps passwords, codes, tokens and identity numbers out of the log', async () => {
  const email = newAddress()
  const { code } = await register(email)
  const { body } = await verify(email, code)
  await box
    .caller(body.accessToken)
    .post('/identity', { birthNumber: '905101/0012', idDocNumber: 'AB1234567' })
  await box.api.post('/auth/refresh', body)
  const log = logged.join('')
  expect(log).toContain('/api/auth/verify-code')
  for (const secret of [
    PASSWORD,
    `"${code}"`,
    body.accessToken,
    body.refreshToken,
    '905101/0012',
    'AB1234567',
  ])
    expect(log).not.toContain(secret)
})

it('clears what has expired', async () => {
  const client = await box.client()
  await client.confirmed()
  await register(newAddress())
  await box.api.post('/auth/forgot-password', client)
  await box.advance(2)
  for (const table of [
    'confirmations',
    'registrations',
    'passwordResets',
    'tallies',
  ] as const)
    expect(await box.ctx.db.selectFrom(table).selectAll().execute()).toEqual([])
})
