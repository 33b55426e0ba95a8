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

export async function feeRateOn(db: Db, day: Day): Promise<Share> {
  const { rate } = await db
    .selectFrom('feeRates')
    .select('rate')
    .where('validFrom', '<=', day)
    .orderBy('validFrom', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow()
  return rate
}
