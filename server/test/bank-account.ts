import { today } from '../src/context.ts'
import { backOffice } from './back-office.ts'
import { gpc, type Transfer } from './bank-files.ts'
import type { TestSandbox } from './sandbox.ts'

export const CLIENT_IBAN = 'CZ6508000000192000145399'

/** A bank that keeps its own balance, for a sandbox whose own bank is not played. */
export function bankAccount(opening = 0) {
  let balance = opening
  let serial = 1_000_000
  /** Books lines today, and gives their statement. */
  return function issue({ ctx }: TestSandbox, lines: Transfer[] = []) {
    const date = today(ctx)
    const file = gpc(
      lines.map(line => ({ date, id: String(serial++), ...line })),
      { iban: ctx.config.dealer.iban, opening: balance, closedOn: date }
    )
    for (const { amount } of lines) balance += amount
    return file
  }
}

/** A member of staff at the Reconciliation page. */
export async function reconciler(box: TestSandbox) {
  const staff = await backOffice(box)
  const page = async () => (await staff.get('/staff/reconciliation')).body
  return {
    ...staff,
    page,
    open: async () =>
      (await page()).differences.map(each => [each.kind, each.amountCzk]),
    async take(file: string) {
      const { status, body } = await staff.upload('bank', file)
      if (status !== 200) throw new Error(body.message)
      return body
    },
    async book(kind: string, way: string, more = {}) {
      const found = (await page()).differences.find(each => each.kind === kind)
      return staff.post('/staff/reconciliation/bookings', {
        differenceId: found.id,
        way,
        reason: 'Checked at the bank',
        ...found.ways.find(each => each.id === way)?.asks,
        ...more,
      })
    },
    /** Approves every open withdrawal, and asks for a payment file. */
    async file() {
      for (const { id } of (await staff.get('/staff/withdrawals')).body.items)
        await staff.post(`/staff/withdrawals/${id}/approve`)
      return staff.post('/staff/payment-files', {})
    },
  }
}
