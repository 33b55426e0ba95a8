import { gpc, type StatementOptions, type Transfer } from './bank-files.ts'
import { makeGoal } from './funded-goal.ts'
import type { TestSandbox } from './sandbox.ts'

/** A member of staff at work in a sandbox. */
export async function backOffice(box: TestSandbox) {
  const staff = await box.staff()
  const upload = (path: string, text: string | Buffer) =>
    staff.post(`/staff/imports/${path}`, Buffer.from(text), {
      'content-type': 'application/octet-stream',
    })
  const queue = async () =>
    (await staff.get('/staff/transfers?limit=200')).body.items
  return {
    ...staff,
    upload,
    /** Imports a statement of the dealer's account, and gives the report. */
    async statement(
      transfers: Transfer[],
      {
        write = gpc,
        ...options
      }: StatementOptions & { write?: typeof gpc } = {}
    ) {
      const file = write(transfers, {
        iban: box.ctx.config.dealer.iban,
        ...options,
      })
      const { status, body } = await upload('bank', file)
      if (status !== 200) throw new Error(body.message)
      return body
    },
    decide: (transfer: { id: string }, action: string, body = {}) =>
      staff.post(`/staff/transfers/${transfer.id}/${action}`, body),
    /** The queue's items with one symbol. */
    queued: async (symbol: string | null) =>
      (await queue()).filter(item => item.variableSymbol === symbol),
  }
}

/** A new client's only goal. */
export async function saverWithGoal(box: TestSandbox, traits = {}) {
  const client = await box.client(traits)
  const goal = await makeGoal(box, client)
  return {
    client,
    goal,
    symbol: goal.variableSymbol,
    value: async () => (await client.get(`/goals/${goal.id}`)).body.valueCzk,
    withdraw: async (wanted: object) =>
      (
        await client.post(
          '/withdrawals',
          { goalId: goal.id, ...wanted },
          await client.confirmed()
        )
      ).body,
  }
}
