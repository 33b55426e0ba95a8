import type { Locale, Text } from '@autoinvest/contract/text'

export const WORDS = {
  product: {
    cs: 'Dlouhodobý investiční produkt (DIP) podle § 15a zákona č. 586/1992 Sb., o daních z příjmů.',
    en: 'Long-term investment product (dlouhodobý investiční produkt, DIP) under § 15a of Act 586/1992 on income taxes.',
  },
  number: { cs: 'Číslo smlouvy', en: 'Contract number' },
  opened: { cs: 'Uzavřena', en: 'Opened on' },
  issued: { cs: 'Vystaveno', en: 'Issued on' },
  unlocks: { cs: 'Volně k výběru od', en: 'Unlocks on' },
  own: { cs: 'Zaplatil klient', en: 'Paid by the client' },
  employer: { cs: 'Zaplatil zaměstnavatel', en: 'Paid by the employer' },
  year: { cs: 'Rok', en: 'Year' },
  deducted: { cs: 'Vaše odpočty', en: 'Your deductions' },
  taxFree: { cs: 'Příspěvky zaměstnavatele', en: 'From your employer' },
  tax: { cs: 'Odhad daně', en: 'Estimated tax' },
  account: { cs: 'Číslo účtu', en: 'Account number' },
  symbol: { cs: 'Variabilní symbol', en: 'Variable symbol' },
  notAdvice: {
    cs: 'Tento dokument není daňové poradenství.',
    en: 'This document is not tax advice.',
  },
  lock: {
    cs: 'Peníze jsou volně k výběru po 120 měsících od uzavření smlouvy, nejdříve však v roce, kdy klient dosáhne 60 let. Dříve je lze vybrat jen ukončením celé smlouvy. Klient pak dodaní odpočty a osvobozené příspěvky zaměstnavatele za posledních deset let.',
    en: 'The money unlocks 120 months after the contract was opened, and no sooner than in the year in which the client turns 60. Until then it can be taken out only by ending the whole contract. The client then pays tax on the deductions and the tax-free employer’s contributions of the last ten years.',
  },
  counted: {
    cs: 'Platby počítáme do roku, ve kterém jsme je připsali. Stornované platby v částkách nejsou.',
    en: 'Payments count in the year in which we credited them. Reversed payments are left out.',
  },
  replaces: {
    cs: 'Toto potvrzení nahrazuje to, které jsme za stejný rok vystavili dříve, protože některá z plateb byla stornována.',
    en: 'This certificate replaces the one issued earlier for the same year, because a payment has been reversed.',
  },
  howToPay: {
    cs: 'Příspěvek posílejte v celých korunách, bez haléřů, a za každého zaměstnance zvlášť. Jedna platba může být 100 až 1 000 000 Kč. Jinou částku připsat nemůžeme.',
    en: 'Please pay in whole crowns, with no haléře, and for each employee separately. One payment can be 100 to 1,000,000 Kč. We cannot credit any other amount.',
  },
  onlyEmployer: {
    cs: 'Tento symbol je jen pro příspěvky zaměstnavatele. Peníze sražené ze mzdy jsou vlastní vklad zaměstnance a patří na symbol jeho cíle.',
    en: 'This symbol is only for the employer’s contributions. Money withheld from wages is the employee’s own deposit, and goes to the symbol of their goal.',
  },
  ended: {
    cs: 'Smlouvu jste ukončili před koncem lhůty. Částky níže proto uveďte v daňovém přiznání za letošní rok: své odpočty jako ostatní příjem (§ 10) a příspěvky zaměstnavatele jako příjem ze zaměstnání (§ 6). Daň platíte finančnímu úřadu sami, my ji nesrážíme.',
    en: 'You have ended the contract before it unlocked. The amounts below therefore go in this year’s tax return: your deductions as other income (§ 10), and your employer’s contributions as income from employment (§ 6). You pay the tax to the tax office yourself; we withhold nothing.',
  },
  endedNotes: {
    cs: 'Uvádíme, kolik šlo odečíst. Pokud jste odečetli méně, dodaníte jen to. Letošní vklady už odečíst nelze. Pokud vám přispíval zaměstnavatel, dejte mu o ukončení vědět. Daň z prodeje fondů najdete v ročním přehledu.',
    en: 'We list what could be deducted. If you deducted less, only that is taxed. This year’s deposits can no longer be deducted. If your employer has contributed, tell them that the contract has ended. Tax on the sale of the funds is in your yearly summary.',
  },
} satisfies Record<string, Text>

export const ownLimit = (limit: string, to: Locale): string =>
  ({
    cs: `Vlastní příspěvky lze odečíst od základu daně nejvýše do ${limit} za rok, a to dohromady za všechny produkty spoření na stáří. Příspěvky zaměstnavatele odečíst nelze.`,
    en: `Own contributions can be deducted from the tax base up to ${limit} a year, for all retirement products together. The employer’s contributions cannot be deducted.`,
  })[to]

export const employerLimit = (limit: string, to: Locale): string =>
  ({
    cs: `Příspěvky zaměstnavatele jsou osvobozené od daně do ${limit} za rok, a to dohromady za všechny produkty spoření na stáří.`,
    en: `An employer’s contributions are tax-free up to ${limit} a year, for all retirement products together.`,
  })[to]

export const mostDeductible = (amount: string, to: Locale): string =>
  ({
    cs: `Z této smlouvy lze za tento rok odečíst nejvýše ${amount}.`,
    en: `At most ${amount} of this contract can be deducted for this year.`,
  })[to]
