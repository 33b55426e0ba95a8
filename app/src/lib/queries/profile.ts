import { queryOptions } from '@tanstack/react-query'

import { getBankAccount, getFees, getProfile } from '@/lib/api/profile'

export const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: getProfile,
})

export const bankAccountQuery = queryOptions({
  queryKey: ['bank-account'],
  queryFn: getBankAccount,
})

export const feesQuery = queryOptions({ queryKey: ['fees'], queryFn: getFees })
