import { useQuery } from '@tanstack/react-query'

import type { AuditAction } from '@autoinvest/contract/audit-words'

import { permissionsQuery } from '@/lib/queries/staff'

/** Whether the member's role may do an action, or, with none named, change anything. */
export function useMay(): (action?: AuditAction) => boolean {
  const { data } = useQuery(permissionsQuery)
  return action =>
    !!data && (action ? data.may.includes(action) : data.role !== 'auditor')
}
