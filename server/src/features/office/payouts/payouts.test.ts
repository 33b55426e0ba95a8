import { afterAll, beforeAll, expect, test } from 'vitest'

import { backOffice, saverWithGoal } from '../../../../test/back-office.ts'
import { SENDER_IBAN } from '../../../../test/bank-files.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { writeSetting } from '../../../db/settings.ts'
import { nationalForm } from '../../../files/bank/account.ts'
import { verifyBooks } from '../../books/verify.ts'
import { requireApproved } from '../../people/identity/approval.ts'
import { HALTED } from '../../market/trading.ts'

const FOREIGN_IBAN = 'NL91ABNA0417164300'
const box = useSandbox()
let staff: Awaited<ReturnType<typeof backOffice>>
beforeAll(async () => void (staff = await backOffice(box)))
afterAll(async () =>
  expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
)

const act = (id: string, action: string, body = {}) =>
  staff.post(`/staff/withdrawals/${id}/${action}`, body)
const newFile = (format?: string) =>
  staff.post('/staff/payment-files', { format })
const contentOf = async file =>
  (await staff.get(`/staff/payment-files/${file.id}/content`)).body
const queued = async (id: string) =>
  (await staff.get('/staff/withdrawals')).body.items.find(
    item => item.id === id
  )

async function requested(amountCzk: number) {
  const saver = await saverWithGoal(box)
  await staff.statement([{ amount: 200_000, symbol: saver.symbol }])
  const { id } = await saver.withdraw({ amountCzk })
  return { ...saver, id, ...(await requireApproved(box.ctx, saver.client.id)) }
}

async function approved(amountCzk: number) {
  const withdrawal = await requested(amountCzk)
  while (!(await queued(withdrawal.id)).sold) await box.advance(1)
  expect((await act(withdrawal.id, 'approve')).status).toBe(204)
  return withdrawal
}

test('a withdrawal is approved, filed once for the verified account, and paid', async () => {
  const { id, iban, value } = await approved(1500)
  expect((await act(id, 'approve')).body.code).toBe('already_decided')
  expect((await staff.get('/staff/payment-files/due')).body).toMatchObject({
    count: 1,
    totals: [{ currency: 'CZK', amount: '1500.00' }],
  })

  const { body: file } = await newFile()
  const content = await contentOf(file)
  expect(content).toMatch(
    new RegExp(`<InstdAmt Ccy="CZK">1500.00<.*<IBAN>${iban}<`, 's')
  )
  expect((await newFile()).body.code).toBe('nothing_due')
  expect(await queued(id)).toMatchObject({
    approved: true,
    fileNumber: file.number,
  })
  const stateOf = async () =>
    (await staff.get(`/staff/payment-files/${file.id}`)).body.status
  expect([file.status, await stateOf()]).toEqual(['made', 'downloaded'])

  expect(
    (await staff.post(`/staff/payment-files/${file.id}/paid`)).status
  ).toBe(204)
  expect((await act(id, 'paid')).body.code).toBe('already_decided')
  expect(await value()).toBe('500.00')
  expect(await contentOf(file)).toBe(content)
  expect((await staff.get('/staff/payment-files')).body.items).toMatchObject([
    { count: 1, unpaid: 0, status: 'paid' },
  ])
  expect(
    (await staff.get(`/staff/filed-payments?fileId=${file.id}`)).body.items
  ).toMatchObject([{ id, iban, amount: '1500.00', status: 'paid' }])
})

test('a withdrawal that is not approved is neither filed nor paid', async () => {
  const { id, value } = await requested(300)
  expect((await newFile()).body.code).toBe('nothing_due')
  expect((await act(id, 'paid')).status).toBe(409)
  expect((await act(id, 'reject', { reason: ' ' })).status).toBe(400)
  expect((await act(id, 'reject', { reason: 'Client phoned' })).status).toBe(
    204
  )
  expect(await value()).toBe('2000.00')
})

test('a filed withdrawal is rejected only once the bank has refused it', async () => {
  const { id, value } = await approved(400)
  await newFile()
  expect((await act(id, 'reject', { reason: 'Oops' })).body.code).toBe(
    'already_filed'
  )
  expect(await queued(id)).toMatchObject({ approved: true })
  expect(
    (await act(id, 'reject', { reason: 'Closed account', refusedByBank: true }))
      .status
  ).toBe(204)
  expect(await value()).toBe('2000.00')
})

test('no file is made while payouts are halted, and nothing is paid without one', async () => {
  const { id } = await approved(500)
  await writeSetting(box.ctx.db, HALTED, true)
  expect((await newFile()).body.code).toBe('halted')
  await writeSetting(box.ctx.db, HALTED, false)
  expect((await act(id, 'paid')).body.code).toBe('not_filed')
  await newFile()
  expect((await act(id, 'paid')).status).toBe(204)
})

test('a return goes back whole to its sender, and ABO leaves a foreign one for pain.001', async () => {
  await staff.statement([{ amount: 9950, symbol: '31' }])
  await staff.upload(
    'bank?ownAccount=true',
    'Datum;Objem;Měna;VS;Protiúčet\n4.1.2027;20;EUR;31;NL91ABNA0417164300'
  )
  for (const { id } of await staff.queued('31'))
    await staff.post(`/staff/transfers/${id}/return`)

  const [account, bank] = nationalForm(SENDER_IBAN)!.split('/')
  const abo = await contentOf((await newFile('abo')).body)
  expect(abo.split('\r\n').slice(3, -3)).toEqual([
    `${account} 9950 31 ${bank}0000 0 AV:Vraceni platby z 2027-01-04`,
  ])
  const { body: rest } = await newFile()
  expect(rest).toMatchObject({
    count: 1,
    totals: [{ currency: 'EUR', amount: '20.00' }],
  })
  expect(await contentOf(rest)).toContain('<IBAN>NL91ABNA0417164300</IBAN>')
})

test('a payout that comes back says so, and waits for another account or for staff', async () => {
  const { id, symbol, iban, client } = await approved(601)
  const status = async () =>
    (await client.get(`/transactions/${id}`)).body.status
  async function bounce(originalId: string, date: string) {
    await staff.statement([{ amount: 60_100, symbol, date, reversal: true }])
    const [line] = await staff.queued(symbol)
    expect((await staff.decide(line, 'book', { originalId })).status).toBe(204)
    expect([await status(), (await newFile()).body.code]).toEqual([
      'returned',
      'nothing_due',
    ])
    return line.id
  }
  await newFile()
  const first = await bounce(id, '2027-01-04')
  expect(
    (await client.get('/notices')).body.items.map(notice => notice.kind)
  ).toContain('payout_bounced')
  expect(
    (await staff.get('/staff/payment-files/due')).body.bounced
  ).toMatchObject([{ id: first, amountCzk: '601.00' }])
  expect((await client.get('/under-way')).body.items).toMatchObject([
    { kind: 'payout_returned', amountCzk: '601.00', needsAction: true },
  ])
  expect(
    (await client.get('/transactions?q=vr%C3%A1tila')).body.items
  ).toMatchObject([{ id }])
  await staff.post(`/staff/bounced-payouts/${first}/resend`, {
    reason: 'She phoned',
  })
  expect(await contentOf((await newFile()).body)).toContain(iban)

  await bounce(first, '2027-01-05')
  await box.ctx.db
    .updateTable('kycProfiles')
    .set({ iban: FOREIGN_IBAN })
    .where('userId', '=', client.id)
    .execute()
  const { body: file } = await newFile()
  expect(await contentOf(file)).toMatch(
    new RegExp(`>601.00<.*${FOREIGN_IBAN}`, 's')
  )
  await staff.post(`/staff/payment-files/${file.id}/paid`)
  expect([await status(), (await newFile()).body.code]).toEqual([
    'paid',
    'nothing_due',
  ])
})

test('a return that comes back, even as a plain credit, can go to another account', async () => {
  await staff.statement([{ amount: 70_100, symbol: '33' }])
  const [credit] = await staff.queued('33')
  await staff.decide(credit, 'return')
  await newFile()
  await staff.upload(
    'bank?ownAccount=true',
    'Datum;Objem;VS;Zpráva\n5.1.2027;701;33;Vraceni platby z 2027-01-04'
  )
  const [line] = await staff.queued('33')
  expect(line).toMatchObject({ reason: 'possible_bounce', canBook: true })
  await staff.decide(line, 'book', { originalId: credit.id })
  expect(await staff.queued('33')).toMatchObject([
    {
      reason: 'return_bounced',
      canAssign: true,
      canReturn: true,
      canBook: false,
    },
  ])
  expect(
    (await staff.decide(line, 'return', { iban: SENDER_IBAN })).status
  ).toBe(400)
  await staff.decide(line, 'return', { iban: FOREIGN_IBAN })
  expect(await contentOf((await newFile()).body)).toContain(FOREIGN_IBAN)
})

test('a transfer that the bank has reversed is not sent back as well', async () => {
  const line = { amount: 80_000, symbol: '32' }
  await staff.statement([line, { ...line, amount: -80_000, reversal: true }])
  const [credit, reversal] = await staff.queued('32')
  await staff.post(`/staff/transfers/${credit.id}/return`)
  expect((await newFile()).body.code).toBe('nothing_due')
  const booked = await staff.post(`/staff/transfers/${reversal.id}/book`, {
    originalId: credit.id,
  })
  expect(booked.status).toBe(204)
  expect((await newFile()).body.code).toBe('nothing_due')
})
