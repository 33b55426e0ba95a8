import { tzOffset } from '@date-fns/tz/tzOffset'

import type { Day } from './days.ts'

const ZONE = 'Europe/Prague'

const clock = new Intl.DateTimeFormat('en-GB', {
  timeZone: ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
})

/** What a wall clock in Prague shows; `time` is `HH:MM`. */
export function inPrague(instant: Date): { day: Day; time: string } {
  const [day, month, year, hour, minute] = clock.format(instant).split(/\D+/)
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` }
}

export const pragueDay = (instant: Date): Day => inPrague(instant).day

/** The instant at which Prague's clocks show that day and `HH:MM`. */
export function pragueInstant(day: Day, time: string): Date {
  const inUtc = new Date(`${day}T${time}Z`)
  const before = (near: Date): Date =>
    minutesAfter(inUtc, -tzOffset(ZONE, near))
  // The clocks may change between the first guess and the answer.
  return before(before(inUtc))
}

export const minutesAfter = (instant: Date, minutes: number): Date =>
  new Date(instant.getTime() + minutes * 60_000)
