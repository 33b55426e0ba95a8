import { queryOptions } from '@tanstack/react-query'

import { staffApi } from '@/lib/api/staff'

export const shelfQuery = queryOptions({
  queryKey: ['staff', 'documents'],
  queryFn: () => staffApi.get('/staff/documents'),
})
