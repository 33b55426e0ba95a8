import { totalLedger } from '../../features/books/totals.ts'
import { readReconciliation } from '../../features/office/reconciliation/report.ts'
import { withDatabase } from '../database.ts'

export async function reconcile({ json }: { json?: boolean }): Promise<void> {
  const report = await withDatabase(async ctx => {
    await totalLedger(ctx.db)
    return readReconciliation(ctx)
  })
  const { differences } = report
  if (differences.length > 0) process.exitCode = 1
  if (json) return console.log(JSON.stringify(report, null, 2))
  for (const { since, title, cause, amountCzk, isin, units } of differences) {
    const size = [amountCzk && `${amountCzk} CZK`, units, isin].filter(Boolean)
    console.log(`${[since, title.en, ...size].join('  ')}\n  ${cause.en}`)
  }
  console.log(
    differences.length === 0
      ? 'No differences.'
      : `Open differences: ${differences.length}. Book them on the console's Reconciliation page.`
  )
}
