import { once } from 'node:events'
import { readFile, writeFile } from 'node:fs/promises'
import { Agent, request } from 'node:http'
import { join } from 'node:path'

import { QUESTIONS } from '@autoinvest/core/advice/questionnaire'
import { URI } from 'otpauth'
import pg from 'pg'
import { PgBoss } from 'pg-boss'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'

import { gpc, OWN_IBAN } from './bank-files.ts'
import { deploy, eventually } from './deployment.ts'
import { MONDAY, startSandbox } from './sandbox.ts'

const [SHARES, BONDS] = ['IE00B4L5Y983', 'IE00BDBRDM35']
const SAVER = {
  email: 'jana@example.com',
  password: 'a long walk by the Vltava',
  phone: '+420601123456',
}
const IDENTITY = {
  fullName: 'Jana Nováková',
  birthNumber: '7360285163',
  address: 'Dlouhá 12, 110 00 Praha 1',
  idDocNumber: '203456789',
  iban: 'CZ5508000000001234567899',
}

let site: Awaited<ReturnType<typeof deploy>>
let colleague
let saver, staff, goal
/** All that must never be found in a log. */
const secrets = [
  SAVER.password,
  SAVER.email,
  IDENTITY.birthNumber,
  IDENTITY.idDocNumber,
  IDENTITY.iban,
]

beforeAll(async () => void (site = await deploy(MONDAY)))
afterAll(() => site?.stop())

/** A caller that gives the reply's body, and fails the test on a refusal. */
function actor(token?: string) {
  if (token) secrets.push(token)
  return async (route: string, payload?, headers?) => {
    const { status, body } = await site.caller(token)(route, payload, headers)
    expect(status, `${route}: ${JSON.stringify(body)}`).toBeLessThan(300)
    return body
  }
}
const anyone = actor()

async function staffSignsIn() {
  const code = colleague.totp.generate({ timestamp: site.now() })
  const body = { email: 'petr@example.com', password: colleague.password, code }
  staff = actor((await anyone('POST /staff/auth/login', body)).accessToken)
}

async function moveTo(instant: string) {
  await site.moveTo(instant)
  await staffSignsIn()
  saver = actor((await anyone('POST /auth/login', SAVER)).accessToken)
}

const upload = (kind: string, ...lines: string[]) =>
  staff(`POST /staff/imports/${kind}`, Buffer.from(lines.join('\n')))

async function importDay(date: string, sharesClose: number) {
  await upload('rates', 'date,base,quote,rate', `${date},EUR,CZK,25.00`)
  await upload(
    'prices',
    'date,isin,close,currency',
    `${date},${SHARES},${sharesClose},EUR`,
    `${date},${BONDS},5,EUR`
  )
}

/** Imports the day's prices in the evening, and lets the worker run the day. */
async function closeDay(date: string, sharesClose: number) {
  await moveTo(`${date}T19:05:00Z`)
  await importDay(date, sharesClose)
  // What its schedule would do within a minute.
  const options = { supervise: false, schedule: false }
  const boss = new PgBoss({ connectionString: site.postgres.url, ...options })
  await (await boss.start()).send('daily-run')
  await boss.stop()
  await eventually(async () =>
    expect((await staff('GET /staff/today')).lastRun).toMatchObject({
      date,
      finishedAt: expect.any(String),
    })
  )
}

async function query(url: string, text: string) {
  const client = await new pg.Client(url).connect()
  return (await client.query(text).finally(() => client.end())).rows
}

describe('a saver and a dealer in production', () => {
  it('sets up staff from the command line, and the market from files', async () => {
    const { stdout } = await site.run(['staff', 'add', 'Petr@example.com'])
    colleague = {
      password: /Password: (.+)/.exec(stdout)[1],
      totp: URI.parse(/otpauth:.+/.exec(stdout)[0]),
    }
    secrets.push(colleague.password, colleague.totp.secret.base32)
    await staffSignsIn()
    await upload(
      'funds',
      'isin,ticker,name,currency,ter,assetClass,exposure,sustainable',
      `${SHARES},EUNL,World shares,EUR,0.002,equity,world,false`,
      `${BONDS},EUNA,World bonds,EUR,0.001,bond,bonds,false`
    )
    await importDay('2026-12-30', 100)
    await upload(
      'models',
      'family,riskLevel,isin,weight',
      ...[1, 2, 3, 4, 5].flatMap(level =>
        [SHARES, BONDS].map(isin => `classic,${level},${isin},0.5`)
      )
    )
  })

  it('registers her with the mailed code, and staff approve her', async () => {
    await anyone('POST /auth/register', SAVER)
    const [code] = await eventually(() => site.inbox[0].text.match(/\d{6}/))
    const tokens = await anyone('POST /auth/verify-code', { ...SAVER, code })
    secrets.push(tokens.refreshToken)
    saver = actor(tokens.accessToken)
    await saver('POST /identity', IDENTITY)
    await saver('POST /questionnaire', {
      answers: QUESTIONS.map((_, index) => ({
        questionId: index + 1,
        answer: 2,
      })),
      confirmContradictions: true,
    })
    const { id } = await saver('GET /me')
    await staff(`GET /staff/clients?q=${SAVER.email}`)
    expect(await staff(`GET /staff/clients/${id}`)).toMatchObject({ id })
    await staff(`POST /staff/identities/${id}/approve`, {})
  })

  it('funds her goal from a statement, and the worker invests it', async () => {
    goal = await saver('POST /goals', { name: 'Střecha', type: 'other' })
    const transfers = [{ amount: 100_000_00, symbol: goal.variableSymbol }]
    await upload('bank', gpc(transfers, { iban: OWN_IBAN }))
    await closeDay('2027-01-04', 100)
    const { holdings } = await saver(`GET /goals/${goal.id}`)
    expect(
      Object.fromEntries(holdings.map(it => [it.isin, +it.units]))
    ).toEqual({ [SHARES]: 20, [BONDS]: 400 })
  })

  it('pays out all of it, to her account', async () => {
    const { confirmation } = await saver('POST /auth/confirm', SAVER)
    secrets.push(confirmation)
    const { id } = await saver(
      'POST /withdrawals',
      { goalId: goal.id, all: true },
      { 'x-confirmation': confirmation }
    )
    await closeDay('2027-01-05', 110)
    await staff(`POST /staff/withdrawals/${id}/approve`, {})
    const file = await staff('POST /staff/payment-files', {})
    const content = await staff(`GET /staff/payment-files/${file.id}/content`)
    // 55,000 of shares and 50,000 of bonds, less one day's fee on 100,000.
    expect(content).toContain('<InstdAmt Ccy="CZK">104997.29</InstdAmt>')
    expect(content).toContain(`<IBAN>${IDENTITY.iban}</IBAN>`)
    await staff(`POST /staff/payment-files/${file.id}/paid`, {})
    expect((await saver(`GET /goals/${goal.id}`)).status).toBe('closed')
  })

  it('has audited each staff action and the look at her identity', async () => {
    const { items } = await staff('GET /staff/audit?limit=200')
    const actions = items.map(entry => entry.action).join()
    for (const action of [
      /identity.viewed/,
      /identity.approve/,
      /import/,
      /withdrawal.approve/,
      /payment_file/,
    ])
      expect(actions).toMatch(action)
  })
})

describe('production is the default, and has no stand-ins', () => {
  it('answers 404 on every sandbox route, and refuses the fixed token', async () => {
    const box = await startSandbox({
      databaseUrl: await site.postgres.createDatabase('sandbox'),
    })
    const { paths } = (await box.api.get('/openapi.json')).body
    await box.close()
    const routes = Object.keys(paths)
      .filter(path => path.startsWith('/api/sandbox'))
      .flatMap(path =>
        Object.keys(paths[path]).map(
          method => `${method.toUpperCase()} ${path.slice('/api'.length)}`
        )
      )
    expect(routes).toContain('POST /sandbox/staff')
    for (const route of routes)
      expect((await site.caller()(route)).status, route).toBe(404)
    expect((await site.caller('stand-in')('GET /goals')).status).toBe(401)
  })

  it("opens neither mode's database in the other", async () => {
    const DATABASE_URL = site.postgres.url.replace(/postgres$/, 'sandbox')
    const [serve, sandbox] = await Promise.all([
      site.run(['serve'], { DATABASE_URL }),
      site.run(['sandbox', '--port', '0', '--market', 'flat']),
    ])
    expect(serve.stderr).toContain('This is a sandbox database')
    expect(sandbox.stderr).toContain('This is a production database')
  })

  it('backs up no sandbox by accident, takes no empty database for its own, and tries nothing out on production', async () => {
    const file = join(site.folder, 'wrong')
    const DATABASE_URL = await site.postgres.createDatabase('empty')
    const verified = await site.run(['verify'], { DATABASE_URL })
    expect(verified).toMatchObject({ code: 1, stdout: '' })
    expect(verified.stderr).toContain('nothing of ours')
    const [sandbox, empty, trial] = await Promise.all([
      site.run(['backup', file], {
        DATABASE_URL: site.postgres.url.replace(/postgres$/, 'sandbox'),
      }),
      site.run(['backup', file], { DATABASE_URL }),
      site.run(['staff', 'add', 'trial@example.com', '--sandbox']),
    ])
    expect(sandbox.stderr).toContain('This is a sandbox, not production')
    expect(empty.stderr).toContain('nothing of ours')
    expect(trial.stderr).toContain('does not name a sandbox')
    expect([sandbox.code, empty.code, trial.code]).toEqual([1, 1, 1])
  })

  it('offers no card or pay-later without a checkout', async () => {
    const { id } = await saver('POST /goals', { name: 'Kolo', type: 'other' })
    const pay = method =>
      saver('POST /payments', { goalId: id, method, amountCzk: 500 })
    await pay('bank_order')
    for (const method of ['card', 'pay_later'])
      await expect(pay(method)).rejects.toThrow('method_not_offered')
  })

  it('refuses to start without its settings', async () => {
    const { code, stderr } = await site.run(['worker'], {
      TOKEN_KEY: '',
      SMTP_URL: '',
    })
    expect(code).toBe(1)
    expect(stderr).toMatch(/TOKEN_KEY is not set[^]+SMTP_URL is not set/)
  })
})

describe('operating it', () => {
  it("refuses to start with another database's keys", async () => {
    const DATA_KEYS = `other:${site.env.TOKEN_KEY}`
    const { stderr } = await site.run(['worker'], { DATA_KEYS })
    expect(stderr).toContain('DATA_KEYS lacks the key')
  })

  it('serves metrics on their own port only', async () => {
    const read = async origin => (await fetch(`${origin}/metrics`)).text()
    const metrics = await read(site.addresses.metrics)
    expect(metrics).toContain('autoinvest_halted 0')
    expect(metrics).toMatch(/autoinvest_request_seconds_count.*route="\/api\//)
    expect(await read(site.addresses.api)).not.toContain('autoinvest_halted')
  })

  it('restores a backup halted, whole or not at all, and moves it to a new key', async () => {
    const file = join(site.folder, 'backup')
    expect((await site.run(['backup', file])).stderr).toMatch(
      /^Database: production \(PostgreSQL, postgres at 127.0.0.1:\d+\)\n$/
    )
    const DATABASE_URL = await site.postgres.createDatabase('restored')
    const run = (args, changes = {}) =>
      site.run(args, { DATABASE_URL, ...changes })
    await writeFile(`${file}.cut`, (await readFile(file)).subarray(0, -2000))
    expect((await run(['restore', `${file}.cut`])).code).toBe(1)
    expect((await site.run(['restore', file])).stderr).toContain('has tables')
    expect(await run(['restore', file])).toMatchObject({ code: 0 })
    expect(
      await query(
        DATABASE_URL,
        `select value from settings where key = 'halted'`
      )
    ).toEqual([{ value: true }])
    const ledger = 'select * from ledger order by id'
    expect(await query(DATABASE_URL, ledger)).toEqual(
      await query(site.postgres.url, ledger)
    )
    expect((await run(['verify'])).code).toBe(0)

    const fresh = `fresh:${Buffer.alloc(32, 9).toString('base64url')}`
    await run(['keys', 'rotate'], {
      DATA_KEYS: `${fresh},${site.env.DATA_KEYS}`,
    })
    const sealed = await query(
      DATABASE_URL,
      'select birth_number as text from kyc_profiles union all select totp_secret from staff'
    )
    expect(sealed.map(({ text }) => text.split(':')[0])).toEqual([
      'fresh',
      'fresh',
    ])
  })

  it('limits sign-in attempts across both processes', async () => {
    await site.moveTo('2027-01-06T09:00:00Z')
    const replies = await Promise.all(
      Array.from({ length: 70 }, () => site.caller()('POST /auth/login', {}))
    )
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(10)
  })

  it('answers the request in flight and stops, having logged JSON with no secret in it', async () => {
    const slow = request(`${site.addresses.api}/api/auth/logout`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
      agent: new Agent({ keepAlive: true }),
    })
    await once(slow, 'continue')
    for (const { child } of site.processes) child.kill('SIGTERM')
    await eventually(() =>
      expect(site.processes[0].said.stderr).toContain('stopping')
    )
    const [reply] = await once(slow.end('{}'), 'response')
    expect(reply.resume().statusCode).toBe(204)
    const ends = await Promise.all(site.processes.map(({ ended }) => ended))
    expect(ends.map(({ code }) => code)).toEqual([0, 0, 0])
    const log = ends.map(({ stderr }) => stderr).join('')
    const lines = log
      .trim()
      .split('\n')
      .map(line => JSON.parse(line))
    expect(
      lines.filter(({ level }) => level !== 'info' && level !== 'warn')
    ).toEqual([])
    expect(lines).toContainEqual(
      expect.objectContaining({ route: '/api/staff/clients', status: 200 })
    )
    for (const secret of [...secrets, site.env.TOKEN_KEY, site.env.DATA_KEYS])
      expect(log).not.toContain(secret)
  })
})
