import { crowns } from '@autoinvest/core/money/amounts'
import {
  cancelWithdrawal,
  requestWithdrawal,
  reverseDeposit,
} from '@autoinvest/core/portfolio/withdrawing'
import { sql } from 'kysely'
import { beforeAll, describe, expect, it, vi } from 'vitest'

import { fileOf, pagesOf, withdraw } from '../../../../test/activity.ts'
import { fund, makeGoal } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { today } from '../../../context.ts'
import { amountsRow, letter } from '../../../files/pdf/blocks.ts'
import { statementsJob } from '../../../jobs/statements.ts'
import { changeGoal } from '../../books/operate.ts'

const box = useSandbox({ now: '2027-03-29T08:00:00Z' })

const LONG_NAME = 'WWWWWWWWWWMMMMMMMMMMŠŠŠŠŠŠŠŠŠŠWWWWWWWWWW'

async function named(fullName: string, locale = 'cs') {
  const client = await box.client()
  const { db } = box.ctx
  await db
    .updateTable('kycProfiles')
    .set({ fullName })
    .where('userId', '=', client.id)
    .execute()
  await client.patch('/me', { locale })
  return client
}

const statementsOf = async client =>
  (await client.get('/statements')).body.items
const monthsOf = async client =>
  (await statementsOf(client)).map(one => one.month)

async function pagesOfStatement(client, month: string) {
  const all = await statementsOf(client)
  return pagesOf(
    await fileOf(
      client,
      all.find(one => one.month === month)
    )
  )
}

let ha, olena, busy, leaver, midnight, unlucky, roof

beforeAll(async () => {
  ha = await named('Nguyễn Thị Hà')
  olena = await named('Олена Коваль', 'en')
  ;[busy, leaver, midnight, unlucky] = await Promise.all(
    [1, 2, 3, 4].map(() => box.client())
  )
  roof = await makeGoal(box, ha, {
    name: 'Střecha, kůň, ďábel',
    targetDate: '2034-06-01',
  })
  await fund(box, roof, 250_000)
  await fund(
    box,
    await makeGoal(box, ha, {
      name: '🏖️ Dovolená'.normalize('NFD'),
      riskLevel: 2,
    }),
    12_000
  )
  await fund(box, await makeGoal(box, olena), 4500)
  await olena.post('/questionnaire', {
    answers: [5, 4, 4, 4, 4, 7, 3, 2].map((answer, at) => ({
      questionId: at + 1,
      answer,
    })),
    confirmMoves: true,
  })
  const long = await makeGoal(box, busy, { name: LONG_NAME })
  for (let count = 0; count < 50; count++)
    await fund(box, long, 1_000_000 - count)
  const left = await makeGoal(box, leaver)
  await fund(box, left, 1000)
  const failing = await unlucky.post('/payments', {
    goalId: (await makeGoal(box, unlucky)).id,
    method: 'card',
    amountCzk: 500,
  })
  await box.play(`payments/${failing.body.id}`, { outcome: 'failed' })
  await box.advance(2)
  await withdraw(leaver, left, 'all')
  // 22:30 UTC on 31 March.
  await box.play('advance', { minutes: 14 * 60 + 30 })
  await box.play('payouts', {})
  await fund(box, await makeGoal(box, midnight), 1000)
})

describe('issuing', () => {
  it('waits for the 5th, and for a goal that the daily run is behind on', async () => {
    await box.advance(3)
    expect(await monthsOf(ha)).toEqual([])
    const behind = (days: number) =>
      sql`update books set valued_on = valued_on - ${days}::int where user_id = ${olena.id}`.execute(
        box.ctx.db
      )
    await box.play('advance', { minutes: 23 * 60 })
    await behind(10)
    await box.play('advance', { minutes: 60 })
    expect([await monthsOf(ha), await monthsOf(olena)]).toEqual([
      ['2027-03'],
      [],
    ])
    await behind(-10)
    await box.play('advance', { minutes: 61 })
    expect(await monthsOf(olena)).toEqual(['2027-03'])
  })

  it("makes none for a failed payment, and counts 22:30 UTC on 31 March as April's", async () => {
    expect([await monthsOf(unlucky), await monthsOf(midnight)]).toEqual([
      [],
      [],
    ])
  })

  it('catches up missed months, once each, and none without activity', async () => {
    const down = vi.spyOn(statementsJob, 'run').mockResolvedValue()
    await box.advance(62)
    down.mockRestore()
    expect(await monthsOf(ha)).toEqual(['2027-03'])
    await Promise.all([statementsJob.run(box.ctx), statementsJob.run(box.ctx)])
    expect(await monthsOf(ha)).toEqual(['2027-05', '2027-04', '2027-03'])
    expect(await monthsOf(leaver)).toEqual(['2027-04', '2027-03'])
    expect(await monthsOf(midnight)).toEqual(['2027-05', '2027-04'])
  })
})

describe('a statement', () => {
  it('prints Czech, Vietnamese and Ukrainian as they went in', async () => {
    const text = (await pagesOfStatement(ha, '2027-03')).join(' ')
    for (const words of [
      'Výpis za březen 2027',
      'Nguyễn Thị Hà',
      'Střecha, kůň, ďábel',
      'Dovolená',
      'Proč vám toto složení stále vyhovuje',
    ])
      expect(text).toContain(words)
    const [english] = await pagesOfStatement(olena, '2027-03')
    expect(english).toContain('Олена Коваль')
    expect(english).toContain('Statement for March 2027')
  })

  it('does not call a mix suitable whose very bad year is more than she can bear', async () => {
    const text = (await pagesOfStatement(olena, '2027-03')).join(' ')
    expect(text).toMatch(/could take about [\d.]+% .* you can bear 10% at most/)
    expect(text).not.toContain('suits you')
  })

  it('breaks no amount in a goal’s sum, however many terms it has', async () => {
    const labels = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h', 'i']
    const amount = '−14\u00a0372\u00a0000,00\u00a0Kč'
    const { dealer } = box.ctx.config
    const client = { fullName: 'Eva', address: '' }
    const file = await letter(
      {
        language: 'cs',
        title: 'Výpis',
        dealer,
        client,
        facts: [],
        madeAt: new Date(0),
      },
      paper =>
        amountsRow(
          paper,
          labels.map(label => [label, amount])
        )
    )
    const [page] = await pagesOf(file)
    expect(page.match(/−14\s372\s000,00\sKč/g)).toHaveLength(9)
  })

  it('is issued for a month whose only activity is a fee of 0.24', async () => {
    expect((await pagesOfStatement(olena, '2027-04')).join(' ')).toContain(
      '4,500.00 Kč × 0.99% a year × 2 days ÷ 365 0.24 Kč'
    )
  })

  it('lists each of 300 trades under a 40-character name, on numbered pages', async () => {
    const pages = await pagesOfStatement(busy, '2027-03')
    expect(pages.join(' ').match(/Nákup/g)).toHaveLength(300)
    expect(pages[0]).toContain(LONG_NAME)
    pages.forEach((page, index) =>
      expect(page).toContain(`Strana ${index + 1} z ${pages.length}`)
    )
  })

  it('never changes once issued', async () => {
    const [first] = await statementsOf(ha)
    const before = await fileOf(ha, first)
    await ha.patch(`/goals/${roof.id}`, { name: 'Auto' })
    await ha.patch('/me', { locale: 'en' })
    await statementsJob.run(box.ctx)
    expect((await fileOf(ha, first)).equals(before)).toBe(true)
    await expect(box.ctx.db.deleteFrom('statements').execute()).rejects.toThrow(
      'append-only'
    )
  })

  it('is served only to its owner', async () => {
    const path = (await statementsOf(ha))[0].fileUrl.replace('/api', '')
    const statuses = await Promise.all(
      [ha, olena, box.api].map(async caller => (await caller.get(path)).status)
    )
    expect(statuses).toEqual([200, 404, 401])
    expect((await ha.get(path)).headers['content-type']).toBe('application/pdf')
  })
})

it('accounts for a split, a reversed deposit and a rejected withdrawal, on screen and on paper', async () => {
  const client = await named('Eva Nová', 'en')
  const goal = await makeGoal(box, client)
  await fund(box, goal, 10_000)
  await box.advance(3)
  await box.ctx.db
    .insertInto('splits')
    .values({
      isin: 'IE00B5BMR087',
      date: today(box.ctx),
      newUnits: 4,
      oldUnits: 1,
    })
    .execute()
  await box.advance(1)
  const owner = { userId: client.id, goalId: goal.id }
  await changeGoal(box.ctx, owner, ({ book, desk }) => {
    cancelWithdrawal(book, desk, requestWithdrawal(book, desk, crowns(300)))
    reverseDeposit(book, desk, crowns(2000))
  })
  await box.advance(27)

  const { items } = (await client.get('/transactions?to=2027-06-30')).body
  const shown = async type =>
    (
      await client.get(
        `/transactions/${items.find(row => row.type === type).id}`
      )
    ).body
  expect((await shown('split')).explanation).toContain(
    'Your 1.20 units became 4.80'
  )
  expect(await shown('withdrawal')).toMatchObject({
    status: 'rejected',
    signedCzk: '0.00',
  })
  expect(await shown('reversal')).toMatchObject({
    status: 'done',
    signedCzk: '-2000.00',
  })
  expect((await client.get('/transactions/totals')).body).toMatchObject({
    paidInCzk: '8000.00',
    takenOutCzk: '0.00',
  })
  const text = (await pagesOfStatement(client, '2027-06')).join(' ')
  for (const words of [
    'Paid in +8,000.00 Kč',
    '1.20 units became 4.80',
    'Reversed deposit',
    'In total +8,000.00 Kč',
  ])
    expect(text).toContain(words)
  expect(text).not.toContain('Withdrawal')
})
