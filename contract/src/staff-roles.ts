/** An admin may do everything, and an auditor only reads. */
export const STAFF_ROLES = [
  'operator',
  'compliance',
  'auditor',
  'admin',
] as const
export type StaffRole = (typeof STAFF_ROLES)[number]
