import type { Text } from '@autoinvest/contract/text'
import { sumBy } from '@autoinvest/core/money/decimal'

import type { Context } from '../../../context.ts'
import type { Statement } from '../../../files/bank/statement.ts'
import { receiveStatements } from '../transfers/receive.ts'
import type { Outcome } from './outcome.ts'

const NO_BALANCES: Text = {
  cs: 'Výpis neuvádí použitelné zůstatky, takže nelze ověřit, že je úplný.',
  en: 'The statement has no usable balances, so nothing shows that it is complete.',
}
const NO_ACCOUNT: Text = {
  cs: 'Výpis neuvádí číslo účtu. Ověřte, že patří k účtu pro peníze klientů.',
  en: "The statement names no account. Make sure that it is for the clients' money account.",
}

const LINES_NAMED = 10

function warnOfLookalikes(lines: number[]): Text {
  const named =
    lines.slice(0, LINES_NAMED).join(', ') +
    (lines.length > LINES_NAMED ? ', …' : '')
  return {
    cs: `Některé platby vypadají stejně jako ty, které už známe, a bez ID pohybu a zůstatků nelze poznat, zda přišly znovu. Počítáme je jen jednou. Řádky: ${named}.`,
    en: `Some transfers look like ones already known, and with no bank ids or balances nothing shows whether they came again. They count only once. Lines: ${named}.`,
  }
}

export async function importStatements(
  ctx: Context,
  statements: Statement[],
  queueLookalikes: boolean
): Promise<Outcome> {
  const items = statements.flatMap(statement => statement.items)
  const ignored = items.filter(item => item.kind === 'debit').length
  const lookalikes: number[] = []
  const fresh = await receiveStatements(ctx, statements, ({ line }) => {
    lookalikes.push(line)
    return queueLookalikes
  })
  lookalikes.sort((a, b) => a - b)
  const credited = fresh.filter(transfer => transfer.status === 'credited')
  return {
    added: credited.length,
    queued: fresh.length - credited.length,
    known: items.length - ignored - fresh.length,
    ignored,
    transferIds: fresh.map(transfer => transfer.id),
    lookalikes: lookalikes.length,
    credited: sumBy(credited, transfer => transfer.amount),
    warnings: [
      ...(lookalikes.length > 0 && !queueLookalikes
        ? [warnOfLookalikes(lookalikes)]
        : []),
      ...(statements.some(({ balances }) => !balances) ? [NO_BALANCES] : []),
      ...(statements.some(({ accounts }) => accounts.length === 0)
        ? [NO_ACCOUNT]
        : []),
    ],
  }
}
