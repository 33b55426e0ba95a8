import { parse } from 'csv-parse/sync'
import { strFromU8, unzipSync } from 'fflate'
import { beforeAll, expect, it } from 'vitest'

import { pagesOf } from '../../../../test/activity.ts'
import { saverWithGoal } from '../../../../test/back-office.ts'
import { reconciler } from '../../../../test/bank-account.ts'
import { operationsOf } from '../../../../test/operations.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { today } from '../../../context.ts'
import { queueMail, readMail } from '../../messages/mail/outbox.ts'

const SECRET = 'Zzsecret'
const FOR_HER = 'Zzforher'

/** Their fields say that the client reads them. */
const TOLD_TO_CLIENT = [
  '/staff/identities/{id}/reject',
  '/staff/iban-changes/{id}/reject',
  '/staff/detail-changes/{id}/reject',
  '/staff/withdrawals/{id}/reject',
]

const box = useSandbox({ now: '2027-01-25T08:00:00Z' })
const planted = new Set<string>()
let saver, staff, operations

async function plant(route: string, id = '', body = {}, who = staff) {
  const { method } = operations.find(
    each => each.path === route && each.schemas.body
  )
  const reply = await who[method](route.replace(/{\w+}/, id), {
    ...{ reason: SECRET, note: SECRET },
    ...body,
  })
  if (reply.status >= 300) throw new Error(`${route}: ${reply.raw}`)
  planted.add(route)
  return reply.body
}

const first = async path => (await staff.get(path)).body.items[0]

/** Staff write their notes about one client, her money and her funds. */
async function plantEverywhere() {
  const { client, goal, symbol } = saver
  const arrive = (amountCzk, more = {}) =>
    box.play('transfers', { variableSymbol: symbol, amountCzk, ...more })
  await arrive(1000)
  await saver.withdraw({ amountCzk: 900 })
  await box.advance(1)
  await box.play('payouts', {})
  await arrive(1000, { reversal: true })
  const reversal = await first('/staff/transfers')
  const related = await staff.get(`/staff/transfers/${reversal.id}/related`)
  const [{ id: originalId }] = related.body.originals
  await staff.decide(reversal, 'book', { originalId })
  await box.advance(1)
  await plant('/staff/clients/{id}/close-debt', client.id)

  await arrive(300_000)
  await arrive(50)
  const small = await first('/staff/transfers')
  await plant('/staff/transfers/{id}/dismiss', small.id)
  const boughtOn = today(box.ctx)
  await box.advance(2)
  const alert = await first('/staff/compliance-alerts')
  await plant('/staff/compliance-alerts/{id}/close', alert.id)
  const [{ isin }, { isin: into }] = (await client.get(`/goals/${goal.id}`))
    .body.holdings
  const wrong = { isin, date: boughtOn, close: '104' }
  for (const approved of [false, true])
    await plant('/staff/funds/{isin}/approval', isin, { approved })
  await plant('/staff/corrections/dry-run', '', wrong)
  await plant('/staff/corrections', '', wrong)
  const merger = { isin, into, date: '2027-02-01', ratio: '1' }
  await plant('/staff/fund-events', '', merger)
  await plant('/staff/halt', '', { halted: true })
  await plant('/staff/halt', '', { halted: false })

  const restrict = terms =>
    plant('/staff/clients/{id}/restrictions', client.id, terms)
  const { id } = await restrict({ blocks: 'withdrawals', cause: 'distraint' })
  const forced = await plant('/staff/restrictions/{id}/payouts', id, {
    ...{ goalId: goal.id, amountCzk: 4321, name: 'Exekutor' },
    iban: 'CZ5508000000001234567899',
  })
  await plant('/staff/restrictions/{id}/lift', id)
  const own = await saver.withdraw({ amountCzk: 700 })
  await box.advance(1)
  await staff.post(`/staff/withdrawals/${own.id}/reject`, { reason: FOR_HER })
  await box.play('payouts', {})
  const bounce = { amount: 432_100, symbol, reversal: true }
  await staff.statement([{ ...bounce, date: today(box.ctx) }], {
    opening: null,
  })
  const line = await first('/staff/transfers')
  await staff.decide(line, 'book', { originalId: forced.id })
  await plant('/staff/bounced-payouts/{id}/resend', line.id)
  // Staff enter an account only for a client who has left, so she is away for a moment.
  const leave = closedAt =>
    box.ctx.db.updateTable('users').set({ closedAt }).execute()
  await leave(box.clock.now())
  await plant('/staff/clients/{id}/bank-account', client.id, {
    iban: '123/0100',
  })
  await leave(null)

  await box.play('debits', { amountCzk: 77 })
  const { differences } = await staff.page()
  const debit = differences.find(each => /^-?77\./.test(each.amountCzk))
  await plant('/staff/reconciliation/bookings', '', {
    differenceId: debit.id,
    way: 'house',
  })
  const seen = (await staff.page()).differences.map(each => each.id)
  await plant('/staff/reconciliation/sign-offs', '', { seen })

  await queueMail(box.ctx, [{ to: client.email, subject: 'Lost', text: '' }])
  await box.ctx.db
    .updateTable('outbox')
    .set({ failure: '550', dueAt: null, tries: 1 })
    .where('subject', '=', 'Lost')
    .execute()
  const mail = await first('/staff/failed-mail')
  await plant('/staff/failed-mail/{mailId}/dismiss', mail.id)
  // By then January has its statement.
  await box.advance(7)
  await plant('/staff/clients/{id}/email', client.id, {
    email: 'n@example.com',
  })
  await restrict({ blocks: 'all' })

  const colleague = await box.staff('operator')
  const { proposalId } = (await staff.post('/staff/payment-files', {})).body
  await plant('/staff/proposals/{id}/decline', proposalId, {}, colleague)
}

beforeAll(async () => {
  operations = operationsOf((await box.api.get('/openapi.json')).body)
  saver = await saverWithGoal(box, { declared: false })
  staff = await reconciler(box)
  await plantEverywhere()
})

async function textOf(bytes: Uint8Array): Promise<string> {
  const text = strFromU8(bytes)
  if (text.startsWith('%PDF')) return (await pagesOf(bytes)).join()
  if (!text.startsWith('PK')) return text
  return (await Promise.all(Object.values(unzipSync(bytes)).map(textOf))).join()
}

it("shows a client no reply, mail, export or PDF with staff's own words", async () => {
  const withNotes = operations.filter(
    ({ guard, schemas }) =>
      guard === 'staff' && /"(reason|note)"/.test(JSON.stringify(schemas))
  )
  expect(withNotes.map(each => each.path).sort()).toEqual(
    [...planted, ...TOLD_TO_CLIENT].sort()
  )

  const { client, goal } = saver
  const got = []
  const ids = new Set([goal.id, '2027'])
  const reads = operations.filter(
    ({ method, guard, path }) =>
      method === 'get' && guard !== 'staff' && !path.startsWith('/sandbox')
  )
  const read = async path => {
    const { raw } = await client.get(path, undefined, await client.confirmed())
    got.push(await textOf(raw))
  }
  for (const { path } of reads) if (!/{|openapi/.test(path)) await read(path)
  for (const list of ['transactions', 'statements'])
    for (const { id } of (await client.get(`/${list}`)).body.items) ids.add(id)
  for (const { path } of reads.filter(each => each.path.includes('{')))
    for (const id of ids) await read(path.replace(/{\w+}/g, id))
  got.push(JSON.stringify(await saver.withdraw({ amountCzk: 100 })))
  const mails = await box.ctx.db.selectFrom('outbox').selectAll().execute()
  const mailed = JSON.stringify(mails.map(row => readMail(box.ctx, row)))

  expect(mailed).toContain(FOR_HER)
  expect(got.filter(text => text.includes(FOR_HER)).length).toBeGreaterThan(3)
  expect([...got, mailed].filter(text => text.includes(SECRET))).toEqual([])
})

it("gives staff her whole file, and everyone's holdings on a past day", async () => {
  const { client, goal } = saver
  const { raw } = await staff.get(`/staff/clients/${client.id}/export`)
  const files = unzipSync(raw)
  expect(Object.keys(files)).toEqual(
    expect.arrayContaining(['my-data.json', 'statements/2027-01.pdf'])
  )
  expect(JSON.parse(strFromU8(files['staff-only.json']))).toMatchObject({
    restrictions: [{ note: SECRET }, { payouts: [{ name: 'Exekutor' }] }],
    alerts: [{ closeReason: SECRET }],
  })
  for (const list of ['transactions', 'notices'])
    expect((await first(`/staff/clients/${client.id}/${list}`)).id).toBe(
      (await client.get(`/${list}`)).body.items[0].id
    )

  const heldOn = async date =>
    parse((await staff.get(`/staff/holdings.csv?date=${date}`)).raw, {
      ...{ bom: true, columns: true },
    })
  const total = lines => lines.reduce((sum, line) => sum + +line.valueCzk, 0)
  const { holdings, valueCzk } = (await client.get(`/goals/${goal.id}`)).body
  const now = await heldOn(today(box.ctx))
  expect(total(now)).toBeCloseTo(Number(valueCzk), 2)
  for (const { isin, units } of holdings.filter(each => +each.units > 0))
    expect(now).toContainEqual(expect.objectContaining({ asset: isin, units }))
  expect(await heldOn('2027-01-24')).toEqual([])
  expect(total(await heldOn('2027-01-27'))).toBeCloseTo(300_000, -4)
})
