import { addDays } from '@autoinvest/core/calendar/days'
import { beforeAll, describe, expect, it } from 'vitest'

import { backOffice, saverWithGoal } from '../../../../test/back-office.ts'
import { SENDER_IBAN } from '../../../../test/bank-files.ts'
import { draft, ISIN, useDealer } from '../../../../test/dealer.ts'
import { today } from '../../../context.ts'
import { removeStaff, setRole } from '../../people/staff/accounts.ts'

const { box } = useDealer()
let eva, colleague
beforeAll(async () => void (eva = await backOffice(box)))

const decide = (who, { body }, verdict = 'approve', why = {}) =>
  who.post(`/staff/proposals/${body.proposalId}/${verdict}`, why)
const read = async ({ body }) =>
  (await eva.get(`/staff/proposals/${body.proposalId}`)).body
const linesOf = ({ facts }) =>
  facts.map(
    ({ label, value }) => `${label.en}: ${value.amount ?? value.share ?? value}`
  )
const newFile = () => eva.post('/staff/payment-files', {})
const files = async () => (await eva.get('/staff/payment-files')).body.items
const download = ({ id }) => eva.get(`/staff/payment-files/${id}/content`)
const release = ({ id }) => eva.post(`/staff/payment-files/${id}/release`)
const newFee = (rate: string, days = 60) =>
  eva.post('/staff/settings/fee-rates', {
    rate,
    validFrom: addDays(today(box.ctx), days),
  })

async function agreed(asked) {
  expect(asked.status).toBe(202)
  expect((await decide(colleague, asked)).body.status).toBe('approved')
}

async function invent(crowns: number, symbol: string, more = {}) {
  await eva.statement(
    [{ amount: crowns * 100, symbol, date: today(box.ctx), ...more }],
    { opening: null }
  )
  return (await eva.queued(symbol)).at(-1)
}

async function withdrawn(amountCzk: number) {
  const saver = await saverWithGoal(box)
  await invent(2000, saver.symbol)
  const { id } = await saver.withdraw({ amountCzk })
  const approve = () => eva.post(`/staff/withdrawals/${id}/approve`)
  for (let day = 0; day < 7 && (await approve()).status !== 204; day++)
    await box.advance(1)
  return { ...saver, id }
}

describe('someone who works alone', () => {
  it('acts at once, also beside an auditor', async () => {
    await box.staff('auditor')
    await eva.decide(await invent(700, '41'), 'return')
    expect((await newFile()).status).toBe(201)
  })
})

describe('with a colleague, nobody alone makes money leave', () => {
  beforeAll(async () => void (colleague = await box.staff('compliance')))

  it('by a file made earlier, or by downloading one again', async () => {
    const [file] = await files()
    expect((await download(file)).body.code).toBe('needs_colleague')
    await agreed(await release(file))
    const twice = await Promise.all([download(file), download(file)])
    expect(twice.map(reply => reply.status).sort()).toEqual([200, 409])

    await agreed(await release(file))
    await eva.post(`/staff/payment-files/${file.id}/paid`)
    expect((await download(file)).status).toBe(409)
    const again = await release(file)
    expect(linesOf(await read(again)).at(-1)).toMatch(/already paid.*: 1$/)
    await decide(eva, again, 'withdraw')
  })

  it('by returning an invented credit', async () => {
    await eva.decide(await invent(5_000_000, '42'), 'return')
    const asked = await newFile()
    expect((await newFile()).body).toEqual(asked.body)
    expect((await decide(eva, asked)).body.code).toBe('own_proposal')
    expect(await files()).toHaveLength(1)
    expect((await eva.get('/staff/queues')).body.proposals.count).toBe(1)
    expect(linesOf((await read(asked)).items[0])).toEqual([
      'Returned transfer: 5000000.00',
      `To the account: ${SENDER_IBAN}`,
      `Came from Jana Novakova, ${SENDER_IBAN}: 5000000.00`,
      `Its statement was uploaded by: ${eva.email}`,
    ])

    expect((await decide(colleague, asked, 'withdraw')).status).toBe(403)
    await decide(colleague, asked, 'decline', { reason: 'Not at the bank' })
    expect((await decide(colleague, asked)).body.code).toBe('already_decided')
    expect(await files()).toHaveLength(1)
  })

  it('by adding a payee after asking; and two approvals make one file', async () => {
    const early = await newFile()
    const saver = await withdrawn(1500)
    expect((await decide(colleague, early)).body.code).toBe('facts_changed')
    expect((await read(early)).status).toBe('outdated')

    const asked = await newFile()
    expect(linesOf((await read(asked)).items[0])).toEqual([
      'Withdrawal: 1500.00',
      expect.stringMatching(/^To the account: CZ/),
      `Came from Jana Novakova, ${SENDER_IBAN}: 2000.00`,
      `Its statement was uploaded by: ${eva.email}`,
    ])
    await invent(300, saver.symbol)
    const third = await box.staff('operator')
    const replies = await Promise.all(
      [colleague, third].map(who => decide(who, asked))
    )
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409])
    const [file, ...earlier] = await files()
    expect([file.count, earlier.length]).toEqual([2, 1])
    expect((await release(file)).status).toBe(204)
    expect((await download(file)).status).toBe(200)

    // Paid by the bank and invested again, it would be hers twice.
    const refused = { reason: 'Closed account', refusedByBank: true }
    const rejection = await eva.post(
      `/staff/withdrawals/${saver.id}/reject`,
      refused
    )
    expect(rejection.status).toBe(202)
    await eva.post(`/staff/payment-files/${file.id}/paid`)
    expect((await decide(colleague, rejection)).body.code).toBe('facts_changed')
  })

  it("by giving a stranger's transfer to a goal, setting it aside or booking a reversal", async () => {
    const saver = await saverWithGoal(box)
    const [first, second] = [await invent(900, '43'), await invent(800, '44')]
    const assigned = await eva.decide(first, 'assign', {
      variableSymbol: saver.symbol,
    })
    expect(await saver.value()).toBe('0.00')
    await agreed(assigned)
    expect(await saver.value()).toBe('900.00')

    const dismissed = await eva.decide(second, 'dismiss', { reason: 'Ours' })
    const reversal = await invent(-800, '44', { reversal: true })
    await agreed(await eva.decide(reversal, 'book', { originalId: second.id }))
    expect((await decide(colleague, dismissed)).body.code).toBe('facts_changed')
  })

  it('by approving a new payout account', async () => {
    const client = await box.client()
    const iban = 'CZ5508000000001234567899'
    await client.put('/bank-account', { iban }, await client.confirmed())
    const [{ id }] = (await eva.get('/staff/iban-changes')).body.items
    const asked = await eva.post(`/staff/iban-changes/${id}/approve`)
    expect(linesOf(await read(asked))).toContain(`New account: ${iban}`)
    const inForce = async () =>
      (await eva.get(`/staff/clients/${client.id}`)).body.identity.iban
    expect(await inForce()).not.toBe(iban)
    await agreed(asked)
    expect(await inForce()).toBe(iban)
  })

  it('while the sandbox still plays the whole payout', async () => {
    await withdrawn(500)
    expect((await box.api.post('/sandbox/payouts')).body).toEqual({ paid: 1 })
  })
})

describe('with a colleague, nobody alone', () => {
  const held = async () => (await eva.get('/staff/held-prices')).body.items
  const importClose = (date: string, close: string) =>
    eva.upload(
      'prices',
      `date,isin,close,currency\n${date},${ISIN.EUNL},${close},EUR`
    )

  it('accepts a quarantined price, outright or eased through by imports', async () => {
    while (new Date(today(box.ctx)).getUTCDay() !== 1) await box.advance(1)
    const [saturday, sunday] = [-2, -1].map(days =>
      addDays(today(box.ctx), days)
    )
    await importClose(sunday, '33')
    for (const day of [saturday, sunday])
      expect((await importClose(day, '36.2')).body.message).toMatch(
        /two people|dva lidé/
      )

    const verdict = body =>
      eva.post(`/staff/held-prices/${ISIN.EUNL}/${sunday}`, body)
    const confirmed = await verdict({ action: 'confirm' })
    expect(linesOf(await read(confirmed))).toContain('Move: -0.175')
    expect(await held()).toMatchObject([{ close: '33.00' }])
    await agreed(await verdict({ action: 'correct', close: '0.04' }))
    expect((await decide(colleague, confirmed)).body.code).toBe('facts_changed')
    expect((await verdict({ action: 'confirm' })).status).toBe(202)
    expect(await held()).toMatchObject([{ close: '0.04' }])
    await agreed(await verdict({ action: 'correct', close: '40' }))
    expect(await held()).toEqual([])
  })

  it('publishes a model', async () => {
    const versions = async () =>
      (await eva.get('/staff/models')).body.items.flatMap(slot => slot.versions)
        .length
    const before = await versions()
    const asked = await eva.post('/staff/models', draft(5, { EUNL: '100' }))
    expect(await versions()).toBe(before)
    await box.advance(1)
    await agreed(asked)
    expect(await versions()).toBe(before + 1)
  })

  it('changes the fee, and no client hears of it until then', async () => {
    const client = await box.client()
    const notices = async () => (await client.get('/notices')).body.items.length
    const before = await notices()
    expect((await newFee('0.02', 5)).body.code).toBe('short_notice')
    const asked = await newFee('0.008')
    expect(await notices()).toBe(before)
    const played = await box.api.post(
      `/sandbox/proposals/${asked.body.proposalId}/approve`
    )
    expect([played.status, await notices()]).toEqual([204, before + 1])
    const { items } = (await eva.get('/staff/audit?limit=2')).body
    expect(items).toMatchObject([
      { action: 'fee.schedule', staffEmail: eva.email },
      { action: 'proposal.approved', staffEmail: 'colleague@example.com' },
    ])
  })

  it('leaves a proposal that outlives her role or her account', async () => {
    const [first, second] = [await newFee('0.007'), await newFee('0.006')]
    await setRole(box.ctx, eva.email, 'operator')
    expect((await newFee('0.005')).body.code).toBe('wrong_role')
    expect((await decide(colleague, first)).body.code).toBe('facts_changed')
    await setRole(box.ctx, eva.email, 'admin')
    await removeStaff(box.ctx, eva.email)
    expect((await decide(colleague, second)).body.code).toBe('facts_changed')
  })
})
