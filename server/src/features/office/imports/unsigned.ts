import { sumBy } from '@autoinvest/core/money/decimal'

import type { Context } from '../../../context.ts'
import type { Statement, StatementItem } from '../../../files/bank/statement.ts'
import { FileError, inEntry } from '../../../files/file-error.ts'
import { awaitedMovements, choicesOf } from '../reconciliation/expected.ts'
import { payeeOf, undebitedPayments } from '../reconciliation/payments.ts'

const MAY_BE_OURS = {
  cs: 'Částky ve výpisu nemají znaménko ani směr a tento řádek odpovídá platbě, kterou odesíláme my. Nelze tedy poznat, co přišlo a co odešlo. Stáhněte výpis jako GPC nebo camt.053, nebo doplňte částkám + a -.',
  en: 'The amounts have no sign or direction, and this line matches a payment that we are sending, so money in cannot be told from money out. Download the statement as GPC or camt.053, or give the amounts a + or -.',
}

/**
 * A file whose amounts have no sign looks just like a day with only deposits.
 * It is taken for one, unless a line of it is a debit that we are waiting for.
 */
export async function refuseHiddenDebits(
  ctx: Context,
  statements: Statement[]
): Promise<void> {
  const unsigned = statements.filter(statement => statement.unsigned)
  if (unsigned.length === 0) return
  const filed = await undebitedPayments(ctx)
  const byAmount = Map.groupBy(filed, each => each.amount)
  const fileSums = [...Map.groupBy(filed, each => each.fileId).values()].map(
    file => sumBy(file, each => each.amount)
  )
  const trades = choicesOf(await awaitedMovements(ctx))
  function isAwaited(item: StatementItem): boolean {
    const { amount, date } = item
    const payments = (byAmount.get(amount) ?? []).filter(
      each => each.filedOn <= date
    )
    if (payeeOf(item, payments)) return true
    // A deposit names its goal, so an equal amount alone says nothing against it.
    if (item.variableSymbol !== null) return false
    return (
      payments.length > 0 || fileSums.includes(amount) || trades.has(-amount)
    )
  }
  for (const { entry, items } of unsigned) {
    const ours = items.find(item => item.kind === 'credit' && isAwaited(item))
    if (ours) throw inEntry(new FileError(MAY_BE_OURS, ours.line), entry)
  }
}
