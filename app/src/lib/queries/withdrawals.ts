import type { UseSuspenseQueryOptions } from '@tanstack/react-query'

import type { Withdrawal } from '@autoinvest/contract/withdrawals'

import { getWithdrawal, getWithdrawals } from '@/lib/api/withdrawals'

export const isUnderWay = ({ status }: Withdrawal): boolean =>
  status !== 'paid' && status !== 'rejected'

export const openWithdrawalsQuery = (
  goalId: string
): UseSuspenseQueryOptions<Withdrawal[]> => ({
  queryKey: ['withdrawals', 'of-goal', goalId],
  queryFn: async () => (await getWithdrawals(goalId)).items.filter(isUnderWay),
})

export const withdrawalQuery = (
  id: string
): UseSuspenseQueryOptions<Withdrawal> => ({
  queryKey: ['withdrawals', id],
  queryFn: () => getWithdrawal(id),
})
