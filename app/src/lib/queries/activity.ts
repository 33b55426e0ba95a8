import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseSuspenseQueryOptions as Read,
} from '@tanstack/react-query'

import type {
  ActivityFilter,
  ActivityOverview,
  ActivityTotals,
  Statement,
  Transaction,
  TransactionDetail,
} from '@autoinvest/contract/activity'
import type { Page } from '@autoinvest/contract/common'
import type { YearlySummary } from '@autoinvest/contract/tax'
import { isDay } from '@autoinvest/core/calendar/days'

import {
  getFile,
  getOverview,
  getTotals,
  getTransaction,
  getTransactions,
  getYearlySummary,
} from '@/lib/api/activity'

type Paged<Reply> = UseInfiniteQueryOptions<
  Reply,
  Error,
  InfiniteData<Reply>,
  QueryKey,
  string | undefined
>

const [FIRST_MONTHS, LATER_MONTHS] = [24, 120]

export const timelineQuery = (
  filter: ActivityFilter
): Paged<Page<Transaction>> => ({
  queryKey: ['transactions', filter],
  queryFn: ({ pageParam }) => getTransactions(filter, pageParam),
  initialPageParam: undefined,
  getNextPageParam: page => page.nextCursor,
  placeholderData: keepPreviousData,
})

export const totalsQuery = (filter: ActivityFilter): Read<ActivityTotals> => ({
  queryKey: ['transaction-totals', filter],
  queryFn: () => getTotals(filter),
})

export const monthsQuery = ({
  goalId,
  to,
}: Pick<ActivityFilter, 'goalId' | 'to'>): Paged<ActivityOverview> => ({
  queryKey: ['activity-months', goalId, to],
  queryFn: ({ pageParam: cursor }) =>
    getOverview({
      goalId,
      to,
      cursor,
      limit: cursor ? LATER_MONTHS : FIRST_MONTHS,
    }),
  initialPageParam: undefined,
  getNextPageParam: page => page.nextCursor,
})

/** Null where the month has none, as for one that is no month at all. */
export const statementQuery = (month: string): Read<Statement | null> => ({
  queryKey: ['statement', month],
  async queryFn() {
    const to = `${month}-01`
    if (!isDay(to)) return null
    const [heading] = (await getOverview({ to, limit: 1 })).months
    return heading?.month === month ? heading.statement : null
  },
})

export const transactionQuery = (
  id: string,
  language: string
): Read<TransactionDetail> => ({
  queryKey: ['transaction', id, language],
  queryFn: () => getTransaction(id),
})

export const yearlySummaryQuery = (year: string): Read<YearlySummary> => ({
  queryKey: ['yearly-summary', year],
  queryFn: () => getYearlySummary(year),
})

/** A document that is open is not read again under its reader. */
export const fileQuery = (
  fileUrl: string,
  language: string
): Read<ArrayBuffer> => ({
  queryKey: ['file', fileUrl, language],
  queryFn: () => getFile(fileUrl),
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
})
