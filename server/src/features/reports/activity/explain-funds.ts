import type { Locale, Text } from '@autoinvest/contract/text'
import { type Money, parseMoney } from '@autoinvest/core/money/amounts'
import { abs } from '@autoinvest/core/money/decimal'
import type { Reason } from '@autoinvest/core/portfolio/movement'

import { show } from '../../../files/pdf/show.ts'
import type { Catalogue } from '../../market/models.ts'

type Glossary = Pick<Catalogue, 'funds'>
type ReasonOf<Type> = Extract<Reason, { type: Type }>

const nameOf = ({ funds }: Glossary, isin: string): string =>
  funds.get(isin)?.name ?? isin

/** What went wrong, in one sentence. */
function mistakeOf(
  { cause }: ReasonOf<'correction'>,
  glossary: Glossary,
  to: Locale
): string {
  const { day, decimal } = show(to)
  const [date, fund] = [day(cause.date), nameOf(glossary, cause.code)]
  if (cause.kind === 'split')
    return {
      cs: `Fond ${fund} změnil ${date} velikost svých kusů a my jsme to nezapsali správně.`,
      en: `${fund} changed the size of its units on ${date}, and we did not record that correctly.`,
    }[to]
  const currency = glossary.funds.get(cause.code)?.currency ?? 'Kč'
  const [was, is] = [cause.was, cause.is].map(
    figure => `${decimal(figure)}\u00a0${currency}`
  )
  const told: Text =
    cause.kind === 'rate'
      ? {
          cs: `Dne ${date} jsme počítali s kurzem ${was} za 1 ${cause.code}, ale správný byl ${is}.`,
          en: `On ${date} we used a rate of ${was} for 1 ${cause.code}, but the right one was ${is}.`,
        }
      : {
          cs: `Dne ${date} jsme u fondu ${fund} počítali s cenou ${was}, ale správná byla ${is}.`,
          en: `On ${date} we used a price of ${was} for ${fund}, but the right one was ${is}.`,
        }
  return told[to]
}

export function explainCorrection(
  reason: ReasonOf<'correction'>,
  glossary: Glossary,
  to: Locale
): string {
  const { money, decimal } = show(to)
  const [change, crowns] = [
    parseMoney(reason.change),
    parseMoney(reason.crowns),
  ]
  const units = reason.units.map(({ isin, units }): Text => {
    const [fund, count] = [
      nameOf(glossary, isin),
      decimal(units.replace('-', '')),
    ]
    return units.startsWith('-')
      ? {
          cs: `Počet kusů fondu ${fund} jsme snížili o ${count}.`,
          en: `We took back ${count} units of ${fund}.`,
        }
      : {
          cs: `Počet kusů fondu ${fund} jsme zvýšili o ${count}.`,
          en: `We added ${count} units of ${fund}.`,
        }
  })
  const [size, cash] = [money(abs(change)), money(abs(crowns))]
  const inCrowns: Text =
    crowns < 0n
      ? {
          cs: `V korunách jsme odečetli ${cash}.`,
          en: `We took back ${cash} in crowns.`,
        }
      : {
          cs: `V korunách jsme připsali ${cash}.`,
          en: `We added ${cash} in crowns.`,
        }
  const outcome: Text =
    change < 0n
      ? {
          cs: `Hodnota cíle tím klesla o ${size}. Za chybu se omlouváme.`,
          en: `This lowered the goal's value by ${size}. We are sorry for the mistake.`,
        }
      : {
          cs: `Hodnota cíle tím vzrostla o ${size}. Za chybu se omlouváme.`,
          en: `This raised the goal's value by ${size}. We are sorry for the mistake.`,
        }
  const done = [...units, ...(crowns === 0n ? [] : [inCrowns]), outcome]
  return [mistakeOf(reason, glossary, to), ...done.map(text => text[to])].join(
    ' '
  )
}

export function explainMerger(
  { isin, into, unitsBefore, unitsAfter }: ReasonOf<'merger'>,
  glossary: Glossary,
  to: Locale
): string {
  const [old, next] = [isin, into].map(
    code => `${nameOf(glossary, code)} (${code})`
  )
  const [before, after] = [unitsBefore, unitsAfter].map(show(to).decimal)
  return {
    cs: `Fond ${old} pokračuje jako ${next}. Kusů jste měli ${before}, v novém fondu jich máte ${after}. Nic jsme neprodali a pro daně dál platí původní data nákupu.`,
    en: `${old} continues as ${next}. Your ${before} units became ${after}. Nothing was sold, and for tax they keep the days on which they were bought.`,
  }[to]
}

export function explainClosure(
  { isin, units }: ReasonOf<'closure'>,
  amount: Money,
  glossary: Glossary,
  to: Locale
): string {
  const fund = nameOf(glossary, isin)
  const [count, paid] = [show(to).decimal(units), show(to).money(amount)]
  return {
    cs: `Fond ${fund} skončil a za vaše kusy (${count}) vyplatil ${paid}. Peníze zůstaly v cíli a investujeme je podle jeho složení. Pro daně se to počítá jako prodej.`,
    en: `${fund} has closed, and paid ${paid} for your ${count} units. The money stayed in the goal, and we invest it by the goal's mix. For tax it counts as a sale.`,
  }[to]
}

/** Why a goal that has ended pays out once more. */
export const FOR_CORRECTION: Text = {
  cs: 'Tento cíl už skončil, a tak vám peníze z opravy vyplácíme.',
  en: 'This goal has ended, so we are paying you the money from a correction.',
}

/** What a fee has beyond its working, with a space before it. */
export function carriedNote({ carried }: ReasonOf<'fee'>, to: Locale): string {
  if (!carried) return ''
  const amount = show(to).signed(carried)
  return {
    cs: ` Zahrnuje vyrovnání poplatku spočítaného dříve nebo přesunutého s penězi mezi cíli (${amount}).`,
    en: ` It includes ${amount} that settles a fee counted earlier, or moved with money between goals.`,
  }[to]
}
