import { pragueDay, pragueInstant } from '@autoinvest/core/calendar/prague'
import { nextTradingDay } from '@autoinvest/core/calendar/working-days'

import { systemClock } from '../../context.ts'
import { migrate } from '../../db/migrate.ts'
import { claimDatabase } from '../../db/mode.ts'
import { readSetting, type Setting, writeSetting } from '../../db/settings.ts'
import type { Db } from '../../db/tables.ts'
import {
  flatMarket,
  type MarketSource,
  replayedMarket,
} from '../../sandbox/market-source.ts'
import { simulatedMarket } from '../../sandbox/simulated-market.ts'
import { typedPath } from '../places.ts'

const MADE_UP = new Map([
  ['simulated', simulatedMarket],
  ['flat', flatMarket],
])

/** `simulated`, `flat` or a folder's full path. */
const MARKET: Setting<string | null> = { key: 'sandboxSource', initial: null }

const START_AFRESH = 'For a new sandbox, use --memory or another DATA_DIR.'

/** A history that is over would never reveal a price, so it starts from its beginning. */
function replayStart({ span }: MarketSource): Date | undefined {
  if (!span || span[1] >= pragueDay(systemClock.now())) return undefined
  return pragueInstant(nextTradingDay(span[0]), '09:00')
}

/** A sandbox keeps its market, as another's closes would not follow on from the stored ones. */
export async function settleStart(
  db: Db,
  flags: { market?: string; now?: Date }
): Promise<{ market: MarketSource; now?: Date }> {
  await migrate(db, console.error)
  await claimDatabase(db, 'sandbox')
  const kept = await readSetting(db, MARKET)
  const asked =
    flags.market &&
    (MADE_UP.has(flags.market) ? flags.market : typedPath(flags.market))
  const name = asked || kept || 'simulated'
  if (kept && kept !== name)
    throw new Error(
      `This sandbox runs on the market ${kept}, not ${name}. ${START_AFRESH}`
    )
  if (kept && flags.now)
    console.error(
      `This sandbox keeps its own clock, so --now is ignored. ${START_AFRESH}`
    )
  const market = MADE_UP.get(name)?.() ?? (await replayedMarket(name))
  await writeSetting(db, MARKET, name)
  return { market, now: flags.now ?? replayStart(market) }
}
