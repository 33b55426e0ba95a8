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
import { controls } from './migrations/0016-controls.ts'
import { reconciliation } from './migrations/0017-reconciliation.ts'
import { broker } from './migrations/0018-broker.ts'
import { corrections } from './migrations/0019-corrections.ts'
import { crowns } from './migrations/0020-crowns.ts'
import { split } from './migrations/0021-split.ts'
import { alerts } from './migrations/0022-alerts.ts'
import { dip } from './migrations/0023-dip.ts'
import { ownAccount } from './migrations/0024-own-account.ts'
import { quietGoals } from './migrations/0026-quiet-goals.ts'
import { compliance } from './migrations/0025-compliance.ts'
import type { Db } from './tables.ts'

/** A released step never changes; a change of schema is a new step. One string is one statement. */
const STEPS: Record<string, string[]> = {
  '0001-clients': clients,
  '0002-market': market,
  '0003-goals': goals,
  '0004-books': books,
  '0005-payments': payments,
  '0006-staff': staff,
  '0007-bank': bank,
  '0008-statements': statements,
  '0008a-plain-names': plainNames,
  '0009-goal-plans': goalPlans,
  '0010-targets': targets,
  '0011-deposits': deposits,
  '0012-sign-in': signIn,
  '0013-bank-files': bankFiles,
  '0014-market-checks': marketChecks,
  '0015-ledger': ledger,
  '0016-controls': controls,
  '0017-reconciliation': reconciliation,
  '0018-broker': broker,
  '0019-corrections': corrections,
  '0020-crowns': crowns,
  '0021-split': split,
  '0022-alerts': alerts,
  '0023-dip': dip,
  '0024-own-account': ownAccount,
  '0025-compliance': compliance,
  '0026-quiet-goals': quietGoals,
}

const REPORT_EVERY_MS = 10_000

/**
 * Applies the steps that a database lacks, in one transaction, so an upgrade
 * that is killed leaves it as it was. `report` hears how an upgrade goes.
 */
export async function migrate(
  db: Db,
  report?: (line: string) => void
): Promise<void> {
  const names = Object.keys(STEPS)
  const started = performance.now()
  let first: string | undefined
  let place = ''
  function tell(): void {
    // A new database is ready at once.
    if (first === undefined || first === names[0]) return
    const seconds = Math.round((performance.now() - started) / 1000)
    report?.(`Upgrading the database, ${seconds} s so far: ${place}`)
  }
  const step = (name: string, statements: string[]): Migration => ({
    async up(db) {
      first ??= name
      const pending = names.slice(names.indexOf(first))
      for (const [at, statement] of statements.entries()) {
        place = `step ${pending.indexOf(name) + 1} of ${pending.length} (${name}), statement ${at + 1} of ${statements.length}`
        if (at === 0) tell()
        await sql.raw(statement).execute(db)
      }
    },
  })
  const migrations = Object.fromEntries(
    Object.entries(STEPS).map(([name, statements]) => [
      name,
      step(name, statements),
    ])
  )
  const timer = setInterval(tell, REPORT_EVERY_MS)
  const { error } = await new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest()
  clearInterval(timer)
  if (error) throw error
}
