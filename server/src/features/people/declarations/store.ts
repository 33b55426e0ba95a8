import type {
  Declaration,
  DeclarationForm,
} from '@autoinvest/contract/declarations'

import type { Context } from '../../../context.ts'

export async function readDeclaration(
  { db }: Context,
  userId: string
): Promise<Declaration> {
  const row = await db
    .selectFrom('declarations')
    .select(['citizenship', 'taxResidence', 'publicFunction', 'moneySource'])
    .select('declaredAt')
    .where('userId', '=', userId)
    .executeTakeFirst()
  return row ? { ...row, declaredAt: row.declaredAt.toISOString() } : null
}

/** In a transaction. It also closes the alert that asked for it. */
export async function declare(
  { db, clock }: Context,
  userId: string,
  form: DeclarationForm
): Promise<void> {
  const answers = { ...form, declaredAt: clock.now() }
  await db
    .insertInto('declarations')
    .values({ userId, ...answers })
    .onConflict(conflict => conflict.column('userId').doUpdateSet(answers))
    .execute()
  await db
    .updateTable('complianceAlerts')
    .set({ closedAt: clock.now() })
    .where(row => row.and({ userId, kind: 'no_declaration', closedAt: null }))
    .execute()
}
