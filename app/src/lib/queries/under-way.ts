import { queryOptions } from '@tanstack/react-query'

import { getUnderWay } from '@/lib/api/under-way'

const POLL_MS = 60_000

export const underWayQuery = queryOptions({
  queryKey: ['under-way'],
  queryFn: async () => (await getUnderWay()).items,
  // Most items end by themselves, through the bank or staff.
  refetchInterval: ({ state }) => (state.data?.length ? POLL_MS : false),
})
