import type { Text } from '@autoinvest/contract/text'
import { addDays, type Day } from '@autoinvest/core/calendar/days'
import { isWorkingDay } from '@autoinvest/core/calendar/working-days'
import { sumBy } from '@autoinvest/core/money/decimal'

import { type Context, today } from '../../../context.ts'
import type { Statement } from '../../../files/bank/statement.ts'
import { FileError, inEntry } from '../../../files/file-error.ts'
import { Problem } from '../../../problem.ts'
import { takeInStatements } from '../reconciliation/match.ts'
import { foresee, type Received } from '../transfers/receive.ts'
import type { Outcome } from './outcome.ts'
import { refuseHiddenDebits } from './unsigned.ts'

export interface BankOptions {
  /** The very same file has been imported before. */
  repeated: boolean
  /** Staff's word that a statement which names no account is the dealer's. */
  ownAccount: boolean
}

const NO_BALANCES: Text = {
  cs: 'Výpis neuvádí použitelné zůstatky, takže nelze ověřit, že je úplný.',
  en: 'The statement has no usable balances, so nothing shows that it is complete.',
}

const leftOut = (count: number): Text => ({
  cs: `Počet řádků, které banka ještě nezaúčtovala: ${count}. Započítáme je, až budou ve výpisu zaúčtované.`,
  en: `Lines that the bank has not booked: ${count}. They will count once a statement shows them booked.`,
})

const workingDayAfter = (day: Day): Day =>
  isWorkingDay(addDays(day, 1))
    ? addDays(day, 1)
    : workingDayAfter(addDays(day, 1))

/** Banks book an evening's or a weekend's payments on the next working day, never later. */
function refuseFutureLines(ctx: Context, statements: Statement[]): void {
  const now = today(ctx)
  const latest = workingDayAfter(now)
  for (const { entry, items } of statements) {
    const early = items.find(item => item.date > latest)
    if (!early) continue
    const text = {
      cs: `Platba má datum ${early.date}, ale dnes je ${now}. Banka ji ještě nemohla zaúčtovat. Nejsou prohozené den a měsíc?`,
      en: `The payment is dated ${early.date}, but today is ${now}, so the bank cannot have booked it. Are the day and the month swapped?`,
    }
    throw inEntry(new FileError(text, early.line), entry)
  }
}

const namesNoAccount = (statements: Statement[]): boolean =>
  statements.some(({ accounts }) => accounts.length === 0)

function outcomeOf(
  statements: Statement[],
  fresh: Received[],
  { repeated }: BankOptions
): Outcome {
  const items = statements.flatMap(statement => statement.items)
  const debits = fresh.filter(line => line.kind === 'debit')
  const credits = fresh.filter(line => line.kind !== 'debit')
  const unbooked = statements.reduce((count, each) => count + each.unbooked, 0)
  const credited = credits.filter(transfer => transfer.reason === null)
  const queued = credits.filter(line => line.reason && line.status === 'queued')
  return {
    added: credits.length - queued.length,
    queued: queued.length,
    debits: debits.length,
    known: items.length - fresh.length,
    ignored: unbooked,
    transferIds: fresh.map(transfer => transfer.id),
    credited: sumBy(credited, transfer => transfer.amount),
    namesNoAccount: !repeated && namesNoAccount(statements),
    hasBalances: !repeated && statements.some(({ balances }) => balances),
    warnings: [
      ...(unbooked > 0 ? [leftOut(unbooked)] : []),
      ...(statements.some(({ balances }) => !balances) ? [NO_BALANCES] : []),
    ],
  }
}

/** What `importStatements` would do now. It only reads, so nobody waits for it. */
export async function previewStatements(
  ctx: Context,
  statements: Statement[],
  options: BankOptions
): Promise<Outcome> {
  refuseFutureLines(ctx, statements)
  if (options.repeated) return outcomeOf(statements, [], options)
  await refuseHiddenDebits(ctx, statements)
  return outcomeOf(statements, await foresee(ctx, statements), options)
}

export async function importStatements(
  ctx: Context,
  statements: Statement[],
  options: BankOptions
): Promise<Outcome> {
  refuseFutureLines(ctx, statements)
  if (options.repeated) return outcomeOf(statements, [], options)
  await refuseHiddenDebits(ctx, statements)
  if (namesNoAccount(statements) && !options.ownAccount) {
    const { iban } = ctx.config.dealer
    throw new Problem(422, 'no_account', {
      cs: `Výpis neuvádí číslo účtu. Pokud patří k účtu ${iban}, potvrďte to a nahrajte ho znovu.`,
      en: `The statement names no account. If it is for ${iban}, say so: --own-account on the command line, or ownAccount=true.`,
    })
  }
  return outcomeOf(statements, await takeInStatements(ctx, statements), options)
}
