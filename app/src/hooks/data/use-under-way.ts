import { useQuery } from '@tanstack/react-query'

import type { UnderWayItem } from '@autoinvest/contract/under-way'

import { underWayQuery } from '@/lib/queries/under-way'

/** All her items, or one goal's. The identity check holds up every goal. */
export function useUnderWay(goalId?: string): UnderWayItem[] {
  const { data: items = [] } = useQuery(underWayQuery)
  return items.filter(
    ({ goal, kind }) => !goalId || goal?.id === goalId || kind === 'identity'
  )
}
