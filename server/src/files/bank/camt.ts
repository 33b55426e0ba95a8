import { ibanOf } from '@autoinvest/contract/account-number'
import { type Day, isDay } from '@autoinvest/core/calendar/days'
import type { Money } from '@autoinvest/core/money/amounts'
import { sum } from '@autoinvest/core/money/decimal'
import { dayReader } from '../dates.ts'
import { FileError, shown } from '../file-error.ts'
import { currencyCodeOf } from '../cells.ts'
import { moneyOf } from '../numbers.ts'
import {
  bankIdOf,
  freeText,
  type ItemKind,
  type Statement,
  type StatementItem,
} from './statement.ts'
import { findSymbol } from './symbol.ts'
import { readXmlRecords, XmlRecord } from './xml.ts'

const NO_DETAILS = new XmlRecord(0)

/** The direction has an element of its own, so a sign would contradict it. */
function amountOf(text: string, line: number): Money {
  if (/^\+?[\d.]+$/.test(text)) return moneyOf(text, line, '.')
  throw new FileError(
    {
      cs: `Amt „${shown(text)}“ není částka ve tvaru 1234.50.`,
      en: `The Amt "${shown(text)}" is not an amount such as 1234.50.`,
    },
    line
  )
}

function codeOf(
  record: XmlRecord,
  codes: string[],
  ...paths: string[]
): string {
  const code = record.first(...paths)
  if (codes.includes(code)) return code
  const allowed = codes.filter(Boolean).join(', ')
  throw new FileError(
    {
      cs: `${paths[0]} „${shown(code)}“ není žádná z hodnot ${allowed}.`,
      en: `The ${paths[0]} "${shown(code)}" is not one of ${allowed}.`,
    },
    record.line
  )
}

const isCredit = (record: XmlRecord): boolean =>
  codeOf(record, ['CRDT', 'DBIT'], 'CdtDbtInd') === 'CRDT'

/** A reversal's indicator says which way the money goes now. */
function kindOf(entry: XmlRecord): ItemKind {
  const reversal = codeOf(entry, ['', 'false', '0', 'true', '1'], 'RvslInd')
  if (reversal === 'true' || reversal === '1') {
    return isCredit(entry) ? 'debit_reversal' : 'credit_reversal'
  }
  return isCredit(entry) ? 'credit' : 'debit'
}

function otherParty(
  details: XmlRecord,
  kind: ItemKind
): Pick<StatementItem, 'otherIban' | 'otherName'> {
  const role = kind.startsWith('credit') ? 'Dbtr' : 'Cdtr'
  const party = `RltdPties/${role}`
  const account = details.first(
    `${party}Acct/Id/IBAN`,
    `${party}Acct/Id/Othr/Id`
  )
  const agent = `RltdAgts/${role}Agt/FinInstnId`
  const bank = details.first(`${agent}/Othr/Id`, `${agent}/ClrSysMmbId/MmbId`)
  return {
    otherIban: ibanOf(account, bank),
    otherName: freeText(
      details.first(`${party}/Nm`, `${party}/Pty/Nm`, `${party}Acct/Nm`)
    ),
  }
}

/** An entry is split into its batch only if the parts make up its amount. */
function partsOf(entry: XmlRecord, batch: XmlRecord[]): [XmlRecord, Money][] {
  const total = amountOf(entry.first('Amt'), entry.line)
  if (batch.length < 2) return [[batch[0] ?? NO_DETAILS, total]]
  const amounts = batch.map(details => {
    const path = ['Amt', 'AmtDtls/TxAmt/Amt', 'AmtDtls/InstdAmt/Amt'].find(
      name => details.first(`${name}@Ccy`) === entry.first('Amt@Ccy')
    )
    return path ? amountOf(details.first(path), details.line) : 0n
  })
  const mixed = batch.some(
    details =>
      ![entry.first('CdtDbtInd'), ''].includes(details.first('CdtDbtInd'))
  )
  if (mixed || amounts.includes(0n) || sum(amounts) !== total)
    return [[NO_DETAILS, total]]
  return batch.map((details, index) => [details, amounts[index]!])
}

function balancesOf(
  stated: XmlRecord[],
  items: StatementItem[]
): Statement['balances'] {
  const withCode = (...codes: string[]): XmlRecord | undefined =>
    codes
      .map(code => stated.find(bal => bal.first('Tp/CdOrPrtry/Cd') === code))
      .find(Boolean)
  const opening = withCode('OPBD', 'PRCD')
  const closing = withCode('CLBD')
  if (!opening || !closing) return null
  const currency = opening.first('Amt@Ccy')
  const oneCurrency =
    closing.first('Amt@Ccy') === currency &&
    items.every(item => item.currency === currency)
  const signed = (balance: XmlRecord): Money =>
    amountOf(balance.first('Amt'), balance.line) *
    (isCredit(balance) ? 1n : -1n)
  return oneCurrency
    ? { opening: signed(opening), closing: signed(closing) }
    : null
}

/** Only a balance in crowns speaks of the clients' money. */
function closingDay(stated: XmlRecord[]): Day | undefined {
  const closing = stated.find(bal => bal.first('Tp/CdOrPrtry/Cd') === 'CLBD')
  const day = closing?.first('Dt/Dt', 'Dt/DtTm').slice(0, 10) ?? ''
  return isDay(day) && closing?.first('Amt@Ccy') === 'CZK' ? day : undefined
}

/** Reads camt.053 of any version. Entries that are not booked are left out. */
export function readCamt(text: string): Statement[] {
  const day = dayReader()
  const statements: Statement[] = []
  let balances: XmlRecord[] = []
  let batch: XmlRecord[] = []
  let items: StatementItem[] = []
  let unbooked = 0

  function readEntry(entry: XmlRecord): void {
    const { line } = entry
    const parts = partsOf(entry, batch)
    // What a batch says of itself belongs to none of its payers.
    const note = batch.length < 2 ? entry.first('AddtlNtryInf') : ''
    batch = []
    const states = ['BOOK', 'PDNG', 'INFO', 'FUTR']
    if (codeOf(entry, states, 'Sts', 'Sts/Cd') !== 'BOOK') {
      unbooked += 1
      return
    }
    const kind = kindOf(entry)
    const booked = entry.first('BookgDt/Dt', 'BookgDt/DtTm', 'ValDt/Dt')
    // An XML date may carry a time zone without a time.
    const date = day(booked.replace(/^(.{10})(Z|[+-]\d\d:\d\d)$/, '$1'), line)
    for (const [details, amount] of parts) {
      const texts = [
        ...details.all('RmtInf/Strd/CdtrRefInf/Ref'),
        details.first('Refs/EndToEndId').replace('NOTPROVIDED', ''),
        ...details.all('RmtInf/Strd/AddtlRmtInf'),
        ...details.all('RmtInf/Ustrd'),
        details.first('AddtlTxInf'),
        note,
      ]
      items.push({
        line,
        kind,
        date,
        amount,
        currency: currencyCodeOf(entry.first('Amt@Ccy'), line),
        ...findSymbol('', texts),
        bankId: bankIdOf(
          entry.first('AcctSvcrRef') ||
            details.first('Refs/AcctSvcrRef') ||
            entry.first('NtryRef')
        ),
        ...otherParty(details, kind),
        message: freeText(...texts),
      })
    }
  }

  function readStatement(record: XmlRecord): void {
    const account = record.first('Acct/Id/IBAN', 'Acct/Id/Othr/Id')
    statements.push({
      line: record.line,
      format: 'camt',
      accounts: account ? [account] : [],
      balances: balancesOf(balances, items),
      closedOn: closingDay(balances),
      items,
      unbooked,
    })
    unbooked = 0
    balances = []
    items = []
  }

  readXmlRecords(
    text,
    new Map([
      ['Stmt', readStatement],
      ['Bal', record => void balances.push(record)],
      ['Ntry', readEntry],
      ['TxDtls', record => void batch.push(record)],
    ])
  )
  if (statements.length > 0 && items.length === 0) return statements
  throw new FileError({
    cs: 'XML není výpis camt.053: pohyby mají být v prvku Stmt.',
    en: 'The XML is not a camt.053 statement: its entries belong in a Stmt element.',
  })
}
