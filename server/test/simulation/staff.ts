import { addDays } from '@autoinvest/core/calendar/days'
import { parseMoney } from '@autoinvest/core/money/amounts'

import { today } from '../../src/context.ts'
import { liveMarket } from '../../src/features/market/live.ts'
import { publishModels } from '../../src/features/market/publish.ts'
import { gpc } from '../bank-files.ts'
import type { World } from './world.ts'

/** The bank's statement overlaps earlier ones, and is often imported twice. */
async function importStatement({
  box,
  dice,
  staff,
  call,
  transfers,
  outside,
}: World) {
  const firstNew = transfers.find(transfer => !transfer.imported)
  if (!firstNew) return
  const since = addDays(firstNew.date, -dice.between(0, 3))
  const listed = transfers.filter(transfer => transfer.date >= since)
  const file = Buffer.from(
    gpc(listed, { iban: box.ctx.config.dealer.iban, opening: null })
  )
  for (let times = dice.between(1, 2); times > 0; times--) {
    const { code, message } = await call('import', () =>
      staff.post('/staff/imports/bank', file, {
        'content-type': 'application/octet-stream',
      })
    )
    if (code) throw new Error(message)
  }
  for (const transfer of listed.filter(each => !each.imported)) {
    transfer.imported = true
    if (!transfer.reversal) outside.byBank += BigInt(transfer.amount)
  }
}

async function clearTransfers({ dice, staff, call, savers }: World) {
  for (const { id, kind, canAssign } of (
    await call('look', () => staff.get('/staff/transfers'))
  ).items) {
    const path = `/staff/transfers/${id}`
    const variableSymbol = dice.pick(savers).goals[0]?.variableSymbol
    if (kind !== 'credit') {
      const [original] = (
        await call('look', () => staff.get(`${path}/related`))
      ).originals
      if (original)
        await call('reversal', () =>
          staff.post(`${path}/book`, { originalId: original.id })
        )
      else
        await call('dismissal', () =>
          staff.post(`${path}/dismiss`, { reason: 'It was returned.' })
        )
    } else if (canAssign && dice.chance(0.5))
      await call('assignment', () =>
        staff.post(`${path}/assign`, { variableSymbol })
      )
    else await call('return', () => staff.post(`${path}/return`))
  }
}

async function clearWithdrawals({ dice, staff, call, outside }: World) {
  const open = async () =>
    (await call('look', () => staff.get('/staff/withdrawals?limit=200'))).items
  const alerts = await call('look', () =>
    staff.get('/staff/compliance-alerts?limit=200')
  )
  for (const { id } of alerts.items)
    await call('alert', () =>
      staff.post(`/staff/compliance-alerts/${id}/close`, { reason: 'Checked' })
    )
  for (const { id, sold, approved } of await open()) {
    if (dice.chance(0.08))
      await call('rejection', () =>
        staff.post(`/staff/withdrawals/${id}/reject`, {
          reason: 'Please call us.',
        })
      )
    else if (sold && !approved)
      await call('approval', () =>
        staff.post(`/staff/withdrawals/${id}/approve`)
      )
  }
  await call('payment file', () => staff.post('/staff/payment-files', {}))
  for (const { id, amountCzk, fileNumber } of await open()) {
    if (fileNumber === null) continue
    const { code } = await call('payout', () =>
      staff.post(`/staff/withdrawals/${id}/paid`)
    )
    if (!code) outside.paidOut += parseMoney(amountCzk)
  }
}

async function changeTerms({ box, dice, staff, call, count }: World) {
  if (dice.chance(0.5)) {
    const body = {
      validFrom: addDays(today(box.ctx), dice.between(1, 20)),
      rate: dice.pick(['0.0079', '0.0099', '0.012']),
    }
    return call('fee rate', () => staff.post('/staff/settings/fee-rates', body))
  }
  const { weights, ...model } = dice.pick((await liveMarket(box.ctx)).models)
  const shift = weights[0].weight / 10n
  const moved = weights.map((line, index) => ({
    ...line,
    weight: line.weight + ([-shift, shift][index] ?? 0n),
  }))
  await publishModels(box.ctx, [{ ...model, weights: moved }])
  count('new model')
}

function changeInterest({ box, dice, staff, call }: World) {
  const body = {
    validFrom: addDays(today(box.ctx), dice.between(0, 10)),
    rate: dice.pick(['0', '0.0125', '0.0365', '0.065432']),
  }
  return call('interest rate', () =>
    staff.post('/staff/settings/interest-rates', body)
  )
}

export async function staffMorning(world: World) {
  const { dice, staff, call, transfers } = world
  const reversed =
    dice.chance(0.05) &&
    transfers.findLast(transfer => transfer.imported && !transfer.reversal)
  if (reversed)
    world.sendTransfer({
      amount: -reversed.amount,
      symbol: reversed.symbol,
      reversal: true,
    })
  if (dice.chance(0.8)) await importStatement(world)
  if (dice.chance(0.5)) await clearTransfers(world)
  if (dice.chance(0.5)) await clearWithdrawals(world)
  if (dice.chance(0.03)) await changeTerms(world)
  if (dice.chance(0.05)) await changeInterest(world)
  if (world.halted ? dice.chance(0.5) : dice.chance(0.01)) {
    world.halted = !world.halted
    await call('halt', () =>
      staff.put('/staff/halt', { halted: world.halted, reason: 'A drill.' })
    )
  }
}
