import { isUtf8 } from 'node:buffer'
import { moneyText } from '@autoinvest/core/money/amounts'
import { sum } from '@autoinvest/core/money/decimal'
import { FileError, inEntry, shown } from '../file-error.ts'
import { tooMany } from '../lines.ts'
import { filesIn, isZip } from '../zip.ts'
import { namesAccount } from './account.ts'
import { readCamt } from './camt.ts'
import { readBankCsv } from './csv/read.ts'
import { readGpc } from './gpc.ts'
import { addsUp, signedAmount, type Statement } from './statement.ts'

const MAX_STATEMENTS = 1000

const textOf = (bytes: Uint8Array): string =>
  new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'windows-1250').decode(bytes)

function readAnyFormat(text: string, ownIban?: string): Statement[] {
  const start = text.slice(0, 1000)
  if (/^\s*</.test(start)) return readCamt(text)
  if (/^07[45]\d{16}/m.test(start)) return readGpc(text, ownIban)
  return [readBankCsv(text)]
}

function checkAccount({ accounts }: Statement, ownIban: string): void {
  const other = accounts.find(account => !namesAccount(account, ownIban))
  if (other === undefined) return
  const account = shown(other.replace(/^0+(?=\d)/, ''))
  throw new FileError({
    cs: `Výpis patří k jinému účtu (${account}), ne k účtu ${ownIban}.`,
    en: `The statement is for another account (${account}), not for ${ownIban}.`,
  })
}

function checkBalances(statement: Statement): void {
  if (!statement.balances || addsUp(statement)) return
  const amounts = statement.items.map(signedAmount)
  const [opening, credits, debits, result, closing] = [
    statement.balances.opening,
    sum(amounts.filter(amount => amount > 0n)),
    -sum(amounts.filter(amount => amount < 0n)),
    statement.balances.opening + sum(amounts),
    statement.balances.closing,
  ].map(moneyText)
  const cs = `počáteční zůstatek ${opening} + příjmy ${credits} − výdaje ${debits} = ${result}, ale konečný zůstatek je ${closing}`
  throw new FileError(
    {
      cs: `Výpis nesouhlasí: ${cs.replaceAll('.', ',')}. Stáhněte ho z banky znovu.`,
      en: `The statement does not add up: opening balance ${opening} + credits ${credits} − debits ${debits} = ${result}, but the closing balance is ${closing}. Download it from the bank again.`,
    },
    statement.line
  )
}

function readFile(bytes: Uint8Array, ownIban?: string): Statement[] {
  const statements = readAnyFormat(textOf(bytes), ownIban)
  for (const statement of statements) {
    if (ownIban) checkAccount(statement, ownIban)
    checkBalances(statement)
  }
  return statements
}

/** A note that came with the statements has no record, markup or table in it. */
function mayBeStatement(bytes: Uint8Array): boolean {
  const start = textOf(bytes.subarray(0, 20_000))
  return /^\s*<|^07[45]\d|\d"?[;\t|]|[;\t|]"?-?\d|\d"?,.*\d/m.test(start)
}

function readArchive(bytes: Uint8Array, ownIban?: string): Statement[] {
  const statements = filesIn(bytes, MAX_STATEMENTS)
    .filter(([, content]) => mayBeStatement(content))
    .flatMap(([entry, content]) => {
      try {
        return readFile(content, ownIban).map(read => ({ ...read, entry }))
      } catch (error) {
        throw error instanceof FileError ? inEntry(error, entry) : error
      }
    })
  if (statements.length > 0) return statements
  throw new FileError({
    cs: 'V archivu není žádný výpis ve formátu GPC, camt.053 ani CSV.',
    en: 'The archive holds no statement in GPC, camt.053 or CSV.',
  })
}

/**
 * Reads a GPC, camt.053 or CSV file, or a ZIP of them. Refuses it whole if a
 * statement does not add up or, given the dealer's IBAN, names another account.
 */
export function readStatements(
  bytes: Uint8Array,
  ownIban?: string
): Statement[] {
  const statements = (isZip(bytes) ? readArchive : readFile)(bytes, ownIban)
  if (statements.length > MAX_STATEMENTS) {
    throw tooMany(MAX_STATEMENTS, { cs: 'výpisů', en: 'statements' })
  }
  return statements.map(statement => ({
    ...statement,
    items: statement.items.filter(item => item.amount > 0n),
  }))
}
