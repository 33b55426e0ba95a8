import { randomInt } from 'node:crypto'

import {
  SYMBOL_BODIES,
  variableSymbolFrom,
} from '@autoinvest/core/money/variable-symbol'
import { type RawBuilder, sql } from 'kysely'

import type { Db } from '../../../db/tables.ts'

/** Deleted goals keep their rows, so no symbol is ever given out twice. */
export async function freshSymbol(db: Db): Promise<string> {
  const symbol = variableSymbolFrom(
    randomInt(SYMBOL_BODIES.from, SYMBOL_BODIES.to)
  )
  const taken = await db
    .selectFrom('symbols')
    .select('userId')
    .where('variableSymbol', '=', symbol)
    .executeTakeFirst()
  return taken ? freshSymbol(db) : symbol
}

/** The symbol of a row of payments or plans: its goal's, or else its client's own. */
export const symbolOf = (table: string): RawBuilder<string> => sql`coalesce(
  (select variable_symbol from goals where id = ${sql.ref(`${table}.goalId`)}),
  (select variable_symbol from client_symbols where user_id = ${sql.ref(`${table}.userId`)}))`
