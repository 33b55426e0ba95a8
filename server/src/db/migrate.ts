import { sql } from 'kysely'
import { type Migration, Migrator } from 'kysely/migration'

import { clients } from './migrations/0001-clients.ts'
import { market } from './migrations/0002-market.ts'
import { goals } from './migrations/0003-goals.ts'
import { books } from './migrations/0004-books.ts'
import { payments } from './migrations/0005-payments.ts'
import { staff } from './migrations/0006-staff.ts'
import { bank } from './migrations/0007-bank.ts'
import { statements } from './migrations/0008-statements.ts'
import type { Db } from './tables.ts'

/** One string a statement, because the embedded database takes no more. */
const step = (statements: string[]): Migration => ({
  async up(db) {
    for (const statement of statements) await sql.raw(statement).execute(db)
  },
})

/** A released step never changes; a change of schema is a new step. */
const STEPS: Record<string, Migration> = {
  '0001-clients': step(clients),
  '0002-market': step(market),
  '0003-goals': step(goals),
  '0004-books': step(books),
  '0005-payments': step(payments),
  '0006-staff': step(staff),
  '0007-bank': step(bank),
  '0008-statements': step(statements),
}

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: async () => STEPS },
  })
  const { error } = await migrator.migrateToLatest()
  if (error) throw error
}
