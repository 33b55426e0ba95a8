import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'

import type {
  ActivityFilter,
  ActivityOverview,
} from '@autoinvest/contract/activity'

import { monthsQuery, timelineQuery } from '@/lib/queries/activity'
import {
  documentLines,
  lacksHeadings,
  type Line,
  timelineLines,
} from '@/lib/utils/timeline'

export interface Timeline {
  lines: Line[]
  /** Of all goals, whatever the filter. */
  overview: ActivityOverview | undefined
  /** The first page, or a later one, is on its way. */
  loading: boolean
  /** Set when something that the list lacks could not be read. */
  error: Error | null
  loadMore: () => void
  retry: () => void
}

const canGoOn = (query: UseInfiniteQueryResult): boolean =>
  query.hasNextPage && !query.isFetchNextPageError

export function useTimeline(
  filter: ActivityFilter,
  documents: boolean
): Timeline {
  const all = useInfiniteQuery(monthsQuery({}))
  const months = useInfiniteQuery(monthsQuery(documents ? {} : filter))
  const rows = useInfiniteQuery({
    ...timelineQuery(filter),
    enabled: !documents,
  })

  const loaded = useMemo(
    () => ({
      headings: months.data?.pages.flatMap(page => page.months) ?? [],
      rows: rows.data?.pages.flatMap(page => page.items) ?? [],
      complete: !rows.data?.pages.at(-1)?.nextCursor,
    }),
    [months.data, rows.data]
  )
  const hasRows = rows.data !== undefined
  const lines = useMemo(() => {
    if (documents) return documentLines(loaded.headings)
    return hasRows ? timelineLines(loaded, filter) : []
  }, [documents, filter, hasRows, loaded])

  // Headings are paged apart from the rows, and must keep up with them.
  const isBehind =
    !documents &&
    canGoOn(months) &&
    !months.isFetching &&
    lacksHeadings(loaded, filter)
  const { fetchNextPage: loadHeadings } = months
  useEffect(() => {
    if (isBehind) void loadHeadings()
  }, [isBehind, loaded, loadHeadings])

  const list = documents ? months : rows
  const failed = [list, months].find(
    query => query.error && (!query.data || query.isFetchNextPageError)
  )
  return {
    lines,
    overview: all.data?.pages[0],
    error: failed?.error ?? null,
    loading: !failed && (!list.data || list.isFetchingNextPage),
    loadMore() {
      if (canGoOn(list)) void list.fetchNextPage({ cancelRefetch: false })
    },
    retry() {
      for (const query of new Set([list, months]))
        void (query.isFetchNextPageError
          ? query.fetchNextPage()
          : query.refetch())
    },
  }
}
