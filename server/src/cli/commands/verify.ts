import { verifyBooks } from '../../features/books/verify.ts'
import { withDatabase } from '../database.ts'

export async function verify(): Promise<void> {
  const { goals, entries, differences } = await withDatabase(ctx =>
    verifyBooks(ctx.db)
  )
  for (const difference of differences) console.log(difference)
  const outcome =
    differences.length === 0
      ? 'The books agree with the ledger'
      : `${differences.length} differences`
  console.log(`${outcome}: ${goals} goals, ${entries} entries.`)
  if (differences.length > 0) process.exitCode = 1
}
