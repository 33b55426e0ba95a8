import type { Locale } from '@autoinvest/contract/text'

const en = {
  title: (month: string): string => `Statement for ${month}`,
  period: 'Period',
  issued: 'Issued on',
  currency: 'Currency',
  crowns: 'Czech crowns',
  month: 'Your month',
  performance: (
    { earned, corrected }: Record<'earned' | 'corrected', boolean>,
    month: string,
    ever: string,
    share: string | null
  ): string =>
    `This month's result, the market's change${earned ? ' and interest' : ''} less the fee${corrected ? ' and after corrections' : ''}, is ${month}. Since you began, the result is ${ever}${share ? `, or ${share} of what you have paid in and not taken out` : ''}.`,
  goals: 'Your goals',
  symbol: 'Variable symbol',
  fund: 'Fund',
  units: 'Units',
  price: 'Unit price',
  rate: 'Rate',
  share: 'Share',
  value: 'Value',
  ownCosts: (share: string): string => `own costs ${share} a year`,
  pricedOn: (day: string): string => `Prices and rates of ${day}`,
  cash: 'Plain crowns',
  total: 'In total',
  sinceStart: 'Result since the start',
  suits: 'Why this mix still suits you',
  unsuited: 'This mix could fall further than you can bear',
  tooMuch: (fall: string, limit: string): string =>
    `A very bad year could take about ${fall} of this goal, but by your answers you can bear ${limit} at most. Keeping more of it in crowns would help, and the goal’s page in the app shows how much.`,
  level: (level: number, score: number): string =>
    level === score
      ? `Your answers put you at risk level ${score} of 5, and this goal is at the same level.`
      : `Your answers put you at risk level ${score} of 5, and this goal is at level ${level}, within the one step that we allow either way.`,
  until: (day: string): string => `You want the money by ${day}.`,
  noDate: 'It has no date, so it can wait out a fall.',
  anyTime: 'It is a reserve, so you may need it at any time.',
  landing: 'The soft landing moves money into plain crowns as that day nears.',
  braked: 'The market brake is on, so it holds fewer shares than usual.',
  retake:
    'If your income, plans or attitude to risk have changed, please take the questionnaire again. Goals are described as they stood on the day of issue.',
  movements: 'Movements',
  date: 'Date',
  what: 'What happened',
  goal: 'Goal',
  amount: 'Amount',
  forMonth: (month: string): string => `for ${month}`,
  moved: (amount: string): string => `${amount} moved within the goal`,
  owed: (amount: string): string => `the goal was ${amount} short`,
  splitUnits: (before: string, after: string): string =>
    `${before} units became ${after}`,
  trades: 'Trades',
  trade: 'Trade',
  fee: 'The fee',
  working: 'Average value × rate × days',
  feeNote:
    "This is our only fee; trades cost you nothing. Fractions of a haléř carry over to the next month. The funds' own costs are already inside their prices.",
  noFee: 'No fee was charged in this month.',
  warning:
    "Trades are made at the day's closing price and the Czech National Bank's rate. Investments can fall as well as rise, and past results do not promise future ones.",
}

export type Words = typeof en

const cs: Words = {
  title: month => `Výpis za ${month}`,
  period: 'Období',
  issued: 'Vystaveno',
  currency: 'Měna',
  crowns: 'české koruny',
  month: 'Váš měsíc',
  performance: ({ earned, corrected }, month, ever, share) =>
    `Výsledek za tento měsíc, tedy vývoj trhu${earned ? ' a úrok' : ''} po odečtení poplatku${corrected ? ' a po opravách' : ''}, je ${month}. Výsledek od začátku je ${ever}${share ? `, což je ${share} z toho, co jste vložili a nevybrali` : ''}.`,
  goals: 'Vaše cíle',
  symbol: 'Variabilní symbol',
  fund: 'Fond',
  units: 'Kusy',
  price: 'Cena za kus',
  rate: 'Kurz',
  share: 'Podíl',
  value: 'Hodnota',
  ownCosts: share => `vlastní náklady ${share} ročně`,
  pricedOn: day => `Ceny a kurzy z ${day}`,
  cash: 'Volné koruny',
  total: 'Celkem',
  sinceStart: 'Výsledek od začátku',
  suits: 'Proč vám toto složení stále vyhovuje',
  unsuited: 'Toto složení může klesnout víc, než unesete',
  tooMuch: (fall, limit) =>
    `Velmi špatný rok může z tohoto cíle vzít asi ${fall}, ale podle dotazníku unesete nejvýš ${limit}. Pomůže, když větší část necháte v korunách. Kolik, to uvidíte v aplikaci u cíle.`,
  level: (level, score) =>
    level === score
      ? `Podle vašich odpovědí je pro vás vhodný stupeň rizika ${score} z 5 a tento cíl mu odpovídá.`
      : `Podle vašich odpovědí je pro vás vhodný stupeň rizika ${score} z 5. Tento cíl má stupeň ${level}. O jeden stupeň výš nebo níž je to stále v pořádku.`,
  until: day => `Peníze chcete mít pohromadě do ${day}.`,
  noDate: 'Cíl nemá termín, takže může případný pokles přečkat.',
  anyTime: 'Jde o rezervu, takže peníze můžete potřebovat kdykoli.',
  landing: 'S blížícím se termínem přesouvá měkké přistání peníze do korun.',
  braked: 'Právě zabírá brzda v bouřce, takže cíl drží méně akcií než obvykle.',
  retake:
    'Pokud se změnily vaše příjmy, plány nebo vztah k riziku, vyplňte prosím dotazník znovu. Cíle popisujeme tak, jak vypadaly v den, kdy jsme výpis vystavili.',
  movements: 'Pohyby',
  date: 'Datum',
  what: 'Co se stalo',
  goal: 'Cíl',
  amount: 'Částka',
  forMonth: month => `za ${month}`,
  moved: amount => `${amount} přesunuto uvnitř cíle`,
  owed: amount => `v cíli chybělo ${amount}`,
  splitUnits: (before, after) => `počet kusů z ${before} na ${after}`,
  trades: 'Obchody',
  trade: 'Obchod',
  fee: 'Poplatek',
  working: 'Průměrná hodnota × sazba × dny',
  feeNote:
    'Je to náš jediný poplatek a za obchody nic neplatíte. Zlomky haléře přenášíme do dalšího měsíce. Vlastní náklady fondů jsou už zahrnuté v jejich cenách.',
  noFee: 'V tomto měsíci jsme žádný poplatek nestrhli.',
  warning:
    'Obchodujeme za cenu při uzavření burzy a za kurz České národní banky z téhož dne. Hodnota investic může růst i klesat a minulé výsledky nezaručují budoucí.',
}

export const WORDS: Record<Locale, Words> = { cs, en }
