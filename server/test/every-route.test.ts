import { STAFF_ROLES } from '@autoinvest/contract/staff-roles'
import { QUESTIONS } from '@autoinvest/core/advice/questionnaire'
import { sql } from 'kysely'
import { beforeAll, describe, expect, it } from 'vitest'

import { createLogger } from '../src/cli/logger.ts'
import {
  BAD_VALUES,
  fieldsOf,
  type Operation,
  operationsOf,
  type Parts,
  SOME_ID,
  urlOf,
  validParts,
  withField,
} from './operations.ts'
import { useSandbox } from './sandbox.ts'

const IDENTITY = {
  fullName: 'Jana Nováková',
  birthNumber: '7360285163',
  address: 'Dlouhá 12, 110 00 Praha 1',
  idDocNumber: '203456789',
  iban: 'CZ5508000000001234567899',
}
const TAKE_TWO =
  /^(payment_file\.(created|released)|iban\.approved|transfer\.(credited|booked|repaid|dismissed|settled)|difference\.|debt\.|price\.(confirm|correct|split)|correction\.(close|rate|split)|fund\.(merger|closure)|payout\.(forced|redirected)|model\.publish|fee\.|interest\.)/
const NEW_PASSWORD = 'a long walk by the Vltava'

const logged: string[] = []
const box = useSandbox({
  now: '2027-01-28T08:00:00Z',
  log: createLogger('debug', { write: line => void logged.push(line) }),
})
let operations: Operation[]
let saver, stranger, staff, staffIds, specialCallers, isin, assumptions

/** A client with one of everything that has an id, by the path that takes it. */
async function settledClient(name: string) {
  const client = await box.client()
  const make = async (path, body) =>
    (await client.post(path, body, await client.confirmed())).body
  const goal = await make('/goals', { name, type: 'other' })
  const [goalId, { variableSymbol }] = [goal.id, goal]
  await box.play('transfers', { variableSymbol, amountCzk: 50_000 })
  const money = { goalId, amountCzk: 500 }
  const monthly = { frequency: 'monthly', dayOfPeriod: 20 }
  const ids = {
    goals: goalId,
    emptyGoal: (await make('/goals', { name: 'Kolo', type: 'other' })).id,
    payments: (await make('/payments', { ...money, method: 'bank_order' })).id,
    withdrawals: (await make('/withdrawals', money)).id,
    devices: (await make('/auth/devices', {})).id,
    'recurring-plans': (
      await make('/recurring-plans', {
        ...money,
        ...monthly,
        method: 'standing_order',
      })
    ).id,
  }
  return { ...client, name, variableSymbol, ids }
}

const firstOf = async (who, path) => (await who.get(path)).body.items[0]

beforeAll(async () => {
  operations = operationsOf((await box.api.get('/openapi.json')).body)
  staff = await box.staff()
  saver = await settledClient('Střecha')
  stranger = await settledClient('Tajný cíl')
  const waiting = await box.client({ kycStatus: 'pending_review' })
  await box.play('transfers', { variableSymbol: '42', amountCzk: 700 })
  await box.advance(9)
  for (const client of [saver, stranger])
    for (const list of ['transactions', 'statements', 'notices'])
      client.ids[list] = (await firstOf(client, `/${list}`)).id
  specialCallers = {
    'POST /identity': await box.client({ kycStatus: 'none' }),
    'PUT /bank-account': await box.client(),
  }
  for (const client of [saver, ...Object.values(specialCallers)])
    client.confirmation = await client.confirmed()
  ;({ assumptions } = (await staff.get('/staff/settings')).body)
  staffIds = {
    clients: saver.id,
    identities: waiting.id,
    transfers: (await firstOf(staff, '/staff/transfers')).id,
  }
  isin = (await saver.get(`/goals/${saver.ids.goals}`)).body.holdings[0].isin
  // The embedded database has one connection, so services join `send`'s transaction.
  Object.defineProperty(box.ctx.db, 'isTransaction', { value: true })
})

/** Valid values, with the ids of what `owner` has. */
function partsFor(operation: Operation, owner = saver): Parts {
  const kind = /([\w-]+)\/{id}/.exec(operation.path)?.[1]
  return validParts(operation, {
    ...IDENTITY,
    ...assumptions,
    always: {
      goalId: owner.ids.goals,
      amountCzk: 100,
      password: saver.password,
    },
    id: staffIds[kind] ?? owner.ids[kind] ?? SOME_ID,
    throughId: owner.ids.notices,
    originalId: SOME_ID,
    fromGoalId: owner.ids.goals,
    toGoalId: saver.ids.emptyGoal,
    parts: [{ goalId: owner.ids.goals, share: 1 }],
    monthlyCzk: 1000,
    variableSymbol: saver.variableSymbol,
    isin,
    email: saver.email,
    phone: '+420601123456',
    currentPassword: saver.password,
    newPassword: NEW_PASSWORD,
    code: operation.path.includes('{code}') ? isin : '123456',
    ...{ token: 'unknown', message: 'unsigned', q: 'jana' },
    ...{ name: 'Kolo', reason: 'A reason', year: 2027, date: '2027-02-05' },
    ...{ validFrom: '2027-06-01', rate: '0.01', driftThreshold: '0.05' },
    weights: [{ isin, percent: '100' }],
    answers: QUESTIONS.map((_, index) => ({
      questionId: index + 1,
      answer: 2,
    })),
  })
}

const callerFor = ({ name, guard }: Operation) =>
  specialCallers[name] ?? { client: saver, staff }[guard] ?? box.api

let cases = 0
const unaudited = new Set<string>()
const undeclared = new Set<string>()
const auditedAfter = async (id: bigint) =>
  (
    await sql`select action from audit_trail where id > ${id}`.execute(
      box.ctx.db
    )
  ).rows.map(row => row.action)
const lastAudited = async () =>
  (await sql`select max(id) from audit_trail`.execute(box.ctx.db)).rows[0].max

/** Undoes each request, so that none is refused because of an earlier one. */
async function send(
  operation: Operation,
  parts: Parts,
  who = callerFor(operation),
  headers = {}
) {
  cases++
  // The export spends a confirmation.
  const writes = operation.method !== 'get' || operation.path === '/me/export'
  const byStaff = operation.guard === 'staff'
  const audited = byStaff && (await lastAudited())
  if (writes) await sql`begin`.execute(box.ctx.db)
  const reply = await who[operation.method](
    urlOf(operation, parts),
    Buffer.isBuffer(parts.body) ? parts.body : JSON.stringify(parts.body),
    { 'content-type': 'application/json', ...who.confirmation, ...headers }
  )
  if (byStaff && reply.status < 300) {
    const actions = await auditedAfter(audited)
    if (writes && actions.length === 0) unaudited.add(operation.name)
    for (const action of actions)
      if (!operation.audits?.includes(action))
        undeclared.add(`${operation.name}: ${action}`)
  }
  if (writes) await sql`rollback`.execute(box.ctx.db)
  if (writes && reply.status < 300) box.ctx.memory.clear()
  return reply
}

/** Runs `check` on each route, and expects that it reports nothing. */
async function sweep(routes: Operation[], check) {
  const faults = []
  expect(routes.length).toBeGreaterThan(0)
  for (const operation of routes)
    await check(operation, fault => faults.push(`${operation.name}: ${fault}`))
  expect(faults).toEqual([])
}

const guarded = (guard: string) => operations.filter(it => it.guard === guard)

describe('every route', () => {
  it('needs a token, unless it is on this list', async () => {
    const open = operations.filter(
      ({ guard, path }) => !guard && !path.startsWith('/sandbox')
    )
    expect(open.map(({ path }) => path).sort()).toEqual([
      '/about',
      ...[
        'forgot-password',
        'login',
        'logout',
        'passkeys/challenge',
        'passkeys/login',
        'refresh',
        'register',
        'resend-code',
        'reset-password',
        'verify-code',
      ].map(name => `/auth/${name}`),
      '/documents/{id}/file',
      ...['/fees', '/health', '/live', '/payments/callback/{method}'],
      ...['login', 'logout', 'refresh'].map(name => `/staff/auth/${name}`),
    ])
    await sweep(
      [...guarded('client'), ...guarded('staff')],
      async (operation, report) => {
        for (const who of [box.api, box.caller('stand-in')]) {
          const { status } = await send(operation, partsFor(operation), who)
          if (status !== 401) report(status)
        }
      }
    )
  })

  it("opens no staff route to a client's token, nor a client's to staff's", async () => {
    const forStaff = operations.filter(({ path }) =>
      /^\/staff\/(?!auth\/log)/.test(path)
    )
    await sweep(
      [...forStaff, ...guarded('client')],
      async (operation, report) => {
        const who = operation.guard === 'client' ? staff : saver
        const { status } = await send(operation, partsFor(operation), who)
        if (status !== 401) report(status)
      }
    )
  })

  it("answers for another client's id as for one that does not exist", async () => {
    const ids = Object.values(stranger.ids)
    const nobody = {
      ids: Object.fromEntries(
        Object.keys(stranger.ids).map(key => [key, SOME_ID])
      ),
    }
    const takingIds = guarded('client').filter(operation =>
      ids.some(id => JSON.stringify(partsFor(operation, stranger)).includes(id))
    )
    await sweep(takingIds, async (operation, report) => {
      const parts = partsFor(operation, stranger)
      const reply = await send(operation, parts)
      const unknown = await send(operation, partsFor(operation, nobody))
      if (reply.status !== unknown.status || !reply.raw.equals(unknown.raw))
        report(reply.raw)
      if (operation.path.includes('{id}') && reply.status !== 404)
        report(reply.status)
      // The same request works for its owner, so the refusal was for the id.
      if (
        operation.method === 'get' &&
        (await send(operation, parts, stranger)).status !== 200
      )
        report('refused to its owner')
    })
    // The one route that answers alike whether or not it found the id.
    await saver.post('/notices/read', { throughId: stranger.ids.notices })
    expect((await firstOf(stranger, '/notices')).read).toBe(false)
  })

  it("shows nothing of another client's in a list", async () => {
    const marks = [
      stranger.id,
      stranger.email,
      stranger.name,
      stranger.variableSymbol,
      ...Object.values(stranger.ids),
    ]
    await sweep(
      guarded('client').filter(it => it.method === 'get'),
      async (operation, report) => {
        const parts = partsFor(operation)
        const { raw } = await send(operation, { ...parts, query: {} })
        for (const mark of marks) if (raw.includes(mark)) report(mark)
      }
    )
  })

  it('refuses an oversized or unreadable body', async () => {
    const bodies = [
      [`"${'x'.repeat(70_000)}"`, 413],
      ['{"unfinished": ', 400],
      [`${'['.repeat(20_000)}${']'.repeat(20_000)}`, 400],
      ['{"__proto__": {"admin": true}}', 400],
    ]
    await sweep(
      operations.filter(it => it.schemas.body),
      async (operation, report) => {
        for (const [text, wanted] of bodies) {
          const { status } = await send(operation, {
            ...partsFor(operation),
            body: Buffer.from(text),
          })
          if (status !== wanted) report(`${status} for ${text.slice(0, 15)}`)
        }
      }
    )
    const upload = await staff.post('/staff/imports/prices', 'x', {
      'content-type': 'text/csv',
      'content-length': String(2 ** 30),
    })
    expect(upload.status).toBe(413)
  })

  it.each(['client', 'staff', 'nobody'])(
    'takes wrong types, huge numbers and odd text in any field without a 500, as %s',
    async who => {
      // Moving the sandbox's clock is slow by design, and has tests of its own.
      const routes = operations.filter(
        ({ guard, path }) =>
          (guard || 'nobody') === who && path !== '/sandbox/advance'
      )
      await sweep(routes, async (operation, report) => {
        const valid = partsFor(operation)
        const fields = fieldsOf(operation)
        if (operation.method !== 'get') fields.push(['body'])
        for (const field of fields) {
          for (const value of BAD_VALUES) {
            const { status, body } = await send(
              operation,
              withField(valid, field, value)
            )
            if (status >= 500 || (status >= 400 && !body.message))
              report(
                `${status} for ${field.join('.')} = ${JSON.stringify(value).slice(0, 40)}`
              )
          }
        }
        for (const header of [
          'idempotency-key',
          'x-confirmation',
          'cookie',
          'accept-language',
          'content-type',
        ]) {
          const { status } = await send(operation, valid, undefined, {
            [header]: `%;="${'é'.repeat(300)}`,
          })
          if (status >= 500) report(`${status} for ${header}`)
        }
      })
    }
  )

  it('has audited every change that staff made', () => {
    expect([...unaudited]).toEqual(['POST /staff/models/dry-run'])
    expect([...undeclared]).toEqual([])
  })

  it('declares, if it is for staff, who may and what is audited', () =>
    sweep(guarded('staff'), ({ method, path, roles, audits }, report) => {
      if (!roles) return report('declares nothing')
      if (method === 'get') return
      if (roles.includes('auditor')) report('lets an auditor write')
      if (audits.length === 0 && !path.endsWith('/preview'))
        report('audits nothing')
    }))

  it('takes two people wherever its audit entry is one of these', () =>
    sweep(guarded('staff'), ({ name, audits, takesTwo }, report) => {
      // Where there is a colleague, an import keeps even a first model as a draft.
      if (takesTwo || name === 'POST /staff/imports/{kind}') return
      for (const action of audits) if (TAKE_TWO.test(action)) report(action)
    }))

  it('is open to the roles that it declares, and to no other', async () => {
    for (const role of STAFF_ROLES) {
      const member = await box.staff(role)
      await sweep(guarded('staff'), async (operation, report) => {
        const { status, body } = await send(
          operation,
          partsFor(operation),
          member
        )
        const may = role === 'admin' || operation.roles.includes(role)
        if (may === (body?.code === 'wrong_role') || status >= 500)
          report(`${status} for ${role}`)
      })
    }
  })

  it('has logged no secret, identity number or query string', () => {
    const log = logged.join('')
    expect(logged.length).toBeGreaterThan(cases / 2)
    const { birthNumber, idDocNumber, iban } = IDENTITY
    for (const secret of [
      birthNumber,
      idDocNumber,
      iban,
      saver.password,
      NEW_PASSWORD,
      saver.email,
      saver.token,
      staff.token,
      'q=',
      'goalId=',
    ])
      expect(log.includes(secret), secret).toBe(false)
  })
})
