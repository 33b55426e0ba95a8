import { moneyText } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import { unsweptFees } from '../payouts/sweep.ts'
import {
  asChargeback,
  asSweep,
  asWithdrawal,
  doubtful,
  toHouse,
} from './debit-ways.ts'
import type { Finding, Source } from './finding.ts'
import { type Line, unexplainedDebits } from './lines.ts'
import { prepaidOfLines } from './prepaid.ts'
import { mayBeLost, readRestore } from './restore.ts'

interface Clues {
  id: string
  /** The payee of an earlier payment of the same amount to the same place. */
  paidBefore: string | null
  /** The symbol of a goal with money in it, which the debit names or whose owner it went to. */
  symbol: string | null
  /** A chargeback of the same amount, which the acquirer may be collecting. */
  chargedBack: boolean
}

async function readClues(
  { db }: Context,
  lines: Line[]
): Promise<Map<string, Clues>> {
  const { rows } = await sql<Clues>`
    select t.id,
      exists (select from transfers c where c.amount = t.amount and c.account = 'acquirer') as charged_back,
      (select name from filed_payments f where f.amount = t.amount and debited
         and coalesce(f.iban = t.other_iban, f.variable_symbol = t.variable_symbol) limit 1) as paid_before,
      (select g.variable_symbol from goals g join books b on b.goal_id = g.id
       where (b.cash > 0 or cardinality(b.units) > 0) and g.id = any(array(
         select id from goals where variable_symbol = t.variable_symbol
         union all
         select id from goals join kyc_profiles k using (user_id) where t.variable_symbol is null and k.iban = t.other_iban))
       order by g.id limit 1) as symbol
    from transfers t where ${isAnyOf(
      't.id',
      lines.map(line => line.id)
    )}`.execute(db)
  return new Map(rows.map(row => [row.id, row]))
}

function describe(
  line: Line,
  { paidBefore }: Clues,
  lost: boolean
): Pick<Finding, 'kind' | 'title' | 'cause'> {
  const facts = [
    line.currency !== 'CZK' && `${moneyText(line.amount)} ${line.currency}`,
    line.otherName,
    line.otherIban,
    line.variableSymbol && `VS ${line.variableSymbol}`,
    line.message,
  ].filter(Boolean)
  const said = facts.length > 0 ? ` (${facts.join(', ')})` : ''
  if (paidBefore !== null && !lost)
    return {
      kind: 'paid_twice',
      title: { cs: 'Zaplaceno dvakrát', en: 'Paid twice' },
      cause: {
        cs: `Příjemce ${paidBefore} už stejnou částku dostal${said}. Soubor byl nejspíš nahrán do banky dvakrát. Požádejte o vrácení peněz.`,
        en: `${paidBefore} has already had the same amount${said}. The file was probably uploaded twice. Ask for the money back.`,
      },
    }
  return {
    kind: 'unknown_debit',
    title: { cs: 'Neznámá odchozí platba', en: 'Unknown debit' },
    cause: {
      cs: `Platba${said} neodpovídá žádnému platebnímu souboru ani obchodu. ${lost ? 'Může jít o výběr vyplacený po pořízení zálohy.' : 'Může to být poplatek banky, nenahraný obchod, nebo platba, která odejít neměla.'}`,
      en: `The debit${said} matches no payment file and no trade. ${lost ? 'It may be a withdrawal that was paid after the backup.' : "It may be the bank's charge, a trade whose fill is not imported, or a payment that should not have left."}`,
    },
  }
}

export const unknownDebits: Source = async ctx => {
  const lines = await unexplainedDebits(ctx)
  if (lines.length === 0) return []
  const clues = await readClues(ctx, lines)
  const restore = await readRestore(ctx.db)
  const prepaid = await prepaidOfLines(ctx)
  const fees = await unsweptFees(ctx)
  const { ownIban } = ctx.config.dealer
  return lines.map(line => {
    const inCrowns = line.currency === 'CZK'
    const left = line.amount - (prepaid.get(line.id) ?? 0n)
    const found = {
      key: line.id,
      since: line.date,
      amount: inCrowns ? left : undefined,
    }
    if (line.reason) return { ...found, ...doubtful(line) }
    const clue = clues.get(line.id)!
    const lost = inCrowns && mayBeLost(restore, line.date)
    const ways = lost ? [asWithdrawal(line, left, clue.symbol)] : []
    // If the house bore a client's payout, her goal would pay it a second time.
    if (!lost || clue.symbol === null) ways.push(toHouse(line, left))
    if (inCrowns && !lost && clue.chargedBack) ways.unshift(asChargeback(line))
    const toDealer = !ownIban || (line.otherIban ?? ownIban) === ownIban
    if (inCrowns && toDealer && left === line.amount && left <= fees)
      ways.unshift(asSweep(line))
    return { ...found, ...describe(line, clue, lost), ways }
  })
}
