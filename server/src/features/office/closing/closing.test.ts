import { strFromU8, unzipSync } from 'fflate'
import { sql } from 'kysely'
import { describe, expect, it } from 'vitest'

import { useSandbox } from '../../../../test/sandbox.ts'
import { inTransaction } from '../../../context.ts'
import { postEntries } from '../../books/ledger.ts'
import { verifyBooks } from '../../books/verify.ts'
import { readMail } from '../../messages/mail/outbox.ts'
import { reencrypt } from '../../people/identity/reencrypt.ts'
import { advanceClosures } from './finish.ts'
import { ERASED, KEPT, NOT_HERS } from './records.ts'
import { startClosing } from './start.ts'

const box = useSandbox({ now: '2027-01-25T08:00:00Z' })

const rowsOf = async query => (await query.execute(box.ctx.db)).rows
const allTables = async () =>
  (
    await rowsOf(
      sql`select tablename from pg_tables where schemaname = 'public'`
    )
  ).map(row => row.tablename)

/** The tables with a row that holds any of these texts, in any column. */
async function tablesWith(...texts: string[]) {
  const found = []
  for (const table of await allTables()) {
    const rows = await rowsOf(sql`
      select 1 from ${sql.table(table)} t, unnest(${texts}::text[]) sought(words)
      where strpos(t::text, sought.words) > 0 limit 1`)
    if (rows.length > 0) found.push(table)
  }
  return found.sort()
}

const confirmedPost = async (client, path, body = {}) =>
  client.post(path, body, await client.confirmed())

async function saver(name = 'Střecha') {
  const client = await box.client()
  const { body: goal } = await client.post('/goals', { name, type: 'other' })
  const { variableSymbol } = goal
  await box.play('transfers', { variableSymbol, amountCzk: 50_000 })
  return { ...client, goal }
}

const attachedTo = async email =>
  (
    await box.ctx.db
      .selectFrom('outbox')
      .selectAll()
      .where('recipient', '=', email)
      .where('attachment', 'is not', null)
      .orderBy('id')
      .execute()
  ).map(row =>
    Object.keys(unzipSync(readMail(box.ctx, row).attachment.content))
  )

it('declares each table in records.ts as erased, kept or not hers', async () => {
  const declared = [...Object.keys({ ...ERASED, ...KEPT }), ...NOT_HERS]
  expect(declared.sort()).toEqual((await allTables()).sort())
  const ofClients = await rowsOf(sql`
    select table_name from information_schema.columns
    where column_name = 'user_id' and table_name = any(${NOT_HERS}::text[])`)
  expect(ofClients).toEqual([])
})

describe('closing an account', () => {
  let client
  const NAME = 'Jarmila Odchodná'

  it('gives her all her data in one ZIP, for a confirmation', async () => {
    client = await saver('Chalupa u lesa')
    await client.post('/goals', { name: 'Prázdný', type: 'other' })
    await confirmedPost(client, '/recurring-plans', {
      goalId: client.goal.id,
      amountCzk: 500,
      frequency: 'monthly',
      dayOfPeriod: 20,
      method: 'standing_order',
    })
    await client.put(
      '/me/document',
      { fullName: NAME, idDocNumber: '209876543', expiresOn: '2035-01-01' },
      await client.confirmed()
    )
    await box.play('identity', { email: client.email, outcome: 'approved' })
    await client.put(
      '/me/phone',
      { phone: '777000111' },
      await client.confirmed()
    )
    await client.post('/messages', { text: 'Stěhuji se', complaint: true })
    await confirmedPost(client, '/auth/devices')
    await box.advance(12)

    expect((await client.get('/me/export')).status).toBe(403)
    const { raw } = await client.get(
      '/me/export',
      undefined,
      await client.confirmed()
    )
    const files = unzipSync(raw)
    expect(Object.keys(files).sort()).toEqual([
      'documents/price-list-v1.pdf',
      'documents/privacy-v1.pdf',
      'documents/terms-v1.pdf',
      'my-data.json',
      'purchases.csv',
      'sales.csv',
      'statements/2027-01.pdf',
      'transactions.csv',
      'yearly-summaries/2027.pdf',
    ])
    expect(strFromU8(files['transactions.csv'])).toContain('50000.00')
    expect(JSON.parse(strFromU8(files['my-data.json']))).toMatchObject({
      identity: { fullName: NAME, birthNumber: '9001010018' },
      plans: [{ amountCzk: '500.00' }],
      messages: [{ text: 'Stěhuji se' }],
    })
  })

  it('pays everything out, and only then ends sign-in and mails her documents', async () => {
    const { email, password } = client
    const logIn = () => box.api.post('/auth/login', { email, password })
    const { body: tokens } = await logIn()
    expect((await client.post('/me/closure')).status).toBe(403)
    for (let taps = 0; taps < 2; taps++)
      expect(await confirmedPost(client, '/me/closure')).toMatchObject({
        status: 202,
        body: { status: 'closing' },
      })
    expect((await client.get('/withdrawals')).body.items).toHaveLength(1)
    const plans = (await client.get('/recurring-plans')).body.items
    expect(plans.filter(({ status }) => status !== 'cancelled')).toEqual([])
    const goal = await client.post('/goals', { name: 'Nový', type: 'other' })
    expect(goal.body.code).toBe('account_closing')
    await box.advance(3)
    expect((await logIn()).status).toBe(200)

    expect(await box.play('payouts', {})).toEqual({ paid: 1 })
    expect((await logIn()).status).toBe(401)
    expect((await box.caller(tokens.accessToken).get('/me')).status).toBe(401)
    expect(await attachedTo(email)).toEqual([
      expect.arrayContaining([
        'statements/2027-01.pdf',
        'yearly-summaries/2027.pdf',
      ]),
    ])
  })

  it('queues later money for staff, answers her complaint, and mails her last statement', async () => {
    const { variableSymbol } = client.goal
    await box.play('transfers', { variableSymbol, amountCzk: 500 })
    const staff = await box.staff()
    const [late] = (await staff.get('/staff/transfers')).body.items
    expect(late.reason).toBe('goal_closed')
    const returned = await staff.post(`/staff/transfers/${late.id}/return`, {
      reason: 'The account is closed',
    })
    expect(returned.status).toBe(204)
    await box.play('payouts', {})

    const path = `/staff/clients/${client.id}/messages`
    const [{ id: throughId }] = (await staff.get(path)).body.items
    await staff.post(path, {
      text: 'Rozumíme',
      throughId,
      settlesComplaints: true,
    })
    await box.advance(25)
    const mails = (await box.api.get(`/sandbox/outbox?to=${client.email}`)).body
      .items
    expect(mails.slice(0, 3).map(({ subject }) => subject)).toEqual([
      'Váš poslední výpis',
      'Odpověď na vaši zprávu',
      'Váš účet je zrušený',
    ])
    expect((await attachedTo(client.email))[1]).toEqual([
      'statements/2027-02.pdf',
    ])
  })

  it('leaves only the records, and books that verify and reconcile', async () => {
    const holding = await tablesWith(client.id, client.goal.id, NAME)
    expect(holding.filter(table => !(table in KEPT))).toEqual([])
    expect(holding).toEqual(
      expect.arrayContaining([
        'kyc_profiles',
        'ledger',
        'messages',
        'statements',
      ])
    )
    // The sandbox sends no mail, so its outbox never empties.
    expect(await tablesWith(client.email, '777000111')).toEqual(['outbox'])
    expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
    const report = await (await box.staff()).get('/staff/reconciliation')
    expect(report.body.differences).toEqual([])
  })

  it('lets the address register again, and keeps nothing of someone never checked', async () => {
    const { email } = client
    await box.api.post('/auth/register', {
      email,
      password: 'a new start',
      phone: '601123456',
    })
    const [{ code }] = (await box.api.get(`/sandbox/outbox?to=${email}`)).body
      .items
    const { body } = await box.api.post('/auth/verify-code', { email, code })
    expect(
      (await box.caller(body.accessToken).get('/goals')).body.items
    ).toEqual([])

    const unchecked = await box.client({ kycStatus: 'pending_review' })
    expect((await confirmedPost(unchecked, '/me/closure')).body.status).toBe(
      'closed'
    )
    expect(await tablesWith(unchecked.id)).toEqual(['closures', 'users'])
  })

  it('explains a debt first, and stays open if she takes her withdrawal back', async () => {
    const other = await saver()
    const cause = {
      userId: other.id,
      goalId: other.goal.id,
      movementId: other.goal.id,
    }
    await expect(
      inTransaction(box.ctx, async ctx => {
        await postEntries(ctx, [
          { ...cause, kind: 'shortfall', amount: 123_400n },
        ])
        await startClosing(ctx, other.id)
      })
    ).rejects.toThrow(/You owe us 1,234/)

    await box.advance(3)
    await confirmedPost(other, '/me/closure')
    const [{ id }] = (await other.get('/withdrawals')).body.items
    await other.post(`/withdrawals/${id}/cancel`)
    await advanceClosures(box.ctx)
    expect((await other.get('/me/closure')).body.status).toBe('open')
    expect((await other.get('/notices')).body.items[0].kind).toBe(
      'closure_called_off'
    )
  })

  it('lets staff redirect a payout that comes back after she has left', async () => {
    const [gone, staff] = [await saver('Vrácený'), await box.staff()]
    const path = `/staff/clients/${gone.id}`
    const iban = 'CZ5508000000001234567899'
    const redirect = () =>
      staff.post(`${path}/bank-account`, { iban, reason: 'She wrote' })
    await confirmedPost(gone, '/me/closure')
    await box.advance(3)
    expect(await box.play('payouts', {})).toEqual({ paid: 1 })
    expect((await redirect()).status).toBe(409)
    await box.ctx.db
      .updateTable('withdrawals')
      .set({ status: 'returned' })
      .where('userId', '=', gone.id)
      .execute()
    expect((await redirect()).status).toBe(204)
    expect((await staff.get(path)).body).toMatchObject({
      email: gone.email,
      newIban: iban,
    })
  })

  it('moves former documents and unsent attachments to a new key', async () => {
    const { ctx } = box
    const { data } = ctx.config.keys
    const rotated = new Map([['new', Buffer.alloc(32, 7)], ...data])
    ctx.config.keys.data = rotated
    await reencrypt(ctx)
    const sealed = await tablesWith('sandbox:')
    expect(sealed.filter(table => table !== 'staff')).toEqual([])
    expect(await attachedTo(client.email)).toHaveLength(2)
  })

  it('erases the records after ten years, and not a day sooner', async () => {
    const marks = [NAME, 'Chalupa u lesa', 'Stěhuji se']
    async function on(day: string) {
      await box.clock.moveTo(new Date(`${day}T10:00:00Z`))
      await advanceClosures(box.ctx)
      return tablesWith(...marks)
    }
    expect(await on('2037-02-08')).toContain('kyc_profiles')
    expect(await on('2037-02-09')).toEqual([])
    const left = await tablesWith(client.id)
    expect(left.filter(table => KEPT[table] === KEPT.kyc_profiles)).toEqual([])
    expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
    await expect(rowsOf(sql`delete from statements`)).rejects.toThrow(
      'append-only'
    )
  })
})
