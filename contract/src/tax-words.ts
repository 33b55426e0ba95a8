import { parseMoney } from '@autoinvest/core/money/amounts'
import { showMoney } from '@autoinvest/core/money/display'

import type { YearlySummary } from './tax.ts'
import type { Locale, Text } from './text.ts'

// The yearly summary says the same on screen and in its PDF.

export const TAX_WORDS = {
  sales: { cs: 'Prodeje', en: 'Sales' },
  proceeds: { cs: 'Příjem z prodeje', en: 'Sale proceeds' },
  cost: { cs: 'Pořizovací cena', en: 'Purchase cost' },
  gain: { cs: 'Zisk nebo ztráta', en: 'Gain or loss' },
  all: { cs: 'Všechny prodeje', en: 'All sales' },
  exempt: {
    cs: 'Drženo déle než 3 roky (osvobozeno)',
    en: 'Held over 3 years (exempt)',
  },
  recent: { cs: 'Drženo nejvýše 3 roky', en: 'Held 3 years or less' },
  taxable: { cs: 'Zisk ke zdanění', en: 'Taxable gain' },
  elsewhere: {
    cs: 'Do limitu 100\u00a0000\u00a0Kč se počítají i prodeje cenných papírů u jiných obchodníků. Ty nevidíme, proto je prosím přičtěte.',
    en: 'Sales of securities at other brokers count towards the 100,000\u00a0Kč limit too. We cannot see them, so please add them.',
  },
  interest: { cs: 'Úroky z korun', en: 'Interest on crowns' },
  interestPaid: { cs: 'Připsáno před zdaněním', en: 'Credited before tax' },
  interestGross: {
    cs: 'Daň z úroků nestrháváme a osvobození, které platí pro prodeje, se na ně nevztahuje. Mohou proto patřit do vašeho daňového přiznání.',
    en: 'We withhold no tax from interest, and the exemptions for sales do not cover it. So it may belong in your tax return.',
  },
  lots: { cs: 'Prodeje podle nákupů', en: 'Sales by purchase' },
  method: {
    cs: 'Prodáváme vždy nejstarší kusy fondu, napříč všemi vašimi cíli. Počítají se i prodeje kvůli úpravě složení a poplatku. Částky jsou přepočtené kurzem ČNB ze dne obchodu.',
    en: "The oldest units of a fund are sold first, across all your goals. Sales that adjust your mix or pay the fee count too. Amounts use the Czech National Bank's rate of the trade day.",
  },
  costs: { cs: 'Kolik investování stálo', en: 'What investing cost' },
  fee: { cs: 'Náš poplatek', en: 'Our fee' },
  funds: { cs: 'Vlastní náklady fondů', en: "The funds' own costs" },
  total: { cs: 'Celkem', en: 'In total' },
  fundsInside: {
    cs: 'Vlastní náklady fondů jsou už zahrnuté v jejich cenách. Nic dalšího vám nestrháváme.',
    en: "The funds' own costs are already inside their prices. We take nothing else from you.",
  },
  running: {
    cs: 'Rok ještě neskončil, takže se čísla budou měnit.',
    en: 'The year has not ended, so the figures will still change.',
  },
  notAdvice: {
    cs: 'Přehled platí pro české daňové rezidenty a nenahrazuje daňové poradenství.',
    en: 'This summary is for Czech tax residents and is not tax advice.',
  },
} satisfies Record<string, Text>

const VERDICTS = {
  none: {
    cs: 'V tomto roce jsme pro vás nic neprodali, takže z prodejů u nás není co danit.',
    en: 'We sold nothing for you in this year, so there are no sales here to tax.',
  },
  within: {
    cs: 'Prodeje u nás se vešly do limitu. Pokud ho nepřekročíte ani s prodeji jinde, jsou od daně osvobozené.',
    en: 'Your sales with us are within the limit. Unless sales elsewhere take you over it, they are free of tax.',
  },
  noGain: {
    cs: 'Prodeje překročily limit, ale nevznikl z nich žádný zisk ke zdanění. Prodeje kusů držených nejvýše 3 roky přesto mohou patřit do daňového přiznání.',
    en: 'Your sales are over the limit, but they made no taxable gain. Sales of units held 3 years or less may still belong in your tax return.',
  },
} satisfies Record<string, Text>

/** What the year's sales mean for the tax return. */
export function taxVerdict(summary: YearlySummary, locale: Locale): string {
  if (summary.lots.length === 0) return VERDICTS.none[locale]
  if (summary.withinLimit) return VERDICTS.within[locale]
  if (summary.taxableGainCzk === '0.00') return VERDICTS.noGain[locale]
  const exact = (amount: string): string =>
    showMoney(parseMoney(amount), locale, { places: 'exact' })
  const { proceedsCzk, costCzk } = summary.recent
  const [gain, income, cost] = [
    summary.taxableGainCzk,
    proceedsCzk,
    costCzk,
  ].map(exact)
  return {
    cs: `Prodeje překročily limit, ale daní se jen zisk z kusů držených nejvýše 3 roky: ${gain}. Do přiznání (ostatní příjmy, §\u00a010) za ně patří příjem ${income} a výdaj ${cost}.`,
    en: `Your sales are over the limit, but only the gain on units held 3 years or less is taxed: ${gain}. For them your tax return (other income, §\u00a010) takes an income of ${income} and an expense of ${cost}.`,
  }[locale]
}

/** What the costs' percentages are taken of. */
export const costBasis = (averageValue: string, locale: Locale): string =>
  ({
    cs: `Procenta počítáme z průměrné hodnoty vašich fondů (${averageValue}) za dobu, kdy jste v tomto roce investovali. Poplatek platíte až v dalším měsíci, proto se jeho podíl může lišit od roční sazby.`,
    en: `Percentages cover the time that you were invested in this year, and are of your funds' average value, ${averageValue}. The fee is paid in the following month, so its share can differ from the yearly rate.`,
  })[locale]
