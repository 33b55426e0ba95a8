import type { NewCorrection } from '@autoinvest/contract/corrections'
import type { Shown } from '@autoinvest/contract/proposals'
import { parsePrice } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import { type Context, forget } from '../../../context.ts'
import { lockRuns } from '../../market/run-market.ts'
import { lockFunds } from '../../market/store.ts'
import { reviseTick } from '../../market/ticks.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { splitHouseUnits } from '../broker/splits.ts'
import { fact } from '../proposals/facts.ts'
import { applyBatch, CORRECTIONS_JOB } from './apply.ts'
import { clientsConcerned, type Prepared, prepare } from './prepare.ts'
import { presentMend } from './report.ts'

const TITLES = {
  close: { cs: 'Oprava ceny fondu', en: "Correct a fund's close" },
  rate: { cs: 'Oprava kurzu', en: 'Correct an exchange rate' },
  split: { cs: 'Oprava štěpení fondu', en: "Correct a fund's split" },
}

/** With these locks, no import changes the figure and no run freezes it. */
async function prepareLocked(
  { db }: Context,
  asked: NewCorrection
): Promise<Prepared & { mended: ReturnType<typeof presentMend> }> {
  const funds = await lockFunds(db)
  await lockRuns(db)
  const prepared = await prepare(db, asked)
  return { ...prepared, mended: presentMend(prepared.mend, funds) }
}

export async function showCorrection(
  ctx: Context,
  asked: NewCorrection
): Promise<Shown> {
  const { kind, name, code, date, was, is } = (await prepareLocked(ctx, asked))
    .mended
  return {
    title: TITLES[kind],
    facts: [
      fact(
        'Čeho se týká',
        'Concerns',
        name === code ? code : `${name}, ${code}`
      ),
      fact('Den', 'Day', { day: date }),
      ...(was === null ? [] : [fact('Použili jsme', 'We used', was)]),
      fact('Správně je', 'The right figure', is),
      fact('Důvod', 'Reason', asked.reason),
    ],
  }
}

async function replaceFigure(
  ctx: Context,
  { mend, tick, firstDay }: Prepared
): Promise<void> {
  if (mend.kind !== 'split')
    return reviseTick(ctx, {
      ...tick,
      close: parsePrice(mend.is),
      correctedFrom: tick.correctedFrom ?? tick.close,
    })
  const { code: isin, date, newUnits, oldUnits } = mend
  await ctx.db
    .insertInto('splits')
    .values({ isin, date, newUnits, oldUnits, appliedOn: firstDay })
    .onConflict(same =>
      same.columns(['isin', 'date']).doUpdateSet({ newUnits, oldUnits })
    )
    .execute()
  await splitHouseUnits(ctx)
  forget(ctx)
}

/**
 * Stores the right figure and corrects the first batch of clients; a job does
 * the rest. Call it in a transaction. Gives the correction's id.
 */
export async function recordCorrection(
  ctx: Context,
  staffId: string,
  asked: NewCorrection
): Promise<string> {
  const prepared = await prepareLocked(ctx, asked)
  const { mend, firstDay, mended } = prepared
  const { reason } = asked
  const id = uuid()
  await replaceFigure(ctx, prepared)
  await ctx.db
    .insertInto('corrections')
    .values({
      id,
      mend: JSON.stringify(mend),
      firstDay,
      reason,
      createdAt: ctx.clock.now(),
    })
    .execute()
  if (firstDay !== null)
    await sql`insert into corrections_due
      select ${id}, user_id from (${clientsConcerned(mend, firstDay)}) clients`.execute(
      ctx.db
    )
  const { date, was, is } = mended
  await audit(
    ctx,
    staffId,
    `correction.${mend.kind}`,
    mend.code,
    firstDay === null
      ? NO_CLIENT
      : sql`select user_id, null::uuid from corrections_due where correction_id = ${id}`,
    { date, was: was ?? undefined, is, reason }
  )
  if (firstDay !== null) await applyBatch(ctx, { id, mend, firstDay })
  ctx.wake(CORRECTIONS_JOB)
  return id
}
