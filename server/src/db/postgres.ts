import { CompiledQuery, type DatabaseConnection, PostgresDialect } from 'kysely'
import pg from 'pg'

import {
  type Connection,
  elements,
  PARSERS,
  queryBuilder,
} from './connection.ts'
import { statementName } from './prepared.ts'

const TEXT_ARRAY = 1009

/** Kysely cannot name a statement, and only a named one keeps its plan. */
class PreparingClient extends pg.Client {
  override query(text: unknown, values?: unknown): never {
    return super.query(
      { text: text as string, name: statementName(text as string) },
      values as unknown[]
    ) as never
  }
}

/** On large tables PostgreSQL's JIT compiles a query for longer than it runs. */
async function onCreateConnection(
  connection: DatabaseConnection
): Promise<void> {
  await connection.executeQuery(CompiledQuery.raw('set jit = off'))
}

export function openPostgres(
  connectionString: string,
  limits: Pick<pg.PoolConfig, 'max' | 'lock_timeout'> = {}
): Connection {
  const types = new pg.TypeOverrides()
  for (const [oid, parse] of Object.entries(PARSERS))
    types.setTypeParser(Number(oid), parse)
  const readTexts = types.getTypeParser(TEXT_ARRAY) as unknown as (
    text: string
  ) => string[]
  // Lists of ISINs need no unquoting, which would take a third of the daily run.
  types.setTypeParser(TEXT_ARRAY, text =>
    /"|NULL|^.[{]/.test(text) ? readTexts(text) : elements(text)
  )
  const pool = new pg.Pool({
    Client: PreparingClient,
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    // A new connection has to plan every query again, so quiet hours keep some.
    min: 2,
    ...limits,
  })
  // A lost connection fails its own query; unheard, it would end the process.
  pool.on('error', () => {})
  pool.on('connect', client => client.on('error', () => {}))
  const db = queryBuilder(new PostgresDialect({ pool, onCreateConnection }))
  return {
    db,
    bossOptions: { connectionString, max: 3 },
    close: () => db.destroy(),
  }
}
