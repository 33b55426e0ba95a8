import type { Day } from '@autoinvest/core/calendar/days'

import type { Setting } from '../../../db/settings.ts'

/** In a database from before tickets, the last day whose trades are booked without fills. */
export const TRADED_UNTIL: Setting<Day | null> = {
  key: 'tradedUntil',
  initial: null,
}
