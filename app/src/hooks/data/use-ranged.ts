import { useQuery, type UseQueryOptions } from '@tanstack/react-query'
import { useCallback, useEffect, useState } from 'react'

import type { ChartRange, Performance } from '@autoinvest/contract/dashboard'

import { queryClient } from '@/lib/queries/client'

export interface Ranged<Reply> {
  /** The latest reply, which stays while another range loads or fails. */
  data: Reply | null
  error: Error | null
  retry: () => void
  range: ChartRange
  onRange: (range: ChartRange) => void
}

/**
 * A balance with a chart whose range can be chosen. The query's key ends in the
 * range. A caller that stores the latest reply itself passes it as `stored`.
 */
export function useRanged<Reply extends Performance>(
  queryOf: (range: ChartRange) => UseQueryOptions<Reply>,
  stored?: Reply | null
): Ranged<Reply> {
  const [range, onRange] = useState(stored?.range ?? 'All')
  const query = queryOf(range)
  const { data: loaded, error, refetch } = useQuery(query)
  const [latest, setLatest] = useState<Reply | null>(null)
  if (loaded && loaded !== latest) setLatest(loaded)
  const data = loaded ?? (stored === undefined ? latest : stored)

  // What was read for another range holds an older balance, which must not come back.
  const family = JSON.stringify(query.queryKey.slice(0, -1))
  useEffect(() => {
    if (!loaded) return
    queryClient.removeQueries({
      queryKey: JSON.parse(family),
      type: 'inactive',
      predicate: ({ state }) =>
        (state.data as Partial<Performance> | undefined)?.range !== undefined,
    })
  }, [loaded, family])

  return {
    data,
    error,
    retry: useCallback(() => void refetch(), [refetch]),
    // A range that could not be loaded is not shown as chosen.
    range: error && data ? data.range : range,
    onRange,
  }
}
