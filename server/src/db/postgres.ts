import { PostgresDialect } from 'kysely'
import pg from 'pg'

import { type Connection, PARSERS, queryBuilder } from './connection.ts'

export function openPostgres(connectionString: string): Connection {
  const types = new pg.TypeOverrides()
  for (const [oid, parse] of Object.entries(PARSERS))
    types.setTypeParser(Number(oid), parse)
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
  })
  // A lost connection fails its own query; unheard, it would end the process.
  pool.on('error', () => {})
  pool.on('connect', client => client.on('error', () => {}))
  const db = queryBuilder(new PostgresDialect({ pool }))
  return {
    db,
    bossOptions: { connectionString, max: 3 },
    close: () => db.destroy(),
  }
}
