import type { Day } from '@autoinvest/core/calendar/days'
import type { Money } from '@autoinvest/core/money/amounts'
import { abs } from '@autoinvest/core/money/decimal'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import { type Context, today } from '../../../context.ts'
import { readSetting, writeSetting } from '../../../db/settings.ts'
import { cs, en, type Source } from './finding.ts'
import { bookToHouse, TO_THE_HOUSE } from './house.ts'
import { addToDays, OF_THE_BANK } from './lines.ts'
import { BANK_START } from './statements.ts'

/** What the stored lines should add up to, each part with its sign. */
const PARTS = [
  sql`select -sum(crowns) from day_postings where account = 'bank'`,
  // The books are ahead: marked paid by hand, or a transfer that left them when it was filed.
  sql`select sum(amount + case status when 'filed' then withheld else 0 end) from filed_payments
      where not debited and status <> 'refused' and currency = 'CZK'
        and (status <> 'filed' or not sweep and withdrawal_id is distinct from id)`,
  // The bank is ahead: money out that waits for staff, or for a goal's sales.
  sql`select -sum(amount - (select coalesce(sum(amount), 0) from prepayments where line_id = transfers.id))
      from transfers where status in ('unexplained', 'queued') and kind in ('debit', 'credit_reversal')
        and currency = 'CZK' and reason is distinct from 'possible_duplicate' and ${OF_THE_BANK}`,
  sql`select -sum(p.amount) from prepayments p join withdrawals w on w.id = p.withdrawal_id
      where w.status not in ('paid', 'returned')`,
  sql`select -sum(amount) from movements
      where type = 'reversal' and status = 'trading' and reason->>'account' is distinct from 'acquirer'
        and user_id = any(array(select user_id from transfers t join goals g on g.id = t.goal_id where recovering))`,
]

/** What the books say that the bank holds, allowing for what is under way, and what its lines say. */
export async function readBankBalance({
  db,
}: Context): Promise<{ books: Money; lines: Money; lastDay: Day | null }> {
  const parts = PARTS.map(part => sql`coalesce((${part}), 0)`)
  const { rows } = await sql<{
    books: Money
    lines: Money
    lastDay: Day | null
  }>`
    select ${sql.join(parts, sql` + `)} as books, coalesce(sum(moved), 0) as lines, max(date) as last_day
    from bank_days`.execute(db)
  return rows[0]!
}

/**
 * Books that never stored debits start from their own balance, so the first
 * statement shows all that they missed as one difference. Gives their last day.
 */
export async function startFromBooks(ctx: Context): Promise<Day | undefined> {
  const start = await readSetting(ctx.db, BANK_START)
  if (!start?.pending) return start?.day
  const { books, lines } = await readBankBalance(ctx)
  await addToDays(ctx, [{ date: start.day, amount: books - lines }])
  await writeSetting(ctx.db, BANK_START, { ...start, pending: false })
  return start.day
}

/** Each line is booked as it is explained, so this finds only what went around the statements. */
export const entriesWithoutLines: Source = async ctx => {
  if ((await readSetting(ctx.db, BANK_START))?.pending) return []
  const { books, lines, lastDay } = await readBankBalance(ctx)
  if (books === lines) return []
  return [
    {
      kind: 'books_differ',
      key: 'bank',
      since: lastDay ?? today(ctx),
      amount: abs(lines - books),
      title: {
        cs: 'Účetnictví nesouhlasí s výpisy',
        en: 'The ledger differs from the statements',
      },
      cause: {
        cs: `Podle účetnictví má být v bance ${cs.money(books)}, ale řádky výpisů dávají ${cs.money(lines)}. Některý zápis nemá svůj řádek. Spusťte autoinvest verify a projděte export účetnictví.`,
        en: `The ledger says that the bank holds ${en.money(books)}, but the statements' lines come to ${en.money(lines)}. An entry has no line behind it. Run autoinvest verify, and go through the ledger's export.`,
      },
      ways: [
        {
          id: 'house',
          label: TO_THE_HOUSE,
          book: inner => bookToHouse(inner, uuid(), lines - books),
        },
      ],
    },
  ]
}
