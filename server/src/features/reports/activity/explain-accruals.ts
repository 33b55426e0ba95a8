import type { Locale, Text } from '@autoinvest/contract/text'
import { parseMoney, parseShare } from '@autoinvest/core/money/amounts'
import type { Working } from '@autoinvest/core/portfolio/movement'

import { show } from '../../../files/pdf/show.ts'

const czechPlural = new Intl.PluralRules('cs')
const CZECH_DAYS: Record<string, string> = { one: 'den', few: 'dny' }

/** `100,000.00 Kč × 0.99% a year × 31 days ÷ 365` */
export function feeFormula(
  { averageValue, rate, days, carried }: Working,
  to: Locale
): string {
  const value = show(to).money(averageValue)
  const yearly = show(to).rate(parseShare(rate))
  const moved = carried ? ` ${show(to).signed(parseMoney(carried))}` : ''
  return {
    cs: `${value} × ${yearly} ročně × ${days} ${CZECH_DAYS[czechPlural.select(days)] ?? 'dní'} ÷ 365${moved && `${moved} převedeno`}`,
    en: `${value} × ${yearly} a year × ${days} ${days === 1 ? 'day' : 'days'} ÷ 365${moved && `${moved} carried over`}`,
  }[to]
}

export function explainFee({ month, final }: Working): Text {
  if (final)
    return {
      cs: 'V cíli nezůstaly žádné fondy, a tak jsme poplatek za poslední dny strhli hned.',
      en: 'No funds were left in the goal, so we settled the fee for the last days at once.',
    }
  return {
    cs: `Toto je poplatek za ${show('cs').month(month)}, jediný, který nám platíte. Počítáme ho každý den z hodnoty vašich fondů a jednou měsíčně ho strháváme přímo z cíle.`,
    en: `Our only fee, for ${show('en').month(month)}. It is counted each day on the value of your funds, and paid once a month out of the goal.`,
  }
}

export function explainInterest({ month, final }: Working): Text {
  if (final)
    return {
      cs: 'Vybrali jste z cíle všechno, a tak jsme úrok za poslední dny připsali hned.',
      en: 'You took everything out of the goal, so we added the interest for the last days at once.',
    }
  return {
    cs: `Toto je úrok za ${show('cs').month(month)}. Počítáme ho každý den z korun, které v cíli máte, a na konci měsíce ho do cíle připíšeme.`,
    en: `Your interest for ${show('en').month(month)}. It is counted each day on the crowns in this goal, and added to it at the month's end.`,
  }
}
