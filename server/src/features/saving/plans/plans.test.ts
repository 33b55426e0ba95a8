import { pragueDay, pragueInstant } from '@autoinvest/core/calendar/prague'
import { afterEach, describe, expect, test } from 'vitest'

import { fund, makeGoal } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { paymentsJob } from '../../../jobs/payments.ts'
import { rejectWithdrawal } from '../withdrawals/service.ts'

const box = useSandbox({ now: '2027-01-04T08:00:00Z' })

afterEach(async () => {
  await box.play('provider', {})
  await box.ctx.db
    .updateTable('recurringPlans')
    .set({ status: 'cancelled' })
    .execute()
})

async function saver(
  { card = true, ...terms }: Record<string, unknown> = {},
  traits = {}
) {
  const client = await box.client(traits)
  const goal = await makeGoal(box, client)
  const asked = {
    goalId: goal.id,
    amountCzk: 500,
    frequency: 'weekly',
    dayOfPeriod: 3,
    method: 'card',
    ...terms,
  }
  const made = await client.post(
    '/recurring-plans',
    asked,
    await client.confirmed()
  )
  if (card && made.body.method === 'card')
    await box.play(`payments/${made.body.id}`, { outcome: 'paid' })
  const path = `/recurring-plans/${made.body.id}`
  return {
    ...client,
    goal,
    asked,
    made,
    path,
    plan: async () => (await client.get(path)).body,
    change: async change =>
      client.patch(path, change, await client.confirmed()),
    charges: async () =>
      (await client.get('/payments')).body.items
        .toReversed()
        .map(({ createdAt, status }) => [
          pragueDay(new Date(createdAt)),
          status,
        ]),
  }
}

/** Runs only this job, as after an outage that lasted until then. */
async function wakeOn(day) {
  await box.clock.moveTo(pragueInstant(day, '09:00'))
  await paymentsJob.run(box.ctx)
}

describe('card plans', () => {
  test('the 31st runs on 31 January, 28 February and 31 March', async () => {
    const eva = await saver({ frequency: 'monthly', dayOfPeriod: 31 })
    expect(eva.made.body.nextRunAt).toBe('2027-01-31')
    await box.advance(88)
    expect(await eva.charges()).toEqual([
      ['2027-01-31', 'paid'],
      ['2027-02-28', 'paid'],
      ['2027-03-31', 'paid'],
    ])
    expect((await eva.get('/dashboard')).body.depositedCzk).toBe('1500.00')
  })

  test('after an outage only the latest instalment is charged', async () => {
    const eva = await saver()
    await wakeOn('2027-04-29')
    await wakeOn('2027-04-29')
    expect(await eva.charges()).toEqual([['2027-04-29', 'paid']])
    expect((await eva.plan()).nextRunAt).toBe('2027-05-05')
  })

  test('three failed charges in a row pause the plan, and resuming skips what was missed', async () => {
    const eva = await saver()
    const weeks = {
      '2027-05-05': 'failed',
      '2027-05-12': 'failed',
      '2027-05-19': 'paid',
      '2027-05-26': 'failed',
      '2027-06-02': 'pending',
      '2027-06-09': 'failed',
    }
    for (const [day, charges] of Object.entries(weeks)) {
      expect((await eva.plan()).status).toBe('active')
      await box.play('provider', { charges })
      await wakeOn(day)
    }
    expect(await eva.plan()).toMatchObject({
      status: 'paused',
      nextRunAt: null,
    })
    const told = await box.ctx.db
      .selectFrom('notices')
      .select('userId')
      .where('kind', '=', 'plan_paused')
      .execute()
    expect(told).toEqual([{ userId: eva.id }])

    await wakeOn('2027-06-24')
    expect((await eva.change({ status: 'active' })).body).toMatchObject({
      failedCharges: 0,
      nextRunAt: '2027-06-30',
    })
    await wakeOn('2027-06-25')
    expect(await eva.charges()).toHaveLength(6)
  })

  test('the checkout saves the card and returns to the plans', async () => {
    const eva = await saver({ card: false })
    const { checkoutUrl, cardSaved } = eva.made.body
    const path = checkoutUrl.replace('http://localhost/api', '')
    const { headers } = await box.api.post(path, { answer: 'paid' })
    expect(headers.location).toContain(`/goals/${eva.goal.id}/recurring`)
    expect([cardSaved, (await eva.plan()).cardSaved]).toEqual([false, true])
  })

  test('withdrawing all cancels the plan', async () => {
    const eva = await saver()
    await fund(box, eva.goal, 1000)
    const all = { goalId: eva.goal.id, all: true }
    await eva.post('/withdrawals', all, await eva.confirmed())
    await wakeOn('2027-07-01')
    expect(await eva.charges()).toEqual([])
    expect((await eva.change({ status: 'active' })).status).toBe(409)
    expect((await eva.get('/recurring-plans')).body.items).toEqual([])
  })
})

describe('standing orders', () => {
  const method = 'standing_order'

  test('a monthly one has a QR code, and a weekly one only the details', async () => {
    const monthly = await saver({ method, frequency: 'monthly' })
    const { account, variableSymbol, nextRunAt, qrPayload } = monthly.made.body
    expect(qrPayload).toBe(
      `SPD*1.0*ACC:${account}*AM:500.00*CC:CZK*DT:${nextRunAt.replaceAll('-', '')}*FRQ:1M*X-VS:${variableSymbol}*MSG:VKLAD`
    )
    const weekly = await saver({ method })
    expect(weekly.made.body).toMatchObject({ account, qrPayload: null })
    await wakeOn('2027-07-08')
    expect(await weekly.charges()).toEqual([])
    expect((await weekly.plan()).nextRunAt).toBe('2027-07-14')
  })

  test('pausing says to stop it at the bank, and what still arrives is invested', async () => {
    const eva = await saver({ method })
    const paused = await eva.change({ status: 'paused' })
    expect(paused.body.note).toContain('stop the standing order at your bank')
    const { variableSymbol } = eva.goal
    await box.play('transfers', { variableSymbol, amountCzk: 500, bankId: '1' })
    const orders = await eva.get(`/goals/${eva.goal.id}/orders`)
    expect(orders.body.items[0]).toMatchObject({ side: 'buy' })
  })
})

describe('changes', () => {
  test('moving the day charges no month twice, also across a pause', async () => {
    const eva = await saver({ frequency: 'monthly', dayOfPeriod: 10 })
    await wakeOn('2027-07-10')
    await wakeOn('2027-07-11')
    await eva.change({ dayOfPeriod: 15 })
    await eva.change({ status: 'paused' })
    await eva.change({ status: 'active' })
    await wakeOn('2027-07-15')
    await wakeOn('2027-08-15')
    expect(await eva.charges()).toEqual([
      ['2027-07-10', 'paid'],
      ['2027-08-15', 'paid'],
    ])
  })

  test('a plan with no card fails, and may be moved within that month', async () => {
    const eva = await saver({
      card: false,
      frequency: 'monthly',
      dayOfPeriod: 16,
    })
    await wakeOn('2027-08-16')
    expect(await eva.charges()).toEqual([['2027-08-16', 'failed']])
    expect((await eva.change({ dayOfPeriod: 20 })).body.nextRunAt).toBe(
      '2027-08-20'
    )
  })

  test.each(['rejected', 'cancelled'])(
    'plans come back as they were when withdrawing all is %s',
    async outcome => {
      const eva = await saver({ frequency: 'monthly', dayOfPeriod: 25 })
      const confirmed = async (path, body) =>
        (await eva.post(path, body, await eva.confirmed())).body
      for (const status of ['paused', 'cancelled']) {
        const { id } = await confirmed('/recurring-plans', eva.asked)
        await eva.patch(
          `/recurring-plans/${id}`,
          { status },
          await eva.confirmed()
        )
      }
      await fund(box, eva.goal, 1000)
      const { id } = await confirmed('/withdrawals', {
        goalId: eva.goal.id,
        all: true,
      })
      if (outcome === 'rejected')
        await rejectWithdrawal(box.ctx, id, 'No such account.')
      else await eva.post(`/withdrawals/${id}/cancel`, {})
      expect((await eva.get('/recurring-plans')).body.items).toMatchObject([
        { status: 'paused' },
        { status: 'active', nextRunAt: '2027-08-25' },
      ])
    }
  )
})

describe('refusals', () => {
  test('no plan is made or changed without a fresh confirmation', async () => {
    const eva = await saver()
    const used = await eva.confirmed()
    await eva.patch(eva.path, { amountCzk: '1 000' }, used)
    for (const headers of [{}, used]) {
      const replies = [
        await eva.post('/recurring-plans', eva.asked, headers),
        await eva.patch(eva.path, { status: 'paused' }, headers),
        await eva.delete(eva.path, undefined, headers),
      ]
      for (const { status, body } of replies)
        expect([status, body.code]).toEqual([403, 'confirmation_required'])
    }
    expect((await eva.get('/recurring-plans')).body.items).toMatchObject([
      { status: 'active', amountCzk: '1000.00' },
    ])
  })

  test('a retry with the same key gets the same plan, though its confirmation is spent', async () => {
    const eva = await saver()
    const headers = { ...(await eva.confirmed()), 'idempotency-key': 'one' }
    const create = () => eva.post('/recurring-plans', eva.asked, headers)
    expect((await create()).body.id).toBe((await create()).body.id)
    expect((await eva.get('/recurring-plans')).body.items).toHaveLength(2)
  })

  test('an amount under 100 and a day that does not exist name their field', async () => {
    const field = async terms => (await saver(terms)).made.body.field
    expect(await field({ amountCzk: 99 })).toBe('amountCzk')
    expect(await field({ dayOfPeriod: 8 })).toBe('dayOfPeriod')
    const eva = await saver({ frequency: 'monthly', dayOfPeriod: 20 })
    const weekly = await eva.change({ frequency: 'weekly' })
    expect(weekly.body.field).toBe('dayOfPeriod')
  })

  test("a plan waits for approval, and another client's is not found", async () => {
    const waiting = await saver({}, { kycStatus: 'pending_review' })
    expect(waiting.made.body.code).toBe('kyc_not_approved')
    const [eva, jan] = [await saver(), await saver()]
    expect((await jan.get(eva.path)).status).toBe(404)
    const cancel = await jan.delete(eva.path, undefined, await jan.confirmed())
    expect(cancel.status).toBe(404)
  })
})
