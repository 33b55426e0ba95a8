import type { Locale, Text } from '@autoinvest/contract/text'
import { type Money, parseMoney } from '@autoinvest/core/money/amounts'
import { showMoney } from '@autoinvest/core/money/display'
import type { PaidPart, Reason } from '@autoinvest/core/portfolio/movement'
import type { PartCause } from '@autoinvest/core/portfolio/sharing'

export type GoalNamer = (goalId: string) => string

const CAUSES: Record<PartCause, Text> = {
  share: { cs: 'Cíl dostal svůj podíl.', en: 'It got its share.' },
  overflow: {
    cs: 'Cíl dostal navíc část toho, co naplněné cíle nepotřebovaly.',
    en: 'It got its share, and some of what full goals did not need.',
  },
  filled: {
    cs: 'Do cílové částky chybělo už jen tolik.',
    en: 'That was all it still lacked of its target.',
  },
  full: {
    cs: 'Cílovou částku už má.',
    en: 'It has reached its target.',
  },
  all_full: {
    cs: 'Všechny cíle jsou naplněné, a tak jsme zbytek rozdělili podle podílů.',
    en: 'All goals are full, so what remained followed the shares.',
  },
}

export const whyPart = ({ why }: PaidPart, to: Locale): string =>
  CAUSES[why][to]

/** Where a payment for all goals went. */
export function whereItWent(
  parts: readonly PaidPart[],
  nameOf: GoalNamer,
  to: Locale
): string {
  const got = parts
    .filter(part => part.id !== null)
    .map(({ goalId, amount }) => {
      const [sum, name] = [showMoney(parseMoney(amount), to), nameOf(goalId)]
      return { cs: `${sum} na „${name}“`, en: `${sum} to “${name}”` }[to]
    })
  const list = new Intl.ListFormat(to).format(got)
  const isPlain = parts.every(part => part.why === 'share')
  return {
    cs: `Rozdělili jsme je podle vašich podílů${isPlain ? '' : ' a podle toho, kolik kterému cíli chybí'}: ${list}.`,
    en: `We divided it by your shares${isPlain ? '' : ' and by what each goal still lacks'}: ${list}.`,
  }[to]
}

export const partOfPayment = (whole: string, to: Locale): string => {
  const amount = showMoney(parseMoney(whole), to)
  return {
    cs: `část společné platby ${amount}`,
    en: `part of one payment of ${amount}`,
  }[to]
}

type MoveReason = Extract<Reason, { type: 'move' }>

export function otherSideOf(
  { way, otherGoalId }: MoveReason,
  nameOf: GoalNamer
): Text {
  const name = nameOf(otherGoalId)
  return way === 'in'
    ? { cs: `z cíle „${name}“`, en: `from “${name}”` }
    : { cs: `do cíle „${name}“`, en: `to “${name}”` }
}

export function explainMove(
  amount: Money,
  reason: MoveReason,
  nameOf: GoalNamer,
  to: Locale
): string {
  const [sum, other] = [showMoney(amount, to), otherSideOf(reason, nameOf)[to]]
  return {
    cs: `Přesunuli jste ${sum} ${other}. Nic jsme přitom neprodali, takže přesun nic nestál a na daně nemá vliv. Celková hodnota vašich cílů se nezměnila.`,
    en: `You moved ${sum} ${other}. Nothing was sold, so the move cost nothing and has no effect on tax. Your goals together are worth the same as before.`,
  }[to]
}
