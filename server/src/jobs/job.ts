import type { Day } from '@autoinvest/core/calendar/days'

import type { Context } from '../context.ts'

/**
 * Scheduled work. `run` does whatever has fallen due by the clock and is not
 * done yet, so it is safe to repeat, to miss, and to run twice at once.
 */
export interface Job {
  name: string
  /**
   * The Prague time at which a day's work falls due. When the sandbox skips
   * ahead it runs the job then on each day, and every job once at the end.
   */
  dueAt?: string
  /**
   * The first day on which it has work if nothing trades or is paid until then,
   * or null for none. A skip leaps over quiet days if every job with `dueAt` tells it.
   */
  nextDueOn?: (ctx: Context) => Promise<Day | null>
  everyMinutes: number
  /** How many runs one worker makes at once. */
  lanes?: number
  run: (ctx: Context) => Promise<void>
}
