import type { Text } from '@autoinvest/contract/text'

import { type Context, inTransaction } from '../../../context.ts'
import { writeSetting } from '../../../db/settings.ts'
import { Problem } from '../../../problem.ts'
import { lockTransfers } from '../transfers/receive.ts'
import { balanceGaps } from './coverage.ts'
import { cs, en, type Source } from './finding.ts'
import { unexplainedDebits } from './lines.ts'
import { unfinishedPrepaid } from './prepaid.ts'
import { lostUntil, readRestore, RESTORE, type Restore } from './restore.ts'
import { latestStatement } from './statements.ts'

/** What payments still wait for after a restore, if anything. */
async function awaited(ctx: Context, restore: Restore): Promise<Text | null> {
  const until = lostUntil(restore)
  if (((await latestStatement(ctx))?.lastDay ?? '') < until)
    return {
      cs: `Nahrajte všechny výpisy od zálohy do ${cs.day(until)}.`,
      en: `Import every statement from the backup to ${en.day(until)}.`,
    }
  if ((await balanceGaps(ctx)).length > 0)
    return {
      cs: 'Výpisy na sebe nenavazují. Nahrajte ty, které chybějí, i výpis ze dne zálohy.',
      en: 'The statements do not follow on from each other. Import the missing ones, back to one from before the backup.',
    }
  if ((await unexplainedDebits(ctx)).length > 0)
    return {
      cs: 'Zaúčtujte každou neznámou odchozí platbu.',
      en: 'Book each unknown debit.',
    }
  if ((await unfinishedPrepaid(ctx)).length > 0)
    return {
      cs: 'Výběry, které už banka vyplatila, čekají na své prodeje. Obnovte obchodování.',
      en: 'Withdrawals that the bank has already paid wait for their sales. Resume trading.',
    }
  return null
}

async function holdCause(ctx: Context, restore: Restore): Promise<Text | null> {
  const next = await awaited(ctx, restore)
  return (
    next && {
      cs: `Po obnově ze zálohy nelze nic platit, dokud není jasné, co už banka zaplatila. ${next.cs}`,
      en: `After a restore nothing can be paid until it is clear what the bank has paid already. ${next.en}`,
    }
  )
}

/** Lifts the hold for good once nothing is awaited, and otherwise gives its cause. */
export async function reviewHold(outer: Context): Promise<Text | null> {
  if (!(await readRestore(outer.db))?.holding) return null
  return inTransaction(outer, async ctx => {
    await lockTransfers(ctx)
    const restore = (await readRestore(ctx.db))!
    const cause = restore.holding ? await holdCause(ctx, restore) : null
    if (!cause)
      await writeSetting(ctx.db, RESTORE, { ...restore, holding: false })
    return cause
  })
}

export async function refuseWhileHeld(ctx: Context): Promise<void> {
  const cause = await reviewHold(ctx)
  if (cause) throw new Problem(409, 'restored', cause)
}

export const restoreHold: Source = async ctx => {
  const restore = await readRestore(ctx.db)
  const cause = restore?.holding && (await holdCause(ctx, restore))
  if (!cause) return []
  return [
    {
      kind: 'restore',
      key: restore.restoredOn,
      since: restore.restoredOn,
      title: {
        cs: 'Platby po obnově čekají',
        en: 'Payments wait after a restore',
      },
      cause,
      ways: [],
    },
  ]
}
