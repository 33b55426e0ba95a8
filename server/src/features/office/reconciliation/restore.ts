import type { Day } from '@autoinvest/core/calendar/days'
import { nextWorkingDay } from '@autoinvest/core/calendar/working-days'

import { readSetting, type Setting } from '../../../db/settings.ts'
import type { Db } from '../../../db/tables.ts'

/** What `autoinvest restore` notes of itself. */
export interface Restore {
  /** The last day that had run in the backup. */
  backupOn: Day
  restoredOn: Day
  /** Trading was halted in the backup already. */
  wasHalted: boolean
  /** No payment file can be made yet. */
  holding: boolean
}

export const RESTORE: Setting<Restore | null> = {
  key: 'restore',
  initial: null,
}

export const readRestore = (db: Db): Promise<Restore | null> =>
  readSetting(db, RESTORE)

/** The last day on which the bank can pay a file that the restore lost. */
export const lostUntil = ({ restoredOn }: Restore): Day =>
  nextWorkingDay(nextWorkingDay(restoredOn))

/** Whether a debit of this day may come from such a file. */
export const mayBeLost = (restore: Restore | null, day: Day): boolean =>
  !!restore &&
  day >= restore.backupOn &&
  (restore.holding || day <= lostUntil(restore))

/** Whether this day passed between the backup and the restore. */
export const wasMissed = (restore: Restore | null, day: Day): boolean =>
  !!restore && day < restore.restoredOn
