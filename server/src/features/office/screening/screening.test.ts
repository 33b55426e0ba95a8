import { describe, expect, it } from 'vitest'

import { backOffice, saverWithGoal } from '../../../../test/back-office.ts'
import { SENDER_IBAN } from '../../../../test/bank-files.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { today } from '../../../context.ts'
import { screenRecent } from './screen.ts'

const NEW_IBAN = 'CZ5508000000001234567899'

const box = useSandbox()
let serial = 7_000_000

async function watched(traits = {}) {
  const saver = await saverWithGoal(box, traits)
  const staff = await backOffice(box)
  const { client, symbol } = saver
  const open = async () =>
    (
      await staff.get(`/staff/compliance-alerts?clientId=${client.id}`)
    ).body.items.filter(alert => !alert.closedAt)
  return {
    ...saver,
    staff,
    open,
    screened: () => screenRecent(box.ctx).then(open),
    pay: amountCzk =>
      box.play('transfers', { variableSymbol: symbol, amountCzk }),
    fromStranger: (...amounts) =>
      staff.statement(
        amounts.map(crowns => ({
          ...{ amount: crowns * 100, symbol, date: today(box.ctx) },
          id: String(serial++),
        })),
        { opening: null }
      ),
    close: ({ id, mark }) =>
      staff.post(`/staff/compliance-alerts/${id}/close`, {
        reason: 'OK',
        mark,
      }),
    approve: ({ id }) => staff.post(`/staff/withdrawals/${id}/approve`),
  }
}

describe('compliance alerts', () => {
  it("invest a stranger's large sums, and hold the payout until closed", async () => {
    const saver = await watched()
    const { fromStranger, screened, close, approve } = saver
    await fromStranger(130_000)
    expect(await screened()).toEqual([])
    await fromStranger(120_000)
    const [seen] = await screened()
    await fromStranger(900_000)
    const alerts = await screened()
    expect(alerts).toMatchObject([
      {
        ...{ id: seen.id, kind: 'foreign_money', amountCzk: '1150000.00' },
        senders: [`Jana Novakova, ${SENDER_IBAN}`],
      },
    ])
    expect(await saver.value()).toBe('1150000.00')
    const withdrawal = await saver.withdraw({ amountCzk: 1000 })
    await box.advance(1)
    expect((await approve(withdrawal)).body.code).toBe('payout_held')
    expect((await close(seen)).status).toBe(409)
    expect((await close(alerts[0])).status).toBe(204)
    expect((await approve(withdrawal)).status).toBe(204)
    await fromStranger(5000)
    expect(await screened()).toEqual([])

    // No job has run since, and the file still leaves her out.
    await fromStranger(245_000)
    const file = await saver.staff.post('/staff/payment-files', {})
    expect(file.body.code).toBe('nothing_due')
    expect(await box.play('payouts', {})).toEqual({ paid: 1 })
    expect(await screened()).toEqual([])
  })

  it('see a large sum that leaves soon, also in parts, but not one that stayed', async () => {
    const [hasty, patient] = [await watched(), await watched()]
    for (const saver of [hasty, patient]) await saver.pay(400_000)
    await hasty.withdraw({ amountCzk: 150_000 })
    expect(await hasty.screened()).toEqual([])
    await hasty.withdraw({ amountCzk: 100_000 })
    await patient.fromStranger(200_000)
    await box.advance(31)
    await patient.fromStranger(200_000)
    await patient.withdraw({ all: true })
    expect(await patient.screened()).toEqual([])
    expect(await hasty.open()).toMatchObject([
      { kind: 'in_and_out', amountCzk: '250000.00' },
    ])
  })

  it('see a withdrawal after a new account, and that account on two clients', async () => {
    const [first, second] = [await watched(), await watched()]
    for (const { client, pay } of [first, second]) {
      await pay(5000)
      const confirmed = await client.confirmed()
      await client.put('/bank-account', { iban: NEW_IBAN }, confirmed)
      const [{ id }] = (await first.staff.get('/staff/iban-changes')).body.items
      await first.staff.post(`/staff/iban-changes/${id}/approve`, {})
      await screenRecent(box.ctx)
    }
    expect(await second.open()).toMatchObject([
      { sharedWith: [{ clientId: first.client.id, part: 'account' }] },
    ])
    const withdrawal = await first.withdraw({ amountCzk: 500 })
    await first.approve(withdrawal)
    expect(await first.open()).toMatchObject([{ kind: 'new_account' }])
  })

  it('see one birth number or document on two clients, however it is typed', async () => {
    const identities = [
      ['7360285163', 'AB203456', 'CZ6907101781240000004159'],
      ['736028/5163', 'ab 203456', SENDER_IBAN],
    ]
    let last
    for (const [birthNumber, idDocNumber, iban] of identities) {
      last = await watched({ kycStatus: 'none' })
      await last.client.post('/identity', {
        ...{ birthNumber, idDocNumber, iban, fullName: 'Jana Nováková' },
        address: 'Dlouhá 12, 110 00 Praha 1',
      })
      await last.staff.post(`/staff/identities/${last.client.id}/approve`, {})
    }
    const [{ sharedWith }] = await last.screened()
    expect(sharedWith.map(each => each.part)).toEqual([
      'birth_number',
      'document',
    ])
  })

  it('ask for a declaration once, and miss it only above the threshold', async () => {
    const { client, staff, pay, screened } = await watched({ declared: false })
    const asked = async () =>
      (await client.get('/under-way')).body.items.map(item => item.kind)
    await pay(100_000)
    expect([await asked(), await screened()]).toEqual([['declaration'], []])
    await staff.put('/staff/settings/alert-thresholds', {
      ...{ largeSumCzk: '100 000', withinDays: '30', newAccountDays: 14 },
    })
    expect(await screened()).toMatchObject([{ kind: 'no_declaration' }])
    const answers = {
      ...{ citizenship: 'Slovensko', taxResidence: 'CZ' },
      ...{ publicFunction: true, moneySource: 'gift' },
    }
    await client.put('/me/declaration', answers)
    expect([await asked(), await screened()]).toEqual([[], []])
    expect(
      (await staff.get(`/staff/clients/${client.id}`)).body.declaration
    ).toMatchObject(answers)
  })
})
