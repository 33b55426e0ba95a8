import type { Day } from '@autoinvest/core/calendar/days'
import type { Share } from '@autoinvest/core/money/amounts'

import type { Setting } from '../../db/settings.ts'
import type { Db } from '../../db/tables.ts'

/** A decimal fraction. */
export const DRIFT_THRESHOLD: Setting<string> = {
  key: 'driftThreshold',
  initial: '0.05',
}

/** Stops trading and payouts. */
export const HALTED: Setting<boolean> = { key: 'halted', initial: false }

/** Reads every dated fee rate, and gives the one in force on any day. */
export async function readFeeRates(db: Db): Promise<(day: Day) => Share> {
  const rates = await db
    .selectFrom('feeRates')
    .select(['validFrom', 'rate'])
    .orderBy('validFrom')
    .execute()
  return day => rates.findLast(({ validFrom }) => validFrom <= day)!.rate
}

export const feeRateOn = async (db: Db, day: Day): Promise<Share> =>
  (await readFeeRates(db))(day)
