import { queryOptions } from '@tanstack/react-query'

import { getHealth, getPermissions, getQueueSizes } from '@/lib/api/staff'

const POLL_MS = 30_000

/** The server's mode and its time, which a sandbox can move. */
export const healthQuery = queryOptions({
  queryKey: ['staff', 'health'],
  queryFn: getHealth,
  refetchInterval: POLL_MS,
})

export const permissionsQuery = queryOptions({
  queryKey: ['staff', 'permissions'],
  queryFn: getPermissions,
  refetchInterval: POLL_MS,
})

export const queueSizesQuery = queryOptions({
  queryKey: ['staff', 'queues'],
  queryFn: getQueueSizes,
  refetchInterval: POLL_MS,
})
