// What Czech and Slovak banks call their columns, in their language and in English.
import type { Row, Table } from '../../table.ts'

const names = (list: string): string[] => list.split(', ')

const inCrowns = (list: string): string[] =>
  names(list).flatMap(name =>
    ['', ' CZK', ' Kč', ' v CZK', ' v Kč', ' in CZK'].map(unit => name + unit)
  )

const MADE_ON = names(
  'Datum provedení, Datum transakce, Datum uskutečnění transakce, Datum uskutečnění, Datum platby, Datum operace, Datum pohybu, Datum splatnosti, Datum valuty, Dátum transakcie, Dátum spracovania, Dátum realizácie, Transaction date, Execution date, Processing date, Completed date, Payment date, Due date, Value date, Valuta'
)
const MONEY_IN = inCrowns(
  'Příjem, Příjmy, Kredit, Připsáno, Příchozí, Příchozí částka, Částka kredit, Kreditní částka, Částka příjem, Obrat kredit, Pripísané, Ve prospěch, Vklad, Credit, Credits, Credit amount, Money in, Paid in, Amount in, Incoming, Inflow, Deposit, Deposits'
)

/** For each column, the preferred heading comes first. */
export const HEADINGS = {
  date: [
    ...names(
      'Datum zaúčtování, Datum zaúčtování transakce, Dátum zaúčtovania, Datum účtování, Účetní datum, Zaúčtováno dne, Booking date, Posting date, Date posted, Datum, Date'
    ),
    ...MADE_ON,
  ],
  madeOn: MADE_ON,
  /** With a column each for money in and out, this finds the first. */
  amount: [
    ...inCrowns(
      'Objem, Zaúčtovaná částka, Částka v měně účtu, Částka, Částka transakce, Částka platby, Částka operace, Suma v mene účtu, Suma, Suma transakcie, Čiastka, Obrat, Booked amount, Amount in account currency, Amount, Transaction amount, Volume'
    ),
    ...MONEY_IN,
  ],
  moneyIn: MONEY_IN,
  moneyOut: inCrowns(
    'Výdaj, Výdaje, Výdej, Výdavok, Výdavky, Debet, Odepsáno, Odchozí, Odchozí částka, Částka debet, Debetní částka, Částka výdaj, Obrat debet, Odpísané, Na vrub, Výběr, Debit, Debits, Debit amount, Money out, Paid out, Amount out, Outgoing, Outflow, Withdrawal, Withdrawals'
  ),
  fee: inCrowns(
    'Poplatek v měně účtu, Poplatek, Poplatky, Poplatok, Fee, Fees'
  ),
  balance: inCrowns(
    'Účetní zůstatek po transakci, Zůstatek po transakci, Účetní zůstatek, Zůstatek, Účtovný zostatok, Zostatok, Running balance, Balance'
  ),
  currency: names(
    'Měna účtu, Měna, Měna transakce, Měna platby, Mena transakcie, Kód měny, Account currency, Currency, Currency code, Ccy'
  ),
  symbol: names(
    'VS, Variabilní symbol, Variabilný symbol, Var. symbol, V-symbol, Variable symbol, Variable code'
  ),
  id: names(
    'ID pohybu, ID operace, ID transakce, ID transakcie, Identifikace transakce, Identifikátor transakce, Číslo transakce, Referenční číslo, Referenčné číslo, Bankovní reference, Transaction ID, Bank reference, Reference number, Bank ID, ID'
  ),
  instruction: names('ID pokynu'),
  account: names(
    'Zdrojový účet, Vlastní číslo účtu, Číslo účtu, Account number'
  ),
  otherBank: names(
    'Kód banky, Kód banky protiúčtu, Kód banky protistrany, Bankovní kód protiúčtu, Banka protiúčtu, Bank code, Partner bank code'
  ),
  otherName: names(
    'Název protiúčtu, Název protistrany, Název účtu protistrany, Jméno protistrany, Názov protiúčtu, Názov protistrany, Plátce/Příjemce, Název plátce, Counterparty name, Partner name, Protistrana, Counterparty, Plátce, Odesílatel, Payer, Sender'
  ),
  message: names(
    'Zpráva pro příjemce, Správa pre príjemcu, Správa pre prijímateľa, Informácia pre príjemcu, Referencia platiteľa, Zpráva, Správa, Message for recipient, Message'
  ),
  type: names(
    'Typ, Typ transakce, Typ úhrady, Typ pohybu, Typ platby, Typ operace, Typ transakcie, Druh, Druh transakce, Druh pohybu, Druh platby, Popis transakce, Označení operace, Type, Transaction type, Payment type'
  ),
}

export type Column = keyof typeof HEADINGS
export type BankRow = Row<Column>
export type BankTable = Table<Column>

// The patterns below match headings without case, accents or punctuation.

/** A column that may hold the other party's account. */
export const OTHER_PARTY =
  /proti(?:uc|str)|counter|partner|platce|platitel|odesil|odosiel|sender|payer/
export const DIRECTION =
  /^smer|direction|znamenko|^sign$|^strana$|indicator|^(?:dc|cd|dk|kd|drcr|crdr|inout|mdd|mddal|cdtdbtind)$|[kc]reditdeb[ei]t|deb[ei]t[kc]redit|prijemvyda|prichoziodchozi/
export const BOOKED =
  /^stav(?!uctu)|status|^state$|^sts$|^(?:is|je)?(?:zauctovan[oae]|proveden[oa]|realizovan[oae]|[sz]pracovan[oae]|booked|posted|settled|cleared|completed)$/
export const NOT_BOOKED =
  /^(?:is)?(?:nezauctovan|blokac|blokovan|cekajici|cakajuc|rezervac|pending|blocked|onhold)/
export const REVERSED = /^(?:is|priznak)?(?:storn|revers|rvsl)/
/** Names, notes and references, which say nothing of whether and where money moved. */
export const DESCRIPTIVE =
  /^(?:ks|ss|bic|id|iban)$|symbol|nazev|nazov|jmeno|meno|name|pozn|note|memo|koment|comment|popis|descr|zprava|sprava|message|text|detail|kategor|categor|stitek|tag|refer|ident|cislo|number|uctu|ucet|account|bank|adres|address|misto|mesto|city|pobock|branch|kart|card|provedl|zadal|upresn|oblib|favou?r|okamzit|instant|puvodni|original|kurz|rate/
