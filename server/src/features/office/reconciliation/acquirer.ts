import type { Day } from '@autoinvest/core/calendar/days'
import { settlementDay } from '@autoinvest/core/calendar/working-days'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { min, sumBy } from '@autoinvest/core/money/decimal'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import type { Context } from '../../../context.ts'
import {
  readSetting,
  type Setting,
  writeSetting,
} from '../../../db/settings.ts'
import { postEntries } from '../../books/ledger.ts'
import { cs, en, type Source } from './finding.ts'
import { bookToHouse, TO_THE_HOUSE } from './house.ts'
import { type Line, markSettled } from './lines.ts'
import { latestStatement } from './statements.ts'

/** The accounts that staff have booked a payout of card money from. */
const ACQUIRER_IBANS: Setting<string[]> = { key: 'acquirerIbans', initial: [] }

/** A payout that is short by more than this many percent waits for staff. */
const MOST_CHARGE = 5n

export interface Held {
  date: Day
  /** Of that day's payments and all earlier ones, less chargebacks. */
  amount: Money
}

/** What the acquirer still holds of the payments up to each day. It pays the oldest first. */
export async function heldByAcquirer({ db }: Context): Promise<Held[]> {
  const { rows } = await sql<{ date: Day | null; crowns: Money }>`
    select case when kind not in ('settlement', 'charge', 'adjustment', 'opening') then date end as date,
      sum(crowns) as crowns
    from day_postings where account = 'acquirer' group by 1 order by 1 nulls first`.execute(
    db
  )
  let amount = 0n
  const days = rows.flatMap(({ date, crowns }) => {
    amount -= crowns
    return date ? { date, amount } : []
  })
  return days.slice(days.findLastIndex(day => day.amount <= 0n) + 1)
}

/** What a credit lacks of the fewest whole days that cover it, beyond what is `cleared`. Null if none do. */
export function chargeOn(
  credit: Pick<Line, 'date' | 'amount'>,
  held: Held[],
  cleared: Money = 0n
): Money | null {
  const days = held.find(
    ({ date, amount }) =>
      date <= credit.date && amount - cleared >= credit.amount
  )
  return days ? days.amount - cleared - credit.amount : null
}

interface CardPayout {
  line: Line
  charge: Money
}

/** The house bears the charge. */
export async function clearCardPayments(
  ctx: Context,
  payouts: CardPayout[]
): Promise<void> {
  await postEntries(
    ctx,
    payouts.flatMap(({ line: { id, date, amount }, charge }) => {
      const entry = { movementId: id, date, payee: 'acquirer' } as const
      return [
        { ...entry, kind: 'settlement', payer: 'bank', amount } as const,
        { ...entry, kind: 'charge', amount: charge } as const,
      ].filter(each => each.amount > 0n)
    })
  )
}

export const cardNote = ({ line, charge }: CardPayout): string =>
  `${moneyText(line.amount + charge)} − ${moneyText(charge)}`

export async function rememberAcquirer(
  { db }: Context,
  iban: string
): Promise<void> {
  const known = await readSetting(db, ACQUIRER_IBANS)
  if (!known.includes(iban))
    await writeSetting(db, ACQUIRER_IBANS, [...known, iban])
}

/** Clears card payments with each credit from a known acquirer. */
export async function settleCardPayouts(
  ctx: Context,
  lines: Line[]
): Promise<void> {
  const credits = lines.filter(
    line => line.kind === 'credit' && line.currency === 'CZK'
  )
  if (credits.length === 0) return
  const known = await readSetting(ctx.db, ACQUIRER_IBANS)
  const held = await heldByAcquirer(ctx)
  const payouts: CardPayout[] = []
  for (const line of credits) {
    if (!known.includes(line.otherIban ?? '')) continue
    const cleared = sumBy(payouts, each => each.line.amount + each.charge)
    const charge = chargeOn(line, held, cleared)
    if (
      charge !== null &&
      charge * 100n <= (line.amount + charge) * MOST_CHARGE
    )
      payouts.push({ line, charge })
  }
  await clearCardPayments(ctx, payouts)
  await markSettled(
    ctx,
    payouts.map(each => ({ ...each, settles: null, note: cardNote(each) }))
  )
}

export const overdueCardMoney: Source = async ctx => {
  const covered = (await latestStatement(ctx))?.lastDay ?? ''
  const held = await heldByAcquirer(ctx)
  const late = held.filter(({ date }) => settlementDay(date) <= covered)
  if (!late[0]) return []
  const amount = min(late.at(-1)!.amount, held.at(-1)!.amount)
  const [from, to] = [late[0].date, late.at(-1)!.date]
  return [
    {
      kind: 'card_money_late',
      key: from,
      since: settlementDay(from),
      amount,
      title: {
        cs: 'Platby kartou nedorazily',
        en: 'Card money has not arrived',
      },
      cause: {
        cs: `Zpracovatel karet do pěti pracovních dnů neposlal platby ze dnů ${cs.day(from)} až ${cs.day(to)}. Jeho převod možná čeká na stránce Převody.`,
        en: `The acquirer has not paid out the payments of ${en.day(from)} to ${en.day(to)} within five working days. Its payout may be waiting on the Transfers page.`,
      },
      ways: [
        {
          id: 'house',
          label: TO_THE_HOUSE,
          book: inner => bookToHouse(inner, uuid(), -amount, 'acquirer'),
        },
      ],
    },
  ]
}
