import { sql } from 'kysely'

import type { Db } from '../../src/db/tables.ts'
import { makeClient } from '../../src/sandbox/clients.ts'
import type { Sandbox } from '../../src/sandbox/sandbox.ts'
import { addGoal, payInto, skipDays } from './world.ts'

export const ORIGINALS = 100

const COPIED = [
  'users',
  'goals',
  'books',
  'goal_months',
  'goal_month_ends',
  'ledger',
  'movements',
  'orders',
]

/** A copy's ids start with its number, which keeps them in order as real ones are. */
function copyOf(column: string, type: string): string {
  if (type === 'uuid' && !column.includes('model'))
    return `(lpad(to_hex(n), 8, '0') || substr(${column}::text, 9))::uuid`
  return column === 'email' || column === 'variable_symbol'
    ? `n || '-' || ${column}`
    : column
}

async function multiply(db: Db, table: string, copies: number): Promise<void> {
  const { rows } = await sql<{ name: string; type: string }>`
    select column_name::text as name, data_type::text as type from information_schema.columns
    where table_schema = 'public' and table_name = ${table} and is_identity = 'NO' and is_generated = 'NEVER'`.execute(
    db
  )
  const names = rows.map(({ name }) => name).join()
  const values = rows.map(({ name, type }) => copyOf(name, type)).join()
  await sql
    .raw(
      `insert into ${table} (${names}) select ${values} from generate_series(1, ${copies}) n,
       lateral (select * from bench_originals order by ${table === 'ledger' ? 'id' : 'ctid'} offset n * 0) original`
    )
    .execute(db)
}

/** Takes 100 goals through real days, then copies them with their history. */
export async function seedCrowd(
  world: Sandbox,
  goals: number,
  days: number
): Promise<void> {
  const { ctx } = world
  let userId = ''
  for (let index = 0; index < ORIGINALS; index++) {
    if (index % 3 !== 1)
      userId = (await makeClient(ctx, { riskScore: 3, kycStatus: 'approved' }))
        .id
    await payInto(
      ctx,
      [await addGoal(ctx, userId, index)],
      1000 + ((index * 7919) % 300_000)
    )
  }
  await skipDays(world, days)
  for (const table of COPIED) {
    await sql
      .raw(`create table bench_originals as select * from ${table}`)
      .execute(ctx.db)
    await multiply(ctx.db, table, goals / ORIGINALS - 1)
    await sql`drop table bench_originals`.execute(ctx.db)
  }
  await sql`vacuum analyze`.execute(ctx.db)
}

/** Copies get the same treatment, so they must still have the same books. */
export async function checkCrowd(db: Db, day: string): Promise<void> {
  const { rows } = await sql<{ kinds: bigint; behind: bigint }>`
    select count(distinct md5(concat(substr(goal_id::text, 9), gain, accrued, cash, isins, units, costs))) as kinds,
      (select count(*) from run_failures) + count(*) - (select goals from run_days where date = ${day}) as behind from books`.execute(
    db
  )
  const { kinds, behind } = rows[0]!
  if (kinds !== BigInt(ORIGINALS) || behind !== 0n)
    throw new Error(
      `After ${day}: ${kinds} kinds of book, ${behind} goals behind`
    )
}
