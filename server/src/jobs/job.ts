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
  everyMinutes: number
  /** How many runs one worker makes at once. */
  lanes?: number
  run: (ctx: Context) => Promise<void>
}
