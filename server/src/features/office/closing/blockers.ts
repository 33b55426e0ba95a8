import type { Text } from '@autoinvest/contract/text'
import { holdsNothing } from '@autoinvest/core/ledger/balances'
import { showMoney } from '@autoinvest/core/money/display'
import { isLocked } from '@autoinvest/core/dip/lock'
import { sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { loadBooks, staysOpen } from '../../books/load.ts'
import { owedBy } from '../../books/shortfalls.ts'
import { hasRestriction, NOT_NOW } from '../../people/restrictions/in-force.ts'
import { isEmpty } from '../../saving/goals/service.ts'
import { findGoals } from '../../saving/goals/store.ts'

/** Gives what she is told, or null if nothing of its kind is in the way. */
type Blocker = (ctx: Context, userId: string) => Promise<Text | null>

const debt: Blocker = async ({ db }, userId) => {
  const owed = await owedBy(db, userId)
  if (owed <= 0n) return null
  return {
    cs: `Po platbě, kterou banka vzala zpět, nám dlužíte ${showMoney(owed, 'cs')}. Účet půjde zrušit, až bude dluh splacený. Napište nám a domluvíme se jak.`,
    en: `You owe us ${showMoney(owed, 'en')} after a payment that the bank took back. The account can be closed once that is repaid. Write to us to agree how.`,
  }
}

const restriction: Blocker = async ({ db }, userId) =>
  (await sql`select where ${hasRestriction(userId)}`.execute(db)).rows.length >
  0
    ? NOT_NOW
    : null

/** A goal with nothing to withdraw, which cannot be deleted yet either. */
const unsettledGoal: Blocker = async (ctx, userId) => {
  const goals = await findGoals(ctx.db, userId)
  const loaded = await loadBooks(ctx, { goalIds: goals.map(({ id }) => id) })
  const busy = goals.find(goal => {
    const own = loaded.find(({ goalId }) => goalId === goal.id)!
    return staysOpen(own) && holdsNothing(own.book) && !isEmpty(goal, own.book)
  })
  if (!busy) return null
  return {
    cs: `U cíle „${busy.name}“ ještě čekáme na platbu nebo na připsání úroku. Účet půjde zrušit hned potom.`,
    en: `“${busy.name}” is still waiting for a payment or for its interest. The account can be closed right after that.`,
  }
}

const lockedDip: Blocker = async (ctx, userId) => {
  const goals = await loadBooks(ctx, { firstUser: userId, lastUser: userId })
  if (
    !goals.some(goal => isLocked(goal, today(ctx)) && !holdsNothing(goal.book))
  )
    return null
  return {
    cs: 'Máte peníze v DIP, kterému ještě neskončila lhůta. Účet půjde zrušit, až smlouvu ukončíte: otevřete svůj cíl na důchod a zvolte výběr. Uvidíte tam i to, kolik vrátíte na dani.',
    en: 'You have money in a DIP that is still locked. The account can be closed once you end that contract: open your retirement goal and choose to withdraw. There you will also see the tax that you pay back.',
  }
}

/** All that keeps an account from closing, by the code of its refusal, in the order in which she is told. */
const BLOCKERS: Record<string, Blocker> = {
  restricted: restriction,
  debt,
  dip_locked: lockedDip,
  goal_busy: unsettledGoal,
}

export async function findBlockers(
  ctx: Context,
  userId: string
): Promise<{ code: string; text: Text }[]> {
  const found = []
  for (const [code, blocker] of Object.entries(BLOCKERS)) {
    const text = await blocker(ctx, userId)
    if (text) found.push({ code, text })
  }
  return found
}
