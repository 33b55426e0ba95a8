import { queryOptions } from '@tanstack/react-query'

import { getCorrections, getFundEvents } from '@/lib/api/staff-corrections'

export const correctionsQuery = queryOptions({
  queryKey: ['staff', 'corrections'],
  queryFn: getCorrections,
})

export const fundEventsQuery = queryOptions({
  queryKey: ['staff', 'fund-events'],
  queryFn: getFundEvents,
})
