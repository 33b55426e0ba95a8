import type { Locale } from '@autoinvest/contract/text'

const CAUSES = {
  bailiff: {
    cs: 'Tuto výplatu nám nařídil exekuční příkaz.',
    en: "A bailiff's order required this payout.",
  },
  heir: {
    cs: 'Tato výplata patří dědici podle rozhodnutí o dědictví.',
    en: 'This payout goes to an heir, under the decision on the estate.',
  },
}

const CALLED_OFF = {
  cs: 'Nakonec neproběhla a peníze zůstaly v cíli.',
  en: 'In the end it was not made, and the money stayed in the goal.',
}

/** All that a client is told of a payout that she did not ask for. */
export const forcedNote = (
  recipient: keyof typeof CAUSES,
  isCalledOff: boolean,
  to: Locale
): string => CAUSES[recipient][to] + (isCalledOff ? ` ${CALLED_OFF[to]}` : '')
