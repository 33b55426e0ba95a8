import {
  useSuspenseQuery,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query'

import type { GoalDetail } from '@autoinvest/contract/goals'
import type { Split } from '@autoinvest/contract/split'

import { goalQuery } from '@/lib/queries/goals'
import { splitQuery } from '@/lib/queries/split'
import { staysOpen } from '@/lib/utils/goal-state'
import { ALL } from '@/types/routes'

/** Whom money is for: one goal or, with no id and no name, all goals with a share. */
export interface Payee {
  id: string | null
  name: string | null
  isOpen: boolean
}

/** From the `goalId` of an address. */
export function usePayee(goalId: string): Payee {
  const query = goalId === ALL ? splitQuery : goalQuery(goalId)
  const { data } = useSuspenseQuery(
    query as UseSuspenseQueryOptions<Split | GoalDetail>
  )
  return 'parts' in data
    ? { id: null, name: null, isOpen: data.parts.length > 0 }
    : { id: data.id, name: data.name, isOpen: staysOpen(data) }
}
