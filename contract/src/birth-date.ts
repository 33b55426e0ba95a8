import type { Day } from '@autoinvest/core/calendar/days'
import { rodnecislo } from 'rodnecislo'

const ADULT_AGE = 18

/**
 * Null when it lies in the future: the number may then have been given later
 * to someone born before 1954, which staff can tell from the document.
 */
export function birthDateOf(birthNumber: string, today: Day): Day | null {
  const born = rodnecislo(birthNumber)
  const day = new Date(Date.UTC(born.year(), born.month(), born.day()))
    .toISOString()
    .slice(0, 10)
  return day > today ? null : day
}

/** Someone born on 29 February comes of age on 1 March. */
export function isMinor(birthNumber: string, today: Day): boolean {
  const born = birthDateOf(birthNumber, today)
  if (!born) return false
  return today < `${Number(born.slice(0, 4)) + ADULT_AGE}${born.slice(4)}`
}
