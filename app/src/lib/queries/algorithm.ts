import {
  type InfiniteData,
  keepPreviousData,
  type UseQueryOptions,
  type UseSuspenseInfiniteQueryOptions,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query'

import type {
  Checkup,
  Decision,
  TradePreview,
  WithdrawalPreview,
} from '@autoinvest/contract/algorithm'
import type { Page } from '@autoinvest/contract/common'
import type { GoalEdit } from '@autoinvest/contract/goals'
import type { NewWithdrawal } from '@autoinvest/contract/withdrawals'

import {
  getCheckup,
  getDecisions,
  previewChange,
  previewWithdrawal,
} from '@/lib/api/algorithm'

export const changePreviewQuery = (
  goalId: string,
  change: GoalEdit
): UseQueryOptions<TradePreview> => ({
  queryKey: ['change-preview', goalId, change],
  queryFn: () => previewChange(goalId, change),
  placeholderData: keepPreviousData,
})

export const withdrawalPreviewQuery = (
  wanted: NewWithdrawal
): UseQueryOptions<WithdrawalPreview> => ({
  queryKey: ['withdrawal-preview', wanted],
  queryFn: () => previewWithdrawal(wanted),
  placeholderData: keepPreviousData,
})

export const checkupQuery = (
  goalId: string
): UseSuspenseQueryOptions<Checkup> => ({
  queryKey: ['checkup', goalId],
  queryFn: () => getCheckup(goalId),
})

export const decisionsQuery = (
  goalId: string
): UseSuspenseInfiniteQueryOptions<
  Page<Decision>,
  Error,
  InfiniteData<Page<Decision>>,
  string[],
  string | undefined
> => ({
  queryKey: ['decisions', goalId],
  queryFn: ({ pageParam }) => getDecisions(goalId, pageParam),
  initialPageParam: undefined,
  getNextPageParam: page => page.nextCursor,
})
