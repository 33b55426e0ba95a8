import { queryOptions } from '@tanstack/react-query'

import { getReconciliation } from '@/lib/api/reconciliation'

export const reconciliationQuery = queryOptions({
  queryKey: ['staff', 'reconciliation'],
  queryFn: getReconciliation,
  staleTime: 0,
})
