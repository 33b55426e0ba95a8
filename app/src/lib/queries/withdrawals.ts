import type { UseSuspenseQueryOptions } from '@tanstack/react-query'

import type { Withdrawal } from '@autoinvest/contract/withdrawals'

import { getWithdrawal } from '@/lib/api/withdrawals'

export const withdrawalQuery = (
  id: string
): UseSuspenseQueryOptions<Withdrawal> => ({
  queryKey: ['withdrawals', id],
  queryFn: () => getWithdrawal(id),
})
