import { afterAll, expect, test } from 'vitest'

import {
  everyPage,
  fileOf,
  pagesOf,
  withdraw,
} from '../../../../test/activity.ts'
import { backOffice } from '../../../../test/back-office.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { verifyBooks } from '../../books/verify.ts'

const box = useSandbox({ now: '2027-10-27T08:00:00Z' })
afterAll(async () =>
  expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
)

const pay = ({ variableSymbol }, amountCzk: number) =>
  box.play('transfers', { variableSymbol, amountCzk })

async function saver(traits = {}) {
  const client = await box.client({ birthDate: '1990-05-14', ...traits })
  const make = async (name, more = {}) =>
    (await client.post('/goals', { name, type: 'retirement', ...more })).body
  const dip = async (query = '') => (await client.get(`/dip${query}`)).body
  const locked = await make('Důchod', { dip: true })
  return {
    ...client,
    make,
    dip,
    locked,
    free: await make('Byt', { type: 'house' }),
    employer: { variableSymbol: (await dip()).employerSymbol },
    sure: async (path, body = {}) =>
      client.post(path, body, await client.confirmed()),
    valueOf: async goal =>
      (await client.get(`/goals/${goal.id}`)).body.valueCzk,
    documents: async () => (await client.get('/dip/documents')).body.items,
    notices: async kind =>
      (await everyPage(client, '/notices?limit=50')).filter(
        (notice: Record<string, unknown>) => notice.kind === kind
      ),
  }
}

async function reverse({ variableSymbol }, amountCzk: number) {
  const staff = await box.staff()
  await box.play('transfers', { variableSymbol, amountCzk, reversal: true })
  const [{ id }] = (await staff.get('/staff/transfers')).body.items.filter(
    line => line.kind === 'credit_reversal'
  )
  const { originals } = (await staff.get(`/staff/transfers/${id}/related`)).body
  const booked = await staff.post(`/staff/transfers/${id}/book`, {
    originalId: originals[0].id,
  })
  expect(booked.status).toBe(204)
}

const textOf = async (client, fileUrl: string) =>
  pagesOf(await fileOf(client, { fileUrl }))

test('one contract serves her retirement goals, and only while the operator offers it', async () => {
  const eva = await saver()
  expect(await eva.dip()).toMatchObject({
    openedOn: '2027-10-27',
    unlocksOn: '2050-01-01',
  })
  expect(
    (await (await saver({ birthDate: '1970-05-14' })).dip()).unlocksOn
  ).toBe('2037-10-27')
  expect(await eva.make('Dům', { type: 'house', dip: true })).toMatchObject({
    field: 'dip',
  })
  expect(eva.free).toMatchObject({ dip: false, locked: false })
  const unverified = await saver({ kycStatus: 'none' })
  expect(await unverified.dip()).toMatchObject({
    unlocksOn: null,
    employerSymbol: null,
    locked: true,
  })

  const staff = await box.staff()
  await staff.put('/staff/dip', { offered: false })
  const late = await box.client()
  const asked = { name: 'Důchod', type: 'retirement', dip: true }
  expect((await late.post('/goals', asked)).body.code).toBe('dip_not_offered')
  expect((await late.get('/dip')).status).toBe(404)
  expect((await eva.post('/goals', asked)).body.dipId).toBe(eva.locked.dipId)
  await staff.put('/staff/dip', { offered: true })

  const limits = {
    ownLimitCzk: 60_000,
    employerLimitCzk: 50_000,
    taxRate: '0.15',
  }
  expect(
    (await staff.put('/staff/dip/limits', { ...limits, year: 2026 })).status
  ).toBe(400)
  await staff.put('/staff/dip/limits', { ...limits, year: 2029 })
  expect((await eva.dip('?year=2028')).roomCzk).toBe('48000.00')
  expect((await eva.dip('?year=2029')).roomCzk).toBe('60000.00')
})

test('no route of hers lets money out early without endDip', async () => {
  const eva = await saver()
  const { locked, free } = eva
  const second = await eva.make('Chata na stáří', { dip: true })
  await pay(locked, 20_000)
  await pay(free, 5000)
  await box.advance(1)
  const goalId = locked.id
  const move = (from, to) =>
    eva.post('/moves', {
      fromGoalId: from.id,
      toGoalId: to.id,
      amountCzk: 1000,
    })

  const refused = [
    await eva.sure('/withdrawals', { goalId, amountCzk: 100 }),
    await eva.sure('/withdrawals', {
      goalId,
      amountCzk: 100,
      fromCrowns: true,
    }),
    await eva.sure('/withdrawals', { goalId, all: true }),
    await eva.sure('/withdrawals', { goalId, amountCzk: 100, endDip: true }),
    await move(locked, free),
    await move(free, locked),
    await eva.patch(`/goals/${goalId}`, { type: 'house' }),
    await eva.patch(`/goals/${goalId}`, { dip: false }),
    await eva.sure('/me/closure'),
  ]
  expect(refused.map(({ status, body }) => `${status} ${body.code}`)).toEqual(
    refused.map(() => '409 dip_locked')
  )
  expect((await eva.delete(`/goals/${goalId}`)).body.code).toBe(
    'goal_not_empty'
  )
  expect(
    (await eva.patch(`/goals/${free.id}`, { type: 'retirement', dip: true }))
      .status
  ).toBe(400)
  expect((await eva.get('/withdrawals')).body.items).toEqual([])
  expect(await eva.valueOf(locked)).toBe('20000.00')

  // Inside the contract money moves freely, and is no new contribution.
  expect((await move(locked, second)).status).toBe(201)
  expect((await eva.dip()).ownCzk).toBe('20000.00')
  expect(
    (await eva.sure('/withdrawals', { goalId: second.id, all: true })).body.code
  ).toBe('dip_locked')

  // The split gives it neither overflow nor the share of a goal that has gone.
  const full = await eva.make('Rezerva', {
    type: 'reserve',
    targetAmount: 1000,
  })
  const gone = await eva.make('Kolo', { type: 'other' })
  const parts = [locked, free, full, gone].map(goal => ({
    goalId: goal.id,
    share: '0.25',
  }))
  const split = (await eva.put('/split', { parts }, await eva.confirmed())).body
  await eva.delete(`/goals/${gone.id}`)
  await pay(split, 8000)
  expect(await Promise.all([locked, free, full].map(eva.valueOf))).toEqual([
    '21000.00',
    '10000.00',
    '1000.00',
  ])
  expect((await eva.dip()).ownCzk).toBe('22000.00')
  await reverse(split, 8000)
  expect((await eva.dip()).ownCzk).toBe('20000.00')
})

test('the suggested split fills the deduction after the reserve', async () => {
  const eva = await saver()
  await eva.patch(`/goals/${eva.free.id}`, {
    targetAmount: 900_000,
    targetDate: '2030-01-01',
  })
  const reserve = await eva.make('Rezerva', {
    type: 'reserve',
    targetAmount: 24_000,
  })
  const { parts } = (await eva.get('/split/suggestion?monthlyCzk=10000')).body
  expect(parts.map(part => [part.goalId, part.share])).toEqual([
    [reserve.id, '0.2'],
    [eva.locked.id, '0.4'],
    [eva.free.id, '0.4'],
  ])
})

/** Oldest first within each side, from nothing but her list of trades. */
function gainsOf(trades, sideOf) {
  const piles = {}
  const totals = { proceeds: 0, cost: 0 }
  for (const { goalId, trade } of trades) {
    const pile = (piles[sideOf(goalId) + trade.isin] ??= [])
    const [amount, units] = [Number(trade.amountCzk), Number(trade.units)]
    if (trade.side === 'buy') {
      pile.push({ units, each: amount / units })
      continue
    }
    totals.proceeds += amount
    for (let left = units; left > 1e-9;) {
      const taken = Math.min(left, pile[0].units)
      totals.cost += taken * pile[0].each
      left -= taken
      if ((pile[0].units -= taken) < 1e-9) pile.shift()
    }
  }
  return totals
}

test('lots of one fund stay apart inside and outside, and share the 100,000 limit', async () => {
  const eva = await saver()
  await pay(eva.locked, 70_000)
  await box.advance(1)
  for (const assetClass of ['equity', 'bond'])
    await box.play('market', { assetClass, factor: 1.3 })
  await pay(eva.free, 90_000)
  await box.advance(4)
  const summary = async () => (await eva.get('/yearly-summaries/2027')).body

  // Her newer lots outside go first, though older and cheaper ones lie inside.
  await withdraw(eva, eva.free, 60_000)
  await box.advance(1)
  // The only gain so far is on the few crowns sold inside for October's fee.
  expect(Number((await summary()).all.gainCzk)).toBeLessThan(5)
  const foreseen = (await eva.get('/dip/ending')).body
  await eva.sure('/withdrawals', {
    goalId: eva.locked.id,
    all: true,
    endDip: true,
  })
  await box.advance(1)

  const trades = [
    ...(await everyPage(eva, '/transactions?type=buy')).toReversed(),
    ...(await everyPage(eva, '/transactions?type=sell')).toReversed(),
  ].filter(row => row.status === 'filled')
  const fundsOf = goal =>
    new Set(
      trades.filter(row => row.goalId === goal.id).map(row => row.trade!.isin)
    )
  expect(fundsOf(eva.free)).toEqual(fundsOf(eva.locked))
  const { proceeds, cost } = gainsOf(trades, id => id === eva.locked.id)
  const { all, taxableGainCzk, withinLimit } = await summary()
  expect(withinLimit).toBe(false)
  expect(Number(all.proceedsCzk)).toBeCloseTo(proceeds, 2)
  expect(Number(all.costCzk)).toBeCloseTo(cost, 1)
  expect(Number(taxableGainCzk)).toBeCloseTo(proceeds - cost, 1)
  expect(Number(foreseen.taxableGainCzk)).toBeCloseTo(proceeds - cost, 0)
  expect(proceeds - cost).toBeGreaterThan(15_000)

  // What is left outside has gained nothing, so selling it would add no tax.
  expect(
    (await eva.post('/withdrawals/preview', { goalId: eva.free.id, all: true }))
      .body.tax.taxableGainCzk
  ).toBe(taxableGainCzk)
})

test('a year ends in a certificate, which a reversal corrects, and ending early taxes it', async () => {
  const eva = await saver()
  const second = await eva.make('Chata na stáří', { dip: true })
  await eva.put('/dip/employer', { goalId: second.id })
  const order = await eva.post('/payments', {
    goalId: second.id,
    amountCzk: 12_000,
    method: 'bank_order',
  })
  await pay(eva.locked, 30_000)
  await pay(eva.employer, 12_000)
  expect((await pay(eva.employer, 1000.5)).reason).toBe('not_whole_crowns')
  expect((await eva.get(`/payments/${order.body.id}`)).body.status).toBe(
    'pending'
  )
  expect(await eva.valueOf(second)).toBe('12000.00')
  const deposits = await everyPage(eva, '/transactions?type=deposit')
  expect(deposits.filter(row => row.byEmployer)).toMatchObject([
    { amountCzk: '12000.00' },
  ])
  const payroll = await textOf(eva, '/api/dip/employer/file')
  expect(payroll).toHaveLength(1)
  expect(payroll[0]).toMatch(
    new RegExp(`${eva.employer.variableSymbol}.*whole crowns`)
  )
  expect((await textOf(eva, '/api/dip/contract/file'))[0]).toContain('2050')

  await eva.put('/dip/elsewhere/2027', { amountCzk: 6000 })
  await box.advance(3)
  await pay(eva.locked, 21_000)
  await pay(eva.locked, 9000)
  await eva.put('/dip/elsewhere/2027', { amountCzk: 0 })
  await box.advance(62)
  expect(await eva.notices('dip_room')).toMatchObject([
    { text: expect.stringMatching(/^Another 12,000\sKč/) },
  ])
  expect(await eva.dip('?year=2027')).toMatchObject({
    ownCzk: '60000.00',
    employerCzk: '12000.00',
    deductibleCzk: '48000.00',
    worthCzk: '7200.00',
  })
  const [certificate, ...more] = await eva.documents()
  expect(more).toEqual([])
  expect((await textOf(eva, certificate.fileUrl))[0]).toMatch(
    /60.000.00 Kč.*12.000.00 Kč.*48.000.00 Kč/
  )
  expect(
    (await (await box.client()).get(certificate.fileUrl.slice(4))).status
  ).toBe(404)

  await pay(eva.locked, 2000)
  await pay(eva.employer, 1000)
  await reverse(eva.locked, 21_000)
  await box.advance(3)
  const [corrected] = await eva.documents()
  expect(corrected).toMatchObject({ kind: 'correction', year: 2027 })
  expect((await textOf(eva, corrected.fileUrl))[0]).toMatch(/39.000.00 Kč/)
  expect(await eva.notices('dip_correction')).toHaveLength(1)
  expect((await eva.dip()).ownCzk).toBe('2000.00')

  expect((await eva.get('/dip/ending')).body).toMatchObject({
    deductedCzk: '39000.00',
    employerCzk: '13000.00',
    taxCzk: '7800.00',
    forfeitCzk: '2000.00',
  })
  const ending = { goalId: eva.locked.id, all: true, endDip: true }
  expect((await eva.post('/withdrawals', ending)).status).toBe(403)
  const { id } = (await eva.sure('/withdrawals', ending)).body
  expect((await eva.post(`/withdrawals/${id}/cancel`)).body.code).toBe(
    'not_cancellable'
  )
  expect((await eva.get('/withdrawals')).body.items).toMatchObject([
    { all: true },
    { all: true },
  ])
  expect(await eva.dip()).toMatchObject({
    locked: false,
    deductibleCzk: '0.00',
  })
  expect((await textOf(eva, (await eva.documents())[0].fileUrl))[0]).toMatch(
    /39.000.00 Kč.*13.000.00 Kč.*7.800.00 Kč/
  )
  expect((await pay(eva.employer, 1000)).reason).toBe('goal_closed')
  expect((await eva.make('Znovu', { dip: true })).dipId).not.toBe(second.dipId)
})

test('once it has unlocked, withdrawals are ordinary, and closing the account certifies the year', async () => {
  const eva = await saver()
  await pay(eva.locked, 5000)
  await box.ctx.db
    .updateTable('dipContracts')
    .set({ unlocksOn: (await eva.dip()).openedOn })
    .where('userId', '=', eva.id)
    .execute()
  expect((await withdraw(eva, eva.locked, 1000)).canCancel).toBe(true)
  expect(await eva.dip()).toMatchObject({
    endedOn: null,
    deductibleCzk: '5000.00',
  })
  expect((await eva.sure('/me/closure')).status).toBeLessThan(300)
  for (let step = 0; step < 2; step++) {
    await box.advance(3)
    await box.play('payouts', {})
  }
  await box.advance(0)
  expect(
    await box.ctx.db
      .selectFrom('dipDocuments')
      .select(['kind', 'own'])
      .where('userId', '=', eva.id)
      .execute()
  ).toEqual([{ kind: 'certificate', own: 500_000n }])
})

test('a chargeback takes a locked deposit back, and it counts no more', async () => {
  const eva = await saver()
  await pay(eva.locked, 5000)
  const card = { goalId: eva.locked.id, method: 'card', amountCzk: 3000 }
  const { id } = (await eva.post('/payments', card)).body
  await box.play(`payments/${id}`, { outcome: 'paid' })
  await box.advance(1)
  expect((await eva.dip()).ownCzk).toBe('8000.00')
  await box.play(`payments/${id}`, { outcome: 'charged_back' })
  const staff = await backOffice(box)
  const [chargeback] = await staff.queued(eva.locked.variableSymbol)
  await staff.decide(chargeback, 'book', { originalId: id })
  await box.advance(1)
  expect(await eva.valueOf(eva.locked)).toBe('5000.00')
  expect(await eva.dip()).toMatchObject({ ownCzk: '5000.00', locked: true })
})

test('a bailiff is paid from a locked goal, and the rest stays locked', async () => {
  const eva = await saver()
  const goalId = eva.locked.id
  await pay(eva.locked, 20_000)
  await box.advance(1)
  const staff = await box.staff()
  const { body: distraint } = await staff.post(
    `/staff/clients/${eva.id}/restrictions`,
    {
      blocks: 'withdrawals',
      cause: 'distraint',
      amountCzk: 6000,
      note: 'Order 15',
    }
  )
  const { body: forced } = await staff.post(
    `/staff/restrictions/${distraint.id}/payouts`,
    {
      goalId,
      amountCzk: 6000,
      name: 'Exekutorský úřad',
      iban: 'CZ5508000000001234567899',
      note: 'Order 15',
    }
  )
  await box.advance(1)
  await box.play('payouts', {})
  expect((await eva.get(`/withdrawals/${forced.id}`)).body.status).toBe('paid')
  expect(await eva.valueOf(eva.locked)).toBe('14000.00')
  expect(await eva.dip()).toMatchObject({ ownCzk: '20000.00', endedOn: null })
  expect(
    (await eva.sure('/withdrawals', { goalId, amountCzk: 100 })).body.code
  ).toBe('dip_locked')
})
