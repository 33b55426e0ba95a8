import type { Text } from '@autoinvest/contract/text'
import { sumBy } from '@autoinvest/core/money/decimal'

import type { Context } from '../../context.ts'
import type { Statement } from '../../files/bank/statement.ts'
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

export async function importStatements(
  ctx: Context,
  statements: Statement[]
): Promise<Outcome> {
  const items = statements.flatMap(statement => statement.items)
  const ignored = items.filter(item => item.kind === 'debit').length
  const fresh = await receiveStatements(ctx, statements)
  const credited = fresh.filter(transfer => transfer.status === 'credited')
  return {
    added: credited.length,
    queued: fresh.length - credited.length,
    known: items.length - ignored - fresh.length,
    ignored,
    credited: sumBy(credited, transfer => transfer.amount),
    warnings: [
      ...(statements.some(({ balances }) => !balances) ? [NO_BALANCES] : []),
      ...(statements.some(({ accounts }) => accounts.length === 0)
        ? [NO_ACCOUNT]
        : []),
    ],
  }
}
