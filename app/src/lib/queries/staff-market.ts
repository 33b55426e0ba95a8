import { queryOptions } from '@tanstack/react-query'

import { getFunds, getQuarantined, getModels } from '@/lib/api/staff-market'

export const fundsQuery = queryOptions({
  queryKey: ['staff', 'funds'],
  queryFn: getFunds,
})

export const modelsQuery = queryOptions({
  queryKey: ['staff', 'models'],
  queryFn: getModels,
})

export const quarantineQuery = queryOptions({
  queryKey: ['staff', 'quarantine'],
  queryFn: getQuarantined,
})
