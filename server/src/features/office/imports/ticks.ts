import { priceText } from '@autoinvest/core/money/amounts'
import { CURRENCIES } from '@autoinvest/core/portfolio/fund'

import type { Context } from '../../../context.ts'
import type { Lined } from '../../../files/cells.ts'
import { FileError } from '../../../files/file-error.ts'
import { checkAgainstFunds } from '../../../files/market-folder.ts'
import type { PriceRow } from '../../../files/market/prices.ts'
import type { RateRow } from '../../../files/market/rate-row.ts'
import {
  refuseEarlyCloses,
  refuseFutureRows,
} from '../../market/future-rows.ts'
import { lastRunDay, lockRuns } from '../../market/run-market.ts'
import { lockFunds, readFunds } from '../../market/store.ts'
import {
  isRate,
  keyOf,
  screen,
  type Tick,
  tickOf,
  ticksAround,
  writeTicks,
} from '../../market/ticks.ts'
import type { Outcome } from './outcome.ts'

const NEEDED: readonly string[] = CURRENCIES.filter(code => code !== 'CZK')

function alreadyUsed(tick: Tick, known: Tick, line: number): FileError {
  const { code, date } = tick
  const [was, now] = [priceText(known.close), priceText(tick.close)]
  const text = isRate(code)
    ? {
        cs: `Kurz ${code} pro ${date} už je ${was}, ne ${now}. Ten den je uzavřen a jeho kurz nelze změnit.`,
        en: `The ${code} rate of ${date} is already ${was}, not ${now}. That day has been run, so its rate cannot change.`,
      }
    : {
        cs: `Fond ${code} už má pro ${date} cenu ${was}, ne ${now}. Ten den je uzavřen a jeho cenu nelze změnit.`,
        en: `The fund ${code} already closed at ${was} on ${date}, not at ${now}. That day has been run, so its close cannot change.`,
      }
  return new FileError(text, line)
}

const needsTwo = ({ code, date }: Tick, line?: number): FileError =>
  new FileError(
    {
      cs: `Soubor by změnil nebo uvolnil hodnotu ${code} pro ${date}, a k tomu jsou potřeba dva lidé. Rozhodněte o ní mezi zadrženými cenami, nebo soubor načtěte na příkazové řádce.`,
      en: `The file would change or release the figure of ${code} for ${date}, which takes two people. Decide on it among the quarantined prices, or import the file on the command line.`,
    },
    line
  )

/**
 * Harmless to repeat. A tick that moves too far is quarantined, with those behind it.
 * An `overseen` member may only add ticks, or she could ease a suspect one through in steps.
 */
async function importTicks(
  ctx: Context,
  rows: readonly Lined<PriceRow | RateRow>[],
  preview: boolean,
  overseen: boolean
): Promise<Outcome> {
  const { db } = ctx
  if (!preview) {
    await lockFunds(db)
    await lockRuns(db)
  }
  const runUpTo = (await lastRunDay(db)) ?? ''
  const ticks = rows.map(tickOf)
  const stored = await ticksAround(db, ticks)
  const replacing = new Set<Tick>()
  const fresh = ticks.filter((tick, index) => {
    const known = stored.get(keyOf(tick))
    if (!known) return true
    if ([known.close, known.correctedFrom].includes(tick.close)) return false
    if (!known.quarantined && tick.date <= runUpTo)
      throw alreadyUsed(tick, known, rows[index]!.line)
    if (overseen) throw needsTwo(tick, rows[index]!.line)
    replacing.add(tick)
    return true
  })
  const held = [...stored.values()].filter(tick => tick.quarantined)
  const screened = await screen(db, stored, fresh)
  const released = held.find(tick => !tick.quarantined)
  if (overseen && released) throw needsTwo(released)
  if (!preview) await writeTicks(ctx, screened, 'replace')
  const sound = fresh.filter(tick => !tick.quarantined)
  const changed = sound.filter(tick => replacing.has(tick)).length
  return {
    added: sound.length - changed,
    changed,
    queued: fresh.length - sound.length,
    known: rows.length - fresh.length,
  }
}

export async function importPrices(
  ctx: Context,
  rows: readonly Lined<PriceRow>[],
  preview = false,
  overseen = false
): Promise<Outcome> {
  checkAgainstFunds(rows, await readFunds(ctx.db))
  refuseFutureRows(ctx, rows)
  refuseEarlyCloses(ctx, rows)
  return importTicks(ctx, rows, preview, overseen)
}

/** Keeps only the currencies that funds trade in. */
export async function importRates(
  ctx: Context,
  all: readonly Lined<RateRow>[],
  preview = false,
  overseen = false
): Promise<Outcome> {
  refuseFutureRows(ctx, all)
  const rows = all.filter(row => NEEDED.includes(row.base))
  const outcome = await importTicks(ctx, rows, preview, overseen)
  return { ...outcome, ignored: all.length - rows.length }
}
