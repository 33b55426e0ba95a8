import type { PaymentFormat } from '@autoinvest/contract/payouts'
import type { Shown } from '@autoinvest/contract/proposals'
import type { Money } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import { notFound } from '../../../problem.ts'
import { fact, sum } from '../proposals/facts.ts'
import { lockTransfers } from '../transfers/receive.ts'
import { type DuePayment, totalsOf } from './due.ts'
import { nameOf } from './file-list.ts'
import { lockPayable } from './files.ts'
import { isOfCorrection } from './refused-correction.ts'
import { isAgreed } from './release.ts'

type Payee = Pick<
  DuePayment,
  | 'id'
  | 'withdrawalId'
  | 'name'
  | 'iban'
  | 'amount'
  | 'currency'
  | 'withheld'
  | 'sweep'
>

interface Source {
  /** The withdrawal, or the transfer that goes back. */
  id: string
  /** Null for the checkout. */
  sender: string | null
  own: boolean
  amount: Money
  currency: string
  uploadedBy: string | null
}

/**
 * A return's own transfer, and all that a withdrawal's client had paid in when
 * she asked. Ids rise with time, so a later deposit outdates no proposal.
 */
async function readSources(
  { db }: Context,
  payees: Payee[]
): Promise<Map<string, Source[]>> {
  const ids = payees.map(payee => payee.withdrawalId ?? payee.id)
  const { rows } = await sql<Source>`
    with asked as (select id, user_id, iban from withdrawals where id = any(${ids}::uuid[])),
    credits as (
      select w.id, t.id as transfer_id, t.other_iban = w.iban as own
      from asked w join goals g using (user_id) join transfers t on t.goal_id = g.id
      where t.status = 'credited' and t.id < w.id
      union all select id, id, false from transfers where id = any(${ids}::uuid[]))
    select c.id, concat_ws(', ', nullif(t.other_name, ''), t.other_iban) as sender,
      coalesce(c.own, false) as own, sum(t.amount)::bigint as amount, t.currency,
      string_agg(distinct s.email, ', ' order by s.email) as uploaded_by
    from credits c join transfers t on t.id = c.transfer_id
    left join uploaded_transfers u on u.transfer_id = t.id
    left join staff s on s.id = u.staff_id
    group by 1, 2, 3, 5
    union all
    select w.id, null, false, sum(p.amount)::bigint, 'CZK', null
    from asked w join payments p using (user_id)
    where p.status = 'paid' and p.method in ('card', 'pay_later') and p.id < w.id
    group by 1
    order by amount desc, sender`.execute(db)
  return Map.groupBy(rows, row => row.id)
}

function sourceFacts(source: Source): Shown['facts'] {
  const { sender, own, uploadedBy } = source
  const paid = sum(source.amount, source.currency)
  if (sender === null)
    return [fact('Přišlo platební bránou', 'Came through the checkout', paid)]
  return [
    own
      ? fact('Přišlo z vlastního účtu', 'Came from her own account', paid)
      : fact(
          `Přišlo od: ${sender || 'neznámý odesílatel'}`,
          `Came from ${sender || 'an unknown sender'}`,
          paid
        ),
    ...(uploadedBy
      ? [
          fact(
            'Výpis s touto platbou nahrál(a)',
            'Its statement was uploaded by',
            uploadedBy
          ),
        ]
      : []),
  ]
}

function purposeOf(
  payee: Pick<Payee, 'withdrawalId' | 'sweep' | 'amount' | 'currency'>
): Shown['facts'][number] {
  const paid = sum(payee.amount, payee.currency)
  if (payee.withdrawalId) return fact('Výběr', 'Withdrawal', paid)
  return payee.sweep
    ? fact('Poplatky obchodníka', "The dealer's fees", paid)
    : fact('Vrácení platby', 'Returned transfer', paid)
}

async function showPayees(
  ctx: Context,
  payees: Payee[]
): Promise<Omit<Shown, 'title'>> {
  const sources = await readSources(ctx, payees)
  const forced = await ctx.db
    .selectFrom('forcedPayouts')
    .innerJoin('kycProfiles', 'kycProfiles.userId', 'forcedPayouts.userId')
    .select(['id', 'fullName'])
    .where(
      isAnyOf(
        'id',
        payees.flatMap(payee => payee.withdrawalId ?? [])
      )
    )
    .execute()
  return {
    facts: [
      fact('Počet plateb', 'Payments', String(payees.length)),
      ...totalsOf(payees).map(total =>
        fact('Celkem odejde', 'Leaves in all', total)
      ),
    ],
    items: payees.map(
      ({ id, withdrawalId, name, iban, withheld, ...payee }) => ({
        title: name || iban,
        facts: [
          purposeOf({ withdrawalId, ...payee }),
          fact('Na účet', 'To the account', iban),
          ...forced
            .filter(each => each.id === withdrawalId)
            .map(({ fullName }) =>
              fact(
                'Nařízená výplata za klienta',
                'A forced payout for',
                fullName
              )
            ),
          ...(withheld > 0n
            ? [fact('Sraženo na dluh', 'Kept for a debt', sum(withheld))]
            : []),
          ...(sources.get(withdrawalId ?? id) ?? []).flatMap(sourceFacts),
        ],
      })
    ),
  }
}

export async function showPaymentFile(
  ctx: Context,
  format: PaymentFormat
): Promise<Shown> {
  return {
    title: { cs: 'Vytvořit soubor plateb', en: 'Make a payment file' },
    ...(await showPayees(ctx, await lockPayable(ctx, format))),
  }
}

/** All that the file's bytes would pay, also what has been paid or refused since. */
export async function showRelease(
  ctx: Context,
  id: string
): Promise<Shown | null> {
  await lockTransfers(ctx)
  const file = await ctx.db
    .selectFrom('paymentFiles')
    .select(['number', 'format', 'downloadedAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound)
  if (await isAgreed(ctx, id)) return null
  const payees = await ctx.db
    .selectFrom('filedPayments')
    .selectAll()
    .where('fileId', '=', id)
    .orderBy('id')
    .execute()
  const { facts, items } = await showPayees(ctx, payees)
  const settled = payees.filter(payee => payee.status !== 'filed').length
  return {
    title: file.downloadedAt
      ? {
          cs: 'Stáhnout soubor plateb znovu',
          en: 'Download a payment file again',
        }
      : {
          cs: 'Stáhnout starší soubor plateb',
          en: 'Download an earlier payment file',
        },
    facts: [
      fact('Soubor', 'File', nameOf(file)),
      ...facts,
      fact(
        'Už vyplacené nebo zrušené platby, které by banka také odeslala',
        'Payments already paid or called off, which the bank would send too',
        String(settled)
      ),
    ],
    items,
  }
}

/** Only a withdrawal that a file already asks the bank to pay needs a colleague. */
export async function showRejection(
  ctx: Context,
  id: string,
  reason: string
): Promise<Shown | null> {
  await lockTransfers(ctx)
  const payees = await ctx.db
    .selectFrom('filedPayments')
    .selectAll()
    .where('id', '=', id)
    .where('status', '=', 'filed')
    .execute()
  if (payees.length === 0) return null
  return {
    title: {
      cs: 'Zamítnout výběr, který banka neprovedla',
      en: 'Reject a withdrawal that the bank did not carry out',
    },
    facts: [
      (await isOfCorrection(ctx, id))
        ? fact('Důvod', 'The reason', reason)
        : fact(
            'Důvod, který klient uvidí',
            'The reason, which the client reads',
            reason
          ),
    ],
    items: (await showPayees(ctx, payees)).items,
  }
}
