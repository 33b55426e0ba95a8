import type {
  NewWithdrawal,
  Withdrawal,
} from '@autoinvest/contract/withdrawals'

import { api } from './client'
import type { CallOptions } from './create-api'

export const createWithdrawal = (
  withdrawal: NewWithdrawal,
  options: CallOptions
): Promise<Withdrawal> => api.post('/withdrawals', withdrawal, options)

export const getWithdrawal = (id: string): Promise<Withdrawal> =>
  api.get(`/withdrawals/${encodeURIComponent(id)}`, {}, { silent: true })

export const cancelWithdrawal = (id: string): Promise<Withdrawal> =>
  api.post(`/withdrawals/${id}/cancel`)
