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
  Transaction,
  TransactionDetail,
} from '@autoinvest/contract/activity'
import type { Page } from '@autoinvest/contract/common'
import type { YearlySummary } from '@autoinvest/contract/tax'

import {
  getFile,
  getOverview,
  getTotals,
  getTransaction,
  getTransactions,
  getYearlySummary,
} from '@/lib/api/activity'

type Rows = Page<Transaction>

export const timelineQuery = (
  filter: ActivityFilter
): UseInfiniteQueryOptions<
  Rows,
  Error,
  InfiniteData<Rows>,
  QueryKey,
  string | undefined
> => ({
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

export const overviewQuery = (goalId?: string): Read<ActivityOverview> => ({
  queryKey: ['activity-months', goalId],
  queryFn: () => getOverview(goalId),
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
