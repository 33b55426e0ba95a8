import { randomBytes } from 'node:crypto'

import { describe, expect, it } from 'vitest'

import { fund, makeGoal } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { readClientFile } from '../../office/clients/client-files.ts'
import { reencrypt } from './reencrypt.ts'

const box = useSandbox()
const OLD_IBAN = 'CZ6508000000192000145399'
const NEW_IBAN = 'CZ7801000000000000000123'
const DETAILS = {
  fullName: ' Šárka  Dvořáková-Černá ',
  birthNumber: '905101/0012',
  address: 'Krátká 5,\n602 00 Brno',
  idDocNumber: 'ab 123 4567',
  iban: '19-2000145399/0800',
}

async function applicant(details = {}) {
  const client = await box.client({ kycStatus: 'none' })
  return {
    ...client,
    reply: await client.post('/identity', { ...DETAILS, ...details }),
  }
}

const trailOf = async subject =>
  (
    await box.ctx.db
      .selectFrom('auditTrail')
      .select('action')
      .where('subject', '=', subject)
      .orderBy('id')
      .execute()
  ).map(row => row.action)

describe('the identity check', () => {
  it('waits for review, with its numbers encrypted under a key id', async () => {
    const { id, reply, post } = await applicant()
    expect(reply.body).toMatchObject({
      kycStatus: 'pending_review',
      fullName: 'Šárka Dvořáková-Černá',
      address: 'Krátká 5, 602 00 Brno',
    })
    const row = await box.ctx.db
      .selectFrom('kycProfiles')
      .selectAll()
      .where('userId', '=', id)
      .executeTakeFirstOrThrow()
    expect(row.iban).toBe(OLD_IBAN)
    expect(row.birthNumber).toMatch(/^sandbox:/)
    expect(JSON.stringify(row)).not.toMatch(/9051010012|AB1234567/)
    expect((await post('/identity', DETAILS)).status).toBe(409)
  })

  it.each([
    ['fullName', 'Šárka'],
    ['birthNumber', '900101/0019'],
    ['birthNumber', '100101/0010'],
    ['address', 'Brno'],
    ['idDocNumber', '12'],
    ['iban', 'CZ0908000000002000145398'],
  ])('refuses %s %j', async (field, value) => {
    const { reply } = await applicant({ [field]: value })
    expect([reply.status, reply.body.field]).toEqual([400, field])
  })

  it('is rejected with a reason, tried again and approved, all in the audit trail', async () => {
    const [client, staff] = [await applicant(), await box.staff()]
    const path = `/staff/identities/${client.id}`
    const waiting = async () =>
      (await staff.get('/staff/identities')).body.items.find(
        item => item.id === client.id
      )
    const { submittedAt } = await waiting()
    expect(
      (await staff.get(`/staff/clients/${client.id}`)).body.identity
    ).toMatchObject({
      birthNumber: '9051010012',
      birthDate: '1990-01-01',
      idDocNumber: 'AB1234567',
    })
    expect((await staff.post(`${path}/reject`, { reason: ' ' })).status).toBe(
      400
    )
    await staff.post(`${path}/reject`, { reason: 'Expired ID' })
    expect((await client.get('/me')).body).toMatchObject({
      kycStatus: 'rejected',
      kycRejection: 'Expired ID',
    })
    expect(await waiting()).toBeUndefined()

    await client.post('/identity', { ...DETAILS, idDocNumber: '207654321' })
    expect((await staff.post(`${path}/approve`, { submittedAt })).status).toBe(
      409
    )
    expect((await staff.post(`${path}/approve`, await waiting())).status).toBe(
      204
    )
    expect(
      (await staff.post(`${path}/reject`, { reason: 'Late' })).status
    ).toBe(409)
    expect((await client.get('/me')).body).toMatchObject({
      kycStatus: 'approved',
      kycRejection: null,
    })
    expect(await trailOf(client.id)).toEqual([
      'identity.viewed',
      'identity.rejected',
      'identity.approved',
    ])
    expect(
      (await client.get('/notices')).body.items.map(notice => notice.kind)
    ).toEqual(['identity_approved', 'identity_rejected'])
  })

  it('pages its queue oldest first', async () => {
    const staff = await box.staff()
    await applicant()
    const all = (await staff.get('/staff/identities')).body.items
    const { nextCursor } = (await staff.get('/staff/identities?limit=1')).body
    expect(
      (await staff.get(`/staff/identities?cursor=${nextCursor}`)).body.items
    ).toEqual(all.slice(1))
  })
})

describe('the bank account', () => {
  const change = async (client, iban) =>
    client.put('/bank-account', { iban }, await client.confirmed())
  const whole = async client =>
    (await client.post('/bank-account/reveal', {}, await client.confirmed()))
      .body

  it('is masked without a confirmation, or with a used one', async () => {
    const client = await box.client()
    for (const path of ['/me', '/bank-account'])
      expect(JSON.stringify((await client.get(path)).body)).not.toContain(
        '2000145399'
      )
    expect((await client.post('/bank-account/reveal')).status).toBe(403)
    const confirmed = await client.confirmed()
    expect(
      (await client.post('/bank-account/reveal', {}, confirmed)).body.iban
    ).toBe(OLD_IBAN)
    expect(
      (await client.post('/bank-account/reveal', {}, confirmed)).status
    ).toBe(403)
    expect(
      (await client.put('/bank-account', { iban: NEW_IBAN }, confirmed)).status
    ).toBe(403)
  })

  it('changes only after a staff check', async () => {
    const client = await box.client()
    expect((await change(client, OLD_IBAN)).body.code).toBe('same_account')
    await change(client, '123/0100')
    expect(await whole(client)).toMatchObject({
      iban: OLD_IBAN,
      change: { iban: NEW_IBAN, status: 'pending_review' },
    })
    await box.play('identity', {
      email: client.email,
      outcome: 'rejected',
      reason: 'Not yours',
    })
    expect(await whole(client)).toMatchObject({
      iban: OLD_IBAN,
      change: { rejection: 'Not yours' },
    })
    await change(client, NEW_IBAN)
    expect((await change(client, OLD_IBAN)).body.change).toBeNull()
    await change(client, NEW_IBAN)
    await box.play('identity', { email: client.email })
    expect(await whole(client)).toEqual({ iban: NEW_IBAN, change: null })
  })

  it('loses a waiting change to Cancel, to a new password and to a reset', async () => {
    const [client, staff] = [await box.client(), await box.staff()]
    const { email, password } = client
    const mail = async () =>
      (await box.api.get(`/sandbox/outbox?to=${email}`)).body.items
    const newPassword = { currentPassword: password, newPassword: password }
    for (const stop of [
      () => client.delete('/bank-account/change'),
      () => client.post('/auth/password', newPassword),
      async () => {
        await box.api.post('/auth/forgot-password', { email })
        const { link } = (await mail()).find(letter =>
          letter.link?.includes('#')
        )
        const token = link.split('#token=')[1]
        await box.api.post('/auth/reset-password', { ...newPassword, token })
      },
    ]) {
      await change(client, NEW_IBAN)
      const [{ id }] = (await staff.get('/staff/iban-changes')).body.items
      await stop()
      const approval = await staff.post(`/staff/iban-changes/${id}/approve`)
      expect(approval.status).toBe(409)
    }
    expect((await mail())[0].text).toContain('Zrušili jsme také žádost')
  })

  it('refuses a bad number before it asks for a confirmation', async () => {
    const client = await box.client()
    expect(
      await client.put('/bank-account', { iban: '19-2000145398/0800' })
    ).toMatchObject({ status: 400, body: { field: 'iban' } })
  })

  it('is paid a withdrawal only with two mails, whatever she has switched off', async () => {
    const client = await box.client()
    await client.patch('/notices/preferences', {
      email: false,
      withdrawals: false,
    })
    const goal = await makeGoal(box, client)
    await fund(box, goal, 1000)
    const all = { goalId: goal.id, all: true }
    await client.post('/withdrawals', all, await client.confirmed())
    await box.advance(2)
    await box.play('payouts', {})
    const mail = await box.api.get(`/sandbox/outbox?to=${client.email}`)
    expect(mail.body.items.map(letter => letter.text)).toEqual([
      expect.stringContaining('na váš bankovní účet poslali'),
      expect.stringContaining('vybíráte všechno'),
    ])
  })

  it('cannot change while a withdrawal is open', async () => {
    const [client, staff] = [await box.client(), await box.staff()]
    const goal = await makeGoal(box, client)
    await fund(box, goal, 1000)
    await change(client, NEW_IBAN)
    const [{ id }] = (await staff.get('/staff/iban-changes')).body.items
    await client.post(
      '/withdrawals',
      { goalId: goal.id, amountCzk: 500 },
      await client.confirmed()
    )
    expect((await change(client, NEW_IBAN)).body.code).toBe('withdrawal_open')
    const approve = () => staff.post(`/staff/iban-changes/${id}/approve`)
    expect((await approve()).body.code).toBe('withdrawal_open')
    await box.advance(2)
    await box.play('payouts', {})
    expect((await approve()).status).toBe(204)
  })
})

it('finds a client by name, e-mail or variable symbol', async () => {
  const [client, staff] = [
    await applicant({ fullName: 'Žofie Šťastná-O’Neill' }),
    await box.staff(),
  ]
  await client.post('/goals', { name: 'House', type: 'house' })
  const [{ variableSymbol }] = (await staff.get(`/staff/clients/${client.id}`))
    .body.goals
  const find = async q =>
    (
      await staff.get(`/staff/clients?q=${encodeURIComponent(q)}`)
    ).body.items.map(found => found.id)
  for (const q of [
    'stastna zof',
    'ŠŤASTNÁ',
    "o'neill",
    client.email.toUpperCase(),
    `00${variableSymbol}`,
  ])
    expect(await find(q), q).toEqual([client.id])
  for (const q of ['%%', "' & !", 'Nobody'])
    expect(await find(q), q).toEqual([])
})

it('moves identity numbers to a new key, after which the old one is not needed', async () => {
  const { id } = await applicant()
  const next = ['next', randomBytes(32)] as const
  const withKeys = (...data) => ({
    ...box.ctx,
    config: {
      ...box.ctx.config,
      keys: { ...box.ctx.config.keys, data: new Map<string, Uint8Array>(data) },
    },
  })
  await expect(readClientFile(withKeys(next), id)).rejects.toThrow('"sandbox"')
  expect(
    await reencrypt(withKeys(next, ...box.ctx.config.keys.data))
  ).toBeGreaterThan(1)
  expect(await reencrypt(withKeys(next))).toBe(0)
  expect((await readClientFile(withKeys(next), id)).identity.birthNumber).toBe(
    '9051010012'
  )
})
