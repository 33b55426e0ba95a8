import { formatScaled } from '@autoinvest/core/money/decimal'

/** One line of a made-up statement. Amounts are haléře, negative for money out. */
export interface Transfer {
  amount: number
  symbol?: string
  date?: string
  id?: string
  reversal?: boolean
  /** The other party's Czech IBAN, in GPC. */
  account?: string
}

export interface StatementOptions {
  /** The statement's own Czech IBAN. */
  iban?: string
  /** Null leaves the balances out. */
  opening?: number | null
  /** The statement's own date, in GPC. */
  closedOn?: string
}

export const OWN_IBAN = 'CZ6508000000192000145399'
export const SENDER_IBAN = 'CZ7801000000000000000123'
const DATE = '2027-01-04'

const pad = (value: string | number, width: number) =>
  String(value).padStart(width, '0')
const gpcDay = (date: string) => date.slice(2).split('-').reverse().join('')
const decimal = (amount: number) => formatScaled(BigInt(amount), 2)
const closingOf = (opening: number, transfers: Transfer[]) =>
  transfers.reduce((total, { amount }) => total + amount, opening)

export function gpc(
  transfers: Transfer[],
  {
    iban = OWN_IBAN,
    opening = 0,
    closedOn = '2027-01-31',
  }: StatementOptions = {}
): string {
  const account = iban.slice(8)
  const balance = (amount: number) =>
    pad(Math.abs(amount), 14) + (amount < 0 ? '-' : '+')
  const totals =
    opening === null
      ? ''
      : `010127${balance(opening)}${balance(closingOf(opening, transfers))}${pad(0, 30)}001${gpcDay(closedOn)}`
  const items = transfers.map(
    ({
      amount,
      symbol = '',
      date = DATE,
      id = '',
      reversal,
      account: other = SENDER_IBAN,
    }) => {
      const day = gpcDay(date)
      const code = (amount > 0 ? '23' : '15')[reversal ? 1 : 0]
      return `075${account}${other.slice(8)}${pad(id, 13)}${pad(Math.abs(amount), 12)}${code}${pad(symbol, 10)}00${other.slice(4, 8)}0000${pad(0, 10)}${day}${'Jana Novakova'.padEnd(20)}01101${day}`
    }
  )
  const header = `074${account}${'Obchodnik a.s.'.padEnd(20)}${totals}`
  return [header.padEnd(128), ...items, ''].join('\r\n')
}

export function bankCsv(
  transfers: Transfer[],
  { iban = OWN_IBAN, opening = 0 }: StatementOptions = {}
): string {
  const czech = (amount: number) => decimal(amount).replace('.', ',')
  const balances =
    opening === null
      ? []
      : [
          `openingBalance;${czech(opening)}`,
          `closingBalance;${czech(closingOf(opening, transfers))}`,
        ]
  return [
    `iban;${iban}`,
    ...balances,
    '',
    'ID pohybu;Datum;Objem;Měna;Protiúčet;Název protiúčtu;Kód banky;VS;Zpráva pro příjemce;Typ',
    ...transfers.map(
      ({ amount, symbol = '', date = DATE, id = '', reversal }) =>
        `${id};${date.split('-').reverse().join('.')};${czech(amount)};CZK;123;Jana Nováková;0100;${symbol};;${reversal ? 'Storno' : 'Platba'}`
    ),
    '',
  ].join('\n')
}

const camtAmount = (amount: number) =>
  `<Amt Ccy="CZK">${decimal(Math.abs(amount))}</Amt><CdtDbtInd>${amount < 0 ? 'DBIT' : 'CRDT'}</CdtDbtInd>`

export function camt(
  transfers: Transfer[],
  { iban = OWN_IBAN, opening = 0 }: StatementOptions = {}
): string {
  const balance = (code: string, amount: number) =>
    `<Bal><Tp><CdOrPrtry><Cd>${code}</Cd></CdOrPrtry></Tp>${camtAmount(amount)}</Bal>`
  const balances =
    opening === null
      ? ''
      : balance('PRCD', opening) +
        balance('CLBD', closingOf(opening, transfers))
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.02"><BkToCstmrStmt><Stmt>',
    `<Acct><Id><IBAN>${iban}</IBAN></Id></Acct>${balances}`,
    ...transfers.map(
      ({ amount, symbol, date = DATE, id = '', reversal = false }) =>
        `<Ntry>${camtAmount(amount)}<RvslInd>${reversal}</RvslInd><Sts>BOOK</Sts><BookgDt><Dt>${date}</Dt></BookgDt><AcctSvcrRef>${id}</AcctSvcrRef><NtryDtls><TxDtls><Refs><EndToEndId>${symbol ? `VS${symbol}` : 'NOTPROVIDED'}</EndToEndId></Refs><RltdPties><Dbtr><Nm>Jana Nováková</Nm></Dbtr><DbtrAcct><Id><IBAN>${SENDER_IBAN}</IBAN></Id></DbtrAcct></RltdPties></TxDtls></NtryDtls></Ntry>`
    ),
    '</Stmt></BkToCstmrStmt></Document>',
  ].join('\n')
}
