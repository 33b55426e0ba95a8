import type { BankDetails } from '@autoinvest/contract/payments'
import type { Day } from '@autoinvest/core/calendar/days'
import type { Frequency } from '@autoinvest/core/calendar/schedule'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'

import type { Dealer } from '../../../config.ts'
import { nationalForm } from '../../../files/bank/account.ts'

interface BankOrder {
  /** Without one, her bank asks for it. */
  amount?: Money
  variableSymbol: string
  standing?: { frequency: Frequency; from: Day }
}

/** QR Platba, with only the keys that every Czech bank reads. */
function qrPayload(iban: string, order: BankOrder): string | null {
  const { amount, variableSymbol, standing } = order
  if (standing?.frequency === 'weekly') return null
  const repeat = standing
    ? [`DT:${standing.from.replaceAll('-', '')}`, 'FRQ:1M']
    : []
  return [
    'SPD*1.0',
    `ACC:${iban}`,
    ...(amount ? [`AM:${moneyText(amount)}`] : []),
    'CC:CZK',
    ...repeat,
    `X-VS:${variableSymbol}`,
    'MSG:VKLAD',
  ].join('*')
}

export function bankDetailsFor(dealer: Dealer, order: BankOrder): BankDetails {
  return {
    account: dealer.iban,
    accountNumber: nationalForm(dealer.iban) ?? dealer.iban,
    payee: dealer.name,
    variableSymbol: order.variableSymbol,
    qrPayload: qrPayload(dealer.iban, order),
  }
}
