import { type Day, yearOf } from '../calendar/days.ts'

const certificateDay = (year: number): Day => `${year + 1}-01-05`

/** The latest year whose certificate is due. */
export function certifiedYear(today: Day): number {
  const lastYear = yearOf(today) - 1
  return today >= certificateDay(lastYear) ? lastYear : lastYear - 1
}

export const isReminderMonth = (today: Day): boolean =>
  today.slice(5, 7) === '11'

/** The first day from today on which certificates or reminders fall due. */
export function nextDipDay(today: Day): Day {
  const year = yearOf(today)
  return [certificateDay(year - 1), `${year}-11-01`, certificateDay(year)].find(
    day => day >= today
  )!
}
