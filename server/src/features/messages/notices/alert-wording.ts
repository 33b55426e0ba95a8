import type { AlertKind } from '@autoinvest/contract/alerts'
import { type ReturnFigures, taxAnswer } from '@autoinvest/contract/tax-words'
import type { Locale, Text } from '@autoinvest/contract/text'
import { parseMoney } from '@autoinvest/core/money/amounts'
import { showMoney } from '@autoinvest/core/money/display'
import { PROCEEDS_LIMIT } from '@autoinvest/core/tax/year'

import type { ChanceInFall } from './alert-facts.ts'

interface Parts {
  facts: Record<string, string>
  goal: string
  /** Shows the amount of this fact. */
  money: (fact: string) => string
  locale: Locale
}

type Wording = (parts: Parts) => { title: Text; text: Text[] }

function moveOr({ facts, money }: Parts, otherwise: Text): Text {
  const { fromGoalId, goalId, otherName: other } = facts
  if (!fromGoalId) return otherwise
  const amount = money('moveCzk')
  return fromGoalId === goalId
    ? {
        cs: `Z toho, co přebývá, můžete ${amount} přesunout do cíle „${other}“, kde peníze chybějí. Nic se přitom neprodává.`,
        en: `Of what it has to spare, you can move ${amount} to “${other}”, which is short. A move sells nothing.`,
      }
    : {
        cs: `Cíl „${other}“ má víc, než potřebuje, a můžete z něj přesunout ${amount}.`,
        en: `“${other}” has more than it needs, and you can move ${amount} from it.`,
      }
}

const chanceInFall = ({ name, now, without }: ChanceInFall): Text =>
  now === without
    ? {
        cs: `U cíle „${name}“ zůstává šance ${now}\u00a0%.`,
        en: `The chance for “${name}” stays at ${now}%.`,
      }
    : {
        cs: `U cíle „${name}“ je teď šance ${now}\u00a0%, bez poklesu by byla ${without}\u00a0%.`,
        en: `The chance for “${name}” is now ${now}%, against ${without}% without the fall.`,
      }

const WORDING: Record<AlertKind, Wording> = {
  goal_reached: parts => ({
    title: {
      cs: `Cíl „${parts.goal}“ je splněný`,
      en: `“${parts.goal}” has reached its target`,
    },
    text: [
      {
        cs: `Dosáhl částky ${parts.money('amountCzk')}, kterou jste si pro něj stanovili.`,
        en: `It got to the ${parts.money('amountCzk')} that you set for it.`,
      },
      moveOr(parts, {
        cs: 'Peníze v něm mohou zůstat, jak dlouho chcete.',
        en: 'The money can stay in it for as long as you like.',
      }),
    ],
  }),
  goal_behind: parts => ({
    title: {
      cs: `Cíl „${parts.goal}“ zaostává`,
      en: `“${parts.goal}” is falling behind`,
    },
    text: [
      {
        cs: `Už nejméně měsíc to nevypadá, že ho stihnete včas. Šanci odhadujeme na ${parts.facts.percent}\u00a0%.`,
        en: `For a month or more it has looked unlikely to be met in time. We put its chance at ${parts.facts.percent}%.`,
      },
      moveOr(parts, {
        cs: 'Pomůže vyšší pravidelná částka, pozdější termín nebo nižší cíl.',
        en: 'A higher regular amount, a later date or a lower target would help.',
      }),
    ],
  }),
  goal_date: parts => ({
    title: {
      cs: `Nastal termín cíle „${parts.goal}“`,
      en: `The date of “${parts.goal}” has come`,
    },
    text: parts.facts.lacksCzk
      ? [
          {
            cs: `Je v něm ${parts.money('amountCzk')}, takže do cílové částky chybí ${parts.money('lacksCzk')}.`,
            en: `It holds ${parts.money('amountCzk')}, which is ${parts.money('lacksCzk')} short of its target.`,
          },
          moveOr(parts, {
            cs: 'Můžete vybrat, co v něm je, nebo termín posunout.',
            en: 'You can withdraw what is there, or move the date.',
          }),
        ]
      : [
          {
            cs: `Je v něm ${parts.money('amountCzk')}. Peníze si můžete vybrat, nebo je tu nechat.`,
            en: `It holds ${parts.money('amountCzk')}. You can withdraw the money, or leave it where it is.`,
          },
        ],
  }),
  unplanned_money: ({ facts, goal, money }) => ({
    title: {
      cs: 'Posíláte pravidelně, ale bez plánu',
      en: 'Money comes regularly, with no plan',
    },
    text: [
      {
        cs: `Na ${facts.goalId ? `cíl „${goal}“` : 'vaše cíle'} chodí pravidelně zhruba ${money('amountCzk')}. Odhad s těmito platbami do budoucna počítá, až když si je u nás nastavíte jako plán.`,
        en: `About ${money('amountCzk')} keeps coming for ${facts.goalId ? `“${goal}”` : 'your goals'}. The estimate counts on more such payments only once you set them up as a plan.`,
      },
    ],
  }),
  market_fall: ({ facts: { percent, chances, goalId }, goal }) => ({
    title: {
      cs: `Trhy klesly o ${percent}\u00a0%`,
      en: `Markets have fallen by ${percent}%`,
    },
    text: [
      {
        cs: `Podíly ve firmách stojí o ${percent}\u00a0% méně než na svém vrcholu. Poklesy k investování patří.`,
        en: `Company shares are ${percent}% below their peak. Falls are part of investing.`,
      },
      ...(JSON.parse(chances!) as ChanceInFall[]).map(chanceInFall),
      goalId
        ? {
            cs: `Nic prodávat nemusíte, ale podívejte se, co by pomohlo cíli „${goal}“.`,
            en: `There is no need to sell, but see what would help “${goal}”.`,
          }
        : { cs: 'Nemusíte nic dělat.', en: 'Nothing needs doing.' },
    ],
  }),
  sales_over_limit: ({ facts: { year, taxableGainCzk }, money, locale }) => {
    const limit = showMoney(PROCEEDS_LIMIT, locale)
    return {
      title: {
        cs: `Prodeje v roce ${year} překročily limit`,
        en: `Your sales in ${year} are over the limit`,
      },
      text: [
        {
          cs: `S našimi prodeji jste se dostali přes ${limit}, takže se daní zisk z toho, co jste drželi nejvýše 3 roky.`,
          en: `Our sales have taken you over ${limit}, so a gain on anything held 3 years or less is taxed.`,
        },
        Number(taxableGainCzk) > 0
          ? {
              cs: `V den překročení to u nás bylo ${money('taxableGainCzk')}.`,
              en: `When that happened, it was ${money('taxableGainCzk')} with us.`,
            }
          : {
              cs: 'V den překročení jste u nás žádný takový zisk neměli.',
              en: 'When that happened, you had no such gain with us.',
            },
        {
          cs: 'Údaje pro přiznání vám pošleme v lednu.',
          en: 'We will send you the figures for your return in January.',
        },
      ],
    }
  },
  tax_year: ({ facts, money }) => ({
    title: {
      cs: `Daně a náklady za rok ${facts.year}`,
      en: `Tax and costs for ${facts.year}`,
    },
    text: [
      {
        cs: taxAnswer(facts as ReturnFigures, 'cs'),
        en: taxAnswer(facts as ReturnFigures, 'en'),
      },
      {
        cs: `Investování vás za ten rok stálo ${money('costsCzk')}. Pokud jste prodávali i jinde a ještě jste to nezadali, doplňte to v ročním přehledu.`,
        en: `Investing cost you ${money('costsCzk')} in that year. If you also sold elsewhere and have not told us, enter it in the yearly summary.`,
      },
    ],
  }),
}

export function wordAlert(
  kind: AlertKind,
  { facts, goal, locale }: Omit<Parts, 'money'>
): { title: string; text: string } {
  const money = (fact: string): string =>
    showMoney(parseMoney(facts[fact]!), locale)
  const { title, text } = WORDING[kind]({ facts, goal, money, locale })
  const sentences = text.map(sentence => sentence[locale])
  return { title: title[locale], text: sentences.join(' ') }
}
