import type { Fact, Shown } from '@autoinvest/contract/proposals'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'

/** One line of what a colleague is shown, with its label in both languages. */
export const fact = (
  cs: string,
  en: string,
  value: Fact
): Shown['facts'][number] => ({ label: { cs, en }, value })

export const sum = (amount: Money, currency = 'CZK'): Fact => ({
  amount: moneyText(amount),
  currency,
})
