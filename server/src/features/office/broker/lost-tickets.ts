import type { Day } from '@autoinvest/core/calendar/days'
import { nextTradingDay } from '@autoinvest/core/calendar/working-days'

import {
  readSetting,
  type Setting,
  writeSetting,
} from '../../../db/settings.ts'
import type { Db } from '../../../db/tables.ts'
import { cs, en, type Source } from '../reconciliation/finding.ts'
import { readRestore } from '../reconciliation/restore.ts'
import { isHouseEven } from './positions.ts'

/** The day of the last restore after which staff have imported the broker's fills again. */
const FILLS_RECOVERED: Setting<Day | null> = {
  key: 'fillsRecovered',
  initial: null,
}

/**
 * The first day whose tickets a restore may have lost. New ones wait for the
 * fills of those, or they would buy the same units again.
 */
export async function ticketsLostSince(db: Db): Promise<Day | null> {
  const restore = await readRestore(db)
  if (!restore) return null
  const first = nextTradingDay(restore.backupOn)
  const recovered = await readSetting(db, FILLS_RECOVERED)
  const { restoredOn } = restore
  return first <= restoredOn && recovered !== restoredOn ? first : null
}

export async function markFillsRecovered(db: Db): Promise<void> {
  const restore = await readRestore(db)
  if (restore) await writeSetting(db, FILLS_RECOVERED, restore.restoredOn)
}

/** It shows only while there is something to ticket. */
export const waitingTickets: Source = async ({ db }) => {
  const since = await ticketsLostSince(db)
  if (!since) return []
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where('status', '=', 'open')
    .limit(1)
    .executeTakeFirst()
  if (!order && (await isHouseEven(db))) return []
  return [
    {
      kind: 'lost_tickets',
      key: since,
      since,
      title: {
        cs: 'Pokyny čekají po obnově',
        en: 'Tickets wait after a restore',
      },
      cause: {
        cs: `Záloha nemusí znát pokyny od ${cs.day(since)}. Naimportujte všechny obchody brokera od tohoto dne a potvrďte to, aby se nic nenakoupilo dvakrát.`,
        en: `The backup may lack the tickets from ${en.day(since)} on. Import all of the broker's fills since then and confirm it, so that nothing is bought twice.`,
      },
      ways: [
        {
          id: 'imported',
          label: { cs: 'Všechny jsou naimportované', en: 'All are imported' },
          book: ctx => markFillsRecovered(ctx.db),
        },
      ],
    },
  ]
}
