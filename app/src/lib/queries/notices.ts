import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query'

import {
  getLatestNotices,
  getNoticePreferences,
  getNotices,
} from '@/lib/api/notices'

export const latestNoticesQuery = queryOptions({
  queryKey: ['notices', 'latest'],
  queryFn: getLatestNotices,
})

export const noticesQuery = infiniteQueryOptions({
  queryKey: ['notices', 'all'],
  queryFn: ({ pageParam }) => getNotices(pageParam),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: page => page.nextCursor ?? undefined,
  staleTime: 0,
})

export const noticePreferencesQuery = queryOptions({
  queryKey: ['notices', 'preferences'],
  queryFn: getNoticePreferences,
})
