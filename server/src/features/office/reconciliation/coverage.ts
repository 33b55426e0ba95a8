import type { Text } from '@autoinvest/contract/text'
import { addDays } from '@autoinvest/core/calendar/days'
import { inPrague } from '@autoinvest/core/calendar/prague'
import {
  isWorkingDay,
  latestWorkingDay,
  nextWorkingDay,
} from '@autoinvest/core/calendar/working-days'
import { abs } from '@autoinvest/core/money/decimal'
import { v7 as uuid } from 'uuid'

import { type Context, today } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import { postEntries } from '../../books/ledger.ts'
import { startFromBooks } from './balance.ts'
import { cs, en, type Finding, type Source } from './finding.ts'
import { findGaps, type Gap } from './gaps.ts'
import { between, TO_THE_HOUSE } from './house.ts'
import { addToDays } from './lines.ts'
import { readRestore } from './restore.ts'
import { BANK_START, latestStatement, storeBalances } from './statements.ts'

/** A working day's statement is due by this time on the next one. */
const DUE_AT = '12:00'

function describe({
  statement,
  previous,
  amount,
  follows,
}: Gap): Pick<Finding, 'kind' | 'title' | 'cause'> {
  const [day, size] = [statement.lastDay, abs(amount)]
  const differs: Text = {
    cs: `Zůstatek k ${cs.day(day)} je o ${cs.money(size)} ${amount > 0n ? 'vyšší' : 'nižší'}, než vychází z účetnictví.`,
    en: `The balance on ${en.day(day)} is ${en.money(size)} ${amount > 0n ? 'more' : 'less'} than the books account for.`,
  }
  if (!previous)
    return {
      kind: 'opening_balance',
      title: { cs: 'Počáteční zůstatek', en: 'Opening balance' },
      cause: {
        cs: `${differs.cs} Je to první výpis: buď chybí starší, nebo jde o peníze a vypořádání z doby před ním.`,
        en: `${differs.en} This is the first statement: either earlier ones are missing, or it is money and settlements from before it.`,
      },
    }
  if (follows)
    return {
      kind: 'false_lines',
      title: {
        cs: 'Řádky, které banka nepotvrdila',
        en: 'Lines that the bank does not confirm',
      },
      cause: {
        cs: `${differs.cs} Výpis navazuje na předchozí, takže některý nahraný řádek se nejspíš započetl dvakrát, nebo nepochází z banky.`,
        en: `${differs.en} The statement follows on from the last one, so an imported line was probably counted twice, or did not come from the bank.`,
      },
    }
  return {
    kind: 'statement_gap',
    title: { cs: 'Mezera mezi výpisy', en: 'Gap between statements' },
    cause: {
      cs: `${differs.cs} Nejspíš chybí výpis po ${cs.day(previous.lastDay)}. Pokud nechybí, některý nahraný řádek nepochází z banky.`,
      en: `${differs.en} A statement after ${en.day(previous.lastDay)} is probably missing. If none is, an imported line did not come from the bank.`,
    },
  }
}

async function bookGap(
  ctx: Context,
  { statement, previous, amount }: Gap
): Promise<void> {
  await addToDays(ctx, [{ date: statement.lastDay, amount }])
  await postEntries(ctx, [
    {
      kind: previous ? 'adjustment' : 'opening',
      movementId: uuid(),
      ...between('bank', 'house', amount),
    },
  ])
}

export const balanceGaps: Source = async ({ db }) => {
  const start = await readSetting(db, BANK_START)
  const restore = await readRestore(db)
  const statements = await db
    .selectFrom('bankStatements')
    .select(['firstDay', 'lastDay', 'opening', 'closing'])
    .$if(!!start, query => query.where('lastDay', '>=', start!.day))
    .orderBy('id')
    .execute()
  const days = await db
    .selectFrom('bankDays')
    .selectAll()
    .orderBy('date')
    .execute()
  return findGaps(statements, days).map(gap => {
    const { statement, amount, follows } = gap
    // Booking it would hide a statement that may hold a payout since the backup.
    const mayHidePayout =
      restore?.holding && statement.firstDay > restore.backupOn && !follows
    return {
      ...describe(gap),
      key: statement.lastDay,
      since: statement.lastDay,
      amount: abs(amount),
      ways: mayHidePayout
        ? []
        : [
            {
              id: 'house',
              label: TO_THE_HOUSE,
              book: ctx => bookGap(ctx, gap),
            },
          ],
    }
  })
}

export const missingStatement: Source = async ctx => {
  const { db } = ctx
  const covered = (await latestStatement(ctx))?.lastDay
  const first = covered
    ? nextWorkingDay(covered)
    : ((await readSetting(db, BANK_START))?.day ??
      (
        await db
          .selectFrom('bankDays')
          .select('date')
          .orderBy('date')
          .executeTakeFirst()
      )?.date)
  const { day, time } = inPrague(ctx.clock.now())
  const lastNoon =
    isWorkingDay(day) && time >= DUE_AT
      ? day
      : latestWorkingDay(addDays(day, -1))
  if (!first || first >= lastNoon) return []
  const yesterday = addDays(today(ctx), -1)
  return [
    {
      kind: 'missing_statement',
      key: yesterday,
      since: first,
      title: { cs: 'Chybí výpis z banky', en: 'Missing bank statement' },
      cause: {
        cs: `Od ${cs.day(first)} není nahraný žádný výpis se zůstatky. Nahrajte ho. Pokud ho banka nevydala, zadejte zůstatek na konci dne ${cs.day(yesterday)}.`,
        en: `No statement with balances covers the time from ${en.day(first)}. Import it. If the bank issued none, enter its balance at the end of ${en.day(yesterday)}.`,
      },
      ways: [
        {
          id: 'balance',
          label: { cs: 'Zadat zůstatek', en: 'Enter the balance' },
          asks: { amountCzk: '' },
          async book(inner, { amountCzk }) {
            await startFromBooks(inner)
            const [opening, closing] = [amountCzk!, amountCzk!]
            await storeBalances(inner, [
              { firstDay: yesterday, lastDay: yesterday, opening, closing },
            ])
          },
        },
      ],
    },
  ]
}
