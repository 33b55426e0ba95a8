import { sql } from 'kysely'
import { afterEach, describe, expect, it, vi } from 'vitest'

import { useSandbox } from '../../../../test/sandbox.ts'
import { addStaff, removeStaff, resealStaff } from './accounts.ts'
import { signIn } from './sessions.ts'

const box = useSandbox()
afterEach(() => vi.restoreAllMocks())

let made = 0
async function colleague() {
  const email = `colleague-${++made}@example.com`
  const { password, totp } = await addStaff(box.ctx, email)
  const login = (changes = {}) =>
    box.api.post('/staff/auth/login', {
      email,
      password,
      code: totp.generate(),
      ...changes,
    })
  return { email, password, totp, login }
}

const opens = async token =>
  (await box.caller(token).get('/staff/queues')).status === 200
const cookieOf = reply => ({
  cookie: reply.headers['set-cookie'].split(';')[0],
})

describe('staff accounts have no default password and use TOTP', () => {
  it('gives each account its own secrets, and stores neither in the clear', async () => {
    const [one, two] = [await colleague(), await colleague()]
    expect(one.password).not.toBe(two.password)
    const stored = JSON.stringify(
      await box.ctx.db.selectFrom('staff').selectAll().execute()
    )
    expect(stored).not.toContain(one.password)
    expect(stored).not.toContain(one.totp.secret.base32)
    await expect(addStaff(box.ctx, one.email)).rejects.toThrow('has an account')
  })

  it('needs both the password and the code, and does not say which was wrong', async () => {
    const { email, totp, login } = await colleague()
    const old = totp.generate({ timestamp: Date.now() - 120_000 })
    const refusals = [
      await login({ password: 'wrong' }),
      await login({ code: old }),
      await login({ email: 'nobody@example.com' }),
    ]
    for (const { status, body } of refusals)
      expect([status, body]).toEqual([401, refusals[0].body])
    const { body } = await login({
      email: ` ${email.toUpperCase()}`,
      code: totp.generate().replace(/^.../, '$& '),
    })
    expect(await opens(body.accessToken)).toBe(true)
  })

  it('takes a code once, even from two requests at a time', async () => {
    const { totp, login } = await colleague()
    const code = totp.generate()
    const replies = await Promise.all([login({ code }), login({ code })])
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 401])
    const next = totp.generate({ timestamp: Date.now() + 30_000 })
    expect((await login({ code: next })).status).toBe(200)
  })

  it('locks for 15 minutes after five failures', async () => {
    const { login } = await colleague()
    for (let tries = 0; tries < 5; tries++) await login({ password: 'wrong' })
    const locked = await login()
    expect(locked.status).toBe(423)
    expect(Number(locked.headers['retry-after'])).toBeGreaterThan(840)
    await box.play('advance', { minutes: 15 })
    expect((await login()).status).toBe(200)
  })

  it('shuts a removed account out at once, also after it is added again', async () => {
    const { email, login } = await colleague()
    const { accessToken } = (await login()).body
    await removeStaff(box.ctx, email)
    expect(await opens(accessToken)).toBe(false)
    await addStaff(box.ctx, email)
    expect(await opens(accessToken)).toBe(false)
    expect((await login()).status).toBe(401)
  })
})

describe('a staff session', () => {
  it('is renewed by an HttpOnly cookie until she signs out', async () => {
    const reply = await (await colleague()).login()
    expect(reply.headers['set-cookie']).toMatch(/HttpOnly; SameSite=Strict/)
    const call = path =>
      box.api.post(`/staff/auth/${path}`, {}, cookieOf(reply))
    const { accessToken } = (await call('refresh')).body
    expect(await opens(accessToken)).toBe(true)
    await call('logout')
    expect(await opens(accessToken)).toBe(false)
    expect((await call('refresh')).status).toBe(401)
  })

  it('ends after ten hours', async () => {
    const reply = await (await colleague()).login()
    vi.spyOn(box.clock, 'real').mockReturnValue(
      new Date(Date.now() + 601 * 60_000)
    )
    const late = await box.api.post('/staff/auth/refresh', {}, cookieOf(reply))
    expect(late.status).toBe(401)
  })
})

describe('the audit trail', () => {
  it('lists who did what, newest first, by page and by search', async () => {
    const { email, login } = await colleague()
    await login({ password: 'wrong' })
    const staff = box.caller((await login()).body.accessToken)
    const path = `/staff/audit?limit=2&q=${email.toUpperCase()}`
    const first = (await staff.get(path)).body
    const rest = (await staff.get(`${path}&cursor=${first.nextCursor}`)).body
    expect(
      [...first.items, ...rest.items].map(it => [it.action, it.staffEmail])
    ).toEqual([
      ['staff.sign_in', email],
      ['staff.sign_in_refused', email],
      ['staff.add', null],
    ])
    expect(rest.nextCursor).toBeNull()
  })

  it("says whom an entry is about, and finds it by her address or the action's name", async () => {
    const [client, staff] = [await box.client(), await box.staff()]
    await staff.get(`/staff/clients/${client.id}`)
    for (const q of [client.email, 'ZOBRAZENI%20klienta', 'client%20viewed'])
      expect((await staff.get(`/staff/audit?q=${q}`)).body.items).toMatchObject(
        [
          {
            action: 'identity.viewed',
            about: { name: `Zkušební Klient, ${client.email}` },
          },
        ]
      )
  })

  it.each([
    `update audit_trail set action = 'none'`,
    'delete from audit_trail',
    'truncate audit_trail',
    'delete from audit_links',
  ])('is append-only: %s', async statement => {
    await expect(sql.raw(statement).execute(box.ctx.db)).rejects.toThrow(
      'append-only'
    )
  })
})

it('keeps authenticators working under a new key alone', async () => {
  const { email, password, totp } = await colleague()
  const { keys } = box.ctx.config
  const fresh: [string, Uint8Array] = ['new', new Uint8Array(32).fill(7)]
  const withKeys = (...data) => ({
    ...box.ctx,
    config: { ...box.ctx.config, keys: { ...keys, data: new Map(data) } },
  })
  await resealStaff(withKeys(fresh, ...keys.data))
  const code = totp.generate()
  const session = await signIn(withKeys(fresh), { email, password, code })
  expect(session.email).toBe(email)
})
