import { type Money, moneyText } from '@autoinvest/core/money/amounts'

import type { Context } from '../../../context.ts'
import { plainSymbol } from '../../../files/bank/symbol.ts'
import { invalidField } from '../../../problem.ts'
import { postEntries } from '../../books/ledger.ts'
import { touching } from '../../people/staff/touched.ts'
import { unknownSymbol } from '../transfers/queue.ts'
import { cs, en, type Finding, type Way } from './finding.ts'
import { bookToHouse, TO_THE_HOUSE } from './house.ts'
import { countLines, type Line } from './lines.ts'
import { explainLines } from './match.ts'
import { bookAsWithdrawal } from './prepaid.ts'

async function change(
  { db }: Context,
  { id }: Line,
  changes: Partial<Line>
): Promise<void> {
  await db.updateTable('transfers').set(changes).where('id', '=', id).execute()
}

export const toHouse = (line: Line, left: Money): Way => ({
  id: 'house',
  label: TO_THE_HOUSE,
  async book(ctx, { reason }) {
    await change(ctx, line, { status: 'dismissed', note: reason })
    if (line.currency === 'CZK') await bookToHouse(ctx, line.id, -left)
  },
})

export const asSweep = (line: Line): Way => ({
  id: 'fees',
  label: {
    cs: 'Zaúčtovat jako převod poplatků',
    en: 'Book as a sweep of fees',
  },
  async book(ctx, { reason }) {
    await change(ctx, line, { status: 'settled', note: reason })
    await postEntries(ctx, [
      { kind: 'sweep', movementId: line.id, amount: line.amount },
    ])
  },
})

export const asChargeback = (line: Line): Way => ({
  id: 'acquirer',
  label: { cs: 'Zaúčtovat jako chargeback', en: 'Book as a chargeback' },
  async book(ctx, { reason }) {
    await change(ctx, line, { status: 'settled', note: reason })
    const { id: movementId, amount } = line
    await postEntries(ctx, [
      { kind: 'settlement', payer: 'acquirer', movementId, amount },
    ])
  },
})

export const asWithdrawal = (
  line: Line,
  left: Money,
  symbol: string | null
): Way => ({
  id: 'withdrawal',
  label: { cs: 'Zaúčtovat jako výběr', en: 'Book as a withdrawal' },
  asks: { variableSymbol: symbol ?? '', amountCzk: moneyText(left) },
  async book(ctx, { variableSymbol, amountCzk }) {
    const owner = await ctx.db
      .selectFrom('goals')
      .select(['id as goalId', 'userId'])
      .where('variableSymbol', '=', plainSymbol(variableSymbol!) ?? '')
      .executeTakeFirstOrThrow(unknownSymbol)
    if (amountCzk! <= 0n || amountCzk! > left)
      throw invalidField('amountCzk', {
        cs: `Zadejte částku vyšší než nula, nejvýše ${cs.money(left)}.`,
        en: `Enter an amount above zero, of at most ${en.money(left)}.`,
      })
    await bookAsWithdrawal(ctx, line, owner, amountCzk!)
    return touching.goals([owner.goalId])
  },
})

export const doubtful = (line: Line): Omit<Finding, 'key' | 'since'> => ({
  kind: 'possible_duplicate',
  title: {
    cs: 'Možná duplicitní odchozí platba',
    en: 'Debit may be a duplicate',
  },
  cause: {
    cs: `Jiný výpis uvádí ${cs.day(line.date)} stejnou platbu. Ověřte v bance, zda odešla jednou, nebo dvakrát.`,
    en: `Another statement has the same debit on ${en.day(line.date)}. Check at the bank whether it left once or twice.`,
  },
  ways: [
    {
      id: 'duplicate',
      label: { cs: 'Odešla jednou', en: 'It left once' },
      book: (ctx, { reason }) =>
        change(ctx, line, { status: 'dismissed', note: reason }),
    },
    {
      id: 'real',
      label: { cs: 'Odešla dvakrát', en: 'It left twice' },
      async book(ctx) {
        await change(ctx, line, { reason: null })
        await countLines(ctx, [line])
        await explainLines(ctx)
      },
    },
  ],
})
