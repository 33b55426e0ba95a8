import type { StaffRole } from '@autoinvest/contract/staff-roles'

import type { Context } from '../../../context.ts'

/** Who can be the second person: everyone but an auditor, whatever the action. */
export const COLLEAGUES: StaffRole[] = ['operator', 'compliance', 'admin']

/** Whether somebody could agree to what this member proposes. The command line asks nobody. */
export async function hasColleague(
  { db }: Context,
  staffId: string | null
): Promise<boolean> {
  if (staffId === null) return false
  const other = await db
    .selectFrom('staff')
    .select('id')
    .where('id', '<>', staffId)
    .where('role', 'in', COLLEAGUES)
    .where('removedAt', 'is', null)
    .limit(1)
    .executeTakeFirst()
  return other !== undefined
}

/** A removed account has none. */
export async function roleOf(
  { db }: Context,
  staffId: string
): Promise<StaffRole | undefined> {
  const account = await db
    .selectFrom('staff')
    .select('role')
    .where('id', '=', staffId)
    .where('removedAt', 'is', null)
    .executeTakeFirst()
  return account?.role
}
