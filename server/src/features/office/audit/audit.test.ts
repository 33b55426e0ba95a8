import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { backOffice, saverWithGoal } from '../../../../test/back-office.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { auditLinks } from '../../../db/migrations/0014-market-checks.ts'

const box = useSandbox()

test("a client's trail follows her money in and out, also in entries from before the upgrade", async () => {
  const staff = await backOffice(box)
  const { client, goal, symbol, withdraw } = await saverWithGoal(box)
  const stranger = await saverWithGoal(box)
  await staff.statement([
    { amount: 200_000, symbol },
    { amount: 50_000, symbol: stranger.symbol },
    { amount: 70_000, symbol: '98' },
  ])
  const [stray] = await staff.queued('98')
  await staff.decide(stray, 'assign', { variableSymbol: symbol })
  const { id } = await withdraw({ amountCzk: 500 })
  await box.advance(2)
  await staff.post(`/staff/withdrawals/${id}/approve`)
  const { body: file } = await staff.post('/staff/payment-files', {})
  await staff.get(`/staff/payment-files/${file.id}/content`)
  await staff.post(`/staff/payment-files/${file.id}/paid`, {})
  await staff.get(`/staff/clients/${stranger.client.id}`)

  const trail = async query =>
    (await staff.get(`/staff/audit?${query}`)).body.items
  const hers = await trail(`clientId=${client.id}`)
  expect(hers.map(entry => [entry.action, entry.clientCount])).toEqual([
    ['payment_file.paid', 1],
    ['payment_file.downloaded', 1],
    ['payment_file.created', 1],
    ['withdrawal.approved', 1],
    ['transfer.credited', 1],
    ['import.applied', 2],
  ])
  for (const { clients } of hers)
    expect(clients[0]).toEqual({
      id: client.id,
      name: `Zkušební Klient, ${client.email}`,
      goals: [{ id: goal.id, name: goal.name }],
    })
  expect(await trail(`q=${client.email}`)).toEqual(hers)

  const all = await trail('')
  for (const statement of ['drop table audit_links', ...auditLinks])
    await sql.raw(statement).execute(box.ctx.db)
  expect(await trail('')).toEqual(all)
})
