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
  soldElsewhere: { cs: 'Prodeje jinde', en: 'Sales elsewhere' },
  elsewhere: {
    cs: 'Do limitu 100\u00a0000\u00a0Kč se počítají i prodeje cenných papírů u jiných obchodníků. Víme jen o těch, které nám v aplikaci zadáte, a případný zisk z nich tu není.',
    en: 'Sales of securities at other brokers count towards the 100,000\u00a0Kč limit too. We know only of those that you enter in the app, and any gain from them is not shown here.',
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

const REASONS = {
  none: {
    cs: 'V tomto roce jsme pro vás nic neprodali.',
    en: 'We sold nothing for you in this year.',
  },
  within: {
    cs: 'Prodeje, o kterých víme, se vešly do limitu, a tak jsou od daně osvobozené.',
    en: 'The sales that we know of are within the limit, so they are free of tax.',
  },
  exempt: {
    cs: 'Všechno, co jsme prodali, jste drželi déle než 3 roky, a tak se to nedaní.',
    en: 'All that we sold was held for over 3 years, so it is free of tax.',
  },
  noGain: {
    cs: 'Prodeje překročily limit, ale nevznikl z nich žádný zisk ke zdanění. Pokud přiznání podáváte, mohou do něj přesto patřit prodeje kusů držených nejvýše 3 roky.',
    en: 'Your sales are over the limit, but they made no taxable gain. If you file a return, sales of units held 3 years or less may still belong in it.',
  },
} satisfies Record<string, Text>

const exact = (amount: string, locale: Locale): string =>
  showMoney(parseMoney(amount), locale, { places: 'exact' })

/** The figures that a tax return takes from us. */
export type ReturnFigures = Record<
  'taxableGainCzk' | 'incomeCzk' | 'expenseCzk' | 'interestCzk',
  string
>

export const returnFigures = (summary: YearlySummary): ReturnFigures => ({
  taxableGainCzk: summary.taxableGainCzk,
  incomeCzk: summary.recent.proceedsCzk,
  expenseCzk: summary.recent.costCzk,
  interestCzk: summary.interestCzk,
})

export const hasToDeclare = (
  figures: Pick<ReturnFigures, 'taxableGainCzk' | 'interestCzk'>
): boolean => Number(figures.taxableGainCzk) + Number(figures.interestCzk) > 0

/** What goes in the tax return, or that nothing does. */
export function taxAnswer(figures: ReturnFigures, locale: Locale): string {
  if (!hasToDeclare(figures))
    return {
      cs: 'Od nás nemusíte do daňového přiznání nic uvádět.',
      en: 'You have nothing to declare from us.',
    }[locale]
  const [gain, income, expense, interest] = [
    figures.taxableGainCzk,
    figures.incomeCzk,
    figures.expenseCzk,
    figures.interestCzk,
  ].map(amount => exact(amount, locale))
  return [
    Number(figures.taxableGainCzk) > 0 && {
      cs: `Z prodejů máte zisk ke zdanění ${gain}: do přiznání (ostatní příjmy, §\u00a010) patří příjem ${income} a výdaj ${expense}.`,
      en: `Your sales made a taxable gain of ${gain}: your return (other income, §\u00a010) takes an income of ${income} and an expense of ${expense}.`,
    },
    Number(figures.interestCzk) > 0 && {
      cs: `Na úrocích jsme vám připsali ${interest} před zdaněním. Do přiznání mohou patřit bez ohledu na limit pro prodeje.`,
      en: `We credited you ${interest} of interest before tax. It may belong in your return, whatever the limit for sales.`,
    },
  ]
    .flatMap(sentence => (sentence ? sentence[locale] : []))
    .join(' ')
}

/** Why the year's sales are not taxed. Null if they are. */
export function whyUntaxed(
  summary: YearlySummary,
  locale: Locale
): string | null {
  if (Number(summary.taxableGainCzk) > 0) return null
  if (summary.lots.length === 0) return REASONS.none[locale]
  if (summary.withinLimit) return REASONS.within[locale]
  const isRecent = Number(summary.recent.proceedsCzk) > 0
  return REASONS[isRecent ? 'noGain' : 'exempt'][locale]
}

/** What the costs' percentages are taken of. */
export const costBasis = (averageValue: string, locale: Locale): string =>
  ({
    cs: `Procenta počítáme z průměrné hodnoty vašich fondů (${averageValue}) za dobu, kdy jste v tomto roce investovali. Poplatek platíte až v dalším měsíci, proto se jeho podíl může lišit od roční sazby.`,
    en: `Percentages cover the time that you were invested in this year, and are of your funds' average value, ${averageValue}. The fee is paid in the following month, so its share can differ from the yearly rate.`,
  })[locale]
