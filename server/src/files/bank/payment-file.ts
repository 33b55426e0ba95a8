import type { Day } from '@autoinvest/core/calendar/days'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { withoutAccents } from '@autoinvest/core/text/plain'
import XmlBuilder from 'fast-xml-builder'
import { nationalForm } from './account.ts'

export interface OutgoingPayment {
  /** Unique, and at most 35 characters. */
  reference: string
  iban: string
  name: string
  amount: Money
  currency: string
  variableSymbol: string | null
  message: string
}

export interface PaymentBatch {
  number: number
  createdAt: Date
  dueOn: Day
  payer: { name: string; iban: string }
  payments: OutgoingPayment[]
}

const totalOf = (payments: OutgoingPayment[]): Money =>
  sumBy(payments, payment => payment.amount)

/** Only the Latin characters that every bank passes on, on one line. */
function bankText(text: string, length: number): string {
  return withoutAccents(text)
    .replace(/[^A-Za-z0-9/?().,'+-]+/g, ' ')
    .trim()
    .slice(0, length)
}

/** ABO carries only crowns between Czech accounts. */
export function fitsAbo({
  iban,
  currency,
}: Pick<OutgoingPayment, 'iban' | 'currency'>): boolean {
  return currency === 'CZK' && nationalForm(iban) !== null
}

function numberAndBank(iban: string): string[] {
  const account = nationalForm(iban)
  if (!account) throw new RangeError('ABO takes only Czech accounts')
  return account.split('/')
}

/** One collective order in the ABO (KPC) format. */
export function writeAbo({
  number,
  dueOn,
  payer,
  payments,
}: PaymentBatch): string {
  const date = dueOn.slice(2).split('-').reverse().join('')
  const [account, bank] = numberAndBank(payer.iban)
  const name = bankText(payer.name, 20).toUpperCase().padEnd(20)
  const serial = String(((number - 1) % 999) + 1).padStart(3, '0')
  const items = payments.map(({ iban, amount, variableSymbol, message }) => {
    const [to, toBank] = numberAndBank(iban)
    return `${to} ${amount} ${variableSymbol ?? 0} ${toBank}0000 0 AV:${bankText(message, 35)}`
  })
  return [
    `UHL1${date}${name}0000000000001999000000000000`,
    `1 1501 ${serial}000 ${bank}`,
    `2 ${account} ${totalOf(payments)} ${date}`,
    ...items,
    '3 +',
    '5 +',
    '',
  ].join('\r\n')
}

function creditTransfer(payment: OutgoingPayment): object {
  const { reference, variableSymbol, amount, currency } = payment
  return {
    PmtId: {
      InstrId: reference,
      EndToEndId: variableSymbol ? `/VS${variableSymbol}/SS/KS` : reference,
    },
    Amt: { InstdAmt: { '@_Ccy': currency, '#text': moneyText(amount) } },
    Cdtr: { Nm: bankText(payment.name, 70) || 'NOTPROVIDED' },
    CdtrAcct: { Id: { IBAN: payment.iban } },
    RmtInf: { Ustrd: bankText(payment.message, 140) },
  }
}

/** An ISO 20022 credit transfer, pain.001.001.03, with a block per currency. */
export function writePain001(batch: PaymentBatch): string {
  const { payer, payments } = batch
  const id = `AUTOINVEST-${batch.dueOn}-${batch.number}`
  const party = { Nm: bankText(payer.name, 70) }
  const byCurrency = Map.groupBy(payments, payment => payment.currency)
  return new XmlBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    Document: {
      '@_xmlns': 'urn:iso:std:iso:20022:tech:xsd:pain.001.001.03',
      CstmrCdtTrfInitn: {
        GrpHdr: {
          MsgId: id,
          CreDtTm: batch.createdAt.toISOString(),
          NbOfTxs: payments.length,
          CtrlSum: moneyText(totalOf(payments)),
          InitgPty: party,
        },
        PmtInf: [...byCurrency].map(([currency, group]) => ({
          PmtInfId: `${id}-${currency}`,
          PmtMtd: 'TRF',
          NbOfTxs: group.length,
          CtrlSum: moneyText(totalOf(group)),
          ReqdExctnDt: batch.dueOn,
          Dbtr: party,
          DbtrAcct: { Id: { IBAN: payer.iban } },
          DbtrAgt: { FinInstnId: { Othr: { Id: 'NOTPROVIDED' } } },
          CdtTrfTxInf: group.map(creditTransfer),
        })),
      },
    },
  })
}
