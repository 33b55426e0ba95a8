import { ibanOf } from '@autoinvest/contract/account-number'
import type { Shown } from '@autoinvest/contract/proposals'
import {
  type NewForcedPayout,
  RECIPIENTS,
} from '@autoinvest/contract/restrictions'
import { showMoney } from '@autoinvest/core/money/display'
import { available } from '@autoinvest/core/portfolio/book'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import {
  alreadyDecided,
  invalidField,
  notFound,
  Problem,
} from '../../../problem.ts'
import { readGoal } from '../../books/operate.ts'
import { REMAINING } from '../../people/restrictions/in-force.ts'
import { audit } from '../../people/staff/audit.ts'
import { touching } from '../../people/staff/touched.ts'
import { startWithdrawal } from '../../saving/withdrawals/service.ts'
import { fact, sum } from '../proposals/facts.ts'
import { lockTransfers } from '../transfers/receive.ts'
import { alreadyLifted } from './service.ts'

const TITLES = {
  bailiff: { cs: 'Vyplatit exekutorovi', en: 'Pay a bailiff' },
  heir: { cs: 'Vyplatit dědici', en: 'Pay an heir' },
}

/** The restriction that a payout rests on. Refuses one that it does not allow. */
async function lockGrounds(
  ctx: Context,
  id: string,
  { goalId, amountCzk }: NewForcedPayout
) {
  await lockTransfers(ctx)
  const { liftedAt, cause, remaining, ...grounds } = await ctx.db
    .selectFrom('restrictions')
    .innerJoin('kycProfiles', 'kycProfiles.userId', 'restrictions.userId')
    .innerJoin('goals', 'goals.userId', 'restrictions.userId')
    .select(['goals.userId', 'goals.name as goalName', 'fullName'])
    .select(['cause', 'note', 'liftedAt', REMAINING.as('remaining')])
    .where('restrictions.id', '=', id)
    .where('goals.id', '=', goalId)
    .executeTakeFirstOrThrow(notFound)
  if (liftedAt) throw alreadyLifted()
  if (cause === 'suspicion')
    throw new Problem(409, 'no_recipient', {
      cs: 'Někomu jinému lze vyplácet jen při exekuci nebo po úmrtí klienta.',
      en: "Someone else can be paid only under a distraint or after the client's death.",
    })
  const { book, desk } = await readGoal(ctx, grounds.userId, goalId)
  const wanted = amountCzk ?? available(book, desk.quotes)
  if (remaining !== null && wanted > remaining)
    throw invalidField('amountCzk', {
      cs: `Z částky tohoto omezení zbývá ${showMoney(remaining, 'cs')}.`,
      en: `${showMoney(remaining, 'en')} is left of this restriction's amount.`,
    })
  return { ...grounds, recipient: RECIPIENTS[cause] }
}

export async function showForcedPayout(
  ctx: Context,
  restrictionId: string,
  asked: NewForcedPayout
): Promise<Shown> {
  const grounds = await lockGrounds(ctx, restrictionId, asked)
  const { amountCzk, name, iban, variableSymbol, note } = asked
  return {
    title: TITLES[grounds.recipient],
    facts: [
      fact('Klient', 'Client', grounds.fullName),
      amountCzk
        ? fact('Z cíle', 'From the goal', grounds.goalName)
        : fact('Všechno z cíle', 'Everything in the goal', grounds.goalName),
      ...(amountCzk ? [fact('Částka', 'Amount', sum(amountCzk))] : []),
      fact('Příjemce', 'Payee', name),
      fact('Na účet', 'To the account', ibanOf(iban)!),
      fact('Variabilní symbol', 'Variable symbol', variableSymbol ?? '–'),
      fact('Omezení', 'Restriction', grounds.note),
      fact('Podklad výplaty', 'Grounds for the payout', note),
    ],
  }
}

/** In a transaction. From here on it is sold, approved and filed like any withdrawal. */
export async function forcePayout(
  ctx: Context,
  staffId: string,
  restrictionId: string,
  asked: NewForcedPayout
): Promise<{ id: string }> {
  const { userId, recipient } = await lockGrounds(ctx, restrictionId, asked)
  const { goalId, amountCzk, name, variableSymbol, note } = asked
  const iban = ibanOf(asked.iban)!
  const twin = await ctx.db
    .selectFrom('forcedPayouts')
    .innerJoin('withdrawals', 'withdrawals.id', 'forcedPayouts.id')
    .select('goalId')
    .where(row => row.and({ restrictionId, goalId, iban, note }))
    .where('status', 'in', ['requested', 'approved'])
    .executeTakeFirst()
  if (twin)
    throw alreadyDecided({
      cs: 'Taková výplata už probíhá.',
      en: 'Such a payout is already under way.',
    })
  const id = await startWithdrawal(
    ctx,
    { userId, goalId, iban },
    amountCzk ?? 'all',
    { forced: recipient }
  )
  await ctx.db
    .insertInto('forcedPayouts')
    .values({ id, userId, restrictionId, name, variableSymbol, note })
    .execute()
  await audit(ctx, staffId, 'payout.forced', id, touching.payments([id]), {
    payee: `${name}, ${iban}`,
    note,
  })
  return { id }
}

/** A forced payout that came back, and is in no new file. */
async function lockBounced(ctx: Context, id: string) {
  await lockTransfers(ctx)
  return ctx.db
    .selectFrom('forcedPayouts as f')
    .innerJoin('withdrawals as w', 'w.id', 'f.id')
    .innerJoin('transfers as t', 't.withdrawalId', 'f.id')
    .select(['f.name', 'w.iban', 't.amount'])
    .where('f.id', '=', id)
    .where('t.status', '=', 'booked')
    .where(
      sql<boolean>`not exists (select from filed_payments where id = t.id)`
    )
    .executeTakeFirstOrThrow(notFound)
}

export async function showRedirection(
  ctx: Context,
  id: string,
  typed: string
): Promise<Shown> {
  const { name, iban, amount } = await lockBounced(ctx, id)
  return {
    title: {
      cs: 'Poslat vrácenou výplatu na jiný účet',
      en: 'Send a returned payout to another account',
    },
    facts: [
      fact('Příjemce', 'Payee', name),
      fact('Částka', 'Amount', sum(amount)),
      fact('Dosavadní účet', 'Account until now', iban),
      fact('Nový účet', 'New account', ibanOf(typed)!),
    ],
  }
}

export async function redirectPayout(
  ctx: Context,
  staffId: string,
  id: string,
  typed: string
): Promise<void> {
  const { name } = await lockBounced(ctx, id)
  const iban = ibanOf(typed)!
  await ctx.db
    .updateTable('withdrawals')
    .set({ iban })
    .where('id', '=', id)
    .execute()
  await audit(ctx, staffId, 'payout.redirected', id, touching.payments([id]), {
    payee: `${name}, ${iban}`,
  })
}
