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
import { plainNames } from './migrations/0008a-plain-names.ts'
import { goalPlans } from './migrations/0009-goal-plans.ts'
import { targets } from './migrations/0010-targets.ts'
import { deposits } from './migrations/0011-deposits.ts'
import { signIn } from './migrations/0012-sign-in.ts'
import { bankFiles } from './migrations/0013-bank-files.ts'
import { marketChecks } from './migrations/0014-market-checks.ts'
import { ledger } from './migrations/0015-ledger.ts'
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
  '0008a-plain-names': step(plainNames),
  '0009-goal-plans': step(goalPlans),
  '0010-targets': step(targets),
  '0011-deposits': step(deposits),
  '0012-sign-in': step(signIn),
  '0013-bank-files': step(bankFiles),
  '0014-market-checks': step(marketChecks),
  '0015-ledger': step(ledger),
}

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: async () => STEPS },
  })
  const { error } = await migrator.migrateToLatest()
  if (error) throw error
}
