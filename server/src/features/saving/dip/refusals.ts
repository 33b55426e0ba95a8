import type { Day } from '@autoinvest/core/calendar/days'
import { type DipTie, isInDip, isLocked } from '@autoinvest/core/dip/lock'

import { invalidField, Problem } from '../../../problem.ts'

export const MONEY_IS_LOCKED = {
  cs: 'Tyto peníze jsou v DIP. Před koncem lhůty je můžete vybrat jen všechny najednou, když ukončíte celou smlouvu a vrátíte daňovou úlevu.',
  en: 'This money is in your DIP. Before it unlocks you can take it out only all at once, by ending the whole contract and paying the tax relief back.',
}

export const crossesBorder = (): Problem =>
  new Problem(409, 'dip_locked', {
    cs: 'Mezi DIP a ostatními cíli peníze přesouvat nejde.',
    en: 'Money cannot be moved between a DIP and your other goals.',
  })

/** Refuses an edit that would take a goal into a DIP or out of one. */
export function checkDipEdit(
  goal: { dip: DipTie | null },
  asked: { dip?: boolean; type?: string },
  day: Day
): void {
  if (asked.dip && !isInDip(goal))
    throw invalidField('dip', {
      cs: 'DIP jde zvolit jen při zakládání cíle. Založte si nový cíl na důchod.',
      en: 'A DIP can be chosen only when a goal is made. Make a new retirement goal.',
    })
  const leaves = asked.dip === false && isInDip(goal)
  const isReplaced = !!asked.type && asked.type !== 'retirement'
  if (leaves || (isReplaced && isLocked(goal, day)))
    throw new Problem(409, 'dip_locked', {
      cs: 'Tento cíl patří do DIP, a tak musí zůstat cílem na důchod.',
      en: 'This goal is part of your DIP, so it must stay a retirement goal.',
    })
}
