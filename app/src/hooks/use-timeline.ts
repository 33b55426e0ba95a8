import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'

import type {
  ActivityFilter,
  ActivityOverview,
} from '@autoinvest/contract/activity'

import { overviewQuery, timelineQuery } from '@/lib/queries/activity'
import { documentLines, type Line, timelineLines } from '@/lib/utils/timeline'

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

export function useTimeline(
  filter: ActivityFilter,
  documents: boolean
): Timeline {
  const all = useQuery(overviewQuery())
  const months = useQuery(overviewQuery(documents ? undefined : filter.goalId))
  const pages = useInfiniteQuery({
    ...timelineQuery(filter),
    enabled: !documents,
  })
  const { data, hasNextPage, isFetchNextPageError, fetchNextPage } = pages
  const overview = months.data

  const lines = useMemo(() => {
    const headings = overview?.months ?? []
    if (documents) return documentLines(headings, overview?.years ?? [])
    if (!data) return []
    const rows = data.pages.flatMap(page => page.items)
    return timelineLines(
      { rows, headings, complete: !data.pages.at(-1)?.nextCursor },
      filter
    )
  }, [data, documents, filter, overview])

  const lacksRows = !documents && (!data || isFetchNextPageError)
  const error =
    (lacksRows ? pages.error : null) ?? (overview ? null : months.error)
  return {
    lines,
    overview: all.data,
    error,
    loading:
      !error && (documents ? !overview : !data || pages.isFetchingNextPage),
    loadMore() {
      if (!documents && hasNextPage && !isFetchNextPageError)
        void fetchNextPage({ cancelRefetch: false })
    },
    retry() {
      void months.refetch()
      void (isFetchNextPageError ? fetchNextPage() : pages.refetch())
    },
  }
}
