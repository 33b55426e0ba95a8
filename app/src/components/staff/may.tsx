import type { PropsWithChildren, ReactNode } from 'react'

import type { AuditAction } from '@autoinvest/contract/audit-words'

import { useMay } from '@/hooks/use-may'

/** Hides controls from the roles that the server would refuse. */
export function May({
  does,
  children,
}: PropsWithChildren<{ does?: AuditAction }>): ReactNode {
  return useMay()(does) && children
}
