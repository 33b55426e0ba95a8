import type { UseQueryOptions } from '@tanstack/react-query'

import type { ChartRange, Dashboard } from '@autoinvest/contract/dashboard'

import { getDashboard } from '@/lib/api/dashboard'

export const dashboardQuery = (
  range: ChartRange
): UseQueryOptions<Dashboard> => ({
  queryKey: ['dashboard', range],
  queryFn: () => getDashboard(range),
})
