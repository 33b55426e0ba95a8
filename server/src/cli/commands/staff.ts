import { staffEmail } from '@autoinvest/contract/staff'
import type { StaffRole } from '@autoinvest/contract/staff-roles'

import {
  addStaff,
  checkDataKeys,
  removeStaff,
  setRole,
} from '../../features/people/staff/accounts.ts'
import { withDatabase } from '../database.ts'

function emailOf(typed: string): string {
  const { data } = staffEmail.safeParse(typed)
  if (!data) throw new Error(`"${typed}" is not an e-mail address.`)
  return data
}

export async function add(typed: string, role: StaffRole): Promise<void> {
  const email = emailOf(typed)
  const { password, totp } = await withDatabase(
    async ctx => {
      await checkDataKeys(ctx)
      return addStaff(ctx, email, role)
    },
    { setsUp: true }
  )
  console.log(`Added ${email}. These are shown only once:`)
  console.log(`Password: ${password}`)
  console.log(`Authenticator key: ${totp.secret.base32}`)
  console.log(`Authenticator link: ${totp}`)
}

export async function giveRole(typed: string, role: StaffRole): Promise<void> {
  const email = emailOf(typed)
  await withDatabase(ctx => setRole(ctx, email, role))
  console.log(`${email} now has the role ${role}.`)
}

export async function remove(typed: string): Promise<void> {
  const email = emailOf(typed)
  await withDatabase(ctx => removeStaff(ctx, email))
  console.log(`Removed ${email}, and ended its sessions.`)
}

export async function list(): Promise<void> {
  const accounts = await withDatabase(({ db }) =>
    db
      .selectFrom('staff')
      .select(['email', 'role'])
      .where('removedAt', 'is', null)
      .orderBy('email')
      .execute()
  )
  for (const { email, role } of accounts) console.log(`${email}\t${role}`)
}
